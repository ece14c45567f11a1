import { useShallow } from 'zustand/react/shallow';

/** The same array as on the last render while its elements are the same, so that a list can skip its redraw. */
export function useSteady<T>(array: T[]): T[] {
  return useShallow((latest: T[]) => latest)(array);
}
