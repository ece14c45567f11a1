import { NO_CONTEXT, onlyGroup, SCHEDULED } from '@gtd/core/actions/nextActions';
import { useEffect, useMemo } from 'react';
import { useActionGroups } from '@/hooks/actions/useActionGroups';
import { useKeys } from '@/hooks/keys/useKeys';
import { useSteady } from '@/hooks/records/useSteady';
import {
  startAdding,
  stopAdding,
  useAddingTo,
  useFlippedGroups,
  useGroupFilter,
} from '@/stores/actions/nextActionsView';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import { ShownGroups } from './ActionGroupHeader';
import ActionList from './ActionList';
import ContextFilter from './ContextFilter';
import { linesOf } from './lines';

/** Open actions by context, or those of one context. */
export default function NextActions() {
  const groups = useActionGroups();
  const filterKey = useGroupFilter();
  const adding = useAddingTo();
  const flipped = useFlippedGroups();
  useEffect(() => stopAdding, []);

  const hasContexts = groups.some(({ context }) => context);
  const filter = hasContexts ? groups.find(({ key }) => key === filterKey) : undefined;
  const filtered = filter ? onlyGroup(groups, filter.key) : groups;
  const shown = filtered.filter(({ key, actions }) => actions.length > 0 || key === adding);
  const lines = useSteady(linesOf(shown, flipped, adding));

  const first = shown.find(({ key }) => key !== SCHEDULED);
  const addsTo = (first ?? filter)?.key ?? NO_CONTEXT;
  useKeys({ a: () => startAdding(addsTo) });

  const emptyTitle = first ? null : filter ? `Nothing under “${filter.name}”` : 'No next actions';
  const empty = useMemo(
    () =>
      emptyTitle === null ? null : (
        <EmptyState
          icon="check-circle-o"
          title={emptyTitle}
          hint="Process your inbox, or add one here."
        >
          <Button label="Add an action" icon="plus" onPress={() => startAdding(addsTo)} />
        </EmptyState>
      ),
    [emptyTitle, addsTo],
  );

  return (
    <Screen
      title="Next Actions"
      scrollsItself
      pinned={hasContexts && <ContextFilter selected={filter?.key ?? ''} />}
    >
      <ShownGroups value={filtered}>
        <ActionList key={filter?.key} lines={lines} empty={empty} />
      </ShownGroups>
    </Screen>
  );
}
