import { InvalidInput } from '@gtd/core/records/validation';
import { clockShift } from '@gtd/core/sync/clocks';
import type { Sender } from '@gtd/core/sync/readEntry';
import type { PushEntry } from '@gtd/core/wire/sync';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Services } from '../services';
import { applyEntry, replayEntry } from './applyEntry';
import { commitEach, type Transact } from './groupCommit';
import { lockUser, readHead } from './marks';
import type { TextPage } from './pages';
import { PushResults } from './PushResults';
import { readPush, type Received } from './readPush';
import type { SyncTables } from './tables';
import { Workspace } from './Workspace';

type AcceptedEntry = SyncTables['syncEntries'];

/** The changes of one commit, for the streams that stand at the mark before it. */
export interface Commit {
  userId: string;
  follows: string;
  page: TextPage;
}

/** How a node commits pushes, and whom it tells first. */
export interface Committer {
  transact: Transact;
  onCommit?: (commit: Commit) => void;
}

/** Applies a push in one transaction, and resolves to its reply as JSON text once that is on disk. */
export async function push(
  services: Pick<Services, 'db' | 'dialect' | 'events' | 'now'>,
  userId: string,
  body: unknown,
  { transact, onCommit }: Committer = { transact: commitEach(services.db) },
): Promise<string> {
  const { deviceId, sentAt, mark, entries } = readPush(body);
  const now = services.now();
  const sender = { userId, device: deviceId, now, clockShift: clockShift(sentAt, now) };

  const { before, results, head, page } = await transact(async (trx) => {
    await lockUser(trx, services.dialect, userId);
    const before = await readHead(trx, userId, mark);
    const workspace = new Workspace(trx, userId, before, now);
    const results = await applyEntries(trx, workspace, entries, sender);
    return { before, results, ...(await workspace.finish()) };
  });

  if (page) onCommit?.({ userId, follows: before.mark, page });
  // After a replay too: the node that took the first try may have died before telling the others.
  services.events.publish({ type: 'changed', userId, mark: head.mark });
  return results.toReply(head.mark);
}

async function applyEntries(
  trx: Database,
  workspace: Workspace,
  received: Received[],
  sender: Sender,
): Promise<PushResults> {
  const readable = received.flatMap(({ entry }) => (entry instanceof InvalidInput ? [] : entry));
  const statuses = await readStatuses(trx, sender.userId, readable);
  await workspace.prefetch(readable);

  const results = new PushResults();
  const blocked = new Set<string>();
  const accepted: AcceptedEntry[] = [];
  for (const { entryId, recordKey, entry } of received) {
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

  if (accepted.length > 0) await trx.insertInto('syncEntries').values(accepted).execute();
  return results;
}

async function readStatuses(trx: Database, userId: string, entries: PushEntry[]) {
  if (entries.length === 0) return new Map<string, AcceptedEntry['status']>();
  const { rows } = await sql<AcceptedEntry>`
    select "entryId", status from "syncEntries"
    where "userId" = ${userId} and "entryId" in (${sql.join(entries.map(({ entryId }) => entryId))})
  `.execute(trx);
  return new Map(rows.map(({ entryId, status }) => [entryId, status]));
}
