import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import AppText from './AppText';
import FormScroll from './FormScroll';
import IconButton from './IconButton';
import Box from './light/Box';

interface PanelProps {
  title: string;
  onClose(): void;
  /** Stands between the title and the close button. */
  accessory?: ReactNode;
  /** Buttons that stay in view while the body scrolls. */
  footer?: ReactNode;
  /** For a body that is a list with its own scrolling. */
  scrollsItself?: boolean;
  children: ReactNode;
}

/** The inside of a sheet or of the detail pane: a title bar, a scrolling form and a footer. */
export default function Panel(props: PanelProps) {
  const { title, onClose, accessory, footer, scrollsItself, children } = props;
  const { border } = useColors();
  return (
    <Box style={styles.grow}>
      <Box style={styles.header}>
        <AppText variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {accessory}
        <IconButton icon="times" label="Close" onPress={onClose} />
      </Box>
      {scrollsItself ? (
        <Box style={styles.grow}>{children}</Box>
      ) : (
        <FormScroll contentStyle={styles.body}>{children}</FormScroll>
      )}
      {footer ? <Box style={[styles.footer, { borderColor: border }]}>{footer}</Box> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, paddingLeft: 16 },
  title: { flex: 1 },
  body: { padding: 16, paddingTop: 4, gap: 16 },
  footer: { paddingHorizontal: 16, paddingVertical: 12, gap: 8, borderTopWidth: 1 },
});
