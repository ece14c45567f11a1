import type { WorkSession } from '@gtd/core/records/types';
import { correctSession, deleteSession } from '@gtd/core/workSessions/edits';
import type { SessionTimes } from '@gtd/core/workSessions/edits';
import { act, commit } from '@/stores/editing/edits';
import TimesForm from './TimesForm';

interface SessionFormProps {
  session: WorkSession;
  /** The end to suggest for a session that has none and is no longer running. */
  likelyEnd: string | null;
  saveLabel: string;
  onDone(): void;
}

/** A session's start and end, to correct or confirm, and the way to delete it. */
export default function SessionForm({ session, likelyEnd, saveLabel, onDone }: SessionFormProps) {
  const { id, startedAt } = session;
  const endedAt = session.endedAt ?? likelyEnd;

  const save = (changed: Partial<SessionTimes>) =>
    commit((input) => correctSession(input, id, { endedAt, ...changed }), {
      undo: 'Work session saved',
    });
  const remove = () =>
    void act((input) => deleteSession(input, id), { undo: 'Work session deleted' });

  return (
    <TimesForm
      times={{ startedAt, endedAt }}
      saveLabel={saveLabel}
      save={save}
      wayOut={{ label: 'Delete session', hue: 'red', run: remove }}
      onSaved={onDone}
    />
  );
}
