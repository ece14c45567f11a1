import type { Leftovers } from '@gtd/core/projects/finishProject';
import { StyleSheet, View } from 'react-native';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Panel from '../Panel';
import Sheet from '../Sheet';

interface FinishQuestionProps {
  openActions: number;
  onAnswer(leftovers: Leftovers): void;
  onClose(): void;
}

const TITLE = 'Finish this project?';

const ANSWERS: { leftovers: Leftovers; label: string }[] = [
  { leftovers: 'done', label: 'Mark as done' },
  { leftovers: 'cancelled', label: 'Mark as cancelled' },
  { leftovers: 'someday', label: 'Move to Someday' },
  { leftovers: 'kept', label: 'Keep in Next Actions' },
];

/** Asks what becomes of a project's open actions. Closing it leaves the project as it is. */
export default function FinishQuestion({ openActions, onAnswer, onClose }: FinishQuestionProps) {
  return (
    <Sheet label={TITLE} size="confirmation" onClose={onClose}>
      <Panel title={TITLE} onClose={onClose}>
        <AppText>What becomes of its {countOf(openActions, 'open action')}?</AppText>
        <View style={styles.answers}>
          {ANSWERS.map(({ leftovers, label }) => (
            <Button
              key={leftovers}
              label={label}
              onPress={() => {
                onClose();
                onAnswer(leftovers);
              }}
            />
          ))}
        </View>
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { gap: 8 },
});
