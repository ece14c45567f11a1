import type { KeyValueStore } from '../storage/keyValue';

/** The version of the stored format. Every stored value carries it. */
const FORMAT = 1;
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
export type FileKind = 'records' | 'outbox' | 'unfinished' | 'recovery';

/** The stored values of one kind, by rising number. */
export type FileList<Content> = [number: number, content: Content][];

/** Hands out what was read at start, each kind once, so that it is not kept in memory. */
export type StoredFiles = <Content>(kind: FileKind) => FileList<Content>;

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

  /** Reads everything, or throws: a value that can't be read is never taken for an absent one. */
  async readAll(): Promise<StoredFiles> {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(this.prefix));
    let files: { kind?: string; number: number; content: unknown }[] = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const group = keys.slice(start, start + KEYS_PER_READ);
      const texts = await this.storage.getMany(group);
      group.forEach((key, index) => {
        const [kind, number] = key.slice(this.prefix.length).split(':');
        files.push({ kind, number: Number(number), content: parseFile(texts[index]) });
      });
    }
    files.sort((a, b) => a.number - b.number);
    return <Content>(kind: FileKind): FileList<Content> => {
      const taken = files.filter((file) => file.kind === kind);
      files = files.filter((file) => file.kind !== kind);
      return taken.map(({ number, content }) => [number, content as Content]);
    };
  }
}

function parseFile(text: string | null | undefined): unknown {
  let content: { format?: unknown } | null;
  try {
    content = JSON.parse(text ?? '');
  } catch {
    // The parser's own error would quote the user's text.
    throw new Error("The data on this device can't be read.");
  }
  if (content?.format === FORMAT) return content;
  throw new Error(
    'The data on this device was saved by a newer version of the app. Update the app.',
  );
}
