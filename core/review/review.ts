import { partKey } from '../projects/projects';
import { updateRecord, type Edit } from '../records/edits';
import type { RuleInput } from '../records/reader';
import { addDaysTo } from '../time/dates';

/** The active projects that have no next action. `parts` has the key of each part that holds any item. */
export function stalledProjects(active: readonly string[], parts: ReadonlyMap<string, unknown>) {
  return active.filter((id) => !parts.has(partKey(id, 'actions')));
}

/** The last date of the coming two weeks: the day of the review after next. */
export const reviewHorizon = (today: string) => addDaysTo(today, 14);

/** Stamps the time of the review. */
export function finishReview({ user, now }: RuleInput): Edit[] {
  return [updateRecord('user', user.id, { lastReviewAt: now })];
}
