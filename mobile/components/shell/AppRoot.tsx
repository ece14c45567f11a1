import { Slot } from 'expo-router';
import { useStartup } from '@/hooks/shell/useStartup';
import { reloadSession, switchSession, useSession } from '@/stores/account/session';
import { SheetOutlet } from '../SheetWindow';
import Themed from './Themed';
import Trouble from './Trouble';

/** Leaves the account's storage as it is. If even this can't be written, the trouble shows again. */
const leaveUnreadable = () => switchSession({ backend: null, signedIn: null }).catch(reloadSession);

/** What stands above every route: start-up, and what may go wrong with it. */
export default function AppRoot() {
  const started = useStartup();
  const unreadable = useSession(({ phase }) => phase === 'unreadable');
  const keptWaiting = useSession(({ phase, keptWaiting }) => phase === 'starting' && keptWaiting);

  return (
    <Themed>
      {unreadable && (
        <Trouble
          title="Your lists could not be opened"
          hint="This device's storage could not be read, or a newer version of the app wrote it. Nothing has been erased."
          onRetry={() => void reloadSession()}
          onSignOut={() => void leaveUnreadable()}
        />
      )}
      {keptWaiting && (
        <Trouble
          title="Your lists are open in another tab"
          hint="That tab is not answering. Turn to it or close it, and they will open here."
          onRetry={() => void reloadSession()}
        />
      )}
      {started && !unreadable && <Slot />}
      <SheetOutlet />
    </Themed>
  );
}
