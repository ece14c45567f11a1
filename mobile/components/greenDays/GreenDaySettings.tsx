import {
  changeGreenSettings,
  parseThreshold,
  setWeeklyRest,
  weeklyRestDays,
} from '@gtd/core/greenDays/edits';
import { addDaysTo } from '@gtd/core/time/dates';
import { useWeekStart } from '@/hooks/greenDays/useGreenDays';
import { useUser } from '@/hooks/records/useRecords';
import { act, commit } from '@/stores/editing/edits';
import { finishValues } from '@/stores/editing/typedValue';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import ChoiceChips from '../ChoiceChips';
import FormField from '../FormField';
import Section from '../Section';
import ValueField from '../ValueField';
import { formatLongWeekday, formatWeekday } from './words';
import ZoneField from './ZoneField';

const RULES = [
  { value: 'manual', label: 'Manual' },
  { value: 'actions', label: 'Actions' },
  { value: 'minutes', label: 'Minutes' },
] as const;

const A_SUNDAY = '2023-01-01';

/** The rule, the threshold, the weekly rest days and the time zone. */
export default function GreenDaySettings() {
  const user = useUser();
  const { greenRule: rule, greenThreshold } = user;
  const weekStart = useWeekStart();
  const restDays = weeklyRestDays(user);
  const meaning = {
    manual: 'A day is green when you mark it so.',
    actions: `A day turns green when you finish ${countOf(greenThreshold, 'action')}.`,
    minutes: `A day turns green after ${countOf(greenThreshold, 'minute')} of work.`,
  };

  function saveThreshold(text: string) {
    const threshold = parseThreshold(text);
    return commit((input) => changeGreenSettings(input, { threshold }));
  }

  // On a phone a tap on a chip leaves the focus in the field, whose number is for the rule it was typed under.
  function choose(next: typeof rule) {
    void finishValues();
    void act((input) => changeGreenSettings(input, { rule: next }));
  }

  return (
    <Section title="Green Days" icon="leaf">
      <ChoiceChips label="Green Day rule" choices={RULES} value={rule} onChange={choose} />
      {rule !== 'manual' && (
        <ValueField
          label="Threshold"
          inputMode="numeric"
          value={String(greenThreshold)}
          save={saveThreshold}
        />
      )}
      <AppText variant="small" color="secondary">
        {meaning[rule]} A change applies from today on, and earlier days keep their colour.
      </AppText>
      <FormField label="Weekly rest days">
        <ChipRow>
          {Array.from({ length: 7 }, (_, column) => (weekStart + column) % 7).map((weekday) => {
            const date = addDaysTo(A_SUNDAY, weekday);
            const rest = restDays.includes(weekday);
            return (
              <Chip
                key={weekday}
                label={formatWeekday(date)}
                aria-label={formatLongWeekday(date)}
                selected={rest}
                onPress={() => void act((input) => setWeeklyRest(input, weekday, !rest))}
              />
            );
          })}
        </ChipRow>
        <AppText variant="small" color="secondary">
          A streak carries on over a rest day. These apply from today on; to mark an earlier day or
          a holiday, open it in the calendar.
        </AppText>
      </FormField>
      <ZoneField />
    </Section>
  );
}
