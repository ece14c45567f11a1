import { updateRecord, type Edit, type Patch } from '../records/edits';
import type { RuleInput } from '../records/reader';
import { stopSessionsFor } from '../workSessions/edits';
import { actionsOf } from './turns';

/** What can become of the actions that are open when their project is finished. */
export type Leftovers = 'done' | 'cancelled' | 'someday' | 'kept';

/** Finishes a project. A repeat that is done or cancelled with it gets no next instance. */
export function finishProject(input: RuleInput, id: string, leftovers: Leftovers): Edit[] {
  const finish = updateRecord('project', id, { status: 'done' });
  if (leftovers === 'kept') return [finish];
  const patches = {
    done: { status: 'done', completedAt: input.now },
    cancelled: { status: 'cancelled' },
    someday: { kind: 'someday' },
  } satisfies Record<string, Patch<'item'>>;
  const settled = actionsOf(input.records, id).flatMap((action) => [
    updateRecord('item', action.id, patches[leftovers]),
    ...stopSessionsFor(input, action.id),
  ]);
  return [finish, ...settled];
}
