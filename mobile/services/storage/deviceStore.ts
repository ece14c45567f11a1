import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './keyValue';
import { tearProof } from './tearProof';

/** The phone's durable store. */
export const deviceStore: KeyValueStore = tearProof({
  get: (key) => AsyncStorage.getItem(key),
  async getMany(keys) {
    if (keys.length === 0) return [];
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: async () => [...(await AsyncStorage.getAllKeys())],
});
