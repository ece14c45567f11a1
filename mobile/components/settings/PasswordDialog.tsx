import { LIMITS } from '@gtd/core/limits';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { changePassword } from '@/stores/account/access';
import { messageAt } from '@/stores/editing/refusal';
import ForgotPassword from '../auth/ForgotPassword';
import PasswordField from '../auth/PasswordField';
import ErrorBanner from '../ErrorBanner';
import Confirmation from './Confirmation';

interface PasswordDialogProps {
  /** Just after a magic link, the old password is not needed. */
  afterLink?: boolean;
  onClose(): void;
}

/** Sets a new password. */
export default function PasswordDialog({ afterLink = false, onClose }: PasswordDialogProps) {
  const [password, setPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const newField = useRef<TextInput>(null);
  const { busy, refusal, attempt } = useAttempt();
  const [asksForOld, setAsksForOld] = useState(!afterLink);
  if (!asksForOld && refusal?.code === ERROR_CODES.passwordNeeded) setAsksForOld(true);

  const save = () =>
    attempt('save', async () => {
      await changePassword(password, newPassword);
      onClose();
    });

  return (
    <Confirmation
      title={afterLink ? 'Choose a new password' : 'Change password'}
      text={`Use at least ${LIMITS.passwordMin} characters. Your other devices are signed out, and need the new one.`}
      action="Save"
      hue="accent"
      busy={busy !== null}
      onConfirm={save}
      onClose={onClose}
    >
      {asksForOld && (
        <PasswordField
          label="Current password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => newField.current?.focus()}
          returnKeyType="next"
          autoFocus
          error={messageAt(refusal, 'password')}
        />
      )}
      <PasswordField
        ref={newField}
        label="New password"
        value={newPassword}
        onChangeText={setNewPassword}
        onSubmitEditing={save}
        autoComplete="new-password"
        autoFocus={afterLink}
        error={messageAt(refusal, 'newPassword')}
      />
      <ErrorBanner text={refusal?.field ? null : refusal?.message} />
      {asksForOld && <ForgotPassword />}
    </Confirmation>
  );
}
