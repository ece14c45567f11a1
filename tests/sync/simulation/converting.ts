import { finishItem } from '@gtd/core/actions/edits';
import { isInInbox } from '@gtd/core/capture/inbox';
import { processItem, type Outcome } from '@gtd/core/process/outcomes';
import { createRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { capture } from './editing';
import { byId, DAILY, DATES, type Hands, type Shown } from './hands';
import { has, linesOf } from './ledger';

// Items that become projects, appointments and next instances, and the edits that must follow them.

const TO_PROJECT: Outcome = { to: 'project', firstAction: '', contextId: null };
const times = { startsAt: '2027-02-01T09:00:00.000Z', endsAt: '2027-02-01T10:00:00.000Z' };
const OUTCOMES: Outcome[] = [
  TO_PROJECT,
  { to: 'appointment', timing: { ...times, location: null, reminderOffsetMin: null } },
  { to: 'someday' },
];

export function captureIdea(hands: Hands) {
  const id = hands.world.dice.uuid();
  hands.ledger.mayConvert(id);
  capture(hands, id, 'inbox');
}

export function convert(
  hands: Hands,
  item = hands.anyItem((one) => isInInbox(one)),
  outcome = hands.world.dice.pick(OUTCOMES),
) {
  if (!item) return;
  hands.ledger.mayConvert(item.id);
  const edits = processItem(hands.ruleInput, item.id, outcome);
  const made = edits.find(({ entity }) => entity !== 'item');
  if (made) hands.ledger.mayConvert(item.id, [made.id]);
  if (made) hands.ledger.converted.add(item.id);
  const held = made && hands.shown(made.entity, made.id);
  hands.save(edits, {
    // Its words go along. Its other fields are seen, and left behind.
    trashed: made ? hands.valuesOf(item.id, item, ['waitingOn', ...DATES]) : [],
    replaced: held
      ? hands.valuesOf(held.id, held).filter((one) => !has(hands.valuesOf(item.id, item), one))
      : [],
    deleted: made ? [item.id] : [],
  });
}

export function editConverted(hands: Hands) {
  const { dice } = hands.world;
  const entity = dice.pick(['project', 'appointment'] as const);
  const made = allLive(hands.engine.records, entity).filter(({ id }) => !hands.isReserved(id));
  const record = dice.pick(made.sort(byId)) as unknown as Shown | undefined;
  const field = dice.pick(['notes', 'notes', entity === 'project' ? 'name' : 'title']);
  if (record) hands.set(entity, record, { [field]: hands.retyped(field, record[field]) });
}

/** The records whose notes everyone adds to. */
export function startShared(hands: Hands) {
  const { shared } = hands.ledger;
  const notes = 'first\nlast';
  hands.ledger.mayConvert(shared.converted);
  hands.save([
    createRecord('item', shared.list, { title: 'List', kind: 'reference', notes }),
    createRecord('item', shared.converted, { title: 'Idea', notes }),
    createRecord('item', shared.series, { title: 'Chore', kind: 'action', notes, ...DAILY }),
  ]);
}

export function addLine(hands: Hands) {
  const { dice } = hands.world;
  const found = hands.sharedRecord(dice.pick(Object.values(hands.ledger.shared)));
  if (!found) return;
  const [entity, record] = found;
  const lines = linesOf(record.notes);
  const notes = lines.toSpliced(dice.between(0, lines.length), 0, hands.text()).join('\n');
  hands.set(entity, record, { notes });
}

/** One person alone converts the shared item and finishes the shared series. */
export function moveSharedOn(hands: Hands) {
  const { converted, series } = hands.ledger.shared;
  const [entity, record] = hands.sharedRecord(hands.world.dice.pick([converted, series])) ?? [];
  if (hands.seat !== 1 || entity !== 'item' || !record) return;
  if (record.id === converted) convert(hands, record, TO_PROJECT);
  else hands.save(finishItem(hands.ruleInput, record.id));
}
