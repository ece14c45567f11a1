import type { Week } from '@gtd/core/greenDays/week';
import { addDaysTo, columnOf } from '@gtd/core/time/dates';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWeeks, useWeekStart } from '@/hooks/greenDays/useGreenDays';
import { useColors } from '@/hooks/shell/useColors';
import { useToday } from '@/hooks/shell/useToday';
import { formatMinutes } from '@/utils/duration';
import AppText from '../AppText';
import Section from '../Section';
import Pager from './Pager';
import WeekBars from './WeekBars';
import WeekProjects from './WeekProjects';
import { dateRange } from './words';

interface WeekCardProps {
  /** A date in the week to show first. Without it, or if it lies ahead, that is this week. */
  date?: string;
}

const TOTALS = [
  { name: 'Green days', say: (week: Week) => String(week.greenDays) },
  { name: 'Actions', say: (week: Week) => week.actions.toLocaleString() },
  { name: 'Work', say: (week: Week) => formatMinutes(week.minutes) },
];

/** One week to look back on, beside the week before: its days, its totals and its projects. */
export default memo(function WeekCard({ date }: WeekCardProps) {
  const { raised } = useColors();
  const today = useToday();
  const weekStart = useWeekStart();
  const weekOf = (day: string) => addDaysTo(day, -columnOf(day, weekStart));
  const thisWeek = weekOf(today);
  const asked = date && date < today ? weekOf(date) : thisWeek;
  const [turned, setTurned] = useState<{ from: string; to: string } | null>(null);
  const first = turned?.from === asked ? turned.to : asked;
  const weeks = useWeeks(first);
  const names = { [thisWeek]: 'This week', [addDaysTo(thisWeek, -7)]: 'Last week' };

  return (
    <View role="region" aria-label="The week">
      <Section style={styles.card}>
        <Pager
          title={names[first] ?? 'The week'}
          subtitle={dateRange(first, addDaysTo(first, 6), today)}
          unit="week"
          isLast={first >= thisWeek}
          onTurn={(step) => setTurned({ from: asked, to: addDaysTo(first, 7 * step) })}
        />
        <View style={styles.body}>
          <WeekBars weeks={weeks} today={today} />
          <View style={styles.totals}>
            {TOTALS.map(({ name, say }) => (
              <View
                key={name}
                role="group"
                accessible
                aria-label={`${name}: ${say(weeks.week)}, the week before: ${say(weeks.before)}`}
                style={[styles.total, { backgroundColor: raised }]}
              >
                <AppText variant="caption" color="secondary">
                  {name}
                </AppText>
                <AppText variant="strong">{say(weeks.week)}</AppText>
                <AppText variant="caption" color="secondary">
                  was {say(weeks.before)}
                </AppText>
              </View>
            ))}
          </View>
          <WeekProjects projects={weeks.projects} measure={weeks.measure} />
        </View>
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8 },
  body: { paddingHorizontal: 8, gap: 16 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  total: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 92,
    paddingVertical: 8,
    paddingHorizontal: 8,
    borderRadius: 8,
    gap: 2,
  },
});
