import { LIMITS } from '@gtd/core/limits';
import { trashEntries } from '@gtd/core/lists/trash';
import type { RecordReader } from '@gtd/core/records/reader';
import { useCallback } from 'react';
import { useScan } from '@/hooks/lists/useScan';
import { useNow } from '@/hooks/shell/useToday';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import EntryList from './EntryList';
import TrashRow from './TrashRow';

/** What was deleted and can still be restored. */
export default function TrashScreen() {
  const now = useNow();
  const entries = useScan(
    useCallback((records: RecordReader) => trashEntries(records, now), [now]),
  );
  return (
    <Screen title="Trash" subtitle={`Kept for ${LIMITS.trashDays} days, then erased`} scrollsItself>
      <EntryList
        entries={entries}
        Row={TrashRow}
        empty={
          <EmptyState
            icon="trash-o"
            title="The Trash is empty"
            hint="Items, projects and appointments that you delete can be restored from here."
          />
        }
      />
    </Screen>
  );
}
