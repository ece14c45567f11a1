import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSession } from '@/stores/account/session';
import { PAGE_LAYER, topLayer } from '@/stores/shell/layers';

/** The capture field, on the Inbox or in its sheet. */
export const CAPTURE_FIELD = 'textarea[aria-label="Capture"]:not([data-hidden] *)';

const INBOX_TAB = '[role="tab"][aria-label="Inbox"]';

function focusCapture(): boolean {
  const field = document.querySelector<HTMLElement>(CAPTURE_FIELD);
  field?.focus();
  return field !== null;
}

/**
 * Whoever clicks Inbox or creates an account, and then types, means to capture and not to run
 * shortcuts. A finger is left out, since the keyboard would cover the list.
 */
export function useCaptureOnArrival(): void {
  const path = usePathname();
  const arriving = useRef(false);

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let byMouse = false;
    const press = ({ pointerType }: PointerEvent) => void (byMouse = pointerType === 'mouse');

    function click({ target, detail }: MouseEvent) {
      const onInbox = target instanceof Element && target.closest(INBOX_TAB) !== null;
      arriving.current = onInbox && byMouse && detail > 0 && !focusCapture();
    }

    window.addEventListener('pointerdown', press, options);
    window.addEventListener('click', click, options);
    return () => listening.abort();
  }, []);

  useEffect(() => {
    if (arriving.current && path === '/inbox') focusCapture();
    arriving.current = false;
  }, [path]);

  const isNewAccount = useSession((session) => session.isNewAccount);
  useEffect(() => {
    if (!isNewAccount || path !== '/inbox') return;
    if (matchMedia('(pointer: fine)').matches && topLayer() === PAGE_LAYER) focusCapture();
    useSession.setState({ isNewAccount: false });
  }, [isNewAccount, path]);
}
