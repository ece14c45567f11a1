import { LIMITS } from '@gtd/core/limits';
import { live } from '@gtd/core/records/reader';
import { InvalidInput } from '@gtd/core/records/validation';
import type { PushEntry } from '@gtd/core/wire/sync';
import type { Settings } from '../config/settings';
import { accountDeleted, HttpError } from '../http/errors';
import type { Services } from '../services';
import { findAccepted, rememberAccepted, type AcceptedEntry } from './acceptedEntries';
import { applyEntry, replayEntry } from './applyEntry';
import { lockUsers, readHeads, writeHeads, type Head } from './marks';
import type { TextPage } from './pages';
import { makerOfOffspring } from './offspring';
import { PushProgress } from './PushProgress';
import type { Push } from './readPush';
import { findRows, SMALL_RECORD_BYTES, writeRows, type Row } from './rows';
import { fullPart, type FullPart } from './usage';
import { Workspace } from './Workspace';

// Everyone waits for a transaction, so after this long a costly push leaves its rest to the next.
const TURN_MS = 20;

/** What one transaction stored of a push. `page` holds its changes, unless there are none or too many. */
export interface Commit {
  before: Head;
  after: Head;
  page: TextPage | undefined;
  progress: PushProgress;
  /** How many of the push's entries it dealt with. */
  count: number;
  /** Those of them that the server had not accepted before. */
  accepted: AcceptedEntry[];
}

/** What a group's pushes leave to be written together. */
interface Unwritten {
  accepted: AcceptedEntry[];
  rows: Row[];
  heads: Head[];
}

/**
 * Applies pushes of different users in one transaction, and gives each one's commit or refusal.
 * They share every statement, so a push costs less the more of them arrive together.
 */
export function commitPushes(
  { db, dialect, settings }: Pick<Services, 'db' | 'dialect' | 'settings'>,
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

    const rules = { settings, deadline: performance.now() + TURN_MS };
    const verdicts: (Commit | HttpError)[] = [];
    const unwritten: Unwritten = { accepted: [], rows: [], heads: [] };
    for (const [index, push] of pushes.entries()) {
      const isOwn = ({ userId }: { userId: string }) => userId === push.sender.userId;
      const head = heads[index] ?? accountDeleted();
      if (head instanceof HttpError) {
        verdicts.push(head);
        continue;
      }
      const workspace = new Workspace(trx, head, push.sender.now);
      workspace.load(push.keys, stored.filter(isOwn));
      const applied = await applyEntries(workspace, push, replayed.filter(isOwn), rules);
      const { rows, after, page } = await workspace.finish();
      verdicts.push({ before: head, after, page, ...applied });
      unwritten.accepted.push(...applied.accepted);
      unwritten.rows.push(...rows);
      if (after !== head) unwritten.heads.push(after);
    }

    await rememberAccepted(trx, unwritten.accepted);
    await writeRows(trx, unwritten.rows);
    await writeHeads(trx, unwritten.heads);
    return verdicts;
  });
}

async function applyEntries(
  workspace: Workspace,
  push: Push,
  replayed: AcceptedEntry[],
  { settings, deadline }: { settings: Settings; deadline: number },
) {
  const { sender, entries } = push;
  const statuses = new Map(replayed.map(({ entryId, status }) => [entryId, status]));
  const progress = new PushProgress(push.progress);
  const { results, blocked } = progress;
  const accepted: AcceptedEntry[] = [];
  let count = 0;

  async function apply(entry: PushEntry) {
    const result = await applyEntry(workspace, entry, sender);
    statuses.set(entry.entryId, result.status);
    accepted.push({ userId: sender.userId, entryId: entry.entryId, status: result.status });
    return result;
  }

  // It gets its result, or its rejection, when its turn comes.
  async function applyAhead(entry: PushEntry | undefined) {
    if (!entry || statuses.has(entry.entryId) || blocked.has(entry.entity + entry.id)) return;
    await apply(entry).catch((error: unknown) => {
      if (!(error instanceof InvalidInput)) throw error;
    });
  }

  for (const { entryId, recordKey, entry } of entries) {
    if (count > 0 && workspace.hasHadItsTurn(deadline)) break;
    count++;
    try {
      if (entry instanceof InvalidInput) throw entry;
      const known = statuses.get(entry.entryId);
      const full = fullPart(workspace.usage, settings) ?? (await fullOfContexts(workspace, entry));
      if (known) results.accept(entryId, await replayEntry(workspace, entry, known));
      else if (blocked.has(recordKey)) results.hold(entryId);
      else if (full && !(await isDeleting(workspace, push, entry, full))) {
        progress.full = full;
        blocked.add(recordKey);
      } else {
        if (!full) await applyAhead(await makerOfOffspring(workspace, push, entry));
        results.accept(entryId, await apply(entry));
      }
    } catch (error) {
      if (!(error instanceof InvalidInput)) throw error;
      results.reject(entryId, error);
      blocked.add(recordKey);
    }
    await workspace.makeRoom();
  }
  return { progress, count, accepted };
}

/** Whether an entry could make or bring back one context too many. */
async function fullOfContexts(workspace: Workspace, { entity, id, op }: PushEntry) {
  if (entity !== 'context' || op === 'delete') return undefined;
  if ((await workspace.contextNames()).size < LIMITS.contexts) return undefined;
  return live((await workspace.get(entity, id))?.record) ? undefined : 'contexts';
}

/**
 * Whether an entry goes through in a full account. A delete always does, and while the trash has
 * room so do the edits before it, which it can't overtake.
 */
async function isDeleting(
  workspace: Workspace,
  { entries }: Push,
  entry: PushEntry,
  full: FullPart,
) {
  const { entity, id, op } = entry;
  // Deleting a record that the server lacks would store it.
  if (full === 'trash') return op === 'delete' && Boolean(await workspace.get(entity, id));
  const last = entries.findLast(({ recordKey }) => recordKey === entity + id)?.entry;
  return !(last instanceof InvalidInput) && last?.op === 'delete';
}
