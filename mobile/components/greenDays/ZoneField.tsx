import { changeGreenSettings } from '@gtd/core/greenDays/edits';
import { endsTodayEarly, findZones, parseZone, zoneCity } from '@gtd/core/time/zoneNames';
import { useEffect, useRef, useState } from 'react';
import { useDeviceZone } from '@/hooks/greenDays/useGreenDays';
import { useZone } from '@/hooks/records/useRecords';
import { act, commit, ruleInput } from '@/stores/editing/edits';
import { showToast } from '@/stores/shell/toasts';
import ValueField from '../ValueField';
import ZoneSwitch from './ZoneSwitch';

function sayNotSwitched(timezone: string) {
  showToast('offer', {
    message: `Time zone not changed: switching to ${zoneCity(timezone)} now ends today early.`,
    action: {
      label: 'Switch',
      run: () => void act((input) => changeGreenSettings(input, { timezone })),
    },
  });
}

/** The account's time zone. A move that would end today early waits for a yes. */
export default function ZoneField() {
  const zone = useZone();
  const deviceZone = useDeviceZone();
  const [wanted, setWanted] = useState<string | null>(null);
  const unanswered = useRef<string | null>(null);

  function ask(timezone: string | null) {
    unanswered.current = timezone;
    setWanted(timezone);
  }

  // The field saves first when the screen closes, so this also covers a zone that was left in it.
  useEffect(() => () => void (unanswered.current && sayNotSwitched(unanswered.current)), []);

  function save(text: string) {
    const timezone = parseZone(text);
    const endsToday = endsTodayEarly(zone, timezone, ruleInput().now);
    ask(endsToday ? timezone : null);
    if (!endsToday) return commit((input) => changeGreenSettings(input, { timezone }));
  }

  function suggest(typed: string | null) {
    if (typed !== null) return findZones(typed).slice(0, 6);
    return deviceZone && deviceZone !== zone && !wanted ? [deviceZone] : [];
  }

  return (
    <>
      <ValueField
        label="Time zone"
        autoCapitalize="none"
        autoCorrect={false}
        value={wanted ?? zone}
        save={save}
        suggest={suggest}
      />
      {wanted && (
        <ZoneSwitch
          timezone={wanted}
          lead={`The date has already changed in ${zoneCity(wanted)}.`}
          onAnswer={() => ask(null)}
        />
      )}
    </>
  );
}
