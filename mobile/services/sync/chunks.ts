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
export function splitIntoFiles<Thing>(things: Thing[], weightOf: (thing: Thing) => number) {
  let run: Thing[] = [];
  const runs = [run];
  let weight = 0;
  for (const thing of things) {
    const own = weightOf(thing);
    if (run.length > 0 && weight + own > FILE_WEIGHT) {
      runs.push((run = []));
      weight = 0;
    }
    run.push(thing);
    weight += own;
  }
  return runs;
}
