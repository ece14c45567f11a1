import { Platform, type TextInputProps } from 'react-native';

/** The key code of any key that an input method handles. Safari marks the confirming Enter only so. */
const INPUT_METHOD_KEY = 229;

/** Whether a key press belongs to an input method's composition, and not to the app. */
export const isComposing = (press: Partial<KeyboardEvent>) =>
  Boolean(press.isComposing) || press.keyCode === INPUT_METHOD_KEY;

/** Props that make Enter submit a multi-line field and keep its focus. Shift+Enter breaks the line. */
export function submitOnEnter(submit: () => void): TextInputProps {
  if (Platform.OS !== 'web') {
    return { submitBehavior: 'submit', returnKeyType: 'done', onSubmitEditing: submit };
  }
  // The web's multi-line field submits only if it may lose the focus too.
  return {
    enterKeyHint: 'done',
    onKeyPress(event) {
      const press: Partial<KeyboardEvent> = event.nativeEvent;
      if (press.key !== 'Enter' || press.shiftKey || isComposing(press)) return;
      event.preventDefault();
      if (!press.repeat) submit();
    },
  };
}
