import { dayRecordId } from '../records/derivedIds';
import { compareText } from '../records/order';
import type { RecordReader } from '../records/reader';
import type { DayRecord, User } from '../records/types';
import { sortInSteps, type Steps } from '../steps';
import { startOfDate } from '../time/zone';
import { GreenLedger } from './GreenLedger';

/** The stored day records with their true colours, and one for every other green day, oldest first. */
export function* dayRecordsForExport(
  records: RecordReader,
  user: User,
  now: string,
): Steps<DayRecord[]> {
  const days: DayRecord[] = [];
  for (const { date, green, record } of yield* GreenLedger.markedDaysInSteps(records, user, now)) {
    days.push({ ...(record ?? automaticRecord(user, date)), green });
    yield;
  }
  return yield* sortInSteps(days, (a, b) => compareText(a.date, b.date));
}

/** Version 0 tells that the day was computed, and never stored. */
function automaticRecord(user: User, date: string): DayRecord {
  const at = startOfDate(date, user.timezone);
  return {
    id: dayRecordId(user.id, date),
    userId: user.id,
    date,
    green: true,
    source: 'auto',
    note: '',
    rest: null,
    version: 0,
    createdAt: at,
    updatedAt: at,
    deleted: false,
  };
}
