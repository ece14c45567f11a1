import type { Database } from './database';

/** What the server notes down for itself. */
export interface ServerStateTables {
  serverState: { name: 'purgeClock' | 'writeProbe'; value: string };
}

type Name = ServerStateTables['serverState']['name'];

/** The migration that makes the table. */
export async function createServerState({ schema }: Database): Promise<void> {
  await schema
    .createTable('serverState')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
}

export async function readState(db: Database, name: Name): Promise<string | undefined> {
  const query = db.selectFrom('serverState').select('value').where('name', '=', name);
  return (await query.executeTakeFirst())?.value;
}

export async function writeState(db: Database, name: Name, value: string): Promise<void> {
  await db
    .insertInto('serverState')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
