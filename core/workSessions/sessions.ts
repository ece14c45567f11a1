import { earliestFirst } from '../records/order';
import { allLive, getLive, type RecordReader } from '../records/reader';
import type { WorkSession } from '../records/types';
import { DAY_MS, HOUR_MS } from '../time/units';

/** A session that nobody stopped counts this long at most, and then asks for its end time. */
const UNATTENDED_LIMIT_MS = 12 * HOUR_MS;

/** No session counts for longer, whatever its times say. */
export const LONGEST_SESSION_MS = 7 * DAY_MS;

/** A session without an end. `replacedAt` is set when a later one began, as on another device. */
export interface UnendedSession {
  session: WorkSession;
  replacedAt: string | null;
}

/** What the work bar shows: the latest session, and the time worked in the paused ones before it. */
export interface CurrentWork {
  session: WorkSession;
  state: 'running' | 'paused';
  earlierMs: number;
}

const byStart = earliestFirst(({ startedAt }: WorkSession) => startedAt);
const beganAfter = (a: WorkSession, b: WorkSession) => byStart(a, b) > 0;

/** The sessions without an end. Only the latest of all is running; the others were replaced. */
export function unendedSessions(records: RecordReader): UnendedSession[] {
  const sessions = allLive(records, 'workSession');
  const unended = sessions.filter(({ endedAt }) => !endedAt);
  if (unended.length === 0) return [];
  const earliest = unended.reduce((a, b) => (beganAfter(a, b) ? b : a));
  return sessions
    .filter((session) => !beganAfter(earliest, session))
    .sort(byStart)
    .map((session, index, all) => ({ session, replacedAt: all[index + 1]?.startedAt ?? null }))
    .filter(({ session }) => !session.endedAt);
}

/** The instant up to which a session counts; `until` stands in for a missing end. */
export function countedEnd({ startedAt, endedAt }: WorkSession, until: string): number {
  const start = Date.parse(startedAt);
  const limit = endedAt ? LONGEST_SESSION_MS : UNATTENDED_LIMIT_MS;
  return Math.max(start, Math.min(Date.parse(endedAt ?? until), start + limit));
}

/** How long a session has counted for. */
export function countedMs(session: WorkSession, until: string): number {
  return countedEnd(session, until) - Date.parse(session.startedAt);
}

/** Whether a session has run for so long that the user must say when it ended. */
export function needsEndTime(session: WorkSession, now: string): boolean {
  return !session.endedAt && countedMs(session, now) >= UNATTENDED_LIMIT_MS;
}

/** The work that is running or paused, if any. A pause lapses once its action is no longer open. */
export function currentWork(records: RecordReader): CurrentWork | undefined {
  const sessions = allLive(records, 'workSession');
  const session = latestBefore(sessions);
  if (!session || (session.endedAt && !canResume(session, records))) return undefined;

  let earlierMs = 0;
  let earlier = latestBefore(sessions, session);
  while (earlier?.paused && earlier.itemId === session.itemId) {
    earlierMs += countedMs(earlier, session.startedAt);
    earlier = latestBefore(sessions, earlier);
  }
  return { session, state: session.endedAt ? 'paused' : 'running', earlierMs };
}

/** The session that began last, or last before `limit`. */
export function latestBefore(sessions: WorkSession[], limit?: WorkSession) {
  let latest: WorkSession | undefined;
  for (const session of sessions) {
    if (limit && !beganAfter(limit, session)) continue;
    if (!latest || beganAfter(session, latest)) latest = session;
  }
  return latest;
}

/** The session that began last of all. */
export function latestSession(records: RecordReader): WorkSession | undefined {
  return latestBefore(allLive(records, 'workSession'));
}

function canResume({ paused, itemId }: WorkSession, records: RecordReader): boolean {
  return paused && (itemId === null || getLive(records, 'item', itemId)?.status === 'open');
}
