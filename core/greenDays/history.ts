import { compareText } from '../records/order';
import type { User } from '../records/types';
import { InvalidInput } from '../records/validation';
import { DAY_MS } from '../time/units';
import { dateAt, dateInZone, instantAt, nextDateBoundary } from '../time/zone';
import { Timeline } from './Timeline';

/** The three settings that decide a day's colour, from an instant on. */
export type HistoryEntry = User['greenHistory'][number];
export type GreenSettings = Omit<HistoryEntry, 'since'>;
export type GreenRule = HistoryEntry['rule'];

/** What a day must reach to turn green. */
export type Goal = Pick<GreenSettings, 'rule' | 'threshold'>;

/** A stretch of time within one date, in milliseconds. */
export interface DatedSpan {
  date: string;
  start: number;
  end: number;
}

/** A date as the number of days since 1970-01-01, which was a Thursday. */
export const dayNumber = (date: string) => Date.parse(date) / DAY_MS;

/** The weekday of such a number, with Sunday as 0, which is how rest days are stored. */
export const restWeekday = (day: number) => (((day + 4) % 7) + 7) % 7;

const later = (a: string, b: string) => (a > b ? a : b);

/** The settings in force now. */
export function settingsOf(user: User): GreenSettings {
  return { rule: user.greenRule, threshold: user.greenThreshold, timezone: user.timezone };
}

/** Whether two settings ask the same of a day. */
export function sameGoal(a: Goal, b: Goal): boolean {
  return a.rule === b.rule && a.threshold === b.threshold;
}

/** A stored history, oldest first. */
export function oldestFirst<Entry extends { since: string }>(history: readonly Entry[]): Entry[] {
  return [...history].sort((a, b) => compareText(a.since, b.since));
}

/**
 * Which goal and weekly rest days held on each date, and which time zone at each instant. A new
 * goal or rest day applies from the latest date that had begun, so no date that is over can change.
 */
export class RuleHistory {
  private readonly first: GreenSettings;
  private readonly goals = new Timeline<Goal>();
  /** One for each weekday, from Sunday. */
  private readonly rests = Array.from({ length: 7 }, () => new Timeline<boolean>());
  /** The zone from each move on, and the latest date that any zone left behind had reached. */
  private readonly moves = new Timeline<{ zone: string; reached: string }>();

  constructor(private readonly user: User) {
    const entries = oldestFirst(user.greenHistory);
    // Two devices may each have changed one setting; only the user's own fields hold both changes.
    const last = entries.pop();
    if (last) entries.push({ ...settingsOf(user), since: last.since });

    let before = (this.first = entries[0] ?? settingsOf(user));
    for (const entry of entries) {
      const { rule, threshold, timezone } = entry;
      const at = Date.parse(entry.since);
      if (before.timezone !== timezone) {
        this.moves.set(at, { zone: timezone, reached: this.lastDateAt(at) });
      }
      if (!sameGoal(before, entry)) {
        this.goals.set(dayNumber(this.lastDateAt(at)), { rule, threshold });
      }
      before = entry;
    }
    for (const { since, weekday, rest } of oldestFirst(user.restHistory)) {
      this.rests[weekday]?.set(dayNumber(this.lastDateAt(Date.parse(since))), rest);
    }
  }

  /** Whether a later copy of the user record still has this history. */
  matches(user: User): boolean {
    const written = (of: User) => JSON.stringify([settingsOf(of), of.greenHistory, of.restHistory]);
    return user === this.user || written(user) === written(this.user);
  }

  /** The rule and threshold for a date. */
  goalOn(date: string): Goal {
    const { rule, threshold } = this.goals.at(dayNumber(date)) ?? this.first;
    return { rule, threshold };
  }

  /** Whether a day, given by its number, falls on one of the weekly rest days of its time. */
  restsWeeklyOn(day: number): boolean {
    return this.rests[restWeekday(day)]?.at(day) ?? false;
  }

  /** The time zone that was in force at an instant. */
  zoneAt(instant: number): string {
    return this.moves.at(instant)?.zone ?? this.first.timezone;
  }

  /** The date that an instant belongs to. */
  dateOf(instant: number): string {
    return dateAt(instant, this.zoneAt(instant));
  }

  /** The instant on `date` that is nearest to `time` on the clocks of that day, and not after `now`. */
  instantOn(date: string, time: string, now: string): string {
    // In every zone, a date lies within a day of the same date in UTC.
    const from = Date.parse(date) - DAY_MS;
    const until = Math.min(from + 3 * DAY_MS, Date.parse(now) + 1);
    const span = from < until && this.split(from, until).find((part) => part.date === date);
    if (!span) {
      const skipped = date <= this.lastDate(now);
      throw new InvalidInput(
        skipped ? 'A change of time zone skipped that day.' : "That day hasn't begun yet.",
        'date',
      );
    }
    const wanted = Date.parse(instantAt(date, time, this.zoneAt(span.start)));
    return new Date(Math.max(span.start, Math.min(wanted, span.end - 1))).toISOString();
  }

  /** Cuts a stretch of time wherever the date changes. An empty stretch still has its date. */
  split(start: number, end: number): DatedSpan[] {
    const spans: DatedSpan[] = [];
    let from = start;
    do {
      const zone = this.zoneAt(from);
      const to = Math.min(end, this.moves.nextAfter(from), nextDateBoundary(from, zone));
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
    return later(this.today(now), this.lastDateAt(Date.parse(now)));
  }

  private lastDateAt(instant: number): string {
    return later(this.dateOf(instant), this.moves.at(instant)?.reached ?? '');
  }
}
