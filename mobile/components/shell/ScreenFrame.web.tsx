import { useLayoutEffect, useState, type CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import type { ScreenFrameProps } from './ScreenFrame';

const FRAME: CSSProperties = { position: 'absolute', inset: 0, contain: 'strict' };
const HIDDEN: CSSProperties = { ...FRAME, contentVisibility: 'hidden', zIndex: -1 };

function createScreen() {
  const element = document.createElement('div');
  element.style.display = 'contents';
  return {
    element,
    putInto: (frame: HTMLElement | null) => frame?.append(element),
    /** React hides a screen by `display: none`, which drops its layout. The frame hides it and keeps that. */
    keepLayout() {
      if (!CSS.supports('content-visibility', 'hidden')) return;
      for (const part of element.children) if (part instanceof HTMLElement) part.style.display = '';
    },
  };
}

/** Holds a kept screen, which joins the document on its first visit. No key or screen reader finds a hidden one. */
export default function ScreenFrame({ shown, children }: ScreenFrameProps) {
  const [{ element, putInto, keepLayout }] = useState(createScreen);
  const [visited, setVisited] = useState(shown);
  if (shown && !visited) setVisited(true);
  useLayoutEffect(keepLayout, [keepLayout, shown]);

  const look = shown ? { style: FRAME } : { style: HIDDEN, 'aria-hidden': true, 'data-hidden': '' };
  return (
    <>
      {/* First, so that the screen is in the document before its effects measure or focus. */}
      {visited && <div ref={putInto} className="box" {...look} />}
      {createPortal(children, element)}
    </>
  );
}
