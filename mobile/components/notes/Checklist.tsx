import { progressOf, type ChecklistLine } from '@gtd/core/notes/checklist';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Tappable from '../Tappable';

interface ChecklistProps {
  lines: readonly ChecklistLine[];
  onToggle(line: ChecklistLine): void;
  /** Shows only a few at first. */
  brief?: boolean;
}

interface BoxProps extends Omit<ChecklistLine, 'mark'> {
  place: number;
  onToggle(place: number): void;
}

const AT_FIRST = 25;
const AT_FIRST_IF_BRIEF = 3;
const MORE = 100;

const Box = memo(function Box({ text, ticked, place, onToggle }: BoxProps) {
  const { greenFill, outline } = useColors();
  const look = ticked
    ? { backgroundColor: greenFill, borderColor: greenFill }
    : { borderColor: outline };
  return (
    <Tappable
      role="checkbox"
      aria-label={text}
      aria-checked={ticked}
      onPress={() => onToggle(place)}
      style={styles.line}
    >
      <View style={[styles.box, look]}>
        {ticked && <Icon name="check" size={11} color="onFill" />}
      </View>
      <AppText
        color={ticked ? 'secondary' : 'text'}
        numberOfLines={4}
        style={[styles.text, ticked && styles.ticked]}
      >
        {text}
      </AppText>
    </Tappable>
  );
});

/** The lines of some notes that have a box, as checkboxes. */
export default function Checklist({ lines, onToggle, brief }: ChecklistProps) {
  const [shown, setShown] = useState(brief ? AT_FIRST_IF_BRIEF : AT_FIRST);
  // Each key typed in the notes moves the lines after it. With one handler they are not redrawn.
  const latest = useRef({ lines, onToggle });
  useLayoutEffect(() => void (latest.current = { lines, onToggle }));
  const [toggle] = useState(() => (place: number) => {
    const line = latest.current.lines[place];
    if (line) latest.current.onToggle(line);
  });

  return (
    <View role="group" aria-label="Checklist" style={styles.list}>
      <AppText variant="label" color="secondary">
        Checklist · {progressOf(lines)}
      </AppText>
      {lines.slice(0, shown).map(({ text, ticked }, place) => (
        <Box key={place} text={text} ticked={ticked} place={place} onToggle={toggle} />
      ))}
      {lines.length > shown && (
        <Button label="More lines" look="plain" onPress={() => setShown(shown + MORE)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 4 },
  line: {
    minHeight: SIZES.touch,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  box: {
    width: 20,
    height: 20,
    borderRadius: 5,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  ticked: { textDecorationLine: 'line-through' },
});
