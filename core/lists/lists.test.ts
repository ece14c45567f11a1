import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { finishItem, reopenItem } from '../actions/edits';
import { appointmentIdFor, projectIdFor, successorId } from '../records/derivedIds';
import { deleteRecord, deriveRecord, restoreRecord, updateRecord } from '../records/edits';
import { addMsTo } from '../time/instants';
import { DAY_MS } from '../time/units';
import { titleOf } from './entries';
import { LIST_ORDER, listOf } from './itemLists';
import { daysLeftInTrash, trashEntries } from './trash';

const HOUR = { startsAt: '2027-01-07T09:00:00.000Z', endsAt: '2027-01-07T10:00:00.000Z' };

function wait(account: MemoryAccount, ms: number) {
  account.now = addMsTo(account.now, ms);
}

const trashOf = (account: MemoryAccount) =>
  trashEntries(account.records, account.now).map(
    ({ entity, record }) => `${entity} ${titleOf(record)}`,
  );

test('an open item is listed by its kind, and a finished or cancelled one in Done', () => {
  const kinds = fc.constantFrom('inbox', 'action', 'waiting', 'someday', 'reference');
  fc.assert(
    fc.property(kinds, fc.constantFrom('open', 'done', 'cancelled'), (kind, status) => {
      const item = new MemoryAccount().add('item', { title: 'x', kind, status });
      expect(listOf(item)).toBe(status === 'open' ? kind : 'done');
    }),
  );
});

test('Waiting starts with the oldest, and Done with the latest finished or cancelled', () => {
  const account = new MemoryAccount('2027-01-01T00:00:00.000Z');
  const done = account.add('item', { title: 'a', completedAt: '2027-01-05T00:00:00.000Z' });
  wait(account, DAY_MS);
  const cancelled = account.add('item', { title: 'b', status: 'cancelled' });
  expect([cancelled, done].sort(LIST_ORDER.waiting)).toEqual([done, cancelled]);
  expect([done, cancelled].sort(LIST_ORDER.someday)).toEqual([cancelled, done]);
  expect([cancelled, done].sort(LIST_ORDER.done)).toEqual([done, cancelled]);
});

test('the Trash holds deleted items, projects and appointments, latest first, until restored', () => {
  const account = new MemoryAccount();
  const item = account.add('item', { title: 'Milk' });
  const project = account.add('project', { name: 'Move' });
  const appointment = account.add('appointment', { title: 'Dentist', ...HOUR });
  account.save([deleteRecord('project', project.id)]);
  wait(account, 1);
  account.save([deleteRecord('item', item.id)]);
  wait(account, 1);
  account.save([deleteRecord('appointment', appointment.id)]);
  expect(trashOf(account)).toEqual(['appointment Dentist', 'item Milk', 'project Move']);

  account.save([restoreRecord('item', item.id)]);
  expect(trashOf(account)).toEqual(['appointment Dentist', 'project Move']);
});

test('the Trash restores for 30 days, and counts them down', () => {
  const ages = fc.oneof(fc.nat(40 * DAY_MS), fc.constantFrom(0, 30 * DAY_MS - 1, 30 * DAY_MS));
  fc.assert(
    fc.property(ages, (age) => {
      const account = new MemoryAccount();
      account.save([deleteRecord('item', account.add('item', { title: 'x' }).id)]);
      wait(account, age);
      const left = trashEntries(account.records, account.now).map(({ record }) =>
        daysLeftInTrash(record, account.now),
      );
      expect(left).toEqual(age < 30 * DAY_MS ? [30 - Math.floor(age / DAY_MS)] : []);
    }),
  );
});

test.each([
  ['project', (id: string) => deriveRecord('project', projectIdFor(id), { name: 'Trip' }, [])],
  [
    'appointment',
    (id: string) =>
      deriveRecord('appointment', appointmentIdFor(id), { title: 'Trip', ...HOUR }, []),
  ],
] as const)('an item that became a %s is in the Trash only if deleted itself', (entity, derive) => {
  const account = new MemoryAccount();
  const { id } = account.add('item', { title: 'Trip' });
  const conversion = [derive(id), deleteRecord('item', id)];
  const undo = account.saveUndoably(conversion);
  expect(trashOf(account)).toEqual([]);

  wait(account, 1000);
  account.save([deleteRecord(entity, derive(id).id)]);
  expect(trashOf(account)).toEqual([`${entity} Trip`]);

  undo();
  wait(account, 1000);
  account.save([deleteRecord('item', id)]);
  expect(trashOf(account)).toContain('item Trip');
});

test('taking back a tick leaves no next instance in the Trash, and loses no words of its own', () => {
  const account = new MemoryAccount();
  const { id } = account.add('item', { kind: 'action', title: 'Run', repeatRule: 'FREQ=DAILY' });
  const undo = account.saveUndoably(finishItem(account, id));
  undo();
  expect(trashOf(account)).toEqual([]);

  account.save(finishItem(account, id));
  account.save([deleteRecord('item', successorId(id))]);
  expect(trashOf(account)).toEqual(['item Run']);

  account.save([updateRecord('item', successorId(id), { notes: 'By the river' })]);
  account.save([deleteRecord('item', successorId(id))]);
  account.save(reopenItem(account, id));
  expect(trashOf(account)).toEqual(['item Run']);

  account.save(finishItem(account, id));
  expect(account.get('item', successorId(id)).notes).toBe('By the river');
});
