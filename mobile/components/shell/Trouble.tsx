import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import Button from '../Button';
import EmptyState from '../EmptyState';

interface TroubleProps {
  title: string;
  hint: string;
  onRetry(): void;
}

/** Takes the whole screen when the app can't go on. */
export default function Trouble({ title, hint, onRetry }: TroubleProps) {
  return (
    <View role="alert" style={[styles.page, { backgroundColor: useColors().page }]}>
      <EmptyState icon="exclamation-triangle" title={title} hint={hint}>
        <Button label="Try again" look="filled" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
