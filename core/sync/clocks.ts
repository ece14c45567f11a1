import { MINUTE_MS } from '../time/units';

/** What to add to a device's times. A clock within a minute of the server's is believed. */
export function clockShift(sentAt: string | null | undefined, now: number): number {
  const difference = sentAt ? now - Date.parse(sentAt) : 0;
  return Math.abs(difference) > MINUTE_MS ? difference : 0;
}

/** When a write was made, by the server's clock. It is never in the future. */
export function writeTime(updatedAt: string | null | undefined, shift: number, now: number) {
  return updatedAt ? Math.max(0, Math.min(now, Date.parse(updatedAt) + shift)) : now;
}
