import { readNotice, type Notice } from '@gtd/core/notices/notice';
import { useAccount } from '@/stores/account/account';
import { useRecord, useRecordValue } from '@/hooks/records/useRecords';

/** A notice, read again whenever its conflict or its record changes. */
export function useNotice(conflictId: string): Notice | undefined {
  const conflict = useRecord('conflict', conflictId);
  useRecordValue((records) => conflict && records.get(conflict.entity, conflict.recordId));
  return readNotice(useAccount().engine.records, conflictId);
}
