import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { storageFaultOf, type KeyValueStore } from './keyValue';

type Schema = { entries: { key: string; value: string } };

const connect = () =>
  openDB<Schema>('gtd-organizer', 1, { upgrade: (fresh) => fresh.createObjectStore('entries') });
let connection: Promise<IDBPDatabase<Schema>> | undefined;

/** A browser may close the connection at any time, as Safari does in a background tab. */
async function reopening<Result>(call: (database: IDBPDatabase<Schema>) => Promise<Result>) {
  const used = (connection ??= connect());
  try {
    return await call(await used);
  } catch (error) {
    if (storageFaultOf(error) === 'full') throw error;
    if (connection === used) connection = connect();
    return call(await connection);
  }
}

type Entries = IDBPObjectStore<Schema, ['entries'], 'entries', 'readwrite'>;

const write = (change: (entries: Entries) => Promise<unknown>) =>
  reopening(async (database) => {
    const transaction = database.transaction('entries', 'readwrite');
    const changed = change(transaction.store);
    // Left to itself it commits in a later task, which a closing page may never run.
    transaction.commit();
    await Promise.all([changed, transaction.done]);
  });

/** The browser's durable store. */
export const deviceStore: KeyValueStore = {
  get: (key) => reopening(async (database) => (await database.get('entries', key)) ?? null),
  getMany: (keys) =>
    reopening((database) => {
      const { store } = database.transaction('entries');
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    }),
  set: (key, value) => write((entries) => entries.put(value, key)),
  remove: (key) => write((entries) => entries.delete(key)),
  keys: () => reopening((database) => database.getAllKeys('entries')),
};
