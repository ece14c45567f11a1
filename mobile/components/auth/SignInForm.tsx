import { ERROR_CODES } from '@gtd/core/wire/errors';
import type { MagicLink } from '@gtd/core/wire/magicLinks';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { messageAt } from '@/stores/editing/refusal';
import { useSession, type Backend } from '@/stores/account/session';
import { createAccount, sendMagicLink, signIn, type SentLink } from '@/stores/account/signIn';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ErrorBanner from '../ErrorBanner';
import AuthFrame from './AuthFrame';
import EmailField from './EmailField';
import LinkSent from './LinkSent';
import MagicLinkLanding from './MagicLinkLanding';
import PasswordField from './PasswordField';

const WHY_ENDED = {
  expired: 'Your session has ended. Changes not yet sent are kept for your next sign-in.',
  cutOff:
    'This device was signed out from another one, and its copy of your lists was erased. Changes not yet sent are kept for your next sign-in.',
  gone: 'The backend signed this device out. Changes not yet sent are kept.',
  accountDeleted: 'This account was deleted, and its lists were erased from this device.',
};

interface SignInFormProps {
  backend: Backend;
}

/** Signing in, creating an account and asking for a magic link, on one screen. */
export default function SignInForm({ backend }: SignInFormProps) {
  const ended = useSession((session) => session.ended);
  const [email, setEmail] = useState(ended?.reason === 'expired' ? ended.email : '');
  const [password, setPassword] = useState('');
  const [sent, setSent] = useState<SentLink | null>(null);
  const [pasted, setPasted] = useState<MagicLink | null>(null);
  const passwordField = useRef<TextInput>(null);
  const { busy, refusal, attempt } = useAttempt();

  const step = (label: string, run: () => Promise<SentLink> | Promise<void>) => ({
    label,
    busy: busy === label,
    onPress: () =>
      attempt(label, async () => {
        setSent(null);
        setSent((await run()) ?? null);
      }),
  });
  const signInStep = step('Sign in', () => signIn(backend, { email, password }));
  const hint = refusal?.code === ERROR_CODES.wrongCredentials && 'New here? Choose Create account.';

  if (pasted) {
    return (
      <MagicLinkLanding
        backendUrl={backend.url}
        link={pasted}
        source="pasted"
        onCancel={() => setPasted(null)}
      />
    );
  }
  return (
    <AuthFrame
      title="Welcome"
      subtitle={`Your lists sync through ${backend.url.replace('https://', '')}`}
      footer={
        <ButtonRow>
          <Button
            look="plain"
            {...step('Forgot password?', () => sendMagicLink(backend.url, email, true))}
            // Named by its text, so that the only thing labelled "password" is the field.
            aria-label={undefined}
          />
          <Button label="Change backend" look="plain" onPress={() => router.navigate('/backend')} />
        </ButtonRow>
      }
    >
      {ended && !refusal && !sent && <Banner icon="info-circle" text={WHY_ENDED[ended.reason]} />}
      <EmailField
        value={email}
        onChangeText={setEmail}
        error={messageAt(refusal, 'email')}
        onSubmitEditing={() => passwordField.current?.focus()}
        returnKeyType="next"
      />
      <PasswordField
        ref={passwordField}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={messageAt(refusal, 'password')}
        onSubmitEditing={signInStep.onPress}
      />
      {refusal && !messageAt(refusal, 'email') && !messageAt(refusal, 'password') && (
        <ErrorBanner text={hint ? `${refusal.message} ${hint}` : refusal.message} />
      )}
      <Button look="filled" {...signInStep} />
      <ButtonRow>
        <Button {...step('Create account', () => createAccount(backend, { email, password }))} />
        <Button {...step('Send magic link', () => sendMagicLink(backend.url, email))} />
      </ButtonRow>
      {sent && <LinkSent sent={sent} onPaste={setPasted} />}
    </AuthFrame>
  );
}
