import { create } from 'zustand';
import { deviceStore } from '@/services/storage/deviceStore';
import { currentUserId } from '@/stores/account/account';
import { captureDraft } from './capture';
import { closeProcess } from './process';

// Text from a share or a link waits here for the capture field. It belongs to no account yet, and is
// stored, since signing in may take a restart or another tab.
const KEY = 'sharedText';

/** Counts what has come from outside, so that a capture field in view takes it at once. */
export const useArrivals = create(() => ({ count: 0 }));

/** What could not be stored. */
let inMemory = '';
let wantsFocus = false;
let lastStep: Promise<unknown> = Promise.resolve();

function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  const result = lastStep.then(step);
  lastStep = result;
  return result;
}

const joined = (...texts: (string | null | undefined)[]) => texts.filter(Boolean).join('\n');
const readWaiting = () => deviceStore.getMany([KEY]).then(([text]) => text);

/** Keeps a text for the capture field. With none, the field only takes the focus. */
export function receive(text: string): Promise<void> {
  return inTurn(async () => {
    try {
      if (text) await deviceStore.set(KEY, joined(await readWaiting(), text));
    } catch {
      inMemory = joined(inMemory, text);
    }
    wantsFocus = true;
    useArrivals.setState(({ count }) => ({ count: count + 1 }));
  });
}

/** Adds what waits to the capture field's draft, and says whether the field should take the focus. */
export function takeArrivals(): Promise<boolean> {
  return inTurn(async () => {
    const text = joined(await readWaiting().catch(() => null), inMemory);
    if (!currentUserId() || (!text && !wantsFocus)) return false;
    inMemory = '';
    wantsFocus = false;
    closeProcess();
    if (text) captureDraft.append(text);
    // If this fails the text comes again, which is better than not at all.
    await deviceStore.remove(KEY).catch(() => undefined);
    return true;
  });
}
