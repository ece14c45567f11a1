import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { isInInbox } from '../capture/inbox';
import { appointmentIdFor, projectIdFor } from '../records/derivedIds';
import { updateRecord } from '../records/edits';
import { allLive } from '../records/reader';
import { addDaysTo } from '../time/dates';
import { dateInZone } from '../time/zone';
import { processItem, type Outcome } from './outcomes';
import { matching, namesWaitedOn, quickDueDates } from './suggestions';

const PHONE = '0b0e6f0c-6f3e-4a55-9d0a-3b1f5d0c7e11';
const timing = {
  startsAt: '2027-01-07T09:00:00.000Z',
  endsAt: '2027-01-07T10:00:00.000Z',
  location: ' ',
  reminderOffsetMin: 10,
};
const choices = { contextId: PHONE, projectId: null, dueDate: '2027-01-06', priority: 0 };
const toProject: Outcome = { to: 'project', firstAction: ' Get quotes ', contextId: PHONE };
const OUTCOMES: Outcome[] = [
  { to: 'action', choices },
  toProject,
  { to: 'project', firstAction: ' ', contextId: null },
  { to: 'appointment', timing },
  { to: 'waiting', waitingOn: 'the bank' },
  ...(['someday', 'reference', 'trash', 'done'] as const).map((to) => ({ to })),
];

function processed(outcome: Outcome, fields = { title: 'Fix the roof', notes: 'It leaks' }) {
  const account = new MemoryAccount();
  const { id } = account.add('item', fields);
  const edits = processItem(account, id, outcome);
  account.save(edits);
  return { account, id, edits };
}

const liveRecords = (account: MemoryAccount) =>
  (['item', 'project', 'appointment'] as const).flatMap((of) => allLive(account.records, of));

describe('each outcome', () => {
  test('a next action writes only what was picked', () => {
    const { edits } = processed({ to: 'action', choices });
    expect(edits).toHaveLength(1);
    expect(edits[0]).toHaveProperty('fields', {
      kind: 'action',
      contextId: PHONE,
      dueDate: '2027-01-06',
      sortOrder: expect.any(Number),
    });
  });

  test('a project takes the words, and gets its first action', () => {
    const { account, id } = processed(toProject);
    expect(liveRecords(account)).toMatchObject([
      { kind: 'action', title: 'Get quotes', projectId: projectIdFor(id), contextId: PHONE },
      { id: projectIdFor(id), name: 'Fix the roof', notes: 'It leaks', status: 'active' },
    ]);
  });

  test.each([
    ['Get a quote', 'Get a quote'],
    [' ', 'Fix the roof'],
  ])("a project's first action %j takes the item's dates", (firstAction, title) => {
    const account = new MemoryAccount();
    const dates = { dueDate: '2027-02-01', reminderAt: '2027-01-31T09:00:00.000Z' };
    const { id } = account.add('item', { title: 'Fix the roof', ...dates });
    account.save(processItem(account, id, { to: 'project', firstAction, contextId: null }));
    expect(allLive(account.records, 'item')).toMatchObject([
      { title, kind: 'action', projectId: projectIdFor(id), ...dates },
    ]);
  });

  test('an appointment takes the words and the times', () => {
    const { account, id } = processed({ to: 'appointment', timing });
    expect(liveRecords(account)).toMatchObject([
      {
        ...timing,
        id: appointmentIdFor(id),
        title: 'Fix the roof',
        notes: 'It leaks',
        location: null,
      },
    ]);
  });

  test('an end before its start is refused, naming the field', () => {
    const backwards = { ...timing, endsAt: '2027-01-07T08:00:00.000Z' };
    expect(() => processed({ to: 'appointment', timing: backwards })).toThrow(
      expect.objectContaining({ field: 'endsAt' }),
    );
  });

  test.each<[Outcome, object]>([
    [
      { to: 'waiting', waitingOn: ' the bank ' },
      { kind: 'waiting', waitingOn: 'the bank' },
    ],
    [
      { to: 'waiting', waitingOn: ' ' },
      { kind: 'waiting', waitingOn: null },
    ],
    [{ to: 'someday' }, { kind: 'someday', status: 'open' }],
    [{ to: 'reference' }, { kind: 'reference', status: 'open' }],
    [{ to: 'trash' }, { kind: 'inbox', deleted: true }],
    [{ to: 'done' }, { kind: 'action', status: 'done', completedAt: '2027-01-06T12:00:00.000Z' }],
  ])('%j', (outcome, expected) => {
    const { account, id } = processed(outcome);
    expect(account.records.get('item', id)).toMatchObject(expected);
  });
});

test('every outcome empties the Inbox, keeps the words unless it is Trash, and can be undone', () => {
  const title = fc.string({ unit: 'grapheme', maxLength: 160, size: 'max' }).map((t) => `x${t}`);
  fc.assert(
    fc.property(fc.constantFrom(...OUTCOMES), title, fc.string(), (outcome, title, notes) => {
      const account = new MemoryAccount();
      const item = account.add('item', { title, notes });
      const edits = processItem(account, item.id, outcome);
      const undo = account.saveUndoably(edits);
      expect(allLive(account.records, 'item').filter(isInInbox)).toEqual([]);
      expect(processItem(account, item.id, outcome)).toEqual([]);
      const holders = liveRecords(account).filter(
        (record) => Object.values(record).includes(item.title) && record.notes === notes,
      );
      expect(holders).toHaveLength(outcome.to === 'trash' ? 0 : 1);

      undo();
      expect(liveRecords(account)).toEqual([{ ...item, version: expect.any(Number) }]);
    }),
    { numRuns: 200 },
  );
});

test('a derived record claims the words only if they were edited since capture', () => {
  const account = new MemoryAccount();
  const { id } = account.add('item', { title: 'Roof' });
  const chosen = (outcome: Outcome) => processItem(account, id, outcome)[0];
  const times = ['startsAt', 'endsAt', 'reminderOffsetMin'];
  expect(chosen(toProject)).toMatchObject({ chosen: [] });
  expect(chosen({ to: 'appointment', timing })).toMatchObject({ chosen: times });

  account.now = '2027-01-06T13:00:00.000Z';
  account.save([updateRecord('item', id, { title: 'New roof' })]);
  expect(chosen(toProject)).toMatchObject({ chosen: ['name'] });
  expect(chosen({ to: 'appointment', timing })).toMatchObject({ chosen: [...times, 'title'] });
});

describe('suggestions', () => {
  test("at 20:00 in Los Angeles, Today is that city's date", () => {
    const today = dateInZone('2027-01-01T04:00:00.000Z', 'America/Los_Angeles');
    expect(quickDueDates(today).map(({ date }) => date)).toEqual([
      '2026-12-31',
      '2027-01-01',
      '2027-01-07',
    ]);
  });

  test('names come once each, in their latest spelling, the latest first', () => {
    const account = new MemoryAccount();
    ['the cafe', 'Landlord', null, 'The Café '].forEach((waitingOn, day) => {
      account.now = `${addDaysTo('2027-01-07', day)}T00:00:00.000Z`;
      account.add('item', { title: 'x', waitingOn });
    });
    expect(namesWaitedOn(account.records)).toEqual(['The Café', 'Landlord']);
  });

  test('typed words match in any order, and a name that begins with them leads', () => {
    const names = ['New café roof', 'Garden', 'Roof terrace'];
    expect(matching(names, String, ' ROOF')).toEqual(['Roof terrace', 'New café roof']);
    expect(matching(names, String, 'roof cafe')).toEqual(['New café roof']);
    expect(matching([...names, 'Roof'], String, 'roof')[0]).toBe('Roof');
    expect(matching(names, String, '')).toEqual(names);
  });
});

test('converting an item again leaves the project that was made of it before as it is', () => {
  const account = new MemoryAccount();
  const { id } = account.add('item', { title: 'Roof' });
  account.save(processItem(account, id, toProject));
  account.save([updateRecord('project', projectIdFor(id), { notes: 'Quotes' })]);
  account.save([updateRecord('item', id, { notes: 'Gutters', deleted: false })]);
  account.save(processItem(account, id, toProject));
  expect(allLive(account.records, 'project')).toMatchObject([
    { notes: 'Quotes' },
    { notes: 'Gutters' },
  ]);
});
