import { LIMITS } from '../limits';
import { fieldsOf } from '../records/fieldLists';
import { fitsLength } from '../records/fields';
import { compareText } from '../records/order';
import { isInOrder } from '../records/schemas';
import type { MergingRecord } from './MergingRecord';
import { pick, sameValue, type Group, type Values } from './fieldGroups';
import { isNewer, type FieldStamp } from './history';
import { mergeText } from './mergeText';

/** Merges each field group that the write sets. */
export function mergeFields(merging: MergingRecord, groups = merging.write.groups) {
  for (const group of groups.flatMap((group) => splitDates(merging, group)))
    mergeGroup(merging, group);
}

/** A start date and a due date are merged one by one, unless that would put them out of order. */
function splitDates(merging: MergingRecord, group: Group): Group[] {
  const { write } = merging;
  if (!group.includes('dueDate') || !write.named) return [group];
  const isSet = (name: string) =>
    write.named?.includes(name) || (!merging.rivalFor([name]) && merging.differs([name]));
  const set = group.filter(isSet);
  const won = set.filter((name) => wins(merging, merging.rivalFor([name])));
  const fits = isInOrder(write.entity, { ...merging.values, ...pick(write.values, won) });
  return fits ? set.map((name) => [name]) : [group];
}

const wins = ({ write }: MergingRecord, rival?: FieldStamp) => !rival || isNewer(write, rival);

const isLongText = ({ write }: MergingRecord, [name = '']: Group) =>
  fieldsOf(write.entity).get(name)?.holds === 'longText';

function mergeGroup(merging: MergingRecord, group: Group) {
  const { write } = merging;
  const rival = rivalOf(merging, group);
  // A recovered value may be older or newer than the server's, whoever wrote that.
  const contested = rival !== undefined || write.recover;

  if (!merging.differs(group)) {
    if (!write.recover) merging.share(group);
    return;
  }
  const agreed =
    joinedLists(merging, group, wins(merging, rival)) ??
    (contested ? earlierFinish(merging, group) : undefined) ??
    (rival && earlierStop(merging, group, rival));

  if (agreed) merging.share(group, agreed);
  else if (rival && mergeLines(merging, group, rival)) return;
  else if (rival && !wins(merging, rival)) merging.lose(pick(write.values, group), rival);
  // A relayed text includes earlier writers' lines, so they stay on record as its writers.
  else if (!contested && write.relayedPast && isLongText(merging, group)) merging.share(group);
  else {
    if (contested) merging.beat(group, rival);
    merging.take(group);
  }
}

/**
 * The unseen write that the group's new value competes with. A relayed edit has no version of this
 * record, so it has a rival wherever the record no longer holds what the edit began with.
 */
function rivalOf(merging: MergingRecord, group: Group): FieldStamp | undefined {
  const { was, relayedPast } = merging.write;
  if (!relayedPast) return merging.rivalFor(group);
  const isUntouched = group.every((name) => sameValue(merging.values[name], was[name]));
  return isUntouched ? undefined : (merging.rivalFor(group) ?? relayedPast);
}

/** A list that only grows, such as the history of the Green Day rule, has the entries of both. */
function joinedLists({ write, values }: MergingRecord, [name = '']: Group, writeWins: boolean) {
  const keys = fieldsOf(write.entity).get(name)?.joinedBy;
  if (!keys) return undefined;
  const lists = writeWins ? [values[name], write.values[name]] : [write.values[name], values[name]];
  const keyOf = (entry: Values) => keys.map((key) => entry[key]).join();
  const entries = new Map((lists.flat() as Values[]).map((entry) => [keyOf(entry), entry]));
  const sorted = [...entries].sort(([a], [b]) => compareText(a, b)).map(([, entry]) => entry);
  return { [name]: sorted.slice(-LIMITS.greenHistory) };
}

const earlier = (a: unknown, b: unknown) => [a, b].filter((at) => at !== null).sort()[0] ?? null;

/** Two devices finished one action. */
function earlierFinish({ write, values }: MergingRecord, group: Group): Values | undefined {
  const both = group.includes('completedAt') && write.values.status === 'done';
  if (!both || values.status !== 'done') return undefined;
  return { status: 'done', completedAt: earlier(write.values.completedAt, values.completedAt) };
}

/** Work ended when it was first stopped. A start that was corrected while it ran goes with that end. */
function earlierStop({ write, values }: MergingRecord, group: Group, rival: FieldStamp) {
  if (!group.includes('endedAt')) return undefined;
  const movesStart = write.values.endedAt === null && !write.named?.includes('endedAt');
  const agree = write.stops ? rival.stops || values.endedAt === null : movesStart && rival.stops;
  const { startedAt } = write.stops ? values : write.values;
  const times = { ...values, startedAt, endedAt: earlier(write.values.endedAt, values.endedAt) };
  return agree && isInOrder(write.entity, times) ? times : undefined;
}

/** Merges a long text by line, if the write says what it grew from. False if it can't be. */
function mergeLines(merging: MergingRecord, group: Group, rival: FieldStamp): boolean {
  const { write, values } = merging;
  const [name = ''] = group;
  const base = write.was[name];
  if (!isLongText(merging, group) || typeof base !== 'string') return false;

  const [typed, stored] = [String(write.values[name]), String(values[name])];
  const writeWins = wins(merging, rival);
  const merged = writeWins ? mergeText(base, stored, typed) : mergeText(base, typed, stored);
  if (!merged || ![merged.kept, merged.other].every((text) => fitsLength(text, LIMITS.longText))) {
    return false;
  }
  const { kept, other } = merged;
  if (kept !== other && writeWins)
    merging.beat(group, rival, { values: { [name]: other }, keptText: kept });
  else if (kept !== other) merging.lose({ [name]: other }, rival, kept);
  merging.share(group, { [name]: kept });
  return true;
}
