import { datesOf } from '@gtd/core/appointments/agenda';
import { newAppointment, type AppointmentDraft } from '@gtd/core/appointments/appointments';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubmit } from '@/hooks/editing/useSubmit';
import { useSaveKeys } from '@/hooks/keys/useSaveKeys';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { dropDraft, keepDraft, openDraft } from '@/stores/lists/appointmentDraft';
import { commit } from '@/stores/editing/edits';
import { messageAt, refusalOf, type Refusal } from '@/stores/editing/refusal';
import { dropValues } from '@/stores/editing/typedValue';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ErrorBanner from '../ErrorBanner';
import Panel from '../Panel';
import Sheet from '../Sheet';
import TextField from '../TextField';
import AppointmentTimeFields from './AppointmentTimeFields';

interface NewAppointmentSheetProps {
  onClose(): void;
  /** Told which list the new appointment is in. */
  onSaved(span: 'upcoming' | 'past'): void;
}

/** The editor of a new appointment. Closing it keeps what was typed; only Discard drops it. */
export default function NewAppointmentSheet(props: NewAppointmentSheetProps) {
  return (
    <Sheet label="New appointment" onClose={props.onClose}>
      <Form {...props} />
    </Sheet>
  );
}

function Form({ onClose, onSaved }: NewAppointmentSheetProps) {
  const zone = useZone();
  const today = useToday();
  const [draft, setDraft] = useState(openDraft);
  const [error, setError] = useState<Refusal | null>(null);
  const saving = useRef(false);

  function change(fields: Partial<AppointmentDraft>) {
    const changed = { ...draft, ...fields };
    setDraft(changed);
    keepDraft(changed);
    setError(null);
  }

  function discard() {
    dropValues();
    dropDraft();
    onClose();
  }

  async function save() {
    if (saving.current) return;
    saving.current = true;
    try {
      await commit((input) => newAppointment(input, draft));
      onSaved(datesOf(draft, zone).last < today ? 'past' : 'upcoming');
      discard();
    } catch (refusal) {
      setError(refusalOf(refusal));
      saving.current = false;
    }
  }

  const onSave = useSubmit(save);
  const saveKeys = useSaveKeys(onSave);

  // The field at fault may have scrolled out of view.
  const notSaved = error?.field ? 'Not saved. Check the marked field.' : error?.message;
  const footer = (
    <>
      <ErrorBanner text={notSaved} />
      <ButtonRow>
        <Button label="Discard" look="plain" onPress={discard} />
        <Button label="Save" look="filled" onPress={onSave} />
      </ButtonRow>
    </>
  );

  return (
    <View style={styles.form} {...saveKeys}>
      <Panel title="New appointment" onClose={onClose} footer={footer}>
        <TextField
          label="Title"
          wraps
          autoFocus
          value={draft.title}
          error={messageAt(error, 'title')}
          onChangeText={(title) => change({ title })}
        />
        <AppointmentTimeFields value={draft} onChange={change} onSubmit={onSave} error={error} />
        <TextField
          label="Notes"
          multiline
          value={draft.notes}
          error={messageAt(error, 'notes')}
          onChangeText={(notes) => change({ notes })}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexShrink: 1 },
});
