import { DAY_MS } from '@gtd/core/time/units';
import { expect, test } from 'vitest';
import { purge } from '../jobs/purge';
import { openTestApp } from '../testing/eachDatabase';
import { pushOf, upsert } from '../testing/entries';
import { TEST_PASSWORD as password } from '../testing/testApp';
import { describeApi } from './describeApi';
import { REPLIES } from './replies';

test('docs/openapi.json is current ("npm run openapi" writes it)', async () => {
  const description = await describeApi((await openTestApp()).services);
  expect(Object.keys(description.paths).sort()).toEqual(Object.keys(REPLIES).sort());
  await expect(`${JSON.stringify(description, null, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});

test('real replies are as described', async () => {
  const server = await openTestApp();
  let token: string | undefined;
  async function call(url: string, body?: object) {
    const reply = await (body ? server.post(url, body, token) : server.get(url, token));
    const sent = reply.body ? reply.json() : undefined;
    expect(REPLIES[url][reply.statusCode].parse(sent)).toEqual(sent);
    token = sent?.accessToken ?? token;
    return sent;
  }

  const email = 'described@example.org';
  const [early, late] = ['2020-01-01T09:00:00.000Z', '2020-01-01T10:00:00.000Z'];
  const item = upsert('item', { title: 'Mine' });
  const finished = upsert('item', {
    title: 'Done',
    kind: 'action',
    status: 'done',
    completedAt: late,
  });
  await call('/health');
  const { refreshToken } = await call('/auth/signup', { email, password });
  await call('/devices', { id: 'phone', platform: 'ios' });
  await call(
    '/sync/push',
    pushOf(
      item,
      finished,
      { ...upsert('item', finished.payload, finished), op: 'delete' },
      upsert('item', { title: '' }),
      upsert('context', { name: 'Phone' }),
      upsert('project', { name: 'Move house' }),
      upsert('appointment', { title: 'Dentist', startsAt: early, endsAt: late }),
      upsert('workSession', { startedAt: early, endedAt: late }),
      upsert('dayRecord', { date: '2020-01-01' }),
    ),
  );
  await call('/sync/push', {
    ...pushOf(upsert('item', { title: 'Theirs' }, item)),
    deviceId: 'other',
  });

  server.clock.advance(31 * DAY_MS);
  await purge(server.services);
  await call('/auth/refresh', { refreshToken });
  const { changes } = await call('/sync/pull');
  expect(new Set(changes.map(({ entity }) => entity)).size).toBe(8);
  expect(changes.some(({ record }) => record.purged)).toBe(true);
  await call('/export');
  await call('/auth/magic-link', { email });
  await call('/auth/signout', { refreshToken });
  await call('/auth/signin', { email, password });
  await call('/account/sessions');
  await call('/account/deletion', { confirm: 'DELETE' });
});
