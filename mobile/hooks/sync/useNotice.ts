import { isReadable, markedRecord, readNotice, type Notice } from '@gtd/core/notices/notice';
import { useAccount } from '@/stores/account/account';
import { useRecord, useRecordValue } from '@/hooks/records/useRecords';

/** A notice, read again whenever its conflict or one of its records changes. */
export function useNotice(conflictId: string): Notice | undefined {
  const stored = useRecord('conflict', conflictId);
  const conflict = stored && isReadable(stored) ? stored : undefined;
  const marked = conflict && markedRecord(conflict);
  useRecordValue((records) => conflict && records.get(conflict.entity, conflict.recordId));
  useRecordValue((records) => marked && records.get(marked.entity, marked.id));
  return readNotice(useAccount().engine.records, conflictId);
}
