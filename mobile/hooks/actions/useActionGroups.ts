import { groupActions } from '@gtd/core/actions/nextActions';
import { useMemo } from 'react';
import { CONTEXTS, OPEN_ACTIONS, UNFINISHED_PROJECTS } from '@/stores/records/queries';
import { useList } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';

/** Every group of Next Actions, empty ones too. */
export function useActionGroups() {
  const actions = useList(OPEN_ACTIONS);
  const contexts = useList(CONTEXTS);
  const projects = useList(UNFINISHED_PROJECTS);
  const today = useToday();
  return useMemo(
    () => groupActions(actions, contexts, projects, today),
    [actions, contexts, projects, today],
  );
}
