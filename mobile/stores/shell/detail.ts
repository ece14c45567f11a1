import { ENTRY_ENTITIES, type Entry } from '@gtd/core/lists/entries';
import { router } from 'expo-router';
import { createContext } from 'react';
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

/** Whether a component is part of the open detail. */
export const InDetail = createContext(false);

/**
 * Opens a record beside its list, or over it on a phone. It takes the place of any other, unless it
 * is opened from within that one: then closing it returns there.
 */
export function openDetail(entity: Detail['entity'], id: string, fromDetail = false): void {
  const open = `${entity}:${id}`;
  if (useDetailStore.getState().detail && !fromDetail) router.setParams({ open });
  else router.navigate(`./?open=${open}`, { relativeToDirectory: true });
}

/** Closes the open detail. `placeRouter` takes its step out of the history too. */
export function closeDetail(): void {
  if (useDetailStore.getState().detail) router.setParams({ open: undefined });
}

/** Closes a record's detail, if that is the one open. */
export function closeDetailOf(id: string): void {
  if (useDetailStore.getState().detail?.id === id) closeDetail();
}

/** Closes the open detail, and the project that it may have been opened from. */
export function closeAllDetails(): void {
  closeDetail();
  closeDetail();
}

/** Whether a record's detail is open. */
export const useIsOpen = (id: string) => useDetailStore(({ detail }) => detail?.id === id);
