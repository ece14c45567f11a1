import { StyleSheet, View } from 'react-native';
import { useCount } from '@/hooks/records/useRecords';
import { ITEM_LISTS, PROJECTS } from '@/stores/records/queries';
import { countOf } from '@/utils/format';
import Screen from '../Screen';
import { MORE_PLACES } from '../shell/places';
import MoreTile from './MoreTile';

type Path = (typeof MORE_PLACES)[number]['path'];

/** The phone's way to every place that has no tab. */
export default function MoreScreen() {
  const captions: Record<Path, string> = {
    '/projects': `${useCount(PROJECTS, 'active').toLocaleString()} active`,
    '/waiting': countOf(useCount(ITEM_LISTS.waiting), 'item'),
    '/someday': countOf(useCount(ITEM_LISTS.someday), 'item'),
    '/reference': countOf(useCount(ITEM_LISTS.reference), 'item'),
    '/appointments': 'What is coming up',
    '/review': 'Five steps',
    '/done': 'Finished work',
    '/trash': 'Restore deletions',
    '/search': 'Titles and notes',
    '/settings': 'Account and sync',
  };
  return (
    <Screen title="More">
      <View style={styles.grid}>
        {MORE_PLACES.map((place) => (
          <MoreTile key={place.path} place={place} caption={captions[place.path]} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
