import type { Times } from '@gtd/core/appointments/appointments';
import { updateRecord } from '@gtd/core/records/edits';
import { lineOrNull } from '@gtd/core/records/fields';
import { useState } from 'react';
import { useRecord } from '@/hooks/records/useRecords';
import { closeDetail } from '@/stores/shell/detail';
import { act, commit, saveErrorText } from '@/stores/editing/edits';
import { moveToTrash } from '@/stores/lists/trash';
import AutosaveField from '../AutosaveField';
import Button from '../Button';
import GoneDetail from '../lists/GoneDetail';
import NoticeMark from '../notices/NoticeMark';
import Panel from '../Panel';
import ReminderOffsetPicker from '../reminders/ReminderOffsetPicker';
import StartAndEnd from './StartAndEnd';

interface AppointmentDetailProps {
  id: string;
}

/** The editor of a saved appointment. It saves as you go. */
export default function AppointmentDetail({ id }: AppointmentDetailProps) {
  const appointment = useRecord('appointment', id);
  // Times that could not be saved stay on screen, beside the reason, until they are put right.
  const [refused, setRefused] = useState<{ times: Times; error: string } | null>(null);
  if (!appointment) return <GoneDetail entity="appointment" id={id} />;

  async function move(times: Times) {
    setRefused(null);
    try {
      await commit(() => [updateRecord('appointment', id, times)]);
    } catch (error) {
      setRefused({ times, error: saveErrorText(error) });
    }
  }

  const target = { entity: 'appointment', id } as const;
  return (
    <Panel title="Appointment" onClose={closeDetail}>
      <NoticeMark {...target} />
      <AutosaveField {...target} field="title" label="Title" wraps />
      <StartAndEnd value={refused?.times ?? appointment} error={refused?.error} onChange={move} />
      <AutosaveField
        {...target}
        field="location"
        label="Location"
        write={(_input, typed, basedOn) => [
          updateRecord('appointment', id, { location: lineOrNull(typed) }, basedOn),
        ]}
      />
      <ReminderOffsetPicker
        value={appointment.reminderOffsetMin}
        onChange={(reminderOffsetMin) =>
          void act(() => [updateRecord('appointment', id, { reminderOffsetMin })])
        }
      />
      <AutosaveField {...target} field="notes" label="Notes" multiline />
      <Button
        label="Delete"
        hue="red"
        icon="trash-o"
        onPress={() => moveToTrash('appointment', id)}
      />
    </Panel>
  );
}
