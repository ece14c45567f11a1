import { ERROR_CODES } from '@gtd/core/wire/errors';
import { appLink, browserLink, type MagicLink } from '@gtd/core/wire/magicLinks';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { useSession } from '@/stores/account/session';
import { signInByLink } from '@/stores/account/signIn';
import AppText from '../AppText';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import TextField from '../TextField';
import AuthFrame from './AuthFrame';
import FirstLinkChoice from './FirstLinkChoice';
import NewLinkForm from './NewLinkForm';

interface MagicLinkLandingProps {
  backendUrl: string;
  link: MagicLink;
  /** `ownBackend` served this page, or is the one that the user chose. */
  source: 'pasted' | 'ownBackend' | 'otherBackend';
  onCancel(): void;
}

// Many mail apps make only the https link tappable, and it works once, so the page must not spend it.
const IN_PHONE_BROWSER = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

/** Signs in by a magic link. It asks first where the link may be meant for another place or account. */
export default function MagicLinkLanding(props: MagicLinkLandingProps) {
  const { backendUrl, source, onCancel } = props;
  const [link, setLink] = useState(props.link);
  const [wasSignedIn] = useState(() => useSession.getState().phase === 'signedIn');
  const { busy, refusal, attempt } = useAttempt();
  const [isFirstLink, setFirstLink] = useState(false);
  if (!isFirstLink && refusal?.code === ERROR_CODES.firstLink) setFirstLink(true);

  const follow = (answer?: { password?: string }, followed = link) =>
    attempt(answer?.password ? 'password' : 'link', async () => {
      setLink(followed);
      await signInByLink(backendUrl, followed, answer);
      router.replace('/inbox');
    });
  const isWhole = Boolean(link.token && backendUrl);
  const wasOpened = source !== 'pasted';
  const belongsElsewhere = wasOpened && link.fromElsewhere && Platform.OS === 'web';
  const mayBeForTheApp = wasOpened && IN_PHONE_BROWSER;
  const asks = source === 'otherBackend' || wasSignedIn || belongsElsewhere || mayBeForTheApp;
  const followIfSafe = useEffectEvent(() => void (isWhole && !asks && follow()));
  useEffect(() => followIfSafe(), []);

  function body() {
    if (!isWhole || refusal?.code === ERROR_CODES.linkExpired) {
      return (
        <NewLinkForm
          backendUrl={backendUrl}
          problem={refusal?.message ?? 'This link is incomplete.'}
          forgotPassword={link.forgotPassword}
          onPaste={(pasted) => void follow(undefined, pasted)}
        />
      );
    }
    if (isFirstLink) return <FirstLinkChoice busy={busy} refusal={refusal} onAnswer={follow} />;
    return (
      <>
        <ErrorBanner text={refusal?.message} />
        {belongsElsewhere && (
          <>
            <AppText>
              You asked for this link in the app on another site, where changes may be waiting to be
              sent. Copy it, and paste it there.
            </AppText>
            <TextField
              label="Your link"
              value={browserLink(backendUrl, link)}
              readOnly
              selectTextOnFocus
            />
          </>
        )}
        {!refusal && (
          <AppText>
            {wasSignedIn ? 'This link replaces the session that is open here. ' : ''}
            Go on only if you asked for it yourself.
          </AppText>
        )}
        <Button
          label={belongsElsewhere ? 'Continue on this site' : 'Continue'}
          look={belongsElsewhere ? 'tinted' : 'filled'}
          busy={busy !== null}
          onPress={() => follow()}
        />
        {mayBeForTheApp && (
          <Button
            label="Open in the app"
            onPress={() => window.location.assign(appLink(backendUrl, link))}
          />
        )}
      </>
    );
  }

  return (
    <AuthFrame title="Magic link" subtitle={backendUrl}>
      {body()}
      <Button label="Cancel" look="plain" onPress={onCancel} />
    </AuthFrame>
  );
}
