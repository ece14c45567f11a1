import { Redirect } from 'expo-router';
import AppShell from '@/components/shell/AppShell';
import { useAccountStore } from '@/stores/account/account';
import { useSession } from '@/stores/account/session';

export default function TabsLayout() {
  const signedIn = useSession(({ phase }) => phase === 'signedIn');
  const userId = useAccountStore(({ account }) => account?.signedInUser.id);
  return signedIn ? <AppShell key={userId} /> : <Redirect href="/" />;
}
