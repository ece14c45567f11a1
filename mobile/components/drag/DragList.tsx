import { useCallback, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useDragList } from '@/hooks/actions/useDragList';
import { ListHold, useHold } from '@/hooks/lists/useHold';
import { WINDOWING } from '../light/VirtualList';
import { listStyle } from '../RecordList';
import SwipedRows from '../swipe/SwipedRows';
import { describeMove, type DragListProps } from './dragging';

/** A virtualised list whose rows can be dragged by their handles. */
export default function DragList(props: DragListProps) {
  const { lines: givenLines, header, renderLine, onDrop, ref, ...rest } = props;
  const { shown: lines, hold } = useHold(givenLines);
  const { props: dragProps, isTouching } = useDragList(lines, hold, (from, to) =>
    onDrop(...describeMove(lines, from, to)),
  );
  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<string>) =>
      renderLine(item, { lifted: isActive, onGrab: () => isTouching() && drag() }),
    [renderLine, isTouching],
  );

  return (
    <ListHold value={hold}>
      <SwipedRows>
        <DraggableFlatList
          {...WINDOWING}
          contentContainerStyle={listStyle}
          {...dragProps}
          {...rest}
          ref={ref as RefObject<FlatList<string> | null>}
          onScrollOffsetChange={(offset) => {
            dragProps.onScrollOffsetChange(offset);
            rest.onScrollOffsetChange?.(offset);
          }}
          renderItem={renderItem}
          ListHeaderComponent={header}
          containerStyle={styles.fill}
          style={styles.fill}
        />
      </SwipedRows>
    </ListHold>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
