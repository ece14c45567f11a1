import { Text, type TextProps } from 'react-native';
import { domStyle } from './domStyle';

/** A bare element for text that only stands there, and react-native-web's Text for any other. */
export default function LightText(props: TextProps) {
  const {
    style,
    children,
    numberOfLines: lines,
    selectable,
    'aria-hidden': hidden,
    ...rest
  } = props;
  const { allowFontScaling, maxFontSizeMultiplier, ...inBrowser } = rest;
  if (Object.keys(inBrowser).length > 0) return <Text {...props} />;

  const clamp = !lines ? '' : lines === 1 ? ' one-line' : ' clamped';
  const look = domStyle(`text${clamp}${selectable === false ? ' unselectable' : ''}`, style);
  if (lines && lines > 1) look.style = { ...look.style, WebkitLineClamp: lines };
  return (
    <div dir="auto" aria-hidden={hidden} {...look}>
      {children}
    </div>
  );
}
