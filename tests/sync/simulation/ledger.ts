import { appointmentIdFor, projectIdFor, successorId } from '@gtd/core/records/derivedIds';

/** A value in one field of one record, or one line of a long text. */
export interface Value {
  id: string;
  field: string;
  value: unknown;
}

export const has = (values: Value[], { id, field, value }: Value) =>
  values.some((other) => other.id === id && other.field === field && other.value === value);

export const LONG_TEXTS = ['notes', 'note'];

export const linesOf = (text: unknown) => (text ? String(text).split('\n') : []);

/** One thing that a person did, told only by what was on their screen. */
export interface Deed {
  device: string;
  /** `unknown` when the app was killed before it could say. */
  outcome: 'saved' | 'refused' | 'unknown';
  /** Values that they entered, which must not be lost. */
  typed: Value[];
  /** Values that they saw and overwrote. */
  replaced: Value[];
  /** Values that they saw in a notice and dismissed. */
  dismissed: Value[];
  /** Values of a record that they saw and deleted. */
  trashed: Value[];
  /** Records that they deleted, brought back, or made anew over a tombstone. */
  deleted: string[];
  revived: string[];
  remade: string[];
  /** The server had confirmed the record to this device, which knew of no notice on it. */
  isRedraft: boolean;
}

const sharedId = (n: number) => `00000000-0000-4000-8000-00000000000${n}`;
const SHARED = { list: sharedId(1), converted: sharedId(2), series: sharedId(3) };

/** The shared series' instances, in order, and more of them than a run can finish. */
export const INSTANCES = [SHARED.series];
while (INSTANCES.length < 40) INSTANCES.push(successorId(INSTANCES.at(-1)!));

/** All that happened in a run, kept apart from the engine and the server. */
export class Ledger {
  readonly deeds: Deed[] = [];
  /** Records that only one device ever touches. */
  readonly solo = new Set<string>();
  /** Records in which each device keeps to a field of its own. */
  readonly divided = new Set<string>();
  /** Records to whose notes devices only add lines, while one of them converts or finishes them. */
  readonly shared = SHARED;
  /** Items that someone has made a project or an appointment of. */
  readonly converted = new Set<string>();
  /** The ids that devices had before their storage was wiped. */
  readonly wiped = new Set<string>();
  restores = 0;
  purges = 0;
  private serial = 0;
  private readonly itemIds = new Map<string, string>();

  /** Has the project or appointment that an item may become count as that item. */
  mayConvert(itemId: string, ids = [projectIdFor(itemId), appointmentIdFor(itemId)]) {
    for (const id of ids) this.itemIds.set(id, itemId);
  }

  isShared(id: string) {
    return [SHARED.list, SHARED.converted, ...INSTANCES].includes(this.itemOf(id));
  }

  /** The item that a record is, or was made of. */
  itemOf(id: string) {
    return this.itemIds.get(id) ?? id;
  }

  /** Some fields of a record, with each line of a long text as a value of its own. */
  valuesOf(recordId: string, fields: object, names = Object.keys(fields)): Value[] {
    const id = this.itemOf(recordId);
    return names.flatMap((name) => {
      const value = (fields as Record<string, unknown>)[name];
      const values = LONG_TEXTS.includes(name) ? linesOf(value) : [value];
      return values.map((one) => ({ id, field: name === 'name' ? 'title' : name, value: one }));
    });
  }

  /** A number that no other value in the run has. */
  next() {
    return ++this.serial;
  }

  begin(device: string, details: Partial<Deed>): Deed {
    const values = { typed: [], replaced: [], dismissed: [], trashed: [] };
    const records = { deleted: [], revived: [], remade: [], isRedraft: false };
    const deed: Deed = { device, outcome: 'unknown', ...values, ...records, ...details };
    this.deeds.push(deed);
    return deed;
  }
}
