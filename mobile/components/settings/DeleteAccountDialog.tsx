import { DELETION_WORD } from '@gtd/core/wire/accounts';
import { useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { deleteAccount } from '@/stores/account/session';
import TextField from '../TextField';
import Confirmation from './Confirmation';

interface DeleteAccountDialogProps {
  onClose(): void;
}

/** Asks for the typed word, then has the backend delete the account. */
export default function DeleteAccountDialog({ onClose }: DeleteAccountDialogProps) {
  const { busy, refusal, attempt } = useAttempt();
  const [typed, setTyped] = useState('');
  const confirmed = typed.trim().toUpperCase() === DELETION_WORD;
  const request = () => void (confirmed && attempt('deletion', deleteAccount));

  return (
    <Confirmation
      title="Delete your account?"
      text="Every device is signed out, and all your data is erased. This can't be undone, so export first whatever you want to keep."
      action="Delete account"
      disabled={!confirmed}
      busy={busy !== null}
      onConfirm={request}
      onClose={onClose}
    >
      <TextField
        label={`Type ${DELETION_WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={request}
        error={refusal && `The deletion was not confirmed: ${refusal.message}`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </Confirmation>
  );
}
