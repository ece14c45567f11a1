import { joinSteps, type Step } from '@gtd/core/undo/steps';
import { useAccountStore } from '@/stores/account/account';

const DEPTH = 20;

/** An action of this device that can still be undone. */
export interface Undoable {
  step: Step;
  joins?: object | string;
  onUndo?(): void;
}

/** Oldest first. */
let stack: Undoable[] = [];

useAccountStore.subscribe(({ account }, before) => {
  if (account?.signedInUser.id !== before.account?.signedInUser.id) stack = [];
});

/** Puts an action on top, or adds it to the stretch of typing that is there. Returns what holds it. */
export function remember(action: Undoable): Undoable {
  const top = stack.at(-1);
  const joined = action.joins && top?.joins === action.joins && joinSteps(top.step, action.step);
  if (joined) return Object.assign(top, { step: joined });
  stack = [...stack, action].slice(-DEPTH);
  return action;
}

export const lastAction = () => stack.at(-1);

export const isRemembered = (action: Undoable) => stack.includes(action);

export function forget(action: Undoable): void {
  stack = stack.filter((other) => other !== action);
}
