import { monthOf } from '@gtd/core/time/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { useWide } from '@/hooks/shell/useWide';
import DayPane from './DayPane';
import DaySheet from './DaySheet';
import MonthCard from './MonthCard';
import YearCard from './YearCard';

/** The month, the year, and a day's summary: beside the month on the desktop, in a sheet on a phone. */
export default function GreenCalendar() {
  const wide = useWide();
  const { today, lastDate } = useLedger(({ today, lastDate }) => ({ today, lastDate }));
  // Null until the user moves, so that an untouched calendar follows today over midnight.
  const [moved, setMoved] = useState<string | null>(null);
  const [opened, setOpened] = useState<string | null>(null);
  const [sheetOpen, setSheetOpen] = useState(false);
  const cursor = moved === null || moved > lastDate ? today : moved;

  const selected = opened ?? today;

  function open(date: string) {
    setMoved(date);
    setOpened(date);
    setSheetOpen(!wide);
  }

  return (
    <>
      <View style={wide && styles.columns}>
        <MonthCard
          cursor={cursor}
          selected={wide ? selected : null}
          onMove={setMoved}
          onOpen={open}
          style={wide && styles.month}
        />
        {wide && <DayPane date={selected} />}
      </View>
      <YearCard month={monthOf(cursor)} onShow={setMoved} />
      {sheetOpen && !wide && <DaySheet date={selected} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  month: { flexGrow: 1, flexBasis: 330 },
});
