import type { Stored } from '../records/types';

/** Who wrote, at what time in milliseconds, and the record's version after it. */
export interface Stamp {
  device: string;
  at: number;
  version: number;
}

/** A write whose values still stand. Two devices that set a field to one value both keep it. */
export interface FieldStamp extends Stamp {
  fields: string[];
  /** The device only handed these values back after a restore; anyone may have typed them. */
  recovered?: true;
  /** It made the record, or made it anew over its tombstone. */
  makes?: true;
  /** It stopped a work session, as opposed to correcting its times by hand. */
  stops?: true;
}

/** A device's value that waits in a conflict record, beaten by the write of version `beatenAt`. */
export interface Loss {
  conflictId: string;
  device: string;
  field: string;
  beatenAt: number;
  /** It is a text that has other devices' lines in it too. */
  shared?: true;
}

/** What the server remembers of a record's writes. It never leaves the server, and holds no text. */
export interface History {
  stamps: FieldStamp[];
  /** The last two devices that wrote, latest first. */
  writers: Omit<Stamp, 'at'>[];
  /** The newest create-if-absent, which sets no field but still stands against an older delete. */
  claim?: Stamp;
  losses?: Loss[];
}

/** A record as the server holds it. */
export interface Tracked {
  record: Stored;
  history: History;
}

/** The history of a record that no device has written. */
export const NO_HISTORY: History = { stamps: [], writers: [] };

/** Who wrote, and when. */
export type Moment = Omit<Stamp, 'version'>;

const RELAY = '~relay';

/** Whether a write was made by the server, in a device's name. See relay.ts. */
export const isRelay = (device: string) => device.endsWith(RELAY);

/** The device behind a write. */
export const authorOf = (device: string) =>
  isRelay(device) ? device.slice(0, -RELAY.length) : device;

/** The name under which the server writes for a device. Such a write is news even to that device. */
export const relayOf = (device: string) => authorOf(device) + RELAY;

/** Whether write `a` is newer than `b`. A tie goes to the greater device id. */
export function isNewer(a: Moment, b: Moment): boolean {
  return a.at === b.at ? a.device > b.device : a.at > b.at;
}

/** The newest of some writes. */
export function newest<S extends Moment>(stamps: readonly S[]): S | undefined {
  return stamps.reduce<S | undefined>((a, b) => (a && !isNewer(b, a) ? a : b), undefined);
}

/** Whether another device has written the record since `version`. */
export function isStale({ writers }: History, device: string, version: number): boolean {
  return writers.some((writer) => writer.device !== device && writer.version > version);
}

/** The writes that have a share in a field's value. A text that was merged by line has several. */
export function holdersOf({ stamps }: History, field: string): FieldStamp[] {
  return stamps.filter(({ fields }) => fields.includes(field));
}

/** The last two writers, once `device` has written. */
export function withWriter({ writers }: History, device: string, version: number) {
  const other = writers.find((writer) => writer.device !== device);
  return other ? [{ device, version }, other] : [{ device, version }];
}
