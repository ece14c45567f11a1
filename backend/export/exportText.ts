import type { AccountExport } from '@gtd/core/export/buildExport';
import { isStub } from '@gtd/core/records/reader';
import type { Database } from '../database/database';
import { readBodies } from '../sync/accountRecords';
import { giveWay } from './giveWay';
import { Outline } from './outlines';

const BATCH = { records: 500, size: 512 * 1024 };

/** An export as JSON, piece by piece. Each outline's record is fetched only when its turn comes. */
export async function* exportText(db: Database, outlined: AccountExport): AsyncGenerator<string> {
  let before = '{';
  for (const [name, value] of Object.entries(outlined)) {
    yield `${before}"${name}":`;
    before = ',';
    if (Array.isArray(value)) yield* listText(db, outlined.user.id, value);
    else yield JSON.stringify(value);
  }
  yield '}';
}

async function* listText(db: Database, userId: string, list: object[]) {
  let before = '';
  yield '[';
  for (const batch of batchesOf(list)) {
    const texts = batch.every((one) => one instanceof Outline)
      ? await fetchTexts(db, userId, batch)
      : batch.map((one) => JSON.stringify(one));
    if (texts.length === 0) continue;
    yield before + texts.join();
    before = ',';
    await giveWay();
  }
  yield ']';
}

function* batchesOf(list: object[]) {
  let [start, size] = [0, 0];
  for (const [index, one] of list.entries()) {
    const end = index + 1;
    size += one instanceof Outline ? one.size : JSON.stringify(one).length;
    if (end < list.length && end - start < BATCH.records && size < BATCH.size) continue;
    yield list.slice(start, end);
    [start, size] = [end, 0];
  }
}

async function fetchTexts(db: Database, userId: string, batch: Outline[]): Promise<string[]> {
  const [first] = batch;
  if (!first) return [];
  const ids = batch.map(({ id }) => id);
  const bodies = await readBodies(db, userId, first.entity, ids);
  // The purge may have emptied a record since it was outlined.
  return ids.flatMap((id) => bodies.get(id) ?? []).filter((body) => !isStubText(body));
}

// Nearly every body is ruled out without parsing it.
const isStubText = (body: string) => body.includes('"purged"') && isStub(JSON.parse(body));
