import { readJson } from '../readJson';
import type { KeyValueStore } from '../storage/keyValue';

/** Every stored value carries it. Format 1 differs only in that its entries hold whole records. */
const FORMAT = 2;
const KEYS_PER_READ = 64;

/**
 * The most weight in one stored value. JSON spends at most six bytes on a unit of weight, so a
 * value stays well under the 2 MB that Android can read.
 */
export const FILE_WEIGHT = 200_000;

/** The start of every storage key of one account on one backend. */
export const accountPrefix = (backendUrl: string, userId: string) =>
  `gtd:${encodeURIComponent(backendUrl)}:${userId}:`;

/** The start of those keys that are the engine's. */
export const enginePrefix = (backendUrl: string, userId: string) =>
  `${accountPrefix(backendUrl, userId)}sync:`;

/** Removes all that this device holds of one account. */
export async function eraseAccountStorage(
  storage: KeyValueStore,
  backendUrl: string,
  userId: string,
): Promise<void> {
  const prefix = accountPrefix(backendUrl, userId);
  for (const key of await storage.keys()) {
    if (key.startsWith(prefix)) await storage.remove(key);
  }
}

/** Removes a closed account's confirmed records. Says whether the engine still holds unsent work. */
export async function eraseConfirmedRecords(
  storage: KeyValueStore,
  backendUrl: string,
  userId: string,
): Promise<boolean> {
  const prefix = enginePrefix(backendUrl, userId);
  const keys = await storage.keys();
  for (const key of keys) if (key.startsWith(`${prefix}records:`)) await storage.remove(key);
  return keys.some((key) => key.startsWith(`${prefix}outbox:`));
}

/** What the engine stores: numbered values of a few kinds. */
type FileKind = 'records' | 'outbox' | 'unfinished' | 'recovery' | 'lastSync';

/** One stored value. A damaged one has no `content`, and one that is missing no `text` either. */
interface StoredFile<Content> {
  number: number;
  content: Content | undefined;
  text: string;
}

/** The engine's share of one account's storage. */
export class SyncFiles {
  private readonly loaded = new Map<string, StoredFile<unknown>[]>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** Reads everything. It throws if the storage fails, or if a newer app has written to it. */
  async load(): Promise<void> {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(this.prefix));
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const group = keys.slice(start, start + KEYS_PER_READ);
      const texts = await this.storage.getMany(group);
      group.forEach((key, index) => {
        const [kind = '', number] = key.slice(this.prefix.length).split(':');
        const [text, files] = [texts[index] ?? '', this.loaded.get(kind) ?? []];
        files.push({ number: Number(number), content: parse(text), text });
        this.loaded.set(kind, files);
      });
    }
  }

  /** Hands out what was loaded, by rising number, and each kind once, to free the memory. */
  take<Content>(kind: FileKind, isSound?: (content: Content) => boolean): StoredFile<Content>[] {
    const files = (this.loaded.get(kind) ?? []) as StoredFile<Content>[];
    this.loaded.delete(kind);
    for (const file of files)
      if (file.content && isSound?.(file.content) === false) file.content = undefined;
    return files.sort((a, b) => a.number - b.number);
  }

  write(kind: FileKind, number: number, content: object): Promise<void> {
    const text = JSON.stringify({ format: FORMAT, ...content });
    return this.storage.set(`${this.prefix}${kind}:${number}`, text);
  }

  remove(kind: FileKind, number: number): Promise<void> {
    return this.storage.remove(`${this.prefix}${kind}:${number}`);
  }
}

function parse(text: string): unknown {
  const content = readJson(text) as { format?: unknown } | null | undefined;
  if (typeof content?.format !== 'number') return undefined;
  if (content.format <= FORMAT) return content;
  throw new Error(
    'The data on this device was saved by a newer version of the app. Update the app.',
  );
}

/** About the length of a value's JSON, found without writing it. */
export function weigh(value: unknown): number {
  if (typeof value === 'string') return value.length + 2;
  if (typeof value !== 'object' || value === null) return 5;
  let weight = 2;
  for (const key in value) weight += key.length + 4 + weigh(value[key as keyof typeof value]);
  return weight;
}

/** Splits things, in order, into runs that each fit one stored value. There is always one run. */
export function splitIntoFiles<Thing>(things: Thing[], weightOf: (thing: Thing) => number) {
  let run: Thing[] = [];
  const runs = [run];
  let weight = 0;
  for (const thing of things) {
    const own = weightOf(thing);
    if (run.length > 0 && weight + own > FILE_WEIGHT) {
      runs.push((run = []));
      weight = 0;
    }
    run.push(thing);
    weight += own;
  }
  return runs;
}
