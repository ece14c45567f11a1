import { changeItem } from '@gtd/core/actions/edits';
import type { Item } from '@gtd/core/records/types';
import { useState } from 'react';
import { commit, saveErrorText } from '@/stores/editing/edits';
import DateField from '../DateField';
import DuePicker from '../pickers/DuePicker';

interface ItemDatesProps {
  item: Item;
}

type DateName = 'startDate' | 'dueDate';

interface Refused {
  dates: Partial<Pick<Item, DateName>>;
  /** The date that was picked last, beside which the reason shows. */
  beside: DateName;
  reason: string;
}

/** The due and start dates. A refused one stays on screen, and is saved once the other makes room. */
export default function ItemDates({ item }: ItemDatesProps) {
  const [refused, setRefused] = useState<Refused | null>(null);
  const { startDate, dueDate } = { ...item, ...refused?.dates };
  const errorOf = (name: DateName) => (refused?.beside === name ? refused.reason : null);

  async function pick(name: DateName, date: string | null) {
    const dates = { ...refused?.dates, [name]: date };
    setRefused(null);
    try {
      await commit((input) => changeItem(input, item.id, dates));
    } catch (error) {
      setRefused({ dates, beside: name, reason: saveErrorText(error) });
    }
  }

  return (
    <>
      <DuePicker
        value={dueDate}
        onChange={(date) => pick('dueDate', date)}
        error={errorOf('dueDate')}
      />
      <DateField
        label="Start date"
        value={startDate}
        onChange={(date) => pick('startDate', date)}
        error={errorOf('startDate')}
      />
    </>
  );
}
