import { readMagicLink } from '@gtd/core/wire/magicLinks';
import { router, useLocalSearchParams } from 'expo-router';
import MagicLinkLanding from '@/components/auth/MagicLinkLanding';
import { useSession } from '@/stores/account/session';
import { servingOrigin } from '@/stores/account/signIn';

export default function SignInLinkRoute() {
  const { backend, '#': fragment, ...query } = useLocalSearchParams<Record<string, string>>();
  const chosen = useSession((session) => session.backend?.url);
  const backendUrl = servingOrigin ?? backend ?? '';
  const link = readMagicLink(`${new URLSearchParams(query)} ${fragment}`);
  return (
    <MagicLinkLanding
      key={link.token}
      backendUrl={backendUrl}
      link={link}
      source={backendUrl === (chosen ?? servingOrigin) ? 'ownBackend' : 'otherBackend'}
      onCancel={() => router.replace('/')}
    />
  );
}
