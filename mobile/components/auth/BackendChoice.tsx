import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { useSession } from '@/stores/account/session';
import { chooseBackend, servingOrigin } from '@/stores/account/signIn';
import AppText from '../AppText';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import TextField from '../TextField';
import AuthFrame from './AuthFrame';
import BackendOption from './BackendOption';

const OFFICIAL = [
  { label: 'Official – EU', url: process.env.EXPO_PUBLIC_BACKEND_EU },
  { label: 'Official – North America', url: process.env.EXPO_PUBLIC_BACKEND_NA },
];

const UNREACHABLE_HINT =
  "Check the address and your connection. The backend's certificate must also be one that this " +
  'device trusts: from a public authority, or from one that you have installed on it.';

/** The first screen: where this device's lists sync to. */
export default function BackendChoice() {
  const known = useSession(({ backend }) => backend?.url) ?? servingOrigin;
  const [official, setOfficial] = useState(
    OFFICIAL.find(({ url }) => url && (!known || (!servingOrigin && url === known))),
  );
  const [typed, setTyped] = useState(known ?? '');
  const { busy, refusal, attempt, clear } = useAttempt();

  function choose(option: typeof official) {
    setOfficial(option);
    clear();
  }

  const proceed = () =>
    attempt('continue', async () => {
      await chooseBackend(official?.url ?? typed);
      router.replace('/sign-in');
    });

  return (
    <AuthFrame title="GTD Organizer" subtitle="Choose the backend that syncs your lists.">
      <View role="radiogroup" style={styles.options}>
        {OFFICIAL.map((option) => (
          <BackendOption
            key={option.label}
            label={option.label}
            hint={option.url || 'Not available in this build'}
            disabled={!option.url}
            chosen={option === official}
            onPress={() => choose(option)}
          />
        ))}
        <BackendOption
          label="Custom URL"
          hint="A backend of your own"
          chosen={!official}
          onPress={() => choose(undefined)}
        />
      </View>
      {official ? (
        <ErrorBanner text={refusal?.message} />
      ) : (
        <TextField
          label="Backend URL"
          value={typed}
          error={refusal?.message}
          onChangeText={(text) => {
            setTyped(text);
            clear();
          }}
          onSubmitEditing={proceed}
          placeholder="https://"
          inputMode="url"
          returnKeyType="go"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {!official && refusal?.code === 'unreachable' && (
        <AppText variant="small" color="secondary">
          {UNREACHABLE_HINT}
        </AppText>
      )}
      <Button label="Continue" look="filled" busy={busy !== null} onPress={proceed} />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
