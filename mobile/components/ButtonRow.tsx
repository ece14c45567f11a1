import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Box from './light/Box';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons of equal width, which wrap where their labels would not fit. */
export default function ButtonRow({ children }: ButtonRowProps) {
  return (
    <Box style={styles.row}>
      {Children.map(children, (button) => button && <Box style={styles.cell}>{button}</Box>)}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, flexBasis: 130 },
});
