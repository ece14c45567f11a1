import type { BoxProps } from './Box';
import { domStyle } from './domStyle';

/** react-native-web's View has five effects, which run each time that a kept screen is shown or hidden. */
export default function Box({ style, children }: BoxProps) {
  return <div {...domStyle('box', style)}>{children}</div>;
}
