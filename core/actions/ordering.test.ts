import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byOrder, reorder, sortOrderAt, type Ordered } from './ordering';

const listOf = (orders: number[]) =>
  orders.map((sortOrder, i) => ({ id: `id${i}`, sortOrder })).sort(byOrder);
const ids = (list: Ordered[]) => list.map(({ id }) => id);

function apply(list: Ordered[], writes: Ordered[]) {
  return list.map((record) => writes.find(({ id }) => id === record.id) ?? record).sort(byOrder);
}

test('a move gives exactly the order asked for, whatever the stored values are', () => {
  const crowded = fc.integer({ min: -2, max: 2 });
  const extreme = fc.constantFrom(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);
  const orders = fc.array(fc.oneof(crowded, extreme, fc.maxSafeInteger()), { minLength: 1 });
  fc.assert(
    fc.property(orders, fc.nat(), fc.nat(), (values, a, b) => {
      const list = listOf(values);
      const [from, to] = [a % list.length, b % list.length];
      const expected = ids(list);
      expected.splice(to, 0, ...expected.splice(from, 1));

      const writes = reorder(list, list[from]!.id, to);
      expect(ids(apply(list, writes))).toEqual(expected);
      expect(writes.every(({ sortOrder }) => Number.isSafeInteger(sortOrder))).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('a move among actions added a second apart writes one record', () => {
  const list = listOf([0, 1, 2, 3].map((s) => sortOrderAt(`2027-01-06T12:00:0${s}.000Z`)));
  for (const to of [0, 1, 3]) expect(ids(reorder(list, 'id2', to))).toEqual(['id2']);
});

test('a move to where the record already is, or of a record that is gone, writes nothing', () => {
  const list = listOf([1, 2, 3]);
  expect(reorder(list, 'id0', -1)).toEqual([]);
  expect(reorder(list, 'id2', 3)).toEqual([]);
  expect(reorder(list, 'gone', 0)).toEqual([]);
});

test('dropping into one spot 500 times writes few records a move', () => {
  let list = listOf(Array.from({ length: 200 }, (_, i) => i * 2 ** 20));
  let written = 0;
  for (let move = 0; move < 500; move++) {
    const writes = reorder(list, list.at(-1)!.id, 100);
    written += writes.length;
    list = apply(list, writes);
  }
  expect(written / 500).toBeLessThan(5);
});

test('ties break by id, whichever record comes first', () => {
  const tied = ['b', 'c', 'a'].map((id) => ({ id, sortOrder: 0 }));
  expect(ids(tied.sort(byOrder))).toEqual(['a', 'b', 'c']);
});
