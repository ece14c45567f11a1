import { useLocalSearchParams } from 'expo-router';
import MagicLinkLanding from '@/components/auth/MagicLinkLanding';
import { useSession } from '@/stores/account/session';
import { servingOrigin } from '@/stores/account/signIn';

export default function SignInLinkRoute() {
  const params = useLocalSearchParams<{ backend?: string; token?: string; '#'?: string }>();
  const chosen = useSession(({ backend }) => backend?.url);
  const backendUrl = servingOrigin ?? params.backend ?? '';
  const token = params.token ?? new URLSearchParams(params['#']).get('token') ?? '';
  const trusted = backendUrl === (chosen ?? servingOrigin);
  return <MagicLinkLanding key={token} backendUrl={backendUrl} token={token} trusted={trusted} />;
}
