import GreenCalendar from '@/components/greenDays/GreenCalendar';
import StreakBanner from '@/components/greenDays/StreakBanner';
import Screen from '@/components/Screen';
import { tabRoute } from '@/components/shell/tabRoute';

export default tabRoute(function GreenDaysScreen() {
  return (
    <Screen title="Green Days">
      <StreakBanner />
      <GreenCalendar />
    </Screen>
  );
});
