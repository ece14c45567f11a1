/** Every size limit and deadline that both halves must agree on. Text lengths count code points. */
export const LIMITS = {
  title: 500,
  projectName: 120,
  contextName: 40,
  shortText: 1000,
  longText: 100_000,
  greenThreshold: 1440,
  reminderOffsetMin: 525_600,
  entriesPerPush: 500,
  requestBytes: 8 * 1024 * 1024,
  streamMessageBytes: 64 * 1024,
  recordsPerPage: 5000,
  pageBytes: 4 * 1024 * 1024,
  passwordMin: 8,
  passwordMax: 256,
  attempts: 5,
  trashDays: 30,
} as const;
