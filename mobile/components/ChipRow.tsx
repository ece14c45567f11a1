import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
}

/** Chips that wrap onto further lines. */
export default function ChipRow({ children }: ChipRowProps) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
