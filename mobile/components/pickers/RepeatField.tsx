import {
  describeRule,
  every,
  isEveryWeekday,
  isUnknownRule,
  mostOf,
  parseRepeat,
  periodOf,
  WORKING_DAYS,
  writeRepeat,
  type Repeat,
  type Unit,
} from '@gtd/core/actions/repeatRule';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import IntervalField from './IntervalField';
import WeekdayPicker from './WeekdayPicker';

interface RepeatFieldProps {
  /** A stored rule, or null for none. */
  value: string | null;
  onChange(rule: string | null): unknown;
}

const CHOICES = [
  ['Daily', 'day'],
  ['Weekdays', 'weekdays'],
  ['Weekly', 'week'],
  ['Monthly', 'month'],
  ['Yearly', 'year'],
] as const;

/** The waits after completion that take one tap. */
const WAITS = [
  [3, 'day'],
  [1, 'week'],
  [2, 'week'],
  [1, 'month'],
] as const;

/** How often something repeats. A rule from a later release stays until another is chosen. */
export default function RepeatField({ value, onChange }: RepeatFieldProps) {
  const repeat = parseRepeat(value);
  const period = repeat && periodOf(repeat);
  const chosen = repeat && isEveryWeekday(repeat) ? 'weekdays' : period?.unit;
  const fromCompletion = repeat?.fromCompletion ?? false;

  function set(next: Repeat | null) {
    const rule = next && writeRepeat(next);
    return rule === value ? undefined : onChange(rule);
  }

  function choose(unit: Unit | 'weekdays') {
    if (unit === chosen) return;
    if (unit === 'weekdays') return set(every(1, 'week', { weekdays: WORKING_DAYS }));
    set(every(Math.min(period?.count ?? 1, mostOf(unit)), unit, { fromCompletion }));
  }

  return (
    <FormField>
      <ChipRow>
        <Chip label="Never" selected={value === null} onPress={() => set(null)} />
        {CHOICES.map(([label, unit]) => (
          <Chip key={unit} label={label} selected={unit === chosen} onPress={() => choose(unit)} />
        ))}
        <Chip
          label="After I last did it"
          icon="history"
          selected={fromCompletion}
          onPress={() => set({ ...(repeat ?? every(1, 'week')), fromCompletion: !fromCompletion })}
        />
      </ChipRow>
      {fromCompletion && (
        <ChipRow>
          {WAITS.map(([count, unit]) => {
            const wait = every(count, unit, { fromCompletion });
            const label = countOf(count, unit);
            const selected = writeRepeat(wait) === value;
            return <Chip key={label} label={label} selected={selected} onPress={() => set(wait)} />;
          })}
        </ChipRow>
      )}
      <IntervalField repeat={repeat} onChange={set} />
      {repeat?.frequency === 'WEEKLY' && (
        <WeekdayPicker
          value={repeat.weekdays}
          onChange={(weekdays) => set(every(repeat.interval, 'week', { weekdays, fromCompletion }))}
        />
      )}
      {isUnknownRule(value) && (
        <AppText variant="small" color="secondary">
          {describeRule(value)}. It is kept until you choose another.
        </AppText>
      )}
    </FormField>
  );
}
