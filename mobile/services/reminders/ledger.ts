import * as z from 'zod';
import type { KeyValueStore } from '../storage/keyValue';

const KEY = 'reminders';

const storedSchema = z.object({
  formatVersion: z.literal(1),
  asked: z.boolean(),
  alerted: z.array(z.string()),
  dismissed: z.array(z.string()),
});

/** What this device has done about reminders, by key. It outlives a restart, so none alerts twice. */
export interface Ledger {
  /** Whether the system's permission prompt has been shown. */
  asked: boolean;
  /** Shown, or handed to the system to show. */
  alerted: Set<string>;
  dismissed: Set<string>;
}

/** Reads the ledger. An unreadable one starts afresh: a second alert is better than none. */
export async function openLedger(store: Pick<KeyValueStore, 'get' | 'set'>) {
  const stored = await store
    .get(KEY)
    .then((text) => storedSchema.parse(JSON.parse(text ?? '')))
    .catch(() => undefined);
  const ledger: Ledger = {
    asked: stored?.asked ?? false,
    alerted: new Set(stored?.alerted),
    dismissed: new Set(stored?.dismissed),
  };

  const serialize = () =>
    JSON.stringify({
      formatVersion: 1,
      asked: ledger.asked,
      alerted: [...ledger.alerted],
      dismissed: [...ledger.dismissed],
    } satisfies z.input<typeof storedSchema>);
  let onDisk = serialize();

  /** Writes the ledger if it has changed. A full disk must not silence reminders, so it never rejects. */
  async function saveLedger(): Promise<void> {
    const text = serialize();
    if (text === onDisk) return;
    await store.set(KEY, text).then(
      () => (onDisk = text),
      () => {},
    );
  }

  return { ledger, saveLedger };
}
