import { request } from 'node:https';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startBackendProcess } from '../../tests/support/backendProcess';
import { createTestDatabase } from '../../tests/support/postgres';
import { create } from '../../tests/support/wireAccount';
import { describeEachDatabase } from '../testing/eachDatabase';
import { TEST_PASSWORD } from '../testing/testApp';

// Each kill costs a start of the server. `KILLS=100` runs the full count.
const KILLS = Number(process.env.KILLS ?? 8);
const WRITERS = ['A', 'B', 'C', 'D'];
const ENTRIES_PER_PUSH = 3;

describeEachDatabase('SIGKILL under writes', (_open, database) => {
  test(
    `${KILLS} kills lose no acknowledged write and apply none twice`,
    { timeout: 60_000 + KILLS * 5000 },
    async () => {
      const postgres = database === 'postgres' ? await createTestDatabase() : undefined;
      const backend = await startBackendProcess({ env: { DATABASE_URL: postgres?.url } });
      onTestFinished(async () => {
        await backend.stop();
        await postgres?.drop();
      });

      let token = '';
      const call = (path, body?) =>
        new Promise((resolve, reject) => {
          const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
          const options = { method: body ? 'POST' : 'GET', ca: backend.ca, headers };
          request(backend.url + path, options, (reply) => resolve(json(reply)))
            .on('error', reject)
            .end(JSON.stringify(body));
        });
      const account = { email: 'kills@example.org', password: TEST_PASSWORD, timezone: 'UTC' };
      const { refreshToken } = await call('/auth/signup', account);

      const acknowledged = new Map();
      // As on a device, a push without a reply is sent again, with the last mark that was seen.
      const writers = WRITERS.map((deviceId) => ({ deviceId, mark: '', entries: [] }));
      async function pushOnce(writer) {
        if (writer.entries.length === 0) {
          writer.entries = Array.from({ length: ENTRIES_PER_PUSH }, () =>
            create({ title: 'Kept' }),
          );
        }
        const reply = await call('/sync/push', writer).catch(() => undefined);
        if (!reply) return false;
        expect(reply.error).toBeUndefined();
        for (const { record } of reply.results) acknowledged.set(record.id, record);
        Object.assign(writer, { mark: reply.mark, entries: [] });
        return true;
      }
      async function keepPushing(writer) {
        while (await pushOnce(writer));
      }

      for (let kill = 0; kill < KILLS; kill++) {
        token = (await call('/auth/refresh', { refreshToken })).accessToken;
        await Promise.all(writers.map(pushOnce));
        const pushing = Promise.all(writers.map(keepPushing));
        await sleep(5 + ((kill * 37) % 60));
        await backend.kill('SIGKILL');
        await pushing;
        await backend.start();
      }
      await Promise.all(writers.map(pushOnce));

      const stored = new Map();
      for (let page = { cursor: '', more: true }; page.more;) {
        page = await call(`/sync/pull?cursor=${page.cursor}`);
        for (const { entity, record } of page.changes)
          if (entity === 'item') stored.set(record.id, record);
      }
      expect(acknowledged.size).toBeGreaterThan(KILLS * WRITERS.length * ENTRIES_PER_PUSH);
      expect([...acknowledged.keys()].filter((id) => stored.get(id)?.version !== 1)).toEqual([]);
      expect(stored.size).toBe(acknowledged.size);
    },
  );
});
