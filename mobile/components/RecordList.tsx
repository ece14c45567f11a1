import { StyleSheet } from 'react-native';
import { ListHold, useHold } from '@/hooks/lists/useHold';
import VirtualList, { type VirtualListProps } from './light/VirtualList';
import { columnStyle } from './Screen';
import SwipedRows from './swipe/SwipedRows';

interface RecordListProps extends Omit<VirtualListProps, 'data' | 'renderItem'> {
  ids: readonly string[];
  /** Draws a memoised row that reads its own record, even a deleted one. Keep its identity stable. */
  renderRow: VirtualListProps['renderItem'];
}

/** A virtualised list of rows, in the page's column. It stands still while the user taps in it. */
export default function RecordList({ ids, renderRow, ...rest }: RecordListProps) {
  const { shown, hold } = useHold(ids);
  return (
    <ListHold value={hold}>
      <SwipedRows>
        <VirtualList
          data={shown}
          renderItem={renderRow}
          contentContainerStyle={listStyle}
          {...rest}
        />
      </SwipedRows>
    </ListHold>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 4, paddingBottom: 72 },
});

/** How a list's content lies in its page. */
export const listStyle = [columnStyle, styles.content];
