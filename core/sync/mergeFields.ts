import { LIMITS } from '../limits';
import { fieldsOf } from '../records/fieldLists';
import { fitsLength } from '../records/fields';
import { compareText } from '../records/order';
import { isInOrder } from '../records/schemas';
import type { Draft } from './Draft';
import { pick, sameValue, type Group, type Values } from './fieldGroups';
import { isNewer, type FieldStamp } from './history';
import { mergeText } from './mergeText';

/** Merges each field group that the write sets. */
export function mergeFields(draft: Draft, groups = draft.write.groups) {
  for (const group of groups.flatMap((group) => splitDates(draft, group))) mergeGroup(draft, group);
}

/** A start date and a due date are merged one by one, unless that would put them out of order. */
function splitDates(draft: Draft, group: Group): Group[] {
  const { write } = draft;
  if (!group.includes('dueDate') || !write.named) return [group];
  const isSet = (name: string) =>
    write.named?.includes(name) || (!draft.rivalFor([name]) && draft.differs([name]));
  const set = group.filter(isSet);
  const won = set.filter((name) => wins(draft, draft.rivalFor([name])));
  const fits = isInOrder(write.entity, { ...draft.values, ...pick(write.values, won) });
  return fits ? set.map((name) => [name]) : [group];
}

const wins = ({ write }: Draft, rival?: FieldStamp) => !rival || isNewer(write, rival);

const isLongText = ({ write }: Draft, [name = '']: Group) =>
  fieldsOf(write.entity).get(name)?.holds === 'longText';

function mergeGroup(draft: Draft, group: Group) {
  const { write } = draft;
  const rival = rivalOf(draft, group);
  // A recovered value may be older or newer than the server's, whoever wrote that.
  const contested = rival !== undefined || write.recover;

  if (!draft.differs(group)) {
    if (!write.recover) draft.share(group);
    return;
  }
  const agreed =
    joinedLists(draft, group, wins(draft, rival)) ??
    (contested ? earlierFinish(draft, group) : undefined) ??
    (rival && earlierStop(draft, group, rival));

  if (agreed) draft.share(group, agreed);
  else if (rival && mergeLines(draft, group, rival)) return;
  else if (rival && !wins(draft, rival)) draft.lose(pick(write.values, group), rival);
  // The lines that a relayed edit builds on are still their authors'.
  else if (!contested && write.relayedPast && isLongText(draft, group)) draft.share(group);
  else {
    if (contested) draft.beat(group, rival);
    draft.take(group);
  }
}

/** A relayed edit was made on another record, so it goes by values where others go by versions. */
function rivalOf(draft: Draft, group: Group): FieldStamp | undefined {
  const { was, relayedPast } = draft.write;
  if (!relayedPast) return draft.rivalFor(group);
  const isUntouched = group.every((name) => sameValue(draft.values[name], was[name]));
  return isUntouched ? undefined : (draft.rivalFor(group) ?? relayedPast);
}

/** A list that only grows, such as the history of the Green Day rule, has the entries of both. */
function joinedLists({ write, values }: Draft, [name = '']: Group, writeWins: boolean) {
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
function earlierFinish({ write, values }: Draft, group: Group): Values | undefined {
  const both = group.includes('completedAt') && write.values.status === 'done';
  if (!both || values.status !== 'done') return undefined;
  return { status: 'done', completedAt: earlier(write.values.completedAt, values.completedAt) };
}

/** Work ended when it was first stopped. A start that was corrected while it ran goes with that end. */
function earlierStop({ write, values }: Draft, group: Group, rival: FieldStamp) {
  if (!group.includes('endedAt')) return undefined;
  const movesStart = write.values.endedAt === null && !write.named?.includes('endedAt');
  const agree = write.stops ? rival.stops || values.endedAt === null : movesStart && rival.stops;
  const { startedAt } = write.stops ? values : write.values;
  const times = { ...values, startedAt, endedAt: earlier(write.values.endedAt, values.endedAt) };
  return agree && isInOrder(write.entity, times) ? times : undefined;
}

/** Merges a long text by line, if the write says what it grew from. False if it can't be. */
function mergeLines(draft: Draft, group: Group, rival: FieldStamp): boolean {
  const { write, values } = draft;
  const [name = ''] = group;
  const base = write.was[name];
  if (!isLongText(draft, group) || typeof base !== 'string') return false;

  const [typed, stored] = [String(write.values[name]), String(values[name])];
  const writeWins = wins(draft, rival);
  const merged = writeWins ? mergeText(base, stored, typed) : mergeText(base, typed, stored);
  if (!merged || ![merged.kept, merged.other].every((text) => fitsLength(text, LIMITS.longText))) {
    return false;
  }
  const { kept, other } = merged;
  if (kept !== other && writeWins)
    draft.beat(group, rival, { values: { [name]: other }, keptText: kept });
  else if (kept !== other) draft.lose({ [name]: other }, rival, kept);
  draft.share(group, { [name]: kept });
  return true;
}
