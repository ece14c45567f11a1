import { setDayAutomatic, setDayByHand } from '@gtd/core/greenDays/edits';
import { isOverridden, type Day } from '@gtd/core/greenDays/judgeDay';
import { dateInZone } from '@gtd/core/time/zone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { act } from '@/stores/editing/edits';
import Button from '../Button';
import Toggle from '../Toggle';

interface DaySwitchProps {
  day: Day;
  /** Marks whichever date it is at the tap, in case midnight has only just passed. */
  followsToday?: boolean;
  /** The words before the switch. */
  children: ReactNode;
}

/** Sets a day by hand, and offers to hand it back to the rule. */
export default function DaySwitch({ day, followsToday, children }: DaySwitchProps) {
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
        <Toggle label="Green Day" hue="green" on={day.green} onPress={flip} />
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
  stack: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
