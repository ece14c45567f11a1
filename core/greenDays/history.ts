import { compareText } from '../records/order';
import type { User } from '../records/types';
import { dateAt, dateInZone, nextDateBoundary } from '../time/zone';

/** The three settings that decide a day's colour, from an instant on. */
export type HistoryEntry = User['greenHistory'][number];
export type GreenSettings = Omit<HistoryEntry, 'since'>;
export type GreenRule = HistoryEntry['rule'];

/** A stretch of time within one date, in milliseconds. */
export interface DatedSpan {
  date: string;
  start: number;
  end: number;
}

/** The settings in force now. */
export function settingsOf(user: User): GreenSettings {
  return { rule: user.greenRule, threshold: user.greenThreshold, timezone: user.timezone };
}

/** Whether two settings ask the same of a day. */
export function sameGoal(a: GreenSettings, b: GreenSettings): boolean {
  return a.rule === b.rule && a.threshold === b.threshold;
}

/** The user's stored history, oldest first. */
export function sortedHistory(user: User): HistoryEntry[] {
  return [...user.greenHistory].sort((a, b) => compareText(a.since, b.since));
}

/** Which rule held on each date, and which time zone at each instant. */
export class RuleHistory {
  private readonly first: GreenSettings;
  private readonly goals: { fromDate: string; settings: GreenSettings }[] = [];
  private readonly moves: { at: number; from: string; to: string }[] = [];

  constructor(private readonly user: User) {
    const entries = sortedHistory(user);
    // Two devices may each have changed one setting; only the user's own fields hold both changes.
    const last = entries.pop();
    if (last) entries.push({ ...settingsOf(user), since: last.since });

    let before = (this.first = entries[0] ?? settingsOf(user));
    for (const entry of entries) {
      const { since, timezone } = entry;
      if (!sameGoal(before, entry)) {
        this.goals.push({ fromDate: dateInZone(since, timezone), settings: entry });
      }
      if (before.timezone !== timezone) {
        this.moves.push({ at: Date.parse(since), from: before.timezone, to: timezone });
      }
      before = entry;
    }
  }

  /** Whether a later copy of the user record still has this history. */
  matches(user: User): boolean {
    const written = (of: User) => JSON.stringify([settingsOf(of), of.greenHistory]);
    return user === this.user || written(user) === written(this.user);
  }

  /** The rule and threshold for a date. A change applies from the day on which it was made. */
  goalOn(date: string): { rule: GreenRule; threshold: number } {
    const { rule, threshold } =
      this.goals.findLast(({ fromDate }) => fromDate <= date)?.settings ?? this.first;
    return { rule, threshold };
  }

  /** The time zone that was in force at an instant. */
  zoneAt(instant: number): string {
    return this.moves.findLast(({ at }) => at <= instant)?.to ?? this.first.timezone;
  }

  /** The date that an instant belongs to. */
  dateOf(instant: number): string {
    return dateAt(instant, this.zoneAt(instant));
  }

  /** Cuts a stretch of time wherever the date changes. An empty stretch still has its date. */
  split(start: number, end: number): DatedSpan[] {
    const spans: DatedSpan[] = [];
    let from = start;
    do {
      const zone = this.zoneAt(from);
      const nextMove = this.moves.find(({ at }) => at > from)?.at ?? Infinity;
      const to = Math.min(end, nextMove, nextDateBoundary(from, zone));
      const date = dateAt(from, zone);
      const last = spans.at(-1);
      if (last?.date === date) last.end = to;
      else spans.push({ date, start: from, end: to });
      from = to;
    } while (from < end);
    return spans;
  }

  /** The date in the account's zone. */
  today(now: string): string {
    return dateInZone(now, this.user.timezone);
  }

  /** The latest date that has begun: today, or tomorrow just after moving west. */
  lastDate(now: string): string {
    return this.moves
      .map(({ at, from }) => dateAt(Math.min(at, Date.parse(now)), from))
      .reduce((a, b) => (a > b ? a : b), this.today(now));
  }
}
