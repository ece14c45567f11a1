import { EventEmitter, once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { ACCOUNT_LIMITS, LIMITS } from '@gtd/core/limits';
import { DAY_MS } from '@gtd/core/time/units';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { greetStream } from '../../tests/support/streamClient';
import { create, edit, openAccount, remove } from '../../tests/support/wireAccount';
import { accountGate, keepingPlace } from '../http/accountGate';
import { sendError } from '../http/errors';
import { describeEachDatabase, openTestApp } from '../testing/eachDatabase';
import { addContextKeys } from './contextKeys';
import { EntryAllowance } from './EntryAllowance';
import { readHeads } from './marks';
import { purgeTombstones } from './purge';
import { addUsage } from './usage';

const notes = 'n'.repeat(LIMITS.longText);
const long = (count: number) =>
  Array.from({ length: count }, () => create({ title: 'Long', notes }));
const refusal = (reply) => [reply.statusCode, reply.json().error?.code];

describeEachDatabase("An account's size", (open) => {
  test('past the limit changes wait, deletes go through, and then the changes follow', async () => {
    const server = await open({ ACCOUNT_MB: '1' });
    const [me, neighbour] = [await openAccount(server), await openAccount(server)];
    const outbox = long(12);
    const reply = await me.post('A', outbox);
    expect(refusal(reply)).toEqual([429, 'account_full']);
    expect(reply.headers['retry-after']).toBe('30');
    const stored = await me.all('item');
    expect(stored).toHaveLength(10);
    await neighbour.push('A', long(2));

    // The deletes stand behind what waits, and one of them behind an edit of its own record.
    const [first, second, third] = stored;
    outbox.push(edit(first, { title: 'Edited' }, 1), remove(first, 2));
    outbox.push(remove(second, 2), remove(third, 2));
    expect(refusal(await me.post('A', outbox))).toEqual([429, 'account_full']);
    const { results } = await me.push('A', outbox);
    expect(results.map(({ status }) => status)).toEqual(outbox.map(() => 'applied'));
    const items = await me.all('item');
    expect(items.filter(({ deleted }) => !deleted)).toHaveLength(9);
    expect(items).toContainEqual(expect.objectContaining({ title: 'Edited', deleted: true }));
  });

  test('making and deleting in turn is bounded too, until the purge empties the trash', async () => {
    const server = await open({ ACCOUNT_MB: '1' });
    const me = await openAccount(server);
    const kept = await me.add({ title: 'Kept' });
    const churn = long(40).map((entry) => ({ ...entry, op: 'delete' }));
    expect(refusal(await me.post('A', churn))).toEqual([429, 'account_full']);
    expect(await me.all('item')).toHaveLength(31);
    expect((await me.send('A', remove(kept, 1))).record.deleted).toBe(true);

    await purgeTombstones({ ...server.services, now: () => Date.now() + 31 * DAY_MS });
    await me.push('A', churn);
  });

  test('one context too many waits until another is deleted, and the rest can be edited', async () => {
    const server = await open();
    const me = await openAccount(server);
    const kind = { entity: 'context' };
    const named = (name: string) => create({ name }, kind);
    for (let n = 0; n < LIMITS.contexts; n += 500) {
      await me.push(
        'A',
        Array.from({ length: 500 }, (_, at) => named(`Place \0${n + at}`)),
      );
    }
    const [first, second] = await me.all('context');
    const outbox = [named('Garden'), edit(first, { name: 'garden' }, 1, kind)];
    const reply = await me.post('A', outbox);
    expect(refusal(reply)).toEqual([429, 'account_full']);
    expect(reply.json().error.message).toContain('1000 contexts');

    const { db, dialect } = server.services;
    await sql`drop index "liveContexts"`.execute(db);
    await sql`alter table records drop column "contextKey"`.execute(db);
    await addContextKeys(db, dialect);
    await me.send('A', remove(second, 2, kind));
    const { results } = await me.push('A', outbox);
    expect(results.map(({ record }) => record.name)).toEqual(['Garden (2)', 'garden']);
  });

  test('the running count equals what the migration measures', async () => {
    const server = await open();
    const { db } = server.services;
    const me = await openAccount(server);
    const [clashing, purged, revived, trashed] = (await me.push('A', long(50))).results.map(
      ({ record }) => record,
    );
    await me.push('A', [
      edit(clashing, { title: 'Früh' }, 1),
      remove(purged, 1),
      remove(revived, 1),
    ]);
    await me.push('B', [edit(clashing, { title: 'Spät' }, 2)]);
    await purgeTombstones({ ...server.services, now: () => Date.now() + 31 * DAY_MS });
    await me.push('A', [edit(revived, { deleted: false }, 3), remove(trashed, 3)]);

    const heads = () => readHeads(db, [{ userId: me.user.id }]);
    const counted = await heads();
    await sql`alter table "syncMarks" drop column "liveBytes"`.execute(db);
    await sql`alter table "syncMarks" drop column "trashBytes"`.execute(db);
    await addUsage(db);
    expect(await heads()).toEqual(counted);
  });
});

describeEachDatabase('A busy account', (open) => {
  test("a costly push lets a neighbour's through, and is answered as one", async () => {
    const server = await open();
    const [me, neighbour] = [await openAccount(server), await openAccount(server)];
    const greenHistory = Array.from({ length: LIMITS.greenHistory }, (_, n) => ({
      since: new Date(n * DAY_MS).toISOString(),
      rule: 'actions',
      threshold: 3,
      timezone: 'UTC',
    }));
    const user = { entity: 'user' };
    const { record } = await me.send('A', edit(me.user, { greenHistory }, 1, user));
    const seen = { id: record.id, version: record.version };
    const edits = Array.from({ length: 100 }, (_, n) =>
      edit(seen, { defaultReminderMin: n }, 2, user),
    );
    const invalid = create({ title: '' });

    const begun = new Promise((resolve) => server.services.events.subscribe(resolve));
    const costly = me.push('A', [invalid, ...edits, create({ title: 'Held' }, { id: invalid.id })]);
    await begun;
    const first = await Promise.race([costly, neighbour.add({ title: 'Meanwhile' })]);
    expect(first.title).toBe('Meanwhile');
    const statuses = (await costly).results.map(({ status }) => status);
    expect(statuses).toEqual(['rejected', ...edits.map(() => 'applied'), 'held']);
    expect(await me.all('user')).toMatchObject([
      { defaultReminderMin: 99, version: seen.version + 100 },
    ]);
  });

  test('one stream too many closes the oldest, and the others go on', async () => {
    const server = await open();
    const me = await openAccount(server);
    const streams = [];
    for (let n = 0; n <= ACCOUNT_LIMITS.streams; n++) {
      streams.push(await greetStream(server, me.accessToken));
      await streams[n].next();
    }
    expect(await streams.shift().closed).toBe(4429);
    await me.push('A', long(2));
    for (const stream of streams) expect((await stream.next()).changes).toHaveLength(2);
  });

  test('a few exports wait their turn, and the rest are refused', async () => {
    const server = await open();
    const [me, neighbour] = [await openAccount(server), await openAccount(server)];
    await me.push('A', long(20));
    const tokens = [...Array(60).fill(me.accessToken), neighbour.accessToken];
    const replies = await Promise.all(tokens.map((token) => server.get('/export', token)));
    expect(replies.pop()!.statusCode).toBe(200);
    const served = replies.filter(({ statusCode }) => statusCode === 200);
    expect(served.length).toBeGreaterThanOrEqual(4);
    for (const reply of served) expect(reply.json().items).toHaveLength(20);
    expect(replies.map(refusal)).toContainEqual([429, 'rate_limited']);
    expect((await server.get('/export', me.accessToken)).statusCode).toBe(200);
  });
});

test('a call whose client went away gives its place to the next', async () => {
  const server = await openTestApp();
  const me = await openAccount(server);
  for (let n = 0; n < 3; n++) await me.push('A', long(70));
  const url = `${await server.app.listen({ host: '127.0.0.1', port: 0 })}/export`;
  const headers = { authorization: `Bearer ${me.accessToken}` };
  const unread: IncomingMessage = (await once(get(url, { headers }), 'response'))[0];
  const next = server.get('/export', me.accessToken);
  unread.destroy();
  expect((await next).json().items).toHaveLength(210);
});

test('hanging up frees no place while the work goes on', async () => {
  const app = Fastify();
  onTestFinished(() => app.close());
  const calls = new EventEmitter();
  const signIn = async (request) => void (request.session = { userId: 'busy' });
  const gate = accountGate({ atOnce: 1, waiting: 0 }, 'Busy');
  app.setErrorHandler(sendError).get('/', { onRequest: [signIn, gate] }, (request) => {
    calls.emit('begun', request.socket);
    return keepingPlace(request, request.query.slow ? once(calls, 'finish') : Promise.resolve([]));
  });
  const call = get(`${await app.listen({ host: '127.0.0.1', port: 0 })}/?slow=1`);
  const [socket] = await once(calls, 'begun');
  call.on('error', () => undefined).destroy();
  await once(socket, 'close');
  expect((await app.inject('/')).statusCode).toBe(429);
  calls.emit('finish');
  await expect.poll(async () => (await app.inject('/')).statusCode).toBe(200);
});

test("a day's allowance of entries can go at once, and grows back", () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const allowance = new EntryAllowance();
  allowance.spend('busy', ACCOUNT_LIMITS.entriesPerDay - 1);
  allowance.check('busy');
  allowance.spend('busy', 500);
  allowance.spend('neighbour', 500);
  allowance.check('neighbour');
  expect(() => allowance.check('busy')).toThrow(expect.objectContaining({ retryAfter: 87 }));
  vi.advanceTimersByTime(87_000);
  allowance.check('busy');
});
