import { dayRecordsForExport } from '../greenDays/exportDays';
import { earliestFirst } from '../records/order';
import { allLive, whole, type RecordReader } from '../records/reader';
import type { Entity, Records, User } from '../records/types';
import { runSteps, sortInSteps, type Steps } from '../steps';
import type { DeviceRegistration } from '../wire/accounts';

/** A device as the export lists it. */
export type ExportedDevice = DeviceRegistration & { userId: string; lastSeenAt: string };

interface ExportInput {
  /** Stubs included: Green Days counts the finished actions among them. */
  records: RecordReader;
  user: User;
  devices: ExportedDevice[];
  now: string;
}

const byAge = earliestFirst((record: Records[Entity]) => record.createdAt);

/** Where an export keeps each kind of record. */
export const EXPORT_KEYS = {
  user: 'user',
  context: 'contexts',
  item: 'items',
  project: 'projects',
  appointment: 'appointments',
  workSession: 'workSessions',
  dayRecord: 'dayRecords',
  conflict: 'conflicts',
} as const satisfies Record<Entity, keyof AccountExport>;

/** What an export file holds. */
export type AccountExport = ReturnType<typeof exportSteps> extends Steps<infer File> ? File : never;

/**
 * Everything that an account holds, the same from the server and from a device. Records in the trash
 * are there with `deleted: true`, and so are the replaced values of notices not yet dealt with.
 */
export function* exportSteps({ records, user, devices, now }: ExportInput) {
  return {
    formatVersion: 1,
    exportedAt: now,
    user,
    devices,
    contexts: yield* oldestFirst(records, 'context'),
    items: yield* oldestFirst(records, 'item'),
    projects: yield* oldestFirst(records, 'project'),
    appointments: yield* oldestFirst(records, 'appointment'),
    workSessions: yield* oldestFirst(records, 'workSession'),
    dayRecords: yield* dayRecordsForExport(records, user, now),
    conflicts: yield* sortInSteps(allLive(records, 'conflict'), byAge),
  };
}

/** The export, made at once. */
export const buildExport = (input: ExportInput): AccountExport => runSteps(exportSteps(input));

function oldestFirst<E extends Entity>(records: RecordReader, entity: E): Steps<Records[E][]> {
  const found: Records[E][] = [];
  for (const stored of records.all(entity)) {
    const record = whole<E>(stored);
    if (record) found.push(record);
  }
  return sortInSteps<Records[E]>(found, byAge);
}
