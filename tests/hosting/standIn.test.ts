import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { pushOf, upsert } from '../../backend/testing/entries';
import { httpClient, openStream } from '../support/httpClient';
import { startProxy } from '../support/proxy';
import { STAND_IN, startStandIn, type StandIn } from '../support/standIn';

let standIn: StandIn;
let http;
beforeAll(async () => {
  standIn = await startStandIn();
  http = httpClient(standIn, STAND_IN.accessToken);
});
afterEach(() => standIn.reset());
afterAll(() => standIn.stop());

const capture = (title: string) => pushOf(upsert('item', { title }));
const titles = async () => (await http.get('/export')).data.items.map(({ title }) => title);

test('the fixed tokens neither expire nor rotate', async () => {
  standIn.clock.advance(86_400_000);
  expect((await http.get('/sync/pull')).status).toBe(200);
  const { data } = await http.post('/auth/refresh', { refreshToken: STAND_IN.refreshToken });
  expect(data).toEqual(standIn.tokens);
});

test.each([401, 410])(
  '%i is forced on calls and on the stream, as often as asked',
  async (status) => {
    standIn.force(status, { times: 2 });
    expect((await http.get('/health')).status).toBe(200);
    expect((await http.get('/sync/pull')).status).toBe(status);
    expect(await (await openStream(standIn, STAND_IN.accessToken)).closed).toBe(4000 + status);
    expect((await http.get('/sync/pull')).status).toBe(200);
  },
);

test.each(['before', 'after'])('a push is dropped %s its commit', async (moment) => {
  standIn.drop(moment, { path: '/sync/push' });
  await expect(http.post('/sync/push', capture(moment))).rejects.toThrow('socket hang up');
  expect(await titles()).toEqual(moment === 'after' ? ['after'] : []);
});

test('calls are refused by their content, or delayed', async () => {
  standIn.refuse(503, { when: (body) => JSON.stringify(body).includes('poison') });
  standIn.delay(60_000, { path: '/devices' });
  expect((await http.post('/sync/push', capture('poison'))).status).toBe(503);
  expect((await http.post('/sync/push', capture('fine'))).status).toBe(200);
  await expect(http.post('/devices', {}, { timeout: 100 })).rejects.toThrow('timeout');
});

test('the stream can be blocked', async () => {
  const open = await openStream(standIn, STAND_IN.accessToken);
  standIn.blockStream();
  expect(await open.closed).toBe(1006);
  await expect(openStream(standIn, STAND_IN.accessToken)).rejects.toThrow('403');
});

test('the proxy cuts, silences and restores the link', async () => {
  const proxy = await startProxy(standIn.url, { roundTripMs: 20 });
  const health = (timeout = 0) =>
    httpClient({ ...standIn, url: proxy.url }).get('/health', { timeout });
  proxy.cut();
  await expect(health()).rejects.toMatchObject({ code: expect.stringMatching(/ECONNRESET|EPIPE/) });
  proxy.blackhole();
  await expect(health(200)).rejects.toThrow('timeout');
  proxy.restore();
  expect((await health()).status).toBe(200);
  await proxy.stop();
});
