import { changeGreenSettings, parseThreshold } from '@gtd/core/greenDays/edits';
import { findZones, parseZone } from '@gtd/core/time/zoneNames';
import { useDeviceZone } from '@/hooks/greenDays/useGreenDays';
import { useUser } from '@/hooks/records/useRecords';
import { act } from '@/stores/editing/edits';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import ChoiceChips from '../ChoiceChips';
import Section from '../Section';
import SettingField from './SettingField';

const RULES = [
  { value: 'manual', label: 'Manual' },
  { value: 'actions', label: 'Actions' },
  { value: 'minutes', label: 'Minutes' },
] as const;

/** The rule, the threshold and the time zone. */
export default function GreenDaySettings() {
  const { greenRule, greenThreshold, timezone } = useUser();
  const deviceZone = useDeviceZone();
  const meaning = {
    manual: 'A day is green when you mark it so.',
    actions: `A day turns green when you finish ${countOf(greenThreshold, 'action')}.`,
    minutes: `A day turns green after ${countOf(greenThreshold, 'minute')} of work.`,
  };

  function suggestZones(typed: string | null) {
    if (typed !== null) return findZones(typed).slice(0, 6);
    return deviceZone && deviceZone !== timezone ? [deviceZone] : [];
  }

  return (
    <Section title="Green Days" icon="leaf">
      <ChoiceChips
        label="Green Day rule"
        choices={RULES}
        value={greenRule}
        onChange={(rule) => void act((input) => changeGreenSettings(input, { rule }))}
      />
      {greenRule !== 'manual' && (
        <SettingField
          label="Threshold"
          inputMode="numeric"
          stored={String(greenThreshold)}
          parse={(text) => ({ threshold: parseThreshold(text) })}
        />
      )}
      <AppText variant="small" color="secondary">
        {meaning[greenRule]} A change applies from today on, and earlier days keep their colour.
      </AppText>
      <SettingField
        label="Time zone"
        autoCapitalize="none"
        autoCorrect={false}
        stored={timezone}
        parse={(text) => ({ timezone: parseZone(text) })}
        suggest={suggestZones}
      />
    </Section>
  );
}
