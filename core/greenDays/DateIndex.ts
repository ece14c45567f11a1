/** Values filed under dates, each on behalf of a record, so that one record can be refiled cheaply. */
export class DateIndex<Value extends { id: string }> {
  private readonly byDate = new Map<string, Value[]>();

  /** `touched` collects every date whose values change. */
  constructor(private readonly touched: Set<string>) {}

  add(date: string, value: Value): void {
    const filed = this.byDate.get(date);
    if (filed) filed.push(value);
    else this.byDate.set(date, [value]);
    this.touched.add(date);
  }

  remove(date: string, id: string): void {
    const others = this.byDate.get(date)?.filter((filed) => filed.id !== id);
    if (others) this.byDate.set(date, others);
    this.touched.add(date);
  }

  count(date: string): number {
    return this.byDate.get(date)?.length ?? 0;
  }

  on(date: string): Value[] {
    return [...(this.byDate.get(date) ?? [])];
  }
}
