import type { CheckedExport } from '@gtd/core/import/readExport';
import { useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { pickFile, readPickedFile } from '@/stores/account/importAccount';
import ErrorBanner from '../ErrorBanner';
import ImportDialog from './ImportDialog';
import SettingRow from './SettingRow';

/** Has the user choose an export, and shows what is in it, or why it is refused. */
export default function ImportRow() {
  const [file, setFile] = useState<CheckedExport | null>(null);
  const { busy, refusal, attempt } = useAttempt();

  // Picking is no part of the attempt, as some browsers never tell that it was cancelled.
  async function choose() {
    const picked = await pickFile();
    if (picked) await attempt('read', async () => setFile(await readPickedFile(picked)));
  }

  return (
    <>
      <SettingRow
        icon="upload"
        label="Import data (JSON)"
        hint="Adds an export to this account"
        busy={busy !== null}
        onPress={() => void choose()}
      />
      <ErrorBanner text={refusal && `Nothing was imported. ${refusal.message}`} />
      {file && <ImportDialog file={file} onClose={() => setFile(null)} />}
    </>
  );
}
