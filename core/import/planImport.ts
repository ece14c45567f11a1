import { GreenLedger } from '../greenDays/GreenLedger';
import { dayRecordId } from '../records/derivedIds';
import { deriveRecord, updateRecord, type Edit } from '../records/edits';
import { defaultsOf, fieldsOf, laterFields } from '../records/fieldLists';
import { NO_RECORDS, whole, type RecordReader, type RuleInput } from '../records/reader';
import type { Entity, Records, Stored, User, Values } from '../records/types';
import { sameValue } from '../sync/fieldGroups';
import type { Change } from '../wire/sync';
import { LISTED_ENTITIES, type CheckedExport, type ListedEntity } from './readExport';
import { rehomer } from './rehome';
import { settingsToTake } from './settings';

/** What importing a file comes to, for an account as it is now. */
export interface ImportPlan {
  /** Settings, and marks on days that must stay green. Save them before the records. */
  edits: Edit[];
  /** The records that are missing here, newer in the file, or changed there and never sent. */
  records: Change[];
  /** How many of the file's records are here already, the same or newer. */
  alreadyHere: number;
}

type Tables = Partial<Record<Entity, Map<string, Stored>>>;

const GREEN_BY_HAND = { green: true, source: 'manual' } as const;

/** Plans an import. It doubles nothing, overwrites nothing newer, and keeps every green day. */
export function planImport(input: RuleInput, file: CheckedExport): ImportPlan {
  const { records, user } = input;
  const rehome = rehomer(input, file);
  const arriving: Tables = {};
  let alreadyHere = 0;
  let isFirstImport = user.id !== file.user.id;

  for (const entity of LISTED_ENTITIES) {
    const table = (arriving[entity] = new Map<string, Stored>());
    for (const original of file.lists[entity]) {
      // The export works out a record for each green day that has none. They are marked below, if need be.
      if (entity === 'dayRecord' && original.version === 0 && isBlankDay(original)) continue;
      const record = rehome<ListedEntity>(entity, original);
      const held = records.get(entity, record.id);
      if (held && entity !== 'context' && entity !== 'dayRecord') isFirstImport = false;
      // An unsent change goes in even if it is older: it loses there, and waits in a notice.
      const isNews = (held: Stored) =>
        record.updatedAt > held.updatedAt || file.unsent?.has(original.id);
      if (!held || (isNews(held) && differs(entity, record, held))) table.set(record.id, record);
      else alreadyHere++;
    }
  }

  const settings = settingsToTake(user, file.user, isFirstImport);
  const after = new GreenLedger(laidOver(records, arriving), { ...user, ...settings }, input.now);
  const edits: Edit[] =
    Object.keys(settings).length > 0 ? [updateRecord('user', user.id, settings)] : [];

  for (const date of datesToKeepGreen(input, file, isFirstImport)) {
    const { green, record } = after.day(date);
    if (green || record?.source === 'manual') continue;
    const id = dayRecordId(user.id, date);
    const arrival = whole<'dayRecord'>(arriving.dayRecord?.get(id) as Stored<'dayRecord'>);
    if (arrival) arriving.dayRecord?.set(id, { ...arrival, ...GREEN_BY_HAND });
    else edits.push(deriveRecord('dayRecord', id, { date, ...GREEN_BY_HAND }, ['green', 'source']));
  }

  const changes = LISTED_ENTITIES.flatMap((entity) =>
    Array.from(arriving[entity]?.values() ?? [], (record) => ({ entity, record })),
  );
  return { edits, records: changes, alreadyHere };
}

/** Whether the file's record is another state of the one held. */
function differs(entity: Entity, record: Records[Entity], held: Stored): boolean {
  if (entity === 'conflict') return false;
  const [mine, theirs]: [Values, Values] = [{ ...held }, { ...record }];
  // A context that only shares its name with one of this account is merged into that.
  if (entity === 'context' && mine.createdAt !== record.createdAt) return false;
  const names = [
    'deleted',
    ...fieldsOf(entity).keys(),
    ...Object.keys(laterFields(entity, record)),
  ];
  return names.some((name) => !sameValue(mine[name], theirs[name]));
}

/**
 * The days that are green here or in the file. One can lose its colour under the other's rule, or
 * because an export lacks the finished actions that have left the trash.
 */
function datesToKeepGreen(
  { records, user, now }: RuleInput,
  file: CheckedExport,
  isFirst: boolean,
) {
  const greenIn = (reader: RecordReader, owner: User) =>
    new GreenLedger(reader, owner, now)
      .markedDays()
      .flatMap(({ date, green }) => (green ? date : []));
  // After an earlier import, a day that the file's records explain may have been changed here.
  const explained = new Set(isFirst ? [] : greenIn(readerOf(file), file.user));
  const fromFile = file.lists.dayRecord.filter(({ green, date }) => green && !explained.has(date));
  return new Set([...greenIn(records, user), ...fromFile.map(({ date }) => date)]);
}

function readerOf({ lists }: CheckedExport): RecordReader {
  const tables = LISTED_ENTITIES.map((entity) => {
    return [entity, new Map(lists[entity].map((record) => [record.id, record]))];
  });
  return laidOver(NO_RECORDS, Object.fromEntries(tables));
}

function laidOver(records: RecordReader, tables: Tables): RecordReader {
  const tableOf = <E extends Entity>(entity: E) =>
    tables[entity] as Map<string, Stored<E>> | undefined;
  return {
    get: (entity, id) => tableOf(entity)?.get(id) ?? records.get(entity, id),
    all: (entity) => [
      ...Array.from(records.all(entity)).filter(({ id }) => !tableOf(entity)?.has(id)),
      ...(tableOf(entity)?.values() ?? []),
    ],
  };
}

/** Whether a day record holds nothing but its colour by the rule. One not yet synced has version 0 too. */
function isBlankDay(day: object): boolean {
  const values: Values = { ...day };
  return Object.entries(defaultsOf('dayRecord')).every(
    ([name, blank]) => name === 'green' || sameValue(values[name], blank),
  );
}
