import { useWindowDimensions } from 'react-native';

/** Whether the window is so narrow, or its text so large, that tiles need fewer columns. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
