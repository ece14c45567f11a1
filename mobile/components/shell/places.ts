import type { ItemListName } from '@gtd/core/lists/itemLists';
import { LIST_NAMES } from '@gtd/core/words';
import type { Href } from 'expo-router';
import { useCount } from '@/hooks/records/useRecords';
import { ITEM_LISTS, PROJECTS } from '@/stores/records/queries';
import { countOf } from '@/utils/format';
import type { Hue } from '@/utils/theme';
import type { IconName } from '../Icon';

// The one table of screens. The tab bar, the sidebar, More, the keys and the plain lists all read
// it, so a new screen needs a row here and a file in `app/(tabs)`.

/** A screen that has an address of its own. */
export interface Place {
  path: Extract<Href, string>;
  label: string;
  icon: IconName;
  /** The key that leads here, after G. */
  key?: string;
}

/** A place that a phone reaches through a tile of More. */
export interface TiledPlace extends Place {
  hue?: Hue;
  useCaption(): string;
}

/** A plain list of items, with what it says while it has none. */
interface ListPlace extends TiledPlace {
  empty: { title: string; hint: string };
}

const itemsIn = (list: ItemListName) =>
  function useCaption() {
    return countOf(useCount(ITEM_LISTS[list]), 'item');
  };

export const PLACES = {
  inbox: { path: '/inbox', label: LIST_NAMES.inbox, icon: 'inbox', key: 'i' },
  next: { path: '/next', label: 'Next', icon: 'check-square-o', key: 'n' },
  today: { path: '/today', label: 'Today', icon: 'star-o', key: 't' },
  greenDays: { path: '/green-days', label: 'Green Days', icon: 'leaf', key: 'g' },
  more: { path: '/more', label: 'More', icon: 'th-large' },
  projects: {
    path: '/projects',
    label: 'Projects',
    icon: 'folder-o',
    key: 'p',
    useCaption: () => `${useCount(PROJECTS, 'active').toLocaleString()} active`,
  },
  waiting: {
    path: '/waiting',
    label: LIST_NAMES.waiting,
    icon: 'hourglass-half',
    key: 'w',
    hue: 'amber',
    useCaption: itemsIn('waiting'),
    empty: {
      title: 'Not waiting on anyone',
      hint: 'Process an inbox item as “Waiting for” to keep track of it here.',
    },
  },
  someday: {
    path: '/someday',
    label: LIST_NAMES.someday,
    icon: 'lightbulb-o',
    key: 's',
    hue: 'amber',
    useCaption: itemsIn('someday'),
    empty: {
      title: 'Nothing saved for someday',
      hint: 'Process an inbox item as “Someday” to keep an idea without committing to it.',
    },
  },
  reference: {
    path: '/reference',
    label: LIST_NAMES.reference,
    icon: 'book',
    key: 'r',
    useCaption: itemsIn('reference'),
    empty: {
      title: 'Nothing filed yet',
      hint: 'Process an inbox item as “Reference” to keep what needs no action.',
    },
  },
  appointments: {
    path: '/appointments',
    label: 'Appointments',
    icon: 'calendar',
    key: 'a',
    useCaption: () => 'What is coming up',
  },
  review: {
    path: '/review',
    label: 'Weekly review',
    icon: 'refresh',
    key: 'v',
    useCaption: () => 'Five steps',
  },
  done: {
    path: '/done',
    label: 'Done',
    icon: 'check',
    key: 'd',
    hue: 'green',
    useCaption: () => 'Finished work',
    empty: { title: 'Nothing finished yet', hint: 'Tick off an action, and it is kept here.' },
  },
  trash: {
    path: '/trash',
    label: 'Trash',
    icon: 'trash-o',
    key: 'x',
    hue: 'red',
    useCaption: () => 'Restore deletions',
  },
  search: {
    path: '/search',
    label: 'Search',
    icon: 'search',
    key: 'f',
    useCaption: () => 'Titles and notes',
  },
  settings: {
    path: '/settings',
    label: 'Settings',
    icon: 'cog',
    key: ',',
    useCaption: () => 'Account and sync',
  },
} satisfies Record<string, Place | TiledPlace | ListPlace> & Record<ItemListName, ListPlace>;

const ALL: Place[] = Object.values(PLACES);
const isTiled = (place: Place): place is TiledPlace => 'useCaption' in place;

/** The phone's bottom tabs. All but More are also the top of the sidebar. */
export const TABS = ALL.filter((place) => !isTiled(place));

/** The tiles of More, and the rest of the sidebar. */
export const TILES = ALL.filter(isTiled);

/** The places that G and a key lead to. */
export const KEYED_PLACES = ALL.flatMap(({ key, ...place }) => (key ? [{ ...place, key }] : []));
