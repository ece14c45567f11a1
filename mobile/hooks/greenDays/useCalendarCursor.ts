import { calendarDate } from '@gtd/core/records/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

/**
 * The date that the calendar is on, and the way to move it; null means today. Any month but this
 * one is kept in the address, as `?month=2027-01`, so that Reload returns to it.
 */
export function useCalendarCursor(today: string): [string, (date: string | null) => void] {
  const { month } = useLocalSearchParams<{ month?: string }>();
  const inAddress = () => calendarDate.safeParse(`${month}-01`).data ?? null;
  const [moved, move] = useState(inAddress);
  // The screen is kept, and this runs on each return. It turns back to today while it is hidden.
  const followAddress = useEffectEvent(() => move(inAddress()));
  useLayoutEffect(() => {
    followAddress();
    return () => move(null);
  }, []);
  const cursor = moved ?? today;
  const away = cursor.slice(0, 7) === today.slice(0, 7) ? undefined : cursor.slice(0, 7);

  useEffect(() => {
    if (away === month) return;
    // The router redraws the whole frame, which the turned month need not wait for.
    const timer = setTimeout(() => router.setParams({ month: away }));
    return () => clearTimeout(timer);
  }, [away, month]);

  return [cursor, move];
}
