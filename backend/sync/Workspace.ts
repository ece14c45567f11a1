import { LIMITS } from '@gtd/core/limits';
import { contextKey } from '@gtd/core/records/derivedIds';
import { live } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { Tracked } from '@gtd/core/sync/history';
import { listDevices } from '../accounts/devices';
import type { Database } from '../database/database';
import { trackReminders, type RecordWrite } from '../reminders/queries';
import { readContextNames } from './contextKeys';
import { newHead, type Head } from './marks';
import { changesOf, toPage, type TextPage } from './pages';
import {
  findRows,
  fromRow,
  SMALL_RECORD_BYTES,
  toRow,
  writeRows,
  type FoundRow,
  type Row,
} from './rows';
import { countRecord, type Usage } from './usage';

type Key = Pick<Row, 'entity' | 'id'>;

/** A record, with the JSON text in which it is sent. */
export interface Held extends Tracked {
  body: string;
  seq: number;
}

const LIGHT_WORK_BYTES = 256 * 1024;
// Finding a free name for a context may try every name in use.
const LIGHT_WORK_NAMES = 100;
// The writing comes after the deadline, so it needs a bound of its own.
const TURN_BYTES = 1024 * 1024;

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
  private devices: { id: string; platform: string }[] | undefined;
  private heldBytes = 0;
  private putBytes = 0;
  private spilled = false;
  private seq: number;
  /** The account's usage, with what was put so far. */
  readonly usage: Usage;

  constructor(
    private readonly trx: Database,
    private readonly head: Head,
    private readonly now: number,
  ) {
    this.seq = head.seq;
    this.usage = { ...head.usage };
  }

  /** Whether it has had its share of a transaction. Light work always goes on, as no delay is its doing. */
  hasHadItsTurn(deadline: number): boolean {
    if (this.spilled || this.putBytes > TURN_BYTES) return true;
    const isHeavy = this.heldBytes > LIGHT_WORK_BYTES || (this.names?.size ?? 0) > LIGHT_WORK_NAMES;
    return isHeavy && performance.now() > deadline;
  }

  /** Takes what was found under these keys. A large record is read when its turn comes. */
  load(keys: Key[], rows: FoundRow[]) {
    for (const key of keys) this.held.set(keyOf(key), null);
    for (const row of rows) {
      const { body, history, seq } = row;
      if (body === null) this.held.delete(keyOf(row));
      else this.hold(row, fromRow({ body, history }), body, seq);
    }
  }

  async get(entity: Entity, id: string): Promise<Held | undefined> {
    const key = { userId: this.head.userId, entity, id };
    if (!this.held.has(keyOf(key)))
      this.load([key], await findRows(this.trx, [key], LIMITS.requestBytes));
    return this.held.get(keyOf(key)) ?? undefined;
  }

  /** Stores a record, and returns it as JSON. One that did not change keeps its place in the order. */
  put(entity: Entity, { record, history }: Tracked, before: Held | undefined): string {
    const changed = record !== before?.record;
    const seq = changed ? ++this.seq : before.seq;
    const row = toRow(this.head.userId, entity, { record, history }, seq);
    const replaced = this.held.get(keyOf(row));
    if (replaced) countRecord(this.usage, replaced.record, -Buffer.byteLength(replaced.body));
    countRecord(this.usage, record, row.size);
    this.putBytes += row.size;
    this.unwritten.set(keyOf(row), row);
    this.hold(row, { record, history }, row.body, seq);
    if (changed) this.writes.push({ entity, before: before?.record, after: record });
    if (entity === 'context') this.rename(before?.record, record);
    return row.body;
  }

  /** The ids of the live contexts, by name. */
  async contextNames(): Promise<ReadonlyMap<string, string>> {
    return (this.names ??= await readContextNames(this.trx, this.head.userId));
  }

  /** The platforms of the user's devices, by their ids. */
  async platforms(): Promise<ReadonlyMap<string, string>> {
    this.devices ??= await listDevices(this.trx, this.head.userId);
    return new Map(this.devices.map(({ id, platform }) => [id, platform]));
  }

  /** Whether it holds less than a page, and so may read on. */
  get hasRoom(): boolean {
    return this.heldBytes <= LIMITS.pageBytes;
  }

  /** Call it between entries: past a page's worth, it writes what it holds and lets go of it. */
  async makeRoom(): Promise<void> {
    if (this.hasRoom) return;
    await writeRows(this.trx, await this.takeUnwritten());
    for (const [key, held] of this.held) {
      if (held && held.body.length > SMALL_RECORD_BYTES) this.held.delete(key);
    }
    this.heldBytes = 0;
    this.spilled = true;
  }

  /** The rows that remain to be written, the new head, and the page if it holds every change. */
  async finish(): Promise<{ rows: Row[]; after: Head; page: TextPage | undefined }> {
    const { userId, seq: start } = this.head;
    const rows = await this.takeUnwritten();
    if (this.seq === start) return { rows, after: this.head, page: undefined };
    const after = newHead(userId, this.seq, this.usage);
    const changed = rows.filter(({ seq }) => seq > start).sort((a, b) => a.seq - b.seq);
    const fits = !this.spilled && changed.length <= LIMITS.recordsPerPage;
    return { rows, after, page: fits ? toPage(changesOf(changed), after) : undefined };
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

  private async takeUnwritten(): Promise<Row[]> {
    await trackReminders(this.trx, this.head.userId, this.writes, this.now);
    const rows = [...this.unwritten.values()];
    this.unwritten.clear();
    this.writes = [];
    return rows;
  }
}
