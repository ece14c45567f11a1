import { addDaysTo, addMonthsTo, columnOf, monthOf } from '@gtd/core/time/dates';
import { createContext, use, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { useWeekStart } from '@/hooks/greenDays/useGreenDays';
import { useWide } from '@/hooks/shell/useWide';
import DayCell, { DAY_SIZE } from './DayCell';
import WeekdayNames from './WeekdayNames';

interface MonthGridProps {
  /** The date that the keyboard is on. Its month is the one shown. */
  cursor: string;
  selected: string | null;
  onMove(date: string): void;
  onOpen(date: string): void;
}

interface Grid extends MonthGridProps {
  weekStart: number;
  daySize: number;
  /** Set while the cursor's cell is yet to take the focus. */
  wantsFocus: RefObject<boolean>;
}

// The calendar makes the cells, so this is the one way to hand them the grid's state.
const GridContext = createContext<Grid | null>(null);

const THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {} },
};

const NoHeader = () => null;

function GridDay({ date: data }: { date?: DateData }) {
  const grid = use(GridContext);
  const wide = useWide();
  const cell = useRef<View>(null);
  const date = data?.dateString;
  const isCursor = date === grid?.cursor;
  const wantsFocus = grid?.wantsFocus;

  useLayoutEffect(() => {
    if (!isCursor || !wantsFocus?.current) return;
    wantsFocus.current = false;
    cell.current?.focus();
  }, [isCursor, wantsFocus]);

  if (!grid || !date) return null;
  const column = columnOf(date, grid.weekStart);
  const moveTo = (to: string) => () => grid.onMove(to);
  return (
    <DayCell
      ref={cell}
      date={date}
      size={grid.daySize}
      selected={date === grid.selected}
      hasLeft={column > 0 && date !== monthOf(date)}
      hasRight={column < 6 && monthOf(addDaysTo(date, 1)) === monthOf(date)}
      style={wide && styles.roomy}
      tabIndex={isCursor ? 0 : -1}
      onPress={() => grid.onOpen(date)}
      keys={{
        ArrowLeft: moveTo(addDaysTo(date, -1)),
        ArrowRight: moveTo(addDaysTo(date, 1)),
        ArrowUp: moveTo(addDaysTo(date, -7)),
        ArrowDown: moveTo(addDaysTo(date, 7)),
        PageUp: () => grid.onMove(addMonthsTo(date, -1)),
        PageDown: () => grid.onMove(addMonthsTo(date, 1)),
      }}
    />
  );
}

/** A month of days. It is one tab stop; the arrow and page keys move within it. */
export default function MonthGrid(props: MonthGridProps) {
  const weekStart = useWeekStart();
  const [daySize, setDaySize] = useState(DAY_SIZE);
  const wantsFocus = useRef(false);
  const month = monthOf(props.cursor);

  function onMove(date: string) {
    wantsFocus.current = true;
    props.onMove(date);
  }

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setDaySize(Math.min(DAY_SIZE, Math.floor(nativeEvent.layout.width / 7)))
      }
    >
      <WeekdayNames from={addDaysTo(month, -columnOf(month, weekStart))} />
      <GridContext value={{ ...props, onMove, weekStart, daySize, wantsFocus }}>
        <Calendar
          key={month}
          current={month}
          firstDay={weekStart}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={GridDay}
          theme={THEME}
        />
      </GridContext>
    </View>
  );
}

const styles = StyleSheet.create({
  roomy: { height: 64 },
});
