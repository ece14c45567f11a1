import { parseRepeat } from '@gtd/core/actions/repeatRule';
import { nextSchedule } from '@gtd/core/actions/series';
import type { Item } from '@gtd/core/records/types';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { formatDay } from '@/utils/format';
import AppText from '../AppText';

interface NextInSeriesProps {
  item: Item;
}

/** When the one after a repeating item will be due. */
export default function NextInSeries({ item }: NextInSeriesProps) {
  const today = useToday();
  const zone = useZone();
  const next = item.status === 'open' ? nextSchedule(item, today, zone) : null;
  if (!next) return null;

  const isFixed = item.dueDate && !parseRepeat(item.repeatRule)?.fromCompletion;
  return (
    <AppText variant="small" color="secondary">
      {isFixed ? 'Next after this one' : 'Next, if done today'}: {formatDay(next.dueDate, today)}
    </AppText>
  );
}
