import { readLine } from '@gtd/core/capture/line/readLine';
import { whole } from '@gtd/core/records/reader';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useItemInProcess } from '@/hooks/capture/useItemInProcess';
import { useKeys } from '@/hooks/keys/useKeys';
import { useRecordValue } from '@/hooks/records/useRecords';
import { closeProcess, openProcess, useProcess } from '@/stores/capture/process';
import { ruleInput } from '@/stores/editing/edits';
import Sheet from '../Sheet';
import ProcessPanel from './ProcessPanel';

/** Long enough for the first screen to be drawn. */
const SETTLED_MS = 1000;

/** Compiling the line reader's patterns is a fifth of the first opening, so it is done beforehand. */
function prepareReader() {
  const timer = setTimeout(() => readLine(ruleInput(), 'Call the bank'), SETTLED_MS);
  return () => clearTimeout(timer);
}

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
  useEffect(prepareReader, []);
  useEffect(() => closeProcess, [path]);
  return itemId && <ProcessSheet wanted={itemId} />;
}
