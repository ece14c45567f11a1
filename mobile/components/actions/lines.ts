import type { ActionGroup } from '@gtd/core/actions/nextActions';
import { isCollapsed } from '@/stores/actions/nextActionsView';

// The list is flat, and each line is a text, so that an unchanged line is never redrawn.
const KINDS = ['header', 'field', 'action'] as const;
type LineKind = (typeof KINDS)[number];

const line = (kind: LineKind, group: string, id = '') => `${kind} ${group} ${id}`;

/** What a line shows: its kind, its group's key and, for a row, the action's id. */
export function readLine(text: string) {
  const [name, group = '', id = ''] = text.split(' ');
  return { kind: KINDS.find((kind) => kind === name), group, id };
}

/** The lines of some groups. `adding` is the key of the group whose field is open. */
export function linesOf(groups: readonly ActionGroup[], flipped: string, adding: string | null) {
  const lines: string[] = [];
  for (const { key, actions } of groups) {
    lines.push(line('header', key));
    if (isCollapsed(flipped, key)) continue;
    if (key === adding) lines.push(line('field', key));
    for (const { id } of actions) lines.push(line('action', key, id));
  }
  return lines;
}
