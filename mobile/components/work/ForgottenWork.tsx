import { countedEnd, type UnendedSession } from '@gtd/core/workSessions/sessions';
import { useState } from 'react';
import { useNow } from '@/hooks/shell/useToday';
import { useWorkTitle } from '@/hooks/greenDays/useWork';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Panel from '../Panel';
import Sheet from '../Sheet';
import SessionForm from './SessionForm';

const TITLE = 'When did you stop?';

/** Asks for the end of a session that ran for 12 hours. The question can be put off, but it stays. */
export default function ForgottenWork({ session, replacedAt }: UnendedSession) {
  const title = useWorkTitle(session);
  const now = useNow();
  const [asking, setAsking] = useState(true);
  const putOff = () => setAsking(false);

  return (
    <>
      <Banner flush icon="clock-o" text={`When did you stop working on “${title}”?`}>
        <Button look="plain" hue="amber" label="Set end time" onPress={() => setAsking(true)} />
      </Banner>
      {asking && (
        <Sheet label={TITLE} size="confirmation" onClose={putOff}>
          <Panel title={TITLE} onClose={putOff}>
            <AppText>
              The timer for “{title}” ran for over 12 hours. The work counts once you confirm when
              it ended.
            </AppText>
            <SessionForm
              session={session}
              likelyEnd={new Date(countedEnd(session, replacedAt ?? now)).toISOString()}
              saveLabel="Confirm end time"
              onDone={putOff}
            />
          </Panel>
        </Sheet>
      )}
    </>
  );
}
