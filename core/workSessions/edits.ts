import { createRecord, deleteRecord, updateRecord, type Edit } from '../records/edits';
import { allLive, type RuleInput } from '../records/reader';
import type { WorkSession } from '../records/types';
import { InvalidInput } from '../records/validation';
import { addMsTo } from '../time/instants';
import {
  LONGEST_SESSION_MS,
  countedEnd,
  currentWork,
  latestBefore,
  latestSession,
  unendedSessions,
  type UnendedSession,
} from './sessions';

/** Starts work on an action, or resumes it, and stops whatever else was running. */
export function startWork(input: RuleInput, itemId: string | null): Edit[] {
  const work = currentWork(input.records);
  const sameAction = work?.session.itemId === itemId;
  if (sameAction && work.state === 'running') return [];

  // Another device's clock may be ahead, and the new session must still be the latest.
  const latest = latestSession(input.records);
  const startedAt = latest ? justAfter(latest.startedAt, input.now) : input.now;
  return [
    ...(sameAction ? endReplaced(input) : stopWork(input)),
    createRecord('workSession', input.newId(), { itemId, startedAt }),
  ];
}

/** Ends the running session, and leaves it on offer to resume. */
export function pauseWork(input: RuleInput): Edit[] {
  return unendedSessions(input.records).map((unended) =>
    endSession(unended, input.now, unended.replacedAt ? {} : { paused: true }),
  );
}

/** Ends the running session, or gives up a paused one. */
export function stopWork(input: RuleInput): Edit[] {
  const work = currentWork(input.records);
  const ends = unendedSessions(input.records).map((unended) => endSession(unended, input.now));
  return work?.state === 'paused' ? [...ends, endPause(work.session)] : ends;
}

/** Stops the work on one action, as when it is finished. */
export function stopSessionsFor(input: RuleInput, itemId: string): Edit[] {
  return currentWork(input.records)?.session.itemId === itemId ? stopWork(input) : [];
}

/** Gives a session the times that the user says it had. */
export function correctSession(
  input: RuleInput,
  id: string,
  times: { startedAt: string; endedAt: string },
): Edit[] {
  const length = Date.parse(times.endedAt) - Date.parse(times.startedAt);
  if (length < 0) throw new InvalidInput("The end can't be before the start.", 'endedAt');
  if (times.endedAt > input.now)
    throw new InvalidInput("The end can't be in the future.", 'endedAt');
  if (length > LONGEST_SESSION_MS) {
    throw new InvalidInput('A session can last seven days at most.', 'endedAt');
  }
  return [...endReplaced(input, id), updateRecord('workSession', id, times)];
}

/** Deletes a session, without bringing back the one that it had replaced or resumed. */
export function deleteSession(input: RuleInput, id: string): Edit[] {
  const sessions = allLive(input.records, 'workSession');
  const latest = latestBefore(sessions);
  const before = latest?.id === id ? latestBefore(sessions, latest) : undefined;
  return [
    ...endReplaced(input, id),
    ...(before?.paused ? [endPause(before)] : []),
    deleteRecord('workSession', id),
  ];
}

/** Writes down the ends that later sessions imply, so that changing those can't undo them. */
function endReplaced({ records, now }: RuleInput, exceptId?: string): Edit[] {
  return unendedSessions(records)
    .filter(({ session, replacedAt }) => replacedAt && session.id !== exceptId)
    .map((unended) => endSession(unended, now));
}

function endSession({ session, replacedAt }: UnendedSession, now: string, more = {}): Edit {
  const endedAt = new Date(countedEnd(session, replacedAt ?? now)).toISOString();
  return updateRecord('workSession', session.id, { endedAt, ...more });
}

function endPause(session: WorkSession): Edit {
  return updateRecord('workSession', session.id, { paused: false });
}

function justAfter(earlier: string, now: string): string {
  return now > earlier ? now : addMsTo(earlier, 1);
}
