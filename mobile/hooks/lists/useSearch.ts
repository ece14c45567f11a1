import type { Entry } from '@gtd/core/lists/entries';
import type { RecordReader } from '@gtd/core/records/reader';
import { foldRecords, search, type Folded } from '@gtd/core/search/search';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useScan } from './useScan';

/** Long enough for the screen to be drawn, and over before a person has typed. */
const FOLD_AFTER_MS = 50;

function foldedOnDemand(records: RecordReader) {
  let folded: Folded[] | undefined;
  return () => (folded ??= foldRecords(records));
}

/** The results of a query, kept current. The records are made ready before the first key. */
export function useSearch(query: string): readonly Entry[] {
  const folded = useScan(foldedOnDemand);
  const prepare = useEffectEvent(() => void folded());
  useEffect(() => {
    const timer = setTimeout(() => prepare(), FOLD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return useMemo(() => (query ? search(folded(), query) : []), [folded, query]);
}
