import type { Wording } from '@gtd/core/notices/fieldWords';
import { dateInZone } from '@gtd/core/time/zone';
import { registrationOf } from '@/services/platform/registration';
import { useAccount } from '@/stores/account/account';
import { formatDate, formatMoment, formatTime } from '@/utils/format';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';

/** How this device puts a record's values into words. */
export function useWording(): Wording {
  const { engine, deviceId } = useAccount();
  const zone = useZone();
  const today = useToday();
  const moment = (at: string) => formatMoment(at, zone, today);
  return {
    records: engine.records,
    device: registrationOf(deviceId),
    date: formatDate,
    moment,
    briefMoment: (at) => (dateInZone(at, zone) === today ? formatTime(at, zone) : moment(at)),
  };
}
