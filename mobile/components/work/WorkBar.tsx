import { pauseWork, startWork, stopWork } from '@gtd/core/workSessions/edits';
import { needsEndTime, type CurrentWork } from '@gtd/core/workSessions/sessions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useRecord } from '@/hooks/records/useRecords';
import { useNow } from '@/hooks/shell/useToday';
import { useWork, useWorkTitle } from '@/hooks/greenDays/useWork';
import { openDetail } from '@/stores/shell/detail';
import { act } from '@/stores/editing/edits';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import { columnStyle } from '../Screen';
import Tappable from '../Tappable';
import EndTimeQuestion from './EndTimeQuestion';
import Stopwatch from './Stopwatch';

/** The running or paused work, on every screen and every device. */
export default function WorkBar() {
  const work = useWork();
  return work ? <Bar work={work} /> : null;
}

function Bar({ work }: { work: CurrentWork }) {
  const { session, state } = work;
  const colors = useColors();
  const title = useWorkTitle(session);
  const item = useRecord('item', session.itemId);
  const forgotten = needsEndTime(session, useNow());
  const [putOffId, setPutOffId] = useState<string | null>(null);
  const running = state === 'running';
  const control = { backgroundColor: colors.accentTint };

  return (
    <View
      role="region"
      aria-label="Work session"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={[columnStyle, styles.line]}>
        <View
          style={[styles.edge, { backgroundColor: running ? colors.accent : colors.outline }]}
        />
        <Tappable onPress={() => item && openDetail('item', item.id)} style={styles.words}>
          <AppText variant="row" numberOfLines={1}>
            {title}
          </AppText>
          <Stopwatch key={session.id + state} work={work} />
        </Tappable>
        {forgotten ? (
          <Button hue="amber" label="Set end time" onPress={() => setPutOffId(null)} />
        ) : (
          <>
            <IconButton
              icon={running ? 'pause' : 'play'}
              label={running ? 'Pause' : 'Resume'}
              size={16}
              color="accentText"
              style={control}
              onPress={() =>
                void act(running ? pauseWork : (input) => startWork(input, session.itemId))
              }
            />
            <IconButton
              icon="stop"
              label="Stop"
              size={16}
              color="accentText"
              style={control}
              onPress={() => void act(stopWork)}
            />
          </>
        )}
      </View>
      {forgotten && putOffId !== session.id && (
        <EndTimeQuestion session={session} onClose={() => setPutOffId(session.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  edge: { width: 4, height: 36, borderRadius: 2 },
  words: { flex: 1, minHeight: SIZES.touch, justifyContent: 'center' },
});
