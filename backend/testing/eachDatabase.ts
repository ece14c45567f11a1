import { describe, onTestFinished } from 'vitest';
import { onPostgres, TEST_DATABASE_URL } from '../../tests/support/postgres';
import { startTestApp, type TestApp, type TestAppOptions } from './testApp';

/** Starts an app that closes when the running test ends. */
export async function openTestApp(options?: TestAppOptions): Promise<TestApp> {
  const testApp = await startTestApp(options);
  onTestFinished(testApp.close);
  return testApp;
}

type Suite = (
  open: (env?: Record<string, string>) => Promise<TestApp>,
  database: 'memory' | 'postgres',
) => void;

/**
 * Declares a suite for SQLite and for PostgreSQL. A test calls `open` for an app of its own; to
 * share one, which is quicker, pass `database` to `startTestApp` in `beforeAll`.
 */
export function describeEachDatabase(name: string, suite: Suite): void {
  const on = (database: 'memory' | 'postgres') => () =>
    suite((env) => openTestApp({ database, env }), database);
  describe(`${name} (SQLite)`, on('memory'));
  describe.skipIf(!TEST_DATABASE_URL)(onPostgres(name), on('postgres'));
}
