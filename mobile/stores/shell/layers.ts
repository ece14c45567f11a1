import { create } from 'zustand';

/** The layer of the screen itself, under every sheet. */
export const PAGE_LAYER = 'page';

/** The open sheets, bottom first. Keys and toasts belong to the top one. */
export const useLayers = create<{ open: string[] }>(() => ({ open: [] }));

/** The sheet on top, or else the page. */
export const topLayer = ({ open } = useLayers.getState()) => open.at(-1) ?? PAGE_LAYER;

/** Puts a layer on top, until the returned function is called. */
export function openLayer(id: string): () => void {
  useLayers.setState(({ open }) => ({ open: [...open, id] }));
  return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
}
