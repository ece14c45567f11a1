/** Every size limit and deadline that both halves must agree on. Text lengths count code points. */
export const LIMITS = {
  title: 500,
  projectName: 120,
  contextName: 40,
  /** Live ones, in one account. */
  contexts: 1000,
  shortText: 1000,
  longText: 100_000,
  greenThreshold: 1440,
  greenHistory: 10_000,
  reminderOffsetMin: 525_600,
  entriesPerPush: 500,
  requestBytes: 8 * 1024 * 1024,
  streamMessageBytes: 64 * 1024,
  recordsPerPage: 5000,
  pageBytes: 4 * 1024 * 1024,
  passwordMin: 8,
  passwordMax: 256,
  /** Room for the indented export of an account that has reached the default size limit. */
  importBytes: 160 * 1024 * 1024,
  attempts: 5,
  trashDays: 30,
} as const;

/** What one account may ask of a node, so that it can't hurt the others. Its size is a setting. */
export const ACCOUNT_LIMITS = {
  entriesPerDay: 500_000,
  streams: 32,
  /** A push with a body over this size counts as large. */
  smallPushBytes: 64 * 1024,
  queuedPushes: 200,
  largePushes: { atOnce: 2, waiting: 50 },
  pulls: { atOnce: 4, waiting: 200 },
  exports: { atOnce: 1, waiting: 3 },
} as const;
