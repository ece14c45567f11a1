import type { WorkSpan } from '@gtd/core/greenDays/GreenLedger';
import { MINUTE_MS } from '@gtd/core/time/units';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkTitle } from '@/hooks/greenDays/useWork';
import { formatMinutes } from '@/utils/duration';
import { formatTime } from '@/utils/format';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import NoticeMark from '../notices/NoticeMark';
import Tappable from '../Tappable';
import SessionForm from './SessionForm';

interface SessionRowProps {
  span: WorkSpan;
  zone: string;
}

/** A day's part of a work session. Pressing it opens the session's times. */
export default function SessionRow({ span, zone }: SessionRowProps) {
  const { session, start, end, until, running } = span;
  const [editing, setEditing] = useState(false);
  const title = useWorkTitle(session);
  const clock = (instant: number) => formatTime(new Date(instant).toISOString(), zone);
  const length = formatMinutes(Math.floor((end - start) / MINUTE_MS));
  const times = `${clock(start)} – ${clock(end)} · ${length}${running ? ' so far' : ''}`;

  return (
    <>
      <Tappable
        aria-label={`Edit work session: ${title}, ${times}`}
        aria-expanded={editing}
        onPress={() => setEditing(!editing)}
        style={styles.row}
      >
        <Icon name="clock-o" size={16} color="accentText" />
        <View style={styles.words}>
          <AppText variant="small" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {times}
          </AppText>
        </View>
        <Icon name={editing ? 'chevron-up' : 'pencil'} size={14} />
      </Tappable>
      <NoticeMark entity="workSession" id={session.id} />
      {editing && (
        <SessionForm
          session={session}
          until={until}
          saveLabel="Save"
          onDone={() => setEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touch, marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
