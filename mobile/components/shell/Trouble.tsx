import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import Button from '../Button';
import Placard from '../Placard';

interface TroubleProps {
  title: string;
  hint: string;
  onRetry(): void;
  onSignOut?(): void;
}

/** Takes the whole screen when the app can't go on. */
export default function Trouble({ title, hint, onRetry, onSignOut }: TroubleProps) {
  return (
    <View role="alert" style={[styles.page, { backgroundColor: useColors().page }]}>
      <Placard icon="exclamation-triangle" title={title} hint={hint}>
        <Button label="Try again" look="filled" onPress={onRetry} />
        {onSignOut && <Button label="Sign out" look="plain" onPress={onSignOut} />}
      </Placard>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
