import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native-gesture-handler';
import type { MeasuringProps } from './useRowMeasuring';

const SETTLED_MS = 80;
const UNSEEN_WIDTH = '0.05px';

/** Props that keep a draggable list's idea of where its rows are true. */
export function useRowMeasuring(list: RefObject<FlatList<string> | null>): MeasuringProps {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const height = useRef(0);
  useEffect(() => () => clearTimeout(timer.current), []);
  const content = () => list.current?.getScrollableNode().firstElementChild;

  // A browser reports a row's new size but not its new place, so every row is resized by a hair.
  function measureAgain() {
    const element: HTMLElement | undefined = content();
    if (!element) return;
    const padded = `calc(${getComputedStyle(element).paddingRight} + ${UNSEEN_WIDTH})`;
    element.style.paddingRight = element.style.paddingRight ? '' : padded;
  }

  return {
    // The container's top, which the list would measure from, moves against the rows as they scroll.
    onContainerLayout: ({ containerRef }) => void (containerRef.current = content()),
    onContentSizeChange(_width, newHeight) {
      if (newHeight === height.current) return;
      height.current = newHeight;
      clearTimeout(timer.current);
      timer.current = setTimeout(measureAgain, SETTLED_MS);
    },
  };
}
