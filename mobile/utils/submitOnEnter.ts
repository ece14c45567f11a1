import { Platform, type TextInputProps } from 'react-native';
import { runBinding, type KeyBindings } from './keys';

/** The key code of any key that an input method handles. Safari marks the confirming Enter only so. */
const INPUT_METHOD_KEY = 229;

/** Whether a key press belongs to an input method's composition, and not to the app. */
export const isComposing = (press: Partial<KeyboardEvent>) =>
  Boolean(press.isComposing) || press.keyCode === INPUT_METHOD_KEY;

/**
 * Props that make Enter submit a multi-line field and keep its focus. Shift+Enter breaks the line, and
 * `keys` are what else a browser's keys do in it.
 */
export function submitOnEnter(submit: () => void, keys: KeyBindings = {}): TextInputProps {
  if (Platform.OS !== 'web') {
    return { submitBehavior: 'submit', returnKeyType: 'done', onSubmitEditing: submit };
  }
  // The web's multi-line field submits only if it may lose the focus too.
  return {
    enterKeyHint: 'done',
    onKeyPress(event) {
      const press = event.nativeEvent as KeyboardEvent;
      if (press.shiftKey || isComposing(press)) return;
      if (press.key === 'Enter' && press.repeat) return event.preventDefault();
      runBinding({ Enter: submit, 'Mod+Enter': submit, 'Alt+Enter': submit, ...keys }, press);
    },
  };
}
