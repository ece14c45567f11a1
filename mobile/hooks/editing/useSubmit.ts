import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { finishValues, hasUnfinishedValues } from '@/stores/editing/typedValue';
import { showToast } from '@/stores/shell/toasts';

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

  async function finishFirst() {
    const refused = await finishValues();
    // The field may have scrolled out of view.
    if (refused) showToast('note', { message: `Check the field “${refused}” first.` });
    else setTurn(turn + 1);
  }

  return () => void (hasUnfinishedValues() ? finishFirst() : submit());
}
