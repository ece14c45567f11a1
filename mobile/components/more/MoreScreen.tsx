import { StyleSheet, View } from 'react-native';
import Screen from '../Screen';
import { TILES } from '../shell/places';
import MoreTile from './MoreTile';

/** The phone's way to every place that has no tab. */
export default function MoreScreen() {
  return (
    <Screen title="More">
      <View style={styles.grid}>
        {TILES.map((place) => (
          <MoreTile key={place.path} place={place} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
