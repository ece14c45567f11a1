import { useEffect } from 'react';
import { undoLast } from '@/stores/editing/edits';
import { singleKeysOn } from '@/stores/shell/keyboard';
import { PAGE_LAYER, topLayer } from '@/stores/shell/layers';
import { runBinding, type KeyBindings } from '@/utils/keys';
import { isComposing } from '@/utils/submitOnEnter';
import { isField, watchTyping } from './typingGuard';
import { CAPTURE_FIELD } from './useCaptureOnArrival';

/** How long G waits for its second key. */
const SEQUENCE_MS = 2000;

/** Keys that only move. Any other, held down, would finish or delete a whole list. */
const MAY_REPEAT = /^(Arrow\w+|Page\w+|Tab|j|k)$/;

const isEscape = ({ key, code }: KeyboardEvent) => key === 'Escape' || code === 'Escape';

/** A sheet closes when Esc comes up, unless that is swallowed. */
function swallowEscape(release: KeyboardEvent) {
  if (!isEscape(release)) return;
  release.stopPropagation();
  window.removeEventListener('keyup', swallowEscape, true);
}

function escapeFrom(field: HTMLElement, press: KeyboardEvent) {
  const inSheet = topLayer() !== PAGE_LAYER;
  // Quick capture is nothing but its field, so once that is empty there is nowhere else to go.
  if (inSheet && field.matches(`${CAPTURE_FIELD}:placeholder-shown`)) return;
  if (inSheet) window.addEventListener('keyup', swallowEscape, true);
  // In a composition, Esc only cancels that.
  if (!isComposing(press)) field.blur();
}

/**
 * Sees each key in the browser before any control does. It drops held keys and stray typing, leaves
 * a field on Esc, undoes in every layer, and runs `afterG` for the key that follows G.
 */
export function useKeyFilter(afterG: KeyBindings): void {
  useEffect(() => {
    const listening = new AbortController();
    const isStray = watchTyping(listening.signal);
    let gPressedAt = -Infinity;

    function filter(press: KeyboardEvent) {
      const { key, target } = press;
      const onPage = topLayer() === PAGE_LAYER;
      const followsG = press.timeStamp - gPressedAt < SEQUENCE_MS;
      gPressedAt = -Infinity;

      if (isStray(press)) {
        press.preventDefault();
        return press.stopImmediatePropagation();
      }
      if (isField(target)) {
        if (isEscape(press)) escapeFrom(target, press);
        return;
      }

      const modified = press.ctrlKey || press.metaKey || press.altKey;
      const single = !modified && key.length === 1 && key !== ' ';
      if (press.repeat && !MAY_REPEAT.test(key)) {
        if (!modified) press.preventDefault();
        press.stopImmediatePropagation();
      } else if (single && !singleKeysOn()) {
        press.stopImmediatePropagation();
      } else if (single && followsG) {
        press.stopImmediatePropagation();
        runBinding(afterG, press);
      } else if (!(press.shiftKey && modified)) {
        const startSequence = () => void (gPressedAt = press.timeStamp);
        runBinding(
          { u: undoLast, 'Mod+z': undoLast, g: onPage ? startSequence : undefined },
          press,
        );
      }
    }

    window.addEventListener('keydown', filter, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [afterG]);
}
