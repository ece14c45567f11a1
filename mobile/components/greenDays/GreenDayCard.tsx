import { addDaysTo } from '@gtd/core/time/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { formatMinutes } from '@/utils/duration';
import AppText from '../AppText';
import Fact from '../Fact';
import Section from '../Section';
import DayCell from './DayCell';
import DaySheet from './DaySheet';
import DaySwitch from './DaySwitch';
import TodayMark from './TodayMark';
import WeekdayNames from './WeekdayNames';
import { progressText } from './words';

/** Green Days on the Today screen: the switch, the progress, the streak, the week and the work time. */
export default function GreenDayCard() {
  const [opened, setOpened] = useState<string | null>(null);
  const { day, streak } = useLedger((ledger) => ({
    day: ledger.day(ledger.today),
    streak: ledger.streaks().current,
  }));
  const week = Array.from({ length: 7 }, (_, column) => addDaysTo(day.date, column - 6));

  return (
    <Section>
      <DaySwitch day={day} followsToday>
        <TodayMark day={day} />
        <View style={styles.grow} aria-live="polite">
          <AppText variant="heading">{day.green ? 'Today is green' : 'Green Day'}</AppText>
          <AppText variant="small" color="secondary">
            {day.rule === 'manual' ? 'You decide each day' : progressText(day)}
          </AppText>
        </View>
      </DaySwitch>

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
  grow: { flex: 1 },
  week: { marginHorizontal: -8 },
  days: { flexDirection: 'row' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
});
