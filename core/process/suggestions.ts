import { latestFirst } from '../records/order';
import { allLive, type RecordReader } from '../records/reader';
import type { Item } from '../records/types';
import { fold } from '../search/fold';
import { addDaysTo } from '../time/dates';

/** The due dates that take one tap. `today` is the date in the account's zone. */
export function quickDueDates(today: string): { label: string; date: string }[] {
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDaysTo(today, 1) },
    { label: 'Next week', date: addDaysTo(today, 7) },
  ];
}

/** Everyone that an item has waited on, each once, the latest first. */
export function namesWaitedOn(records: RecordReader): string[] {
  const names = new Map<string, string>();
  const items = allLive(records, 'item').filter((item) => item.waitingOn);
  for (const { waitingOn } of items.sort(latestFirst((item: Item) => item.updatedAt))) {
    const name = waitingOn?.trim();
    if (name && !names.has(fold(name))) names.set(fold(name), name);
  }
  return [...names.values()];
}

/**
 * The options whose name holds every typed word, without case or accents. The very name comes first,
 * then names that begin with it; otherwise the order stays.
 */
export function matching<Option>(
  options: readonly Option[],
  nameOf: (option: Option) => string,
  typed: string,
): Option[] {
  const wanted = fold(typed.trim());
  const words = wanted.split(/\s+/);
  const exact: Option[] = [];
  const leading: Option[] = [];
  const others: Option[] = [];
  for (const option of options) {
    const name = fold(nameOf(option));
    if (name === wanted) exact.push(option);
    else if (name.startsWith(wanted)) leading.push(option);
    else if (words.every((word) => name.includes(word))) others.push(option);
  }
  return [...exact, ...leading, ...others];
}
