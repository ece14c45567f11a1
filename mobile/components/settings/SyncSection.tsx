import { LIMITS } from '@gtd/core/limits';
import { useSyncStatus } from '@/stores/account/account';
import { retryEntry } from '@/stores/sync/failedEntries';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Section from '../Section';
import FailedChange from './FailedChange';
import SettingValue from './SettingValue';

const SHOWN = 20;

const LINKS = {
  live: 'Live',
  polling: 'Checking every second',
  connecting: 'Connecting',
  offline: 'No connection',
};

/** The link to the backend, what waits to be sent, and what could not be. */
export default function SyncSection() {
  const { link, pending, failed } = useSyncStatus((status) => status);
  const retryAll = () => failed.forEach(({ entryId }) => void retryEntry(entryId));
  const failures = `${countOf(failed.length, 'change')} failed after ${LIMITS.attempts} attempts.`;

  return (
    <Section title="Sync status" icon="refresh">
      <SettingValue label="Connection" value={LINKS[link]} />
      <SettingValue
        label="Waiting to be sent"
        value={pending ? countOf(pending, 'change') : 'Nothing'}
      />
      {failed.length > 0 && (
        <Banner
          hue="red"
          icon="exclamation-triangle"
          text={`${failures} This device keeps your text.`}
        />
      )}
      {failed.length > 1 && <Button label="Retry all" onPress={retryAll} />}
      {failed.slice(0, SHOWN).map((entry) => (
        <FailedChange key={entry.entryId} entry={entry} />
      ))}
      {failed.length > SHOWN && (
        <AppText variant="small" color="secondary">
          And {countOf(failed.length - SHOWN, 'more change')}.
        </AppText>
      )}
    </Section>
  );
}
