import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ListHandle } from '../light/VirtualList';

const RETRY_MS = 60;

/**
 * Brings the last matching line of a virtualised list into view, once `lines` change after `expect`
 * was called. Give the list the returned `onScrollToIndexFailed`.
 */
export function useShowLast(
  list: RefObject<ListHandle | null>,
  lines: readonly string[],
  matches: (line: string) => boolean,
) {
  const expected = useRef(false);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);

  function show() {
    clearTimeout(retry.current);
    // The list's own lines, since it may be held at older ones.
    const index = Array.from(list.current?.props.data ?? []).findLastIndex(matches);
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  }

  const onNewLines = useEffectEvent(() => {
    if (expected.current) show();
    expected.current = false;
  });
  useEffect(() => onNewLines(), [lines]);
  useEffect(() => () => clearTimeout(retry.current), []);

  return {
    expect: () => void (expected.current = true),
    // On a phone a line has no place until it is drawn, and the list draws on only as it is scrolled.
    onScrollToIndexFailed() {
      list.current?.scrollToEnd({ animated: false });
      retry.current = setTimeout(show, RETRY_MS);
    },
  };
}
