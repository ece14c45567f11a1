import { TOO_MANY_CONTEXTS } from '@gtd/core/contexts/edits';
import { isStub } from '@gtd/core/records/reader';
import type { Stored } from '@gtd/core/records/types';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { sql } from 'kysely';
import type { Settings } from '../config/settings';
import type { Database } from '../database/database';
import { TryLater } from '../http/errors';

/** The bytes of an account's records. Each commit's mark stores them, so reading them is free. */
export interface Usage {
  liveBytes: number;
  /** Deleted records that the purge has not yet emptied. */
  trashBytes: number;
}

const RETRY_SECONDS = 30;

/** Adds a record's bytes to the usage, or with a negative number takes them off. */
export function countRecord(usage: Usage, record: Stored, bytes: number): void {
  if (!record.deleted) usage.liveBytes += bytes;
  else if (!isStub(record)) usage.trashBytes += bytes;
}

/**
 * What an account has no more room for, if anything. Deleting makes room at once, so the trash
 * needs a limit too, or making and deleting records in turn would fill the disk.
 */
export function fullPart({ liveBytes, trashBytes }: Usage, { ACCOUNT_MB }: Settings) {
  const limit = ACCOUNT_MB * 1e6;
  if (liveBytes + trashBytes >= 3 * limit) return 'trash';
  return liveBytes >= limit ? 'records' : undefined;
}

export type FullPart = 'records' | 'trash' | 'contexts';

/** The answer to a push that has to wait for room. It is a 429, on which every client waits. */
export function accountFull(part: FullPart, { ACCOUNT_MB }: Settings): TryLater {
  const message = {
    records: `This account has reached its limit of ${ACCOUNT_MB} MB. Delete something to make room.`,
    trash:
      "This account's Trash is full. Room comes back 30 days after each deletion, or when the backend's limit is raised.",
    contexts: TOO_MANY_CONTEXTS,
  }[part];
  return new TryLater(429, ERROR_CODES.accountFull, message, RETRY_SECONDS);
}

/** The migration that adds the usage to the marks, and measures it for each user's latest. */
export async function addUsage(db: Database): Promise<void> {
  const bytes = sql`select coalesce(sum(size), 0) from records where "userId" = "syncMarks"."userId"`;
  for (const statement of [
    sql`alter table "syncMarks" add column "liveBytes" bigint not null default 0`,
    sql`alter table "syncMarks" add column "trashBytes" bigint not null default 0`,
    sql`
      update "syncMarks" set
        "liveBytes" = (${bytes} and "deletedAt" is null and body not like '%"purged":true%'),
        "trashBytes" = (${bytes} and "deletedAt" is not null)
      where ("userId", seq) in (select "userId", max(seq) from "syncMarks" group by "userId")
    `,
  ]) {
    await statement.execute(db);
  }
}
