import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface ScreenFrameProps {
  shown: boolean;
  children: ReactNode;
}

/** Holds a kept screen. A hidden one takes no room, and a screen reader does not find it. */
export default function ScreenFrame({ shown, children }: ScreenFrameProps) {
  return <View style={shown ? styles.shown : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
