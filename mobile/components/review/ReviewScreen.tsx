import { useReviewStep } from '@/stores/lists/review';
import ReviewChecklist from './ReviewChecklist';
import ReviewStepPage from './ReviewStepPage';
import { REVIEW_STEPS } from './steps';

/** The weekly review: its checklist, or the step that it was left at. */
export default function ReviewScreen() {
  const number = useReviewStep();
  const step = REVIEW_STEPS[number - 1];
  return step ? <ReviewStepPage step={step} number={number} /> : <ReviewChecklist />;
}
