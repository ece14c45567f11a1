import { Redirect, router } from 'expo-router';
import SignInForm from '@/components/auth/SignInForm';
import { useBack } from '@/hooks/shell/useBack';
import { useSession } from '@/stores/account/session';

export default function SignInRoute() {
  const backend = useSession((session) => session.backend);
  useBack(backend ? () => router.replace('/backend') : null);
  return backend ? <SignInForm backend={backend} /> : <Redirect href="/backend" />;
}
