import { setFinishedOn } from '@gtd/core/greenDays/finishedOn';
import type { Item } from '@gtd/core/records/types';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { unlessDeleted } from '@/stores/editing/editedRecord';
import { commit } from '@/stores/editing/edits';
import DateField from '../DateField';

interface FinishedOnFieldProps {
  item: Item;
}

/** The day for which a finished item counts, to correct one that was ticked off late. */
export default function FinishedOnField({ item: { id, completedAt } }: FinishedOnFieldProps) {
  const date = useLedger(({ history }) => completedAt && history.dateOf(Date.parse(completedAt)));
  return (
    <DateField
      required
      label="Finished on"
      value={date}
      onChange={(picked) =>
        picked && commit(unlessDeleted('item', id, (input) => setFinishedOn(input, id, picked)))
      }
    />
  );
}
