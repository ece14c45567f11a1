import { use, useCallback, useState } from 'react';
import type { PointerEvent } from 'react-native';
import { ListHold } from '@/hooks/lists/useHold';
import { releaseList } from '@/stores/shell/heldList';
import RecordList from '../RecordList';
import { describeMove, type DragListProps } from './dragging';
import { followDrag } from './followDrag';

interface DragLineProps extends Pick<DragListProps, 'renderLine' | 'onDrop'> {
  line: string;
  list: DragListProps['ref'];
}

function DragLine({ line, list, renderLine, onDrop }: DragLineProps) {
  const hold = use(ListHold);
  const [lifted, setLifted] = useState(false);

  async function drag(press: PointerEvent) {
    // The list's own lines, since it may be held at older ones.
    const lines = Array.from(list.current?.props.data ?? []);
    hold?.();
    setLifted(true);
    const from = lines.indexOf(line);
    const to = await followDrag(press.nativeEvent);
    if (to !== null && to !== from) onDrop(...describeMove(lines, from, to));
    setLifted(false);
    releaseList();
  }

  return renderLine(line, { lifted, onGrab: (press) => void (press && !lifted && drag(press)) });
}

/**
 * A plain list until a row is grabbed. The phone's list animates every row, which in a browser
 * doubles the time that a screen takes to show.
 */
export default function DragList(props: DragListProps) {
  const { lines, renderLine, onDrop, ref, ...rest } = props;
  const renderRow = useCallback(
    ({ item }: { item: string }) => (
      <DragLine line={item} list={ref} renderLine={renderLine} onDrop={onDrop} />
    ),
    [ref, renderLine, onDrop],
  );
  return <RecordList {...rest} ref={ref} ids={lines} renderRow={renderRow} />;
}
