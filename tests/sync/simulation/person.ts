import { finishItem, reopenItem } from '@gtd/core/actions/edits';
import { isInInbox } from '@gtd/core/capture/inbox';
import { readNotice } from '@gtd/core/notices/notice';
import { keepBoth, keepThis, takeTheOther } from '@gtd/core/notices/resolve';
import { processItem, type Outcome } from '@gtd/core/process/outcomes';
import { dayRecordId, successorId } from '@gtd/core/records/derivedIds';
import {
  createRecord,
  deleteRecord,
  deriveRecord,
  restoreRecord,
  updateRecord,
} from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import type { Item } from '@gtd/core/records/types';
import { DAY_MS } from '@gtd/core/time/units';
import type { SimulatedDevice } from './device';
import { byId, Hands, type Shown } from './hands';
import { has, linesOf, type Ledger, type Value } from './ledger';
import type { World } from './world';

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
  addLine: 5,
  moveSharedOn: 2.5,
  captureIdea: 1.5,
  convert: 3,
  editConverted: 2,
  makeRepeat: 1.5,
};
const DAILY = { repeatRule: 'FREQ=DAILY', dueDate: '2027-01-11' };
const TO_PROJECT: Outcome = { to: 'project', firstAction: '', contextId: null };
const times = { startsAt: '2027-02-01T09:00:00.000Z', endsAt: '2027-02-01T10:00:00.000Z' };
const OUTCOMES: Outcome[] = [
  TO_PROJECT,
  { to: 'appointment', timing: { ...times, location: null, reminderOffsetMin: null } },
  { to: 'someday' },
];

/** Someone at one device, who does random things and writes each into the ledger. */
export class Person extends Hands {
  private draft:
    | { run: number; id: string; field: string; basedOn: number; text: unknown; over: Value[] }
    | undefined;
  /** The record that this device alone touches, by its id. */
  private readonly soloIds = new Map<string, string>();

  constructor(
    world: World,
    ledger: Ledger,
    device: SimulatedDevice,
    private readonly seat: number,
  ) {
    super(world, ledger, device);
    this.soloId();
  }

  private soloId() {
    const id = this.soloIds.get(this.device.name) ?? this.world.dice.uuid();
    this.soloIds.set(this.device.name, id);
    this.ledger.solo.add(id);
    return id;
  }

  act() {
    if (!this.device.engine) return;
    const typing = this.draft?.run === this.device.run && this.world.dice.chance(0.6);
    const habit = typing ? 'keepTyping' : this.world.dice.weighted(HABITS);
    if (!typing) this.draft = undefined;
    this[habit]();
  }

  capture(id = this.world.dice.uuid(), kind: Item['kind'] = 'action') {
    const fields = { kind, title: this.text() };
    this.save([createRecord('item', id, fields)], { typed: this.valuesOf(id, fields, ['title']) });
  }

  edit() {
    const item = this.anyItem();
    const field = this.world.dice.pick([...TEXTS, 'notes']);
    if (item) this.set('item', item, { [field]: this.retyped(field, item[field]) });
  }

  /** The records whose notes everyone adds to. */
  startShared() {
    const { shared } = this.ledger;
    const notes = 'first\nlast';
    this.ledger.mayConvert(shared.converted);
    this.save([
      createRecord('item', shared.list, { title: 'List', kind: 'reference', notes }),
      createRecord('item', shared.converted, { title: 'Idea', notes }),
      createRecord('item', shared.series, { title: 'Chore', kind: 'action', notes, ...DAILY }),
    ]);
  }

  addLine() {
    const { dice } = this.world;
    const found = this.sharedRecord(dice.pick(Object.values(this.ledger.shared)));
    if (!found) return;
    const [entity, record] = found;
    const lines = linesOf(record.notes);
    const notes = lines.toSpliced(dice.between(0, lines.length), 0, this.text()).join('\n');
    this.set(entity, record, { notes });
  }

  /** One person alone converts the shared item and finishes the shared series. */
  moveSharedOn() {
    const { converted, series } = this.ledger.shared;
    const [entity, record] = this.sharedRecord(this.world.dice.pick([converted, series])) ?? [];
    if (this.seat !== 1 || entity !== 'item' || !record) return;
    if (record.id === converted) this.convert(record, TO_PROJECT);
    else this.save(finishItem(this.ruleInput, record.id));
  }

  captureIdea() {
    const id = this.world.dice.uuid();
    this.ledger.mayConvert(id);
    this.capture(id, 'inbox');
  }

  convert(item = this.anyItem((one) => isInInbox(one)), outcome = this.world.dice.pick(OUTCOMES)) {
    if (!item) return;
    this.ledger.mayConvert(item.id);
    const edits = processItem(this.ruleInput, item.id, outcome);
    const made = edits.find(({ entity }) => entity !== 'item');
    if (made) this.ledger.mayConvert(item.id, [made.id]);
    if (made) this.ledger.converted.add(item.id);
    const held = made && this.shown(made.entity, made.id);
    this.save(edits, {
      // Its words go along. Its other fields are seen, and left behind.
      trashed: made ? this.valuesOf(item.id, item, ['waitingOn', ...DATES]) : [],
      replaced: held
        ? this.valuesOf(held.id, held).filter((one) => !has(this.valuesOf(item.id, item), one))
        : [],
      deleted: made ? [item.id] : [],
    });
  }

  editConverted() {
    const { dice } = this.world;
    const entity = dice.pick(['project', 'appointment'] as const);
    const made = allLive(this.engine.records, entity).filter(({ id }) => !this.isReserved(id));
    const record = dice.pick(made.sort(byId)) as unknown as Shown | undefined;
    const field = dice.pick(['notes', 'notes', entity === 'project' ? 'name' : 'title']);
    if (record) this.set(entity, record, { [field]: this.retyped(field, record[field]) });
  }

  makeRepeat() {
    const item = this.anyItem();
    if (item)
      this.set('item', item, { repeatRule: item.repeatRule ? null : DAILY.repeatRule }, [], {
        typed: [],
      });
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
        text: item[field],
        over: [],
      };
      return;
    }
    const { draft } = this;
    const { id, field, text } = draft;
    // Like the app's fields, it may move on to the current version while only its own text is there.
    if (this.shown('item', id)?.[field] === text && this.world.dice.chance(0.5)) {
      draft.basedOn = this.engine.versionOf('item', id, field);
    }
    const { basedOn } = draft;
    const fields = { [field]: (draft.text = this.retyped(field, text)) };
    const { typed, replaced } = this.change(id, { [field]: text }, fields);
    const isRedraft = basedOn > 0 && !this.seesNoticeOn(id);
    draft.over = [...draft.over, ...replaced];
    const grewFrom = field === 'notes' ? { notes: String(text) } : undefined;
    this.save([updateRecord('item', id, fields, basedOn, grewFrom)], {
      typed,
      replaced: draft.over,
      isRedraft,
    });
  }

  editOwnField() {
    const [id = ''] = this.ledger.divided;
    const [item, field] = [this.shown('item', id), TEXTS[this.seat]];
    if (item && field) this.set('item', item, { [field]: this.text() });
  }

  editSolo() {
    const id = this.soloId();
    const item = this.shown('item', id);
    if (!this.engine.records.get('item', id)) this.capture(id);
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
    const next = this.shown('item', successorId(item.id));
    const edits = (item.status === 'open' ? finishItem : reopenItem)(this.ruleInput, item.id);
    const touched = next && edits.some(({ id }) => id === next.id) ? [next.id] : [];
    const seen = touched.length > 0 ? this.valuesOf(next!.id, next!) : [];
    if (item.status === 'open')
      this.save(edits, { replaced: seen, remade: touched, revived: touched });
    else this.save(edits, { trashed: seen, deleted: touched });
  }

  reorder() {
    const item = this.anyItem();
    if (item) this.save([updateRecord('item', item.id, { sortOrder: this.ledger.next() })]);
  }

  trash(item = this.anyItem()) {
    if (!item) return;
    const { id } = item;
    this.save([deleteRecord('item', id)], { trashed: this.valuesOf(id, item), deleted: [id] });
  }

  undo(item = this.anyItem(({ deleted }) => deleted)) {
    if (item) this.save([restoreRecord('item', item.id)], { revived: [item.id] });
  }

  /** The same record may be derived on every device. Only a chosen field is anyone's typing. */
  deriveNext() {
    const { dice, server } = this.world;
    const id = successorId(dice.pick([server.userId, successorId(server.userId)]));
    const held = this.engine.records.get('item', id);
    const chosen = dice.pick<'notes'[]>([[], [], ['notes']]);
    const fields = {
      kind: 'action' as const,
      title: this.text(held ? 'typed' : 'copied'),
      notes: chosen.length > 0 ? this.text() : '',
    };
    const names = held?.deleted ? ['title', ...chosen] : chosen;
    this.save([deriveRecord('item', id, fields, chosen)], {
      typed: this.valuesOf(id, fields, names),
      replaced: held ? this.valuesOf(id, held, held.deleted ? [...TEXTS, ...DATES] : chosen) : [],
      remade: held?.deleted ? [id] : [],
      revived: held?.deleted ? [id] : [],
    });
  }

  noteDay() {
    const fields = { date: '2027-01-11', note: this.text() };
    const id = dayRecordId(this.world.server.userId, fields.date);
    this.save([deriveRecord('dayRecord', id, fields, ['note'])], {
      typed: this.valuesOf(id, fields, ['note']),
      replaced: this.valuesOf(id, this.shown('dayRecord', id) ?? {}, ['note']),
    });
  }

  /** Any of the answers that a notice offers. */
  settleNotice() {
    const { records } = this.engine;
    const { dice } = this.world;
    const conflict = dice.pick(allLive(records, 'conflict').sort(byId));
    const notice = conflict && readNotice(records, conflict.id);
    if (!notice) return;
    const { id, entity, recordId, losingFields } = notice.conflict;
    const { record, kept, replaced, keptOutcome } = notice;
    const atStake = record?.deleted ? { notes: kept.notes } : {};
    const shown = { ...(keptOutcome ? kept : atStake), ...replaced };
    const dismissed = [...this.valuesOf(recordId, shown), ...this.valuesOf(recordId, losingFields)];

    const isText = Object.entries(losingFields).every(
      ([field, value]) =>
        value && [...TEXTS, 'note'].includes(field) && kept[field] !== replaced[field],
    );
    if (keptOutcome && dice.chance(0.6)) {
      const answer = dice.pick([takeTheOther, keepBoth]);
      const gone = answer === takeTheOther ? keptOutcome.record : undefined;
      this.save(answer(this.ruleInput, id), {
        dismissed,
        replaced: this.change(recordId, kept, replaced).replaced,
        trashed: gone ? this.valuesOf(gone.id, gone) : [],
        deleted: gone ? [gone.id] : [],
        revived: [recordId],
      });
    } else if (record && isText && !keptOutcome && dice.chance(0.5)) {
      // What is put back is still its author's, who may have replaced it since.
      const restored = this.valuesOf(recordId, replaced);
      const left = dismissed.filter((one) => !has(restored, one));
      this.set(entity, kept as Shown, replaced, keepThis(id), { typed: [], dismissed: left });
    } else this.save(keepThis(id), { dismissed });
  }

  /** One action that is too large for one storage key. */
  pasteEssays() {
    const essays = [1, 2, 3].map(() => ({ id: this.world.dice.uuid(), title: this.text() }));
    const notes = 'n'.repeat(90_000);
    this.save(
      essays.map(({ id, title }) => createRecord('item', id, { title, notes })),
      { typed: essays.flatMap((essay) => this.valuesOf(essay.id, essay, ['title'])) },
    );
  }
}
