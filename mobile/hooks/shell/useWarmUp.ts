import { readLine } from '@gtd/core/capture/line/readLine';
import { useEffect } from 'react';
import { currentAccount } from '@/stores/account/account';
import { ruleInput } from '@/stores/editing/edits';
import { ledgerStoreOf } from '@/stores/greenDays/greenDays';
import { ITEM_LISTS, recordsOf } from '@/stores/records/queries';

function readHistory() {
  ledgerStoreOf(currentAccount()).getState().ledger.streaks();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load it during start-up.
  require('react-native-calendars/src/calendar');
}

const compileLinePatterns = () => readLine(ruleInput(), 'Call the bank');
const sortDone = () => recordsOf(ITEM_LISTS.done);

/** Each piece of work, and how long after the first screen it is done. They are apart, so that typing goes on between. */
const STEPS = [
  [readHistory, 300],
  [compileLinePatterns, 1000],
  [sortDone, 3500],
] as const;

/** Does ahead what would slow the first opening of Green Days, Process and Done. */
export function useWarmUp(): void {
  useEffect(() => {
    const timers = STEPS.map(([step, afterMs]) => setTimeout(step, afterMs));
    return () => timers.forEach(clearTimeout);
  }, []);
}
