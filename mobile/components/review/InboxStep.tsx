import { useIds } from '@/hooks/records/useRecords';
import { INBOX } from '@/stores/records/queries';
import EmptyState from '../EmptyState';
import InboxRow from '../inbox/InboxRow';
import RecordList from '../RecordList';

const renderRow = ({ item }: { item: string }) => <InboxRow id={item} />;

/** What is left in the inbox. */
export default function InboxStep() {
  return (
    <RecordList
      ids={useIds(INBOX)}
      renderRow={renderRow}
      empty={<EmptyState icon="inbox" title="Inbox zero" />}
    />
  );
}
