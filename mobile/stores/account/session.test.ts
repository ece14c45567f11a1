import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { deviceStore } from '@/services/storage/deviceStore';
import { saveSession } from '@/services/session/savedSession';
import { seedAccount } from '../../../tests/support/seedAccount';
import { startStandIn, type StandIn } from '../../../tests/support/standIn';
import { currentAccount, currentUserId, useAccountStore } from './account';
import { captureDraft, submitCapture } from '@/stores/capture/capture';
import { commit, ruleInput } from '@/stores/editing/edits';
import { FieldDraft } from '@/stores/editing/fieldDraft';
import { getLocalValue, setLocalValue } from '@/stores/shell/localValues';
import { deleteAccount, reloadSession, signOut, switchSession, useSession } from './session';

// The real stores, engine and server, over storage in memory and a lock that the test can take away.
const tab = vi.hoisted(() => ({ loseLock: async () => {} }));
vi.mock('react-native', () => ({ Platform: { OS: 'web' } }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@/stores/shell/appearance', () => ({ loadAppearance: async () => {} }));
vi.mock('@/services/storage/secrets', () => import('@/services/storage/secrets.web'));
vi.mock('@/services/storage/deviceStore', async () => ({
  deviceStore: new (await import('../../../tests/support/memoryStore')).MemoryStore(),
}));
vi.mock('@/services/platform/conditions', () => ({
  watchConditions: (report) => (report({ online: true, foreground: true }), () => {}),
}));
vi.mock('@/services/platform/writerLock', () => ({
  createWriterLock({ gained, losing }) {
    let claimed;
    tab.loseLock = () => ((claimed = undefined), losing());
    return { claim: () => (claimed ??= gained()) };
  },
}));

let server: StandIn;
beforeAll(async () => void (server = await startStandIn({ tls: false })));
afterAll(() => server.stop());
afterEach(async () => {
  vi.restoreAllMocks();
  deviceStore.full = false;
  server.reset();
  await signOut();
});

async function newSession() {
  const { user, ...tokens } = await seedAccount(server.services);
  return { backend: { url: server.url, region: 'custom' }, signedIn: { user, tokens } };
}

async function signInAfresh() {
  const session = await newSession();
  await switchSession(session);
  return session;
}

async function signInFromAnotherTab() {
  await tab.loseLock();
  const session = await newSession();
  await saveSession(session);
  return session;
}

const storedFor = ({ signedIn }) =>
  [...deviceStore.values].filter(([key]) => key.includes(signedIn.user.id)).join();

async function notesDraft() {
  const id = randomUUID();
  await commit(() => [createRecord('item', id, { title: 'Plan trip' })]);
  const draft = FieldDraft.of({ entity: 'item', id, field: 'notes' });
  const write = (_input, notes) => [{ op: 'update', entity: 'item', id, fields: { notes } }];
  return { id, draft, type: (text: string) => draft.type(text, write) };
}

test('words typed just before the session ends are in its Outbox', async () => {
  const session = await signInAfresh();
  const { id, type } = await notesDraft();
  type('Last words');
  await signOut();
  await switchSession(session);
  expect(ruleInput().records.get('item', id)).toMatchObject({ notes: 'Last words' });
});

test('a draft stays in its field when a write fails that began after the field was left', async () => {
  await signInAfresh();
  const { draft, type } = await notesDraft();
  const saves = [];
  vi.spyOn(currentAccount().engine, 'save').mockImplementation(
    () => new Promise((resolve, reject) => saves.push({ resolve, reject })),
  );
  type('One');
  const left = draft.leave();
  type('One two');
  const second = draft.save();
  saves[0].resolve();
  await left;
  saves[1].reject(new Error('The storage is full.'));
  await second;
  expect(draft.snapshot()).toEqual({ text: 'One two', error: expect.stringContaining('full') });

  vi.restoreAllMocks();
  expect(FieldDraft.saveAll()).toBe(true);
  await draft.save();
  expect(FieldDraft.saveAll()).toBe(false);
});

test('what is typed in a tab that has missed a change of account never reaches the new one', async () => {
  const first = await signInAfresh();
  const draft = FieldDraft.of({ entity: 'dayRecord', id: randomUUID(), field: 'note' });
  const second = await signInFromAnotherTab();

  draft.type('Private note', (_input, note) => [
    createRecord('dayRecord', randomUUID(), { date: '2027-01-06', note }),
  ]);
  captureDraft.type('Private thought');
  const captured = submitCapture();
  const keys = deviceStore.keys.bind(deviceStore);
  vi.spyOn(deviceStore, 'keys').mockImplementation(() => {
    setLocalValue('add', 'Private line');
    return keys();
  });
  await captured;
  await draft.abandon();

  expect(currentUserId()).toBe(second.signedIn.user.id);
  expect(storedFor(second) + getLocalValue('add') + getLocalValue('captureDraft')).not.toContain(
    'Private',
  );
  expect(storedFor(first)).toContain('Private thought');
  expect(draft.snapshot().text).toBe('Private note');
  FieldDraft.forget(first.signedIn.user.id);
});

test('nor does such a tab delete the new account', async () => {
  await signInAfresh();
  await signInFromAnotherTab();
  await expect(deleteAccount()).rejects.toThrow('signed out');
  expect(server.calls.map(({ path }) => path)).not.toContain('/account/deletion');
});

test("a deletion's late reply erases that account, and not the one signed in since", async () => {
  const first = await signInAfresh();
  setLocalValue('add', 'Going');
  let reply;
  vi.spyOn(currentAccount().client, 'requestDeletion').mockImplementation(
    () => new Promise((resolve) => (reply = resolve)),
  );
  const deleted = deleteAccount();
  const second = await signInAfresh();
  setLocalValue('add', 'Staying');
  reply();
  await deleted;
  expect([storedFor(first), useSession.getState().phase]).toEqual(['', 'signedIn']);
  expect(storedFor(second)).toContain('Staying');
});

test('no draft of a deleted account is written after it is erased', async () => {
  const session = await signInAfresh();
  const { draft, type } = await notesDraft();
  type('Half a thought');
  await deleteAccount();
  setLocalValue('add', 'From a closing screen');
  await draft.abandon();
  expect(storedFor(session)).toBe('');
});

test('on a full disk a draft outlasts a turn in another tab, and signing out works', async () => {
  await signInAfresh();
  deviceStore.full = true;
  setLocalValue('add', 'Nowhere to go');
  await tab.loseLock();
  await currentAccount().claim();
  expect(getLocalValue('add')).toBe('Nowhere to go');

  const told = vi.spyOn(currentAccount().client, 'signOut');
  await signOut();
  await reloadSession();
  expect([useSession.getState().phase, told.mock.calls.length]).toEqual(['signedOut', 1]);
  expect(useAccountStore.getState().running).toBe(false);
});
