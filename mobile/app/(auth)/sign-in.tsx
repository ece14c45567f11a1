import { Redirect } from 'expo-router';
import SignInForm from '@/components/auth/SignInForm';
import { useSession } from '@/stores/account/session';

export default function SignInRoute() {
  const backend = useSession((session) => session.backend);
  return backend ? <SignInForm backend={backend} /> : <Redirect href="/backend" />;
}
