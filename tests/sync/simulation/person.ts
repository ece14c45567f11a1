import { dayRecordId, successorId } from '@gtd/core/records/derivedIds';
import {
  createRecord,
  deleteRecord,
  deriveRecord,
  restoreRecord,
  updateRecord,
  type Edit,
} from '@gtd/core/records/edits';
import { allLive, whole } from '@gtd/core/records/reader';
import type { Entity } from '@gtd/core/records/types';
import { DAY_MS } from '@gtd/core/time/units';
import type { SimulatedDevice } from './device';
import type { Deed, Ledger, Value } from './ledger';
import type { World } from './world';

type Shown = { id: string; deleted: boolean } & Record<string, unknown>;

const TEXTS = ['title', 'notes', 'waitingOn'];
const DATES = ['startDate', 'dueDate'];
const HABITS = {
  capture: 3,
  edit: 10,
  keepTyping: 8,
  editOwnField: 2,
  editSolo: 3,
  schedule: 2,
  finish: 2,
  reorder: 2,
  trash: 3,
  undo: 2,
  deriveNext: 4,
  noteDay: 2,
  settleNotice: 1.5,
  pasteEssays: 0.03,
};

const valuesOf = (id: string, fields: object, names = Object.keys(fields)): Value[] =>
  names.map((field) => ({ id, field, value: (fields as Shown)[field] }));

/** Someone at one device, who does random things and writes each into the ledger. */
export class Person {
  private draft:
    { run: number; id: string; field: string; basedOn: number; over: Value[] } | undefined;
  private readonly soloId: string;

  constructor(
    private readonly world: World,
    private readonly ledger: Ledger,
    private readonly device: SimulatedDevice,
    private readonly seat: number,
  ) {
    this.soloId = world.dice.uuid();
    ledger.solo.add(this.soloId);
  }

  act() {
    if (!this.device.engine) return;
    const typing = this.draft?.run === this.device.run && this.world.dice.chance(0.6);
    const habit = typing ? 'keepTyping' : this.world.dice.weighted(HABITS);
    if (!typing) this.draft = undefined;
    this[habit]();
  }

  capture(id = this.world.dice.uuid()) {
    const fields = { kind: 'action' as const, title: this.text() };
    this.save([createRecord('item', id, fields)], { typed: valuesOf(id, fields, ['title']) });
  }

  edit() {
    const item = this.anyItem();
    if (item) this.set('item', item, { [this.world.dice.pick(TEXTS)]: this.text() });
  }

  /** A field that is saved as it is typed, and that no incoming change disturbs meanwhile. */
  keepTyping() {
    if (!this.draft) {
      const item = this.anyItem();
      if (!item) return;
      const field = this.world.dice.pick(TEXTS);
      const basedOn = this.engine.versionOf('item', item.id, field);
      this.draft = {
        run: this.device.run,
        id: item.id,
        field,
        basedOn,
        over: valuesOf(item.id, item, [field]),
      };
      return;
    }
    const { id, field, over } = this.draft;
    // Like the app's fields, it may move on to the current version while only its own text is there.
    if (this.shown('item', id)?.[field] === over.at(-1)!.value && this.world.dice.chance(0.5)) {
      this.draft.basedOn = this.engine.versionOf('item', id, field);
    }
    const { basedOn } = this.draft;
    const fields = { [field]: this.text() };
    const typed = valuesOf(id, fields);
    const isRedraft = basedOn > 0 && !this.seesNoticeOn(id);
    this.draft.over = [...over, ...typed];
    this.save([updateRecord('item', id, fields, basedOn)], { typed, replaced: over, isRedraft });
  }

  editOwnField() {
    const [id = ''] = this.ledger.divided;
    const [item, field] = [this.shown('item', id), TEXTS[this.seat]];
    if (item && field) this.set('item', item, { [field]: this.text() });
  }

  editSolo() {
    const item = this.shown('item', this.soloId);
    if (!this.engine.records.get('item', this.soloId)) this.capture(this.soloId);
    else if (item?.deleted) this.undo(item);
    else if (item && this.world.dice.chance(0.2)) this.trash(item);
    else if (item) this.set('item', item, { title: this.text() });
  }

  schedule() {
    const item = this.anyItem();
    const field = this.world.dice.pick(DATES);
    const time = Date.UTC(field === 'dueDate' ? 2040 : 2000) + this.ledger.next() * DAY_MS;
    if (item) this.set('item', item, { [field]: new Date(time).toISOString().slice(0, 10) });
  }

  finish() {
    const item = this.anyItem();
    if (!item) return;
    const completedAt =
      item.status === 'open' ? new Date(this.world.time.now()).toISOString() : null;
    this.save([
      updateRecord('item', item.id, { status: completedAt ? 'done' : 'open', completedAt }),
    ]);
  }

  reorder() {
    const item = this.anyItem();
    if (item) this.save([updateRecord('item', item.id, { sortOrder: this.ledger.next() })]);
  }

  trash(item = this.anyItem()) {
    if (!item) return;
    const { id } = item;
    this.save([deleteRecord('item', id)], { trashed: valuesOf(id, item), deleted: [id] });
  }

  undo(item = this.anyItem(true)) {
    if (item) this.save([restoreRecord('item', item.id)], { revived: [item.id] });
  }

  /** The same record may be derived on every device. Only a chosen field is anyone's typing. */
  deriveNext() {
    const { dice, server } = this.world;
    const id = successorId(dice.pick([server.userId, successorId(server.userId)]));
    const held = this.engine.records.get('item', id);
    const chosen = dice.pick<'notes'[]>([[], [], ['notes']]);
    const fields = {
      title: this.text(held ? 'typed' : 'copied'),
      notes: chosen.length > 0 ? this.text() : '',
    };
    const names = held?.deleted ? ['title', ...chosen] : chosen;
    this.save([deriveRecord('item', id, fields, chosen)], {
      typed: valuesOf(id, fields, names),
      replaced: held ? valuesOf(id, held, held.deleted ? [...TEXTS, ...DATES] : chosen) : [],
      remade: held?.deleted ? [id] : [],
      revived: held?.deleted ? [id] : [],
    });
  }

  noteDay() {
    const fields = { date: '2027-01-11', note: this.text() };
    const id = dayRecordId(this.world.server.userId, fields.date);
    this.save([deriveRecord('dayRecord', id, fields, ['note'])], {
      typed: valuesOf(id, fields, ['note']),
      replaced: valuesOf(id, this.shown('dayRecord', id) ?? {}, ['note']),
    });
  }

  /** "Keep this", or "Use the other" for a notice about text. */
  settleNotice() {
    const notices = allLive(this.engine.records, 'conflict');
    if (notices.length === 0) return;
    const { id, entity, recordId, losingFields } = this.world.dice.pick(notices);
    const record = this.shown(entity, recordId);
    const dismissal = deleteRecord('conflict', id);
    const dismissed = valuesOf(recordId, losingFields);
    const isText = dismissed.every(
      ({ field, value }) => value && [...TEXTS, 'note'].includes(field),
    );
    const differs = dismissed.every(({ field, value }) => record?.[field] !== value);
    if (record && isText && differs && this.world.dice.chance(0.5)) {
      this.set(entity, record, losingFields, [dismissal], { dismissed });
    } else this.save([dismissal], { dismissed });
  }

  /** One action that is too large for one storage key. */
  pasteEssays() {
    const essays = [1, 2, 3].map(() => ({ id: this.world.dice.uuid(), title: this.text() }));
    const notes = 'n'.repeat(90_000);
    this.save(
      essays.map(({ id, title }) => createRecord('item', id, { title, notes })),
      { typed: essays.flatMap((essay) => valuesOf(essay.id, essay, ['title'])) },
    );
  }

  private get engine() {
    return this.device.engine!;
  }

  private text(kind = 'typed') {
    return `${kind} ${this.ledger.next()} on ${this.device.name}`;
  }

  private shown(entity: Entity, id: string) {
    return whole(this.engine.records.get(entity, id)) as Shown | undefined;
  }

  private seesNoticeOn(id: string) {
    return allLive(this.engine.records, 'conflict').some(({ recordId }) => recordId === id);
  }

  private anyItem(deleted = false) {
    const { solo, divided } = this.ledger;
    const items = [...this.engine.records.all('item')].filter(
      (item) =>
        whole(item) && item.deleted === deleted && !solo.has(item.id) && !divided.has(item.id),
    );
    // Favouring a few records makes clashes common.
    const few = items
      .sort((a, b) => a.id.localeCompare(b.id))
      .slice(0, this.world.dice.between(2, 8));
    return this.world.dice.pick(few) as Shown | undefined;
  }

  private set(entity: Entity, record: Shown, fields: object, more: Edit[] = [], deed = {}) {
    this.save([updateRecord(entity, record.id, fields), ...more], {
      typed: valuesOf(record.id, fields),
      replaced: valuesOf(record.id, record, Object.keys(fields)),
      isRedraft: this.engine.versionOf(entity, record.id) > 0 && !this.seesNoticeOn(record.id),
      ...deed,
    });
  }

  private save(edits: Edit[], details: Partial<Deed> = {}) {
    this.world.trace?.(`${this.device.name} saves ${JSON.stringify(edits)}`);
    const deed = this.ledger.begin(this.device.name, details);
    this.engine.save(edits).then(
      () => (deed.outcome = 'saved'),
      () => (deed.outcome = 'refused'),
    );
  }
}
