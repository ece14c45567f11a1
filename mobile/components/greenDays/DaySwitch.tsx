import { setDayAutomatic, setDayByHand } from '@gtd/core/greenDays/edits';
import { isOverridden, type Day } from '@gtd/core/greenDays/judgeDay';
import { dateInZone } from '@gtd/core/time/zone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { act } from '@/stores/editing/edits';
import { SIZES } from '@/utils/theme';
import Button from '../Button';
import Tappable from '../Tappable';

interface DaySwitchProps {
  day: Day;
  /** Marks whichever date it is at the tap, in case midnight has only just passed. */
  followsToday?: boolean;
  /** The words before the switch. */
  children: ReactNode;
}

/** Sets a day by hand, and offers to hand it back to the rule. */
export default function DaySwitch({ day, followsToday, children }: DaySwitchProps) {
  const colors = useColors();

  function flip() {
    void act((input) => {
      const date = followsToday ? dateInZone(input.now, input.user.timezone) : day.date;
      return setDayByHand(input, date, date !== day.date || !day.green);
    });
  }

  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        {children}
        <Tappable
          role="switch"
          aria-label="Green Day"
          aria-checked={day.green}
          onPress={flip}
          style={styles.target}
        >
          <View
            style={[
              styles.track,
              day.green && styles.on,
              { backgroundColor: day.green ? colors.greenFill : colors.outline },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
          </View>
        </Tappable>
      </View>
      {isOverridden(day) && (
        <Button
          label="Back to automatic"
          icon="undo"
          onPress={() => void act((input) => setDayAutomatic(input, day.date))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  target: { height: SIZES.touch, justifyContent: 'center', borderRadius: 22 },
  track: { width: 51, padding: 2, borderRadius: 16, alignItems: 'flex-start' },
  on: { alignItems: 'flex-end' },
  thumb: { width: 27, height: 27, borderRadius: 14 },
});
