import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { deviceStore } from '@/services/storage/deviceStore';
import { loadDeviceId, loadSession, saveSession } from '@/services/session/savedSession';
import { accountPrefix } from '@/services/sync/accountStorage';
import { cutOffSessions } from '../../../backend/accounts/cutOff';
import { deleteAccount as closeAccountOnServer } from '../../../backend/accounts/deletion';
import { listSessions } from '../../../backend/accounts/devices';
import { endSession, startSession } from '../../../backend/accounts/sessions';
import { seedAccount } from '../../../tests/support/seedAccount';
import { startStandIn, type StandIn } from '../../../tests/support/standIn';
import { currentAccount, currentUserId, useAccountStore } from './account';
import { captureDraft, submitCapture } from '@/stores/capture/capture';
import { commit, ruleInput } from '@/stores/editing/edits';
import { FieldDraft } from '@/stores/editing/fieldDraft';
import { getLocalValue, setLocalValue } from '@/stores/shell/localValues';
import { importAccount } from './importAccount';
import { findEarlierCopy, readLeftCopy, retireLeftCopy } from './leftCopies';
import { createAccount, signIn } from './signIn';
import { deleteAccount, reloadSession, signOut, switchSession, useSession } from './session';

// The real stores, engine and server, over storage in memory and a lock that the test can take away.
const tab = vi.hoisted(() => ({ loseLock: async () => {} }));
vi.mock('react-native', () => ({ Platform: { OS: 'web' } }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => ({ getCalendars: () => [] }));
vi.mock('expo-file-system', () => ({}));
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

async function signInAgain({ signedIn }) {
  const { user, ...tokens } = await startSession(server.services, signedIn.user.id);
  return { user, tokens };
}

const sessionsOf = ({ signedIn }) => listSessions(server.services.db, { userId: signedIn.user.id });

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
  await switchSession({ ...session, signedIn: await signInAgain(session) });
  await vi.waitFor(() => expect(ruleInput().records.get('item', id)?.notes).toBe('Last words'));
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
  const session = await signInAfresh();
  deviceStore.full = true;
  setLocalValue('add', 'Nowhere to go');
  await tab.loseLock();
  await currentAccount().claim();
  expect(getLocalValue('add')).toBe('Nowhere to go');

  await signOut();
  await reloadSession();
  expect([useSession.getState().phase, storedFor(session)]).toEqual(['signedOut', '']);
  expect(useAccountStore.getState().running).toBe(false);
  await vi.waitFor(async () => expect(await sessionsOf(session)).toEqual([]));
});

/** Signs in to an account with one synced item, and one that waits in the Outbox. */
async function withUnsentChange() {
  const session = await signInAfresh();
  await commit(() => [createRecord('item', randomUUID(), { title: 'Synced title' })]);
  await vi.waitFor(() => expect(currentAccount().engine.status().pending).toBe(0));
  server.refuse(429, { path: '/sync/push' });
  await commit(() => [createRecord('item', randomUUID(), { title: 'Unsent title' })]);
  return session;
}

const heldOf = (session) =>
  ['Synced', 'Unsent'].filter((word) => storedFor(session).includes(word));
const untilEnded = (reason) =>
  vi.waitFor(() => expect(useSession.getState().ended?.reason).toBe(reason), 10_000);

test('signing out erases the copy, and what is unsent only when asked', async () => {
  const kept = await withUnsentChange();
  await signOut();
  expect(heldOf(kept)).toEqual(['Unsent']);
  server.reset();
  await switchSession({ ...kept, signedIn: await signInAgain(kept) });
  await vi.waitFor(() => expect([...ruleInput().records.all('item')]).toHaveLength(2));

  const discarded = await withUnsentChange();
  await signOut('nothing');
  expect(storedFor(discarded)).toBe('');
});

test('a device takes a new id when its copy is erased or lost, and only then', async () => {
  await signInAfresh();
  const first = currentAccount().deviceId;
  await loadSession();
  expect(await loadDeviceId()).toBe(first);

  await signOut();
  const second = await loadDeviceId();
  expect(second).not.toBe(first);

  await deviceStore.remove('session');
  await loadSession();
  expect(await loadDeviceId()).not.toBe(second);
});

test.each(['captureDraft', 'newAction:none', 'newAppointment:1', 'draft:1:id:notes'])(
  'words left in %s outlast a sign-out',
  async (name) => {
    const session = await signInAfresh();
    setLocalValue(name, 'Half a thought');
    await signOut();
    expect(storedFor(session)).toContain('Half a thought');
  },
);

test('a draft that is stored in several parts outlasts a sign-out whole', async () => {
  const session = await signInAfresh();
  setLocalValue('captureDraft', `${'x'.repeat(300_000)} the end`);
  await signOut();
  expect(storedFor(session)).toContain('the end');
});

test('words typed in Process outlast a sign-out, but a mere pick or a search does not', async () => {
  const typed = await signInAfresh();
  setLocalValue('processForms:1', JSON.stringify({ id: { firstAction: 'Half a thought' } }));
  setLocalValue('searchQuery', 'divorce');
  await signOut();
  expect(storedFor(typed)).toContain('Half a thought');
  expect(storedFor(typed)).not.toContain('divorce');

  const picked = await signInAfresh();
  setLocalValue('processForms:1', JSON.stringify({ id: { to: 'project', firstAction: ' ' } }));
  await signOut();
  expect(storedFor(picked)).toBe('');
});

test('an erasure that is cut short is finished at the next start', async () => {
  const session = await withUnsentChange();
  const remove = deviceStore.remove.bind(deviceStore);
  vi.spyOn(deviceStore, 'remove').mockImplementation((key) =>
    key.includes(':records:') ? Promise.reject(new Error('Killed')) : remove(key),
  );
  await signOut();
  expect(heldOf(session)).toEqual(['Synced', 'Unsent']);
  vi.restoreAllMocks();
  await reloadSession();
  expect(heldOf(session)).toEqual(['Unsent']);
});

test('a device that was cut off keeps only its Outbox, and one whose session is unknown keeps all', async () => {
  const lost = await withUnsentChange();
  await cutOffSessions(server.services, lost.signedIn.user.id, {});
  await untilEnded('cutOff');
  expect(heldOf(lost)).toEqual(['Unsent']);

  server.reset();
  const lapsed = await withUnsentChange();
  await endSession(server.services, lapsed.signedIn.tokens.refreshToken);
  await untilEnded('expired');
  expect(heldOf(lapsed)).toEqual(['Synced', 'Unsent']);

  await closeAccountOnServer(server.services, lapsed.signedIn.user.id);
  const typed = { email: lapsed.signedIn.user.email, password: 'any password' };
  await expect(signIn(lapsed.backend, typed)).rejects.toThrow('deleted');
  expect([storedFor(lapsed), heldOf(lost)]).toEqual(['', ['Unsent']]);
});

test('the copy of an account that the backend has lost is offered to a new one at its address', async () => {
  const before = await withUnsentChange();
  const { id, email } = before.signedIn.user;
  setLocalValue('captureDraft', 'Typed before');
  await server.services.db.deleteFrom('accounts').where('id', '=', id).execute();
  server.cutStreams();
  await untilEnded('expired');
  server.reset();

  await signInAfresh();
  expect(await findEarlierCopy(currentAccount())).toBeNull();
  await createAccount(before.backend, { email, password: 'a long password' });
  await vi.waitFor(() => expect(currentAccount().engine.status().hasAllRecords).toBe(true));
  const copy = await findEarlierCopy(currentAccount());
  const file = await readLeftCopy(currentAccount(), copy);
  expect(file.unsent.size).toBe(1);
  await importAccount(file);
  const titles = [...ruleInput().records.all('item')].map(({ title }) => title);
  expect(titles.sort()).toEqual(['Synced title', 'Unsent title']);

  const damagedKey = `${accountPrefix(copy.backendUrl, id)}sync:outbox:99`;
  await deviceStore.set(damagedKey, '{"title":"Torn');
  setLocalValue('captureDraft', 'Typed since');
  await retireLeftCopy(currentAccount(), copy);
  expect(storedFor(before)).toContain('Torn');
  await deviceStore.remove(damagedKey);
  await retireLeftCopy(currentAccount(), copy);
  expect(getLocalValue('captureDraft')).toBe('Typed since\nTyped before');
  expect(storedFor(before)).toBe('');
});
