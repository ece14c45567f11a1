import { Text, type TextProps } from 'react-native';
import { domElement } from './domElement';

/** A bare element for text that only stands there, and react-native-web's Text for any other. */
export default function LightText(props: TextProps) {
  const { style, children, numberOfLines: lines, selectable, ...rest } = props;
  const { 'aria-hidden': hidden, allowFontScaling, maxFontSizeMultiplier, ...others } = rest;
  if (Object.keys(others).length > 0) return <Text {...props} />;

  const clamp = !lines ? '' : lines === 1 ? ' one-line' : ' clamped';
  return domElement('div', `text${clamp}${selectable === false ? ' unselectable' : ''}`, {
    dir: 'auto',
    'aria-hidden': hidden,
    style: lines && lines > 1 ? [style, { WebkitLineClamp: lines }] : style,
    children,
  });
}
