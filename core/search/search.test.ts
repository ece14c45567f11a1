import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { titleOf } from '../lists/entries';
import { deleteRecord, updateRecord } from '../records/edits';
import { foldRecords, search } from './search';

const found = (account: MemoryAccount, query: string) =>
  search(foldRecords(account.records), query).map(({ record }) => titleOf(record));

test.each([
  ['Café order', 'CAFE'],
  ['cafe order', 'café'],
  ['Cafe\u0301', 'café'],
  ['Hauptstraße 5', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['Smørrebrød', 'smorrebrod'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['Ёлка', 'елка'],
  ['Tiếng Việt', 'tieng viet'],
  ['Mum’s birthday', "mum's"],
  ['ＡＢＣ', 'abc'],
  ['牛乳を買う', '牛乳'],
  ['Call the plumber', '  plumber\u00a0call\n'],
  ['Pay (a+b)*[c]?', '(a+b)*[c]?'],
])('"%s" is found by "%s"', (title, query) => {
  const account = new MemoryAccount();
  account.add('item', { title });
  account.add('item', { title: 'Unrelated' });
  expect(found(account, query)).toEqual([title]);
});

test('any word of a title or of notes finds its item, in either case and either Unicode form', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abßéÖçñΣςжЙ.*\\日😀'), minLength: 1 });
  const spelling = fc.constantFrom<(text: string) => string>(
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
    (text) => text.normalize('NFD'),
  );
  fc.assert(
    fc.property(word, word, spelling, (title, note, respell) => {
      const account = new MemoryAccount();
      account.add('item', { title, notes: `first line\n${note}` });
      for (const query of [title, note, `${note} ${title}`]) {
        expect(found(account, respell(query))).toEqual([title]);
      }
      expect(found(account, `${title} zzz`)).toEqual([]);
    }),
  );
});

test('projects, appointments and the person waited on are searched too', () => {
  const account = new MemoryAccount();
  const times = { startsAt: '2027-01-07T09:00:00.000Z', endsAt: '2027-01-07T10:00:00.000Z' };
  account.add('project', { name: 'Move', outcome: 'Keys from the agent' });
  account.add('appointment', { title: 'Viewing', location: "Agent's office", ...times });
  account.add('item', { title: 'Contract', kind: 'waiting', waitingOn: 'The agent' });
  expect(found(account, 'agent').sort()).toEqual(['Contract', 'Move', 'Viewing']);
});

test('title matches come before note matches, and open before finished', () => {
  const account = new MemoryAccount();
  account.add('item', { title: 'Old note', notes: 'tax', status: 'cancelled' });
  account.add('item', { title: 'Note', notes: 'tax' });
  account.add('item', { title: 'Tax 2026', status: 'done' });
  account.add('item', { title: 'Tax 2027' });
  expect(found(account, 'tax')).toEqual(['Tax 2027', 'Tax 2026', 'Note', 'Old note']);
});

test('search follows edits, and finds nothing deleted or for a blank query', () => {
  const account = new MemoryAccount();
  const { id } = account.add('item', { title: 'Milk' });
  expect(found(account, 'milk')).toEqual(['Milk']);
  expect(found(account, ' ')).toEqual([]);
  account.save([updateRecord('item', id, { title: 'Bread' })]);
  expect([found(account, 'milk'), found(account, 'bread')]).toEqual([[], ['Bread']]);
  account.save([deleteRecord('item', id)]);
  expect(found(account, 'bread')).toEqual([]);
});
