const OUTAGE_CODES = [
  /^SQLITE_(FULL|IOERR|READONLY|CANTOPEN|BUSY|CORRUPT|NOTADB)/,
  // PostgreSQL's classes for connections, resources, shutdowns, the system and damage; and read-only.
  /^((08|53|57|58)\w{3}|XX00[12]|25006)$/,
  /^E(NOSPC|DQUOT|ROFS|IO|CONNREFUSED)$/,
];

/** Whether a failure lies with the database or its disk, and so would have met any request. */
export function isOutage(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return OUTAGE_CODES.some((codes) => codes.test(code));
}
