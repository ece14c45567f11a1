import { dateInZone } from '@gtd/core/time/zone';
import { StyleSheet, View } from 'react-native';
import { useAgenda } from '@/hooks/lists/useAgenda';
import { useColors } from '@/hooks/shell/useColors';
import { useCount, useUser } from '@/hooks/records/useRecords';
import { useStalledProjects } from '@/hooks/lists/useStalledProjects';
import { useToday } from '@/hooks/shell/useToday';
import { INBOX, ITEM_LISTS } from '@/stores/records/queries';
import { goToStep } from '@/stores/lists/review';
import { countOf, formatMoment } from '@/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Fact from '../Fact';
import WeekCard from '../greenDays/WeekCard';
import ListRow from '../ListRow';
import Screen from '../Screen';
import { REVIEW_STEPS } from './steps';

/** The five steps with how much each holds, and when they were last gone through. On the day of a review, the week's picture stays above them. */
export default function ReviewChecklist() {
  const { accentTint } = useColors();
  const { lastReviewAt, timezone } = useUser();
  const today = useToday();
  const counts = {
    inbox: useCount(INBOX),
    projects: useStalledProjects().length,
    waiting: useCount(ITEM_LISTS.waiting),
    someday: useCount(ITEM_LISTS.someday),
    appointments: new Set(useAgenda('twoWeeks').flatMap((day) => day.appointments)).size,
  };
  const last = lastReviewAt && `Last review: ${formatMoment(lastReviewAt, timezone, today)}`;

  return (
    <Screen title="Weekly review" subtitle={last ?? 'No review yet'}>
      {lastReviewAt && dateInZone(lastReviewAt, timezone) === today && <WeekCard />}
      <View>
        {REVIEW_STEPS.map(({ key, title, noun }, index) => (
          <ListRow
            key={key}
            id={key}
            title={title}
            onPress={() => goToStep(index + 1)}
            meta={<Fact text={countOf(counts[key], noun)} />}
            leading={
              <View style={[styles.number, { backgroundColor: accentTint }]}>
                <AppText variant="strong" color="accentText">
                  {index + 1}
                </AppText>
              </View>
            }
          />
        ))}
      </View>
      <Button label="Start review" look="filled" onPress={() => goToStep(1)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 32,
    minHeight: 32,
    marginHorizontal: 8,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
