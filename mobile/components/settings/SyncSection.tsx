import { LIMITS } from '@gtd/core/limits';
import { describeSubject } from '@gtd/core/notices/describe';
import { View } from 'react-native';
import { useWording } from '@/hooks/sync/useWording';
import { useAccount, useSyncStatus } from '@/stores/account/account';
import { retryEntry } from '@/stores/sync/failedEntries';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Section from '../Section';
import DamagedChange from './DamagedChange';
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
  const { link, pending, failed, awaitingUpdate, damaged, lastSyncAt } = useSyncStatus(
    (all) => all,
  );
  const { moment } = useWording();
  const stuck = [...failed, ...awaitingUpdate];
  const retryAll = () => stuck.forEach(({ entryId }) => void retryEntry(entryId));
  const failures = `${countOf(failed.length, 'change')} failed after ${LIMITS.attempts} attempts.`;

  return (
    <Section title="Sync status" icon="refresh">
      <SettingValue label="Connection" value={LINKS[link]} />
      <SettingValue label="Last synced" value={lastSyncAt ? moment(lastSyncAt) : 'Not yet'} />
      <SettingValue
        label="Waiting to be sent"
        value={pending ? countOf(pending, 'change') : 'Nothing'}
      />
      {pending > 0 && <WaitingRecords count={pending} />}
      {damaged.map((value) => (
        <DamagedChange key={value.number} value={value} />
      ))}
      {failed.length > 0 && (
        <Banner
          hue="red"
          icon="exclamation-triangle"
          text={`${failures} This device keeps your text.`}
        />
      )}
      {stuck.length > 1 && <Button label="Retry all" onPress={retryAll} />}
      {stuck.slice(0, SHOWN).map((entry) => (
        <FailedChange key={entry.entryId} entry={entry} />
      ))}
      <Rest count={stuck.length} />
    </Section>
  );
}

function WaitingRecords({ count }: { count: number }) {
  const wording = useWording();
  const waiting = useAccount().engine.waiting(SHOWN);
  return (
    <View role="list" aria-label="Waiting changes">
      {waiting.map(({ entity, record }) => {
        const { kind, name } = describeSubject(entity, { ...record }, wording);
        return (
          <AppText key={entity + record.id} role="listitem" variant="small" numberOfLines={1}>
            {`${record.deleted ? `${kind}, deleted` : kind}: ${name}`}
          </AppText>
        );
      })}
      <Rest count={count} />
    </View>
  );
}

function Rest({ count }: { count: number }) {
  if (count <= SHOWN) return null;
  return (
    <AppText variant="small" color="secondary">
      And {countOf(count - SHOWN, 'more change')}.
    </AppText>
  );
}
