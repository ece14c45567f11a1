import { contextIdFor, contextKey, dayRecordId } from '../records/derivedIds';
import { referencesOf } from '../records/fieldLists';
import { allLive, whole, type RuleInput } from '../records/reader';
import type { Conflict, Entity, Records, Values } from '../records/types';
import type { CheckedExport, ListedEntity } from './readExport';

/**
 * Gives the function that turns a record of the file into one of this account. Ids stay, so that a
 * second import finds the first one's records, except those that are derived from the user's id.
 */
export function rehomer(input: RuleInput, file: CheckedExport) {
  const userId = input.user.id;
  const newIds = new Map([
    [file.user.id, userId],
    ...file.lists.dayRecord
      .filter(({ id }) => !input.records.get('dayRecord', id))
      .map(({ id, date }) => [id, dayRecordId(userId, date)] as const),
    ...contextIds(input, file),
  ]);
  const translate = (id: unknown) => (typeof id === 'string' && newIds.get(id)) || id;

  function relinked(entity: Entity, values: object): Values {
    const copy: Values = { ...values };
    for (const { name } of referencesOf(entity))
      if (name in copy) copy[name] = translate(copy[name]);
    return copy;
  }

  return <E extends ListedEntity>(entity: E, record: Records[E]): Records[E] => {
    const moved = Object.assign(relinked(entity, record), { id: translate(record.id), userId });
    if (entity === 'conflict') {
      const { entity: subject, recordId, losingFields } = record as Conflict;
      moved.recordId = translate(recordId);
      moved.losingFields = relinked(subject, losingFields);
    }
    return moved as unknown as Records[E];
  };
}

/** Each context's id here: its own from an earlier import, its namesake's, or a new one. */
function contextIds({ records, user }: RuleInput, file: CheckedExport) {
  const byName = new Map(allLive(records, 'context').map(({ id, name }) => [contextKey(name), id]));
  return file.lists.context.map(({ id, name, createdAt, deleted }) => {
    const wanted = id === contextIdFor(file.user.id, name) ? contextIdFor(user.id, name) : id;
    const holder = records.get('context', wanted);
    if (records.get('context', id)) return [id, id] as const;
    if (whole<'context'>(holder)?.createdAt === createdAt) return [id, wanted] as const;
    const namesake = deleted ? undefined : byName.get(contextKey(name));
    return [id, namesake ?? (holder ? id : wanted)] as const;
  });
}
