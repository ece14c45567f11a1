import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import type { Hue } from '@/utils/theme';
import Icon, { type IconName } from './Icon';
import Box from './light/Box';

interface IconTileProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

/** An icon on a tinted square. */
export default function IconTile({ icon, hue = 'accent', size = 48 }: IconTileProps) {
  const backgroundColor = useColors()[`${hue}Tint`];
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <Box style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={`${hue}Text`} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
