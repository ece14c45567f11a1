import { SCHEDULED } from '@gtd/core/actions/nextActions';
import { memo, useCallback, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useDragList } from '@/hooks/actions/useDragList';
import { ListHold, useHold } from '@/hooks/lists/useHold';
import { movePast } from '@/stores/actions/nextActions';
import { listProps } from '../RecordList';
import ActionGroupHeader from './ActionGroupHeader';
import DraggableAction from './DraggableAction';
import ItemRow from './ItemRow';
import { readLine } from './lines';
import NewActionField from './NewActionField';

interface ActionListProps {
  lines: string[];
  header: ReactElement | null;
}

function Line({
  item,
  drag,
  isActive,
  isTouching,
}: RenderItemParams<string> & { isTouching(): boolean }) {
  const { kind, group, id } = readLine(item);
  if (kind === 'header') return <ActionGroupHeader groupKey={group} />;
  if (kind === 'field') return <NewActionField groupKey={group} />;
  if (group === SCHEDULED) return <ItemRow id={id} />;
  return (
    <DraggableAction
      id={id}
      groupKey={group}
      lifted={isActive}
      onGrab={() => isTouching() && drag()}
    />
  );
}

/** The virtualised lines of Next Actions, with drag to reorder. */
export default memo(function ActionList(props: ActionListProps) {
  const { shown, hold } = useHold(props);
  const { lines, header } = shown;
  const list = useRef<FlatList<string>>(null);
  const { props: dragProps, isTouching } = useDragList(list, lines, hold, (from, to) => {
    const dragged = readLine(lines[from] ?? '');
    const landing = readLine(lines[to] ?? '');
    const passed = from < to ? lines.slice(from + 1, to + 1) : lines.slice(to, from);
    movePast(dragged.id, new Set(passed.map((line) => readLine(line).id)));
    return landing.kind === 'action' && landing.group === dragged.group;
  });
  const renderItem = useCallback(
    (line: RenderItemParams<string>) => <Line {...line} isTouching={isTouching} />,
    [isTouching],
  );

  // A field opened by key may be far above the row in view.
  const field = lines.findIndex((line) => line.startsWith('field'));
  const showField = useEffectEvent(() => {
    if (field > 0) list.current?.scrollToIndex({ index: field - 1, animated: false });
  });
  const fieldLine = lines[field];
  useEffect(() => showField(), [fieldLine]);

  return (
    <ListHold value={hold}>
      <DraggableFlatList
        {...listProps}
        {...dragProps}
        ref={list}
        renderItem={renderItem}
        ListHeaderComponent={header}
        onScrollToIndexFailed={() => undefined}
        containerStyle={styles.fill}
        style={styles.fill}
      />
    </ListHold>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
