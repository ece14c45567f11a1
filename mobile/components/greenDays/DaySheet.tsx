import { useToday } from '@/hooks/shell/useToday';
import Panel from '../Panel';
import Sheet from '../Sheet';
import DaySummary from './DaySummary';
import { dayTitle } from './words';

interface DaySheetProps {
  date: string;
  onClose(): void;
}

/** A day's summary, over the screen. */
export default function DaySheet({ date, onClose }: DaySheetProps) {
  const title = dayTitle(date, useToday());
  return (
    <Sheet label={title} onClose={onClose}>
      <Panel title={title} onClose={onClose}>
        <DaySummary date={date} />
      </Panel>
    </Sheet>
  );
}
