import type { Head } from './marks';
import type { Row } from './rows';

/** A page whose changes are JSON text already, since stored records are sent without parsing. */
export interface TextPage {
  /** In UTF-8, as making a string of megabytes, and bytes of that again, takes longer than the query. */
  changes: Buffer;
  cursor: number;
  mark: string;
  more: boolean;
}

/** The page of these changes, which reaches the head unless it stops at `cursor`. */
export function toPage(changes: Buffer, head: Head, cursor = head.seq): TextPage {
  return { changes, cursor, mark: head.mark, more: cursor < head.seq };
}

/** Rows as a page's changes. */
export function changesOf(rows: Pick<Row, 'entity' | 'body'>[]): Buffer {
  return Buffer.from(
    rows.map(({ entity, body }) => `{"entity":"${entity}","record":${body}}`).join(),
  );
}

/** A page as JSON, after any other `members`, each with its comma. */
export function pageJson({ changes, cursor, mark, more }: TextPage, members = ''): Buffer {
  return Buffer.concat([
    Buffer.from(`{${members}"changes":[`),
    changes,
    Buffer.from(`],"cursor":"${cursor}","mark":"${mark}","more":${more}}`),
  ]);
}
