import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useCramped } from '@/hooks/shell/useCramped';
import { SOFT_SHADOW, type Hue } from '@/utils/theme';
import AppText from '../AppText';
import IconTile from '../IconTile';
import type { Place } from '../shell/places';
import Tappable from '../Tappable';

interface MoreTileProps {
  place: Place;
  caption: string;
}

const HUES: Partial<Record<string, Hue>> = {
  '/waiting': 'amber',
  '/someday': 'amber',
  '/done': 'green',
  '/trash': 'red',
};

/** A tile of More, named by its label alone. */
export default function MoreTile({ place, caption }: MoreTileProps) {
  const { surface, border } = useColors();
  const cramped = useCramped();
  return (
    <Tappable
      role="link"
      aria-label={place.label}
      accessibilityHint={caption}
      onPress={() => router.navigate(place.path)}
      style={[
        styles.tile,
        cramped && styles.wholeLine,
        { backgroundColor: surface, borderColor: border },
      ]}
    >
      <IconTile icon={place.icon} hue={HUES[place.path]} />
      <View style={styles.words}>
        <AppText variant="strong">{place.label}</AppText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 12,
    gap: 8,
    borderRadius: 12,
    borderWidth: 1,
    boxShadow: SOFT_SHADOW,
  },
  wholeLine: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flexShrink: 1 },
});
