import { isStub, type RecordReader } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import { withDefaults } from '@gtd/core/records/versions';
import { completionOf } from '@gtd/core/sync/stubs';
import type { Change } from '@gtd/core/wire/sync';
import { readPage, type PageSource } from '../sync/pull';
import { giveWay } from './giveWay';

// So few that they usually fit, since finding where a page overflows means reading every size.
const PAGE = { limit: 250, bytes: 512 * 1024 };

/** Green Days reads these whole. */
const KEPT_WHOLE: readonly Entity[] = ['workSession', 'dayRecord'];

/** A record without its texts: enough to place it in the export, and to count it for Green Days. */
export class Outline {
  readonly id: string;
  readonly createdAt: string;
  readonly deleted: boolean;
  /** The length of the whole record as JSON. */
  readonly size: number;

  constructor(
    readonly entity: Entity,
    record: Pick<Outline, 'id' | 'createdAt' | 'deleted'>,
  ) {
    this.id = record.id;
    this.createdAt = record.createdAt;
    this.deleted = record.deleted;
    this.size = JSON.stringify(record).length;
    Object.assign(this, completionOf(entity, record));
  }
}

/** An account's records, read page by page, with an outline in the place of each bulky one. */
export async function readOutlines(source: PageSource, userId: string): Promise<RecordReader> {
  const tables: Partial<Record<Entity, Map<string, Stored | Outline>>> = {};
  for (let cursor = 0, more = true; more;) {
    const page = await readPage(
      source,
      userId,
      { cursor: String(cursor), limit: PAGE.limit },
      PAGE.bytes,
    );
    const changes: Change[] = JSON.parse(`[${page.changes}]`);
    for (const { entity, record: stored } of changes) {
      const record = withDefaults(entity, stored);
      const kept =
        isStub(record) || KEPT_WHOLE.includes(entity) ? record : new Outline(entity, record);
      (tables[entity] ??= new Map()).set(record.id, kept);
    }
    ({ cursor, more } = page);
    // SQLite answers without yielding, so a long read would otherwise stall every request.
    await giveWay();
  }

  const table = <E extends Entity>(entity: E) =>
    tables[entity] as Map<string, Stored<E>> | undefined;
  return {
    get: (entity, id) => table(entity)?.get(id),
    all: (entity) => table(entity)?.values() ?? [],
  };
}
