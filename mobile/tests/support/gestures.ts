import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

/** Fires an event, and lets the saves that it starts finish. */
export const fire = (...event: Parameters<typeof fireEvent>) =>
  act(async () => fireEvent(...event));

/** Presses the control of this name. A sheet's comes after the page's. */
export const press = (name: string | RegExp, role = 'button') =>
  fire(screen.getAllByRole(role, { name }).at(-1)!, 'press');

export const type = (label: string, text: string) =>
  fire(screen.getByLabelText(label), 'changeText', text);

/** Types, and presses the keyboard's Enter. */
export async function enter(label: string, text: string) {
  await type(label, text);
  await fire(screen.getByLabelText(label), 'submitEditing');
}

/** The names of the sheets that are showing. */
export const sheets = () =>
  screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

/** Android's Back button, over the one sheet that is showing. */
export const backFromSheet = () => fire(screen.UNSAFE_getByType(Modal), 'requestClose');
