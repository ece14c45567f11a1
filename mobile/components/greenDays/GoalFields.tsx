import { changeGreenSettings, parseThreshold } from '@gtd/core/greenDays/edits';
import { useUser } from '@/hooks/records/useRecords';
import { act, commit } from '@/stores/editing/edits';
import { finishValues } from '@/stores/editing/typedValue';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import ChoiceChips from '../ChoiceChips';
import ValueField from '../ValueField';
import WeeklyRestField from './WeeklyRestField';

const RULES = [
  { value: 'manual', label: 'Manual' },
  { value: 'actions', label: 'Actions' },
  { value: 'minutes', label: 'Minutes' },
] as const;

/** The rule, the threshold and the weekly rest days. */
export default function GoalFields() {
  const { greenRule: rule, greenThreshold } = useUser();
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
    <>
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
      <WeeklyRestField />
    </>
  );
}
