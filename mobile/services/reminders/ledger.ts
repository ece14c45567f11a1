import * as z from 'zod';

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

/** Reads a stored ledger. One of another format starts afresh: a second alert is better than none. */
export function readLedger(text: string): Ledger {
  const stored = storedSchema.safeParse(JSON.parse(text || 'null')).data;
  return {
    asked: stored?.asked ?? false,
    alerted: new Set(stored?.alerted),
    dismissed: new Set(stored?.dismissed),
  };
}

/** The stored form of a ledger. */
export function writeLedger({ asked, alerted, dismissed }: Ledger): string {
  const stored: z.input<typeof storedSchema> = {
    formatVersion: 1,
    asked,
    alerted: [...alerted],
    dismissed: [...dismissed],
  };
  return JSON.stringify(stored);
}
