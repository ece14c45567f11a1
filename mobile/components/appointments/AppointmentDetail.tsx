import { updateRecord, type Patch } from '@gtd/core/records/edits';
import { lineOrNull } from '@gtd/core/records/fields';
import { View } from 'react-native';
import { useEditedRecord } from '@/hooks/editing/useEditedRecord';
import { closeDetail } from '@/stores/shell/detail';
import { trashEdited, unlessDeleted } from '@/stores/editing/editedRecord';
import { act, commit } from '@/stores/editing/edits';
import AutosaveField from '../AutosaveField';
import Button from '../Button';
import ElsewhereNote from '../ElsewhereNote';
import GoneDetail from '../lists/GoneDetail';
import Links from '../notes/Links';
import NotesField from '../notes/NotesField';
import NoticeMark from '../notices/NoticeMark';
import Panel from '../Panel';
import ReminderOffsetPicker from '../reminders/ReminderOffsetPicker';
import StartAndEnd from './StartAndEnd';

interface AppointmentDetailProps {
  id: string;
}

/** The editor of a saved appointment. It saves as you go. */
export default function AppointmentDetail({ id }: AppointmentDetailProps) {
  const { record: appointment, elsewhere } = useEditedRecord('appointment', id);
  if (!appointment) return <GoneDetail entity="appointment" id={id} />;

  const change = (patch: Patch<'appointment'>) =>
    unlessDeleted('appointment', id, () => [updateRecord('appointment', id, patch)]);
  const target = { entity: 'appointment', id } as const;
  return (
    <Panel
      title="Appointment"
      onClose={closeDetail}
      footer={elsewhere && <ElsewhereNote {...target} happened={elsewhere} />}
    >
      <View>
        <NoticeMark {...target} />
        <AutosaveField
          {...target}
          field="title"
          label="Title"
          placeholder="Title"
          bare
          heading
          wraps
        />
        <NotesField {...target} />
        <Links texts={[appointment.title, appointment.location, appointment.notes]} />
      </View>
      <StartAndEnd value={appointment} onChange={(times) => commit(change(times))} />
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
        onChange={(reminderOffsetMin) => void act(change({ reminderOffsetMin }))}
      />
      {!appointment.deleted && (
        <Button label="Delete" hue="red" icon="trash-o" onPress={() => trashEdited(target)} />
      )}
    </Panel>
  );
}
