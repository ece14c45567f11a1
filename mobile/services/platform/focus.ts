import type { View } from 'react-native';

/** After a field has lost the focus, calls back if the user has left its area. On a phone they have. */
export function whenLeft(_area: View | null, then: () => void): void {
  then();
}

/** Moves the focus to a field that has just unfolded. A phone has no focus to move. */
export const enterArea: (area: View | null, byKey?: boolean) => void = () => undefined;
