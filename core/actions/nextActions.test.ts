import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { deleteRecord, updateRecord } from '../records/edits';
import { allLive } from '../records/reader';
import type { FieldsInput } from '../records/types';
import { addMsTo } from '../time/instants';
import { finishItem, moveToKind, newAction, trashItem } from './edits';
import { NO_CONTEXT, groupActions, isOpenAction, onlyGroup, type ActionGroup } from './nextActions';
import { sectionOf } from './today';

const TODAY = '2027-01-06';

function setUp() {
  const account = new MemoryAccount();
  const add = (title: string, fields: Partial<FieldsInput<'item'>> = {}) => {
    account.now = addMsTo(account.now, 1000);
    const edits = newAction(account, { title, ...fields });
    account.save(edits);
    return edits[0]!.id;
  };
  const { records } = account;
  const open = () => allLive(records, 'item').filter(isOpenAction);
  const groups = (today = TODAY) =>
    groupActions(open(), allLive(records, 'context'), allLive(records, 'project'), today);
  const today = () =>
    open()
      .filter((item) => sectionOf(item, TODAY))
      .map(({ title }) => title);
  return { account, add, groups, today };
}

const outline = (groups: ActionGroup[]) =>
  groups.map(({ name, actions }) => `${name}: ${actions.map(({ title }) => title).join(' ')}`);

test('actions are grouped by context, and wait under Scheduled until their start date', () => {
  const { account, add, groups } = setUp();
  const phone = account.add('context', { name: 'Phone', sortOrder: 2 }).id;
  account.add('context', { name: 'Home', sortOrder: 1 });
  add('later', { contextId: phone, startDate: '2027-02-01' });
  add('soon', { startDate: '2027-01-07' });
  add('b', { contextId: phone, startDate: TODAY });
  add('a', { contextId: phone });

  expect(outline(groups())).toEqual([
    'Home: ',
    'Phone: b a',
    'No context: ',
    'Scheduled: soon later',
  ]);
  expect(outline(groups('2027-01-07'))).toContain('No context: soon');
  expect(outline(onlyGroup(groups(), phone))).toEqual(['Phone: b a', 'Scheduled: later']);
  expect(outline(onlyGroup(groups(), NO_CONTEXT))).toEqual(['No context: ', 'Scheduled: soon']);
});

test('a deleted context or project never hides its actions', () => {
  const { account, add, groups } = setUp();
  const contextId = account.add('context', { name: 'Phone' }).id;
  const projectId = account.add('project', { name: 'Move', status: 'onhold' }).id;
  add('call', { contextId, projectId });
  account.save([deleteRecord('context', contextId), deleteRecord('project', projectId)]);
  expect(outline(groups())).toEqual(['No context: call', 'Scheduled: ']);
});

test('a project on hold hides its actions from Next Actions, but not from Today', () => {
  const { account, add, groups, today } = setUp();
  const projectId = account.add('project', { name: 'Move' }).id;
  add('pack', { projectId, dueDate: TODAY });
  account.save([updateRecord('project', projectId, { status: 'onhold' })]);
  expect(groups().flatMap(({ actions }) => actions)).toEqual([]);
  expect(today()).toEqual(['pack']);
});

test('an item moved to the actions goes to the end of its group', () => {
  const { account, add, groups } = setUp();
  const moved = add('moved', { kind: 'someday' });
  add('first');
  account.now = '2027-01-06T13:00:00.000Z';
  account.save(moveToKind(account, moved, 'action'));
  expect(outline(groups())).toContain('No context: first moved');
});

test('finishing an inbox item makes a finished action, and a second tick changes nothing', () => {
  const { account, add } = setUp();
  const id = add('quick', { kind: 'inbox' });
  account.save(finishItem(account, id));
  expect(account.get('item', id)).toMatchObject({ kind: 'action', status: 'done' });
  expect(finishItem(account, id)).toEqual([]);
});

test.each([finishItem, trashItem])('$name stops the work on the action', (rule) => {
  const { account, add } = setUp();
  const itemId = add('write');
  const { id } = account.add('workSession', { itemId, startedAt: '2027-01-06T11:00:00.000Z' });
  account.save(rule(account, itemId));
  expect(account.get('workSession', id).endedAt).toBe(account.now);
});
