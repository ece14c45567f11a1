import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import type { Ordered } from '../actions/ordering';
import { allLive } from '../records/reader';
import { captureTyped, MOST_PASTED_ITEMS, textsToAdd, titleAndNotes } from './capture';
import { isInInbox, itemAfter, newestFirst } from './inbox';
import { listEntries } from './lines';
import { splitText } from './splitText';

const inboxOf = (account: MemoryAccount) =>
  allLive(account.records, 'item').filter(isInInbox).sort(newestFirst);
const captureItem = (account: MemoryAccount, text: string, top?: Ordered) =>
  captureTyped(account, { text }, top);
const captureList = (account: MemoryAccount, text: string, top?: Ordered) =>
  captureTyped(account, { text, taking: 'openLines' }, top);
const titlesIn = (text: string) => listEntries(text).map((entry) => entry.text);
const withoutSpaces = (text: string) => text.replace(/\s/g, '');

describe('capturing one thought', () => {
  test('it lands on top of the Inbox, trimmed and otherwise as typed', () => {
    const account = new MemoryAccount();
    account.save(captureItem(account, 'Older'));
    account.now = '2027-01-06T12:00:00.001Z';
    account.save(captureItem(account, '  - 1. Call  plumber \n'));
    expect(inboxOf(account)).toMatchObject([
      { kind: 'inbox', title: '- 1. Call  plumber', notes: '' },
      { title: 'Older' },
    ]);
  });

  test('captures within one tick of the clock keep their order', () => {
    const account = new MemoryAccount();
    account.save(captureItem(account, 'd'));
    account.save(captureList(account, 'b\nc', inboxOf(account)[0]));
    account.save(captureItem(account, 'a', inboxOf(account)[0]));
    expect(inboxOf(account).map(({ title }) => title)).toEqual(['a', 'b', 'c', 'd']);
  });

  test.each(['', '  ', '\n\t\r\n', '\u00a0\u3000', '\ufeff\u200b'])('%j is refused', (text) => {
    expect(() => captureItem(new MemoryAccount(), text)).toThrow("The title can't be empty.");
  });

  test('500 code points fit, however many code units they take', () => {
    expect(titleAndNotes('😀'.repeat(500))).toEqual({ title: '😀'.repeat(500), notes: '' });
    expect(titleAndNotes('😀'.repeat(501))).toEqual({ title: '😀'.repeat(500), notes: '😀' });
  });

  test('the overflow starts at a word, and later lines follow it with their indent', () => {
    const start = 'word '.repeat(99).trim();
    expect(titleAndNotes(`\r\n${start} extraordinary end\r\n\r\n  below\r\n`)).toEqual({
      title: start,
      notes: 'extraordinary end\n\n  below',
    });
    expect(titleAndNotes('Trip\n\n  - passport')).toEqual({ title: 'Trip', notes: '  - passport' });
  });

  test('a link that does not fit goes to the notes whole', () => {
    const link = `https://example.org/${'a'.repeat(500)}`;
    expect(titleAndNotes(`Read this ${link}`)).toEqual({ title: 'Read this', notes: link });
  });

  test('no text is lost, and every title is accepted', () => {
    const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(' ', '\n', '\r', '\t'));
    fc.assert(
      fc.property(fc.nat(520), fc.array(piece), (length, pieces) => {
        const text = `x${'y'.repeat(length)}${pieces.join('')}`;
        const account = new MemoryAccount();
        account.save(captureItem(account, text));
        const { title, notes } = inboxOf(account)[0]!;
        expect(withoutSpaces(title + notes)).toBe(withoutSpaces(text));
      }),
    );
  });

  test('a cut never falls inside a character', () => {
    const character = fc.constantFrom('a', 'e\u0301', '🇩🇪', '👩‍👩‍👧', '👍🏽', '1️⃣', '각', 'कि', '𠮷');
    fc.assert(
      fc.property(
        fc.array(character, { minLength: 1, maxLength: 30 }),
        fc.integer({ min: 5, max: 20 }),
        (characters, max) => {
          const fitting = characters.filter(
            (_, i) => [...characters.slice(0, i + 1).join('')].length <= max,
          );
          expect(splitText(characters.join(''), max)).toEqual({
            head: fitting.join(''),
            rest: characters.slice(fitting.length).join(''),
          });
        },
      ),
    );
  });

  test('one character longer than a title is cut after all', () => {
    const { title, notes } = titleAndNotes(`a${'\u0301'.repeat(600)}`);
    expect([title.length, notes.length]).toEqual([500, 101]);
  });

  test('more than the notes can hold is refused, not cut', () => {
    expect(() => captureItem(new MemoryAccount(), 'x'.repeat(100_501))).toThrow('100,000');
  });
});

describe('pasting a list', () => {
  const bullets = [
    '',
    '- ',
    '* ',
    '+ ',
    '– ',
    '— ',
    '• ',
    '•',
    '•\t',
    '◦ ',
    '▪ ',
    '・',
    '\uf0b7\t',
    'o\t',
  ];
  const boxes = ['[ ] ', '[] ', '- [ ] ', '* [x] ', '1. [X] ', '☐ ', '☑️ ', '✅ ', '- ☐ ', '-'];
  const numbers = ['#. ', '#) ', '(#) ', '#.\t', '#.', '1.#.\t', '1.#\t', '#、', '1. '];
  const lettered = (letters: string, shape: string) => (at: number) =>
    shape.replace('#', letters.split(' ')[at]!);
  const markings = [
    ...[...bullets, ...boxes, ...numbers].map((shape) => lettered('3 4 5 6 7', shape)),
    ...['#) ', '#. ', '(#) '].map((shape) => lettered('a b c d e', shape)),
    lettered('A B C D E', '#) '),
    lettered('i ii iii iv v', '#. '),
  ];

  test('markers, indents, line ends, empty rows and a BOM change nothing', () => {
    const row = fc.record({
      indent: fc.constantFrom('', '  ', '\t', '\u00a0'),
      title: fc.constantFrom('Call Bob', 'über 5 km', '牛乳を買う', 'Fix a - b', 'order [x] parts'),
      end: fc.constantFrom('\n', '\r\n', '\r', '\u2028', '\t\t\r\n\t\t\r\n', ' \n- \n', '\n---\n'),
    });
    const lists = fc.array(row, { minLength: 2, maxLength: 5 });
    fc.assert(
      fc.property(
        fc.constantFrom('', '\ufeff'),
        fc.constantFrom(...markings),
        lists,
        (bom, mark, rows) => {
          const text = rows.map((row, at) => row.indent + mark(at) + row.title + row.end).join('');
          expect(titlesIn(bom + text)).toEqual(rows.map((row) => row.title));
        },
      ),
      { numRuns: 400 },
    );
  });

  test('ticked lines are left out unless they are asked for', () => {
    const text = '- [x] eggs\n- [ ] milk\n☑ tea\nbread\n✅ jam';
    expect(textsToAdd({ text, taking: 'openLines' })).toEqual(['milk', 'bread']);
    expect(textsToAdd({ text, taking: 'allLines' })).toHaveLength(5);
    expect(() => textsToAdd({ text: '[x] a\n[x] b', taking: 'openLines' })).toThrow('ticked');
  });

  test('dates, names and flags do not bear each other out', () => {
    const lines = [
      '24. Dezember Geschenke',
      '25. Dezember Essen',
      'J. Smith',
      'K. Jones',
      '-v a',
      '-x b',
    ];
    expect(titlesIn(lines.join('\n'))).toEqual(lines);
  });

  test.each([
    '24. Dezember Geschenke',
    'v. important call',
    '-v flag',
    '(A) Call',
    '1.5 kg flour',
    '-5 degrees: cover the roses',
    '+49 30 1234567',
    '2027. A good year',
    '3 eggs',
    '24.12. Gifts',
    '10:30 dentist',
    '*urgent* call back',
    '**Bold**',
    '--force the push',
    'J. Smith about the lease',
    'e.g. this',
    '[x](https://example.org)',
    '(030) 1234567',
  ])('%j only looks like a list entry, and stays whole', (line) => {
    for (const others of ['one\ntwo', '- one\n- two', '1. one\n2. two', 'a. one\nb. two']) {
      expect(titlesIn(`${others}\n${line}`)).toEqual(['one', 'two', line]);
    }
  });

  test("a spreadsheet row's cells make one title", () => {
    expect(titlesIn('Call Bob\t\tFriday\r\n')).toEqual(['Call Bob Friday']);
  });

  test('its items show in its order, and a long entry overflows too', () => {
    const account = new MemoryAccount();
    account.save(captureList(account, `- one\n- two\n- ${'x'.repeat(501)}\n- four`));
    expect(inboxOf(account).map(({ title, notes }) => [title.slice(0, 4), notes])).toEqual([
      ['one', ''],
      ['two', ''],
      ['xxxx', 'x'],
      ['four', ''],
    ]);
  });

  test('past the limit it is refused', () => {
    const paste = (count: number) => captureList(new MemoryAccount(), 'x\n'.repeat(count));
    expect(paste(MOST_PASTED_ITEMS)).toHaveLength(MOST_PASTED_ITEMS);
    expect(() => paste(MOST_PASTED_ITEMS + 1)).toThrow('at most 1,000 items');
  });
});

test('after the last item the first comes up, and after the only one none', () => {
  expect(itemAfter(['a', 'b', 'c'], 'a')).toBe('b');
  expect(itemAfter(['a', 'b', 'c'], 'c')).toBe('a');
  expect(itemAfter(['a'], 'a')).toBeNull();
  expect(itemAfter([], 'a')).toBeNull();
});
