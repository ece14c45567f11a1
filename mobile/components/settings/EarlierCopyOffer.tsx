import type { CheckedExport } from '@gtd/core/import/readExport';
import { useEffect, useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { useAccount, useIsReachable } from '@/stores/account/account';
import {
  eraseLeftCopy,
  findEarlierCopy,
  readLeftCopy,
  retireLeftCopy,
} from '@/stores/account/leftCopies';
import type { StoredCopy } from '@/stores/account/leftCopies';
import Banner from '../Banner';
import Button from '../Button';
import Confirmation from './Confirmation';
import ImportDialog from './ImportDialog';

const OFFER = 'This device still holds the lists of an earlier account at this address.';

/** Offers to import the copy of an account that the backend has lost, as after a restore. */
export default function EarlierCopyOffer() {
  const account = useAccount();
  const reachable = useIsReachable();
  const [copy, setCopy] = useState<StoredCopy | null>(null);
  const [opened, setOpened] = useState<CheckedExport | null>(null);
  const [erasing, setErasing] = useState(false);
  const { busy, refusal, attempt } = useAttempt();

  useEffect(() => {
    // A copy that can't be read stays as it is, and is tried again at the next start.
    if (reachable) findEarlierCopy(account).then(setCopy, () => undefined);
  }, [account, reachable]);

  async function erase() {
    if (copy) await eraseLeftCopy(copy);
    setCopy(null);
    setErasing(false);
  }

  async function retire() {
    if (copy) await retireLeftCopy(account, copy);
    setCopy(null);
  }

  return (
    <>
      {copy && (
        <Banner
          flush
          hue={refusal ? 'red' : 'accent'}
          icon="history"
          text={refusal?.message ?? OFFER}
        >
          <Button
            look="plain"
            label="Bring them in"
            busy={busy === 'open'}
            onPress={() =>
              attempt('open', async () => setOpened(await readLeftCopy(account, copy)))
            }
          />
          <Button look="plain" label="Erase them" onPress={() => setErasing(true)} />
        </Banner>
      )}
      {opened && <ImportDialog file={opened} onImported={retire} onClose={() => setOpened(null)} />}
      {erasing && (
        <Confirmation
          title="Erase the earlier lists?"
          text="This may be their only copy. It can't be undone."
          action="Erase"
          busy={busy === 'erase'}
          onConfirm={() => attempt('erase', erase)}
          onClose={() => setErasing(false)}
        />
      )}
    </>
  );
}
