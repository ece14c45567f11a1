/** Orders records by a timestamp or date, earliest first. Ties go by id, so that devices agree. */
export function earliestFirst<Row extends { id: string }>(when: (row: Row) => string) {
  return (a: Row, b: Row): number => {
    const [first, second] = [when(a), when(b)];
    if (first !== second) return first < second ? -1 : 1;
    return a.id < b.id ? -1 : Number(a.id > b.id);
  };
}

/** The reverse of `earliestFirst`. */
export function latestFirst<Row extends { id: string }>(when: (row: Row) => string) {
  const compare = earliestFirst(when);
  return (a: Row, b: Row): number => compare(b, a);
}
