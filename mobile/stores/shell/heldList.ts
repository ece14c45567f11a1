import { create } from 'zustand';

/** How long taps must pause before a list closes its gaps. */
const PAUSE_MS = 1000;

interface HeldList {
  list: string;
  /** What the list showed when it was first tapped. */
  content: unknown;
  /** The heights that its tapped rows had. */
  heights: Record<string, number | undefined>;
}

/** The one list that stands still because the user is tapping in it. */
export const useHeldList = create<{ held: HeldList | null }>(() => ({ held: null }));

/** Held for a drag, which no pause ends. */
let pinned = false;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Keeps a list as it is: for a tap on the rows of these heights, or else until a drag releases it. */
export function holdList(list: string, content: unknown, heights?: HeldList['heights']): void {
  clearTimeout(timer);
  pinned = !heights;
  useHeldList.setState(({ held }) => {
    const before = held?.list === list ? held : { list, content, heights: {} };
    return { held: { ...before, heights: { ...heights, ...before.heights } } };
  });
}

/** Releases the held list once nothing has called this for a second. */
export function releaseAfterPause(): void {
  clearTimeout(timer);
  if (useHeldList.getState().held && !pinned) timer = setTimeout(releaseList, PAUSE_MS);
}

/** Lets the held list show the records as they are now. */
export function releaseList(): void {
  clearTimeout(timer);
  if (useHeldList.getState().held) useHeldList.setState({ held: null });
}
