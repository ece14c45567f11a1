import { setImmediate as promisesSettled } from 'node:timers/promises';

interface Event {
  at: number;
  task: (() => unknown) | undefined;
}

/** Virtual time. Events run one at a time, each to its end, so a run can be repeated exactly. */
export class Timeline {
  elapsed = 0;
  /** Moves the calendar on without running the timers in between. */
  skipped = 0;
  private readonly events: Event[] = [];

  now() {
    return Date.UTC(2027, 0, 11) + this.elapsed + this.skipped;
  }

  after(ms: number, task: () => unknown) {
    const event: Event = { at: this.elapsed + Math.round(ms), task };
    // The next event is last, and events of one moment keep their order.
    this.events.splice(this.events.findLastIndex(({ at }) => at > event.at) + 1, 0, event);
    return () => void (event.task = undefined);
  }

  async run(ms: number) {
    const end = this.elapsed + ms;
    await promisesSettled();
    while (this.events.length > 0 && this.events.at(-1)!.at <= end) {
      const { at, task } = this.events.pop()!;
      if (!task) continue;
      this.elapsed = at;
      await task();
      await promisesSettled();
    }
    this.elapsed = end;
  }
}
