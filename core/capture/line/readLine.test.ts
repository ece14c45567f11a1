import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MemoryAccount } from '../../../tests/support/memoryAccount';
import { byOrder } from '../../actions/ordering';
import { allLive } from '../../records/reader';
import { captureTyped } from '../capture';
import { addActions } from '../typedActions';
import { suggestNames } from './names';
import { readCaptured, readLine } from './readLine';

const LINE = 'Call plumber tomorrow 9am @phone #Bathroom';

function furnished(now?: string, zone?: string) {
  const account = new MemoryAccount(now, zone);
  const [phone, office] = ['Phone', '@Home office'].map((name) => account.add('context', { name }));
  const [bathroom] = ['Bathroom', 'Trip (May)', '3'].map((name) =>
    account.add('project', { name }),
  );
  account.add('project', { name: 'Barn', status: 'done' });
  return { account, phone: phone!.id, office: office!.id, bathroom: bathroom!.id };
}

test.each([
  [LINE, 'Call plumber'],
  ['CALL BOB TOMORROW AT 9AM @PHONE', 'CALL BOB'],
  ['Call  Bob\u00a0tomorrow\u00a09 a.m.', 'Call  Bob'],
  ['Call Bob tomorrow, ask about rent', 'Call Bob, ask about rent'],
  ['Tomorrow: call Bob', 'call Bob'],
  ['Call Bob - tomorrow', 'Call Bob'],
  ['Essay (due Monday) draft', 'Essay draft'],
  ['Dinner Friday?', 'Dinner?'],
  ['Ring tiler, @phone, tomorrow', 'Ring tiler'],
  ['Pack #trip (may) @home office', 'Pack'],
  ['Workshop tomorrow 2-4pm', 'Workshop 2-4pm'],
  ['Call @nowhere #Barn #3', 'Call @nowhere #Barn #3'],
  ['tomorrow @phone', 'tomorrow @phone'],
])('%j leaves the title %j', (line, title) => {
  expect(readLine(furnished().account, line).title).toBe(title);
});

test('a name that nothing has is offered, and a number is not', () => {
  const { newNames } = readLine(furnished().account, 'Call @Vet #Barn #3 a@b.example');
  expect(newNames).toMatchObject([
    { kind: 'context', name: 'Vet' },
    { kind: 'project', name: 'Barn' },
  ]);
});

test("an inbox item keeps its words, and is read from the day of capture in the account's zone", () => {
  const { account, phone, bathroom } = furnished('2027-01-07T04:00:00.000Z', 'America/Los_Angeles');
  account.save(captureTyped(account, { text: LINE }));
  account.now = '2027-02-01T12:00:00.000Z';
  const [item] = allLive(account.records, 'item');
  expect(item).toMatchObject({ kind: 'inbox', title: LINE, dueDate: null, plainWords: null });
  expect(readCaptured(account, item!)).toMatchObject({
    title: 'Call plumber',
    choices: {
      dueDate: '2027-01-07',
      reminderAt: '2027-01-07T17:00:00.000Z',
      contextId: phone,
      projectId: bathroom,
    },
    times: { startsAt: '2027-01-07T17:00:00.000Z', endsAt: '2027-01-07T18:00:00.000Z' },
  });
});

test('a chip that was removed at capture stays removed', () => {
  const { account, phone } = furnished();
  const text = 'Read Friday @phone';
  account.save(captureTyped(account, { text, plainWords: ['friday', 'since deleted'] }));
  const [item] = allLive(account.records, 'item');
  expect(item).toMatchObject({ title: text, plainWords: ['friday'] });
  const { title, choices } = readCaptured(account, item!);
  expect({ title, choices }).toEqual({ title: 'Read Friday', choices: { contextId: phone } });
});

test('any line loses only the words of its chips, gets them all back, and makes a valid action', () => {
  const { account } = furnished();
  const pieces = `Call Bob , - ( ) " for at on by due every 2 31 999 weeks years after completion tomorrow
    tonight 9am 2-4pm 14:30 Friday sat next Feb 29 9999 starting in @phone @new #Bathroom !high daily 😀`;
  const words = fc.array(fc.constantFrom(...pieces.split(/\s+/)), { minLength: 1, maxLength: 9 });
  const letters = (text: string) => [...text.replace(/[^\p{L}\d]/gu, '')].sort().join('');
  fc.assert(
    fc.property(words, (typed) => {
      const line = typed.join(' ');
      let { title, phrases } = readLine(account, line);
      const taken = phrases.filter((phrase) => !('endTime' in phrase)).map(({ words }) => words);
      expect(letters(title + taken.join(''))).toBe(letters(line));
      new MemoryAccount().save(addActions(account, { text: line }));

      const plain: string[] = [];
      while (phrases[0]) {
        plain.push(phrases[0].words);
        ({ title, phrases } = readLine(account, line, plain));
      }
      expect(title).toBe(line);
    }),
    { numRuns: 400 },
  );
});

test("a pasted list becomes a project's actions in its order, each with what it says", () => {
  const { account, bathroom, phone, office } = furnished();
  const above = account.add('item', { kind: 'action', title: 'Older' });
  const text = '- Buy tiles tomorrow\n- [x] Measure\n- Call tiler @phone';
  const given = { projectId: bathroom, contextId: office };
  account.save(addActions(account, { text, taking: 'openLines' }, { given, above }));
  expect(allLive(account.records, 'item').sort(byOrder)).toMatchObject([
    { ...given, kind: 'action', title: 'Buy tiles', dueDate: '2027-01-07' },
    { ...given, title: 'Call tiler', contextId: phone },
    { title: 'Older' },
  ]);
});

describe('suggestions', () => {
  const { records } = furnished().account;
  test.each([
    ['Call @|', ['Call @Home office ', 'Call @Phone ']],
    ['Call @PH|', ['Call @Phone ']],
    ['Call @ho| today', ['Call @Home office today', 'Call @Phone today']],
    ['Call @home o|', ['Call @Home office ']],
    ['Call #ba|', ['Call #Bathroom ']],
    ['Call @phone|', []],
    ['Call @phone |', []],
    ['Call @ |', []],
    ['Mail bob@|', []],
    ['Say "hi @p|', []],
  ])('%j may become %j', (typed, lines) => {
    const suggested = suggestNames(records, typed.replace('|', ''), typed.indexOf('|'));
    expect(suggested.map(({ line }) => line)).toEqual(lines);
  });
});

describe('a time whose day is in doubt, on a Wednesday at 10:20', () => {
  const { account } = furnished('2027-01-06T10:20:00.000Z');
  test.each([
    'Dentist 3/4 at 3pm',
    'Dentist 21.1. 3pm',
    'Dentist 15th at 3pm',
    'Dentist 2moro at 3pm',
    'Friday meeting at 3pm',
    'Dentist Wednesday 3pm',
  ])('%j stays text', (line) => {
    expect(readLine(account, line)).toMatchObject({ title: line, phrases: [] });
  });

  test.each([
    ['Buy sun cream at 3pm', '2027-01-06T15:00'],
    ["Prepare Friday's slides at 3pm", '2027-01-06T15:00'],
    ['Dentist Wednesday 9am', '2027-01-13T09:00'],
    ['Dentist next Wednesday 3pm', '2027-01-13T15:00'],
    ['Dentist every Wednesday 3pm', '2027-01-06T15:00'],
    ['Take out the Sunday roast in 20 minutes', '2027-01-06T10:40'],
  ])('%j is at %s', (line, time) => {
    expect(readLine(account, line).choices.reminderAt).toBe(`${time}:00.000Z`);
  });
});
