import './deviceInMemory';
import { randomUUID } from 'node:crypto';
import { buildExport } from '@gtd/core/export/buildExport';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createBackendClient } from '@/services/api/backendClient';
import { readLedger } from '@/services/reminders/ledger';
import { loadDeviceId, loadSession } from '@/services/session/savedSession';
import { deviceStore } from '@/services/storage/deviceStore';
import { secrets } from '@/services/storage/secrets';
import { accountPrefix } from '@/services/sync/accountStorage';
import { openSyncEngine } from '@/services/sync/engine';
import { openDraft } from '@/stores/lists/appointmentDraft';
import { getLocalValue, readLocalValues } from '@/stores/shell/localValues';
import { openSampleServer, readSample, releases } from './samples';

const WAITING = ['Failed five times', 'Captured offline'];

/** Starts the app's engine on a release's storage. Its calls go to `baseUrl`. */
async function openDevice(release: string, baseUrl = 'https://unused.invalid') {
  const sample = readSample(release, 'device');
  deviceStore.values = new Map(Object.entries(sample.store));
  secrets.values = new Map(Object.entries(sample.secrets));
  const { backend, signedIn } = await loadSession();
  const { user } = signedIn;
  const engine = await openSyncEngine({
    storage: deviceStore,
    client: createBackendClient({
      baseUrl,
      http: { proxy: false },
      tokens: { read: () => signedIn.tokens, write: async (pair) => void (signedIn.tokens = pair) },
    }),
    backendUrl: backend.url,
    user,
    deviceId: await loadDeviceId(),
    newId: randomUUID,
  });
  onTestFinished(engine.close);
  return { engine, signedIn, prefix: accountPrefix(backend.url, user.id) };
}

describe.each(releases())("A device's storage of %s", (release) => {
  const { devices, exportedAt, ...exported } = readSample(release, 'export');

  test("holds the server's records, with its Outbox laid over them", async () => {
    const { engine } = await openDevice(release);
    const { records } = engine;
    const user = records.get('user', exported.user.id);
    const [action, trashed] = exported.items;
    expect(buildExport({ records, user, devices, now: exportedAt })).toMatchObject({
      ...exported,
      items: [
        { ...action, priority: 3, updatedAt: expect.any(String) },
        { ...trashed, deleted: true },
        ...WAITING.map((title) => ({ title })),
      ],
      conflicts: [{ recordId: action.id, losingFields: { title: 'Ring the movers' } }],
    });
    expect(engine.status()).toMatchObject({
      pending: 3,
      failed: [{ payload: { title: WAITING[0] } }],
    });
  });

  test('keeps its id, drafts and what it knows of reminders', async () => {
    const { prefix } = await openDevice(release);
    (await readLocalValues(prefix))();
    expect(await loadDeviceId()).toBe(devices[0].id);
    expect(getLocalValue('captureDraft')).toBe('Half a thou');
    expect(openDraft().title).toBe('Dentist');
    expect(readLedger(getLocalValue('reminders')).asked).toBe(true);
  });

  test("is still signed in a day later, and sends its Outbox to that release's database", async () => {
    const server = await openSampleServer(release);
    server.clock.advance(86_400_000);
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const { engine, signedIn } = await openDevice(release, url);
    engine.setConditions({ online: true, foreground: true });
    await expect.poll(() => engine.status().pending, { timeout: 20_000 }).toBe(0);

    expect((await server.get('/export', signedIn.tokens.accessToken)).json()).toMatchObject({
      items: [
        { title: 'Book the movers', priority: 3 },
        {},
        ...WAITING.map((title) => ({ title })),
      ],
      conflicts: exported.conflicts,
    });
  });
});
