import type { MagicLink } from '@gtd/core/wire/magicLinks';
import { useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { sendMagicLink, type SentLink } from '@/stores/account/signIn';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import EmailField from './EmailField';
import LinkSent from './LinkSent';

interface NewLinkFormProps {
  /** Empty where a broken link names none. */
  backendUrl: string;
  /** What is wrong with the old link. */
  problem: string;
  forgotPassword?: boolean;
  onPaste(link: MagicLink): void;
}

/** Offers a new magic link in place of one that does not work. */
export default function NewLinkForm(props: NewLinkFormProps) {
  const { backendUrl, problem, forgotPassword, onPaste } = props;
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState<SentLink | null>(null);
  const { busy, refusal, attempt } = useAttempt();
  const send = () =>
    attempt('send', async () => setSent(await sendMagicLink(backendUrl, email, forgotPassword)));

  if (!backendUrl) return <ErrorBanner text={`${problem} Ask for a new one.`} />;
  return (
    <>
      <ErrorBanner text={sent ? null : problem} />
      <EmailField
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={send}
        returnKeyType="send"
        error={refusal?.message}
      />
      <Button label="Send a new link" look="filled" busy={busy !== null} onPress={send} />
      {sent && <LinkSent sent={sent} onPaste={onPaste} />}
    </>
  );
}
