import { pauseWork, startWork, stopWork } from '@gtd/core/workSessions/edits';
import { type CurrentWork } from '@gtd/core/workSessions/sessions';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useRecord } from '@/hooks/records/useRecords';
import { useForgottenSession, useWork, useWorkTitle } from '@/hooks/greenDays/useWork';
import { openDetail } from '@/stores/shell/detail';
import { act } from '@/stores/editing/edits';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import { columnStyle } from '../Screen';
import Tappable from '../Tappable';
import ForgottenWork from './ForgottenWork';
import Stopwatch from './Stopwatch';

/** The running, paused or forgotten work, on every screen and every device. */
export default function WorkBar() {
  const work = useWork();
  const forgotten = useForgottenSession();
  return (
    <>
      {forgotten && <ForgottenWork key={forgotten.session.id} {...forgotten} />}
      {work && <Bar work={work} />}
    </>
  );
}

function Bar({ work }: { work: CurrentWork }) {
  const { session, state } = work;
  const colors = useColors();
  const title = useWorkTitle(session);
  const item = useRecord('item', session.itemId);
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  edge: { width: 4, height: 36, borderRadius: 2 },
  words: { flex: 1, minHeight: SIZES.touch, justifyContent: 'center' },
});
