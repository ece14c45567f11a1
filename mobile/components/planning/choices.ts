import { movesDueDate } from '@gtd/core/actions/planning';
import { sectionOf } from '@gtd/core/actions/today';
import { quickDueDates } from '@gtd/core/process/suggestions';
import type { Item } from '@gtd/core/records/types';
import { moveItems, openMoveMenu, setOnToday } from '@/stores/actions/planning';
import { saveErrorText } from '@/stores/editing/edits';
import { showToast } from '@/stores/shell/toasts';
import type { SwipeOffer } from '../swipe/rowSwipe';

/** "Do today", or "Not today" for an item that is there already. */
export function todayChoice(item: Item, today: string) {
  const adds = sectionOf(item, today) === null;
  return {
    label: adds ? 'Do today' : 'Not today',
    icon: adds ? 'star' : 'star-o',
    key: adds ? 'd' : 'l',
    run: () => setOnToday(item.id, adds),
  } as const;
}

const showRefusal = (error: unknown) => showToast('note', { message: saveErrorText(error) });

/** Today, Tomorrow and Next week. */
export function dayChoices(ids: readonly string[], today: string) {
  return quickDueDates(today).map(({ label, date }, at) => ({
    label,
    date,
    key: String(at + 1),
    run: () => void moveItems(ids, date).catch(showRefusal),
  }));
}

/** What a swipe on an open item offers. */
export function planningSwipe(item: Item, today: string): SwipeOffer {
  return {
    direct: todayChoice(item, today),
    caption: movesDueDate(item, today) ? 'Due' : 'Plan',
    buttons: [
      ...dayChoices([item.id], today),
      { label: 'Pick a date', icon: 'calendar', run: () => openMoveMenu(item.id) },
    ],
    width: 356,
  };
}
