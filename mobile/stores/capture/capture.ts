import { captureItem, captureList } from '@gtd/core/capture/capture';
import { create } from 'zustand';
import { countOf } from '@/utils/format';
import { currentUserId } from '@/stores/account/account';
import { commit, saveErrorText } from '@/stores/editing/edits';
import { getLocalValue, setLocalValue, useLocalValue } from '@/stores/shell/localValues';
import { topOfInbox } from '@/stores/records/queries';

const DRAFT = 'captureDraft';

interface CaptureState {
  /** The field's text while it differs from the stored draft, which also holds `unsaved`. */
  typed: string | null;
  error: string | null;
}

/** The capture field's state, which the Inbox and the capture sheet share. */
export const useCapture = create<CaptureState>(() => ({ typed: null, error: null }));

/** Texts that have left the field but are not on disk, so that being killed now loses none. */
const unsaved = new Set<{ text: string }>();
let savesUnderWay = 0;

/** What the capture field shows. */
export function useCaptureText(): string {
  const draft = useLocalValue(DRAFT);
  return useCapture(({ typed }) => typed) ?? draft;
}

const captureText = () => useCapture.getState().typed ?? getLocalValue(DRAFT);

const withUnsaved = (text: string) =>
  [...[...unsaved].map((entry) => entry.text), text].filter(Boolean).join('\n');

function show(text: string) {
  setLocalValue(DRAFT, withUnsaved(text));
  useCapture.setState({ typed: unsaved.size > 0 ? text : null });
}

/** Takes the field's new text, and stores it as the draft. */
export function typeCapture(text: string): void {
  clearCaptureError();
  show(text);
}

/** Saves the field's text as one item, or as `entries` items. The field is free again at once. */
export async function submitCapture(entries = 1): Promise<void> {
  const userId = currentUserId();
  const entry = { text: captureText() };
  unsaved.add(entry);
  savesUnderWay++;
  typeCapture('');
  try {
    await (entries > 1
      ? commit((input) => captureList(input, entry.text, topOfInbox()), {
          undo: `Added ${countOf(entries, 'item')}`,
          onUndo: () => show([entry.text, captureText()].filter(Boolean).join('\n')),
        })
      : commit((input) => captureItem(input, entry.text, topOfInbox())));
    unsaved.delete(entry);
  } catch (error) {
    useCapture.setState({ error: saveErrorText(error) });
  }

  if (currentUserId() !== userId) {
    // Another tab has changed the account. The text stays in the stored draft of its own.
    savesUnderWay--;
    unsaved.delete(entry);
    return useCapture.setState({ typed: null, error: null });
  }

  // What is still unsaved after the last save has failed, and comes back in the order typed.
  const text = --savesUnderWay === 0 ? withUnsaved(captureText()) : captureText();
  if (savesUnderWay === 0) unsaved.clear();
  show(text);
}

export const clearCaptureError = () => useCapture.setState({ error: null });
