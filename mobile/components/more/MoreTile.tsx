import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useCramped } from '@/hooks/shell/useCramped';
import { SOFT_SHADOW } from '@/utils/theme';
import AppText from '../AppText';
import IconTile from '../IconTile';
import Box from '../light/Box';
import type { TiledPlace } from '../shell/places';
import Tappable from '../Tappable';

interface MoreTileProps {
  place: TiledPlace;
}

/** A tile of More, named by its label alone. */
export default function MoreTile({ place }: MoreTileProps) {
  const { surface, border } = useColors();
  const cramped = useCramped();
  const caption = place.useCaption();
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
      <IconTile icon={place.icon} hue={place.hue} />
      <Box style={styles.words}>
        <AppText variant="strong">{place.label}</AppText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </Box>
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
