import { MINUTE_MS } from '@gtd/core/time/units';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** The time, renewed on each full minute and on coming to the foreground. */
export const useClock = create(() => ({ now: new Date().toISOString() }));

/** Keeps the clock running until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = () => {
    clearTimeout(timer);
    useClock.setState({ now: new Date().toISOString() });
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const appState = AppState.addEventListener('change', tick);
  tick();
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}
