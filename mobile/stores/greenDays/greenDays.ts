import { GreenLedger } from '@gtd/core/greenDays/GreenLedger';
import { createStore, type StoreApi } from 'zustand';
import type { RecordChange } from '@/services/sync/contract';
import { userOf, type Account } from '@/stores/account/account';
import { useClock } from '@/stores/shell/clock';

/** The ledger changes in place; each new state object tells readers to look again. */
type LedgerStore = StoreApi<{ ledger: GreenLedger }>;

const stores = new WeakMap<Account, LedgerStore>();
let stopClock: (() => void) | undefined;

/** An account's Green Days, built on first use and then kept in step with its records and the clock. */
export function ledgerStoreOf(account: Account): LedgerStore {
  const known = stores.get(account);
  if (known) return known;

  const { records } = account.engine;
  const build = () => new GreenLedger(records, userOf(account), new Date().toISOString());
  const store = createStore(() => ({ ledger: build() }));

  function follow(changes: readonly RecordChange[]) {
    const { ledger } = store.getState();
    if (!ledger.history.matches(userOf(account))) return store.setState({ ledger: build() });
    ledger.apply(changes);
    ledger.setNow(new Date().toISOString());
    store.setState({ ledger });
  }

  records.subscribe(follow);
  stopClock?.();
  stopClock = useClock.subscribe(() => follow([]));
  stores.set(account, store);
  return store;
}
