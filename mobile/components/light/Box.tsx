import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

export type BoxProps = Pick<ViewProps, 'style' | 'children'>;

/** A View that only lays out. Use it in what is drawn many times, since a browser then needs no hooks for it. */
const Box: ComponentType<BoxProps> = View;

export default Box;
