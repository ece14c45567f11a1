import { createAsyncStorage, type AsyncStorage } from 'async-storage-indexeddb';
import { storageFaultOf, type KeyValueStore } from './keyValue';

// AsyncStorage 3 is IndexedDB; the version that Expo pins is localStorage, which is too small.
// It keeps one connection for each name, even a closed one, in a Map. A boxed name is a new key.
const connect = () => createAsyncStorage(Object('gtd-organizer'));
let database = connect();

/** A browser may close the connection at any time, as Safari does in a background tab. */
async function reopening<Result>(call: (storage: AsyncStorage) => Promise<Result>) {
  const used = database;
  try {
    return await call(used);
  } catch (error) {
    if (storageFaultOf(error) === 'full') throw error;
    if (database === used) database = connect();
    return call(database);
  }
}

/** The browser's durable store. */
export const deviceStore: KeyValueStore = {
  get: (key) => reopening((storage) => storage.getItem(key)),
  async getMany(keys) {
    const found = await reopening((storage) => storage.getMany(keys));
    return keys.map((key) => found[key] ?? null);
  },
  set: (key, value) => reopening((storage) => storage.setItem(key, value)),
  remove: (key) =>
    reopening(async (storage) => {
      await storage.removeItem(key);
      // Removal resolves before its commit; a read is queued behind that commit.
      await storage.getItem(key);
    }),
  keys: () => reopening((storage) => storage.getAllKeys()),
};
