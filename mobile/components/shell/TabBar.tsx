import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/shell/useColors';
import AppText from '../AppText';
import Icon from '../Icon';
import PlaceLink from './PlaceLink';
import { PLACES, TABS } from './places';

/** The phone's five bottom tabs. More stands for every screen that it leads to. */
export default function TabBar() {
  const { surface, border } = useColors();
  const { bottom } = useSafeAreaInsets();
  const path = usePathname();
  const current = TABS.find((place) => place.path === path) ?? PLACES.more;

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: surface, borderColor: border, paddingBottom: bottom }]}
    >
      {TABS.map((place) => {
        const ink = place === current ? 'accentText' : 'secondary';
        return (
          <PlaceLink key={place.path} place={place} current={place === current} style={styles.tab}>
            <Icon name={place.icon} size={22} color={ink} />
            <AppText
              variant="caption"
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {place.label}
            </AppText>
          </PlaceLink>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { fontSize: 11 },
});
