import { changeGreenSettings } from '@gtd/core/greenDays/edits';
import { dateInZone } from '@gtd/core/time/zone';
import { keepSameTime, zoneCity } from '@gtd/core/time/zoneNames';
import { useDeviceZone } from '@/hooks/greenDays/useGreenDays';
import { useZone } from '@/hooks/records/useRecords';
import { useNow } from '@/hooks/shell/useToday';
import { act } from '@/stores/editing/edits';
import { setLocalValue, useLocalValue } from '@/stores/shell/localValues';
import Banner from '../Banner';
import Button from '../Button';

const DECLINED = 'declinedZoneOffer';

/** Offers to move the account to this device's time zone. It asks once for each pair of zones. */
export default function ZoneOffer() {
  const zone = useZone();
  const timezone = useDeviceZone();
  const now = useNow();
  const declined = useLocalValue(DECLINED);
  const offer = `${zone} ${timezone}`;
  if (!timezone || declined === offer || keepSameTime(zone, timezone, now)) return null;

  const endsToday = dateInZone(now, timezone) > dateInZone(now, zone);
  const text = `This device is on ${zoneCity(timezone)} time, and your days follow ${zoneCity(zone)}.`;
  return (
    <Banner
      flush
      hue="accent"
      icon="globe"
      text={endsToday ? `${text} Switching now ends today early.` : text}
    >
      <Button
        look="plain"
        label="Switch time zone"
        onPress={() => void act((input) => changeGreenSettings(input, { timezone }))}
      />
      <Button
        look="plain"
        label={`Keep ${zoneCity(zone)}`}
        onPress={() => setLocalValue(DECLINED, offer)}
      />
    </Banner>
  );
}
