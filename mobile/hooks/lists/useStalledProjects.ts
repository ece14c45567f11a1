import { stalledProjects } from '@gtd/core/review/review';
import { useMemo } from 'react';
import { PROJECT_PARTS, PROJECTS } from '@/stores/records/queries';
import { useGroupedIds, useIds } from '@/hooks/records/useRecords';

/** The ids of the active projects that have no next action. */
export function useStalledProjects(): readonly string[] {
  const active = useIds(PROJECTS, 'active');
  const parts = useGroupedIds(PROJECT_PARTS);
  return useMemo(() => stalledProjects(active, parts), [active, parts]);
}
