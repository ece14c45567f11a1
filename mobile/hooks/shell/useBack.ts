import { useEffect, useEffectEvent } from 'react';
import { catchBack } from '@/services/platform/backButton';

/** Has the browser's or Android's Back run this while the component is mounted. Null leaves it to the router. */
export function useBack(onBack: (() => void) | null): void {
  const caught = onBack !== null;
  const run = useEffectEvent(() => onBack?.());
  useEffect(() => catchBack(caught ? () => run() : null), [caught]);
}
