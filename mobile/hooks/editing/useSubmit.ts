import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { finishValues, hasUnfinishedValues } from '@/stores/editing/typedValue';

/**
 * A form's Save or Done. It first finishes the dates, numbers and names that are being typed, and
 * runs `submit` once the form has been drawn with them. If one is refused, it does not run.
 */
export function useSubmit(submit: () => unknown): () => void {
  const [turn, setTurn] = useState(0);
  const submitNow = useEffectEvent(submit);
  useLayoutEffect(() => {
    if (turn > 0) submitNow();
  }, [turn]);

  return () => {
    if (!hasUnfinishedValues()) submit();
    else void finishValues().then((saved) => saved && setTurn(turn + 1));
  };
}
