import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Box from './light/Box';

interface ChipRowProps {
  children: ReactNode;
}

/** Chips that wrap onto further lines. */
export default function ChipRow({ children }: ChipRowProps) {
  return <Box style={styles.row}>{children}</Box>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
