import { canBeTicked } from '@gtd/core/actions/nextActions';
import type { Item } from '@gtd/core/records/types';
import { StyleSheet, View } from 'react-native';
import { useSubmit } from '@/hooks/editing/useSubmit';
import { toggleDone } from '@/stores/actions/itemCommands';
import { trashEdited } from '@/stores/editing/editedRecord';
import Button from '../Button';
import IconButton from '../IconButton';
import StartWorkButton from '../work/StartWorkButton';

interface ItemButtonsProps {
  item: Item;
  /** Saves what is being typed. False if some of it is refused. */
  saveTexts(): boolean;
}

/** Start work, Done and Delete, as far as they apply to the item. */
export default function ItemButtons({ item, saveTexts }: ItemButtonsProps) {
  const { id, kind } = item;
  const open = item.status === 'open';
  const toggle = useSubmit(() => saveTexts() && toggleDone(id));
  const remove = () => trashEdited({ entity: 'item', id });

  return (
    <View style={styles.row}>
      <IconButton icon="trash-o" label="Delete" color="redText" size={20} onPress={remove} />
      {open && kind === 'action' && (
        <View style={styles.cell}>
          <StartWorkButton itemId={id} />
        </View>
      )}
      {open && canBeTicked(item) && (
        <Button
          label="Done"
          icon="check"
          look="filled"
          hue="green"
          onPress={toggle}
          style={styles.cell}
        />
      )}
      {!open && <Button label="Reopen" icon="undo" onPress={toggle} style={styles.cell} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1 },
});
