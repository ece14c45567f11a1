/** Orders ids, dates and timestamps by code unit, which is the same on every device. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Orders records by a timestamp or date, earliest first. Ties go by id, so that devices agree. */
export function earliestFirst<Row extends { id: string }>(when: (row: Row) => string) {
  return (a: Row, b: Row): number => compareText(when(a), when(b)) || compareText(a.id, b.id);
}

/** The reverse of `earliestFirst`. */
export function latestFirst<Row extends { id: string }>(when: (row: Row) => string) {
  const compare = earliestFirst(when);
  return (a: Row, b: Row): number => compare(b, a);
}
