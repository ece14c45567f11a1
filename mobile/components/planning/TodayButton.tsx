import type { Item } from '@gtd/core/records/types';
import { useToday } from '@/hooks/shell/useToday';
import Button from '../Button';
import { todayChoice } from './choices';

interface TodayButtonProps {
  item: Item;
}

/** "Do today" or "Not today", for an open item that may need doing. */
export default function TodayButton({ item }: TodayButtonProps) {
  const { label, icon, run } = todayChoice(item, useToday());
  if (item.status !== 'open' || item.deleted || item.kind === 'inbox' || item.kind === 'reference')
    return null;
  return <Button label={label} icon={icon} onPress={run} />;
}
