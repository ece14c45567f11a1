import { oldestFirst } from '../greenDays/history';
import { defaultsOf, fieldsOf, laterFields } from '../records/fieldLists';
import type { User, Values } from '../records/types';
import { sameValue } from '../sync/fieldGroups';

/** The settings that `greenHistory` records. Once it has an entry, the user has chosen them. */
const GREEN_SETTINGS = ['greenRule', 'greenThreshold', 'timezone'];

type History = { since: string }[];
const isHistory = (value: unknown): value is History =>
  Array.isArray(value) && value.every((entry) => typeof entry?.since === 'string');

/**
 * The settings to take from an export: all of them if it is newer, and at a first import those that
 * were never chosen here. Histories gain the entries that tell of the time before their own.
 */
export function settingsToTake(here: User, theirs: User, isFirstImport: boolean): Values {
  const [own, offered]: [Values, Values] = [{ ...here }, { ...theirs }];
  const isNewer = theirs.updatedAt > here.updatedAt;
  const isChosen = (name: string) =>
    GREEN_SETTINGS.includes(name)
      ? here.greenHistory.length > 0
      : !sameValue(own[name], defaultsOf('user')[name]);

  function valueFor(name: string) {
    const [mine, other] = [own[name], offered[name]];
    if (isHistory(mine) && isHistory(other)) return joined(mine, other, isNewer);
    return isNewer || (isFirstImport && !isChosen(name)) ? other : mine;
  }

  const names = [...fieldsOf('user').keys(), ...Object.keys(laterFields('user', theirs))];
  return Object.fromEntries(
    names
      .filter((name) => name !== 'backendUrl')
      .map((name) => [name, valueFor(name)] as const)
      .filter(([name, value]) => !sameValue(value, own[name])),
  );
}

function joined(mine: History, theirs: History, takeLater: boolean): History {
  const known = new Set(mine.map(({ since }) => since));
  const [first] = oldestFirst(mine);
  const added = theirs.filter(
    ({ since }) => !known.has(since) && (takeLater || !first || since < first.since),
  );
  return added.length > 0 ? oldestFirst([...added, ...mine]) : mine;
}
