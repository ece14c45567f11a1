import { useRef, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useRowMeasuring } from './useRowMeasuring';

type ListProps = DraggableFlatListProps<string>;
type DragValues = Parameters<NonNullable<ListProps['onAnimValInit']>>[0];

const IN_BROWSER = Platform.OS === 'web';

/** On a phone this must exceed the distance at which the list starts to scroll, or it never would. */
const DRAG_STARTS_AFTER = IN_BROWSER ? 1 : 14;
const QUICK_SPRING = { mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 1e-4 };

const PAUSE_MS = 80;
const SCROLLED_OUT = { containerSize: -1e9, scrollViewSize: -2e9 } as const;

/**
 * In a drag's first frame the list counts all scrolling since the last drag as movement, takes the
 * row to be at an edge, and jumps. Sizes that say there is nothing left to scroll hold it still.
 */
function pauseAutoScroll(values: DragValues) {
  for (const name of ['containerSize', 'scrollViewSize'] as const) {
    const size = values[name];
    const real = size.value;
    if (real < 0) return;
    size.value = SCROLLED_OUT[name];
    setTimeout(() => size.value < 0 && (size.value = real), PAUSE_MS);
  }
}

/**
 * The props that make a DraggableFlatList of distinct texts behave on every platform. `drop` saves
 * a move, and says whether the line now stands exactly where it was let go.
 */
export function useDragList(
  list: RefObject<FlatList<string> | null>,
  lines: string[],
  drop: (from: number, to: number) => boolean,
) {
  const values = useRef<DragValues>(null);
  const [remounts, setRemounts] = useState<ReadonlyMap<string, number>>(new Map());

  const onDragEnd: ListProps['onDragEnd'] = ({ from, to }) => {
    // The list lets go of its row late, or never if nothing moved, and would drop it again.
    if (values.current) {
      values.current.activeIndexAnim.value = -1;
      values.current.touchTranslate.value = 0;
    }
    if (from < 0 || to < 0 || from === to || drop(from, to) || IN_BROWSER) return;

    // A phone keeps rows where the drag pushed them until they are laid out anew.
    const passed = lines.slice(Math.min(from, to), Math.max(from, to) + 1);
    const counted = passed.map((line) => [line, (remounts.get(line) ?? 0) + 1] as const);
    setRemounts(new Map([...remounts, ...counted]));
  };

  return {
    ...useRowMeasuring(list),
    data: lines,
    keyExtractor: (line) => `${line}#${remounts.get(line) ?? 0}`,
    onDragBegin: () => values.current && pauseAutoScroll(values.current),
    onDragEnd,
    dragItemOverflow: true,
    onAnimValInit: (given) => void (values.current = given),
    activationDistance: DRAG_STARTS_AFTER,
    animationConfig: QUICK_SPRING,
  } satisfies Partial<ListProps>;
}
