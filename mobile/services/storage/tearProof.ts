import type { KeyValueStore } from './keyValue';

/** AsyncStorage on iOS keeps a longer value in a file of its own (RNCAsyncStorage.mm). */
const INLINE_LENGTH = 1024;
const PADDING = '\u001f';

/**
 * When a value on iOS shrinks out of its file, the file is deleted before the new value is written,
 * and a kill in between loses both. So a value that has been seen long is padded, and stays long.
 */
export function tearProof(store: KeyValueStore): KeyValueStore {
  const longKeys = new Set<string>();

  async function getMany(keys: string[]) {
    const values = await store.getMany(keys);
    return keys.map((key, index) => {
      const value = values[index] ?? null;
      if (value === null || value.length <= INLINE_LENGTH) return value;
      longKeys.add(key);
      let end = value.length;
      if (end === INLINE_LENGTH + 1) while (value[end - 1] === PADDING) end--;
      return value.slice(0, end);
    });
  }

  return {
    getMany,
    get: async (key) => (await getMany([key]))[0] ?? null,
    set(key, value) {
      if (value.length > INLINE_LENGTH) longKeys.add(key);
      return store.set(key, longKeys.has(key) ? value.padEnd(INLINE_LENGTH + 1, PADDING) : value);
    },
    async remove(key) {
      await store.remove(key);
      longKeys.delete(key);
    },
    keys: () => store.keys(),
  };
}
