import GreenCalendar from '@/components/greenDays/GreenCalendar';
import StreakBanner from '@/components/greenDays/StreakBanner';
import Screen from '@/components/Screen';

export default function GreenDaysScreen() {
  return (
    <Screen title="Green Days">
      <StreakBanner />
      <GreenCalendar />
    </Screen>
  );
}
