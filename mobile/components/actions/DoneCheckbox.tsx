import type { Item } from '@gtd/core/records/types';
import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import type { KeyBindings } from '@/utils/keys';
import Icon from '../Icon';
import Box from '../light/Box';
import Tappable from '../Tappable';
import { ROW_CONTROL } from './rowControl';

interface DoneCheckboxProps {
  item: Item;
  onPress(): void;
  keys: KeyBindings;
}

/** A row's round checkbox, named by the item's title. */
export default function DoneCheckbox({ item, onPress, keys }: DoneCheckboxProps) {
  const colors = useColors();
  const checked = item.status !== 'open';
  const fill = item.status === 'done' ? colors.greenFill : colors.outline;
  const look = checked
    ? { backgroundColor: fill, borderColor: fill }
    : { borderColor: colors.outline };
  return (
    <Tappable
      role="checkbox"
      aria-label={item.title}
      aria-checked={checked}
      onPress={onPress}
      keys={keys}
      style={styles.target}
    >
      <Box style={[styles.ring, look]}>
        {checked && (
          <Icon name={item.status === 'done' ? 'check' : 'minus'} size={12} color="onFill" />
        )}
      </Box>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: ROW_CONTROL,
  ring: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
