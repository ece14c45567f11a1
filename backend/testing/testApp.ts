import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Tokens } from '@gtd/core/wire/accounts';
import { createTestDatabase } from '../../tests/support/postgres';
import { buildApp } from '../app';
import { createLog } from '../config/log';
import { readSettings } from '../config/settings';
import { openStorage } from '../database/openStorage';
import { openSqlite } from '../database/sqlite';
import { createServices } from '../services';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestAppOptions {
  /** `memory` unless given. `file` is SQLite in the data folder; `postgres` a new database. */
  database?: 'memory' | 'file' | 'postgres';
  env?: Record<string, string>;
}

/** A clock that runs with the real one until it is frozen, and can be moved either way. */
function createTestClock() {
  let offset = 0;
  let frozenAt: number | undefined;
  const base = () => frozenAt ?? Date.now();
  return {
    now: () => base() + offset,
    advance(ms: number) {
      offset += ms;
    },
    set(time: number | string) {
      offset = new Date(time).getTime() - base();
    },
    freeze() {
      frozenAt = base();
    },
  };
}

/** The real services on a fresh database and data folder, with a clock that the test sets. */
export async function startTestServices({ database = 'memory', env }: TestAppOptions = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'gtd-test-'));
  const postgres = database === 'postgres' ? await createTestDatabase() : undefined;
  const settings = readSettings({ DATA_DIR, DATABASE_URL: postgres?.url, ...env });
  const logLines: string[] = [];
  const log = createLog(settings.LOG_LEVEL, { write: (line) => void logLines.push(line) });
  const inMemory = database === 'memory' && !settings.DATABASE_URL;
  const storage = inMemory ? openSqlite(':memory:', log) : await openStorage(settings, log);
  const clock = createTestClock();
  const services = await createServices({ settings, storage, log, now: clock.now });

  async function close() {
    await storage.close();
    await postgres?.drop();
    await rm(DATA_DIR, { recursive: true, force: true });
  }
  return { services, clock, logLines, close };
}

/** The real app on those services, called through `inject` with no socket. No timed job runs. */
export async function startTestApp(options?: TestAppOptions) {
  const { close, ...parts } = await startTestServices(options);
  const app = await buildApp(parts.services);
  await app.ready();

  const headers = (token?: string) => (token ? { authorization: `Bearer ${token}` } : {});
  const get = (url: string, token?: string) => app.inject({ url, headers: headers(token) });
  const post = (url: string, payload: object, token?: string) =>
    app.inject({ method: 'POST', url, payload, headers: headers(token) });

  async function signUp(email = `${randomUUID()}@example.org`): Promise<Tokens> {
    const reply = await post('/auth/signup', { email, password: TEST_PASSWORD, timezone: 'UTC' });
    if (reply.statusCode !== 201) throw new Error(`Sign-up failed: ${reply.body}`);
    return reply.json();
  }

  return {
    ...parts,
    app,
    get,
    post,
    signUp,
    async close() {
      await app.close();
      await close();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;
