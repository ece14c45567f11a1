import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runSteps, sortInSteps } from './steps';

test('a sort in steps gives what a sort at once does, ties included', () => {
  const byKey = (a, b) => a.key - b.key;
  fc.assert(
    fc.property(fc.nat(9000), fc.integer({ min: 1, max: 9973 }), (length, modulus) => {
      const list = Array.from({ length }, (_, at) => ({ at, key: (at * 7919) % modulus }));
      const places = (sorted) => sorted.map(({ at }) => at).join();
      expect(places(runSteps(sortInSteps(list, byKey)))).toBe(places([...list].sort(byKey)));
    }),
    { numRuns: 20 },
  );
});
