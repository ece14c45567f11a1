import type { CountedSpan } from '@gtd/core/greenDays/GreenLedger';
import { MINUTE_MS } from '@gtd/core/time/units';
import { wallClock } from '@gtd/core/time/zone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkTitle } from '@/hooks/greenDays/useWork';
import { formatMinutes } from '@/utils/duration';
import { formatter, formatTime } from '@/utils/format';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import NoticeMark from '../notices/NoticeMark';
import Tappable from '../Tappable';
import SessionForm from './SessionForm';

interface SessionRowProps {
  span: CountedSpan;
  /** The zone in which the session began. */
  zone: string;
}

const withSeconds = formatter({ hour: 'numeric', minute: '2-digit', second: '2-digit' });

/** "9:00 – 10:00 · 1 h", with seconds only where the minutes would look wrong without them. */
function describeSpan({ start, end, minutes, overlaps, running }: CountedSpan, zone: string) {
  const onClocks = Math.floor(end / MINUTE_MS) - Math.floor(start / MINUTE_MS);
  function clock(instant: number) {
    const at = new Date(instant).toISOString();
    if (running || overlaps || onClocks === minutes) return formatTime(at, zone);
    const { date, time } = wallClock(at, zone);
    return withSeconds(date, time + at.slice(16, 19));
  }
  const length = formatMinutes(minutes) + (running ? ' so far' : '');
  return `${clock(start)} – ${clock(end)} · ${length}${overlaps ? ', not counting the overlap' : ''}`;
}

/** A day's part of a work session. Pressing it opens the session's times. */
export default function SessionRow({ span, zone }: SessionRowProps) {
  const { session, running } = span;
  const [editing, setEditing] = useState(false);
  const title = useWorkTitle(session);
  const times = describeSpan(span, zone);
  const likelyEnd = running ? null : new Date(span.sessionEnd).toISOString();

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
          likelyEnd={likelyEnd}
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
