import { describeRule } from '@gtd/core/actions/repeatRule';
import type { Phrase, Reading } from '@gtd/core/capture/line/readLine';
import { contextCalled, projectCalled } from '@gtd/core/process/namedChoice';
import { PRIORITY_NAMES } from '@gtd/core/words';
import { StyleSheet, View } from 'react-native';
import { useZone } from '@/hooks/records/useRecords';
import { useColors } from '@/hooks/shell/useColors';
import { useToday } from '@/hooks/shell/useToday';
import { act } from '@/stores/editing/edits';
import { formatDay, formatMoment, formatTime } from '@/utils/format';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Chip from '../Chip';
import Icon, { type IconName } from '../Icon';
import Tappable from '../Tappable';

interface ReadingChipsProps {
  reading: Reading;
  /** Asks for a phrase's words to stay in the title. */
  onRemove(words: string): void;
  /** Told when a name that nothing had is made into a context or project. */
  onNewName?(): void;
}

const KINDS: Record<Phrase['kind'], [name: string, icon: IconName]> = {
  due: ['due date', 'calendar-o'],
  start: ['start date', 'hourglass-start'],
  time: ['time', 'bell-o'],
  repeat: ['repeat', 'repeat'],
  context: ['context', 'at'],
  project: ['project', 'folder-o'],
  priority: ['priority', 'flag'],
};
const MAKERS = { context: contextCalled, project: projectCalled };

function labelOf(phrase: Phrase, { phrases, choices }: Reading, today: string, zone: string) {
  const has = (kind: Phrase['kind']) => phrases.some((other) => other.kind === kind);
  const time = choices.reminderAt ? formatTime(choices.reminderAt, zone) : '';
  // "Tonight" and "every morning" bring a time of their own.
  const ownTime = time && 'time' in phrase && phrase.time && !has('time') ? `, ${time}` : '';
  switch (phrase.kind) {
    case 'due':
      return formatDay(phrase.date, today) + ownTime;
    case 'start':
      return `Starts ${formatDay(phrase.date, today)}`;
    case 'time':
      if (has('due') || has('repeat') || !choices.reminderAt) return time;
      return formatMoment(choices.reminderAt, zone, today);
    case 'repeat':
      return describeRule(choices.repeatRule ?? null) + ownTime;
    case 'priority':
      return PRIORITY_NAMES[phrase.priority];
    default:
      return phrase.name;
  }
}

/** What a line was understood to say, for a ChipRow. A tap on a chip gives its words back to the title. */
export default function ReadingChips({ reading, onRemove, onNewName }: ReadingChipsProps) {
  const { accentTint } = useColors();
  const today = useToday();
  const zone = useZone();

  return (
    <>
      {reading.phrases.map((phrase) => {
        const [name, icon] = KINDS[phrase.kind];
        const label = labelOf(phrase, reading, today, zone);
        return (
          <Tappable
            key={phrase.kind}
            aria-label={`Remove ${name}: ${label}`}
            onPress={() => onRemove(phrase.words)}
            style={styles.target}
          >
            <View style={[styles.pill, { backgroundColor: accentTint }]}>
              <Icon name={icon} size={13} color="accentText" />
              <AppText variant="label" color="accentText" numberOfLines={1} style={styles.label}>
                {label}
              </AppText>
              <Icon name="times" size={12} color="accentText" />
            </View>
          </Tappable>
        );
      })}
      {reading.newNames.map(({ kind, name }) => (
        <Chip
          key={kind}
          icon="plus"
          label={`New ${kind} “${name}”`}
          onPress={() => {
            void act((input) => MAKERS[kind](input, name).edits);
            onNewName?.();
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: 22 },
  pill: {
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
