import type { RecordReader } from '@gtd/core/records/reader';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '@/stores/account/account';

/** What a scan of the records finds, scanned again when they change. Keep `find`'s identity stable. */
export function useScan<Found extends object>(find: (records: RecordReader) => Found): Found {
  const { records } = useAccount().engine;
  const scan = useMemo(() => {
    let found: Found | undefined;
    return {
      read: () => (found ??= find(records)),
      subscribe: (listener: () => void) =>
        records.subscribe(() => {
          found = undefined;
          listener();
        }),
    };
  }, [records, find]);
  return useSyncExternalStore(scan.subscribe, () => scan.read());
}
