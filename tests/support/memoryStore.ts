import type { KeyValueStore } from '@/services/storage/keyValue';

/** A device's storage in memory, which can be made full or unreadable. */
export class MemoryStore implements KeyValueStore {
  full = false;
  unreadable = false;

  constructor(readonly values = new Map<string, string>()) {}

  /** What a device killed at this moment would find at its next start. */
  copy() {
    return new MemoryStore(new Map(this.values));
  }

  async get(key: string) {
    return (await this.getMany([key]))[0] ?? null;
  }

  async getMany(keys: string[]) {
    if (this.unreadable) throw new Error('The storage is unreadable.');
    return keys.map((key) => this.values.get(key) ?? null);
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
