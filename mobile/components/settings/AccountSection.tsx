import type { Region } from '@gtd/core/records/types';
import { useUser } from '@/hooks/records/useRecords';
import { useSession } from '@/stores/account/session';
import NoticeMark from '../notices/NoticeMark';
import Section from '../Section';
import SettingValue from './SettingValue';

const REGIONS: Record<Region, string> = { eu: 'EU', na: 'North America', custom: 'Custom' };

/** Who is signed in, and where their data lives. */
export default function AccountSection() {
  const user = useUser();
  const backend = useSession((session) => session.backend);
  return (
    <Section title="Account" icon="user">
      <NoticeMark entity="user" id={user.id} />
      <SettingValue label="E-mail" value={user.email} />
      <SettingValue label="Backend" value={backend?.url ?? ''} />
      <SettingValue label="Region" value={REGIONS[backend?.region ?? user.region]} />
    </Section>
  );
}
