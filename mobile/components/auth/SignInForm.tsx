import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { messageAt } from '@/stores/editing/refusal';
import { useSession, type Backend } from '@/stores/account/session';
import { createAccount, sendMagicLink, signIn } from '@/stores/account/signIn';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ErrorBanner from '../ErrorBanner';
import IconButton from '../IconButton';
import TextField from '../TextField';
import AuthFrame from './AuthFrame';

const WHY_ENDED = {
  expired: 'Your session has ended. Changes not yet sent are kept for your next sign-in.',
  cutOff: 'This device was signed out from another one.',
  gone: 'The backend signed this device out. Changes not yet sent are kept.',
  accountDeleted: 'You were signed out, and your lists were erased from this device.',
};

const LINK_SENT = {
  smtp: 'If this address has an account, a link is on its way. It works once, for 15 minutes.',
  file: 'This backend sends no mail. If this address has an account, its link is in the mail folder of the backend’s data folder, and works for 15 minutes.',
};

interface SignInFormProps {
  backend: Backend;
}

/** Signing in, creating an account and asking for a magic link, on one screen. */
export default function SignInForm({ backend }: SignInFormProps) {
  const ended = useSession((session) => session.ended);
  const [email, setEmail] = useState(ended?.reason === 'expired' ? ended.email : '');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [linkSent, setLinkSent] = useState(false);
  const passwordField = useRef<TextInput>(null);
  const { busy, refusal, attempt } = useAttempt();

  const step = (label: string, run: typeof signIn) => ({
    label,
    busy: busy === label,
    onPress: () =>
      attempt(label, async () => {
        setLinkSent(false);
        await run(backend, { email, password });
        setLinkSent(run === sendMagicLink);
      }),
  });
  const signInStep = step('Sign in', signIn);

  return (
    <AuthFrame
      title="Welcome"
      subtitle={`Your lists sync through ${backend.url.replace('https://', '')}`}
      footer={
        <Button label="Change backend" look="plain" onPress={() => router.navigate('/backend')} />
      }
    >
      {ended && !refusal && <Banner icon="info-circle" text={WHY_ENDED[ended.reason]} />}
      <TextField
        label="E-mail"
        value={email}
        onChangeText={setEmail}
        error={messageAt(refusal, 'email')}
        onSubmitEditing={() => passwordField.current?.focus()}
        returnKeyType="next"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        ref={passwordField}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={messageAt(refusal, 'password')}
        onSubmitEditing={signInStep.onPress}
        returnKeyType="go"
        secureTextEntry={!revealed}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        inset={
          <IconButton
            icon={revealed ? 'eye-slash' : 'eye'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {refusal && !messageAt(refusal, 'email') && !messageAt(refusal, 'password') && (
        <ErrorBanner text={refusal.message} />
      )}
      {linkSent && (
        <Banner hue="accent" icon="envelope-o" text={LINK_SENT[backend.mail ?? 'smtp']} />
      )}
      <Button look="filled" {...signInStep} />
      <ButtonRow>
        <Button {...step('Create account', createAccount)} />
        <Button {...step('Send magic link', sendMagicLink)} />
      </ButtonRow>
    </AuthFrame>
  );
}
