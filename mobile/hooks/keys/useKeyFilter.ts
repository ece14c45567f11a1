import { useEffect } from 'react';
import { undoLast } from '@/stores/editing/edits';
import { singleKeysOn } from '@/stores/shell/keyboard';
import { PAGE_LAYER, topLayer } from '@/stores/shell/layers';
import { runBinding, type KeyBindings } from '@/utils/keys';
import { isComposing } from '@/utils/submitOnEnter';

/** How long G waits for its second key. */
const SEQUENCE_MS = 2000;

/** Keys that only move. Any other, held down, would finish or delete a whole list. */
const MAY_REPEAT = /^(Arrow\w+|Page\w+|Tab|j|k)$/;

const ONCE = { capture: true, once: true };
const swallow = (press: Event) => press.stopPropagation();

/**
 * Sees each key in the browser before any control does. It drops held keys, leaves a field on Esc,
 * undoes in every layer, and runs `afterG` for the key that follows G.
 */
export function useKeyFilter(afterG: KeyBindings): void {
  useEffect(() => {
    let gPressedAt = -Infinity;

    function filter(press: KeyboardEvent) {
      const { key, target } = press;
      const onPage = topLayer() === PAGE_LAYER;
      const followsG = press.timeStamp - gPressedAt < SEQUENCE_MS;
      gPressedAt = -Infinity;

      if (target instanceof HTMLElement && target.matches('input, textarea')) {
        if (isComposing(press)) {
          // A sheet closes when Esc comes up, but this one only cancels the composition.
          if (press.code === 'Escape') window.addEventListener('keyup', swallow, ONCE);
        } else if (key === 'Escape' && onPage) {
          target.blur();
        }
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

    window.addEventListener('keydown', filter, true);
    return () => window.removeEventListener('keydown', filter, true);
  }, [afterG]);
}
