import { Redirect } from 'expo-router';
import { useSession } from '@/stores/account/session';

export default function StartRoute() {
  const { phase, backend } = useSession();
  return <Redirect href={phase === 'signedIn' ? '/inbox' : backend ? '/sign-in' : '/backend'} />;
}
