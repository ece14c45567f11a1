import { useLayoutEffect, useState } from 'react';
import { closeProcess, openProcess } from '@/stores/capture/process';
import { INBOX } from '@/stores/records/queries';
import { useIds } from '@/hooks/records/useRecords';

/**
 * The item that the Process sheet shows. When the wanted one leaves the Inbox, here or on another
 * device, the one that takes its place comes up; when none is left, the sheet closes.
 */
export function useItemInProcess(wanted: string) {
  const inbox = useIds(INBOX);
  const found = inbox.indexOf(wanted);
  const [lastPlace, setLastPlace] = useState(found);
  if (found >= 0 && found !== lastPlace) setLastPlace(found);

  const id = found >= 0 ? wanted : (inbox[lastPlace] ?? inbox[0]);
  useLayoutEffect(() => {
    if (!id) closeProcess();
    else if (id !== wanted) openProcess(id);
  }, [id, wanted]);

  return { id, inbox };
}
