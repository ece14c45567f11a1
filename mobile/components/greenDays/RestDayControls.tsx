import { setRestDays } from '@gtd/core/greenDays/edits';
import type { Day } from '@gtd/core/greenDays/judgeDay';
import { addDaysTo } from '@gtd/core/time/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubmit } from '@/hooks/editing/useSubmit';
import { useToday } from '@/hooks/shell/useToday';
import { act, commit, saveErrorText } from '@/stores/editing/edits';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import DateField from '../DateField';
import Toggle from '../Toggle';
import { dateRange } from './words';

interface RestDayControlsProps {
  day: Day;
}

/** A day's Rest day switch, and the way to mark a whole holiday from it. */
export default function RestDayControls({ day: { date, rest } }: RestDayControlsProps) {
  const [ranging, setRanging] = useState(false);
  return (
    <View>
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText variant="strong">Rest day</AppText>
          <AppText variant="small" color="secondary">
            A day off that keeps your streak.
          </AppText>
        </View>
        <Toggle
          label="Rest day"
          on={rest}
          onPress={() => void act((input) => setRestDays(input, date, date, !rest))}
        />
      </View>
      <Button
        look="plain"
        icon={ranging ? 'chevron-up' : 'calendar'}
        label="Mark a holiday"
        aria-expanded={ranging}
        style={styles.opener}
        onPress={() => setRanging(!ranging)}
      />
      {ranging && <HolidayForm date={date} onDone={() => setRanging(false)} />}
    </View>
  );
}

function HolidayForm({ date, onDone }: { date: string; onDone(): void }) {
  const today = useToday();
  const [first, setFirst] = useState(date);
  const [chosenLast, setLast] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const last = chosenLast ?? addDaysTo(first, 6);

  function save(rest: boolean) {
    const undo = `${rest ? 'Rest days' : 'No rest days'}: ${dateRange(first, last, today)}`;
    commit((input) => setRestDays(input, first, last, rest), { undo }).then(onDone, (refusal) =>
      setError(saveErrorText(refusal)),
    );
  }
  const mark = useSubmit(() => save(true));
  const clear = useSubmit(() => save(false));

  const pick = (set: (date: string) => void) => (picked: string | null) => {
    if (picked) set(picked);
    setError(null);
  };

  return (
    <View style={styles.form}>
      <DateField required label="First day" value={first} onChange={pick(setFirst)} />
      <DateField required label="Last day" value={last} onChange={pick(setLast)} error={error} />
      <ButtonRow>
        <Button label="Unmark days" onPress={clear} />
        <Button look="filled" label="Mark rest days" onPress={mark} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, minWidth: 0 },
  opener: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -8 },
  form: { gap: 12, paddingTop: 12 },
});
