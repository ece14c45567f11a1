import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { suggestedTiming } from '../appointments/appointments';
import { processItem, type Outcome } from '../process/outcomes';
import { putBackInInbox } from '../process/putBack';
import { appointmentIdFor, dayRecordId, projectIdFor } from '../records/derivedIds';
import { createRecord, deleteRecord, updateRecord } from '../records/edits';
import { followRecord, storedText } from './typedText';
import { whatHappened } from './whatHappened';

const timing = suggestedTiming(new MemoryAccount().user, '2027-01-06T12:00:00.000Z');
const TO_PROJECT: Outcome = { to: 'project', firstAction: '', contextId: null };
const TO_APPOINTMENT: Outcome = { to: 'appointment', timing };

function processed(outcome: Outcome) {
  const account = new MemoryAccount();
  const item = account.add('item', { title: 'Roof', notes: 'Leaks' });
  account.save(processItem(account, item.id, outcome));
  return { account, item };
}

function type(account: MemoryAccount, entity, id: string, field: string, text: string) {
  const target = { entity, id, field };
  account.save(
    followRecord(account.records, target, [updateRecord(entity, id, { [field]: text })]),
  );
  expect(storedText(account.records, target)).toBe(text);
}

const FATES: [Outcome, string][] = [
  [{ to: 'someday' }, 'Moved to Someday'],
  [{ to: 'trash' }, 'Deleted'],
  [{ to: 'done' }, 'Marked done'],
  [TO_PROJECT, 'Made a project'],
  [TO_APPOINTMENT, 'Made an appointment'],
];

test.each(FATES)('an item processed as %j is told of, and can be put back', (outcome, words) => {
  const { account, item } = processed(outcome);
  expect(whatHappened(account.records, item, account.records.get('item', item.id))).toBe(words);
  account.save(putBackInInbox(account, item.id));
  expect(account.get('item', item.id)).toMatchObject({ kind: 'inbox', status: 'open' });
});

test('a change that the editor shows by itself is not told of', () => {
  const account = new MemoryAccount();
  const item = account.add('item', { title: 'Roof' });
  expect(whatHappened(account.records, item, { ...item, title: 'Gutter', priority: 2 })).toBeNull();
});

test('words typed into a deleted item join it in the Trash', () => {
  const { account, item } = processed({ to: 'trash' });
  type(account, 'item', item.id, 'notes', 'Leaks badly');
  expect(account.records.get('item', item.id)).toMatchObject({ deleted: true });
});

test.each([
  [TO_PROJECT, 'project', projectIdFor, 'name'],
  [TO_APPOINTMENT, 'appointment', appointmentIdFor, 'title'],
] as const)('words follow an item processed as %j', (outcome, entity, idFor, titleField) => {
  const { account, item } = processed(outcome);
  type(account, 'item', item.id, 'title', 'New roof');
  type(account, 'item', item.id, 'notes', 'Leaks badly');
  const words = { [titleField]: 'New roof', notes: 'Leaks badly' };
  expect(account.get(entity, idFor(item.id))).toMatchObject(words);
  expect(account.records.get('item', item.id)).toMatchObject({ deleted: true, notes: 'Leaks' });
});

test("a day's note brings its deleted record back, since no Trash shows it", () => {
  const account = new MemoryAccount();
  const id = dayRecordId(account.userId, '2027-01-06');
  account.save([createRecord('dayRecord', id, { date: '2027-01-06' })]);
  account.save([deleteRecord('dayRecord', id)]);
  type(account, 'dayRecord', id, 'note', 'Calm');
  expect(account.get('dayRecord', id).note).toBe('Calm');
});
