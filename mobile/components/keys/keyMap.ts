import { OUTCOME_CHOICES } from '../process/outcomeChoices';
import { KEYED_PLACES } from '../shell/places';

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
