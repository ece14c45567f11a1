import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';
import { enterArea } from '@/services/platform/focus';

/** A ref for a view that takes the focus at each new `visit`, since what had it may be gone. */
export function useVisit(visit: { byKey?: boolean } | null, onVisited?: () => void) {
  const area = useRef<View>(null);
  const done = useEffectEvent(() => onVisited?.());
  useLayoutEffect(() => {
    if (!visit) return;
    enterArea(area.current, visit.byKey);
    done();
  }, [visit]);
  return area;
}
