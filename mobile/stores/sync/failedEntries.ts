import type { DamagedValue, FailedEntry, SyncEngine } from '@/services/sync/contract';
import { currentAccount } from '@/stores/account/account';
import { saveErrorText } from '@/stores/editing/edits';
import { showToast } from '@/stores/shell/toasts';

export type { DamagedValue, FailedEntry };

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

/** Gives up a part of the Outbox that can't be read. */
export const discardDamaged = (number: number) =>
  withEngine((engine) => engine.discardDamaged(number));
