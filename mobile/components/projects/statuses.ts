import type { Project } from '@gtd/core/records/types';

/** A project's statuses, in the user's words. */
export const PROJECT_STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'onhold', label: 'On hold' },
  { value: 'done', label: 'Finished' },
] as const satisfies { value: Project['status']; label: string }[];
