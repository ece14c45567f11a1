import { Redirect, Slot } from 'expo-router';
import { useSession } from '@/stores/account/session';

export default function AuthLayout() {
  const signedIn = useSession(({ phase }) => phase === 'signedIn');
  return signedIn ? <Redirect href="/inbox" /> : <Slot />;
}
