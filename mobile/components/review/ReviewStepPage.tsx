import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { completeReview, goToStep } from '@/stores/lists/review';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Screen from '../Screen';
import StepList from './StepList';
import { REVIEW_STEPS, type ReviewStep } from './steps';

interface ReviewStepPageProps {
  step: ReviewStep;
  /** From 1. */
  number: number;
}

/** In a window lower than this, or with text as much larger, the full heading would crowd out the list. */
const ROOMY_HEIGHT = 660;

/** One step of the review. Its buttons stand above the list, where Undo can't cover them. */
export default function ReviewStepPage({ step, number }: ReviewStepPageProps) {
  const { accent, border } = useColors();
  const isLast = number === REVIEW_STEPS.length;
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const place = `Step ${number} of ${REVIEW_STEPS.length}`;

  const pinned = (
    <>
      <View style={styles.progress}>
        {REVIEW_STEPS.map(({ key }, index) => (
          <View
            key={key}
            style={[styles.bar, { backgroundColor: index < number ? accent : border }]}
          />
        ))}
      </View>
      <View aria-live="polite">
        <AppText variant="heading">{step.title}</AppText>
        {roomy && (
          <AppText variant="small" color="secondary">
            {step.hint}
          </AppText>
        )}
      </View>
      <ButtonRow>
        <Button label="Back" onPress={() => goToStep(number - 1)} />
        <Button
          label={isLast ? 'Finish review' : 'Next step'}
          look="filled"
          onPress={isLast ? completeReview : () => goToStep(number + 1)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={roomy ? 'Weekly review' : place}
      subtitle={roomy ? place : undefined}
      pinned={pinned}
      scrollsItself
    >
      <StepList key={step.key} step={step.key} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 4 },
  bar: { flex: 1, height: 4, borderRadius: 2 },
});
