import { keepSameTime, zoneCity } from '@gtd/core/time/zoneNames';
import { useDeviceZone } from '@/hooks/greenDays/useGreenDays';
import { useZone } from '@/hooks/records/useRecords';
import { useNow } from '@/hooks/shell/useToday';
import { setLocalValue, useLocalValue } from '@/stores/shell/localValues';
import ZoneSwitch from './ZoneSwitch';

const DECLINED = 'declinedZoneOffer';

/** Offers to move the account to this device's time zone. It asks once for each pair of zones. */
export default function ZoneOffer() {
  const zone = useZone();
  const timezone = useDeviceZone();
  const now = useNow();
  const declined = useLocalValue(DECLINED);
  const offer = `${zone} ${timezone}`;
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
