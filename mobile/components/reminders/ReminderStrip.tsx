import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useWording } from '@/hooks/sync/useWording';
import {
  dismissReminders,
  followTappedAlerts,
  openReminder,
  useReminders,
} from '@/stores/reminders/reminders';
import { useHeldList } from '@/stores/shell/heldList';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Tappable from '../Tappable';

/** The latest reminder whose time has come. It stands until opened or dismissed; then the next shows. */
export default function ReminderStrip() {
  const { accentTint, border } = useColors();
  const { moment } = useWording();
  const latest = useReminders((state) => state.due);
  // The strip's room is kept while rows stand still under a finger, and must not be left empty.
  const rowsAreHeld = useHeldList(({ held }) => held !== null);
  const [due, setDue] = useState(latest);
  if (due !== latest && (latest.length > 0 || !rowsAreHeld)) setDue(latest);
  useEffect(followTappedAlerts, []);

  const reminder = due.at(-1);
  if (!reminder) return null;
  const { title, at, span } = reminder;
  const facts = [
    'Reminder',
    moment(span?.startsAt ?? at),
    due.length > 1 && `${due.length - 1} more`,
  ];

  return (
    <View role="alert" style={[styles.strip, { backgroundColor: accentTint, borderColor: border }]}>
      <Tappable onPress={() => openReminder(reminder)} style={styles.main}>
        <Icon name="bell" color="accentText" />
        <View style={styles.words}>
          <AppText variant="caption" color="accentText">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      </Tappable>
      {due.length > 2 && (
        <Button label="Dismiss all" look="plain" onPress={() => dismissReminders(due)} />
      )}
      <IconButton
        icon="times"
        label="Dismiss"
        color="accentText"
        onPress={() => dismissReminders([reminder])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingRight: 8, borderBottomWidth: 1 },
  main: {
    flex: 1,
    minHeight: SIZES.touch,
    paddingVertical: 8,
    paddingLeft: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1 },
});
