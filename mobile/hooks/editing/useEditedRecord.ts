import { whatHappened, type EditedEntity } from '@gtd/core/editing/whatHappened';
import { whole } from '@gtd/core/records/reader';
import { useState } from 'react';
import { useRecordValue } from '@/hooks/records/useRecords';
import { useAccount } from '@/stores/account/account';

/**
 * The record of an open editor, and what has become of it on another device since, as in "Marked
 * done". A record that was deleted there is still returned, so that the editor stays on it.
 */
export function useEditedRecord<E extends EditedEntity>(entity: E, id: string) {
  const { records } = useAccount().engine;
  const stored = useRecordValue((all) => whole<E>(all.get(entity, id)));
  const [seen, setSeen] = useState({ stored, elsewhere: null as string | null });

  let { elsewhere } = seen;
  if (stored !== seen.stored) {
    const before = seen.stored;
    if (stored && before?.id === id) {
      const happened = whatHappened(records, before, stored);
      // Only the server raises a version, so a change made here leaves it as it was.
      if (happened) elsewhere = stored.version === before.version ? null : happened;
    } else {
      elsewhere = null;
    }
    setSeen({ stored, elsewhere });
  }

  return { record: stored?.deleted && !elsewhere ? undefined : stored, elsewhere };
}
