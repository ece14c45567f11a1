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
  onSave(): void;
  backToKeys(): void;
}

/** The fields that show their own refusal. */
export const FIELDS_IN_FORMS = ['dueDate', 'endsAt', 'location', 'waitingOn'];

/** What the chosen outcome asks for. */
export default function OutcomeForm(props: OutcomeFormProps) {
  const { item, form, proposal, refusal, onSave, backToKeys } = props;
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

  const lead = { autoFocus: true, returnKeyType: 'done', onSubmitEditing: onSave } as const;
  return (
    <>
      {to === 'project' && (
        <TextField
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
