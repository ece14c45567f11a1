import { BackHandler } from 'react-native';

/**
 * Has Back do something else than leave the screen, until the returned function is called. The
 * latest caller wins. With null it is left to the router, whoever has asked before.
 */
export function catchBack(onBack: (() => void) | null): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack?.();
    return onBack !== null;
  });
  return () => subscription.remove();
}
