import type { Region } from '@gtd/core/records/types';
import { useState } from 'react';
import { useUser } from '@/hooks/records/useRecords';
import { useSession } from '@/stores/account/session';
import NoticeMark from '../notices/NoticeMark';
import Section from '../Section';
import PasswordDialog from './PasswordDialog';
import SettingRow from './SettingRow';
import SettingValue from './SettingValue';

const REGIONS: Record<Region, string> = { eu: 'EU', na: 'North America', custom: 'Custom' };

/** Who is signed in, and where their data lives. */
export default function AccountSection() {
  const user = useUser();
  const backend = useSession((session) => session.backend);
  const [changing, setChanging] = useState(false);
  return (
    <Section title="Account" icon="user">
      <NoticeMark entity="user" id={user.id} />
      <SettingValue label="E-mail" value={user.email} />
      <SettingValue label="Backend" value={backend?.url ?? ''} />
      <SettingValue label="Region" value={REGIONS[backend?.region ?? user.region]} />
      <SettingRow
        icon="key"
        label="Change password"
        hint="Also signs out your other devices"
        onPress={() => setChanging(true)}
      />
      {changing && <PasswordDialog onClose={() => setChanging(false)} />}
    </Section>
  );
}
