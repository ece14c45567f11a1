import { correctSession, deleteSession } from '@gtd/core/workSessions/edits';
import type { WorkSession } from '@gtd/core/records/types';
import { countedEnd } from '@gtd/core/workSessions/sessions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { act, commit, saveErrorText } from '@/stores/editing/edits';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import DateField from '../DateField';

interface SessionFormProps {
  session: WorkSession;
  /** The end to show for a session that has none. */
  until: string;
  saveLabel: string;
  onDone(): void;
}

/** A session's start and end, to correct or confirm, and the way to delete it. */
export default function SessionForm({ session, until, saveLabel, onDone }: SessionFormProps) {
  const [picked, setPicked] = useState({});
  const [error, setError] = useState<string | null>(null);
  const endedAt = new Date(countedEnd(session, until)).toISOString();
  const times = { startedAt: session.startedAt, endedAt, ...picked };

  const pick = (name: keyof typeof times) => (at: string | null) => {
    setPicked({ ...picked, [name]: at });
    setError(null);
  };

  function save() {
    commit((input) => correctSession(input, session.id, times)).then(onDone, (refusal) =>
      setError(saveErrorText(refusal)),
    );
  }

  function remove() {
    void act((input) => deleteSession(input, session.id), { undo: 'Work session deleted' });
  }

  return (
    <View style={styles.form}>
      <DateField
        withTime
        required
        label="Start"
        value={times.startedAt}
        onChange={pick('startedAt')}
      />
      <DateField
        withTime
        required
        label="End"
        value={times.endedAt}
        onChange={pick('endedAt')}
        error={error}
      />
      <ButtonRow>
        <Button hue="red" label="Delete session" onPress={remove} />
        <Button look="filled" label={saveLabel} onPress={save} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingBottom: 8 },
});
