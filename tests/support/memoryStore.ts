import type { KeyValueStore } from '@/services/storage/keyValue';

const IOS_INLINE_LENGTH = 1024;
const ANDROID_READABLE_BYTES = 2 * 1024 * 1024;

/** A device's storage in memory, with the phones' faults. It can be made full or unreadable. */
export class MemoryStore implements KeyValueStore {
  full = false;
  unreadable = false;

  constructor(readonly values = new Map<string, string>()) {}

  /** What a device killed at this moment would find at its next start. */
  copy() {
    return new MemoryStore(new Map(this.values));
  }

  /** The half of a write, or of a removal, that iOS may be killed after. Says whether there is one. */
  tear(key: string, value = '') {
    const isInFile = (this.values.get(key)?.length ?? 0) > IOS_INLINE_LENGTH;
    if (!isInFile || value.length > IOS_INLINE_LENGTH) return false;
    // The key stays listed, and reads as null.
    this.values.set(key, '');
    return true;
  }

  async get(key: string) {
    return (await this.getMany([key]))[0] ?? null;
  }

  async getMany(keys: string[]) {
    if (this.unreadable) throw new Error('The storage is unreadable.');
    const found = keys.map((key) => this.values.get(key) || null);
    if (found.some((value) => value && Buffer.byteLength(value) > ANDROID_READABLE_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return found;
  }

  async set(key: string, value: string) {
    if (this.full) throw new Error('The storage is full.');
    this.values.set(key, value);
  }

  async remove(key: string) {
    this.values.delete(key);
  }

  async keys() {
    return [...this.values.keys()];
  }
}
