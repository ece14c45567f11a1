import { create } from 'zustand';

/** How long taps must pause before a list closes its gaps. */
const PAUSE_MS = 1000;

/** The same for presses of a key that steps through values, each of which is read first. */
const STEP_PAUSE_MS = 2500;

interface HeldList {
  list: string;
  /** What the list showed when it was first tapped. */
  content: unknown;
  /** The heights that its tapped rows had. */
  heights: Record<string, number | undefined>;
}

/** Keeps a list still: for a tap on the rows of these heights, or else for a drag. */
export type Hold = (heights?: HeldList['heights']) => void;

/** The one list that stands still because the user is tapping in it. */
export const useHeldList = create<{ held: HeldList | null }>(() => ({ held: null }));

/** Held for a drag, which no pause ends. */
let pinned = false;
/** Held while a key steps a row through values; `ending` once any other key has gone down. */
let stepping: 'on' | 'ending' | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Keeps a list as it is: for a tap on the rows of these heights, or else until a drag releases it. */
export function holdList(list: string, content: unknown, heights?: HeldList['heights']): void {
  clearTimeout(timer);
  pinned = !heights;
  stepping = null;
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
  stepping = null;
  if (useHeldList.getState().held) useHeldList.setState({ held: null });
}

/** Whether a row is being dragged. */
export const isDragging = () => pinned && useHeldList.getState().held !== null;

/**
 * Runs a key that steps a row through values. The row keeps its place, so that the next press still
 * reaches it. `step` is told whether this press follows on from another.
 */
export function whileStepping(hold: Hold | null, step: (goesOn: boolean) => void): void {
  const goesOn = stepping !== null;
  hold?.({});
  stepping = 'on';
  timer = setTimeout(releaseList, STEP_PAUSE_MS);
  step(goesOn);
}

/** What a key does is never delayed. After stepping, it is first let through to the row in its old place. */
export function releaseByKey({ type }: { type: string }): void {
  if (type === 'keydown' && stepping) stepping = 'ending';
  else if (type === 'keydown' || stepping === 'ending') releaseList();
}
