import { isUntouched, nextSchedule } from '../actions/series';
import { successorId } from '../records/derivedIds';
import { updateRecord, type Edit } from '../records/edits';
import { getLive, type RuleInput } from '../records/reader';
import { wallClock } from '../time/zone';
import { RuleHistory } from './history';

/**
 * Moves a finished item to the day on which it was really finished, at the same time of day. A next
 * instance that counts from that day moves with it, unless it has been changed since.
 */
export function setFinishedOn({ records, user, now }: RuleInput, id: string, date: string): Edit[] {
  const item = getLive(records, 'item', id);
  if (item?.status !== 'done') return [];
  const history = new RuleHistory(user);
  const before = item.completedAt ?? now;
  if (item.completedAt && history.dateOf(Date.parse(before)) === date) return [];
  const { time } = wallClock(before, history.zoneAt(Date.parse(before)));
  const edits = [updateRecord('item', id, { completedAt: history.instantOn(date, time, now) })];

  const next = getLive(records, 'item', successorId(id));
  const schedule = nextSchedule(item, date, user.timezone);
  if (schedule && next?.status === 'open' && isUntouched(next, item, user.timezone)) {
    edits.push(updateRecord('item', next.id, schedule));
  }
  return edits;
}
