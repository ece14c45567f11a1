import { splitText } from '../capture/splitText';
import { LIMITS } from '../limits';

/** A project's name and outcome, from an item's title. One too long for a name is kept whole too. */
export function projectWords(title: string) {
  const { head: name, rest } = splitText(title, LIMITS.projectName);
  return { name, outcome: rest ? title : '' };
}
