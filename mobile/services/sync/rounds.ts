import { Alarm, type Clock } from './clock';

/** The wait before the next round. New work cuts it short, unless it is `firm`. */
export interface Pause {
  ms: number;
  firm?: boolean;
}

/** Runs rounds of syncing one at a time: when woken, and after the pause that each asks for. */
export class Rounds {
  /** `held` is a firm pause, or the time before the first `run`. */
  private state: 'held' | 'idle' | 'running' | 'runningAndWanted' | 'stopped' = 'held';
  private calls = new AbortController();
  private readonly alarm: Alarm;

  constructor(
    clock: Clock,
    private readonly round: (signal: AbortSignal) => Promise<Pause | undefined>,
  ) {
    this.alarm = new Alarm(clock, () => this.run());
  }

  /** Asks for a round, unless a firm pause is on. */
  wake(): void {
    if (this.state !== 'held') this.run();
  }

  /** Starts a round now, or straight after the one under way. */
  run(): void {
    if (this.state === 'running') this.state = 'runningAndWanted';
    else if (this.isBetweenRounds()) void this.runOne();
  }

  /** Sets the wait before the next round. One that is under way will ask for its own. */
  pause(pause: Pause | undefined): void {
    if (!this.isBetweenRounds()) return;
    this.state = pause?.firm ? 'held' : 'idle';
    if (pause) this.alarm.set(pause.ms);
  }

  /** Cuts short the calls of the round under way. */
  interrupt(): void {
    this.calls.abort();
    this.calls = new AbortController();
  }

  stop(): void {
    this.state = 'stopped';
    this.alarm.clear();
    this.calls.abort();
  }

  private isBetweenRounds(): boolean {
    return this.state === 'idle' || this.state === 'held';
  }

  private async runOne(): Promise<void> {
    this.state = 'running';
    this.alarm.clear();
    this.follow(await this.round(this.calls.signal));
  }

  private follow(pause: Pause | undefined): void {
    if (this.state === 'stopped') return;
    if (this.state === 'runningAndWanted' && !pause?.firm) return void this.runOne();
    this.state = 'idle';
    this.pause(pause);
  }
}
