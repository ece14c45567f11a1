import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';

interface SettingValueProps {
  label: string;
  value: string;
}

/** A setting that is only shown: its name at the left, its value at the right. */
export default function SettingValue({ label, value }: SettingValueProps) {
  return (
    <View style={styles.row}>
      <AppText color="secondary">{label}</AppText>
      <AppText selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16 },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
