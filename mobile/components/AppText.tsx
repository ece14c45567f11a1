import { StyleSheet, type TextProps } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { FONTS, type Colors } from '@/utils/theme';
import LightText from './light/LightText';

interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: keyof Colors;
}

const HEADINGS: Partial<Record<string, TextProps>> = {
  title: { role: 'heading', 'aria-level': 1 },
  heading: { role: 'heading', 'aria-level': 2 },
};

/** All text in the app. `title` and `heading` are headings to a screen reader. */
export default function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: AppTextProps) {
  const colors = useColors();
  return (
    <LightText
      {...HEADINGS[variant]}
      {...rest}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONTS.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
});
