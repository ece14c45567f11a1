import { whole } from '@gtd/core/records/reader';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useItemInProcess } from '@/hooks/capture/useItemInProcess';
import { useKeys } from '@/hooks/keys/useKeys';
import { useRecordValue } from '@/hooks/records/useRecords';
import { closeProcess, openProcess, useProcess } from '@/stores/capture/process';
import Sheet from '../Sheet';
import ProcessPanel from './ProcessPanel';

function ProcessSheet({ wanted }: { wanted: string }) {
  const { id, inbox, takenAway } = useItemInProcess(wanted);
  const item = useRecordValue((records) =>
    id ? whole<'item'>(records.get('item', id)) : undefined,
  );
  if (!item) return null;
  return (
    <Sheet label="Process" size="tall" onClose={closeProcess}>
      <ProcessPanel key={id} item={item} inbox={inbox} takenAway={takenAway} />
    </Sheet>
  );
}

/** Shows the Process sheet over whichever screen opened it. */
export default function ProcessHost() {
  const itemId = useProcess((state) => state.itemId);
  const path = usePathname();
  useKeys({ p: () => openProcess() });
  useEffect(() => closeProcess, [path]);
  return itemId && <ProcessSheet wanted={itemId} />;
}
