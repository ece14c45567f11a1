/** A value in one field of one record. */
export interface Value {
  id: string;
  field: string;
  value: unknown;
}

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

/** All that happened in a run, kept apart from the engine and the server. */
export class Ledger {
  readonly deeds: Deed[] = [];
  /** Records that only one device ever touches. */
  readonly solo = new Set<string>();
  /** Records in which each device keeps to a field of its own. */
  readonly divided = new Set<string>();
  restores = 0;
  purges = 0;
  private serial = 0;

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
