import { isTimeZone } from '@gtd/core/records/fields';
import { keepSameTime, zoneCity } from '@gtd/core/time/zoneNames';
import { useDeviceZone } from '@/hooks/greenDays/useGreenDays';
import { useZone } from '@/hooks/records/useRecords';
import { useNow } from '@/hooks/shell/useToday';
import { setLocalValue, useLocalValue } from '@/stores/shell/localValues';
import Banner from '../Banner';
import ZoneSwitch from './ZoneSwitch';

const DECLINED = 'declinedZoneOffer';

/**
 * Offers to move the account to this device's time zone, once for each pair of zones. If the device
 * lacks the account's zone, it says so.
 */
export default function ZoneOffer() {
  const zone = useZone();
  const timezone = useDeviceZone();
  const now = useNow();
  const declined = useLocalValue(DECLINED);
  const offer = `${zone} ${timezone}`;
  if (!isTimeZone(zone)) {
    const text = `This device doesn't know the time zone ${zone}, so it shows its own time. Updating its system may add the zone.`;
    return <Banner flush icon="globe" text={text} />;
  }
  if (!timezone || declined === offer || keepSameTime(zone, timezone, now)) return null;

  return (
    <ZoneSwitch
      flush
      timezone={timezone}
      lead={`This device is on ${zoneCity(timezone)} time, and your days follow ${zoneCity(zone)}.`}
      onAnswer={(switched) => switched || setLocalValue(DECLINED, offer)}
    />
  );
}
