import { createAsyncStorage } from 'async-storage-indexeddb';
import type { KeyValueStore } from './keyValue';

// AsyncStorage 3 is IndexedDB; the version that Expo pins is localStorage, which is too small.
const database = createAsyncStorage('gtd-organizer');

/** The browser's durable store. */
export const deviceStore: KeyValueStore = {
  get: (key) => database.getItem(key),
  async getMany(keys) {
    const found = await database.getMany(keys);
    return keys.map((key) => found[key] ?? null);
  },
  set: (key, value) => database.setItem(key, value),
  async remove(key) {
    await database.removeItem(key);
    // Removal resolves before its commit; a read is queued behind that commit.
    await database.getItem(key);
  },
  keys: () => database.getAllKeys(),
};
