import { LIMITS } from '@gtd/core/limits';
import { contextKey } from '@gtd/core/records/derivedIds';
import { live } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { Tracked } from '@gtd/core/sync/history';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { trackReminders, type RecordWrite } from '../reminders/queries';
import { advanceHead, type Head } from './marks';
import { changesOf, toPage, type TextPage } from './pages';
import { fromRow, toRow, writeRows, type Row } from './rows';

interface Key {
  entity: Entity;
  id: string;
}

/** A record, with the JSON text in which it is sent. */
export interface Held extends Tracked {
  body: string;
  seq: number;
}

// A push's records up to this size are read together; a larger one is read when its turn comes.
const SMALL_RECORD_BYTES = Math.floor(LIMITS.pageBytes / LIMITS.entriesPerPush);

const keyOf = ({ entity, id }: Key) => entity + id;

/**
 * One user's records during a push's transaction. It reads and writes them in batches, and holds
 * about a page of them at most, however large they are.
 */
export class Workspace {
  /** Null is a record known not to exist. */
  private readonly held = new Map<string, Held | null>();
  private readonly unwritten = new Map<string, Row>();
  private writes: RecordWrite[] = [];
  private names: Map<string, string> | undefined;
  private heldBytes = 0;
  private spilled = false;
  private seq: number;

  constructor(
    private readonly trx: Database,
    private readonly userId: string,
    private readonly head: Head,
    private readonly now: number,
  ) {
    this.seq = head.seq;
  }

  /** Reads many records in one statement. */
  async prefetch(keys: Key[], maxBytes = SMALL_RECORD_BYTES): Promise<void> {
    if (keys.length === 0) return;
    const { rows } = await sql<Key & Pick<Row, 'seq' | 'history'> & { body: string | null }>`
      select entity, id, seq, history, case when size <= ${maxBytes} then body end as body
      from records where "userId" = ${this.userId}
        and entity in (${sql.join([...new Set(keys.map(({ entity }) => entity))])})
        and id in (${sql.join(keys.map(({ id }) => id))})
    `.execute(this.trx);
    for (const key of keys) this.held.set(keyOf(key), null);
    for (const row of rows) {
      const { body, history, seq } = row;
      if (body === null) this.held.delete(keyOf(row));
      else this.hold(row, fromRow({ body, history }), body, seq);
    }
  }

  async get(entity: Entity, id: string): Promise<Held | undefined> {
    const key = { entity, id };
    if (!this.held.has(keyOf(key))) await this.prefetch([key], LIMITS.requestBytes);
    return this.held.get(keyOf(key)) ?? undefined;
  }

  /** Stores a record, and returns it as JSON. One that did not change keeps its place in the order. */
  put(entity: Entity, { record, history }: Tracked, before: Held | undefined): string {
    const changed = record !== before?.record;
    const seq = changed ? ++this.seq : before.seq;
    const row = toRow(this.userId, entity, { record, history }, seq);
    this.unwritten.set(keyOf(row), row);
    this.hold(row, { record, history }, row.body, seq);
    if (changed) this.writes.push({ entity, before: before?.record, after: record });
    if (entity === 'context') this.rename(before?.record, record);
    return row.body;
  }

  /** The ids of the live contexts, by name. */
  async contextNames(): Promise<ReadonlyMap<string, string>> {
    if (this.names) return this.names;
    const rows = await this.trx
      .selectFrom('records')
      .select('body')
      .where('userId', '=', this.userId)
      .where('entity', '=', 'context')
      .execute();
    this.names = new Map();
    for (const { body } of rows) this.rename(undefined, JSON.parse(body));
    return this.names;
  }

  /** Call it between entries: past a page's worth, it writes what it holds and lets go of it. */
  async makeRoom(): Promise<void> {
    if (this.heldBytes <= LIMITS.pageBytes) return;
    await this.flush();
    for (const [key, held] of this.held) {
      if (held && held.body.length > SMALL_RECORD_BYTES) this.held.delete(key);
    }
    this.heldBytes = 0;
    this.spilled = true;
  }

  /** Writes everything. `page` holds all that changed, unless that is nothing or too much. */
  async finish(): Promise<{ head: Head; page?: TextPage }> {
    const changed = [...this.unwritten.values()].filter(({ seq }) => seq > this.head.seq);
    await this.flush();
    if (this.seq === this.head.seq) return { head: this.head };
    const head = await advanceHead(this.trx, this.userId, this.seq);
    if (this.spilled || changed.length > LIMITS.recordsPerPage) return { head };
    return { head, page: toPage(changesOf(changed.sort((a, b) => a.seq - b.seq)), head) };
  }

  private hold(key: Key, { record, history }: Tracked, body: string, seq: number) {
    this.held.set(keyOf(key), { record, history, body, seq });
    this.heldBytes += Buffer.byteLength(body);
  }

  private rename(before: Stored | undefined, after: Stored) {
    const [from, to] = [before, after].map((record) =>
      live<'context'>(record as Stored<'context'>),
    );
    if (from) this.names?.delete(contextKey(from.name));
    if (to) this.names?.set(contextKey(to.name), to.id);
  }

  private async flush() {
    await writeRows(this.trx, [...this.unwritten.values()]);
    await trackReminders(this.trx, this.userId, this.writes, this.now);
    this.unwritten.clear();
    this.writes = [];
  }
}
