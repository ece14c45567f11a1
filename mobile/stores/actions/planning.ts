import { changeItem } from '@gtd/core/actions/edits';
import {
  doToday,
  moveToDay,
  notToday,
  priorityAfter,
  stepDueDate,
  valueAfter,
} from '@gtd/core/actions/planning';
import { sectionOf } from '@gtd/core/actions/today';
import { getLive, type RuleInput } from '@gtd/core/records/reader';
import type { Item } from '@gtd/core/records/types';
import { dateInZone } from '@gtd/core/time/zone';
import { quoted } from '@gtd/core/undo/stepWords';
import { PRIORITY_NAMES } from '@gtd/core/words';
import { create } from 'zustand';
import { act, commit, ruleInput, type Rule } from '@/stores/editing/edits';
import { CONTEXTS, DATED_ITEMS, recordsOf } from '@/stores/records/queries';
import { showToast } from '@/stores/shell/toasts';
import { formatDay } from '@/utils/format';

const todayOf = ({ now, user }: RuleInput) => dateInZone(now, user.timezone);
const itemOf = (id: string) => getLive(ruleInput().records, 'item', id);

/** The items that the menu of days is open for. `all` tells Overdue's menu from a row's. */
export const useMoveMenu = create<{ ids: readonly string[]; all?: boolean } | null>(() => null);

export const openMoveMenu = (id: string) => useMoveMenu.setState({ ids: [id] }, true);

export const closeMoveMenu = () => useMoveMenu.setState(null, true);

/** Opens the menu for every action that is overdue now. */
export function openMoveAll(): void {
  const today = todayOf(ruleInput());
  const overdue = recordsOf(DATED_ITEMS).filter((item) => sectionOf(item, today) === 'overdue');
  if (overdue.length > 0)
    useMoveMenu.setState({ ids: overdue.map(({ id }) => id), all: true }, true);
}

function sayUnchanged(id: string, why: string) {
  const item = itemOf(id);
  if (item) showToast('note', { message: `${quoted(item.title)} ${why}.` });
}

/** "Do today", or with `on` false, "Not today". */
export function setOnToday(id: string, on: boolean): void {
  const rule: Rule = (input) => (on ? doToday : notToday)(input, id);
  if (rule(ruleInput()).length === 0) {
    return sayUnchanged(id, on ? 'is already on Today' : 'is not on Today');
  }
  const before = itemOf(id);
  const words = (input: RuleInput) =>
    on || itemOf(id)?.startDate || itemOf(id)?.dueDate !== before?.dueDate
      ? movedWords(input, before)
      : 'Taken off Today';
  void act(rule, { undo: words });
}

/** Says which of an item's dates has moved, and where to. */
function movedWords(input: RuleInput, before: Item | undefined) {
  const { dueDate, startDate } = (before && getLive(input.records, 'item', before.id)) ?? {};
  const day = (date: string) => formatDay(date, todayOf(input));
  if (dueDate !== before?.dueDate) return dueDate ? `Due ${day(dueDate)}` : 'No due date';
  return startDate ? `Planned for ${day(startDate)}` : '';
}

/** Moves items to a day, in one step of Undo. It rejects if the day is refused. */
export async function moveItems(ids: readonly string[], date: string): Promise<void> {
  const [first, ...others] = moveToDay(ruleInput(), ids, date);
  const day = formatDay(date, todayOf(ruleInput()));
  const before = first && itemOf(first.id);
  if (!before) return sayUnchanged(ids[0] ?? '', `is already set for ${day}`);
  const many = `Due ${day}: ${quoted(before.title)} and ${others.length.toLocaleString()} more`;
  await commit((input) => moveToDay(input, ids, date), {
    undo: (input) => (others.length > 0 ? many : movedWords(input, before)),
  });
}

export type SteppedField = 'context' | 'dueDate' | 'priority';

/** Presses of one key on one row. They are one step of Undo. */
let run: { field: SteppedField; first: Item } | undefined;

/** Gives an item its next context, due date or priority, as the same keys do in Process. */
export function stepField(id: string, field: SteppedField, goesOn: boolean): void {
  const item = itemOf(id);
  if (!item) return;
  if (!goesOn || run?.first.id !== id || run.field !== field) run = { field, first: item };
  const { first } = run;
  const step = (rule: Rule, undo: string | ((input: RuleInput) => string)) =>
    void act(rule, { undo, joins: run });

  if (field === 'dueDate') {
    step(
      (input) => stepDueDate(input, first),
      (input) => movedWords(input, item),
    );
  } else if (field === 'priority') {
    const priority = priorityAfter(item.priority);
    step((input) => changeItem(input, id, { priority }), `Priority ${PRIORITY_NAMES[priority]}`);
  } else {
    const contexts = recordsOf(CONTEXTS);
    const contextId = valueAfter(
      contexts.map((context) => context.id),
      item.contextId,
    );
    const name = contexts.find((context) => context.id === contextId)?.name;
    step((input) => changeItem(input, id, { contextId }), name ? `Context ${name}` : 'No context');
  }
}
