import type { GreenLedger } from '@gtd/core/greenDays/GreenLedger';
import { compareWeeks, type WeekComparison } from '@gtd/core/greenDays/week';
import { getCalendars, useCalendars, useLocales } from 'expo-localization';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/stores/account/account';
import { ledgerStoreOf } from '@/stores/greenDays/greenDays';
import { useNow } from '@/hooks/shell/useToday';

interface LocaleWeek {
  getWeekInfo?(): { firstDay: number };
  weekInfo?: { firstDay: number };
}

/** Reads from Green Days, and redraws only when the answer, or one of its members, changes. */
export function useLedger<T>(read: (ledger: GreenLedger) => T): T {
  return useStore(
    ledgerStoreOf(useAccount()),
    useShallow(({ ledger }: { ledger: GreenLedger }) => read(ledger)),
  );
}

/** Whether the streak would be over if `date` began now. Given null it reads no history, so start-up stays quick. */
export function useStreakEndsBefore(date: string | null): boolean {
  const account = useAccount();
  const store = date === null ? null : ledgerStoreOf(account);
  const subscribe = useCallback(
    (listener: () => void) => store?.subscribe(listener) ?? (() => undefined),
    [store],
  );
  return useSyncExternalStore(subscribe, () =>
    Boolean(date && store?.getState().ledger.streakEndsBefore(date)),
  );
}

/** The week that begins on `first`, and the one before. It redraws on every change to the records. */
export function useWeeks(first: string): WeekComparison {
  const account = useAccount();
  const state = useStore(ledgerStoreOf(account), (latest) => latest);
  return useMemo(
    () => compareWeeks(state.ledger, account.engine.records, first),
    [state, account, first],
  );
}

/** The day on which the locale's week starts, with Sunday as 0. Monday where the device can't say. */
export function useWeekStart(): number {
  const { firstWeekday } = useCalendars()[0];
  const { languageTag } = useLocales()[0];
  if (firstWeekday) return firstWeekday - 1;
  // Expo has no answer in a browser. Intl's weekdays run from Monday, 1, to Sunday, 7.
  const locale: object & LocaleWeek = 'Locale' in Intl ? new Intl.Locale(languageTag) : {};
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7;
}

/** The zone that this device's clock is set to. A browser tells of no change, so it is read each minute. */
export function useDeviceZone(): string | null {
  const now = useNow();
  return useMemo(() => now && getCalendars()[0].timeZone, [now]);
}
