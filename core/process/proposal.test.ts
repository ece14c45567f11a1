import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { deleteRecord, updateRecord } from '../records/edits';
import { allLive, getLive } from '../records/reader';
import { processItem } from './outcomes';
import { editedLine, keepAsText, propose, type ProcessForm } from './proposal';

const LINE = 'Call plumber tomorrow 9am @phone #Bathroom !high';

/** An item captured on Wednesday 6 January, and processed two days later. */
function captured(title = LINE) {
  const account = new MemoryAccount();
  const contextId = account.add('context', { name: 'Phone' }).id;
  const projectId = account.add('project', { name: 'Bathroom' }).id;
  const { id } = account.add('item', { title });
  account.now = '2027-01-08T12:00:00.000Z';
  const item = () => getLive(account.records, 'item', id)!;
  const shown = (form: ProcessForm = {}) => propose(account, item(), form);
  const save = (form?: ProcessForm) => account.save(processItem(account, id, shown(form).outcome));
  return { account, id, contextId, projectId, item, shown, save };
}

const SAID = { dueDate: '2027-01-07', reminderAt: '2027-01-07T09:00:00.000Z', priority: 3 };

test.each(['action', 'waiting'] as const)('%s takes all that the line said that day', (to) => {
  const { item, save, contextId, projectId } = captured();
  save({ to });
  expect(item()).toMatchObject({ ...SAID, kind: to, title: 'Call plumber', contextId, projectId });
});

test("a project's first action takes it, and the words that it has no use for stay", () => {
  const { account, save, contextId } = captured();
  save({ to: 'project', firstAction: 'Find the number' });
  expect(allLive(account.records, 'project').at(-1)?.name).toBe('Call plumber #Bathroom');
  expect(allLive(account.records, 'item')).toMatchObject([
    { ...SAID, title: 'Find the number', contextId },
  ]);
});

test('a project with no first action still keeps the context that its line named', () => {
  const { account, save, contextId } = captured('New roof @phone');
  save({ to: 'project' });
  expect(allLive(account.records, 'item')).toMatchObject([{ title: 'New roof', contextId }]);
});

test.each([
  [LINE, 'Call plumber @phone #Bathroom !high', '2027-01-07T09:00', '2027-01-07T10:00'],
  ['Dentist Jan 20 2-4pm', 'Dentist', '2027-01-20T14:00', '2027-01-20T16:00'],
  ['Dentist Jan 20', 'Dentist', '2027-01-20T09:00', '2027-01-20T10:00'],
  ['Dentist', 'Dentist', '2027-01-08T13:00', '2027-01-08T14:00'],
])('the appointment %j', (line, title, start, end) => {
  const { account, save } = captured(line);
  save({ to: 'appointment' });
  expect(allLive(account.records, 'appointment')).toMatchObject([
    { title, startsAt: `${start}:00.000Z`, endsAt: `${end}:00.000Z` },
  ]);
});

test.each(['someday', 'reference', 'trash', 'done'] as const)('%s loses no word', (to) => {
  const { account, id } = captured();
  account.save(processItem(account, id, { to }));
  expect(account.records.get('item', id)).toMatchObject({ title: LINE, reminderAt: null });
});

test('whichever chips are removed, each word is in the title or in a chip', () => {
  const forms = fc.constantFrom('action', 'waiting', 'project', 'appointment');
  fc.assert(
    fc.property(forms, fc.array(fc.nat(), { maxLength: 5 }), (to, removals) => {
      const { account, id, shown } = captured();
      for (const at of removals) {
        const { phrases } = shown({ to }).reading;
        const removed = phrases[at % phrases.length];
        if (removed) account.save(keepAsText(account, id, removed.words));
      }
      const { title, phrases } = shown({ to }).reading;
      const words = [title, ...phrases.map(({ words }) => words)].join(' ');
      expect(words.split(' ').sort()).toEqual(LINE.split(' ').sort());
    }),
  );
});

test('a pick replaces a phrase, takes the time along, and lapses with what it names', () => {
  const { account, shown, contextId } = captured('Call plumber tomorrow 9am');
  const form = { picks: { dueDate: '2027-02-01', contextId } };
  expect(shown(form).choices).toMatchObject({ contextId, reminderAt: '2027-02-01T09:00:00.000Z' });
  expect(shown(form).reading.phrases).toMatchObject([{ kind: 'time' }]);
  expect(shown({ picks: { reminderAt: null } }).reading.title).toBe('Call plumber 9am');
  account.save([deleteRecord('context', contextId)]);
  expect(shown(form).choices.contextId).toBeNull();
});

test('an edited title keeps what the line said, and a date typed now stays text', () => {
  const { account, id, item, shown } = captured();
  const { takenOut, choices } = shown();
  for (const typed of ['Call plumber by', 'Call Max every day']) {
    const fields = editedLine(account, item(), `${typed} ${takenOut}`, takenOut);
    account.save([updateRecord('item', id, fields)]);
  }
  expect(shown()).toMatchObject({ choices, reading: { title: 'Call Max every day' } });
});
