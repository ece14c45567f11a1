import { useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { exportAccount } from '@/stores/account/exportAccount';
import Section from '../Section';
import DeleteAccountDialog from './DeleteAccountDialog';
import ImportRow from './ImportRow';
import SettingRow from './SettingRow';
import SignOutRow from './SignOutRow';

/** Moving the data in and out, and leaving: for good, or just from this device. */
export default function DataSection() {
  const { busy, attempt } = useAttempt();
  const [deleting, setDeleting] = useState(false);
  return (
    <Section>
      <SettingRow
        icon="download"
        label="Export data (JSON)"
        hint="Your whole account in one file"
        busy={busy !== null}
        onPress={() => void attempt('export', exportAccount)}
      />
      <ImportRow />
      <SettingRow
        icon="trash"
        hue="red"
        label="Delete account"
        hint="Erases your data everywhere"
        onPress={() => setDeleting(true)}
      />
      <SignOutRow />
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Section>
  );
}
