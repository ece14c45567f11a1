import type { GreenLedger } from '../greenDays/GreenLedger';
import { createRecord, deleteRecord, updateRecord, type Edit } from '../records/edits';
import { getLive, type RuleInput } from '../records/reader';
import type { WorkSession } from '../records/types';
import { InvalidInput } from '../records/validation';
import { justAfter, wholeMinute } from '../time/instants';
import { MINUTE_MS } from '../time/units';
import {
  LONGEST_SESSION_MS,
  countedEnd,
  currentWork,
  isForgotten,
  latestBefore,
  latestSession,
  timedSessions,
  timerStart,
  unendedSessions,
  unlessForgotten,
  type UnendedSession,
} from './sessions';

/** A session's times. It has no end while it runs. */
export type SessionTimes = Pick<WorkSession, 'startedAt' | 'endedAt'>;

const SUGGESTED_MS = 30 * MINUTE_MS;

/** Starts work on an action, or resumes it, and stops whatever else was running. */
export function startWork(input: RuleInput, itemId: string | null): Edit[] {
  const work = unlessForgotten(currentWork(input.records), input.now);
  const sameAction = work?.session.itemId === itemId;
  if (sameAction && work.state === 'running') return [];

  // The new session must be the latest, whatever another device's clock says.
  const latest = latestSession(input.records);
  const startedAt = justAfter(latest && timerStart(latest), input.now);
  return [
    ...(sameAction ? endReplaced(input) : stopWork(input)),
    createRecord('workSession', input.newId(), { itemId, startedAt }),
  ];
}

/** Ends the running session, and leaves it on offer to resume. */
export function pauseWork(input: RuleInput): Edit[] {
  return endable(input).map((unended) =>
    endSession(unended, input.now, unended.replacedAt ? {} : { paused: true }),
  );
}

/** Ends the running session, or gives up a paused one. */
export function stopWork(input: RuleInput): Edit[] {
  const work = currentWork(input.records);
  const ends = endable(input).map((unended) => endSession(unended, input.now));
  return work?.state === 'paused' ? [...ends, endPause(work.session)] : ends;
}

/** Stops the work on one action, as when it is finished. */
export function stopSessionsFor(input: RuleInput, itemId: string): Edit[] {
  return currentWork(input.records)?.session.itemId === itemId ? stopWork(input) : [];
}

/** Records work that was done without the timer, on an action or on none. */
export function addTime(
  input: RuleInput,
  itemId: string | null,
  typed: { startedAt: string; endedAt: string },
): Edit[] {
  const times = checkedTimes(typed, input.now);
  if (times.endedAt === times.startedAt) {
    throw new InvalidInput('The end must be after the start.', 'endedAt');
  }
  return [createRecord('workSession', input.newId(), { itemId, ...times, added: true })];
}

/** Half an hour to offer for adding: the one just gone, or on an earlier day the one after its last work. */
export function suggestTimes(ledger: GreenLedger, date: string, now: string) {
  const on = (time: string) => Date.parse(ledger.history.instantOn(date, time, now));
  const worked = ledger.workOn(date).map(({ end }) => Math.ceil(end / MINUTE_MS) * MINUTE_MS);
  const wanted = date === ledger.today ? Infinity : Math.max(on('09:00'), ...worked) + SUGGESTED_MS;
  const end = Math.min(wanted, on('23:59'));
  const at = (instant: number) => wholeMinute(new Date(instant).toISOString());
  return { startedAt: at(Math.max(on('00:00'), end - SUGGESTED_MS)), endedAt: at(end) };
}

/** Changes a session's start, its end or both. A running session that gets no end runs on. */
export function correctSession(
  input: RuleInput,
  id: string,
  change: Partial<SessionTimes>,
): Edit[] {
  const session = getLive(input.records, 'workSession', id);
  if (!session) throw new InvalidInput('This session has been deleted.');
  const times = checkedTimes({ ...session, ...change }, input.now);
  const place =
    times.startedAt === session.startedAt ? {} : { timerStartedAt: timerStart(session) };
  return [updateRecord('workSession', id, { ...times, ...place })];
}

/** Deletes a session, without reviving the one before it or joining that to the one after. */
export function deleteSession(input: RuleInput, id: string): Edit[] {
  const sessions = timedSessions(input.records);
  const session = sessions.find((each) => each.id === id);
  const before = session && latestBefore(sessions, session);
  const wasResumed =
    session?.paused && session.itemId === before?.itemId && session !== latestBefore(sessions);
  return [
    ...endReplaced(input, id),
    ...(before?.paused && !wasResumed ? [endPause(before)] : []),
    deleteRecord('workSession', id),
  ];
}

/** Times given by hand, to the minute: seconds that no field shows must not make 9:00–10:00 less than an hour. */
function checkedTimes(typed: SessionTimes, now: string): SessionTimes {
  const startedAt = wholeMinute(typed.startedAt);
  const endedAt = typed.endedAt && wholeMinute(typed.endedAt);
  if (startedAt > now) throw new InvalidInput("The start can't be in the future.", 'startedAt');
  const length = Date.parse(endedAt ?? now) - Date.parse(startedAt);
  if (length < 0) throw new InvalidInput("The end can't be before the start.", 'endedAt');
  if (endedAt && endedAt > now) {
    throw new InvalidInput("The end can't be in the future.", 'endedAt');
  }
  if (length > LONGEST_SESSION_MS) {
    const field = endedAt ? 'endedAt' : 'startedAt';
    throw new InvalidInput('A session can last seven days at most.', field);
  }
  return { startedAt, endedAt };
}

/** The unended sessions whose end is known without asking. */
function endable({ records, now }: RuleInput): UnendedSession[] {
  return unendedSessions(records).filter((unended) => !isForgotten(unended, now));
}

/** Writes down the ends that later sessions imply, so that deleting those can't undo them. */
function endReplaced(input: RuleInput, exceptId?: string): Edit[] {
  return endable(input)
    .filter(({ session, replacedAt }) => replacedAt && session.id !== exceptId)
    .map((unended) => endSession(unended, input.now));
}

function endSession({ session, replacedAt }: UnendedSession, now: string, more = {}): Edit {
  const endedAt = new Date(countedEnd(session, replacedAt ?? now)).toISOString();
  return updateRecord('workSession', session.id, { endedAt, ...more });
}

function endPause(session: WorkSession): Edit {
  return updateRecord('workSession', session.id, { paused: false });
}
