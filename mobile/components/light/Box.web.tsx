import type { BoxProps } from './Box';
import { domElement } from './domElement';

/** react-native-web's View has five effects, which run each time that a kept screen is shown or hidden. */
export default function Box(props: BoxProps) {
  return domElement('div', 'box', props);
}
