import { entryOf, type Entry } from '@gtd/core/lists/entries';
import { useCallback, useMemo, type ComponentType, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRecordValue } from '@/hooks/records/useRecords';
import RecordList from '../RecordList';

interface EntryListProps {
  entries: readonly Entry[];
  Row: ComponentType<Entry>;
  empty: ReactElement;
}

function EntryRow({ id, Row }: { id: string; Row: EntryListProps['Row'] }) {
  const entry = useRecordValue(useShallow((records) => entryOf(records, id)));
  return entry ? <Row {...entry} /> : null;
}

/** A list that mixes items, projects and appointments. */
export default function EntryList({ entries, Row, empty }: EntryListProps) {
  const ids = useMemo(() => entries.map(({ record }) => record.id), [entries]);
  const renderRow = useCallback(
    ({ item }: { item: string }) => <EntryRow id={item} Row={Row} />,
    [Row],
  );
  return <RecordList ids={ids} renderRow={renderRow} empty={empty} />;
}
