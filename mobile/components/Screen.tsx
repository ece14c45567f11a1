import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '@/utils/theme';
import AppText from './AppText';
import FormScroll from './FormScroll';
import Box from './light/Box';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A button at the right of the title. */
  accessory?: ReactNode;
  /** Stays in view under the title, such as the capture field or filters. */
  pinned?: ReactNode;
  /** For a body that is a list with its own scrolling, such as RecordList. */
  scrollsItself?: boolean;
  children: ReactNode;
}

/** A page: its title, and a column of readable width. */
export default function Screen(props: ScreenProps) {
  const { title, subtitle, accessory, pinned, scrollsItself, children } = props;
  return (
    <Box style={styles.fill}>
      <Box style={[columnStyle, styles.top]}>
        <Box style={styles.titleLine}>
          <AppText variant="title" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Box>
        {subtitle ? (
          <AppText variant="small" color="secondary" style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
        {pinned}
      </Box>
      {scrollsItself ? (
        children
      ) : (
        <FormScroll contentStyle={[columnStyle, styles.body]}>{children}</FormScroll>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.column, alignSelf: 'center', paddingHorizontal: 16 },
  top: { paddingTop: 10, paddingBottom: 8, gap: 8 },
  titleLine: {
    minHeight: SIZES.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  // Close under the title, whose line is as tall as a button on every screen.
  subtitle: { marginTop: -14 },
  body: { paddingTop: 4, paddingBottom: 72, gap: 16 },
});

/** Centres content in the page's column. */
export const columnStyle = styles.column;
