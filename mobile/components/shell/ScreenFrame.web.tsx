import { useState } from 'react';
import { createPortal } from 'react-dom';
import type { ScreenFrameProps } from './ScreenFrame';

const SLOT = { display: 'contents' };

function createFrame() {
  const element = document.createElement('div');
  element.style.display = SLOT.display;

  // A browser forgets how far an element was scrolled when it leaves the document.
  const scrolled = new Map<Element, ScrollToOptions>();
  function remember({ target }: Event) {
    if (!(target instanceof Element && target.isConnected)) return;
    scrolled.set(target, { top: target.scrollTop, left: target.scrollLeft });
  }
  element.addEventListener('scroll', remember, { capture: true, passive: true });

  function showIn(slot: HTMLElement | null) {
    slot?.append(element);
    for (const [scroller, offset] of scrolled) {
      // Not `scrollTo`, which react-native-web replaces on its scroll views.
      if (scroller.isConnected) scroller.scroll(offset);
      else scrolled.delete(scroller);
    }
    return () => element.remove();
  }
  return { element, showIn };
}

/** Holds a kept screen. A hidden one is out of the document, so no key, query or screen reader finds it. */
export default function ScreenFrame({ shown, children }: ScreenFrameProps) {
  const [frame] = useState(createFrame);
  return (
    <>
      {/* First, so that the screen is in the document before its effects measure or focus. */}
      {shown && <div ref={frame.showIn} style={SLOT} />}
      {createPortal(children, frame.element)}
    </>
  );
}
