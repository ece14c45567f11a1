import { linesOf } from '@gtd/core/capture/lines';
import { isInInbox } from '@gtd/core/capture/inbox';
import { editedLine, propose, type ProcessForm } from '@gtd/core/process/proposal';
import { whole } from '@gtd/core/records/reader';
import type { Item } from '@gtd/core/records/types';
import { useState } from 'react';
import { useItemWords } from '@/hooks/editing/useItemWords';
import { useList, useUser } from '@/hooks/records/useRecords';
import { useAccount } from '@/stores/account/account';
import { CONTEXTS, UNFINISHED_PROJECTS } from '@/stores/records/queries';

/** A title while it is being edited, and the words that follow it in the item's own. */
interface Editing {
  text: string;
  takenOut: string;
}

/**
 * What Process shows for an item, and the fields for its words. The title's field leaves out the
 * phrases that were understood, while the item keeps them until it is saved.
 */
export function useProposal(item: Item, form: ProcessForm) {
  const { records } = useAccount().engine;
  const [now] = useState(() => new Date().toISOString());
  const reader = { records, user: useUser(), now };
  // A name in the line is understood as soon as something has it.
  useList(CONTEXTS);
  useList(UNFINISHED_PROJECTS);
  const proposal = propose(reader, item, form);

  const { title, notes, saveWords } = useItemWords(item.id);
  const [editing, setEditing] = useState<Editing | null>(null);
  const saved = () => whole<'item'>(records.get('item', item.id)) ?? item;
  // A title that was refused, or that is no longer the Inbox's, shows whole.
  const isWhole = (title.error && title.value.trim()) || item.deleted || !isInInbox(item);

  function type(text: string) {
    const takenOut = editing?.takenOut ?? (isWhole ? '' : proposal.takenOut);
    setEditing({ text, takenOut });
    title.onChangeText(
      text.trim() && takenOut ? `${text} ${takenOut}` : text,
      (_, line, basedOn) => {
        const fields = editedLine(reader, saved(), linesOf(line).join(' '), takenOut);
        return [{ op: 'update', entity: 'item', id: item.id, fields, basedOn }];
      },
    );
  }

  function leave() {
    title.onBlur();
    setEditing(null);
  }

  return {
    proposal,
    title: {
      value: editing?.text ?? (isWhole || title.error ? title.value : proposal.reading.title),
      error: title.error,
      onChangeText: type,
      onBlur: leave,
    },
    notes,
    saveWords,
    /** What Save does, with the words that `saveWords` has just saved. */
    outcomeNow: () => propose(reader, saved(), form).outcome,
  };
}
