import { finishItem, reopenItem } from '@gtd/core/actions/edits';
import { dayRecordId, successorId } from '@gtd/core/records/derivedIds';
import {
  createRecord,
  deleteRecord,
  deriveRecord,
  restoreRecord,
  updateRecord,
} from '@gtd/core/records/edits';
import type { Item } from '@gtd/core/records/types';
import { DAY_MS } from '@gtd/core/time/units';
import { DAILY, DATES, TEXTS, type Hands } from './hands';

// What a person does to one record at a time.

export function capture(hands: Hands, id = hands.world.dice.uuid(), kind: Item['kind'] = 'action') {
  const fields = { kind, title: hands.text() };
  hands.save([createRecord('item', id, fields)], { typed: hands.valuesOf(id, fields, ['title']) });
}

export function edit(hands: Hands) {
  const item = hands.anyItem();
  const field = hands.world.dice.pick([...TEXTS, 'notes']);
  if (item) hands.set('item', item, { [field]: hands.retyped(field, item[field]) });
}

export function editOwnField(hands: Hands) {
  const [id = ''] = hands.ledger.divided;
  const [item, field] = [hands.shown('item', id), TEXTS[hands.seat]];
  if (item && field) hands.set('item', item, { [field]: hands.text() });
}

export function schedule(hands: Hands) {
  const item = hands.anyItem();
  const field = hands.world.dice.pick(DATES);
  const time = Date.UTC(field === 'dueDate' ? 2040 : 2000) + hands.ledger.next() * DAY_MS;
  if (item) hands.set('item', item, { [field]: new Date(time).toISOString().slice(0, 10) });
}

export function makeRepeat(hands: Hands) {
  const item = hands.anyItem();
  if (item)
    hands.set('item', item, { repeatRule: item.repeatRule ? null : DAILY.repeatRule }, [], {
      typed: [],
    });
}

export function finish(hands: Hands) {
  const item = hands.anyItem();
  if (!item) return;
  const next = hands.shown('item', successorId(item.id));
  const edits = (item.status === 'open' ? finishItem : reopenItem)(hands.ruleInput, item.id);
  const touched = next && edits.some(({ id }) => id === next.id) ? [next.id] : [];
  const seen = touched.length > 0 ? hands.valuesOf(next!.id, next!) : [];
  if (item.status === 'open')
    hands.save(edits, { replaced: seen, remade: touched, revived: touched });
  else hands.save(edits, { trashed: seen, deleted: touched });
}

export function reorder(hands: Hands) {
  const item = hands.anyItem();
  if (item) hands.save([updateRecord('item', item.id, { sortOrder: hands.ledger.next() })]);
}

export function trash(hands: Hands, item = hands.anyItem()) {
  if (!item) return;
  const { id } = item;
  hands.save([deleteRecord('item', id)], { trashed: hands.valuesOf(id, item), deleted: [id] });
}

export function undo(hands: Hands, item = hands.anyItem(({ deleted }) => deleted)) {
  if (item) hands.save([restoreRecord('item', item.id)], { revived: [item.id] });
}

/** The same record may be derived on every device. Only a chosen field is anyone's typing. */
export function deriveNext(hands: Hands) {
  const { dice, server } = hands.world;
  const id = successorId(dice.pick([server.userId, successorId(server.userId)]));
  const held = hands.engine.records.get('item', id);
  const chosen = dice.pick<'notes'[]>([[], [], ['notes']]);
  const fields = {
    kind: 'action' as const,
    title: hands.text(held ? 'typed' : 'copied'),
    notes: chosen.length > 0 ? hands.text() : '',
  };
  const names = held?.deleted ? ['title', ...chosen] : chosen;
  hands.save([deriveRecord('item', id, fields, chosen)], {
    typed: hands.valuesOf(id, fields, names),
    replaced: held ? hands.valuesOf(id, held, held.deleted ? [...TEXTS, ...DATES] : chosen) : [],
    remade: held?.deleted ? [id] : [],
    revived: held?.deleted ? [id] : [],
  });
}

export function noteDay(hands: Hands) {
  const fields = { date: '2027-01-11', note: hands.text() };
  const id = dayRecordId(hands.world.server.userId, fields.date);
  hands.save([deriveRecord('dayRecord', id, fields, ['note'])], {
    typed: hands.valuesOf(id, fields, ['note']),
    replaced: hands.valuesOf(id, hands.shown('dayRecord', id) ?? {}, ['note']),
  });
}

/** One action that is too large for one storage key. */
export function pasteEssays(hands: Hands) {
  const essays = [1, 2, 3].map(() => ({ id: hands.world.dice.uuid(), title: hands.text() }));
  const notes = 'n'.repeat(90_000);
  hands.save(
    essays.map(({ id, title }) => createRecord('item', id, { title, notes })),
    { typed: essays.flatMap((essay) => hands.valuesOf(essay.id, essay, ['title'])) },
  );
}
