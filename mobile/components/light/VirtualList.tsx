import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { SCREENS_DRAWN } from '@/utils/theme';

/** What a list can be asked to do. */
export interface ListHandle {
  props: Pick<FlatListProps<string>, 'data'>;
  scrollToOffset(to: { offset: number; animated: false }): void;
  /** A `viewPosition` of 1 puts the row at the bottom of the view, and 0 at the top. */
  scrollToIndex(to: { index: number; viewPosition: 0 | 1; animated: false }): void;
  scrollToEnd(how: { animated: false }): void;
}

type PassedOn = 'contentContainerStyle' | 'keyboardDismissMode' | 'onScrollToIndexFailed';

export interface VirtualListProps extends Pick<FlatListProps<string>, PassedOn> {
  /** Distinct texts. */
  data: readonly string[];
  /** Keep its identity stable. */
  renderItem(row: { item: string }): ReactElement | null;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Stands in place of the rows while there are none. */
  empty?: ReactElement;
  onScrollOffsetChange?(offset: number): void;
  ref?: Ref<ListHandle>;
}

/** How a phone's long lists draw: about a screenful at first, and little beyond the window. */
export const WINDOWING = {
  initialNumToRender: 12,
  maxToRenderPerBatch: 8,
  windowSize: SCREENS_DRAWN,
  // Android would detach a row that the keyboard covers, and close a sheet that the row has open.
  removeClippedSubviews: false,
  keyboardShouldPersistTaps: 'handled',
} as const;

const keyOf = (line: string) => line;

/** A list that draws only the rows near its view. A browser has a twin of its own. */
export default function VirtualList(props: VirtualListProps) {
  const { header, footer, empty, onScrollOffsetChange, ref, ...rest } = props;
  return (
    <FlatList
      {...WINDOWING}
      {...rest}
      ref={ref as Ref<FlatList<string>>}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onScroll={({ nativeEvent }) => onScrollOffsetChange?.(nativeEvent.contentOffset.y)}
    />
  );
}
