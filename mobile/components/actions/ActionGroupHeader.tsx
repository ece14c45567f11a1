import { SCHEDULED, type ActionGroup } from '@gtd/core/actions/nextActions';
import { createContext, use } from 'react';
import {
  isCollapsed,
  setCollapsed,
  startAdding,
  stopAdding,
  useAddingTo,
  useFlippedGroups,
} from '@/stores/actions/nextActionsView';
import GroupHeader from '../GroupHeader';
import IconButton from '../IconButton';

/** The groups in the list. Headers read them here, so that a new count need not redraw the list. */
export const ShownGroups = createContext<readonly ActionGroup[]>([]);

interface ActionGroupHeaderProps {
  groupKey: string;
}

/** A group's name and count. It collapses the group, and opens its field for a new action. */
export default function ActionGroupHeader({ groupKey }: ActionGroupHeaderProps) {
  const group = use(ShownGroups).find(({ key }) => key === groupKey);
  const collapsed = isCollapsed(useFlippedGroups(), groupKey);
  const adding = useAddingTo() === groupKey && !collapsed;
  if (!group) return null;

  const addButton = (
    <IconButton
      icon={adding ? 'times' : 'plus'}
      label={adding ? 'Stop adding' : `Add an action to ${group.name}`}
      size={16}
      color="accentText"
      onPress={() => (adding ? stopAdding() : startAdding(groupKey))}
    />
  );
  return (
    <GroupHeader
      title={group.name}
      count={group.actions.length}
      dot={group.context?.color}
      collapsed={collapsed}
      onToggle={() => setCollapsed(groupKey, !collapsed)}
      trailing={groupKey !== SCHEDULED && addButton}
    />
  );
}
