import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { addContext, deleteContext, renameContext } from '../contexts/edits';
import { buildExport } from '../export/buildExport';
import { changeGreenSettings, setDayByHand, setDayNote, setWeeklyRest } from '../greenDays/edits';
import { GreenLedger } from '../greenDays/GreenLedger';
import { contextIdFor, dayRecordId } from '../records/derivedIds';
import { deleteRecord, updateRecord } from '../records/edits';
import { allLive } from '../records/reader';
import { toStub } from '../sync/stubs';
import { planImport } from './planImport';
import { checkExport } from './readExport';

const day = (n: number) => `2027-01-${String(n).padStart(2, '0')}`;
const noon = (n: number) => `${day(n)}T12:00:00.000Z`;

const fileOf = ({ records, user, now }: MemoryAccount) =>
  checkExport(JSON.parse(JSON.stringify(buildExport({ records, user, devices: [], now }))));

function importInto(account: MemoryAccount, file) {
  const plan = planImport(account, file);
  account.save(plan.edits);
  for (const { entity, record } of plan.records) account.put(entity, record);
  return plan;
}

function context(account: MemoryAccount, name: string) {
  const [edit] = addContext(account, name);
  account.save([edit]);
  return edit.id;
}

const finish = (account: MemoryAccount) =>
  account.add('item', { title: 'Done', kind: 'action', status: 'done', completedAt: account.now });
const ledgerOf = ({ records, user, now }: MemoryAccount) => new GreenLedger(records, user, now);
const greenDays = (account) =>
  ledgerOf(account)
    .markedDays()
    .flatMap(({ date, green }) => (green ? date : []))
    .sort();
const NOTHING = { edits: [], records: [] };

test('ids that derive from the user come out as this account would make them', () => {
  const old = new MemoryAccount(noon(1));
  const contextId = context(old, 'Phone');
  const action = old.add('item', { title: 'Call', contextId });
  old.save(setDayNote(old, day(1), 'A good day'));
  const lost = { losingDeviceId: 'phone' };
  old.add('conflict', {
    ...lost,
    entity: 'item',
    recordId: action.id,
    losingFields: { contextId },
  });
  old.add('conflict', { ...lost, entity: 'user', recordId: old.userId, losingFields: {} });

  const fresh = new MemoryAccount(noon(2));
  importInto(fresh, fileOf(old));
  const phone = contextIdFor(fresh.userId, 'phone');
  expect(fresh.get('item', action.id)).toEqual({
    ...action,
    contextId: phone,
    userId: fresh.userId,
  });
  expect(fresh.get('context', phone).name).toBe('Phone');
  expect(fresh.get('dayRecord', dayRecordId(fresh.userId, day(1))).note).toBe('A good day');
  const stored = JSON.stringify(allLive(fresh.records, 'conflict'));
  expect([stored.includes(old.userId), stored.includes(contextId)]).toEqual([false, false]);
});

test('a context joins its namesake, and never one that was renamed or deleted here', () => {
  const old = new MemoryAccount(noon(3));
  const here = new MemoryAccount(noon(1));
  const names = ['Phone', 'Home', 'Errands'];
  const actions = names.map((name) =>
    old.add('item', { title: name, contextId: context(old, name) }),
  );
  const phone = context(here, 'PHONE');
  here.save(renameContext(here, context(here, 'Home'), 'Work'));
  here.save(deleteContext(context(here, 'Errands')));

  importInto(here, fileOf(old));
  const contexts = actions.map(({ id }) => here.get('context', here.get('item', id).contextId));
  expect(contexts.map(({ name }) => name)).toEqual(['PHONE', 'Home', 'Errands']);
  expect(contexts[0].id).toBe(phone);
  expect(planImport(here, fileOf(old))).toMatchObject(NOTHING);
});

test('a second import brings what is newer in the file, and undoes nothing done here', () => {
  const old = new MemoryAccount(noon(1));
  const [edited, deleted, theirs] = ['A', 'B', 'C'].map((title) => old.add('item', { title }));
  context(old, 'Phone');
  old.save([updateRecord('user', old.userId, { defaultReminderMin: 10 })]);
  const [done] = [finish(old), finish(old), finish(old)];
  const here = new MemoryAccount(noon(2));
  importInto(here, fileOf(old));
  expect(here.user.defaultReminderMin).toBe(10);

  old.now = noon(3);
  old.save([edited, theirs].map(({ id }) => updateRecord('item', id, { title: 'From the file' })));
  here.now = noon(4);
  here.save([
    updateRecord('item', edited.id, { title: 'From here' }),
    updateRecord('item', done.id, { status: 'open', completedAt: null }),
    deleteRecord('item', deleted.id),
    updateRecord('user', here.userId, { defaultReminderMin: null }),
    ...renameContext(here, contextIdFor(here.userId, 'Phone'), 'Calls'),
  ]);
  expect(planImport(here, fileOf(old))).toMatchObject({
    edits: [],
    records: [{ record: { id: theirs.id, title: 'From the file' } }],
  });
});

const steps = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.constant((account) => void finish(account)) },
    fc.constant((account) => account.put('item', toStub('item', finish(account)))),
    fc.constant(
      (account) => (account.now = new Date(Date.parse(account.now) + 864e5).toISOString()),
    ),
    fc.boolean().map((green) => (a) => a.save(setDayByHand(a, ledgerOf(a).today, green))),
    fc.constant((a) => a.save(setDayNote(a, ledgerOf(a).today, 'A note'))),
    fc.nat(6).map((weekday) => (a) => a.save(setWeeklyRest(a, weekday, true))),
    fc
      .integer({ min: 1, max: 3 })
      .map((threshold) => (a) => a.save(changeGreenSettings(a, { threshold }))),
    fc.constant((a) => a.save(changeGreenSettings(a, { timezone: 'Pacific/Auckland' }))),
  ),
  { maxLength: 25, size: 'max' },
);

function lived(story, start: string) {
  const account = new MemoryAccount(start);
  for (const step of story) step(account);
  account.now = noon(30);
  return account;
}

test('any history has the same green days and streaks in a new account, however often imported', () => {
  fc.assert(
    fc.property(steps, (story) => {
      const old = lived(story, noon(1));
      const fresh = new MemoryAccount(noon(30), 'America/Chicago');
      importInto(fresh, fileOf(old));
      expect(greenDays(fresh)).toEqual(greenDays(old));
      expect(ledgerOf(fresh).streaks()).toEqual(ledgerOf(old).streaks());
      expect(planImport(fresh, fileOf(old))).toMatchObject(NOTHING);
      expect(planImport(old, fileOf(old))).toMatchObject(NOTHING);
    }),
  );
});

test('beside another history, a day loses its green only to a mark made by hand', () => {
  fc.assert(
    fc.property(steps, steps, (theirs, ours) => {
      const [old, here] = [lived(theirs, noon(1)), lived(ours, noon(2))];
      const wanted = [...greenDays(old), ...greenDays(here)];
      importInto(here, fileOf(old));
      const lost = wanted.map((date) => ledgerOf(here).day(date)).filter(({ green }) => !green);
      expect(lost.filter(({ record }) => record?.source !== 'manual')).toEqual([]);
    }),
  );
});
