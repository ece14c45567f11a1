import type { User } from '@gtd/core/records/types';
import type { Change, Page, PushRequest } from '@gtd/core/wire/sync';
import type { Services } from '../../../backend/services';
import { createUserRecord } from '../../../backend/sync/accountRecords';
import { pageJson } from '../../../backend/sync/pages';
import { readPage, type Position } from '../../../backend/sync/pull';
import { purgeTombstones } from '../../../backend/sync/purge';
import { push } from '../../../backend/sync/push';

const TABLES = ['records', 'syncMarks', 'syncEntries', 'reminders'] as const;

/** The server's real sync code on a real database, which holds one account at a time. */
export class SimulatedServer {
  /** Open streams, which are told of each commit and of a restore. */
  readonly streams = new Set<{ onCommit(): Promise<void>; onRestore(): void }>();
  private readonly backups: object[][][] = [];

  constructor(
    private readonly services: Services,
    readonly userId: string,
  ) {}

  async signUp() {
    await this.replaceRows([]);
    const { db, now } = this.services;
    const account = { email: 'a@example.org', timezone: 'UTC', backendUrl: '' };
    await createUserRecord(db, { id: this.userId, region: 'custom', ...account }, now());
    return (await this.everything())[0]!.record as User;
  }

  async push(request: PushRequest) {
    const reply = await push(this.services, this.userId, request);
    for (const stream of this.streams) await stream.onCommit();
    return JSON.parse(reply);
  }

  async pull(position: Position): Promise<Page> {
    return JSON.parse(String(pageJson(await readPage(this.services, this.userId, position))));
  }

  async everything(): Promise<Change[]> {
    return (await this.pull({})).changes;
  }

  purge() {
    return purgeTombstones(this.services);
  }

  async backUp() {
    const { db } = this.services;
    this.backups.push(await Promise.all(TABLES.map((t) => db.selectFrom(t).selectAll().execute())));
  }

  /** Goes back to one of the backups, which may be of a history that was itself given up. */
  async restore(choose: <T>(backups: T[]) => T) {
    await this.replaceRows(choose(this.backups));
    for (const stream of this.streams) stream.onRestore();
  }

  private async replaceRows(rowsByTable: object[][]) {
    const { db } = this.services;
    for (const [index, table] of TABLES.entries()) {
      await db.deleteFrom(table).execute();
      const rows = (rowsByTable[index] ?? []) as never[];
      if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    }
  }
}
