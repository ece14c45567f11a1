import type { Day } from '@gtd/core/greenDays/judgeDay';
import type { WeekComparison } from '@gtd/core/greenDays/week';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors } from '@/hooks/shell/useColors';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Icon from '../Icon';
import Box from '../light/Box';
import WeekdayNames from './WeekdayNames';
import { dayState, formatWeekday, unitOf } from './words';

interface WeekBarsProps {
  weeks: WeekComparison;
  today: string;
}

const TALLEST = 104;
/** The tallest bar, and its number above it. */
const HEIGHT = TALLEST + 22;
const percent = (column: number) => `${(100 * column) / 7}%`;

/** Seven days as bars against their goal, each beside the same weekday of the week before. */
export default function WeekBars({ weeks: { week, before, measure }, today }: WeekBarsProps) {
  const colors = useColors();
  const unit = unitOf(measure);
  // A day under another rule had no goal that these bars could be held against.
  const goals = week.days.map((day) => (day.rule === measure ? day.threshold : 0));
  const goal = goals[6];
  const most = Math.max(1, ...goals, ...[...week.days, ...before.days].map((day) => day[measure]));
  const heightOf = (amount: number) => Math.max(2, (TALLEST * amount) / most);
  const colourOf = (day: Day) =>
    day.green ? colors.green : day[measure] > 0 ? colors.streak : colors.border;

  return (
    <Box style={styles.chart}>
      <Box style={styles.columns}>
        <Svg width="100%" height={HEIGHT} style={styles.goals} aria-hidden>
          {goals.map(
            (amount, column) =>
              amount > 0 && (
                <Line
                  key={column}
                  x1={percent(column)}
                  x2={percent(column + 1)}
                  y1={HEIGHT - heightOf(amount)}
                  y2={HEIGHT - heightOf(amount)}
                  stroke={colors.outline}
                  strokeDasharray={[3, 4]}
                />
              ),
          )}
        </Svg>
        {week.days.map((day, column) => {
          const earlier = before.days[column]?.[measure] ?? 0;
          const amount = day[measure];
          const said = `${countOf(amount, unit)}, ${dayState(day)}; ${earlier} the week before`;
          return (
            <View
              key={day.date}
              role="img"
              accessible
              aria-label={`${formatWeekday(day.date)}: ${said}`}
              style={styles.column}
            >
              <Box
                style={[
                  styles.earlier,
                  { height: earlier && heightOf(earlier), backgroundColor: colors.outline },
                ]}
              />
              <Box style={styles.stack}>
                {amount === 0 && day.rest ? (
                  <Icon name="moon-o" size={14} />
                ) : (
                  (amount > 0 || day.date <= today) && (
                    <AppText
                      variant="caption"
                      color={day.green ? 'greenText' : 'secondary'}
                      maxFontSizeMultiplier={1.2}
                      style={[styles.amount, { backgroundColor: colors.surface }]}
                    >
                      {amount}
                    </AppText>
                  )
                )}
                <Box
                  style={[
                    styles.bar,
                    { height: heightOf(amount), backgroundColor: colourOf(day) },
                    amount > 0 && { borderWidth: 1, borderColor: colors.green },
                  ]}
                />
              </Box>
              <Box style={styles.earlier} />
            </View>
          );
        })}
      </Box>
      <WeekdayNames from={week.days[0]?.date ?? today} />
      <Box style={styles.keys}>
        <Box style={styles.key}>
          <Box style={[styles.swatch, { backgroundColor: colors.green }]} />
          <AppText variant="caption" color="secondary">
            {measure === 'minutes' ? 'Minutes' : 'Actions'}
          </AppText>
        </Box>
        <Box style={styles.key}>
          <Box style={[styles.swatch, styles.earlier, { backgroundColor: colors.outline }]} />
          <AppText variant="caption" color="secondary">
            Week before
          </AppText>
        </Box>
        {goal ? (
          <AppText variant="caption" color="secondary">
            - - Goal: {goal}
          </AppText>
        ) : null}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  columns: { height: HEIGHT, flexDirection: 'row' },
  goals: { position: 'absolute' },
  column: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
  earlier: { width: 5, borderTopLeftRadius: 3, borderTopRightRadius: 3, opacity: 0.6 },
  stack: { width: '48%', maxWidth: 36, alignItems: 'center', gap: 2 },
  amount: { marginHorizontal: -8, paddingHorizontal: 2, borderRadius: 4 },
  bar: { alignSelf: 'stretch', borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 10, height: 10, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
