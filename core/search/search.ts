import { entriesWhere, titleOf, type Entry } from '../lists/entries';
import { textsOf } from '../records/fieldLists';
import { compareText } from '../records/order';
import type { RecordReader } from '../records/reader';
import type { Values } from '../records/types';
import { fold } from './fold';

type Searchable = Entry['record'];

/** A record as search reads it. */
export interface Folded {
  entry: Entry;
  title: string;
  /** The title and every other text. */
  text: string;
  closed: boolean;
  made: number;
}

// Records are immutable, so what was folded stays right for as long as its record is held.
const foldedRecords = new WeakMap<Searchable, Folded>();

const latestMade = (a: Folded, b: Folded) =>
  b.made - a.made || compareText(a.entry.record.id, b.entry.record.id);

/** All that can be found, folded and in order. It serves every query until a record changes. */
export function foldRecords(records: RecordReader): Folded[] {
  return entriesWhere(records, (record) => !record.deleted)
    .map(folded)
    .sort(latestMade);
}

/**
 * The items, projects and appointments that hold every word of the query, without case or accents.
 * Matches in the title come first, then open before finished, then the latest made.
 */
export function search(all: readonly Folded[], query: string): Entry[] {
  const words = [...new Set(fold(query).split(/\s+/))].filter((word) => word !== '');
  if (words.length === 0) return [];

  // One pass for each word, since Hermes has no compiler to make a closure for each record free.
  let matches = all;
  for (const word of words) matches = matches.filter(({ text }) => text.includes(word));

  const ranks: [Entry[], Entry[], Entry[], Entry[]] = [[], [], [], []];
  for (const { entry, title, closed } of matches) {
    const inTitle = words.every((word) => title.includes(word));
    ranks[(inTitle ? 0 : 2) + (closed ? 1 : 0)]?.push(entry);
  }
  return ranks[0].concat(...ranks.slice(1));
}

function folded(entry: Entry): Folded {
  const { record } = entry;
  let known = foldedRecords.get(record);
  if (!known) {
    const title = fold(titleOf(record));
    const text = fold(textOf(entry));
    known = { entry, title, text, closed: isClosed(record), made: Date.parse(record.createdAt) };
    foldedRecords.set(record, known);
  }
  return known;
}

function textOf({ entity, record }: Entry): string {
  const values = record as unknown as Values;
  return textsOf(entity)
    .map((name) => values[name] ?? '')
    .join('\n');
}

const isClosed = (record: Searchable) =>
  'status' in record && (record.status === 'done' || record.status === 'cancelled');
