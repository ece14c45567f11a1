import { groupActions } from '@gtd/core/actions/nextActions';
import { useMemo } from 'react';
import { contextList } from '@/stores/choices';
import { OPEN_ACTIONS, PROJECTS_ON_HOLD } from '@/stores/actionQueries';
import { useList } from './useRecords';
import { useToday } from './useToday';

/** Every group of Next Actions, empty ones too. */
export function useActionGroups() {
  const actions = useList(OPEN_ACTIONS);
  const contexts = useList(contextList);
  const onHold = useList(PROJECTS_ON_HOLD);
  const today = useToday();
  return useMemo(
    () => groupActions(actions, contexts, onHold, today),
    [actions, contexts, onHold, today],
  );
}
