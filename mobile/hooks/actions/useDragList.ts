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

/**
 * In a drag's first frame the list counts all scrolling since the last drag as movement, takes the
 * row to be at an edge, and jumps. Sizes that say there is nothing left to scroll hold it still,
 * until the returned function puts the real ones back.
 */
function pauseAutoScroll({ containerSize, scrollViewSize }: DragValues) {
  const real = { container: containerSize.value, content: scrollViewSize.value };
  containerSize.value = -1e9;
  scrollViewSize.value = -2e9;
  return (content = real.content) => {
    containerSize.value = real.container;
    scrollViewSize.value = content;
  };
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
  const measuring = useRowMeasuring(list);
  const paused = useRef<ReturnType<typeof pauseAutoScroll>>(null);

  function resume(contentHeight?: number) {
    paused.current?.(contentHeight);
    paused.current = null;
  }

  function onDragBegin() {
    paused.current ??= values.current && pauseAutoScroll(values.current);
    setTimeout(() => resume(), PAUSE_MS);
  }

  function onContentSizeChange(width: number, height: number) {
    resume(height);
    measuring.onContentSizeChange?.(width, height);
  }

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
    ...measuring,
    onContentSizeChange,
    data: lines,
    keyExtractor: (line) => `${line}#${remounts.get(line) ?? 0}`,
    onDragBegin,
    onDragEnd,
    dragItemOverflow: true,
    onAnimValInit: (given) => void (values.current = given),
    activationDistance: DRAG_STARTS_AFTER,
    animationConfig: QUICK_SPRING,
  } satisfies Partial<ListProps>;
}
