import { addDaysTo } from '@gtd/core/time/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { useWide } from '@/hooks/shell/useWide';
import { formatMinutes } from '@/utils/duration';
import AppText from '../AppText';
import Fact from '../Fact';
import Section from '../Section';
import Tappable from '../Tappable';
import DayCell from './DayCell';
import DaySheet from './DaySheet';
import DaySwitch from './DaySwitch';
import TodayMark from './TodayMark';
import WeekdayNames from './WeekdayNames';
import { todayHeadline, todayProgress } from './words';

/** Green Days on the Today screen: the switch, the progress, the streak, the work time and, where there is room, the week. */
export default function GreenDayCard() {
  const wide = useWide();
  const [opened, setOpened] = useState<string | null>(null);
  const { day, streak } = useLedger((ledger) => ({
    day: ledger.day(ledger.today),
    streak: ledger.streaks().current,
  }));
  const week = Array.from({ length: 7 }, (_, column) => addDaysTo(day.date, column - 6));

  return (
    <Section style={!wide && styles.compact}>
      <DaySwitch day={day} followsToday>
        <Tappable
          accessibilityHint="Opens today's summary"
          onPress={() => setOpened(day.date)}
          style={styles.summary}
        >
          <TodayMark day={day} size={wide ? 52 : 40} />
          <View style={styles.grow} aria-live="polite">
            <AppText variant="strong">{todayHeadline(day)}</AppText>
            <AppText variant="small" color="secondary">
              {todayProgress(day)}
            </AppText>
          </View>
        </Tappable>
      </DaySwitch>

      {wide && (
        <View role="group" aria-label="Last seven days" style={styles.week}>
          <WeekdayNames from={addDaysTo(day.date, -6)} />
          <View style={styles.days}>
            {week.map((date, column) => (
              <View key={date} style={styles.grow}>
                <DayCell
                  date={date}
                  hasLeft={column > 0}
                  hasRight={column < 6}
                  onPress={() => setOpened(date)}
                />
              </View>
            ))}
          </View>
        </View>
      )}

      <View style={styles.facts}>
        <View role="group" accessible aria-label={`Current streak: ${streak}`}>
          <Fact
            icon="leaf"
            text={streak > 0 ? `${streak.toLocaleString()}-day streak` : 'No streak yet'}
            hue={streak > 0 ? 'green' : undefined}
          />
        </View>
        <Fact icon="clock-o" text={`Work time: ${formatMinutes(day.minutes)}`} />
      </View>
      {opened && <DaySheet date={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: 12, paddingVertical: 8, gap: 4 },
  summary: {
    flex: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: 8,
  },
  grow: { flex: 1 },
  week: { marginHorizontal: -8 },
  days: { flexDirection: 'row' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
});
