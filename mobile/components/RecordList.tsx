import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { ListHold, useHold } from '@/hooks/lists/useHold';
import { SCREENS_DRAWN } from '@/utils/theme';
import { columnStyle } from './Screen';
import SwipedRows from './swipe/SwipedRows';

type ListProps = Omit<FlatListProps<string>, 'data' | 'renderItem' | 'keyExtractor'>;

interface RecordListProps extends ListProps {
  ids: readonly string[];
  /** Draws a memoised row that reads its own record, even a deleted one. Keep its identity stable. */
  renderRow(row: { item: string }): ReactElement | null;
  ref?: Ref<FlatList<string>>;
}

const idOf = (id: string) => id;

/** A virtualised list of rows, in the page's column. It stands still while the user taps in it. */
export default function RecordList({ ids, renderRow, ...rest }: RecordListProps) {
  const { shown, hold } = useHold(ids);
  return (
    <ListHold value={hold}>
      <SwipedRows>
        <FlatList
          data={shown}
          renderItem={renderRow}
          keyExtractor={idOf}
          {...listProps}
          {...rest}
        />
      </SwipedRows>
    </ListHold>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 4, paddingBottom: 72 },
});

/** How every long list draws: about a screenful at first, and little beyond the window. */
export const listProps = {
  initialNumToRender: 12,
  maxToRenderPerBatch: 8,
  windowSize: SCREENS_DRAWN,
  // Android would detach a row that the keyboard covers, and close a sheet that the row has open.
  removeClippedSubviews: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: [columnStyle, styles.content],
} satisfies ListProps;
