import { useCallback, useRef, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';
import { releaseList } from '@/stores/shell/heldList';
import { SCREENS_DRAWN, SIZES } from '@/utils/theme';
import { useDropAtEdge, type DragValues } from './useDropAtEdge';

type ListProps = DraggableFlatListProps<string>;

/** A phone starts to scroll after 8 to 10, and a tap on a header's button strays by less than this. */
const DRAG_STARTS_AFTER = 4;
/** From a row's handle to the edge of the page's column. */
const HANDLE_INSET = 21;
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
 * The list turns scrolling off only after a render, which a quick finger outruns. So its
 * drag gesture is confined to the strip that holds the handles, where it starts ahead of the scroll.
 */
function handleStrip(listWidth: number) {
  const margin = Math.max(0, listWidth - SIZES.column) / 2;
  return { right: -(margin + HANDLE_INSET), width: SIZES.touch };
}

/**
 * The props that make a DraggableFlatList of distinct texts behave. `hold` keeps
 * the lines as they are. `drop` saves a move, and says whether the line now stands exactly where it
 * was let go.
 */
export function useDragList(
  lines: string[],
  hold: () => void,
  drop: (from: number, to: number) => boolean,
) {
  const [values, setValues] = useState<DragValues | null>(null);
  const [width, setWidth] = useState(0);
  const [screensScrolled, setScreensScrolled] = useState(0);
  const grabbedAt = useRef<number>(null);
  const [remounts, setRemounts] = useState<ReadonlyMap<string, number>>(new Map());
  const paused = useRef<ReturnType<typeof pauseAutoScroll>>(null);
  useDropAtEdge(values);

  function resume(contentHeight?: number) {
    paused.current?.(contentHeight);
    paused.current = null;
  }

  function onDragBegin() {
    // The list gives up its drag when its lines change.
    hold();
    grabbedAt.current = values?.scrollOffset.value ?? 0;
    paused.current ??= values && pauseAutoScroll(values);
    setTimeout(() => resume(), PAUSE_MS);
  }

  function onScrollOffsetChange(offset: number) {
    const height = values?.containerSize.value ?? 0;
    if (grabbedAt.current === null || height <= 0) return;
    setScreensScrolled(Math.ceil(Math.abs(offset - grabbedAt.current) / height));
  }

  const onDragEnd: ListProps['onDragEnd'] = ({ from, to }) => {
    // The list lets go of its row late, or never if nothing moved, and would drop it again.
    values?.activeIndexAnim.set(-1);
    values?.touchTranslate.set(0);
    grabbedAt.current = null;
    setScreensScrolled(0);
    const inPlace = from < 0 || to < 0 || from === to || drop(from, to);
    releaseList();
    if (inPlace) return;

    // A phone keeps rows where the drag pushed them until they are laid out anew.
    const passed = lines.slice(Math.min(from, to), Math.max(from, to) + 1);
    const counted = passed.map((line) => [line, (remounts.get(line) ?? 0) + 1] as const);
    setRemounts(new Map([...remounts, ...counted]));
  };

  const props = {
    onContainerLayout: ({ layout }) => setWidth(layout.width),
    onScrollOffsetChange,
    // The dragged row must stay drawn: it holds the pointer, and its release would be lost with it.
    windowSize: SCREENS_DRAWN + 2 * screensScrolled,
    onContentSizeChange: (_width, height) => resume(height),
    data: lines,
    keyExtractor: (line) => `${line}#${remounts.get(line) ?? 0}`,
    onDragBegin,
    onDragEnd,
    dragItemOverflow: true,
    onAnimValInit: (given) => setValues((known) => known ?? given),
    activationDistance: DRAG_STARTS_AFTER,
    dragHitSlop: handleStrip(width),
    animationConfig: QUICK_SPRING,
  } satisfies Partial<ListProps>;

  /** A busy phone may hear of a grab after the finger has lifted, and nothing would end that drag. */
  const isTouching = useCallback(() => values?.panGestureState.value !== State.END, [values]);

  return { props, isTouching };
}
