import { useState } from 'react';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { useAccount } from '@/stores/account/account';
import { sendMagicLink, signInByLink, type SentLink } from '@/stores/account/signIn';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import LinkSent from './LinkSent';

/** For a signed-in user: sends the magic link after which a new password can be set. */
export default function ForgotPassword() {
  const { backendUrl, signedInUser } = useAccount();
  const [sent, setSent] = useState<SentLink | null>(null);
  const { busy, refusal, attempt } = useAttempt();
  const send = async () => setSent(await sendMagicLink(backendUrl, signedInUser.email, true));
  return (
    <>
      <Button
        label="Forgot password?"
        look="plain"
        busy={busy !== null}
        onPress={() => attempt('send', send)}
      />
      {sent && (
        <LinkSent
          sent={sent}
          onPaste={(link) => void attempt('link', () => signInByLink(backendUrl, link))}
        />
      )}
      <ErrorBanner text={refusal?.message} />
    </>
  );
}
