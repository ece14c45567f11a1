import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '@/utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import Box from './light/Box';
import Tappable from './Tappable';

interface GroupHeaderProps {
  title: string;
  count?: number;
  /** A context's colour. */
  dot?: string;
  /** Makes the group collapsible. */
  onToggle?(): void;
  collapsed?: boolean;
  trailing?: ReactNode;
}

/** The heading over a group of rows. */
export default function GroupHeader(props: GroupHeaderProps) {
  const { title, count, dot, onToggle, collapsed = false, trailing } = props;
  const words = (
    <>
      {dot ? <Box style={[styles.dot, { backgroundColor: dot }]} /> : null}
      <AppText
        variant="strong"
        role="heading"
        aria-level={2}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {count !== undefined && (
        <AppText variant="small" color="secondary">
          {count.toLocaleString()}
        </AppText>
      )}
    </>
  );
  return (
    <Box style={styles.header}>
      {onToggle ? (
        <Tappable aria-expanded={!collapsed} onPress={onToggle} style={styles.words}>
          <Box style={styles.chevron}>
            <Icon name={collapsed ? 'chevron-right' : 'chevron-down'} size={12} />
          </Box>
          {words}
        </Tappable>
      ) : (
        <Box style={styles.words}>{words}</Box>
      )}
      {trailing}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    minHeight: SIZES.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: 8,
  },
  chevron: { width: 16, alignItems: 'center' },
  dot: { width: 10, height: 10, borderRadius: 5 },
  title: { flexShrink: 1 },
});
