/** How far into the server's history this device has come. */
export interface Checkpoint {
  cursor?: string;
  /** The mark of the page that gave the cursor. */
  cursorMark?: string;
  /** The latest mark seen, in a page or in a push's reply. */
  mark?: string;
  /** Whether a first sync has ever reached its last page. */
  hasSynced?: boolean;
  /** The kinds of record that the app knew when it moved the cursor. It passed over any others. */
  entities?: readonly string[];
  /** Set once the device has purged a tombstone by itself. */
  hasPurged?: boolean;
}

/** The checkpoint from which every record is fetched again. */
export const fromTheStart = ({ mark, hasSynced }: Checkpoint): Checkpoint => ({ mark, hasSynced });

/** The later of two marks. A tie keeps `held`: if they differ, sending it reveals the restore. */
export function laterMark(held: string | undefined, seen: string | undefined): string | undefined {
  if (!held || !seen) return held ?? seen;
  return parseInt(seen, 10) > parseInt(held, 10) ? seen : held;
}
