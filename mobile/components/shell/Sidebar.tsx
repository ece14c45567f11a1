import { usePathname } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useCount } from '@/hooks/records/useRecords';
import { INBOX } from '@/stores/records/queries';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import PlaceLink from './PlaceLink';
import { PLACES, TABS, TILES, type Place } from './places';

/** The desktop's list of every screen. */
export default function Sidebar() {
  const colors = useColors();
  const path = usePathname();
  const inboxCount = useCount(INBOX);

  function entry(place: Place) {
    const current = place.path === path;
    const look = [styles.entry, current && { backgroundColor: colors.accentTint }];
    return (
      <PlaceLink key={place.path} place={place} current={current} style={look}>
        <View style={styles.icon}>
          <Icon name={place.icon} color={current ? 'accentText' : 'secondary'} />
        </View>
        <AppText variant="label" color={current ? 'accentText' : 'text'} style={styles.label}>
          {place.label}
        </AppText>
        {place === PLACES.inbox && inboxCount > 0 && (
          <AppText variant="caption" color={current ? 'accentText' : 'secondary'}>
            {inboxCount.toLocaleString()}
          </AppText>
        )}
      </PlaceLink>
    );
  }

  return (
    <ScrollView
      role="navigation"
      style={[styles.sidebar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View role="tablist" style={styles.entries}>
        {TABS.filter((place) => place !== PLACES.more).map(entry)}
        <View style={[styles.rule, { backgroundColor: colors.border }]} />
        {TILES.map(entry)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 216, flexGrow: 0, flexShrink: 0, borderRightWidth: 1 },
  entries: { padding: 8 },
  entry: {
    minHeight: SIZES.touch,
    paddingHorizontal: 10,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  icon: { width: 22, alignItems: 'center' },
  label: { flex: 1, fontSize: 15 },
  rule: { height: 1, margin: 8 },
});
