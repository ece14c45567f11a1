import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OnTap } from '@/hooks/lists/useHold';
import { useColors } from '@/hooks/shell/useColors';
import { releaseAfterPause } from '@/stores/shell/heldList';
import type { KeyBindings } from '@/utils/keys';
import AppText from './AppText';
import HoldingRow from './HoldingRow';
import Box from './light/Box';
import type { SwipeOffer } from './swipe/rowSwipe';
import { ignoreRelease } from './swipe/SwipedRows';
import SwipeLine from './swipe/SwipeLine';
import Tappable from './Tappable';

interface ListRowProps {
  id: string;
  title: string;
  onPress(): void;
  /** Asked when a swipe begins on the row. */
  swipe?(): SwipeOffer;
  /** For a row that can be swiped: opens its menu, on a long press or a right click. */
  onMenu?(): void;
  /** A line of small facts under the title. */
  meta?: ReactNode;
  /** A checkbox or a time column. */
  leading?: ReactNode;
  /** Buttons or a drag handle. */
  trailing?: ReactNode;
  /** A control under the row's text, such as a conflict notice. */
  below?: ReactNode;
  /** The colour of the left edge. */
  edge?: string;
  selected?: boolean;
  finished?: boolean;
  /** Keys that act while the row has the focus. */
  keys?: KeyBindings;
}

/** A row of any list. On the web its main button carries `data-row`, by which keys move the focus. */
export default function ListRow(props: ListRowProps) {
  const { id, title, onPress, meta, leading, trailing, below, edge, selected, finished } = props;
  const { swipe, onMenu } = props;
  const colors = useColors();
  const border = selected ? colors.accent : colors.border;

  function longPress() {
    ignoreRelease();
    onMenu?.();
  }

  return (
    <HoldingRow
      dataSet={{ card: '' }}
      style={[
        styles.card,
        { backgroundColor: selected ? colors.accentTint : colors.surface, borderColor: border },
      ]}
    >
      {edge ? <Box style={[styles.edge, { backgroundColor: edge }]} /> : null}
      <SwipeLine offer={swipe} onMenu={onMenu} style={styles.line}>
        {leading}
        {/* Opening a row holds nothing: a pane may be about to change its width. */}
        <OnTap value={releaseAfterPause}>
          <Tappable
            onPress={onPress}
            onLongPress={onMenu && longPress}
            keys={props.keys}
            dataSet={{ row: id }}
            style={[styles.main, !leading && styles.unled]}
          >
            <AppText
              variant="row"
              color={finished ? 'secondary' : 'text'}
              numberOfLines={2}
              style={finished && styles.finished}
            >
              {title}
            </AppText>
            {meta ? <Box style={styles.meta}>{meta}</Box> : null}
          </Tappable>
        </OnTap>
        {trailing}
      </SwipeLine>
      {below}
    </HoldingRow>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8, borderRadius: 8, borderWidth: 1, overflow: 'hidden' },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  main: {
    flex: 1,
    minHeight: 54,
    paddingVertical: 8,
    paddingHorizontal: 4,
    justifyContent: 'center',
    gap: 2,
    borderRadius: 8,
  },
  unled: { paddingLeft: 10 },
  meta: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
  finished: { textDecorationLine: 'line-through' },
});
