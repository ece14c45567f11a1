import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { finishItem } from '../actions/edits';
import { groupActions, isOpenAction } from '../actions/nextActions';
import { updateRecord } from '../records/edits';
import { allLive } from '../records/reader';
import { watchStep } from '../undo/steps';
import { stepMessage } from '../undo/stepWords';
import { finishProject } from './finishProject';
import { actionsOf, moveInNext } from './turns';

/** A project with the actions A, B and C, one at a time, and the loose action Z. */
function setUp() {
  const account = new MemoryAccount();
  const { records } = account;
  const projectId = account.add('project', { name: 'Move', oneAtATime: true }).id;
  const add = (title: string, sortOrder: number, fields: object = { projectId }) =>
    account.add('item', { kind: 'action', title, sortOrder, ...fields }).id;
  const ids = { a: add('A', 10), b: add('B', 20), c: add('C', 30), z: add('Z', 40, {}) };
  const next = () => {
    const open = allLive(records, 'item').filter(isOpenAction);
    return groupActions(open, [], allLive(records, 'project'), '2027-01-06')[0]!.actions;
  };
  const titles = (items = next()) => items.map(({ title }) => title).join('');
  return { account, records, projectId, ...ids, next, titles };
}

test('finishing an action brings up the next, and a repeat goes to the back', () => {
  const { account, records, projectId, a, titles } = setUp();
  account.save([updateRecord('item', a, { repeatRule: 'FREQ=DAILY' })]);
  expect(titles()).toBe('AZ');
  account.save(finishItem(account, a));
  expect(titles()).toBe('BZ');
  expect(titles(actionsOf(records, projectId))).toBe('BCA');
});

test('a move in Next Actions keeps the order within the project', () => {
  const { account, records, projectId, a, next, titles } = setUp();
  account.save(moveInNext(records, next(), a, 1));
  expect(titles()).toBe('ZA');
  expect(titles(actionsOf(records, projectId))).toBe('ABC');
});

test('filing an action behind others says that it leaves Next Actions', () => {
  const { account, records, projectId, z } = setUp();
  const edits = [updateRecord('item', z, { projectId })];
  const stepMade = watchStep(edits, records);
  account.save(edits);
  expect(stepMessage(stepMade(), undefined, records)).toBe(
    '“Z” is hidden from Next Actions until its turn in “Move”.',
  );
});

test.each([
  ['done', { kind: 'action', status: 'done' }, 'Z'],
  ['cancelled', { status: 'cancelled', completedAt: null }, 'Z'],
  ['someday', { kind: 'someday', status: 'open' }, 'Z'],
  ['kept', { kind: 'action', status: 'open' }, 'ABCZ'],
] as const)('a project is finished with its actions %s, in one step', (choice, fields, shown) => {
  const { account, projectId, b, titles } = setUp();
  account.save([updateRecord('item', b, { repeatRule: 'FREQ=DAILY' })]);
  const undo = account.saveUndoably(finishProject(account, projectId, choice));
  expect(account.get('item', b)).toMatchObject(fields);
  expect(titles()).toBe(shown);
  undo();
  expect(titles()).toBe('AZ');
});
