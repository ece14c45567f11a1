import { agenda, type AgendaDay } from '../appointments/agenda';
import { updateRecord, type Edit } from '../records/edits';
import { allLive, type RecordReader, type RuleInput } from '../records/reader';
import { addDaysTo } from '../time/dates';

/** The steps of the weekly review, in order. */
export const REVIEW_STEPS = ['inbox', 'projects', 'waiting', 'someday', 'appointments'] as const;

export type ReviewStep = (typeof REVIEW_STEPS)[number];

/** The appointments of today and the fourteen days after it. */
export function comingTwoWeeks(records: RecordReader, today: string, zone: string): AgendaDay[] {
  return agenda(allLive(records, 'appointment'), zone, today, addDaysTo(today, 14));
}

/** Stamps the time of the review. */
export function finishReview({ user, now }: RuleInput): Edit[] {
  return [updateRecord('user', user.id, { lastReviewAt: now })];
}
