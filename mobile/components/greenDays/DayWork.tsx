import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import AddTimeForm from '../work/AddTimeForm';
import SessionRow from '../work/SessionRow';

interface DayWorkProps {
  date: string;
}

/** A day's work sessions under their total, and the way to add one. */
export default function DayWork({ date }: DayWorkProps) {
  const [adding, setAdding] = useState(false);
  // A day is a new object whenever anything on it has changed, its sessions included.
  const { ledger, day } = useLedger((ledger) => ({ ledger, day: ledger.day(date) }));
  const spans = ledger.workOn(date);

  return (
    <View>
      <View style={styles.head}>
        <AppText variant="label" color="secondary">
          {countOf(day.minutes, 'minute')} of work
        </AppText>
        <Button
          look="plain"
          icon={adding ? 'chevron-up' : 'plus'}
          label="Add time"
          aria-expanded={adding}
          style={styles.add}
          onPress={() => setAdding(!adding)}
        />
      </View>
      {adding && <AddTimeForm date={date} onDone={() => setAdding(false)} />}
      {spans.map((span, at) => (
        <SessionRow
          // Only a change of zone gives one session two parts on one day.
          key={spans.findIndex(({ id }) => id === span.id) === at ? span.id : span.id + span.start}
          span={span}
          zone={ledger.history.zoneAt(Date.parse(span.session.startedAt))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -8,
  },
  add: { paddingHorizontal: 0 },
});
