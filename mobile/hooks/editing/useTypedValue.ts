import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState, Platform, type View } from 'react-native';
import { useStore } from 'zustand';
import { useLayer } from '@/hooks/shell/useLayer';
import { whenLeft } from '@/services/platform/focus';
import { TypedValue, type ValueField } from '@/stores/editing/typedValue';

/** Runs once Enter has finished a value, for a form that then takes the focus back. */
export const AfterEnter = createContext(() => {});

/**
 * A value that is saved when it is finished: on Enter, on leaving the field, on closing, or by a
 * picker. Put `area` on the view that holds the field and its suggestions.
 */
export function useTypedValue<Typed>(label: string, save: ValueField<Typed>['save']) {
  const field = { label, layer: useLayer(), save };
  const [value] = useState(() => new TypedValue(field));
  const afterEnter = use(AfterEnter);
  const area = useRef<View>(null);
  useLayoutEffect(() => value.follow(field));
  useLayoutEffect(() => value.mount(), [value]);

  useEffect(() => {
    // A phone may end an app in the background. A browser tells of its closing.
    if (Platform.OS === 'web') return;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') void value.finish('left');
    });
    return () => watching.remove();
  }, [value]);

  return {
    ...useStore(value.state, (state) => state),
    area,
    type: value.type,
    pick: value.pick,
    drop: value.drop,
    enter() {
      void value.finish('entered');
      // At once, since a fast typist's next key does not wait for the disk.
      if (value.state.getState().typed === null) afterEnter();
    },
    leave: () => whenLeft(area.current, () => void value.finish('left')),
  };
}
