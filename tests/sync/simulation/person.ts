import { updateRecord } from '@gtd/core/records/edits';
import { settleNotice } from './answering';
import * as converting from './converting';
import * as editing from './editing';
import { TEXTS, type Hands } from './hands';
import type { Value } from './ledger';

const HABITS = { ...editing, ...converting, settleNotice };
const HOW_OFTEN = {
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

/** Someone at one device, who does random things, and remembers what they are typing. */
export class Person {
  private draft:
    | { run: number; id: string; field: string; basedOn: number; text: unknown; over: Value[] }
    | undefined;
  /** The record that this device alone touches, by its id. */
  private readonly soloIds = new Map<string, string>();

  constructor(readonly hands: Hands) {
    this.soloId();
  }

  act() {
    const { device, world } = this.hands;
    if (!device.engine) return;
    const typing = this.draft?.run === device.run && world.dice.chance(0.6);
    const habit = typing ? 'keepTyping' : world.dice.weighted(HOW_OFTEN);
    if (!typing) this.draft = undefined;
    if (habit === 'keepTyping' || habit === 'editSolo') this[habit]();
    else HABITS[habit](this.hands);
  }

  /** A field that is saved as it is typed, and that no incoming change disturbs meanwhile. */
  private keepTyping() {
    const { hands } = this;
    if (!this.draft) {
      const item = hands.anyItem();
      if (!item) return;
      const field = hands.world.dice.pick(TEXTS);
      const basedOn = hands.engine.versionOf('item', item.id, field);
      this.draft = {
        run: hands.device.run,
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
    if (hands.shown('item', id)?.[field] === text && hands.world.dice.chance(0.5)) {
      draft.basedOn = hands.engine.versionOf('item', id, field);
    }
    const { basedOn } = draft;
    const fields = { [field]: (draft.text = hands.retyped(field, text)) };
    const { typed, replaced } = hands.change(id, { [field]: text }, fields);
    const isRedraft = basedOn > 0 && !hands.seesNoticeOn(id);
    draft.over = [...draft.over, ...replaced];
    const grewFrom = field === 'notes' ? { notes: String(text) } : undefined;
    hands.save([updateRecord('item', id, fields, basedOn, grewFrom)], {
      typed,
      replaced: draft.over,
      isRedraft,
    });
  }

  private editSolo() {
    const { hands } = this;
    const id = this.soloId();
    const item = hands.shown('item', id);
    if (!hands.engine.records.get('item', id)) editing.capture(hands, id);
    else if (item?.deleted) editing.undo(hands, item);
    else if (item && hands.world.dice.chance(0.2)) editing.trash(hands, item);
    else if (item) hands.set('item', item, { title: hands.text() });
  }

  private soloId() {
    const { device, world, ledger } = this.hands;
    const id = this.soloIds.get(device.name) ?? world.dice.uuid();
    this.soloIds.set(device.name, id);
    ledger.solo.add(id);
    return id;
  }
}
