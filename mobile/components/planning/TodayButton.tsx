import type { Item } from '@gtd/core/records/types';
import { useToday } from '@/hooks/shell/useToday';
import Chip from '../Chip';
import { todayChoice } from './choices';

interface TodayButtonProps {
  item: Item;
}

/** "Do today" or "Not today", for an item that is open. */
export default function TodayButton({ item }: TodayButtonProps) {
  const { label, icon, run } = todayChoice(item, useToday());
  if (item.status !== 'open' || item.deleted) return null;
  return <Chip label={label} icon={icon} onPress={run} />;
}
