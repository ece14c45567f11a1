import { NOTICE_WORDS } from '@gtd/core/notices/describe';
import { useState } from 'react';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Panel from '../Panel';
import Sheet from '../Sheet';
import NoticeCard from './NoticeCard';

/** A restored backup can raise hundreds of notices. The rest follow as these are answered. */
const SHOWN = 20;

interface NoticeSheetProps {
  ids: readonly string[];
  onClose(): void;
}

/** Notices, each with its kept and replaced values and the choice between them. */
export default function NoticeSheet({ ids, onClose }: NoticeSheetProps) {
  const [shown, setShown] = useState(ids.slice(0, SHOWN));
  const added = ids.slice(0, SHOWN).filter((id) => !shown.includes(id));
  if (added.length > 0) setShown([...shown, ...added]);

  return (
    <Sheet label={NOTICE_WORDS} onClose={onClose}>
      <Panel title={NOTICE_WORDS} onClose={onClose}>
        {shown.map((id, index) => (
          <NoticeCard key={id} conflictId={id} ruled={index > 0} />
        ))}
        {ids.length > SHOWN && (
          <AppText variant="small" color="secondary">
            {countOf(ids.length - SHOWN, 'more notice')} will show as you answer these.
          </AppText>
        )}
      </Panel>
    </Sheet>
  );
}
