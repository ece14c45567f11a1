import { entriesWhere, titleOf, type Entry } from '../lists/entries';
import { textsOf } from '../records/fieldLists';
import { compareText } from '../records/order';
import type { RecordReader } from '../records/reader';
import type { Values } from '../records/types';
import { fold } from './fold';

type Searchable = Entry['record'];

/** A record as search reads it. Its details are folded only once a query needs them. */
interface Folded {
  entry: Entry;
  title: string;
  details: string | undefined;
  closed: boolean;
  /** A number, because sorting the thousands of matches of one letter is most of the work. */
  made: number;
}

// Records are immutable, so what was folded stays right for as long as its record is held.
const foldedRecords = new WeakMap<Searchable, Folded>();

const latestMade = (a: Folded, b: Folded) =>
  b.made - a.made || compareText(a.entry.record.id, b.entry.record.id);

/**
 * The items, projects and appointments that hold every word of the query, without case or accents.
 * Matches in the title come first, then open before finished, then the latest made.
 */
export function search(records: RecordReader, query: string): Entry[] {
  const words = [...new Set(fold(query).split(/\s+/))].filter((word) => word !== '');
  if (words.length === 0) return [];

  const ranks: Folded[][] = [[], [], [], []];
  for (const entry of entriesWhere(records, (record) => !record.deleted)) {
    const text = folded(entry);
    const missing = words.filter((word) => !text.title.includes(word));
    const details = missing.length > 0 ? (text.details ??= fold(detailsOf(entry))) : '';
    if (missing.every((word) => details.includes(word))) {
      ranks[(missing.length > 0 ? 2 : 0) + (text.closed ? 1 : 0)]?.push(text);
    }
  }
  return ranks.flatMap((rank) => rank.sort(latestMade).map(({ entry }) => entry));
}

function folded(entry: Entry): Folded {
  const { record } = entry;
  let text = foldedRecords.get(record);
  if (!text) {
    const title = fold(titleOf(record));
    const made = Date.parse(record.createdAt);
    text = { entry, title, details: undefined, closed: isClosed(record), made };
    foldedRecords.set(record, text);
  }
  return text;
}

function detailsOf({ entity, record }: Entry): string {
  const values: Values = { ...record };
  // The first text is the title.
  const [, ...details] = textsOf(entity);
  return details.map((name) => values[name] ?? '').join('\n');
}

const isClosed = (record: Searchable) =>
  'status' in record && (record.status === 'done' || record.status === 'cancelled');
