import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES, type Hue } from '@/utils/theme';
import Tappable from './Tappable';

interface ToggleProps {
  label: string;
  on: boolean;
  hue?: Hue;
  onPress(): void;
}

/** A switch. Its label is for screen readers; the words that are seen stand beside it. */
export default function Toggle({ label, on, hue = 'accent', onPress }: ToggleProps) {
  const colors = useColors();
  const backgroundColor = on ? colors[`${hue}Fill`] : colors.outline;
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.track, on && styles.on, { backgroundColor }]}>
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { height: SIZES.touch, justifyContent: 'center', borderRadius: 22 },
  track: { width: 51, padding: 2, borderRadius: 16, alignItems: 'flex-start' },
  on: { alignItems: 'flex-end' },
  thumb: { width: 27, height: 27, borderRadius: 14 },
});
