import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useColors } from '@/hooks/shell/useColors';
import type { Colors } from '@/utils/theme';

export type IconName = keyof typeof FontAwesome.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** A decorative icon; what it means must be said in words beside it. */
export default function Icon({ name, size = 18, color = 'secondary' }: IconProps) {
  return <FontAwesome name={name} size={size} color={useColors()[color]} aria-hidden />;
}
