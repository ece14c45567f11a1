import { useImperativeHandle } from 'react';
import { messageAt } from '@/stores/editing/refusal';
import WaitingOnField from '../pickers/WaitingOnField';
import type { FormProps } from './formProps';

/** Whom the item waits on. */
export default function WaitingForm({ item, form, onChange, onSave, ref }: FormProps) {
  const waitingOn = form.waitingOn ?? item.waitingOn ?? '';
  useImperativeHandle(ref, () => ({ outcome: () => ({ to: 'waiting', waitingOn }) }));

  return (
    <WaitingOnField
      autoFocus
      returnKeyType="done"
      value={waitingOn}
      error={messageAt(form.refusal, 'waitingOn')}
      onChangeText={(name) => onChange({ waitingOn: name })}
      onSubmitEditing={onSave}
    />
  );
}
