import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveAction } from '@/stores/actions/nextActions';
import { startAdding } from '@/stores/actions/nextActionsView';
import DragHandle from './DragHandle';
import ItemRow from './ItemRow';

interface DraggableActionProps {
  id: string;
  groupKey: string;
  lifted: boolean;
  onGrab(): void;
}

/** A row of Next Actions, which can be moved within its group. */
export default memo(function DraggableAction({
  id,
  groupKey,
  lifted,
  onGrab,
}: DraggableActionProps) {
  const step = (by: number) => moveAction(id, by);
  return (
    <View style={lifted && styles.lifted}>
      <ItemRow
        id={id}
        hideContext
        keys={{
          'Alt+ArrowUp': () => step(-1),
          'Alt+ArrowDown': () => step(1),
          a: () => startAdding(groupKey),
        }}
        trailing={<DragHandle onGrab={onGrab} onStep={step} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  lifted: { transform: [{ scale: 1.02 }], filter: 'drop-shadow(0 4px 8px rgba(0, 0, 0, 0.25))' },
});
