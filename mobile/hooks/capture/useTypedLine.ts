import { titleAndNotes } from '@gtd/core/capture/capture';
import { suggestNames } from '@gtd/core/capture/line/names';
import { readLine } from '@gtd/core/capture/line/readLine';
import { listEntries } from '@gtd/core/capture/lines';
import { LIMITS } from '@gtd/core/limits';
import { useMemo, useState } from 'react';
import { useList, useUser } from '@/hooks/records/useRecords';
import { useAccount } from '@/stores/account/account';
import { useDraft, type Draft } from '@/stores/capture/drafts';
import { CONTEXTS, UNFINISHED_PROJECTS } from '@/stores/records/queries';
import { useClock } from '@/stores/shell/clock';

/** Where an edit ended. Phones report the caret late and out of step with the text, so it is not asked. */
function caretAfter(before: string, after: string): number {
  if (after.startsWith(before) || before.startsWith(after)) return after.length;
  let kept = 0;
  while (
    kept < Math.min(before.length, after.length) &&
    before.at(-1 - kept) === after.at(-1 - kept)
  )
    kept++;
  return after.length - kept;
}

/** A draft as it is understood: a list of entries, or else one line, with names to suggest. */
export function useTypedLine(draft: Draft) {
  const { text, error, plainWords } = useDraft(draft);
  const { records } = useAccount().engine;
  const user = useUser();
  const now = useClock((clock) => (text ? clock.now : ''));
  const [edit, setEdit] = useState({ text: '', caret: 0, highlighted: -1 });
  // A name that is made or changed meanwhile has the line read again.
  useList(CONTEXTS);
  useList(UNFINISHED_PROJECTS);

  const entries = useMemo(() => listEntries(text), [text]);
  const isLine = entries.length === 1;
  const isTyping = isLine && edit.text === text && text.length <= LIMITS.title;
  const suggestions = isTyping ? suggestNames(records, text, edit.caret) : [];

  return {
    text,
    error,
    entries,
    reading: isLine
      ? readLine({ records, user, now }, titleAndNotes(text).title, plainWords)
      : null,
    suggestions,
    /** The suggestion that the arrow keys have reached. */
    highlighted: suggestions[edit.highlighted],
    type(next: string) {
      setEdit({ text: next, caret: caretAfter(text, next), highlighted: -1 });
      draft.type(next);
    },
    /** Steps through the suggestions, and past the last back to none. */
    highlight(step: 1 | -1) {
      const places = suggestions.length + 1;
      setEdit({ ...edit, highlighted: ((edit.highlighted + 1 + step + places) % places) - 1 });
    },
  };
}
