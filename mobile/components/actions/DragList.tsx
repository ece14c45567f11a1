import { useCallback, type ReactElement, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DraggableFlatListProps,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useDragList } from '@/hooks/actions/useDragList';
import { ListHold, useHold } from '@/hooks/lists/useHold';
import { listProps } from '../RecordList';
import SwipedRows from '../swipe/SwipedRows';

/** What a line needs in order to be dragged. */
export interface DragState {
  lifted: boolean;
  onGrab(): void;
}

type PassedOn = 'contentContainerStyle' | 'onScrollToIndexFailed' | 'onScrollOffsetChange';

interface DragListProps extends Pick<DraggableFlatListProps<string>, PassedOn> {
  /** Distinct texts. */
  lines: string[];
  header: ReactElement | null;
  /** Keep its identity stable. */
  renderLine(line: string, drag: DragState): ReactElement | null;
  /** Saves a move past some lines, and says whether the line now stands where it was let go. */
  onDrop(dragged: string, passed: string[], landing: string): boolean;
  ref: RefObject<FlatList<string> | null>;
}

/** A virtualised list whose rows can be dragged by their handles. */
export default function DragList(props: DragListProps) {
  const { lines: givenLines, header, renderLine, onDrop, ref, ...rest } = props;
  const { shown: lines, hold } = useHold(givenLines);
  const { props: dragProps, isTouching } = useDragList(ref, lines, hold, (from, to) => {
    const passed = from < to ? lines.slice(from + 1, to + 1) : lines.slice(to, from);
    return onDrop(lines[from] ?? '', passed, lines[to] ?? '');
  });
  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<string>) =>
      renderLine(item, { lifted: isActive, onGrab: () => isTouching() && drag() }),
    [renderLine, isTouching],
  );

  return (
    <ListHold value={hold}>
      <SwipedRows>
        <DraggableFlatList
          {...listProps}
          {...dragProps}
          {...rest}
          ref={ref}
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
