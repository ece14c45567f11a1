import { groupActions } from '@gtd/core/actions/nextActions';
import { useMemo } from 'react';
import { CONTEXTS, OPEN_ACTIONS, PROJECTS } from '@/stores/records/queries';
import { useList } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';

/** Every group of Next Actions, empty ones too. */
export function useActionGroups() {
  const actions = useList(OPEN_ACTIONS);
  const contexts = useList(CONTEXTS);
  const onHold = useList(PROJECTS, 'onhold');
  const today = useToday();
  return useMemo(
    () => groupActions(actions, contexts, onHold, today),
    [actions, contexts, onHold, today],
  );
}
