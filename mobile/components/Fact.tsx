import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import type { Hue } from '@/utils/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Box from './light/Box';

interface FactProps {
  text: string;
  icon?: IconName;
  /** Makes it a tinted badge, such as the red one for overdue. */
  hue?: Hue;
}

/** A small fact about a record: its date, its project, a count. */
export default function Fact({ text, icon, hue }: FactProps) {
  const colors = useColors();
  const ink = hue ? (`${hue}Text` as const) : 'secondary';
  return (
    <Box style={[styles.fact, hue && [styles.badge, { backgroundColor: colors[`${hue}Tint`] }]]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <AppText variant="caption" color={ink} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </Box>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1, maxWidth: '100%' },
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 4 },
  text: { flexShrink: 1 },
});
