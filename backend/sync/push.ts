import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { commitPushes, type Commit } from './commitPushes';
import { readPush, restOf, type Push } from './readPush';
import { accountFull } from './usage';

type PushServices = Pick<Services, 'db' | 'dialect' | 'events' | 'now' | 'settings'>;

/** Gets a push onto the disk, or as much as one transaction takes, or throws its refusal. */
export type Committer = (push: Push) => Promise<Commit>;

/** Applies a push, and resolves to its reply as JSON text once it is on disk. */
export async function push(
  services: PushServices,
  userId: string,
  body: unknown,
  commit: Committer = (one) => commitAlone(services, one),
): Promise<string> {
  for (let rest = readPush(body, userId, services.now()); ;) {
    const { after, progress, count } = await commit(rest);
    // After a replay too: the node that took the first try may have died before telling the others.
    services.events.publish({ type: 'changed', userId, mark: after.mark });
    if (count < rest.entries.length) rest = restOf(rest, count, after.mark, progress);
    else if (progress.full) throw accountFull(progress.full, services.settings);
    else return progress.results.toReply(after.mark);
  }
}

async function commitAlone(services: PushServices, one: Push): Promise<Commit> {
  const [verdict] = await commitPushes(services, [one]);
  if (!verdict || verdict instanceof HttpError) throw verdict;
  return verdict;
}
