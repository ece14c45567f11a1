import { createElement, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

// In a browser StyleSheet is also the function by which View and Text resolve their styles.
const resolve = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

type Props = Pick<ViewProps, 'dataSet'> & { style?: unknown } & Record<string, unknown>;

/** A bare element with React Native's `style` and `dataSet`, over base classes from `public/index.html`. */
export function domElement(tag: string, base: string, props: Props): ReactElement {
  const { style, dataSet, ...attributes } = props;
  const [classes, inline] = resolve([style]);
  for (const name in dataSet) attributes[`data-${name}`] = dataSet[name];
  attributes.className = `${base} ${classes}`;
  attributes.style = inline;
  return createElement(tag, attributes);
}
