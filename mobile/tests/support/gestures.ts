import { act, fireEvent, screen } from 'expo-router/testing-library';
import SheetWindow from '@/components/SheetWindow';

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
  screen.UNSAFE_queryAllByType(SheetWindow).map(({ props }) => props.label);

/** Android's Back button or VoiceOver's escape, over the one sheet that is showing. */
export const backFromSheet = () =>
  act(async () => screen.UNSAFE_getByType(SheetWindow).props.onClose());

/** Unfolds a field of the open editor. */
export const unfold = (name: string) => press(new RegExp(`^${name}(:|$)`));
