import { createHash } from 'node:crypto';

/** Random choices that follow from a seed alone. */
export class Dice {
  private pool = Buffer.alloc(0);
  private used = 0;
  private refills = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to, but not including, 1. */
  random() {
    return this.bytes(4).readUInt32BE() / 2 ** 32;
  }

  between(low: number, high: number) {
    return low + Math.floor(this.random() * (high - low + 1));
  }

  chance(probability: number) {
    return this.random() < probability;
  }

  pick<T>(options: readonly T[]): T {
    return options[this.between(0, options.length - 1)]!;
  }

  /** One of the keys, each as likely as its weight. */
  weighted<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries<number>(weights);
    let left = this.random() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return entries.find(([, weight]) => (left -= weight) < 0)![0] as Key;
  }

  uuid() {
    const hex = this.bytes(16).toString('hex');
    return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  private bytes(count: number) {
    if (this.used + count > this.pool.length) {
      const hash = createHash('shake128', { outputLength: 4096 });
      this.pool = hash.update(`${this.seed}:${this.refills++}`).digest();
      this.used = 0;
    }
    return this.pool.subarray(this.used, (this.used += count));
  }
}
