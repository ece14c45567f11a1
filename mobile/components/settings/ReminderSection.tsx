import { updateRecord } from '@gtd/core/records/edits';
import { useUser } from '@/hooks/records/useRecords';
import { act } from '@/stores/editing/edits';
import AppText from '../AppText';
import ExactAlarmsOffer from '../reminders/ExactAlarmsOffer';
import PermissionBanner from '../reminders/PermissionBanner';
import ReminderOffsetPicker from '../reminders/ReminderOffsetPicker';
import Section from '../Section';

/** The default reminder, and whether this device may notify. */
export default function ReminderSection() {
  const { id, defaultReminderMin } = useUser();
  const change = (minutes: number | null) =>
    void act(() => [updateRecord('user', id, { defaultReminderMin: minutes })]);

  return (
    <Section title="Reminders" icon="bell">
      <PermissionBanner when="askable" />
      <ReminderOffsetPicker label="Default reminder" value={defaultReminderMin} onChange={change} />
      <AppText variant="small" color="secondary">
        New appointments start with it. An action offers it, counted from 9:00 on its due date.
      </AppText>
      <ExactAlarmsOffer />
    </Section>
  );
}
