import { OUTCOME_CHOICES } from '../process/outcomeChoices';
import { MAIN_PLACES, MORE_PLACES } from '../shell/places';

const PLACES = [...MAIN_PLACES, ...MORE_PLACES];

/** The key that leads to each screen, after G. */
const PLACE_KEYS: Record<(typeof PLACES)[number]['path'], string> = {
  '/inbox': 'i',
  '/next': 'n',
  '/today': 't',
  '/green-days': 'g',
  '/projects': 'p',
  '/waiting': 'w',
  '/someday': 's',
  '/reference': 'r',
  '/appointments': 'a',
  '/review': 'v',
  '/done': 'd',
  '/trash': 'x',
  '/search': 'f',
  '/settings': ',',
};

/** Every screen, with its key. */
export const KEYED_PLACES = PLACES.map((place) => ({ ...place, key: PLACE_KEYS[place.path] }));

/** What `?` lists: by group, what is done and each key that does it. */
export const KEY_GROUPS: Record<string, [does: string, ...keys: string[]][]> = {
  Anywhere: [
    ['Capture a thought', 'N'],
    ['Process the Inbox', 'P'],
    ['Undo', 'U', 'Ctrl/⌘ Z'],
    ['Search', '/'],
    ['Leave a field, or close', 'Esc'],
    ['Show these keys', '?'],
  ],
  'While capturing': [
    ['Add as action', 'Ctrl/⌘ Enter'],
    ['Take the suggested name', 'Tab'],
    ['Step through the suggestions', '↓', '↑'],
  ],
  'In a list': [
    ['Next row', '↓', 'J'],
    ['Previous row', '↑', 'K'],
    ['Open', 'Enter'],
    ['Edit what is open', 'E'],
    ['Finish or reopen', 'X'],
    ['Do today', 'D'],
    ['Not today', 'L'],
    ['Move to a day: then 1, 2 or 3', 'M'],
    ['Step through contexts', 'C'],
    ['Step through due dates', 'T'],
    ['Step through priorities', 'I'],
    ['Move to Trash', 'Delete'],
    ['Reorder an action', 'Alt ↑', 'Alt ↓'],
    ['Add an action to the group', 'A'],
  ],
  'While processing': [
    ...OUTCOME_CHOICES.map(({ label, key }): [string, string] => [label, key.toUpperCase()]),
    ['Step through contexts', 'C'],
    ['Step through due dates', 'T'],
    ['Step through priorities', 'I'],
    ['Add a context', 'A'],
    ['Find or add a project', 'P'],
    ['Start date', 'B'],
    ['Repeat', 'R'],
    ['Reminder', 'M'],
    ['Edit the title', 'E'],
    ['Skip', 'S'],
    ['Save', 'Enter'],
    ['Save from any field', 'Ctrl/⌘ Enter'],
  ],
  'Switch lists: G, then': KEYED_PLACES.map(({ label, key }) => [label, key.toUpperCase()]),
};
