/** What the app does on gaining and before losing the right to write the device's storage. */
export interface WriterHooks {
  gained(): Promise<void>;
  losing(): Promise<void>;
  /** Tells when the holder is slow to hand over, and when that has ended. */
  onKeptWaiting(waiting: boolean): void;
}

/** The right to write the device's storage. */
export interface WriterLock {
  /** Resolves once this instance holds the lock and `gained` has run. */
  claim(): Promise<void>;
}

/** A phone runs one instance of the app, which keeps the lock for good. */
export function createWriterLock({ gained }: WriterHooks): WriterLock {
  let claimed: Promise<void> | undefined;
  return { claim: () => (claimed ??= gained()) };
}
