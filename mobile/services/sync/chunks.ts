/**
 * The most weight in one stored value. JSON spends at most six bytes on a unit of weight, so a
 * value stays well under the 2 MB that Android can read.
 */
export const FILE_WEIGHT = 200_000;

/** About the length of a value's JSON, found without writing it. */
export function weigh(value: unknown): number {
  if (typeof value === 'string') return value.length + 2;
  if (typeof value !== 'object' || value === null) return 5;
  let weight = 2;
  for (const key in value) weight += key.length + 4 + weigh(value[key as keyof typeof value]);
  return weight;
}

/** Splits things, in order, into runs that each fit one stored value. There is always one run. */
export function splitIntoFiles<Thing extends { weight: number }>(things: Thing[]): Thing[][] {
  let run: Thing[] = [];
  const runs = [run];
  let weight = 0;
  for (const thing of things) {
    if (run.length > 0 && weight + thing.weight > FILE_WEIGHT) {
      runs.push((run = []));
      weight = 0;
    }
    run.push(thing);
    weight += thing.weight;
  }
  return runs;
}
