import { LIMITS } from '../limits';
import { compareText } from '../records/order';
import type { Draft } from './Draft';
import { pick, type Values } from './fieldGroups';
import { isNewer } from './history';

const HISTORIES = new Set(['greenHistory', 'restHistory']);

/** Merges each field group that the write sets. The newer write wins all that it contests. */
export function mergeFields(draft: Draft) {
  for (const group of draft.write.groups) mergeGroup(draft, group);
}

function mergeGroup(draft: Draft, group: readonly string[]) {
  const { write } = draft;
  const [name = ''] = group;
  const incoming = pick(write.values, group);
  const rival = draft.rivalFor(group);
  const wins = !rival || isNewer(write, rival);
  // A recovered value may be older or newer than the server's, whoever wrote that.
  const contested = rival !== undefined || write.recover;

  if (!draft.differs(group)) {
    if (!write.recover) draft.take(group, rival);
  } else if (HISTORIES.has(name)) {
    const [weaker, stronger] = wins ? [draft.values, incoming] : [incoming, draft.values];
    draft.take(group, rival, { [name]: unionBySince(weaker[name], stronger[name]) });
  } else if (contested && isFinished(incoming) && isFinished(draft.values)) {
    const times = [incoming.completedAt, draft.values.completedAt].filter((at) => at !== null);
    draft.take(group, rival, { status: 'done', completedAt: times.sort()[0] ?? null });
  } else if (wins) {
    if (contested) draft.beat(group, rival);
    draft.take(group);
  } else {
    draft.lose(incoming, rival);
  }
}

const isFinished = (values: Values) => values.status === 'done' && 'completedAt' in values;

function unionBySince(...lists: unknown[]) {
  const entries = lists.flat() as { since: string }[];
  return [...new Map(entries.map((entry) => [entry.since, entry])).values()]
    .sort((a, b) => compareText(a.since, b.since))
    .slice(-LIMITS.greenHistory);
}
