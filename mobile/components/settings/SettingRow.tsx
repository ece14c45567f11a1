import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SIZES, type Hue } from '@/utils/theme';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import IconTile from '../IconTile';
import Tappable from '../Tappable';

interface SettingRowProps {
  icon: IconName;
  label: string;
  hint: string;
  hue?: Hue;
  busy?: boolean;
  onPress(): void;
}

/** A setting that acts: an icon, what it does, and a line about it. */
export default function SettingRow({ icon, label, hint, hue, busy, onPress }: SettingRowProps) {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={hint}
      onPress={() => busy || onPress()}
      style={styles.row}
    >
      <IconTile icon={icon} hue={hue} size={32} />
      <View style={styles.words}>
        <AppText variant="row" color={hue ? `${hue}Text` : 'text'}>
          {label}
        </AppText>
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      </View>
      {busy ? <ActivityIndicator aria-hidden /> : <Icon name="chevron-right" size={12} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touch, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
