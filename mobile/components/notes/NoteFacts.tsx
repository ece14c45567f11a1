import { checklistProgress } from '@gtd/core/notes/checklist';
import { findLinks } from '@gtd/core/notes/links';
import { memo } from 'react';
import Fact from '../Fact';
import { LINK_KINDS } from './linkKinds';

interface NoteFactsProps {
  title: string;
  notes: string;
  /** Another text that may hold a link, such as a location. */
  also?: string | null;
  /** What to say of notes that are no checklist. */
  plainNotes?: string;
}

/** What a row says of its record's words: how far its checklist is, and that it has a link. */
export default memo(function NoteFacts({ title, notes, also = null, plainNotes }: NoteFactsProps) {
  const progress = checklistProgress(notes);
  const [link] = findLinks([title, also, notes], 1);
  return (
    <>
      {progress ? <Fact icon="check-square-o" text={progress} /> : null}
      {link && <Fact icon={LINK_KINDS[link.kind].icon} text={LINK_KINDS[link.kind].name} />}
      {notes && plainNotes && !progress ? <Fact icon="align-left" text={plainNotes} /> : null}
    </>
  );
});
