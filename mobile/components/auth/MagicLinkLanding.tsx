import { appLink } from '@gtd/core/wire/magicLinks';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { useSession } from '@/stores/account/session';
import { signInByLink } from '@/stores/account/signIn';
import AppText from '../AppText';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import AuthFrame from './AuthFrame';

interface MagicLinkLandingProps {
  backendUrl: string;
  token: string;
  /** Whether the link's backend served this page, or is the one that the user chose. */
  trusted: boolean;
}

// Many mail apps make only the https link tappable, and it works once, so the page must not spend it.
const IN_PHONE_BROWSER = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

/** Signs in by a magic link. A link that would change the account or the backend asks first. */
export default function MagicLinkLanding({ backendUrl, token, trusted }: MagicLinkLandingProps) {
  const [wasSignedIn] = useState(() => useSession.getState().phase === 'signedIn');
  const { busy, refusal, attempt } = useAttempt();
  const whole = Boolean(token && backendUrl);

  const follow = () =>
    attempt('link', async () => {
      await signInByLink(backendUrl, token);
      router.replace('/inbox');
    });
  const atOnce = whole && trusted && !wasSignedIn && !IN_PHONE_BROWSER;
  const followIfSafe = useEffectEvent(() => void (atOnce && follow()));
  useEffect(() => followIfSafe(), []);

  const problem = whole ? refusal?.message : 'This link is incomplete. Ask for a new one.';
  return (
    <AuthFrame title="Magic link" subtitle={backendUrl}>
      <ErrorBanner text={problem} />
      {whole && !problem && (
        <AppText>
          {wasSignedIn ? 'This link replaces the account that is signed in here. ' : ''}
          Go on only if you asked for it yourself.
        </AppText>
      )}
      {whole && <Button label="Continue" look="filled" busy={busy !== null} onPress={follow} />}
      {whole && IN_PHONE_BROWSER && (
        <Button
          label="Open in the app"
          onPress={() => window.location.assign(appLink(backendUrl, { token }))}
        />
      )}
      <Button label="Cancel" look="plain" onPress={() => router.replace('/')} />
    </AuthFrame>
  );
}
