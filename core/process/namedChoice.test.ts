import { expect, test } from 'vitest';
import { matchName } from './namedChoice';

const NAMES = ['Garden', 'Home office', 'Home', 'Café', 'Cafe', 'Paint the garage', 'Sugar'];

test.each([
  [' home ', 'Home', undefined],
  ['cafe', 'Cafe', undefined],
  ['CAFÉ', 'Café', undefined],
  ['Gárden', 'Garden', undefined],
  ['Gar', undefined, 'Garden'],
  ['gara pai', undefined, 'Paint the garage'],
  ['Den', undefined, undefined],
  ['  ', undefined, undefined],
])('"%s" is exactly %s, or else begins %s', (typed, exact, completion) => {
  const match = matchName(
    NAMES.map((name) => ({ name })),
    typed,
  );
  expect([match.exact?.name, match.completion?.name]).toEqual([exact, completion]);
});

test('a name that only holds the letters is offered after the one that Enter takes', () => {
  const { offered } = matchName([{ name: 'Sugar' }, { name: 'Paint the garage' }], 'gar');
  expect(offered).toEqual([{ name: 'Paint the garage' }, { name: 'Sugar' }]);
});
