import { useLayoutEffect, useState } from 'react';
import { useEditedRecord } from '@/hooks/editing/useEditedRecord';
import { useIds } from '@/hooks/records/useRecords';
import { closeProcess, openProcess } from '@/stores/capture/process';
import { INBOX } from '@/stores/records/queries';

/**
 * The item that the Process sheet shows. Once it is processed here, the one that takes its place
 * comes up, or the sheet closes. If another device takes it away it stays, since the next key or
 * tap is meant for it.
 */
export function useItemInProcess(wanted: string) {
  const inbox = useIds(INBOX);
  const { elsewhere } = useEditedRecord('item', wanted);
  const found = inbox.indexOf(wanted);
  const [lastPlace, setLastPlace] = useState(found);
  if (found >= 0 && found !== lastPlace) setLastPlace(found);

  const inItsPlace = inbox[lastPlace] ?? inbox[0];
  const id = found >= 0 || elsewhere ? wanted : inItsPlace;
  useLayoutEffect(() => {
    if (!id) closeProcess();
    else if (id !== wanted) openProcess(id);
  }, [id, wanted]);

  const takenAway = found < 0 && elsewhere ? { happened: elsewhere, next: inItsPlace } : undefined;
  return { id, inbox, takenAway };
}
