import { suggestedTiming, type AppointmentDraft } from '@gtd/core/appointments/appointments';
import { ruleInput } from '@/stores/editing/edits';
import { fromJson, getLocalValue, setLocalValue } from '@/stores/shell/localValues';

const KEY = 'newAppointment:1';

/** The new appointment that was being typed when its sheet closed, or else a blank one. */
export function openDraft(): AppointmentDraft {
  const kept = fromJson<AppointmentDraft>(getLocalValue(KEY));
  if (kept) return kept;
  const { user, now } = ruleInput();
  return { title: '', notes: '', ...suggestedTiming(user, now) };
}

/** Keeps a draft that holds any typed text, also over a restart. */
export function keepDraft(draft: AppointmentDraft): void {
  setLocalValue(KEY, draft.title || draft.notes || draft.location ? JSON.stringify(draft) : '');
}

/** Forgets the draft, once it is saved or discarded. */
export const dropDraft = () => setLocalValue(KEY, '');
