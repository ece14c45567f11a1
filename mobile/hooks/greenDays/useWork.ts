import { whole } from '@gtd/core/records/reader';
import type { WorkSession } from '@gtd/core/records/types';
import type { CurrentWork } from '@gtd/core/workSessions/sessions';
import { useStore } from 'zustand';
import { useAccount } from '@/stores/account/account';
import { workStoreOf } from '@/stores/greenDays/work';
import { useRecordValue } from '@/hooks/records/useRecords';

/** The work that is running or paused, on any device. */
export function useWork(): CurrentWork | undefined {
  return useStore(workStoreOf(useAccount().engine.records), ({ work }) => work);
}

/** What a session is called: its action's title, even from the trash. */
export function useWorkTitle({ itemId }: WorkSession): string {
  return useRecordValue(
    (records) => whole<'item'>(records.get('item', itemId ?? ''))?.title ?? 'Work',
  );
}
