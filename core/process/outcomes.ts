import { changeItem, finishItem, moveToKind, newAction, trashItem } from '../actions/edits';
import { sortOrderAt } from '../actions/ordering';
import { seriesChange } from '../actions/series';
import type { AppointmentTiming } from '../appointments/appointments';
import { titleAndNotes } from '../capture/capture';
import { isInInbox } from '../capture/inbox';
import type { LineChoices } from '../capture/line/readLine';
import { isBlank } from '../capture/lines';
import { appointmentIdFor, projectIdFor } from '../records/derivedIds';
import { deleteRecord, deriveRecord, type Edit } from '../records/edits';
import { lineOrNull } from '../records/fields';
import { getLive, type RuleInput } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { Item } from '../records/types';
import { parseInput } from '../records/validation';
import { projectWords } from './projectWords';

/** What is chosen for a next action. They are the fields that a captured line can set. */
export type ActionChoices = LineChoices;

/** What a form changes in the item on its way. */
interface Changes {
  title?: string;
  choices?: Partial<ActionChoices>;
}

type ItemChanges = Partial<ActionChoices & Pick<Item, 'title'>>;

/** What an inbox item is to become, with all that the user chose for it. */
export type Outcome = Changes &
  (
    | { to: 'action' }
    | { to: 'project'; firstAction: string; contextId: string | null }
    | { to: 'appointment'; timing: AppointmentTiming }
    | { to: 'waiting'; waitingOn: string }
    | { to: 'someday' | 'reference' | 'trash' | 'done' }
  );

/** Takes an item out of the Inbox. Throws InvalidInput, naming the field, if a choice is not valid. */
export function processItem(input: RuleInput, id: string, outcome: Outcome): Edit[] {
  const item = getLive(input.records, 'item', id);
  if (!item || !isInInbox(item)) return [];
  const changes = changesTo(item, outcome);

  switch (outcome.to) {
    case 'action':
      return changeItem(input, id, {
        ...changes,
        kind: 'action',
        sortOrder: sortOrderAt(input.now),
      });
    case 'project':
      return toProject(
        input,
        item,
        { ...changes, contextId: outcome.contextId },
        outcome.firstAction,
      );
    case 'appointment':
      return toAppointment(input, { ...item, ...changes }, outcome.timing);
    case 'waiting':
      return changeItem(input, id, {
        ...changes,
        kind: 'waiting',
        waitingOn: lineOrNull(outcome.waitingOn),
      });
    case 'someday':
    case 'reference':
      return moveToKind(input, id, outcome.to);
    case 'trash':
      return trashItem(input, id);
    case 'done':
      return finishItem(input, id);
  }
}

/** What is left as it was is not written, so it can't beat what another device picked meanwhile. */
function changesTo(item: Item, { title = item.title, choices }: Changes): ItemChanges {
  const wanted = Object.entries({ ...choices, title });
  return Object.fromEntries(wanted.filter(([name, value]) => value !== item[name as keyof Item]));
}

function toProject(input: RuleInput, stored: Item, changes: ItemChanges, firstAction: string) {
  const item = { ...stored, ...changes, ...seriesChange(stored, changes) };
  const projectId = freeId(input, 'project', projectIdFor(item.id));
  const fields = { ...projectWords(item.title), notes: item.notes };
  // A project has no dates, so its first action takes the item's, and whatever else was read out of
  // the title. Those need an action even unasked.
  const { startDate, dueDate, reminderAt, repeatRule, repeatAnchor, priority } = item;
  const plans = { startDate, dueDate, reminderAt, repeatRule, repeatAnchor, priority };
  const needsAction = startDate ?? dueDate ?? reminderAt ?? repeatRule ?? changes.title;
  const unasked = needsAction && { title: item.title };
  const words = isBlank(firstAction) ? unasked : titleAndNotes(firstAction);
  return [
    deriveRecord('project', projectId, fields, retyped(item, fields, ['name', 'outcome', 'notes'])),
    // Second, so that the server knows where another device's edit of the item is to go.
    deleteRecord('item', item.id),
    ...(words
      ? newAction(input, { ...words, ...plans, projectId, contextId: item.contextId })
      : []),
  ];
}

function toAppointment(input: RuleInput, item: Item, timing: AppointmentTiming): Edit[] {
  const fields = parseInput(FIELD_SCHEMAS.appointment, {
    ...timing,
    location: lineOrNull(timing.location),
    title: item.title,
    notes: item.notes,
  });
  return [
    deriveRecord('appointment', freeId(input, 'appointment', appointmentIdFor(item.id)), fields, [
      ...filledIn(fields, ['startsAt', 'endsAt', 'location', 'reminderOffsetMin']),
      ...retyped(item, fields, ['title', 'notes']),
    ]),
    deleteRecord('item', item.id),
  ];
}

/** An item that came back from a notice may have been converted before, and that record must stay as it is. */
function freeId({ records, newId }: RuleInput, entity: 'project' | 'appointment', derived: string) {
  return getLive(records, entity, derived) ? newId() : derived;
}

function filledIn<Name extends string>(fields: Record<NoInfer<Name>, unknown>, names: Name[]) {
  return names.filter((name) => fields[name] !== null && fields[name] !== '');
}

/**
 * Words untouched since capture are the same on every device, so they must not overwrite what
 * another device has since made of them. Words that may have been edited have to reach the server.
 */
function retyped<Name extends string>(
  item: Item,
  fields: Record<NoInfer<Name>, unknown>,
  names: Name[],
) {
  return item.updatedAt === item.createdAt ? [] : filledIn(fields, names);
}
