import { coverSpot } from './coverSpot';

/** Where and when a finger or the mouse pressed, by the event's own clock. */
export interface Tap {
  x: number;
  y: number;
  at: number;
}

/** What a phone's touch and a browser's click tell of themselves. Key events have no position. */
interface PressEvent {
  pageX?: number;
  pageY?: number;
  /** A phone's. */
  timestamp?: number;
  /** A browser's. */
  timeStamp?: number;
  /** A browser's count of clicks, which is 0 for one made by a key. */
  detail?: number;
}

const DOUBLE_TAP_MS = 350;
/** How far a finger strays between two taps. Neighbouring controls are 44 apart. */
const STRAY = 24;

let last: Tap | undefined;

/** The tap behind a press, or nothing if a key or a screen reader made it. */
export function tapOf(event: { nativeEvent?: PressEvent } | undefined): Tap | undefined {
  const { pageX, pageY, timestamp, timeStamp, detail } = event?.nativeEvent ?? {};
  const at = timestamp ?? timeStamp;
  if (pageX === undefined || pageY === undefined || at === undefined || detail === 0) return;
  return { x: pageX, y: pageY, at };
}

/**
 * Says whether a tap counts. The second half of a double tap does not, whatever the first has
 * brought under the finger. It goes by the events' times, since a busy phone handles them late.
 */
export function acceptTap(tap: Tap): boolean {
  if (last && tap.at > last.at && tap.at - last.at < DOUBLE_TAP_MS) {
    if (Math.abs(tap.x - last.x) < STRAY && Math.abs(tap.y - last.y) < STRAY) return false;
  }
  last = tap;
  coverSpot(tap, STRAY, DOUBLE_TAP_MS);
  return true;
}
