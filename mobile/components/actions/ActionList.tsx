import { SCHEDULED } from '@gtd/core/actions/nextActions';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IN_NEXT, movePast } from '@/stores/actions/nextActions';
import { startAdding } from '@/stores/actions/nextActionsView';
import AboveList from '../AboveList';
import type { DragState } from '../drag/dragging';
import DragList from '../drag/DragList';
import type { ListHandle } from '../light/VirtualList';
import ActionGroupHeader from './ActionGroupHeader';
import DraggableAction from './DraggableAction';
import ItemRow from './ItemRow';
import { readLine } from './lines';
import NewActionField from './NewActionField';

interface ActionListProps {
  lines: string[];
  /** Stands above the lines when no group but Scheduled has any. */
  empty: ReactElement | null;
}

function renderLine(line: string, drag: DragState) {
  const { kind, group, id } = readLine(line);
  if (kind === 'header') return <ActionGroupHeader groupKey={group} />;
  if (kind === 'field') return <NewActionField groupKey={group} />;
  if (group === SCHEDULED) return <ItemRow id={id} />;
  const keys = { a: () => startAdding(group) };
  return <DraggableAction id={id} order={IN_NEXT} hideContext keys={keys} {...drag} />;
}

function drop(line: string, passed: string[], landedOn: string) {
  const [dragged, landing] = [readLine(line), readLine(landedOn)];
  movePast(IN_NEXT, dragged.id, new Set(passed.map((other) => readLine(other).id)));
  return landing.kind === 'action' && landing.group === dragged.group;
}

/** The lines of Next Actions. */
export default memo(function ActionList({ lines, empty }: ActionListProps) {
  const list = useRef<ListHandle>(null);

  // A field opened by key may be far above the row in view.
  const field = lines.findIndex((line) => line.startsWith('field'));
  const shownField = useRef<string>(undefined);
  useEffect(() => {
    const isNew = shownField.current !== lines[field];
    shownField.current = lines[field];
    if (isNew && field > 0)
      list.current?.scrollToIndex({ index: field - 1, viewPosition: 0, animated: false });
  }, [lines, field]);

  return (
    <DragList
      ref={list}
      lines={lines}
      header={<AboveList style={styles.top}>{empty}</AboveList>}
      renderLine={renderLine}
      onDrop={drop}
      onScrollToIndexFailed={() => undefined}
    />
  );
});

const styles = StyleSheet.create({
  top: { overflow: 'hidden' },
});
