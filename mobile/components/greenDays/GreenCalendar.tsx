import { monthOf } from '@gtd/core/time/dates';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendarCursor } from '@/hooks/greenDays/useCalendarCursor';
import { useToday } from '@/hooks/shell/useToday';
import { useWide } from '@/hooks/shell/useWide';
import AfterFirstFrame from './AfterFirstFrame';
import DayPane from './DayPane';
import DaySheet from './DaySheet';
import MonthCard from './MonthCard';
import WeekCard from './WeekCard';
import YearCard from './YearCard';

interface CardsProps {
  today: string;
  cursor: string;
  moveCursor(date: string | null): void;
}

/** The month, the week, the year, and a day's summary: beside the month on the desktop, in a sheet on a phone. */
export default function GreenCalendar() {
  const today = useToday();
  const [cursor, moveCursor] = useCalendarCursor(today);
  return <Cards today={today} cursor={cursor} moveCursor={moveCursor} />;
}

// Apart from the cursor's hook, which reads the address and so redraws on every navigation.
const Cards = memo(function Cards({ today, cursor, moveCursor }: CardsProps) {
  const wide = useWide();
  // Null until the user turns to a day, so that an untouched summary follows today over midnight.
  const [opened, setOpened] = useState<string | null>(null);
  const [sheetOpen, setSheetOpen] = useState(false);
  const selected = opened ?? today;
  // The screen is kept, and is about today again when the user comes back to it.
  useEffect(() => () => setOpened(null), []);

  function open(date: string) {
    moveCursor(date);
    setOpened(date);
    setSheetOpen(!wide);
  }

  function backToToday() {
    moveCursor(null);
    setOpened(null);
  }

  return (
    <>
      <View style={wide && styles.columns}>
        <MonthCard
          cursor={cursor}
          selected={wide ? selected : null}
          onMove={moveCursor}
          onOpen={open}
          onToday={backToToday}
          style={wide && styles.month}
        />
        {wide && <DayPane date={selected} onUse={setOpened} />}
      </View>
      <AfterFirstFrame>
        <WeekCard date={selected} />
        <YearCard month={monthOf(cursor)} onShow={moveCursor} />
      </AfterFirstFrame>
      {sheetOpen && !wide && <DaySheet date={selected} onClose={() => setSheetOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 16 },
  month: { flexGrow: 1, flexShrink: 1, flexBasis: 330, minWidth: 0 },
});
