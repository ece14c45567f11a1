import GreenDaySettings from '../greenDays/GreenDaySettings';
import PermissionBanner from '../reminders/PermissionBanner';
import Screen from '../Screen';
import AccountSection from './AccountSection';
import ContextsSection from './ContextsSection';
import DataSection from './DataSection';
import DevicesSection from './DevicesSection';
import ReminderSection from './ReminderSection';
import SyncSection from './SyncSection';

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <PermissionBanner when="denied" />
      <AccountSection />
      <SyncSection />
      <ContextsSection />
      <GreenDaySettings />
      <ReminderSection />
      <DevicesSection />
      <DataSection />
    </Screen>
  );
}
