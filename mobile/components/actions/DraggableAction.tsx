import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { moveAction, type ActionOrder } from '@/stores/actions/nextActions';
import DragHandle from '../drag/DragHandle';
import type { DragState } from '../drag/dragging';
import Box from '../light/Box';
import ItemRow from './ItemRow';

interface DraggableActionProps extends DragState, ComponentProps<typeof ItemRow> {
  order: ActionOrder;
}

/** A row that can be moved within its group or its project. */
export default function DraggableAction(props: DraggableActionProps) {
  const { order, lifted, onGrab, keys, ...row } = props;
  const step = (by: number) => moveAction(order, row.id, by);
  return (
    <Box style={lifted && styles.lifted}>
      <ItemRow
        {...row}
        keys={{ 'Alt+ArrowUp': () => step(-1), 'Alt+ArrowDown': () => step(1), ...keys }}
        trailing={<DragHandle onGrab={onGrab} onStep={step} />}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  lifted: { transform: [{ scale: 1.02 }], filter: 'drop-shadow(0 4px 8px rgba(0, 0, 0, 0.25))' },
});
