import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checklistHeading, checklistOf, checklistProgress, withLineToggled } from './checklist';
import { findLinks } from './links';

const urlsIn = (text: string) => findLinks([text]).map(({ url }) => url);

test.each([
  ['Read https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
  ['(see HTTP://example.com/Page_(one))', ['http://example.com/Page_(one)']],
  ['www.example.se, or example.org', ['https://www.example.se', 'https://example.org']],
  ['Mail jo@example.com!', ['mailto:jo@example.com']],
  ['mailto:jo@example.com', ['mailto:jo@example.com']],
  ['Plumber +49 30 123456', ['tel:+4930123456']],
  ['+44 (0)20 7946 0958', ['tel:+442079460958']],
  ['(202) 555-0143 3 times', ['tel:2025550143']],
  ['1-800-555-0199 or 202.555.0143', ['tel:18005550199', 'tel:2025550143']],
  ['0171/1234567, 06 12 34 56 78', ['tel:01711234567', 'tel:0612345678']],
  ['Call 555-0143', ['tel:5550143']],
  ['tel:5550143', ['tel:5550143']],
  ['https://example.com/202-555-0143', ['https://example.com/202-555-0143']],
  ['example.com and example.com', ['https://example.com']],
])('%s is opened as %j', (text, urls) => {
  expect(urlsIn(text)).toEqual(urls);
});

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'ftp://files.example.com',
  'data:text/html,hello',
  'Edit notes.md and backup.sh',
  'Call 2027-01-06',
  'Call 06.01.2027 10:00',
  'Order 123456789 for 1.250.000',
  'Invoice #0123456789',
  'DE89 3704 0044 0532 0130 00',
  'ISBN 978-3-16-148410-0',
  'Router 192.168.100.1',
])('%s holds no link', (text) => {
  expect(urlsIn(text)).toEqual([]);
});

test('whatever is typed, only http, https, mailto and tel can open', () => {
  const piece = fc.constantFrom(
    ...'javascript: http: HTTPS: mailto: MAILTO: tel: intent: // / . @ example com www + 0171 5550143 %0a'.split(
      ' ',
    ),
    ' ',
    '\n',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      for (const url of urlsIn(pieces.join(''))) expect(url).toMatch(/^(https?:\/\/|mailto:|tel:)/);
    }),
    { numRuns: 3000 },
  );
});

test('boxes are found however they were typed or pasted', () => {
  const notes =
    'Shop\r\n- [ ] eggs \r\n  * [X] milk\n[] tea\n2. [x] jam\n- [ ]\n[x](y)\nsee [ ] here';
  expect(checklistOf(notes).map(({ text, ticked }) => [text, ticked])).toEqual([
    ['eggs', false],
    ['milk', true],
    ['tea', false],
    ['jam', true],
  ]);
  expect(checklistProgress(notes)).toBe('2 of 4');
  expect(checklistProgress('- eggs')).toBeNull();
});

test('a tick rewrites its own line alone, even among equal lines', () => {
  const line = fc.constantFrom('- [ ] eggs', '- [x] eggs\r', '\t[] 🥚', 'plain', '');
  fc.assert(
    fc.property(fc.array(line), fc.nat(), (lines, pick) => {
      const notes = [...lines, '- [ ] last'].join('\n');
      const boxes = checklistOf(notes);
      const at = pick % boxes.length;
      const after = withLineToggled(notes, boxes[at]!);

      expect(checklistOf(after).map(({ text, ticked }) => [text, ticked])).toEqual(
        boxes.map(({ text, ticked }, index) => [text, index === at ? !ticked : ticked]),
      );
      const before = notes.split('\n');
      expect(after.split('\n').filter((text, index) => text !== before[index])).toHaveLength(1);
    }),
  );
});

test('the search for links stops at the number asked for', () => {
  const notes = Array.from({ length: 3000 }, (_, at) => `https://example.com/${at}`).join('\n');
  expect(findLinks([null, notes], 2).map(({ text }) => text)).toEqual([
    'example.com/0',
    'example.com/1',
  ]);
});

test.each([
  ['- [ ] eggs', ''],
  ['- [ ] eggs\n\n- [x] milk\n', ''],
  ['Corner shop\r\n- [ ] eggs', 'Corner shop'],
  [`${'long '.repeat(20)}\n- [ ] eggs`, null],
  ['- [ ] eggs\nThen pay', null],
  ['Corner shop', null],
  ['', null],
])('the heading of %j, if it is only a checklist, is %j', (notes, heading) => {
  expect(checklistHeading(notes)).toBe(heading);
});
