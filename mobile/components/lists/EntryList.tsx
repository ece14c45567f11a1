import type { Entry } from '@gtd/core/lists/entries';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import RecordList from '../RecordList';

interface EntryListProps {
  entries: readonly Entry[];
  Row: ComponentType<Entry>;
  empty: ReactElement;
}

/** A list that mixes items, projects and appointments. */
export default function EntryList({ entries, Row, empty }: EntryListProps) {
  const ids = useMemo(() => entries.map(({ record }) => record.id), [entries]);

  function renderRow({ index }: { index: number }) {
    const entry = entries[index];
    return entry ? <Row {...entry} /> : null;
  }

  return <RecordList ids={ids} renderRow={renderRow} ListEmptyComponent={empty} />;
}
