import { useRef } from 'react';
import { useIds } from '@/hooks/records/useRecords';
import { INBOX } from '@/stores/records/queries';
import AppText from '../AppText';
import CaptureField from '../capture/CaptureField';
import EmptyState from '../EmptyState';
import type { ListHandle } from '../light/VirtualList';
import RecordList from '../RecordList';
import Screen from '../Screen';
import InboxRow from './InboxRow';

const renderRow = ({ item }: { item: string }) => <InboxRow id={item} />;

const inboxZero = (
  <EmptyState icon="inbox" title="Inbox zero" hint="Whatever is on your mind, type it above." />
);

/** The capture field, over all that waits to be processed. */
export default function InboxScreen() {
  const ids = useIds(INBOX);
  const list = useRef<ListHandle>(null);
  const showTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <Screen
      title="Inbox"
      accessory={
        ids.length > 0 && (
          <AppText variant="small" color="secondary">
            {ids.length.toLocaleString()} to process
          </AppText>
        )
      }
      pinned={<CaptureField onAdd={showTop} />}
      scrollsItself
    >
      <RecordList
        ref={list}
        ids={ids}
        renderRow={renderRow}
        keyboardDismissMode="on-drag"
        empty={inboxZero}
      />
    </Screen>
  );
}
