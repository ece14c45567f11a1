import { Platform } from 'react-native';
import { runBinding, type KeyPress } from '@/utils/keys';
import { useKeys } from './useKeys';

/** A button that keeps the focus after a click would take the next Enter for itself. */
function releaseButton({ target, currentTarget }: Event) {
  if (!(target instanceof Element && currentTarget instanceof Element)) return;
  if (currentTarget.contains(target)) target.closest('button')?.blur();
}

/** Makes Enter save a form, and Ctrl+Enter from inside a field too. Spread the result on its view. */
export function useSaveKeys(save: () => void): object {
  useKeys({ Enter: save, 'Mod+Enter': save });
  if (Platform.OS !== 'web') return {};
  return {
    // A field keeps its keys from the bindings above, so this one is also caught on the way down.
    onKeyDownCapture: (press: KeyPress) => runBinding({ 'Mod+Enter': save }, press),
    onPointerUp: releaseButton,
  };
}
