import { once } from 'node:events';
import { LIMITS } from '@gtd/core/limits';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { connectStream, greetStream } from '../../tests/support/streamClient';
import { create, openAccount, sharedApp } from '../../tests/support/wireAccount';
import { startSession } from '../accounts/sessions';
import { describeEachDatabase, openTestApp } from '../testing/eachDatabase';
import { push } from './push';

const titles = ({ changes }) => changes.map(({ record }) => record.title);

describeEachDatabase('The stream', (_open, database) => {
  const server = sharedApp(database);
  let me;
  beforeEach(async () => void (me = await openAccount(server())));

  async function follow(token = me.accessToken) {
    const stream = await greetStream(server(), token);
    await stream.next();
    return stream;
  }

  test('it is the pull, pushed: a page at once, even if empty, and one after each commit', async () => {
    const { cursor, mark } = await me.pull();
    const stream = await greetStream(server(), me.accessToken, { cursor, mark });
    expect(await stream.next()).toEqual({
      type: 'changes',
      changes: [],
      cursor,
      mark,
      more: false,
    });

    const first = create({ title: 'One' });
    await me.push('A', [first, create({ title: 'Two' }), create({ title: '1' }, { id: first.id })]);
    expect(await stream.next()).toEqual({ type: 'changes', ...(await me.pull({ cursor })) });
    await (await openAccount(server())).add({ title: "Another account's" });
    await me.add({ title: 'Three' });
    expect(titles(await stream.next())).toEqual(['Three']);
  });

  test('a commit that it was not handed is read from the database', async () => {
    const stream = await follow();
    await push(server().services, me.user.id, {
      deviceId: 'A',
      entries: [create({ title: 'Far' })],
    });
    expect(titles(await stream.next())).toEqual(['Far']);
  });

  test('racing commits all arrive, once each and in order', async () => {
    const stream = await greetStream(server(), me.accessToken);
    await Promise.all(Array.from({ length: 30 }, (_, n) => me.add({ title: `Item ${n}` })));
    const streamed = [];
    while (streamed.length < 31) streamed.push(...(await stream.next()).changes);
    expect(streamed).toEqual((await me.pull()).changes);
  });

  test('messages after the hello are ignored', async () => {
    const stream = await follow();
    stream.send({ type: 'push', deviceId: 'B', entries: [create({ title: 'Ignored' })] });
    stream.socket.ping();
    await once(stream.socket, 'pong');
    await me.add({ title: 'Heard' });
    expect(titles(await stream.next())).toEqual(['Heard']);
  });

  test('a reminder reaches the streams of its user', async () => {
    const stream = await follow();
    const message = {
      type: 'reminder',
      entity: 'item',
      id: me.user.id,
      at: me.user.createdAt,
    } as const;
    server().services.events.publish({ type: 'reminder', userId: me.user.id, message });
    expect(await stream.next()).toEqual(message);
  });

  test('signing out closes that session with 4401, and deletion the rest with 4410', async () => {
    const other = await startSession(server().services, me.user.id);
    const [mine, others] = [await follow(), await follow(other.accessToken)];
    await server().post('/auth/signout', { refreshToken: me.refreshToken });
    expect(await mine.closed).toBe(4401);
    await server().post('/account/deletion', { confirm: 'DELETE' }, other.accessToken);
    expect(await others.closed).toBe(4410);
    expect(await (await greetStream(server(), other.accessToken)).closed).toBe(4410);
  });

  test('after missed events, each stream is checked and caught up', async () => {
    const { services } = server();
    const other = await openAccount(server());
    const [mine, others] = [await follow(), await follow(other.accessToken)];
    const unheard = { ...services, events: { ...services.events, publish() {} } };
    await push(unheard, me.user.id, { deviceId: 'A', entries: [create({ title: 'Missed' })] });
    await services.db.deleteFrom('sessions').where('userId', '=', other.user.id).execute();
    services.events.publish({ type: 'resync' });
    expect(titles(await mine.next())).toEqual(['Missed']);
    expect(await others.closed).toBe(4401);
  });

  test.each([
    [{ token: 'nonsense' }, 4401],
    [{ token: undefined }, 4401],
    [{ mark: '1.lost' }, 4409],
    [{ cursor: '99' }, 4409],
    [{ cursor: 'nonsense' }, 4400],
    [{ type: 'push' }, 4400],
  ])('a hello with %j is closed with %i', async (hello, code) => {
    expect(await (await greetStream(server(), me.accessToken, hello)).closed).toBe(code);
  });

  test('an oversized message is closed with 1009', async () => {
    const stream = await follow();
    stream.send('x'.repeat(LIMITS.streamMessageBytes));
    expect(await stream.closed).toBe(1009);
  });
});

test('the stream pings, closes a socket that sends no hello, and ends with its token', async () => {
  const server = await openTestApp();
  const { accessToken } = await openAccount(server);
  vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval', 'clearTimeout', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [silent, stream] = [await connectStream(server), await greetStream(server, accessToken)];
  await stream.next();

  vi.advanceTimersByTime(15_000);
  expect(await stream.next()).toEqual({ type: 'ping' });
  expect(await silent.closed).toBe(4408);
  vi.advanceTimersByTime(15 * 60_000 - 15_000);
  expect(await stream.closed).toBe(4401);
});

test('a client that stops reading is queued no more than a page, and then catches up', async () => {
  const server = await openTestApp();
  const me = await openAccount(server);
  const stream = await greetStream(server, me.accessToken);
  await stream.next();
  const [serverSide] = server.app.websocketServer.clients;
  stream.socket.pause();

  const notes = 'n'.repeat(LIMITS.longText);
  for (let n = 0; n < 60; n++) {
    await me.push(
      'A',
      Array.from({ length: 5 }, () => create({ title: 'Long', notes })),
    );
  }
  const queued = serverSide!.bufferedAmount;
  expect(queued).toBeGreaterThan(0);
  expect(queued).toBeLessThan(1.5 * 1024 * 1024);
  stream.socket.ping();
  await once(serverSide!, 'ping');
  expect(serverSide!.bufferedAmount).toBeLessThanOrEqual(queued);

  stream.socket.resume();
  let received = 0;
  while (received < 300) received += (await stream.next()).changes.length;
  expect(received).toBe(300);
  stream.socket.ping();
  await once(stream.socket, 'pong');
});
