/** Time and chance, which a simulation replaces. */
export interface Clock {
  now(): Date;
  /** Runs `task` later, unless the returned function is called first. */
  after(ms: number, task: () => void): () => void;
  random(): number;
}

export const systemClock: Clock = {
  now: () => new Date(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
};

/** A timer that is set at most once at a time. */
export class Alarm {
  private cancel: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly task: () => void,
  ) {}

  get isSet(): boolean {
    return this.cancel !== undefined;
  }

  set(ms: number): void {
    this.clear();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = undefined;
      this.task();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
  }
}
