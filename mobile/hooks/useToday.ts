import { dateInZone } from '@gtd/core/time/zone';
import { useClock } from '@/stores/clock';
import { useZone } from './useRecords';

/** Today's date in the account's zone. It turns over at midnight. */
export function useToday(): string {
  const zone = useZone();
  return useClock(({ now }) => dateInZone(now, zone));
}

/** The time, to the minute. */
export const useNow = () => useClock(({ now }) => now);
