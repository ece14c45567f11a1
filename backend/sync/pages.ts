import type { Head } from './marks';
import type { Row } from './rows';

/** A page whose changes are JSON text already, since stored records are sent without parsing. */
export interface TextPage {
  changes: string;
  cursor: number;
  mark: string;
  more: boolean;
}

/** The page of these changes, which reaches the head unless it stops at `cursor`. */
export function toPage(changes: string, head: Head, cursor = head.seq): TextPage {
  return { changes, cursor, mark: head.mark, more: cursor < head.seq };
}

/** Rows as a page's changes. */
export function changesOf(rows: Pick<Row, 'entity' | 'body'>[]): string {
  return rows.map(({ entity, body }) => `{"entity":"${entity}","record":${body}}`).join();
}

/** A page's members as JSON, without the braces, so that the stream can add its own. */
export function pageMembers({ changes, cursor, mark, more }: TextPage): string {
  return `"changes":[${changes}],"cursor":"${cursor}","mark":"${mark}","more":${more}`;
}
