import { LIMITS } from '@gtd/core/limits';
import { InvalidInput } from '@gtd/core/records/validation';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Services } from '../services';
import { readHeads, rewound } from './marks';
import { toPage, type TextPage } from './pages';
import type { Row } from './rows';

/** Where a device stands, and how much it wants. */
export interface Position {
  cursor?: string | null;
  mark?: string | null;
  limit?: number;
}

export type PageSource = Pick<Services, 'db' | 'dialect'>;

const NO_CHANGES = Buffer.alloc(0);

// So few records fit a page however large they are, and need no measuring.
const ALWAYS_FIT = 2;

/**
 * The records changed since a cursor. It needs no transaction: it reads the head first and nothing
 * past it, so a record that changes meanwhile moves to a later page, and the mark covers the rest.
 */
export async function readPage(
  { db, dialect }: PageSource,
  userId: string,
  { cursor, mark, limit = Infinity }: Position,
  maxBytes: number = LIMITS.pageBytes,
): Promise<TextPage> {
  const after = readCursor(cursor);
  const [head] = await readHeads(db, [{ userId, mark }]);
  if (!head || head instanceof Error) throw head;
  if (after > head.seq) throw rewound();
  if (after === head.seq) return toPage(NO_CHANGES, head);

  const maxRecords = Math.min(limit, LIMITS.recordsPerPage);
  const fits = head.seq - after <= Math.min(ALWAYS_FIT, maxRecords);
  const range = { userId, after, upTo: head.seq };
  const upTo = fits ? head.seq : await findPageEnd(db, range, maxRecords, maxBytes);
  // The database joins the text faster than thousands of rows could be fetched.
  const text = sql`string_agg('{"entity":"' || entity || '","record":' || body || '}', ',')`;
  const bytes =
    dialect === 'sqlite' ? sql`cast(${text} as blob)` : sql`convert_to(${text}, 'UTF8')`;
  const { rows } = await sql<{ changes: Buffer | null }>`
    select ${bytes} as changes
    from (select entity, body from records where ${within({ ...range, upTo })} order by seq) as page
  `.execute(db);
  return toPage(rows[0]?.changes ?? NO_CHANGES, head, upTo);
}

function readCursor(cursor: Position['cursor']): number {
  if (!cursor) return 0;
  if (/^\d{1,15}$/.test(cursor)) return Number(cursor);
  throw new InvalidInput('This is not a cursor from this server.', 'cursor');
}

interface Range {
  userId: string;
  after: number;
  upTo: number;
}

const within = ({ userId, after, upTo }: Range) =>
  sql`"userId" = ${userId} and seq > ${after} and seq <= ${upTo}`;

/** The last `seq` that fits, found from the index alone so that no body is read in vain. */
async function findPageEnd(db: Database, range: Range, maxRecords: number, maxBytes: number) {
  const candidates = sql`
    select seq, size from records where ${within(range)} order by seq limit ${maxRecords}
  `;
  const totals = await sql<{ count: number; bytes: number | null; last: number }>`
    select count(*) as count, sum(size) as bytes, max(seq) as last from (${candidates}) as page
  `.execute(db);
  const { count = 0, bytes, last = range.upTo } = totals.rows[0] ?? {};
  if ((bytes ?? 0) <= maxBytes) return count < maxRecords ? range.upTo : last;

  const { rows } = await sql<Pick<Row, 'seq' | 'size'>>`${candidates}`.execute(db);
  let sum = 0;
  const firstLeftOut = rows.find(({ size }, index) => (sum += size) > maxBytes && index > 0);
  return firstLeftOut ? firstLeftOut.seq - 1 : (rows.at(-1)?.seq ?? range.upTo);
}
