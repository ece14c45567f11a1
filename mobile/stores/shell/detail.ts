import { ENTRY_ENTITIES, type Entry } from '@gtd/core/lists/entries';
import { router } from 'expo-router';
import { create } from 'zustand';

/** The record whose detail is open. It lives in the address, as `?open=item:<id>`. */
export interface Detail {
  entity: Entry['entity'];
  id: string;
}

// A copy of the address, so that a row can ask about itself without redrawing on each navigation.
export const useDetailStore = create<{ detail: Detail | null }>(() => ({ detail: null }));

/** Takes the open detail from the address's `open` parameter. */
export function followAddress(open: string | undefined): void {
  const [name, id] = open?.split(':') ?? [];
  const entity = ENTRY_ENTITIES.find((known) => known === name);
  useDetailStore.setState({ detail: entity && id ? { entity, id } : null });
}

/** Opens a record beside its list, or over it on a phone. Back closes it. */
export function openDetail(entity: Detail['entity'], id: string): void {
  const params = { open: `${entity}:${id}` };
  const { detail } = useDetailStore.getState();
  // Only an item stacks on a project, so that closing it returns there.
  const stacks = detail?.entity === 'project' && entity === 'item';
  if (detail && !stacks) router.setParams(params);
  else router.navigate(`./?open=${params.open}`, { relativeToDirectory: true });
}

/** Closes the open detail by going back, so that Back does not open it again. */
export function closeDetail(): void {
  if (!useDetailStore.getState().detail) return;
  if (router.canGoBack()) router.back();
  else router.setParams({ open: undefined });
}

/** Closes a record's detail, if that is the one open. */
export function closeDetailOf(id: string): void {
  if (useDetailStore.getState().detail?.id === id) closeDetail();
}

/** Whether a record's detail is open. */
/** Closes the open detail, and the project that it may be stacked on. */
export function closeAllDetails(): void {
  if (useDetailStore.getState().detail) router.setParams({ open: undefined });
}

export const useIsOpen = (id: string) => useDetailStore(({ detail }) => detail?.id === id);
