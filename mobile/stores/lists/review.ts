import { finishReview } from '@gtd/core/review/review';
import { closeAllDetails } from '@/stores/shell/detail';
import { act } from '@/stores/editing/edits';
import { setLocalValue, useLocalValue } from '@/stores/shell/localValues';
import { showToast } from '@/stores/shell/toasts';

const KEY = 'reviewStep';

/** The step that the review is at on this device, from 1; 0 while none is under way. */
export const useReviewStep = () => Number(useLocalValue(KEY));

/** Moves to a step, or to the checklist with 0. A detail left open belongs to the step before. */
export function goToStep(step: number): void {
  closeAllDetails();
  setLocalValue(KEY, step > 0 ? String(step) : '');
}

/** Stamps the review as done, and ends it. */
export async function completeReview(): Promise<void> {
  if (!(await act(finishReview))) return;
  goToStep(0);
  showToast('note', { message: 'Review finished' });
}
