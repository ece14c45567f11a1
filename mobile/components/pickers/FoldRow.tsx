import { StyleSheet, View } from 'react-native';
import { useVisit } from '@/hooks/editing/useVisit';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import FormField from '../FormField';
import Icon from '../Icon';
import Box from '../light/Box';
import Tappable from '../Tappable';
import type { FoldProps } from './fold';

interface FoldRowProps extends FoldProps {
  open: boolean;
}

/** A field's name and value on one line, and under them its editor while it is open. */
export default function FoldRow({ fold, open, visit, onVisited, onPress }: FoldRowProps) {
  const { label, icon, value, hue, dot, error, editor } = fold;
  const { border } = useColors();
  return (
    <View ref={useVisit(visit, onVisited)} style={[styles.row, { borderColor: border }]}>
      <Tappable
        aria-label={`${label}: ${value ?? 'not set'}`}
        aria-expanded={open}
        onPress={onPress}
        style={styles.line}
      >
        <Box style={styles.icon}>
          <Icon name={icon} size={15} color={hue ? `${hue}Text` : 'secondary'} />
        </Box>
        <View style={styles.words}>
          <AppText variant="label" color="secondary" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.setting}>
            {dot && <Box style={[styles.dot, { backgroundColor: dot }]} />}
            <AppText
              variant="row"
              color={hue ? `${hue}Text` : 'text'}
              numberOfLines={2}
              style={styles.value}
            >
              {value}
            </AppText>
          </View>
        </View>
        <Icon name={open ? 'angle-up' : 'angle-down'} size={16} color="outline" />
      </Tappable>
      {open || error ? (
        <FormField error={error} style={styles.editor}>
          {open && editor}
        </FormField>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The first row's line hides under the card's edge.
  row: { borderTopWidth: 1, marginTop: -1 },
  line: {
    minHeight: SIZES.touch + 2,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  icon: { minWidth: 20, alignItems: 'center' },
  // A value with no room beside its name goes under it.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  label: { flexGrow: 1 },
  setting: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  value: { flexShrink: 1, minWidth: 0, fontSize: 15 },
  editor: { paddingHorizontal: 12, paddingTop: 2, paddingBottom: 12 },
});
