import { ENTITIES } from '@gtd/core/records/schemas';
import { describe, expect, test } from 'vitest';
import { purge } from '../../backend/jobs/purge';
import { REPLIES } from '../../backend/openapi/replies';
import { version } from '../../package.json';
import { PASSWORD } from '../support/nodeDevice';
import { openSampleServer, readSample, releases } from './samples';

test('this release has samples (`npm run samples` writes them)', () => {
  expect(releases()).toContain(version);
});

describe.each(releases())("A server's database of %s", (release) => {
  const exported = readSample(release, 'export');

  async function signIn() {
    const server = await openSampleServer(release);
    await purge(server.services);
    const reply = await server.post('/auth/signin', {
      email: exported.user.email,
      password: PASSWORD,
    });
    return async (url: string) => (await server.get(url, reply.json().accessToken)).json();
  }

  test('takes the old password, and gives every kind of record in a valid page', async () => {
    const page = await (await signIn())('/sync/pull');
    REPLIES['/sync/pull'][200].parse(page);
    expect(new Set(page.changes.map(({ entity }) => entity))).toEqual(new Set(ENTITIES));
    expect(page.changes.filter(({ record }) => record.purged)).toHaveLength(1);
  });

  test('keeps its sessions, which need the password to delete the account', async () => {
    const server = await openSampleServer(release);
    const stored = JSON.parse(readSample(release, 'device').secrets.tokens);
    const { accessToken } = (await server.post('/auth/refresh', stored)).json();
    const { sessions } = (await server.get('/account/sessions', accessToken)).json();
    expect(sessions.filter(({ current }) => current)).toHaveLength(1);
    server.clock.advance(5 * 60_000);
    const remove = (password?: string) =>
      server.post('/account/deletion', { confirm: 'DELETE', password }, accessToken);
    expect([(await remove()).statusCode, (await remove(PASSWORD)).statusCode]).toEqual([403, 202]);
  });

  test('is exported with all that its own release exported, in the same shape', async () => {
    const today = await (await signIn())('/export');
    REPLIES['/export'][200].parse(today);
    // A later release may add members; any other change needs a new `formatVersion`.
    expect(today).toMatchObject(exported);
    if (release === version) expect(today).toEqual(exported);
  });
});
