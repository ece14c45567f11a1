import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/shell/useColors';
import { useWide } from '@/hooks/shell/useWide';
import { flipScheme, useScheme } from '@/stores/shell/appearance';
import AppText from '../AppText';
import QuickCapture from '../capture/QuickCapture';
import IconButton from '../IconButton';
import Shortcuts from '../keys/Shortcuts';
import Logo from '../Logo';
import NoticeCount from '../notices/NoticeCount';
import SyncState from './SyncState';

/** The bar over every screen: the sync state in the middle, and the tools at the right. */
export default function TopBar() {
  const { surface, border } = useColors();
  const { top } = useSafeAreaInsets();
  const dark = useScheme() === 'dark';
  const wide = useWide();

  return (
    <View
      role="banner"
      style={[styles.bar, { backgroundColor: surface, borderColor: border, paddingTop: top + 4 }]}
    >
      <View style={[styles.side, styles.brand]}>
        <Logo size={28} />
        {wide && <AppText variant="strong">GTD Organizer</AppText>}
      </View>
      <View style={styles.middle}>
        <SyncState />
        <NoticeCount />
      </View>
      <View style={[styles.side, styles.tools]}>
        {/* First, since the Inbox has none and the others should keep their places. */}
        <QuickCapture />
        <Shortcuts />
        <IconButton
          icon="adjust"
          label={dark ? 'Light mode' : 'Dark mode'}
          size={20}
          onPress={flipScheme}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingBottom: 4,
    borderBottomWidth: 1,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  brand: { gap: 10, paddingLeft: 8 },
  middle: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  tools: { justifyContent: 'flex-end', minWidth: 88 },
});
