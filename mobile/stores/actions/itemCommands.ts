import { finishItem, nextOpenInstance, reopenItem, skipMissed } from '@gtd/core/actions/edits';
import { hasMissedDates } from '@gtd/core/actions/series';
import { isStalled } from '@gtd/core/projects/projects';
import { getLive, type RuleInput } from '@gtd/core/records/reader';
import type { Item } from '@gtd/core/records/types';
import { dateInZone } from '@gtd/core/time/zone';
import { quoted } from '@gtd/core/undo/stepWords';
import { formatDay } from '@/utils/format';
import { closeDetailOf, openDetail } from '@/stores/shell/detail';
import { act, ruleInput } from '@/stores/editing/edits';
import { OPEN_ACTIONS, recordsOf } from '@/stores/records/queries';
import { dismissToast, showToast } from '@/stores/shell/toasts';

/** Ticks an item off, or takes its tick back. */
export async function toggleDone(id: string): Promise<void> {
  const { records, user, now } = ruleInput();
  const item = getLive(records, 'item', id);
  if (!item) return;
  if (item.status !== 'open') {
    await act((input) => reopenItem(input, id), { undo: 'Reopened' });
    return;
  }
  const today = dateInZone(now, user.timezone);
  if (!(await act((input) => finishItem(input, id), { undo: finishedWords(item, today) }))) return;
  closeDetailOf(id);
  offerWhatFollows(item, today);
}

const finishedWords =
  ({ id, title }: Item, today: string) =>
  ({ records }: RuleInput) => {
    const dueDate = nextOpenInstance(records, id)?.dueDate;
    return `Marked done: ${quoted(title)}${dueDate ? `. Next: ${formatDay(dueDate, today)}` : ''}`;
  };

/** Catches an overdue repeating action up with today. */
export function skipMissedDates(id: string): void {
  dismissToast('offer');
  void act((input) => skipMissed(input, id), { undo: 'Skipped the missed dates' });
}

const openActionsOf = (id: string) =>
  recordsOf(OPEN_ACTIONS).filter(({ projectId }) => projectId === id).length;

function offerWhatFollows(finished: Item, today: string) {
  const { records } = ruleInput();
  const successor = nextOpenInstance(records, finished.id);
  const project = getLive(records, 'project', finished.projectId);

  if (successor && hasMissedDates(successor, today)) {
    showToast('offer', {
      message: 'The next one is overdue too.',
      action: { label: 'Skip missed', run: () => skipMissedDates(successor.id) },
    });
  } else if (project && isStalled(project, openActionsOf(project.id))) {
    showToast('offer', {
      message: `“${project.name}” has no next action.`,
      action: { label: 'Add next action', run: () => openDetail('project', project.id) },
    });
  }
}
