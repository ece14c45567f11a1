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

/** Time for the system to take one sheet away before it is given the next. */
const HANDOVER_MS = 100;

/** The same as `openLayer`, but only once `under` is the top layer. */
export function queueLayer(id: string, under: string): () => void {
  let close: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const open = () => {
    if (topLayer() === under) close ??= openLayer(id);
  };
  const unsubscribe = useLayers.subscribe(() => {
    clearTimeout(timer);
    if (!close) timer = setTimeout(open, HANDOVER_MS);
  });
  open();
  return () => {
    unsubscribe();
    clearTimeout(timer);
    close?.();
  };
}
