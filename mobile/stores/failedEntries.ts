import type { FailedEntry, SyncEngine } from '@/services/sync/contract';
import { currentAccount } from './account';
import { saveErrorText } from './edits';
import { showToast } from './toasts';

export type { FailedEntry };

async function withEngine(step: (engine: SyncEngine) => Promise<void>): Promise<void> {
  try {
    await currentAccount().claim();
    await step(currentAccount().engine);
  } catch (error) {
    showToast('note', { message: saveErrorText(error) });
  }
}

/** Gives a failed entry five more attempts. */
export const retryEntry = (entryId: string) => withEngine((engine) => engine.retry(entryId));

/** Gives a failed entry up for good. */
export const discardEntry = (entryId: string) => withEngine((engine) => engine.discard(entryId));
