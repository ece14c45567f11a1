import { changeGreenSettings } from '@gtd/core/greenDays/edits';
import { dateInZone } from '@gtd/core/time/zone';
import { endsTodayEarly, zoneCity } from '@gtd/core/time/zoneNames';
import { useStreakEndsBefore } from '@/hooks/greenDays/useGreenDays';
import { useZone } from '@/hooks/records/useRecords';
import { useNow } from '@/hooks/shell/useToday';
import { act } from '@/stores/editing/edits';
import Banner from '../Banner';
import Button from '../Button';

interface ZoneSwitchProps {
  timezone: string;
  /** The words before any warning. */
  lead: string;
  flush?: boolean;
  onAnswer(switched: boolean): void;
}

/** Asks whether to move the account to another zone, and says what that would cost. */
export default function ZoneSwitch({ timezone, lead, flush, onAnswer }: ZoneSwitchProps) {
  const zone = useZone();
  const now = useNow();
  const endsToday = endsTodayEarly(zone, timezone, now);
  const endsStreak = useStreakEndsBefore(endsToday ? dateInZone(now, timezone) : null);
  const text = [
    lead,
    endsToday && 'Switching now ends today early.',
    endsStreak && 'Your streak would end with it.',
  ];

  async function move() {
    if (await act((input) => changeGreenSettings(input, { timezone }))) onAnswer(true);
  }

  return (
    <Banner
      flush={flush}
      hue={endsStreak ? 'amber' : 'accent'}
      icon="globe"
      text={text.filter(Boolean).join(' ')}
    >
      <Button look="plain" label="Switch time zone" onPress={() => void move()} />
      <Button look="plain" label={`Keep ${zoneCity(zone)}`} onPress={() => onAnswer(false)} />
    </Banner>
  );
}
