import { compareText, earliestFirst } from '../records/order';
import { allLive, live, NO_RECORDS, type RecordReader } from '../records/reader';
import type { DayRecord, Entity, Stored, User, WorkSession } from '../records/types';
import type { Steps } from '../steps';
import { addDaysTo, addMonthsTo, daysBetween, monthLength } from '../time/dates';
import { MINUTE_MS } from '../time/units';
import { countedEnd, isForgotten, unendedSessions } from '../workSessions/sessions';
import type { UnendedSession } from '../workSessions/sessions';
import { DateIndex } from './DateIndex';
import { dayNumber, RuleHistory, type DatedSpan } from './history';
import { decidingRecord, judgeDay, type Day } from './judgeDay';
import { findStreaks, type StreakMap, type Streaks } from './streaks';

/** One record, before and after a change. */
export interface LedgerChange {
  entity: Entity;
  before: Stored | undefined;
  after: Stored | undefined;
}

/** A finished action. Its title is gone once the trash has been purged. */
export interface Completion {
  id: string;
  title: string | undefined;
  completedAt: string;
}

/** The part of a work session that falls on one date. */
export interface WorkSpan extends DatedSpan {
  id: string;
  session: WorkSession;
  /** The instant up to which the whole session counts. */
  sessionEnd: number;
  running: boolean;
}

/** A span with its share of the day's minutes. The shares add up to the day's total. */
export interface CountedSpan extends WorkSpan {
  minutes: number;
  /** Whether a minute or more of it is already counted for an earlier span. */
  overlaps: boolean;
}

/**
 * An account's records, filed by date for `judgeDay`. It reads the history once; after that a change
 * costs only the days that it touches. Build a new one when the user's Green Day settings change.
 */
export class GreenLedger {
  readonly history: RuleHistory;
  private readonly touched = new Set<string>();
  private readonly completions = new DateIndex<Completion>(this.touched);
  private readonly work = new DateIndex<WorkSpan>(this.touched);
  private readonly dayRecords = new DateIndex<DayRecord>(this.touched);
  private readonly days = new Map<string, Day>();
  private readonly green = new Set<number>();
  /** The days that were made rest days, or ordinary ones, by hand. */
  private readonly restMarks = new Map<number, boolean>();
  private unended: UnendedSession[] = [];
  private found: { upTo: string; streaks: StreakMap } | undefined;

  constructor(
    private readonly records: RecordReader,
    user: User,
    private now: string,
  ) {
    this.history = new RuleHistory(user);
    for (const item of records.all('item')) this.fileItem(item, true);
    for (const record of allLive(records, 'dayRecord')) this.fileDayRecord(record, true);
    for (const session of allLive(records, 'workSession')) this.fileEnded(session, true);
    this.unended = unendedSessions(records);
    this.fileUnended(true);
  }

  /** What `markedDays` of a new ledger would give, a record and a day at a time. */
  static *markedDaysInSteps(records: RecordReader, user: User, now: string): Steps<Day[]> {
    const ledger = new GreenLedger(NO_RECORDS, user, now);
    for (const entity of ['item', 'dayRecord', 'workSession'] as const) {
      for (const record of records.all(entity)) yield ledger.file(entity, record, true);
    }
    ledger.unended = unendedSessions(records);
    ledger.fileUnended(true);
    for (const date of ledger.touched) yield void ledger.day(date);
    return ledger.markedDays();
  }

  /** Takes in changes that the records already show. */
  apply(changes: readonly LedgerChange[]): void {
    const workChanged = changes.some(({ entity }) => entity === 'workSession');
    if (workChanged) this.fileUnended(false);
    for (const { entity, before, after } of changes) {
      if (before) this.file(entity, before, false);
      if (after) this.file(entity, after, true);
    }
    if (workChanged) {
      this.unended = unendedSessions(this.records);
      this.fileUnended(true);
    }
  }

  /** Moves the clock, which a running session counts up to. */
  setNow(now: string): void {
    if (now === this.now) return;
    this.fileUnended(false);
    this.now = now;
    this.fileUnended(true);
  }

  /** The date in the account's zone. */
  get today(): string {
    return this.history.today(this.now);
  }

  /** The latest date that can be green. */
  get lastDate(): string {
    return this.history.lastDate(this.now);
  }

  /** One day. It is the same object until something on that date changes. */
  day(date: string): Day {
    let day = this.touched.delete(date) ? undefined : this.days.get(date);
    if (day) return day;
    const number = dayNumber(date);
    const record = decidingRecord(this.dayRecords.on(date));
    const mark = record?.rest ?? undefined;
    if (mark !== this.restMarks.get(number)) {
      if (mark === undefined) this.restMarks.delete(number);
      else this.restMarks.set(number, mark);
      this.found = undefined;
    }
    day = judgeDay({
      date,
      ...this.history.goalOn(date),
      actions: this.completions.count(date),
      minutes: this.workOn(date).reduce((sum, { minutes }) => sum + minutes, 0),
      rest: this.isRest(number),
      record,
    });
    if (day.green !== this.green.has(number)) {
      if (day.green) this.green.add(number);
      else this.green.delete(number);
      this.found = undefined;
    }
    this.days.set(date, day);
    return day;
  }

  /** `count` days in a row, starting on `first`. */
  daysFrom(first: string, count: number): Day[] {
    return Array.from({ length: count }, (_, index) => this.day(addDaysTo(first, index)));
  }

  /** Whether each day of a month is green, up to the last one that has begun. */
  monthColours(month: string): boolean[] {
    this.judgeTouched();
    const begun = Math.min(monthLength(month), daysBetween(month, this.lastDate) + 1);
    const first = dayNumber(month);
    return Array.from({ length: begun }, (_, day) => this.green.has(first + day));
  }

  /** How many days are green in `months` months, the first of which begins on `month`. */
  greenCount(month: string, months = 1): number {
    this.judgeTouched();
    const end = Math.min(dayNumber(addMonthsTo(month, months)), dayNumber(this.lastDate) + 1);
    let count = 0;
    for (let day = dayNumber(month); day < end; day++) if (this.green.has(day)) count++;
    return count;
  }

  /** Every day that is green or has a record, in no order. */
  markedDays(): Day[] {
    this.judgeTouched();
    const { lastDate } = this;
    return [...this.days.values()].filter(
      (day) => day.record || (day.green && day.date <= lastDate),
    );
  }

  streaks(): Streaks {
    const { current, best } = this.streakMap();
    return { current, best };
  }

  /** Whether the current streak would be over if `date` began now. */
  streakEndsBefore(date: string): boolean {
    const days = this.daysFrom(this.today, daysBetween(this.today, date));
    return this.streaks().current > 0 && days.some(({ green, rest }) => !green && !rest);
  }

  /** Whether one streak runs through both a date and the day after it. */
  streakRunsOn(date: string): boolean {
    const day = dayNumber(date);
    return day < (this.streakMap().ends.at(day) ?? -Infinity);
  }

  /** The actions finished on a date, in the order of finishing. */
  completionsOn(date: string): Completion[] {
    return this.completions.on(date).sort(earliestFirst(({ completedAt }) => completedAt));
  }

  /** The work done on a date, earliest first. Overlaps count once, and left-over seconds carry on. */
  workOn(date: string): CountedSpan[] {
    let total = 0;
    let reached = -Infinity;
    return this.work
      .on(date)
      .sort((a, b) => a.start - b.start || compareText(a.id, b.id))
      .map((span) => {
        const fresh = Math.max(0, span.end - Math.max(span.start, reached));
        const minutes = Math.floor((total + fresh) / MINUTE_MS) - Math.floor(total / MINUTE_MS);
        total += fresh;
        reached = Math.max(reached, span.end);
        return { ...span, minutes, overlaps: span.end - span.start - fresh >= MINUTE_MS };
      });
  }

  private isRest(day: number): boolean {
    return this.restMarks.get(day) ?? this.history.restsWeeklyOn(day);
  }

  private streakMap(): StreakMap {
    this.judgeTouched();
    const { today, lastDate } = this;
    const upTo = today + lastDate;
    if (this.found?.upTo !== upTo) {
      const isRest = (day: number) => this.isRest(day);
      const streaks = findStreaks(this.green, isRest, dayNumber(today), dayNumber(lastDate));
      this.found = { upTo, streaks };
    }
    return this.found.streaks;
  }

  private judgeTouched(): void {
    for (const date of this.touched) this.day(date);
  }

  private file(entity: Entity, record: Stored, present: boolean): void {
    if (entity === 'item') this.fileItem(record as Stored<'item'>, present);
    else if (!live(record)) return;
    else if (entity === 'dayRecord') this.fileDayRecord(record as DayRecord, present);
    else if (entity === 'workSession') this.fileEnded(record as WorkSession, present);
  }

  // Deleted and purged actions count too: tidying up never recolours the past.
  private fileItem(item: Stored<'item'>, present: boolean): void {
    const { id, kind, status, completedAt } = item;
    if (kind !== 'action' || status !== 'done' || !completedAt) return;
    const date = this.history.dateOf(Date.parse(completedAt));
    const title = 'title' in item ? item.title : undefined;
    if (present) this.completions.add(date, { id, title, completedAt });
    else this.completions.remove(date, id);
  }

  private fileDayRecord(record: DayRecord, present: boolean): void {
    if (present) this.dayRecords.add(record.date, record);
    else this.dayRecords.remove(record.date, record.id);
  }

  private fileEnded(session: WorkSession, present: boolean): void {
    if (session.endedAt) this.fileWork({ session, replacedAt: session.endedAt }, present);
  }

  private fileUnended(present: boolean): void {
    for (const unended of this.unended) {
      if (!isForgotten(unended, this.now)) this.fileWork(unended, present);
    }
  }

  private fileWork({ session, replacedAt }: UnendedSession, present: boolean): void {
    const sessionEnd = countedEnd(session, replacedAt ?? this.now);
    const running = !replacedAt;
    const { id } = session;
    const spans = this.history.split(Date.parse(session.startedAt), sessionEnd);
    for (const { date, start, end } of spans) {
      if (present) this.work.add(date, { id, date, start, end, session, sessionEnd, running });
      else this.work.remove(date, id);
    }
  }
}
