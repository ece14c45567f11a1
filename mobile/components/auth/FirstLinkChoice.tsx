import { ERROR_CODES } from '@gtd/core/wire/errors';
import { useState } from 'react';
import { messageAt, type Refusal } from '@/stores/editing/refusal';
import AppText from '../AppText';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import PasswordField from './PasswordField';

interface FirstLinkChoiceProps {
  /** Which answer is being sent: `password`, or any other. */
  busy: string | null;
  refusal: Refusal | null;
  onAnswer(answer: { password?: string }): void;
}

/** What an account's first magic link asks, since someone else may have signed up with the address. */
export default function FirstLinkChoice({ busy, refusal, onAnswer }: FirstLinkChoiceProps) {
  const [password, setPassword] = useState('');
  const keep = () => password && onAnswer({ password });
  const isElsewhere = refusal?.field === 'password' || refusal?.code === ERROR_CODES.firstLink;
  return (
    <>
      <AppText>
        This is the first link for this account. If you know its password, enter it, and your
        devices stay signed in.
      </AppText>
      <PasswordField
        label="Password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={keep}
        error={messageAt(refusal, 'password')}
      />
      <ErrorBanner text={isElsewhere ? null : refusal?.message} />
      <Button
        label="Keep my devices signed in"
        look="filled"
        disabled={!password}
        busy={busy === 'password'}
        onPress={keep}
      />
      <AppText color="secondary">
        Forgot it, or never set one? Then every other device is signed out and you choose a new one.
        The lists stay.
      </AppText>
      <Button label="Continue without it" busy={busy === 'link'} onPress={() => onAnswer({})} />
    </>
  );
}
