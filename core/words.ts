import type { Item, Project } from './records/types';

// Words that both the screens and the conflict notices use.

/** A noun as it stands after a count: "day" or "days". */
export const plural = (noun: string, count: number) => (count === 1 ? noun : `${noun}s`);

/** The words for priorities 0 to 3. */
export const PRIORITY_NAMES = ['None', 'Low', 'Medium', 'High'] as const;

/** The list that holds each kind of item. */
export const LIST_NAMES: Record<Item['kind'], string> = {
  inbox: 'Inbox',
  action: 'Next Actions',
  waiting: 'Waiting',
  someday: 'Someday',
  reference: 'Reference',
};

/** A project's statuses. */
export const PROJECT_STATUS_NAMES: Record<Project['status'], string> = {
  active: 'Active',
  onhold: 'On hold',
  done: 'Finished',
};
