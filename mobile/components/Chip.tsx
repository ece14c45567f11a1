import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES } from '@/utils/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Box from './light/Box';
import Tappable, { type TappableProps } from './Tappable';

interface ChipProps extends TappableProps {
  label: string;
  /** Left out for a chip that acts rather than chooses. */
  selected?: boolean;
  icon?: IconName;
  /** A context's colour. */
  dot?: string;
}

/** A pill that filters or chooses. Its touch target is taller than it looks. */
export default function Chip({ label, selected, icon, dot, style, ...rest }: ChipProps) {
  const colors = useColors();
  const ink = selected ? 'onFill' : 'text';
  const look = selected
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Tappable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      {...rest}
      style={[styles.target, style]}
    >
      <Box style={[styles.pill, look]}>
        {dot && <Box style={[styles.dot, { backgroundColor: selected ? colors.onFill : dot }]} />}
        {icon && <Icon name={icon} size={14} color={selected ? 'onFill' : 'secondary'} />}
        <AppText variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Box>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touch,
    minWidth: SIZES.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: 22,
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: 18,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
});
