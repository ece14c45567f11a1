/**
 * After a fast swipe or drag a browser flings on unseen, and spends the next tap on stopping that.
 * This prevents it while `isOurs` holds, until `signal` ends the gesture.
 */
export function preventFling(signal: AbortSignal, isOurs = () => true): void {
  const prevent = (touch: Event) => isOurs() && touch.cancelable && touch.preventDefault();
  window.addEventListener('touchmove', prevent, { capture: true, passive: false, signal });
}
