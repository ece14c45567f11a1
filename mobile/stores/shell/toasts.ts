import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; run(): void };
}

/** Each slot holds one toast, so that a passing note never pushes Undo away. */
export const TOAST_SLOTS = ['note', 'offer', 'undo'] as const;

export type ToastSlot = (typeof TOAST_SLOTS)[number];

const SHOWN_MS = 8000;
const timers: Partial<Record<ToastSlot, ReturnType<typeof setTimeout>>> = {};

export const useToasts = create<Partial<Record<ToastSlot, Toast>>>(() => ({}));

/** Shows a toast for eight seconds, in place of the last one in its slot. */
export function showToast(slot: ToastSlot, toast: Toast): void {
  clearTimeout(timers[slot]);
  timers[slot] = setTimeout(() => dismissToast(slot), SHOWN_MS);
  useToasts.setState({ [slot]: toast });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(slot: ToastSlot): void {
  clearTimeout(timers[slot]);
  useToasts.setState({ [slot]: undefined });
}

/** Does what a slot's toast offers, if it is still shown. */
export function runToastAction(slot: ToastSlot): void {
  const action = useToasts.getState()[slot]?.action;
  if (!action) return;
  dismissToast(slot);
  action.run();
}

export function dismissAllToasts(): void {
  for (const slot of TOAST_SLOTS) dismissToast(slot);
}
