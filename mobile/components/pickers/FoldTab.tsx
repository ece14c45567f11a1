import { StyleSheet } from 'react-native';
import { useVisit } from '@/hooks/editing/useVisit';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Box from '../light/Box';
import Tappable from '../Tappable';
import type { FoldProps } from './fold';

/** The small button of a field that is not set. */
export default function FoldTab({ fold, visit, onVisited, onPress }: FoldProps) {
  const { raised } = useColors();
  const name = fold.unsetName ?? fold.label;
  return (
    <Tappable
      ref={useVisit(visit, onVisited)}
      aria-label={name}
      aria-expanded={false}
      onPress={onPress}
      style={styles.target}
    >
      <Box style={[styles.tab, { backgroundColor: raised }]}>
        <Icon name={fold.icon} size={13} />
        <AppText variant="label">{name}</AppText>
      </Box>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touch, justifyContent: 'center', borderRadius: 8 },
  tab: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
