import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { SIZES } from '@/utils/theme';

function subscribe(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the window has the desktop's shape. */
export function useWide(): boolean {
  return useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= SIZES.wide);
}
