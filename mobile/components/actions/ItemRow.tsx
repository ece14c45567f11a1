import { canBeTicked } from '@gtd/core/actions/nextActions';
import { hasMissedDates } from '@gtd/core/actions/series';
import { getLive, whole } from '@gtd/core/records/reader';
import { memo, use, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ListHold } from '@/hooks/lists/useHold';
import { useRecordValue } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { InDetail, openDetail, useIsOpen } from '@/stores/shell/detail';
import { skipMissedDates, toggleDone } from '@/stores/actions/itemCommands';
import { openMoveMenu, setOnToday, stepField, type SteppedField } from '@/stores/actions/planning';
import { moveToTrash } from '@/stores/lists/trash';
import { whileStepping } from '@/stores/shell/heldList';
import type { KeyBindings } from '@/utils/keys';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import NoticeMark from '../notices/NoticeMark';
import { planningSwipe } from '../planning/choices';
import DoneCheckbox from './DoneCheckbox';
import ItemFacts from './ItemFacts';

interface ItemRowProps {
  id: string;
  /** For a list that already says which context or project its rows belong to. */
  hideContext?: boolean;
  hideProject?: boolean;
  /** On Today a row names its own list, and has a button for its menu. */
  onToday?: boolean;
  /** A button or a drag handle at the right. */
  trailing?: ReactNode;
  /** More keys that act while the row has the focus. */
  keys?: KeyBindings;
}

/** An item of any kind, in any list. It opens its detail, and redraws only for its own record. */
function ItemRow({ id, hideContext, hideProject, onToday, trailing, keys }: ItemRowProps) {
  const [item, context, projectName] = useRecordValue(
    useShallow((records) => {
      const item = whole<'item'>(records.get('item', id));
      const project = getLive(records, 'project', (!hideProject && item?.projectId) || null);
      return [item, getLive(records, 'context', item?.contextId ?? null), project?.name] as const;
    }),
  );
  const selected = useIsOpen(id);
  const today = useToday();
  const inDetail = use(InDetail);
  const hold = use(ListHold);
  if (!item) return null;

  const isOpen = item.status === 'open' && !item.deleted;
  const tickable = canBeTicked(item);
  const toggle = tickable ? () => void toggleDone(id) : undefined;
  const remove = item.deleted ? undefined : () => void moveToTrash('item', id);
  const openMenu = () => openMoveMenu(id);
  const step = (field: SteppedField) => () =>
    whileStepping(hold, (goesOn) => stepField(id, field, goesOn));
  const planningKeys = isOpen && {
    d: () => setOnToday(id, true),
    l: () => setOnToday(id, false),
    m: openMenu,
    c: step('context'),
    t: step('dueDate'),
    i: step('priority'),
  };
  const rowKeys = { x: toggle, Delete: remove, Backspace: remove, ...planningKeys, ...keys };

  return (
    <ListRow
      id={id}
      title={item.title}
      onPress={() => openDetail('item', id, inDetail)}
      swipe={isOpen ? () => planningSwipe(item, today) : undefined}
      onMenu={isOpen ? openMenu : undefined}
      keys={rowKeys}
      selected={selected}
      finished={!isOpen}
      edge={context?.color}
      leading={toggle && <DoneCheckbox item={item} onPress={toggle} keys={rowKeys} />}
      below={<NoticeMark entity="item" id={id} flush />}
      meta={
        <ItemFacts
          item={item}
          today={today}
          onToday={onToday}
          contextName={hideContext ? undefined : context?.name}
          projectName={projectName}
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
          {onToday && isOpen && (
            <IconButton icon="ellipsis-h" label="Plan or move" size={14} onPress={openMenu} />
          )}
          {trailing}
        </>
      }
    />
  );
}

export default memo(ItemRow);
