import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Box from '../light/Box';

interface PagerProps {
  title: string;
  subtitle: string;
  unit: 'week' | 'month' | 'year';
  isLast?: boolean;
  onTurn(step: -1 | 1): void;
  /** Stands before the arrows. */
  children?: ReactNode;
}

/** The head of a week, a month or a year, with arrows to the one before and after. */
export default function Pager({ title, subtitle, unit, isLast, onTurn, children }: PagerProps) {
  return (
    <Box style={styles.pager}>
      <View style={styles.words} aria-live="polite">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small" color="secondary">
          {subtitle}
        </AppText>
      </View>
      {children}
      <IconButton
        icon="chevron-left"
        size={14}
        color="accentText"
        label={`Previous ${unit}`}
        repeats
        onPress={() => onTurn(-1)}
      />
      <IconButton
        icon="chevron-right"
        size={14}
        color={isLast ? 'secondary' : 'accentText'}
        label={`Next ${unit}`}
        disabled={isLast}
        repeats
        onPress={() => onTurn(1)}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  words: { flex: 1 },
});
