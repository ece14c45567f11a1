import { useEffect, useEffectEvent } from 'react';
import { topLayer } from '@/stores/shell/layers';
import { runBinding, type KeyBindings } from '@/utils/keys';
import { useLayer } from '@/hooks/shell/useLayer';
import { isField } from './typingGuard';

/** Binds keys while this component's layer is on top. Keys typed into a field are left alone. */
export function useKeys(bindings: KeyBindings): void {
  const layer = useLayer();
  const onKeyDown = useEffectEvent((press: KeyboardEvent) => {
    if (isField(press.target) || press.defaultPrevented) return;
    if (topLayer() === layer) runBinding(bindings, press);
  });

  useEffect(() => {
    const listener = (press: KeyboardEvent) => onKeyDown(press);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
