import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SortedGroup } from './sortedGroup';

// Each batch gives some rows a rank, or with null takes them out. The large ones go in bulk.
const batch = fc.uniqueArray(fc.tuple(fc.nat(150), fc.option(fc.nat(20))), {
  selector: ([id]) => id,
  maxLength: 150,
  size: 'max',
});

test('After any batches of changes, a group holds just its rows, in order', () => {
  fc.assert(
    fc.property(fc.array(batch, { maxLength: 6 }), (batches) => {
      const group = new SortedGroup((a, b) => a.rank - b.rank);
      const rows = new Map();
      for (const changes of batches) {
        const before = group.ids;
        for (const [number, rank] of changes) {
          const id = String(number).padStart(3, '0');
          if (rows.has(id)) group.remove(rows.get(id));
          rows.delete(id);
          if (rank !== null) group.add(rows.set(id, { id, rank }).get(id));
        }
        const moved = group.settle();
        const sorted = [...rows.values()].sort((a, b) => a.rank - b.rank || +a.id - +b.id);
        expect(group.records).toEqual(sorted);
        expect(moved).toBe(before.join() !== group.ids.join());
        expect(group.ids === before).toBe(!moved);
      }
    }),
  );
});
