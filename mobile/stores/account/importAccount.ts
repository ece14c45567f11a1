import { planImport } from '@gtd/core/import/planImport';
import { checkExportSize, readExport, type CheckedExport } from '@gtd/core/import/readExport';
import { InvalidInput } from '@gtd/core/records/validation';
import type { PickedFile } from '@/services/export/pickedFile';
import { claimWriting, ruleInput } from '@/stores/editing/edits';
import { currentAccount } from './account';

export { pickFile } from '@/services/export/pickFile';

/** Reads a chosen file as an export. Throws InvalidInput, which names the cause. */
export async function readPickedFile(file: PickedFile): Promise<CheckedExport> {
  try {
    checkExportSize(file.size);
    const unreadable = new InvalidInput('This file could not be read. Choose it again.');
    return readExport(await file.bytes().catch(() => Promise.reject(unreadable)));
  } finally {
    file.release();
  }
}

/** What importing would do to the open account as it is now. */
export const previewImport = (file: CheckedExport) => planImport(ruleInput(), file);

/** Saves an export's records to the Outbox, all or none. Says how many records then wait there. */
export async function importAccount(file: CheckedExport): Promise<number> {
  await claimWriting();
  const { engine } = currentAccount();
  if (!engine.status().hasAllRecords) {
    throw new InvalidInput(
      'Your lists are still coming to this device. Import once they are here.',
    );
  }
  const { edits, records } = previewImport(file);
  // Saved in one turn, so that they share one write.
  await Promise.all([engine.save(edits), engine.saveImported(records)]);
  return engine.status().pending;
}
