import { nextOpenInstance } from '@gtd/core/actions/edits';
import { projectIdFor } from '@gtd/core/records/derivedIds';
import { updateRecord, type Edit } from '@gtd/core/records/edits';
import { allLive, getLive, whole, type RuleInput } from '@gtd/core/records/reader';
import type { Entity, Item } from '@gtd/core/records/types';
import type { SimulatedDevice } from './device';
import { has, linesOf, LONG_TEXTS, type Deed, type Ledger } from './ledger';
import type { World } from './world';

export type Shown = { id: string; deleted: boolean } & Record<string, unknown>;

export const TEXTS = ['title', 'notes', 'waitingOn'];
export const DATES = ['startDate', 'dueDate'];
export const DAILY = { repeatRule: 'FREQ=DAILY', dueDate: '2027-01-11' };

export const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);

/** How a person reads a device's screen, types and saves. Each save is written into the ledger. */
export class Hands {
  constructor(
    readonly world: World,
    readonly ledger: Ledger,
    readonly device: SimulatedDevice,
    /** The device's place among the others. */
    readonly seat: number,
  ) {}

  valuesOf(id: string, fields: object, names?: string[]) {
    return this.ledger.valuesOf(id, fields, names);
  }

  /** What a change types and what it overwrites. A line that stays is neither. */
  change(id: string, before: object, fields: object) {
    const [seen, set] = [this.valuesOf(id, before, Object.keys(fields)), this.valuesOf(id, fields)];
    return {
      typed: set.filter((one) => !has(seen, one)),
      replaced: seen.filter((one) => !has(set, one)),
    };
  }

  /** A field's next value: a long text has a line added, retyped or removed, or is written anew. */
  retyped(field: string, value: unknown) {
    const { dice } = this.world;
    const lines = linesOf(value);
    if (!LONG_TEXTS.includes(field) || dice.chance(0.15)) return this.text();
    const at = dice.between(0, lines.length);
    const how = at < lines.length ? dice.weighted({ add: 2, retype: 3, remove: 1 }) : 'add';
    return lines
      .toSpliced(at, how === 'add' ? 0 : 1, ...(how === 'remove' ? [] : [this.text()]))
      .join('\n');
  }

  get ruleInput(): RuleInput {
    const { dice, time, server } = this.world;
    const { records } = this.engine;
    const user = getLive(records, 'user', server.userId) ?? this.device.user;
    return { records, user, now: new Date(time.now()).toISOString(), newId: () => dice.uuid() };
  }

  get engine() {
    return this.device.engine!;
  }

  text(kind = 'typed') {
    return `${kind} ${this.ledger.next()} on ${this.device.name}`;
  }

  shown(entity: Entity, id: string) {
    return whole(this.engine.records.get(entity, id)) as Shown | undefined;
  }

  seesNoticeOn(id: string) {
    return allLive(this.engine.records, 'conflict').some(({ recordId }) => recordId === id);
  }

  isReserved(id: string) {
    const { solo, divided } = this.ledger;
    return solo.has(id) || divided.has(id) || this.ledger.isShared(id);
  }

  /** What a shared item has come to on this screen: itself, its project, or its open instance. */
  sharedRecord(id: string): [Entity, Shown] | undefined {
    const { records } = this.engine;
    const item = getLive(records, 'item', id);
    const current = item?.status === 'done' ? nextOpenInstance(records, id) : item;
    const [entity, found] = current
      ? ['item' as const, current]
      : ['project' as const, getLive(records, 'project', projectIdFor(id))];
    return found && [entity, { ...found }];
  }

  anyItem(test = (item: Item) => !item.deleted) {
    const items = [...this.engine.records.all('item')]
      .flatMap((stored) => whole<'item'>(stored) ?? [])
      .filter((item) => test(item) && !this.isReserved(item.id));
    // Favouring a few records makes clashes common.
    const few = items.sort(byId).slice(0, this.world.dice.between(2, 8));
    return this.world.dice.pick(few) as unknown as Shown | undefined;
  }

  set(entity: Entity, record: Shown, fields: object, more: Edit[] = [], deed = {}) {
    this.save([updateRecord(entity, record.id, fields), ...more], {
      ...this.change(record.id, record, fields),
      isRedraft: this.engine.versionOf(entity, record.id) > 0 && !this.seesNoticeOn(record.id),
      ...deed,
    });
  }

  save(edits: Edit[], details: Partial<Deed> = {}) {
    this.world.trace?.(`${this.device.name} saves ${JSON.stringify(edits)}`);
    const deed = this.ledger.begin(this.device.name, details);
    this.engine.save(edits).then(
      () => (deed.outcome = 'saved'),
      () => (deed.outcome = 'refused'),
    );
  }
}
