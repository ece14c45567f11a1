import { StyleSheet } from 'react-native';
import { SIZES, type Colors } from '@/utils/theme';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: keyof Colors;
  size?: number;
}

export default function IconButton({ icon, label, color, size, style, ...rest }: IconButtonProps) {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touch,
    height: SIZES.touch,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
