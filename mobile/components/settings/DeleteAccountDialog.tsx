import { DELETION_WORD } from '@gtd/core/wire/accounts';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { deleteAccount } from '@/stores/account/session';
import { messageAt } from '@/stores/editing/refusal';
import ForgotPassword from '../auth/ForgotPassword';
import PasswordField from '../auth/PasswordField';
import TextField from '../TextField';
import Confirmation from './Confirmation';

interface DeleteAccountDialogProps {
  onClose(): void;
}

/** Asks for the typed word, and for the password unless the user has just signed in. */
export default function DeleteAccountDialog({ onClose }: DeleteAccountDialogProps) {
  const { busy, refusal, attempt } = useAttempt();
  const [typed, setTyped] = useState('');
  const confirmed = typed.trim().toUpperCase() === DELETION_WORD;
  // Only the backend knows whether the sign-in is recent enough. Null until it has asked.
  const [password, setPassword] = useState<string | null>(null);
  if (password === null && refusal?.code === ERROR_CODES.passwordNeeded) setPassword('');
  const request = () =>
    void (confirmed && attempt('deletion', () => deleteAccount(password || undefined)));
  const problem = refusal?.field === 'password' ? null : refusal;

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
        error={problem && `The deletion was not confirmed: ${problem.message}`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      {password !== null && (
        <>
          <PasswordField
            label="Password"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={request}
            error={messageAt(refusal, 'password')}
            autoFocus
          />
          <ForgotPassword />
        </>
      )}
    </Confirmation>
  );
}
