import type * as z from 'zod';
import type { Entity } from './entities';

/** The ways in which a notice puts a value into words. Each is written in notices/fieldWords.ts. */
export type Phrasing =
  | 'text'
  | 'date'
  | 'moment'
  | 'offset'
  | 'link'
  | 'list'
  | 'priority'
  | 'itemStatus'
  | 'projectStatus'
  | 'repeat'
  | 'sessionEnd'
  | 'yesOrNo'
  | 'green'
  | 'greenRule'
  | 'zone';

/** A row of an entity's table: all that the app and the server need to know of one field. */
export interface Field {
  schema: z.ZodType;
  /**
   * A `line` or `longText` is the user's own words, which search reads. A `longText` also merges
   * line by line. An id of another record is one that an import may have to translate.
   */
  holds: 'line' | 'longText' | 'value' | { idOf: Entity };
  /** How a notice shows a value that lost: under its own label, within its group's, or not at all. */
  notice: [label: string, phrasing: Phrasing] | 'withGroup' | 'never';
  /** An earlier field with which this one wins and loses, since they are only valid together. */
  mergedWith?: string;
  /** For a list that only grows, and that a merge joins: the members that tell its entries apart. */
  joinedBy?: string[];
}

export interface ItemField extends Field {
  /** Whether the next instance of a repeating action gets the same value. */
  inherited: boolean;
}
