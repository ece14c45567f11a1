import { startTransition, useEffect, useState, type ReactNode } from 'react';

interface AfterFirstFrameProps {
  children: ReactNode;
}

/** Draws its children once the rest of the screen is showing, for what is not looked at first. */
export default function AfterFirstFrame({ children }: AfterFirstFrameProps) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    // A transition is drawn after the frame that it was asked for in, and gives way to taps.
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn ? children : null;
}
