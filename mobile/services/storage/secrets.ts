import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from './keyValue';

// Kept out of backups: a restored phone must not pass for the device that it was copied from.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Tokens and the device's id, in the keychain. */
export const secrets: Pick<KeyValueStore, 'get' | 'set' | 'remove'> = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
