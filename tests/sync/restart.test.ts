import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startBackendProcess, type BackendProcess } from '../support/backendProcess';
import { openPair, reconnect, titlesOn } from './devices';

let backend: BackendProcess;
beforeAll(async () => void (backend = await startBackendProcess()));
afterAll(() => backend.stop());

/** Copies the data folder, and gives the function that puts the copy back. */
async function backUp() {
  const copy = await mkdtemp(join(tmpdir(), 'gtd-backup-'));
  onTestFinished(() => rm(copy, { recursive: true }));
  await backend.kill();
  await cp(backend.dataDir, copy, { recursive: true });
  await backend.start();
  return async () => {
    await backend.kill();
    await rm(backend.dataDir, { recursive: true });
    await cp(copy, backend.dataDir, { recursive: true });
    await backend.start();
  };
}

test('after the backend restarts, both devices catch up by themselves', async () => {
  const { a, b, id } = await openPair(backend.url);
  await backend.kill();
  await b.until(() => b.engine.status().link === 'offline');
  await a.editItem(id, { title: 'While it was down' });
  await backend.start();
  await b.until(() => b.item(id)!.title === 'While it was down');
  await Promise.all([a.inStep(), b.inStep()]);
});

test("after a restore to yesterday, both devices end with each other's work", async () => {
  const { a, b, id } = await openPair(backend.url);
  b.goOffline();
  const restore = await backUp();
  await a.create('item', { title: 'Today on A' });
  await a.editItem(id, { notes: 'Notes from A' });
  await a.inStep();
  const basedOn = a.engine.versionOf('item', id, 'waitingOn');
  a.goOffline();
  await a.create('item', { title: 'Waiting on A' });

  await restore();
  await b.create('item', { title: 'From B' });
  await b.editItem(id, { waitingOn: 'From B' });
  await reconnect(b, a);
  for (const device of [a, b]) {
    expect(titlesOn(device)).toEqual(['Call plumber', 'From B', 'Today on A', 'Waiting on A']);
    expect(device.item(id)).toMatchObject({ notes: 'Notes from A', waitingOn: 'From B' });
  }

  // Typing that began before the restore must not pass for having seen B's text.
  await a.editItem(id, { waitingOn: 'From A' }, basedOn);
  await reconnect(a, b);
  const lost = b.all('conflict').map(({ losingFields }) => losingFields.waitingOn);
  expect(lost).toContain('From B');
});
