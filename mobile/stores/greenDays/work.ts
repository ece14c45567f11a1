import { currentWork, latestSession, unendedSessions } from '@gtd/core/workSessions/sessions';
import type { CurrentWork, UnendedSession } from '@gtd/core/workSessions/sessions';
import { createStore, type StoreApi } from 'zustand';
import type { RecordView } from '@/services/sync/contract';

/** `itemId` is the latest session's action, whose status can end a pause. */
type WorkStore = StoreApi<{
  work: CurrentWork | undefined;
  unended: UnendedSession[];
  itemId: string | null | undefined;
}>;

const stores = new WeakMap<RecordView, WorkStore>();

/** The running or paused work of an account, looked up again only when a change can bear on it. */
export function workStoreOf(records: RecordView): WorkStore {
  const known = stores.get(records);
  if (known) return known;

  const read = () => ({
    work: currentWork(records),
    unended: unendedSessions(records),
    itemId: latestSession(records)?.itemId,
  });
  const store = createStore(read);
  records.subscribe((changes) => {
    const { itemId } = store.getState();
    if (changes.some(({ entity, id }) => entity === 'workSession' || id === itemId)) {
      store.setState(read());
    }
  });
  stores.set(records, store);
  return store;
}
