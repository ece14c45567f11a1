import { markedRecord, readNotice, type Notice } from '@gtd/core/notices/notice';
import { useAccount } from '@/stores/account/account';
import { useRecord, useRecordValue } from '@/hooks/records/useRecords';

/** A notice, read again whenever its conflict or one of its records changes. */
export function useNotice(conflictId: string): Notice | undefined {
  useRecord('conflict', conflictId);
  const notice = readNotice(useAccount().engine.records, conflictId);
  const conflict = notice?.conflict;
  const marked = conflict && markedRecord(conflict);
  useRecordValue((records) => conflict && records.get(conflict.entity, conflict.recordId));
  useRecordValue((records) => marked && records.get(marked.entity, marked.id));
  return notice;
}
