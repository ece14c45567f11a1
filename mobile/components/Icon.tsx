import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome.json';
import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { FONTS, type Colors } from '@/utils/theme';
import LightText from './light/LightText';

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** A decorative icon; what it means must be said in words beside it. */
export default function Icon({ name, size = 18, color = 'secondary' }: IconProps) {
  // A bare letter of the font. The library's component wraps it in two more, and a list has many.
  return (
    <LightText
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: useColors()[color] }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </LightText>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: FONTS.icons },
});
