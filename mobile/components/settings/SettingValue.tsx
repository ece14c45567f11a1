import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';

interface SettingValueProps {
  label: string;
  value: string;
}

/** A setting that is only shown: its name at the left, its value at the right or below. */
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
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  value: { flexShrink: 1, minWidth: 0 },
});
