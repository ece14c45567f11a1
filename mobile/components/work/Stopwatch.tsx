import { countedMs, type CurrentWork } from '@gtd/core/workSessions/sessions';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatStopwatch } from '@/utils/duration';
import AppText from '../AppText';

interface StopwatchProps {
  work: CurrentWork;
}

/** The time worked. It is read from the session's start, so sleep and restarts lose none of it. */
export default function Stopwatch({ work: { session, state, earlierMs } }: StopwatchProps) {
  const [now, setNow] = useState(() => new Date().toISOString());
  const elapsed = earlierMs + countedMs(session, now);

  useEffect(() => {
    if (state !== 'running') return;
    const timer = setTimeout(() => setNow(new Date().toISOString()), 1000 - (elapsed % 1000));
    return () => clearTimeout(timer);
  }, [state, elapsed, now]);

  return (
    <AppText
      role="timer"
      variant="label"
      color={state === 'running' ? 'accentText' : 'secondary'}
      style={styles.digits}
    >
      {state === 'paused' && 'Paused after '}
      {formatStopwatch(elapsed)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
