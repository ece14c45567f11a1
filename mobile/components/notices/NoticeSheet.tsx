import { NOTICE_WORDS } from '@gtd/core/notices/describe';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Panel from '../Panel';
import Sheet from '../Sheet';
import NoticeCard from './NoticeCard';

/** A restored backup can raise hundreds of notices. The rest move up as these are answered. */
const SHOWN = 20;

interface NoticeSheetProps {
  ids: readonly string[];
  onClose(): void;
}

/** Notices, each with its kept and replaced values and the choice between them. */
export default function NoticeSheet({ ids, onClose }: NoticeSheetProps) {
  return (
    <Sheet label={NOTICE_WORDS} onClose={onClose}>
      <Panel title={NOTICE_WORDS} onClose={onClose}>
        {ids.slice(0, SHOWN).map((id, index) => (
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
