import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

// In a browser StyleSheet is also the function by which View and Text resolve their styles.
const resolve = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

/** An element's props for a style, over base classes from `public/index.html`. */
export function domStyle(base: string, style: unknown) {
  const [classes, inline] = resolve([style]);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}
