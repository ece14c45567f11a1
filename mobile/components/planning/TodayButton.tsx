import type { Item } from '@gtd/core/records/types';
import { useRef } from 'react';
import { useSubmit } from '@/hooks/editing/useSubmit';
import { useToday } from '@/hooks/shell/useToday';
import Button from '../Button';
import { todayChoice } from './choices';

interface TodayButtonProps {
  item: Item;
}

/** "Do today" or "Not today", for an open item that may need doing. */
export default function TodayButton({ item }: TodayButtonProps) {
  const { label, icon, run } = todayChoice(item, useToday());
  // A date that is still being typed is saved first, and may turn the button into its opposite.
  const pressed = useRef(run);
  const submit = useSubmit(() => pressed.current());
  function press() {
    pressed.current = run;
    submit();
  }

  if (item.status !== 'open' || item.deleted || item.kind === 'inbox' || item.kind === 'reference')
    return null;
  return <Button label={label} icon={icon} onPress={press} />;
}
