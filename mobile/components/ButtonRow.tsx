import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons of equal width, which wrap where their labels would not fit. */
export default function ButtonRow({ children }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, flexBasis: 130 },
});
