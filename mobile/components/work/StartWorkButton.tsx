import { startWork, stopWork } from '@gtd/core/workSessions/edits';
import { useWork } from '@/hooks/greenDays/useWork';
import { act } from '@/stores/editing/edits';
import Button from '../Button';

interface StartWorkButtonProps {
  itemId: string;
}

/** Starts a work session on an action, or stops the one that is running on it. */
export default function StartWorkButton({ itemId }: StartWorkButtonProps) {
  const work = useWork();
  return work?.state === 'running' && work.session.itemId === itemId ? (
    <Button label="Stop work" icon="stop" onPress={() => void act(stopWork)} />
  ) : (
    <Button
      label="Start work"
      icon="play"
      onPress={() => void act((input) => startWork(input, itemId))}
    />
  );
}
