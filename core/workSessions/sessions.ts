import { earliestFirst } from '../records/order';
import { allLive, getLive, type RecordReader } from '../records/reader';
import type { WorkSession } from '../records/types';
import { DAY_MS, HOUR_MS } from '../time/units';

/** A session that nobody stopped for this long was forgotten, and asks for its end time. */
const UNATTENDED_LIMIT_MS = 12 * HOUR_MS;

/** No session counts for longer, whatever its times say. */
export const LONGEST_SESSION_MS = 7 * DAY_MS;

/** A session without an end. `replacedAt` is set when the timer was started again after it. */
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

/** When Start was pressed. Sessions follow each other in this order, which no correction changes. */
export const timerStart = (session: WorkSession) => session.timerStartedAt ?? session.startedAt;

const byTimer = earliestFirst(timerStart);
const beganAfter = (a: WorkSession, b: WorkSession) => byTimer(a, b) > 0;

/** The sessions that the timer made. Time that was added by hand has no bearing on what runs. */
export function timedSessions(records: RecordReader): WorkSession[] {
  return allLive(records, 'workSession').filter(({ added, endedAt }) => !added || !endedAt);
}

/** The sessions without an end, oldest first. Only the latest of all can be running. */
export function unendedSessions(records: RecordReader): UnendedSession[] {
  const sessions = timedSessions(records);
  const unended = sessions.filter(({ endedAt }) => !endedAt);
  if (unended.length === 0) return [];
  const earliest = unended.reduce((a, b) => (beganAfter(a, b) ? b : a));
  return sessions
    .filter((session) => !beganAfter(earliest, session))
    .sort(byTimer)
    .flatMap((session, index, all) => {
      const next = all[index + 1];
      return session.endedAt ? [] : { session, replacedAt: next ? timerStart(next) : null };
    });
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

/** Whether a session ran for so long that only the user can end it. Until then it counts for nothing. */
export function isForgotten({ session, replacedAt }: UnendedSession, now: string): boolean {
  return !session.endedAt && countedMs(session, replacedAt ?? now) >= UNATTENDED_LIMIT_MS;
}

/** The work that is running or paused, if any. A pause lapses once its action is no longer open. */
export function currentWork(records: RecordReader): CurrentWork | undefined {
  const sessions = timedSessions(records);
  const session = latestBefore(sessions);
  if (!session || (session.endedAt && !canResume(session, records))) return undefined;

  let earlierMs = 0;
  let covered = Date.parse(session.startedAt);
  let earlier = latestBefore(sessions, session);
  while (earlier?.paused && earlier.itemId === session.itemId) {
    // Corrections can make sessions overlap, and that time counts once.
    const start = Math.min(covered, Date.parse(earlier.startedAt));
    earlierMs += Math.min(covered, countedEnd(earlier, session.startedAt)) - start;
    covered = start;
    earlier = latestBefore(sessions, earlier);
  }
  return { session, state: session.endedAt ? 'paused' : 'running', earlierMs };
}

/** The same work, unless its session has been forgotten by now. */
export function unlessForgotten(work: CurrentWork | undefined, now: string) {
  return work && !isForgotten({ session: work.session, replacedAt: null }, now) ? work : undefined;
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

/** The session that the timer began last of all. */
export function latestSession(records: RecordReader): WorkSession | undefined {
  return latestBefore(timedSessions(records));
}

function canResume({ paused, itemId }: WorkSession, records: RecordReader): boolean {
  return paused && (itemId === null || getLive(records, 'item', itemId)?.status === 'open');
}
