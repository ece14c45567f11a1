import { useSession } from '@/stores/account/session';
import EarlierCopyOffer from '../settings/EarlierCopyOffer';
import PasswordDialog from '../settings/PasswordDialog';

/** What the app may ask just after a sign-in, on whichever screen is open. */
export default function AccountPrompts() {
  const wantsNewPassword = useSession((session) => session.wantsNewPassword);
  return (
    <>
      <EarlierCopyOffer />
      {wantsNewPassword && (
        <PasswordDialog
          afterLink
          onClose={() => useSession.setState({ wantsNewPassword: false })}
        />
      )}
    </>
  );
}
