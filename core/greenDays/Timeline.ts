/** Values that each hold from a point on, until the next one. Points are numbers. */
export class Timeline<Value> {
  private readonly steps: { from: number; value: Value }[] = [];

  /** Makes `value` hold from `from` on, in place of whatever was set for then or later. */
  set(from: number, value: Value): void {
    while ((this.steps.at(-1)?.from ?? -Infinity) >= from) this.steps.pop();
    this.steps.push({ from, value });
  }

  /** The value that holds at a point; undefined before the first. */
  at(point: number): Value | undefined {
    return this.steps[this.countUpTo(point) - 1]?.value;
  }

  /** The first point after this one at which another value begins. */
  nextAfter(point: number): number {
    return this.steps[this.countUpTo(point)]?.from ?? Infinity;
  }

  private countUpTo(point: number): number {
    let [low, high] = [0, this.steps.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.steps[middle]?.from ?? Infinity) <= point) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
