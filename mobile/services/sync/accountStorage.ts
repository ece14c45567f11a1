import type { KeyValueStore } from '../storage/keyValue';

/** Every stored value carries it. Format 1 differs only in that its entries hold whole records. */
const FORMAT = 2;
const KEYS_PER_READ = 64;

/** The start of every storage key of one account on one backend. */
export const accountPrefix = (backendUrl: string, userId: string) =>
  `gtd:${encodeURIComponent(backendUrl)}:${userId}:`;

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
  const prefix = `${accountPrefix(backendUrl, userId)}sync:`;
  const keys = await storage.keys();
  for (const key of keys) if (key.startsWith(`${prefix}records:`)) await storage.remove(key);
  return keys.some((key) => key.startsWith(`${prefix}outbox:`));
}

/** What the engine stores: numbered values of a few kinds. */
export type FileKind = 'records' | 'outbox' | 'unfinished' | 'recovery' | 'lastSync';

/** One stored value. A damaged one has no `content`, and one that is missing no `text` either. */
export interface StoredFile<Content> {
  number: number;
  content: Content | undefined;
  text: string;
}

/** Hands out what was read at start, by rising number, and each kind once, to free the memory. */
export type StoredFiles = <Content>(
  kind: FileKind,
  isSound?: (content: Content) => boolean,
) => StoredFile<Content>[];

/** The engine's share of one account's storage. */
export class SyncFiles {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStore,
    backendUrl: string,
    userId: string,
  ) {
    this.prefix = `${accountPrefix(backendUrl, userId)}sync:`;
  }

  write(kind: FileKind, number: number, content: object): Promise<void> {
    const text = JSON.stringify({ format: FORMAT, ...content });
    return this.storage.set(`${this.prefix}${kind}:${number}`, text);
  }

  remove(kind: FileKind, number: number): Promise<void> {
    return this.storage.remove(`${this.prefix}${kind}:${number}`);
  }

  /** Reads everything. It throws if the storage fails, or if a newer app has written to it. */
  async readAll(): Promise<StoredFiles> {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(this.prefix));
    let files: (StoredFile<unknown> & { kind?: string })[] = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const group = keys.slice(start, start + KEYS_PER_READ);
      const texts = await this.storage.getMany(group);
      group.forEach((key, index) => {
        const [kind, number] = key.slice(this.prefix.length).split(':');
        const text = texts[index] ?? '';
        files.push({ kind, number: Number(number), content: parse(text), text });
      });
    }
    files.sort((a, b) => a.number - b.number);
    return <Content>(kind: FileKind, isSound: (content: Content) => boolean = () => true) => {
      const taken = files.filter((file) => file.kind === kind) as StoredFile<Content>[];
      files = files.filter((file) => file.kind !== kind);
      return taken.map((file) =>
        file.content && isSound(file.content) ? file : { ...file, content: undefined },
      );
    };
  }
}

function parse(text: string): unknown {
  let content: { format?: unknown } | null;
  try {
    content = JSON.parse(text);
  } catch {
    return undefined;
  }
  if (typeof content?.format !== 'number') return undefined;
  if (content.format <= FORMAT) return content;
  throw new Error(
    'The data on this device was saved by a newer version of the app. Update the app.',
  );
}
