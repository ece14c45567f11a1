import { InvalidInput } from '@gtd/core/records/validation';
import type { Database } from '../database/database';
import { accountDeleted, HttpError } from '../http/errors';
import type { Services } from '../services';
import { findAccepted, rememberAccepted, type AcceptedEntry } from './acceptedEntries';
import { applyEntry, replayEntry } from './applyEntry';
import { lockUsers, readHeads, writeHeads, type Head } from './marks';
import type { TextPage } from './pages';
import { PushResults } from './PushResults';
import type { Push } from './readPush';
import { findRows, SMALL_RECORD_BYTES, writeRows, type Row } from './rows';
import { Workspace } from './Workspace';

/** A push that is on disk. `page` holds its changes, unless there are none or too many. */
export interface Commit {
  before: Head;
  after: Head;
  page: TextPage | undefined;
  results: PushResults;
}

/**
 * Applies pushes of different users in one transaction, and gives each one's commit or refusal.
 * They share every statement, so a push costs less the more of them arrive together.
 */
export function commitPushes(
  { db, dialect }: Pick<Services, 'db' | 'dialect'>,
  pushes: Push[],
): Promise<(Commit | HttpError)[]> {
  const callers = pushes.map(({ sender, mark }) => ({ userId: sender.userId, mark }));
  const userIds = callers.map(({ userId }) => userId);
  const keys = pushes.flatMap(({ keys }) => keys);

  return db.transaction().execute(async (trx) => {
    await lockUsers(trx, dialect, userIds);
    const heads = await readHeads(trx, callers);
    const replayed = await findAccepted(trx, keys);
    const stored = await findRows(trx, keys, SMALL_RECORD_BYTES);

    const outcomes = [];
    for (const [index, push] of pushes.entries()) {
      const isOwn = ({ userId }: { userId: string }) => userId === push.sender.userId;
      const head = heads[index] ?? accountDeleted();
      if (head instanceof HttpError) {
        outcomes.push(head);
        continue;
      }
      const workspace = new Workspace(trx, head, push.sender.now);
      workspace.load(push.keys, stored.filter(isOwn));
      const { results, accepted } = await applyEntries(workspace, push, replayed.filter(isOwn));
      outcomes.push({ before: head, results, accepted, ...(await workspace.finish()) });
    }

    await store(
      trx,
      outcomes.flatMap((outcome) => (outcome instanceof HttpError ? [] : outcome)),
    );
    return outcomes;
  });
}

async function store(trx: Database, done: (Commit & { accepted: AcceptedEntry[]; rows: Row[] })[]) {
  await rememberAccepted(
    trx,
    done.flatMap(({ accepted }) => accepted),
  );
  await writeRows(
    trx,
    done.flatMap(({ rows }) => rows),
  );
  await writeHeads(
    trx,
    done.flatMap(({ before, after }) => (after === before ? [] : after)),
  );
}

async function applyEntries(
  workspace: Workspace,
  { sender, entries }: Push,
  replayed: AcceptedEntry[],
) {
  const statuses = new Map(replayed.map(({ entryId, status }) => [entryId, status]));
  const results = new PushResults();
  const blocked = new Set<string>();
  const accepted: AcceptedEntry[] = [];

  for (const { entryId, recordKey, entry } of entries) {
    try {
      if (entry instanceof InvalidInput) throw entry;
      const known = statuses.get(entry.entryId);
      if (known) results.accept(entryId, await replayEntry(workspace, entry, known));
      else if (blocked.has(recordKey)) results.hold(entryId);
      else {
        const result = await applyEntry(workspace, entry, sender);
        statuses.set(entry.entryId, result.status);
        accepted.push({ userId: sender.userId, entryId: entry.entryId, status: result.status });
        results.accept(entryId, result);
      }
    } catch (error) {
      if (!(error instanceof InvalidInput)) throw error;
      results.reject(entryId, error);
      blocked.add(recordKey);
    }
    await workspace.makeRoom();
  }
  return { results, accepted };
}
