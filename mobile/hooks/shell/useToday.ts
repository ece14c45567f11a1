import { dateInZone } from '@gtd/core/time/zone';
import { useClock } from '@/stores/shell/clock';
import { useZone } from '@/hooks/records/useRecords';

/** Today's date in the account's zone. It turns over at midnight. */
export function useToday(): string {
  const zone = useZone();
  return useClock(({ now }) => dateInZone(now, zone));
}

/** The time, to the minute. */
export const useNow = () => useClock(({ now }) => now);
