import { addTime, suggestTimes, type SessionTimes } from '@gtd/core/workSessions/edits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { commit, ruleInput } from '@/stores/editing/edits';
import ActionPicker from './ActionPicker';
import TimesForm from './TimesForm';

interface AddTimeFormProps {
  date: string;
  onDone(): void;
}

/** Records work that was done on a day without the timer. */
export default function AddTimeForm({ date, onDone }: AddTimeFormProps) {
  const ledger = useLedger((whole) => whole);
  const [times] = useState(() => suggestTimes(ledger, date, ruleInput().now));
  const [itemId, setItemId] = useState<string | null>(null);

  function save({ startedAt, endedAt }: Partial<SessionTimes>) {
    const chosen = { startedAt: startedAt ?? times.startedAt, endedAt: endedAt ?? times.endedAt };
    return commit((input) => addTime(input, itemId, chosen), { undo: 'Time added' });
  }

  return (
    <View role="group" aria-label="Add time" style={styles.form}>
      <ActionPicker date={date} value={itemId} onChange={setItemId} />
      <TimesForm
        times={times}
        saveLabel="Save"
        save={save}
        wayOut={{ label: 'Cancel', run: onDone }}
        onSaved={onDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingTop: 8 },
});
