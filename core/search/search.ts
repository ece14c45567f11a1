import { entriesWhere, titleOf, type Entry } from '../lists/entries';
import { latestFirst } from '../lists/order';
import type { RecordReader } from '../records/reader';
import { fold } from './fold';

type Searchable = Entry['record'];

// Records are immutable, so a folded text stays right for as long as its record is held.
const foldedTitles = new WeakMap<Searchable, string>();
const foldedDetails = new WeakMap<Searchable, string>();

/**
 * The items, projects and appointments that hold every word of the query, without case or accents.
 * Matches in the title come first, then open before finished, then the latest made.
 */
export function search(records: RecordReader, query: string): Entry[] {
  const words = [...new Set(fold(query).split(/\s+/))].filter((word) => word !== '');
  if (words.length === 0) return [];

  const ranks: Entry[][] = [[], [], [], []];
  for (const entry of entriesWhere(records, (record) => !record.deleted)) {
    const { record } = entry;
    const title = folded(foldedTitles, record, titleOf);
    const inTitle = words.every((word) => title.includes(word));
    const matches =
      inTitle ||
      words.every(
        (word) => title.includes(word) || folded(foldedDetails, record, detailsOf).includes(word),
      );
    if (matches) ranks[(inTitle ? 0 : 2) + (isClosed(record) ? 1 : 0)]?.push(entry);
  }
  const byCreation = latestFirst((record: Searchable) => record.createdAt);
  return ranks.flatMap((rank) => rank.sort((a, b) => byCreation(a.record, b.record)));
}

function folded(
  cache: WeakMap<Searchable, string>,
  record: Searchable,
  textOf: (record: Searchable) => string,
): string {
  let text = cache.get(record);
  if (text === undefined) {
    text = fold(textOf(record));
    cache.set(record, text);
  }
  return text;
}

function detailsOf(record: Searchable): string {
  const line =
    'outcome' in record
      ? record.outcome
      : 'location' in record
        ? record.location
        : record.waitingOn;
  return line ? `${line}\n${record.notes}` : record.notes;
}

const isClosed = (record: Searchable) =>
  'status' in record && (record.status === 'done' || record.status === 'cancelled');
