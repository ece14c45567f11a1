import { matching } from '@gtd/core/process/suggestions';
import { allLive } from '@gtd/core/records/reader';
import { latestFirst } from '@gtd/core/records/order';
import type { Item } from '@gtd/core/records/types';
import { InvalidInput } from '@gtd/core/records/validation';
import { fold } from '@gtd/core/search/fold';
import { useState } from 'react';
import { useTypedValue } from '@/hooks/editing/useTypedValue';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { ruleInput } from '@/stores/editing/edits';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import TextField from '../TextField';

interface ActionPickerProps {
  /** The day whose actions are offered first. */
  date: string;
  value: string | null;
  onChange(itemId: string | null): void;
}

const SHOWN = 4;

/** Chooses an action, open or finished, or none: among the likely ones, or those found by typing. */
export default function ActionPicker({ date, value, onChange }: ActionPickerProps) {
  const ledger = useLedger((whole) => whole);
  const [actions] = useState(() => {
    const ofTheDay = new Set([
      ...ledger.completionsOn(date).map(({ id }) => id),
      ...ledger.workOn(date).map(({ session }) => session.itemId),
    ]);
    const rank = ({ id, status }: Item) => (ofTheDay.has(id) ? 0 : status === 'open' ? 1 : 2);
    const byChange = latestFirst((item: Item) => item.updatedAt);
    return allLive(ruleInput().records, 'item')
      .filter(({ kind }) => kind === 'action')
      .sort((a, b) => rank(a) - rank(b) || byChange(a, b));
  });
  const find = (text: string) => matching(actions, ({ title }) => title, text);

  // Save finishes this field too, so words that chose nothing can't pass for "No action".
  const search = useTypedValue<string>('Action', (text) => {
    if (text.trim() === '') return;
    const [first] = find(text);
    if (!first) throw new InvalidInput('No action has these words.');
    if (fold(first.title) !== fold(text.trim())) throw new InvalidInput('Choose an action below.');
    onChange(first.id);
  });

  const typed = search.typed?.trim();
  const shown = (typed ? find(typed) : actions).slice(0, SHOWN);
  const chosen = actions.find(({ id }) => id === value);
  if (chosen && !typed && !shown.includes(chosen)) shown.unshift(chosen);

  function choose(itemId: string | null) {
    search.drop();
    onChange(itemId);
  }

  return (
    <FormField label="Action">
      <TextField
        label="Find an action"
        placeholder="Find an action"
        hideLabel
        value={search.typed ?? ''}
        error={search.error}
        onChangeText={search.type}
        onSubmitEditing={() => (typed && shown[0] ? choose(shown[0].id) : search.enter())}
      />
      <ChipRow>
        <Chip label="No action" selected={value === null} onPress={() => choose(null)} />
        {shown.map(({ id, title, status }) => (
          <Chip
            key={id}
            label={title}
            icon={status === 'done' ? 'check' : undefined}
            selected={id === value}
            onPress={() => choose(id)}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}
