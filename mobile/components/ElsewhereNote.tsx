import { madeFrom } from '@gtd/core/editing/typedText';
import type { EditedEntity } from '@gtd/core/editing/whatHappened';
import { restoreRecord } from '@gtd/core/records/edits';
import type { ReactNode } from 'react';
import { useRecordValue } from '@/hooks/records/useRecords';
import { useAnnouncement } from '@/hooks/shell/useAnnouncement';
import { act } from '@/stores/editing/edits';
import Banner from './Banner';
import Button from './Button';

interface ElsewhereNoteProps {
  entity: EditedEntity;
  id: string;
  /** From `useEditedRecord`. */
  happened: string;
  /** A button in place of Restore. */
  action?: ReactNode;
}

/** Says what another device did with an editor's record. In the footer it moves no field. */
export default function ElsewhereNote({ entity, id, happened, action }: ElsewhereNoteProps) {
  const deleted = useRecordValue((records) => records.get(entity, id)?.deleted);
  const livesOn = useRecordValue((records) => madeFrom(records, id) !== undefined);
  const text = `${happened} on another device.${livesOn ? ' Your words go there.' : ''}`;
  useAnnouncement(text);

  const restore = () => void act(() => [restoreRecord(entity, id)], { undo: 'Restored' });
  return (
    <Banner icon="exchange" text={text}>
      {action ?? (deleted && !livesOn && <Button label="Restore" look="plain" onPress={restore} />)}
    </Banner>
  );
}
