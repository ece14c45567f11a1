import { captureTyped, type Taking } from '@gtd/core/capture/capture';
import { addActions } from '@gtd/core/capture/typedActions';
import { topOfInbox } from '@/stores/records/queries';
import { countOf } from '@/utils/format';
import { draftOf } from './drafts';

/** The capture field's text, which the Inbox and the capture sheet share. */
export const captureDraft = draftOf('captureDraft');

/** Puts the capture field's text into the Inbox as it was typed. */
export function submitCapture(taking: Taking = 'whole', count = 1): Promise<void> {
  return captureDraft.send({
    taking,
    add: (input, typed) => captureTyped(input, typed, topOfInbox()),
    message: taking === 'whole' ? undefined : `Added ${countOf(count, 'item')}`,
  });
}

/** Makes actions of the capture field's text, with all that it says, and skips the Inbox. */
export function submitAsActions(taking: Taking, count: number): Promise<void> {
  const message = count > 1 ? `Added ${countOf(count, 'action')}` : 'Added to Next Actions';
  return captureDraft.send({ taking, add: addActions, message });
}
