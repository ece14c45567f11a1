import { useEffect } from 'react';
import { createStore } from 'zustand';
import { isDragging } from '@/stores/shell/heldList';
import type { Hue } from '@/utils/theme';
import type { IconName } from '../Icon';

// One row is swiped at a time, so there is one swipe for all of them. A row costs nothing until then.

export interface SwipeAction {
  label: string;
  icon?: IconName;
  hue?: Hue;
  run(): void;
}

/** What a swipe offers on one row. */
export interface SwipeOffer {
  /** A swipe to the left pulls these over the end of the row, in a drawer of this width. */
  buttons: SwipeAction[];
  width: number;
  /** Says what the buttons set. */
  caption?: string;
  /** A swipe to the right does this at once. */
  direct?: SwipeAction;
}

export interface SwipeableRow {
  offer(): SwipeOffer;
  /** Draws an offer over the row, or takes it away. It keeps its identity, and so tells rows apart. */
  show(offer: SwipeOffer | null): void;
  /** Keeps the row's list still. */
  hold(): void;
}

/** A swipe starts once it has gone this far across, unless it has gone that far down before. */
export const SWIPE_SLOP = { across: 10, down: 12 };
export const DIRECT_WIDTH = 132;
const DIRECT_NEEDS = 72;
const OPENING_NEEDS = 56;
export const SLIDE_MS = 160;
/** How many seconds of its speed a flick carries on for. */
const FLICK = 0.1;

/** How far the swiped row has been pulled: to the left if negative. Once let go, it `slides` there. */
export const pull = createStore(() => ({ by: 0, slides: false }));

let touched: SwipeableRow | null = null;
let swiped: { row: SwipeableRow; offer: SwipeOffer; from: number } | null = null;
let moving = false;
let closing: ReturnType<typeof setTimeout> | undefined;

/** Tells which row is under the finger, if any. Any other row's drawer closes. */
export function touchRow(row: SwipeableRow | null): void {
  touched = row;
  if (swiped?.row.show !== row?.show) closeSwipe();
}

export function startSwipe(): void {
  if (!touched || isDragging()) return;
  clearTimeout(closing);
  swiped = { row: touched, offer: touched.offer(), from: pull.getState().by };
  moving = true;
  touched.show(swiped.offer);
}

function reach(across: number) {
  if (!swiped || !moving) return null;
  const { offer, from } = swiped;
  // The swipe that shuts the drawer must not run on into the action at the other end.
  const most = offer.direct && from === 0 ? DIRECT_WIDTH : 0;
  return Math.max(-offer.width, Math.min(from + across, most));
}

export function moveSwipe(across: number): void {
  const to = reach(across);
  if (to !== null) pull.setState({ by: to, slides: false });
}

/** Lets go, at a speed in points a second. A swipe that the system took away ends at 0. */
export function endSwipe(across: number, speed = 0): void {
  const to = reach(across);
  if (!swiped || to === null) return;
  moving = false;
  const { row, offer, from } = swiped;
  if (to >= DIRECT_NEEDS) {
    row.hold();
    offer.direct?.run();
  }
  const needed = from < 0 ? offer.width - OPENING_NEEDS : OPENING_NEEDS;
  const opens = to < 0 && -(to + speed * FLICK) > needed;
  pull.setState({ by: opens ? -offer.width : 0, slides: true });
  if (!opens) closing = setTimeout(closeSwipe, SLIDE_MS);
}

export function closeSwipe(): void {
  if (!swiped) return;
  clearTimeout(closing);
  swiped.row.show(null);
  swiped = null;
  moving = false;
  pull.setState({ by: 0, slides: false });
}

/** Closes the drawer when a list is left, or a kept screen would still show it on the next visit. */
export const useCloseOnLeaving = () => useEffect(() => closeSwipe, []);
