import type { Entry } from '@gtd/core/lists/entries';
import type { RecordReader } from '@gtd/core/records/reader';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '@/stores/account/account';

/** What a scan of the records finds, scanned again when they change. Keep `find`'s identity stable. */
export function useEntries(find: (records: RecordReader) => Entry[]): readonly Entry[] {
  const { records } = useAccount().engine;
  const scan = useMemo(() => {
    let found: Entry[] | undefined;
    return {
      read: () => (found ??= find(records)),
      subscribe: (listener: () => void) =>
        records.subscribe(() => {
          found = undefined;
          listener();
        }),
    };
  }, [records, find]);
  return useSyncExternalStore(scan.subscribe, scan.read);
}
