import { latestFirst } from '../records/order';
import type { DayRecord } from '../records/types';
import type { GreenRule } from './history';

/** All that can bear on a day's colour. The rule and threshold are those in force on that date. */
export interface DayFacts {
  date: string;
  rule: GreenRule;
  threshold: number;
  actions: number;
  minutes: number;
  /** A rest day bridges a streak. It has no say in the day's colour. */
  rest: boolean;
  record: DayRecord | undefined;
}

/** A day with its colour. `progress` is what its rule counts: actions, minutes or nothing. */
export interface Day extends DayFacts {
  green: boolean;
  reason: 'setByHand' | 'reached' | 'short' | 'notMarked';
  progress: number;
}

/** Gives a day its colour and the reason for it. Nothing else decides, so devices can't disagree. */
export function judgeDay(facts: DayFacts): Day {
  const { rule, threshold, record } = facts;
  const progress = rule === 'manual' ? 0 : facts[rule];
  // Under the manual rule a day that is turned off has overruled nothing: it is just not marked.
  if (record?.source === 'manual' && (record.green || rule !== 'manual')) {
    return { ...facts, progress, green: record.green, reason: 'setByHand' };
  }
  if (rule === 'manual') return { ...facts, progress, green: false, reason: 'notMarked' };
  const green = progress >= threshold;
  return { ...facts, progress, green, reason: green ? 'reached' : 'short' };
}

/** Whether the user has overruled an automatic rule on this day. */
export function isOverridden(day: Day): boolean {
  return day.reason === 'setByHand' && day.rule !== 'manual';
}

/** The record that speaks for a date. There is one, unless a client ignored the derived id. */
export function decidingRecord(records: readonly DayRecord[]): DayRecord | undefined {
  return [...records].sort(latestFirst(({ updatedAt }) => updatedAt))[0];
}
