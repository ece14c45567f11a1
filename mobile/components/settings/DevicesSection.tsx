import type { ListedSession } from '@gtd/core/wire/accounts';
import { useEffect, useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { fetchSessions, signOutOthers, useCutOffs } from '@/stores/account/access';
import { useIsReachable } from '@/stores/account/account';
import { refusalOf } from '@/stores/editing/refusal';
import { formatMoment } from '@/utils/format';
import AppText from '../AppText';
import ErrorBanner from '../ErrorBanner';
import Section from '../Section';
import Confirmation from './Confirmation';
import SettingRow from './SettingRow';
import SettingValue from './SettingValue';

const PLATFORMS: Record<string, string> = {
  ios: 'iPhone or iPad',
  android: 'Android',
  desktop: 'Browser',
};

/** Where the account is signed in, and the way to cut off a device that was lost. */
export default function DevicesSection() {
  const [zone, today] = [useZone(), useToday()];
  const reachable = useIsReachable();
  const cutOffs = useCutOffs();
  const [sessions, setSessions] = useState<ListedSession[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  const [confirming, setConfirming] = useState(false);
  const { busy, refusal, attempt } = useAttempt();

  useEffect(() => {
    if (!reachable) return;
    let wanted = true;
    fetchSessions().then(
      (found) => wanted && (setSessions(found), setProblem(null)),
      (error: unknown) => wanted && setProblem(refusalOf(error).message),
    );
    return () => void (wanted = false);
  }, [reachable, cutOffs]);

  const note = reachable ? (problem ?? 'Loading…') : 'The list shows once you are online.';
  return (
    <Section title="Signed-in devices" icon="laptop">
      {sessions.map(({ id, platform, lastSeenAt, current }) => (
        <SettingValue
          key={id}
          label={PLATFORMS[platform ?? ''] ?? 'Unknown device'}
          value={current ? 'This device' : `Last seen: ${formatMoment(lastSeenAt, zone, today)}`}
        />
      ))}
      {sessions.length === 0 && <AppText color="secondary">{note}</AppText>}
      <SettingRow
        icon="ban"
        label="Sign out other devices"
        hint="For one that was lost, or left signed in"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <Confirmation
          title="Sign out other devices?"
          text="Each stops syncing at once, and erases its copy of your lists when it next connects. Changes that it has not sent are kept for its next sign-in."
          action="Sign them out"
          busy={busy !== null}
          onConfirm={() =>
            attempt('others', () => signOutOthers().then(() => setConfirming(false)))
          }
          onClose={() => setConfirming(false)}
        >
          <ErrorBanner text={refusal?.message} />
        </Confirmation>
      )}
    </Section>
  );
}
