import { setDayNote } from '@gtd/core/greenDays/edits';
import { dayRecordId } from '@gtd/core/records/derivedIds';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { useUser } from '@/hooks/records/useRecords';
import { countOf, formatTime } from '@/utils/format';
import AppText from '../AppText';
import AutosaveField from '../AutosaveField';
import Button from '../Button';
import Icon from '../Icon';
import NoticeMark from '../notices/NoticeMark';
import DaySwitch from './DaySwitch';
import DayWork from './DayWork';
import RestDayControls from './RestDayControls';
import { explainDay } from './words';

interface DaySummaryProps {
  date: string;
}

const FIRST_SHOWN = 6;

/** One day: its switches, the reason for its colour, what was finished, the work, and the note. */
export default function DaySummary({ date }: DaySummaryProps) {
  const user = useUser();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { day, isToday, hasBegun, history } = useLedger((ledger) => ({
    day: ledger.day(date),
    isToday: date === ledger.today,
    hasBegun: date <= ledger.lastDate,
    history: ledger.history,
  }));
  const completions = useLedger((ledger) => ledger.completionsOn(date));
  const recordId = day.record?.id ?? dayRecordId(user.id, date);

  return (
    <>
      <NoticeMark entity="dayRecord" id={recordId} />
      {hasBegun && (
        <DaySwitch day={day}>
          <View style={styles.grow}>
            <AppText variant="strong">Green Day</AppText>
            <AppText variant="small" color="secondary">
              {explainDay(day, isToday)}
            </AppText>
          </View>
        </DaySwitch>
      )}
      <RestDayControls day={day} />

      {hasBegun && (
        <>
          <View style={styles.part}>
            <AppText variant="label" color="secondary">
              {countOf(day.actions, 'action')} completed
            </AppText>
            {completions.slice(0, shown).map(({ id, title, completedAt }) => (
              <View key={id} style={styles.completion}>
                <Icon name="check-circle" size={16} color="greenText" />
                <AppText
                  variant="small"
                  color={title ? 'text' : 'secondary'}
                  numberOfLines={2}
                  style={styles.grow}
                >
                  {title ?? 'A deleted action'}
                </AppText>
                <AppText variant="caption" color="secondary">
                  {formatTime(completedAt, history.zoneAt(Date.parse(completedAt)))}
                </AppText>
              </View>
            ))}
            {completions.length > shown && (
              <Button
                look="plain"
                label={`Show ${Math.min(100, completions.length - shown)} more`}
                onPress={() => setShown(shown + 100)}
              />
            )}
          </View>

          <DayWork date={date} />
        </>
      )}

      <AutosaveField
        entity="dayRecord"
        id={recordId}
        field="note"
        label="Note"
        placeholder={hasBegun ? 'How did the day go?' : 'What is planned?'}
        multiline
        write={(input, text, basedOn) => setDayNote(input, date, text, basedOn)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  part: { gap: 8 },
  completion: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
