import type { ProcessForm, Proposal } from '@gtd/core/process/proposal';
import type { Item } from '@gtd/core/records/types';
import { changeForm, pickChoices } from '@/stores/capture/process';
import { messageAt, type Refusal } from '@/stores/editing/refusal';
import AppointmentTimeFields from '../appointments/AppointmentTimeFields';
import WaitingOnField from '../pickers/WaitingOnField';
import TextField from '../TextField';
import ChoicesForm from './ChoicesForm';

interface OutcomeFormProps {
  item: Item;
  form: ProcessForm;
  proposal: Proposal;
  refusal?: Refusal;
  /** How often a tile has been picked. Each time, the form's first field takes the focus. */
  turn: number;
  onSave(): void;
  backToKeys(): void;
}

/** The fields that show their own refusal. */
export const FIELDS_IN_FORMS = ['dueDate', 'endsAt', 'location', 'waitingOn'];

/** What the chosen outcome asks for. */
export default function OutcomeForm(props: OutcomeFormProps) {
  const { item, form, proposal, refusal, turn, onSave, backToKeys } = props;
  const { id } = item;
  const { to = 'action' } = form;
  if (to === 'appointment') {
    return (
      <AppointmentTimeFields
        value={proposal.timing}
        error={refusal}
        onChange={(timing) => changeForm(id, { timing })}
        onSubmit={onSave}
      />
    );
  }

  // A form that comes back by Undo or Skip leaves the focus alone, since the next key may be U or S.
  const lead = { autoFocus: turn > 0, returnKeyType: 'done', onSubmitEditing: onSave } as const;
  return (
    <>
      {to === 'project' && (
        <TextField
          key={turn}
          {...lead}
          label="First action"
          placeholder="What is the very next step?"
          autoComplete="off"
          value={form.firstAction ?? ''}
          onChangeText={(firstAction) => changeForm(id, { firstAction })}
        />
      )}
      {to === 'waiting' && (
        <WaitingOnField
          key={turn}
          {...lead}
          value={form.waitingOn ?? item.waitingOn ?? ''}
          error={messageAt(refusal, 'waitingOn')}
          onChangeText={(waitingOn) => changeForm(id, { waitingOn })}
        />
      )}
      <ChoicesForm
        key={to}
        to={to}
        choices={proposal.choices}
        picks={form.picks}
        refusal={refusal}
        onChange={(change) => pickChoices(id, change)}
        onSave={onSave}
        backToKeys={backToKeys}
      />
    </>
  );
}
