import { newAction } from '../actions/edits';
import { sortOrderAt, sortOrderBefore, type Ordered } from '../actions/ordering';
import type { Edit } from '../records/edits';
import type { RuleInput } from '../records/reader';
import { textsToAdd, titleAndNotes, type Typed } from './capture';
import { readLine, type LineChoices } from './line/readLine';

/** Where an add field files its actions. */
export interface Filing {
  /** What they get unless their own words say otherwise, such as the project of the screen. */
  given?: Partial<LineChoices>;
  /** The action that they go above. Without one they go to the end. */
  above?: Ordered;
}

/** The room left between the actions of one paste, for later moves. */
const GAP = 1024;

/** New actions that skip the Inbox, each with what its words say. */
export function addActions(input: RuleInput, typed: Typed, { given, above }: Filing = {}): Edit[] {
  const texts = textsToAdd(typed);
  const last = above ? sortOrderBefore(above) : sortOrderAt(input.now);
  const gap = above ? GAP : 1;
  return texts.flatMap((text, place) => {
    const { title: line, notes } = titleAndNotes(text);
    const { title, choices } = readLine(input, line, typed.plainWords);
    // A typed date replaces both given ones, which might contradict it.
    const dates = (choices.dueDate ?? choices.startDate) && { dueDate: null, startDate: null };
    const sortOrder = last - (texts.length - 1 - place) * gap;
    return newAction(input, { ...given, ...dates, ...choices, title, notes, sortOrder });
  });
}
