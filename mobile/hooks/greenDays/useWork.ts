import { whole } from '@gtd/core/records/reader';
import type { WorkSession } from '@gtd/core/records/types';
import { isForgotten, unlessForgotten } from '@gtd/core/workSessions/sessions';
import type { CurrentWork, UnendedSession } from '@gtd/core/workSessions/sessions';
import { useStore } from 'zustand';
import { useAccount } from '@/stores/account/account';
import { workStoreOf } from '@/stores/greenDays/work';
import { useRecordValue } from '@/hooks/records/useRecords';
import { useNow } from '@/hooks/shell/useToday';

const useWorkState = () => useStore(workStoreOf(useAccount().engine.records), (state) => state);

/** The work that is running or paused, on any device. */
export function useWork(): CurrentWork | undefined {
  return unlessForgotten(useWorkState().work, useNow());
}

/** The oldest session that waits to be told when it ended. */
export function useForgottenSession(): UnendedSession | undefined {
  const now = useNow();
  return useWorkState().unended.find((unended) => isForgotten(unended, now));
}

/** What a session is called: its action's title, even from the trash. */
export function useWorkTitle({ itemId }: WorkSession): string {
  return useRecordValue(
    (records) => whole<'item'>(records.get('item', itemId ?? ''))?.title ?? 'Work',
  );
}
