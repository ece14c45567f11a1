import { useRef } from 'react';
import { Platform, type FlatList } from 'react-native';
import { useIds } from '@/hooks/records/useRecords';
import { INBOX } from '@/stores/records/queries';
import AppText from '../AppText';
import CaptureField from '../capture/CaptureField';
import EmptyState from '../EmptyState';
import RecordList from '../RecordList';
import Screen from '../Screen';
import InboxRow from './InboxRow';

const renderRow = ({ item }: { item: string }) => <InboxRow id={item} />;

// The web takes any scroll for a drag, and would leave the field when a new row comes into view.
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

const inboxZero = (
  <EmptyState icon="inbox" title="Inbox zero" hint="Whatever is on your mind, type it above." />
);

/** The capture field, over all that waits to be processed. */
export default function InboxScreen() {
  const ids = useIds(INBOX);
  const list = useRef<FlatList<string>>(null);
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
        keyboardDismissMode={DISMISS_MODE}
        ListEmptyComponent={inboxZero}
      />
    </Screen>
  );
}
