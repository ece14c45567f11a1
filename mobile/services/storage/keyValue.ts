/** The device's durable store. Each call resolves only once it is on disk; only one key is atomic. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

/** Why the store did not take a write. */
export type StorageFault = 'full' | 'unavailable';

/**
 * It goes by the message, which is all that AsyncStorage passes on from SQLite or Cocoa. That of Chromium's
 * QuotaExceededError is empty.
 */
export function storageFaultOf(error: unknown): StorageFault {
  const isFull = error instanceof Error && /^$|\bfull\b|quota|space/i.test(error.message);
  return isFull ? 'full' : 'unavailable';
}
