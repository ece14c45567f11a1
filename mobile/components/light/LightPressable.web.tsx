import type { KeyboardEvent, PointerEvent } from 'react';
import { domElement } from './domElement';
import type { LightPressableProps } from './LightPressable';

const LONG_PRESS_MS = 500;
/** How far a finger may stray during a long press. */
const STRAY = 10;

function awaitLongPress({ button, clientX, clientY }: PointerEvent, then: () => void) {
  if (button !== 0) return;
  const waiting = new AbortController();
  const options = { capture: true, signal: waiting.signal };
  const timer = setTimeout(then, LONG_PRESS_MS);
  function giveUp() {
    clearTimeout(timer);
    waiting.abort();
  }
  const move = (to: MouseEvent) =>
    Math.hypot(to.clientX - clientX, to.clientY - clientY) > STRAY && giveUp();
  window.addEventListener('pointermove', move, options);
  for (const end of ['pointerup', 'pointercancel']) window.addEventListener(end, giveUp, options);
}

/** A bare button or link. The browser handles its press, its keys and its focus, so it needs no hooks. */
export default function LightPressable(props: LightPressableProps) {
  const { onPress, onLongPress, onKeyDown, disabled, hrefAttrs, ...rest } = props;
  const { accessibilityHint, accessibilityState, ...others } = rest;
  const { accessibilityActions, onAccessibilityAction, ...attributes } = others;

  function keyDown(press: KeyboardEvent) {
    // These press the button, and must run no shortcut as well.
    if (press.key === 'Enter' || press.key === ' ') press.stopPropagation();
    onKeyDown?.(press);
  }

  return domElement(props.href ? 'a' : 'button', 'box pressable', {
    ...(props.href ? hrefAttrs : { type: 'button', disabled }),
    // Without it Safari gives a button no focus.
    tabIndex: 0,
    'aria-disabled': disabled || undefined,
    onClick: onPress,
    onKeyDown: keyDown,
    onPointerDown: onLongPress && ((press: PointerEvent) => awaitLongPress(press, onLongPress)),
    ...attributes,
  });
}
