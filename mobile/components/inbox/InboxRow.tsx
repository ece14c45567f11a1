import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '@/hooks/useRecords';
import { openProcess, settleFromList } from '@/stores/process';
import Button from '../Button';
import Fact from '../Fact';
import Icon from '../Icon';
import ListRow from '../ListRow';
import NoticeMark from '../notices/NoticeMark';
import SwipeActions from './SwipeActions';

interface InboxRowProps {
  id: string;
}

/** More of the notes than one line can show. */
const PREVIEW_LENGTH = 200;

/** An unprocessed item. A tap opens the Process sheet, and a swipe shows Process and Delete. */
export default memo(function InboxRow({ id }: InboxRowProps) {
  const item = useRecord('item', id);
  if (!item) return null;

  const preview = item.notes.trimStart().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
  const remove = () => settleFromList(id, 'trash');

  const actions = (close: () => void) => (
    <>
      <Button
        look="filled"
        label="Process"
        style={styles.action}
        onPress={() => {
          close();
          openProcess(id);
        }}
      />
      <Button look="filled" hue="red" label="Delete" style={styles.action} onPress={remove} />
    </>
  );

  return (
    <SwipeActions actions={actions}>
      {(unlessSwiped) => (
        <ListRow
          id={id}
          title={item.title}
          meta={preview ? <Fact icon="align-left" text={preview} /> : null}
          trailing={
            <View style={styles.chevron}>
              <Icon name="angle-right" color="outline" />
            </View>
          }
          below={<NoticeMark entity="item" id={id} flush />}
          onPress={() => unlessSwiped(() => openProcess(id))}
          keys={{
            Enter: () => openProcess(id),
            x: () => settleFromList(id, 'done'),
            Delete: remove,
            Backspace: remove,
          }}
        />
      )}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  action: { flex: 1, paddingHorizontal: 4 },
  chevron: { paddingHorizontal: 10 },
});
