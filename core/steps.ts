/** Long work that yields wherever it may be paused, so that a server can answer others in between. */
export type Steps<Result> = Generator<void, Result>;

const SORTED_AT_ONCE = 2000;

/** Does all of the work at once. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** A sorted copy of a list, by merge sort. */
export function* sortInSteps<T>(list: readonly T[], compare: (a: T, b: T) => number): Steps<T[]> {
  yield;
  if (list.length <= SORTED_AT_ONCE) return [...list].sort(compare);
  const half = list.length >> 1;
  const left = yield* sortInSteps(list.slice(0, half), compare);
  const right = yield* sortInSteps(list.slice(half), compare);
  const merged: T[] = [];
  let [l, r] = [0, 0];
  while (l < left.length && r < right.length) {
    const leftIsNext = compare(left[l] as T, right[r] as T) <= 0;
    merged.push((leftIsNext ? left[l++] : right[r++]) as T);
    if (merged.length % SORTED_AT_ONCE === 0) yield;
  }
  return merged.concat(left.slice(l), right.slice(r));
}
