import type { Href } from 'expo-router';
import type { IconName } from '../Icon';

/** A screen that has an address of its own. */
export interface Place {
  path: Extract<Href, string>;
  label: string;
  icon: IconName;
}

/** The daily lists: the phone's first four tabs, and the top of the sidebar. */
export const MAIN_PLACES = [
  { path: '/inbox', label: 'Inbox', icon: 'inbox' },
  { path: '/next', label: 'Next', icon: 'check-square-o' },
  { path: '/today', label: 'Today', icon: 'star-o' },
  { path: '/green-days', label: 'Green Days', icon: 'leaf' },
] as const satisfies Place[];

export const MORE = { path: '/more', label: 'More', icon: 'th-large' } as const satisfies Place;

/** The tiles of More, and the rest of the sidebar. */
export const MORE_PLACES = [
  { path: '/projects', label: 'Projects', icon: 'folder-o' },
  { path: '/waiting', label: 'Waiting', icon: 'hourglass-half' },
  { path: '/someday', label: 'Someday', icon: 'lightbulb-o' },
  { path: '/reference', label: 'Reference', icon: 'book' },
  { path: '/appointments', label: 'Appointments', icon: 'calendar' },
  { path: '/review', label: 'Weekly review', icon: 'refresh' },
  { path: '/done', label: 'Done', icon: 'check' },
  { path: '/trash', label: 'Trash', icon: 'trash-o' },
  { path: '/search', label: 'Search', icon: 'search' },
  { path: '/settings', label: 'Settings', icon: 'cog' },
] as const satisfies Place[];
