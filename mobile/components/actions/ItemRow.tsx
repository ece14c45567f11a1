import { canBeTicked } from '@gtd/core/actions/nextActions';
import { hasMissedDates } from '@gtd/core/actions/series';
import { whole } from '@gtd/core/records/reader';
import { memo, use, type ReactNode } from 'react';
import { useRecord, useRecordValue } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { InDetail, openDetail, useIsOpen } from '@/stores/shell/detail';
import { skipMissedDates, toggleDone } from '@/stores/actions/itemCommands';
import { moveToTrash } from '@/stores/lists/trash';
import type { KeyBindings } from '@/utils/keys';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import NoticeMark from '../notices/NoticeMark';
import DoneCheckbox from './DoneCheckbox';
import ItemFacts from './ItemFacts';

interface ItemRowProps {
  id: string;
  /** For a list that already says which context or project its rows belong to. */
  hideContext?: boolean;
  hideProject?: boolean;
  /** A button or a drag handle at the right. */
  trailing?: ReactNode;
  /** More keys that act while the row has the focus. */
  keys?: KeyBindings;
}

/** An item of any kind, in any list. It opens its detail, and redraws only for its own record. */
function ItemRow({ id, hideContext, hideProject, trailing, keys }: ItemRowProps) {
  const item = useRecordValue((records) => whole<'item'>(records.get('item', id)));
  const context = useRecord('context', item?.contextId ?? null);
  const project = useRecord('project', (!hideProject && item?.projectId) || null);
  const selected = useIsOpen(id);
  const today = useToday();
  const inDetail = use(InDetail);
  if (!item) return null;

  const tickable = canBeTicked(item);
  const toggle = tickable ? () => void toggleDone(id) : undefined;
  const remove = item.deleted ? undefined : () => void moveToTrash('item', id);
  const rowKeys = { x: toggle, Delete: remove, Backspace: remove, ...keys };

  return (
    <ListRow
      id={id}
      title={item.title}
      onPress={() => openDetail('item', id, inDetail)}
      keys={rowKeys}
      selected={selected}
      finished={item.status !== 'open' || item.deleted}
      edge={context?.color}
      leading={toggle && <DoneCheckbox item={item} onPress={toggle} keys={rowKeys} />}
      below={<NoticeMark entity="item" id={id} flush />}
      meta={
        <ItemFacts
          item={item}
          today={today}
          contextName={hideContext ? undefined : context?.name}
          projectName={project?.name}
        />
      }
      trailing={
        <>
          {tickable && hasMissedDates(item, today) && (
            <IconButton
              icon="fast-forward"
              label="Skip missed dates"
              size={14}
              color="accentText"
              onPress={() => skipMissedDates(id)}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}

export default memo(ItemRow);
