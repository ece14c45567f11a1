import { dayRecordsForExport } from '../greenDays/exportDays';
import { earliestFirst } from '../records/order';
import { allLive, whole, type RecordReader } from '../records/reader';
import type { Entity, Records, User } from '../records/types';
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
export type AccountExport = ReturnType<typeof buildExport>;

/**
 * Everything that an account holds, the same from the server and from a device. Records in the trash
 * are there with `deleted: true`, and so are the replaced values of notices not yet dealt with.
 */
export function buildExport({ records, user, devices, now }: ExportInput) {
  return {
    formatVersion: 1,
    exportedAt: now,
    user,
    devices,
    contexts: oldestFirst(records, 'context'),
    items: oldestFirst(records, 'item'),
    projects: oldestFirst(records, 'project'),
    appointments: oldestFirst(records, 'appointment'),
    workSessions: oldestFirst(records, 'workSession'),
    dayRecords: dayRecordsForExport(records, user, now),
    conflicts: allLive(records, 'conflict').sort(byAge),
  };
}

function oldestFirst<E extends Entity>(records: RecordReader, entity: E): Records[E][] {
  return Array.from(records.all(entity))
    .flatMap<Records[E]>((stored) => whole<E>(stored) ?? [])
    .sort(byAge);
}
