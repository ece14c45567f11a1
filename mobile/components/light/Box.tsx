import type { ComponentType, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Taken = 'style' | 'children' | 'dataSet' | 'onPointerDown' | 'onTouchStart';

export type BoxProps = Pick<ViewProps, Taken> & { ref?: Ref<View> };

/** A View without `onLayout`. Use it in what is drawn many times, since a browser then needs no hooks for it. */
const Box: ComponentType<BoxProps> = View;

export default Box;
