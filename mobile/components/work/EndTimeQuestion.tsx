import type { WorkSession } from '@gtd/core/records/types';
import { useNow } from '@/hooks/shell/useToday';
import { useWorkTitle } from '@/hooks/greenDays/useWork';
import AppText from '../AppText';
import Panel from '../Panel';
import Sheet from '../Sheet';
import SessionForm from './SessionForm';

interface EndTimeQuestionProps {
  session: WorkSession;
  onClose(): void;
}

const TITLE = 'When did you stop?';

/** Asks for the end of a session that has run for 12 hours. */
export default function EndTimeQuestion({ session, onClose }: EndTimeQuestionProps) {
  const title = useWorkTitle(session);
  return (
    <Sheet label={TITLE} size="confirmation" onClose={onClose}>
      <Panel title={TITLE} onClose={onClose}>
        <AppText>
          “{title}” has been running for over 12 hours. Confirm when the work ended.
        </AppText>
        <SessionForm
          session={session}
          until={useNow()}
          saveLabel="Confirm end time"
          onDone={onClose}
        />
      </Panel>
    </Sheet>
  );
}
