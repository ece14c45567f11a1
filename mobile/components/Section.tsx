import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { SOFT_SHADOW } from '@/utils/theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Box from './light/Box';

interface SectionProps {
  title?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A rounded card that holds one part of a page. */
export default function Section({ title, icon, style, children }: SectionProps) {
  const { surface, border } = useColors();
  return (
    <Box style={[styles.section, { backgroundColor: surface, borderColor: border }, style]}>
      {title ? (
        <Box style={styles.header}>
          {icon && <IconTile icon={icon} size={32} />}
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
        </Box>
      ) : null}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  section: { padding: 16, gap: 12, borderRadius: 12, borderWidth: 1, boxShadow: SOFT_SHADOW },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
