import { useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { useIsReachable, useSyncStatus } from '@/stores/account/account';
import { signOut } from '@/stores/account/session';
import { hasUnsavedWords } from '@/stores/shell/localValues';
import { countOf } from '@/utils/format';
import Button from '../Button';
import Confirmation from './Confirmation';
import SettingRow from './SettingRow';

const ERASES = 'Erases your lists and reminders from this device';
const OUT_OF_REACH = 'The backend is out of reach: if it is gone for good, export your data first.';
const KEPT =
  'Signing out erases your lists from this device. What has not been sent stays here, readable, until you next sign in to this account.';

/** Signs out at once, or asks first if something has not been sent. */
export default function SignOutRow() {
  const pending = useSyncStatus((status) => status.pending + status.damaged.length);
  const reachable = useIsReachable();
  const [confirming, setConfirming] = useState(false);
  const { busy, attempt } = useAttempt();
  const leave = (keep: 'unsent' | 'nothing') => void attempt(keep, () => signOut(keep));
  const unsent = () =>
    pending > 0
      ? `${countOf(pending, 'change')} pending.`
      : hasUnsavedWords() && 'Some words that you typed have not been saved.';

  return (
    <>
      <SettingRow
        icon="sign-out"
        label="Sign out"
        hint={reachable ? ERASES : `${ERASES}. ${OUT_OF_REACH}`}
        busy={busy !== null}
        onPress={() => (unsent() ? setConfirming(true) : leave('unsent'))}
      />
      {confirming && (
        <Confirmation
          title="Sign out?"
          text={unsent() ? `${unsent()} ${KEPT}` : 'Everything has been sent.'}
          action="Sign out"
          hue="accent"
          busy={busy === 'unsent'}
          onConfirm={() => leave('unsent')}
          onClose={() => setConfirming(false)}
        >
          {unsent() && (
            <Button
              label="Discard unsent changes and leave"
              hue="red"
              busy={busy === 'nothing'}
              onPress={() => leave('nothing')}
            />
          )}
        </Confirmation>
      )}
    </>
  );
}
