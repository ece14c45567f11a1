import { SCHEDULED } from '@gtd/core/actions/nextActions';
import { create } from 'zustand';
import { getLocalValue, setLocalValue, useLocalValue } from '@/stores/shell/localValues';

// How this device shows Next Actions. None of it syncs.
const FLIPPED = 'next:flipped';
const FILTER = 'next:filter';

/** The groups that this device shows the other way than at first, as a text for `isCollapsed`. */
export const useFlippedGroups = () => useLocalValue(FLIPPED);

/** Whether a group is collapsed. Only "Scheduled" starts so. */
export const isCollapsed = (flipped: string, key: string) =>
  flipped.split(' ').includes(key) !== (key === SCHEDULED);

export function setCollapsed(key: string, collapsed: boolean): void {
  const others = getLocalValue(FLIPPED)
    .split(' ')
    .filter((other) => other && other !== key);
  const flips = collapsed !== (key === SCHEDULED);
  setLocalValue(FLIPPED, (flips ? [...others, key] : others).join(' '));
}

/** The key of the group that Next Actions is filtered to on this device; '' shows all. */
export const useGroupFilter = () => useLocalValue(FILTER);

/** Narrows the list to one group, and unfolds it; '' shows all. */
export function setGroupFilter(key: string): void {
  setLocalValue(FILTER, key);
  stopAdding();
  if (key) setCollapsed(key, false);
}

const useAdding = create<{ key: string | null; isNew: boolean }>(() => ({
  key: null,
  isNew: false,
}));

/** The key of the group whose field for a new action is open. */
export const useAddingTo = () => useAdding(({ key }) => key);

/** Opens a group's field for a new action, in place of any other. */
export function startAdding(key: string): void {
  setCollapsed(key, false);
  useAdding.setState({ key, isNew: true });
}

/** Whether the open field has yet to be drawn. A list draws it afresh each time that it scrolls near. */
export const useIsNewField = () => useAdding(({ isNew }) => isNew);

export function noteFieldDrawn(): void {
  useAdding.setState({ isNew: false });
}

export function stopAdding(): void {
  useAdding.setState({ key: null });
}
