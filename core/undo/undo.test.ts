import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import {
  changeItem,
  finishItem,
  moveToKind,
  nextOpenInstance,
  reopenItem,
  trashItem,
} from '../actions/edits';
import { doToday } from '../actions/planning';
import { entriesWhere } from '../lists/entries';
import { trashEntries } from '../lists/trash';
import { processItem } from '../process/outcomes';
import { projectIdFor, successorId } from '../records/derivedIds';
import {
  createRecord,
  deleteRecord,
  restoreRecord,
  updateRecord,
  type Edit,
} from '../records/edits';
import { joinSteps, takeBack, watchStep } from './steps';
import { describeStep, stepMessage } from './stepWords';

const asProject = { to: 'project', firstAction: 'Ask Max', contextId: null } as const;

const ACTIONS: ((account: MemoryAccount, id: string) => Edit[])[] = [
  finishItem,
  reopenItem,
  trashItem,
  (_, id) => [restoreRecord('item', id)],
  (account, id) => moveToKind(account, id, 'someday'),
  (account, id) => changeItem(account, id, { notes: account.newId() }),
  (account, id) => changeItem(account, id, { dueDate: '2027-03-01' }),
  (account, id) => changeItem(account, successorId(id), { notes: 'Mine' }),
  (account, id) => processItem(account, id, asProject),
];

const contentOf = ({ records }: MemoryAccount) =>
  entriesWhere(records, ({ deleted }) => !deleted).map(({ record }) => ({ ...record, version: 0 }));

function stepOf(account: MemoryAccount, edits: Edit[]) {
  const stepMade = watchStep(edits, account.records);
  account.save(edits);
  return stepMade();
}

test('any run of actions is undone step by step, back to where it began', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(1)), { maxLength: 20 });
  fc.assert(
    fc.property(moves, (moves) => {
      const account = new MemoryAccount();
      const ids = [
        account.add('item', { title: 'Roof' }).id,
        account.add('item', { title: 'Run', kind: 'action', repeatRule: 'FREQ=DAILY' }).id,
      ];
      const history = moves.map(([action, at]) => ({
        before: contentOf(account),
        undo: account.saveUndoably(action(account, ids[at]!)),
      }));
      for (const { before, undo } of history.reverse()) {
        expect(undo()).toBe(true);
        expect(contentOf(account)).toEqual(before);
      }
      expect(trashEntries(account.records, account.now)).toEqual([]);
    }),
  );
});

test('later work on other fields is kept, and on the same field it stops the Undo', () => {
  const account = new MemoryAccount();
  const { id } = account.add('item', { title: 'Roof' });
  const undoTitle = account.saveUndoably([updateRecord('item', id, { title: 'Fix roof' })]);
  const undoMove = account.saveUndoably(moveToKind(account, id, 'action'));
  account.save([updateRecord('item', id, { title: 'Fix the roof', sortOrder: 5 })]);

  expect([undoMove(), undoTitle()]).toEqual([true, false]);
  expect(account.get('item', id)).toMatchObject({ kind: 'inbox', title: 'Fix the roof' });
});

test('Undo neither revives what was deleted since, nor removes what was built on', () => {
  const account = new MemoryAccount();
  const run = account.add('item', { title: 'Run', kind: 'action', repeatRule: 'FREQ=DAILY' });
  const [roof, milk] = ['Roof', 'Milk'].map((title) => account.add('item', { title }).id);
  const undos = [
    account.saveUndoably(finishItem(account, run.id)),
    account.saveUndoably(processItem(account, roof!, asProject)),
    account.saveUndoably(moveToKind(account, milk!, 'someday')),
  ];
  account.save([
    updateRecord('item', successorId(run.id), { notes: 'By the river' }),
    createRecord('item', account.newId(), { title: 'Buy tiles', projectId: projectIdFor(roof!) }),
    deleteRecord('item', milk!),
  ]);
  const before = contentOf(account);
  expect(undos.map((undo) => undo())).toEqual([false, false, false]);
  expect(contentOf(account)).toEqual(before);
});

test('words that would exist nowhere else go to the Trash', () => {
  const account = new MemoryAccount();
  account.saveUndoably([createRecord('item', account.newId(), { title: 'An idea' })])();
  expect(trashEntries(account.records, account.now)).toMatchObject([
    { record: { title: 'An idea' } },
  ]);
});

test("saves of one field are one step, but never across another device's", () => {
  const account = new MemoryAccount();
  const { id } = account.add('item', { title: 'Roof' });
  const type = (notes: string) => stepOf(account, [updateRecord('item', id, { notes })]);
  const typing = joinSteps(type('It'), type('It leaks'))!;
  expect(takeBack(typing, account.records, account.now)).toMatchObject({
    edits: [{ fields: { notes: '' } }],
  });

  account.save([updateRecord('item', id, { notes: 'It leaks badly' })]);
  expect(joinSteps(typing, type('It leaks badly now'))).toBeUndefined();
});

test('a message names the record, and says what hides it', () => {
  const account = new MemoryAccount();
  const projectId = account.add('project', { name: 'Move', status: 'onhold' }).id;
  const { id } = account.add('item', { title: 'Pack', kind: 'action', status: 'done', projectId });
  const say = (edits: Edit[], words?: string) =>
    stepMessage(stepOf(account, edits), words, account.records);

  expect(say(moveToKind(account, id, 'action'), 'Moved to Next Actions')).toBe(
    'Moved to Next Actions: “Pack”. It is hidden from Next Actions while “Move” is on hold.',
  );
  expect(account.get('item', id).status).toBe('open');
  expect(say(changeItem(account, id, { projectId: null }))).toBe('');
  expect(say(changeItem(account, id, { projectId }))).toMatch(/^“Pack” is hidden/);
  expect(describeStep(stepOf(account, trashItem(account, id)))).toBe('deleting “Pack”');

  const line = account.add('item', { title: 'Roof by Friday' }).id;
  const made = processItem(account, line, { ...asProject, title: 'Roof' });
  expect(say(made, 'Made a project')).toBe('Made a project: “Roof”');
});

test('the next instance that a message names is an open one', () => {
  const account = new MemoryAccount();
  const fields = { title: 'Run', repeatRule: 'FREQ=DAILY', dueDate: '2027-01-06' };
  const { id } = account.add('item', fields);
  account.save(finishItem(account, id));
  account.save(finishItem(account, successorId(id)));
  account.save(reopenItem(account, id));
  account.save(finishItem(account, id));
  expect(nextOpenInstance(account.records, id)?.dueDate).toBe('2027-01-08');
});

test('an Undo says what it took back', () => {
  const account = new MemoryAccount();
  const { id } = account.add('item', { title: 'Pack' });
  const say = (edits: Edit[]) => describeStep(stepOf(account, edits));
  expect(say(processItem(account, id, { to: 'action' }))).toBe('processing “Pack”');
  expect(say(doToday(account, id))).toBe('rescheduling “Pack”');
  expect(say(changeItem(account, id, { notes: '- [x] a' }))).toBe('the change to Notes in “Pack”');
  expect(say(changeItem(account, id, { notes: '', priority: 1 }))).toBe('the change to “Pack”');
  expect(say(moveToKind(account, id, 'someday'))).toBe('moving “Pack”');
});
