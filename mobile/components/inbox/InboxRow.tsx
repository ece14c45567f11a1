import { isInInbox } from '@gtd/core/capture/inbox';
import { isOfLaterKind, LATER_KIND_WORDS } from '@gtd/core/lists/itemLists';
import { whole } from '@gtd/core/records/reader';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useRecordValue } from '@/hooks/records/useRecords';
import { openProcess, settleFromList } from '@/stores/capture/process';
import { openDetail } from '@/stores/shell/detail';
import { previewOf } from '@/utils/format';
import Fact from '../Fact';
import Icon from '../Icon';
import Box from '../light/Box';
import ListRow from '../ListRow';
import NoteFacts from '../notes/NoteFacts';
import NoticeMark from '../notices/NoticeMark';
import type { SwipeOffer } from '../swipe/rowSwipe';

interface InboxRowProps {
  id: string;
}

/** An unprocessed item. A tap opens the Process sheet, and a swipe shows Process and Delete. */
export default memo(function InboxRow({ id }: InboxRowProps) {
  const item = useRecordValue((records) => whole<'item'>(records.get('item', id)));
  if (!item) return null;

  // A row that has left the Inbox keeps its place while the user taps in the list.
  const left = item.deleted || !isInInbox(item);
  const open = () => left || openProcess(id);
  // Processing would take it out of its own list, so a tap only opens it.
  const isLater = isOfLaterKind(item);
  const tap = isLater ? () => openDetail('item', id) : open;
  const remove = () => settleFromList(id, 'trash');
  const swipe = (): SwipeOffer => ({
    width: 176,
    buttons: [
      { label: 'Process', run: open },
      { label: 'Delete', hue: 'red', run: remove },
    ],
  });

  return (
    <ListRow
      id={id}
      title={item.title}
      finished={left}
      meta={
        isLater ? (
          <Fact icon="info-circle" text={LATER_KIND_WORDS} />
        ) : (
          <NoteFacts title={item.title} notes={item.notes} plainNotes={previewOf(item.notes)} />
        )
      }
      trailing={
        <Box style={styles.chevron}>
          <Icon name={item.deleted ? 'trash-o' : 'angle-right'} color="outline" />
        </Box>
      }
      below={<NoticeMark entity="item" id={id} flush />}
      onPress={tap}
      swipe={left ? undefined : swipe}
      keys={{
        Enter: tap,
        x: () => settleFromList(id, 'done'),
        Delete: remove,
        Backspace: remove,
      }}
    />
  );
});

const styles = StyleSheet.create({
  chevron: { paddingHorizontal: 10 },
});
