import type * as z from 'zod';
import type { Entity } from './entities';
import type { FIELD_SCHEMAS, regionSchema } from './schemas';

export type { Entity };

/** Some fields of a record, by name. */
export type Values = Record<string, unknown>;

export type Region = z.output<typeof regionSchema>;

/** The writable fields of an entity. */
export type Fields<E extends Entity> = z.output<(typeof FIELD_SCHEMAS)[E]>;

/** The same, where fields with a default may be left out. */
export type FieldsInput<E extends Entity> = z.input<(typeof FIELD_SCHEMAS)[E]>;

/** What every record carries beside its fields. */
export interface RecordMeta {
  id: string;
  version: number;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
}

type Owned<E extends Entity> = Fields<E> & RecordMeta & { userId: string };

export type User = Fields<'user'> &
  RecordMeta & { email: string; region: Region; deletionRequestedAt: string | null };
export type Context = Owned<'context'>;
export type Item = Owned<'item'>;
export type Project = Owned<'project'>;
export type Appointment = Owned<'appointment'>;
export type WorkSession = Owned<'workSession'> & { minutes: number };
export type DayRecord = Owned<'dayRecord'>;
export type Conflict = Owned<'conflict'>;

/** Each entity's whole record. */
export interface Records {
  user: User;
  context: Context;
  item: Item;
  project: Project;
  appointment: Appointment;
  workSession: WorkSession;
  dayRecord: DayRecord;
  conflict: Conflict;
}

/** What the purge leaves of a tombstone. A finished action keeps what Green Days counts. */
export interface Stub
  extends
    Pick<RecordMeta, 'id' | 'version' | 'updatedAt'>,
    Partial<Pick<Item, 'kind' | 'status' | 'completedAt'>> {
  deleted: true;
  purged: true;
}

/** A record as it is stored and sent: whole, or purged to a stub. */
export type Stored<E extends Entity = Entity> = Records[E] | Stub;
