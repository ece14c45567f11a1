import type { KeyBindings } from '@/utils/keys';

/** Binds keys on the desktop. A phone has no such keys. */
export const useKeys: (bindings: KeyBindings) => void = () => {};
