import { createContext, useCallback, useEffect, useId, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import {
  holdList,
  releaseByKey,
  releaseList,
  useHeldList,
  type Hold,
} from '@/stores/shell/heldList';

/** How a row holds the list that it is in. */
export const ListHold = createContext<Hold | null>(null);

/** What a tap on a control means for the lists. Outside a row, the user has turned away from them. */
export const OnTap = createContext<() => void>(releaseList);

/**
 * What a list draws: its content, or what that was when the user began to tap in it. Rows read their
 * own records, so they show their new state in their old place.
 */
export function useHold<Content>(content: Content): { shown: Content; hold: Hold } {
  const list = useId();
  const held = useHeldList(({ held }) => (held?.list === list ? (held.content as Content) : null));
  const drawn = useRef(content);
  useLayoutEffect(() => void (drawn.current = content));

  useEffect(() => {
    if (!held || Platform.OS !== 'web') return;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    for (const type of ['keydown', 'keyup']) window.addEventListener(type, releaseByKey, options);
    return () => listening.abort();
  }, [held]);

  const hold = useCallback<Hold>((heights) => holdList(list, drawn.current, heights), [list]);
  return { shown: held ?? content, hold };
}
