import { useState } from 'react';
import { useSyncStatus } from '@/stores/account/account';
import { signOut } from '@/stores/account/session';
import { countOf } from '@/utils/format';
import Confirmation from './Confirmation';
import SettingRow from './SettingRow';

const KEPT = 'stays on this device, and is sent when you next sign in to this account here';

/** Signs out at once, or asks first if changes are pending. */
export default function SignOutRow() {
  const pending = useSyncStatus((status) => status.pending);
  const [confirming, setConfirming] = useState(false);

  return (
    <>
      <SettingRow
        icon="sign-out"
        label="Sign out"
        hint="Also stops reminders on this device"
        onPress={() => (pending > 0 ? setConfirming(true) : void signOut())}
      />
      {confirming && (
        <Confirmation
          title="Sign out?"
          text={`${countOf(pending, 'change')} pending. What has not been sent ${KEPT}.`}
          action="Sign out"
          onConfirm={signOut}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
