import { SCHEDULED } from '@gtd/core/actions/nextActions';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { moveAction } from '@/stores/nextActions';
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

/** On a phone this must exceed the distance at which the list starts to scroll, or it never would. */
const DRAG_STARTS_AFTER = Platform.OS === 'web' ? 1 : 14;
const QUICK_SPRING = { mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 1e-4 };

function renderLine({ item, drag, isActive }: RenderItemParams<string>) {
  const { kind, group, id } = readLine(item);
  if (kind === 'header') return <ActionGroupHeader groupKey={group} />;
  if (kind === 'field') return <NewActionField groupKey={group} />;
  if (group === SCHEDULED) return <ItemRow id={id} />;
  return <DraggableAction id={id} groupKey={group} lifted={isActive} onGrab={drag} />;
}

/** The virtualised lines of Next Actions, with drag to reorder. */
export default memo(function ActionList({ lines, header }: ActionListProps) {
  const list = useRef<FlatList<string>>(null);
  const [remounts, setRemounts] = useState<ReadonlyMap<string, number>>(new Map());

  // A field opened by key may be far above the row in view.
  const field = lines.find((line) => line.startsWith('field'));
  const latest = useRef(lines);
  latest.current = lines;
  useEffect(() => {
    const index = field ? latest.current.indexOf(field) : -1;
    if (index > 0) list.current?.scrollToIndex({ index: index - 1, animated: false });
  }, [field]);

  function drop({ from, to }: DragEndParams<string>) {
    const dragged = readLine(lines[from] ?? '');
    const landing = readLine(lines[to] ?? '');
    if (dragged.kind !== 'action' || !landing.kind) return;
    moveAction(dragged.id, to - from);

    // A phone holds rows where the drag left them until they are laid out anew, which does not
    // happen to those that the action was carried past outside its group.
    if (Platform.OS !== 'web' && (landing.kind !== 'action' || landing.group !== dragged.group)) {
      const passed = lines.slice(Math.min(from, to), Math.max(from, to) + 1);
      setRemounts(new Map(passed.map((line) => [line, (remounts.get(line) ?? 0) + 1])));
    }
  }

  return (
    <DraggableFlatList
      {...listProps}
      ref={list}
      data={lines}
      keyExtractor={(line) => line + (remounts.get(line) ?? '')}
      renderItem={renderLine}
      ListHeaderComponent={header}
      onDragEnd={drop}
      onScrollToIndexFailed={() => undefined}
      activationDistance={DRAG_STARTS_AFTER}
      animationConfig={QUICK_SPRING}
      containerStyle={styles.fill}
      style={styles.fill}
    />
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
