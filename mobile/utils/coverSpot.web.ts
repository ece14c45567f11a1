let cover: HTMLElement | undefined;

/**
 * Lays an unseen square over a spot of the page for a moment, so that a second click there neither
 * takes the focus from what the first one opened, nor lands in a field, nor selects text.
 */
export function coverSpot({ x, y }: { x: number; y: number }, reach: number, ms: number): void {
  cover?.remove();
  const square = (cover = document.createElement('div'));
  Object.assign(square.style, {
    position: 'fixed',
    left: `${x - scrollX - reach}px`,
    top: `${y - scrollY - reach}px`,
    width: `${reach * 2}px`,
    height: `${reach * 2}px`,
    zIndex: '10000',
    cursor: 'pointer',
    touchAction: 'manipulation',
    webkitTapHighlightColor: 'transparent',
  });
  const remove = () => square.remove();
  square.addEventListener('mousedown', (press) => press.preventDefault());
  square.addEventListener('wheel', remove, { passive: true });
  document.body.append(square);
  // An animation ends on a frame, after the clicks that a busy page has kept waiting.
  square.animate(null, ms).onfinish = remove;
}
