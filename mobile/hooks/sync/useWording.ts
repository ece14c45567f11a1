import type { Wording } from '@gtd/core/notices/fieldWords';
import { useAccount } from '@/stores/account/account';
import { formatDate, formatMoment } from '@/utils/format';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';

/** How this device puts a record's values into words. */
export function useWording(): Wording {
  const { records } = useAccount().engine;
  const zone = useZone();
  const today = useToday();
  return { records, date: formatDate, moment: (at) => formatMoment(at, zone, today) };
}
