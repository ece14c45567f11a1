import { textOfLink } from '@gtd/core/capture/shared';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { receive } from '@/stores/capture/fromOutside';

// The address as the browser was given it. The router decodes its parameters twice, and rewrites it.
const opened = typeof location === 'undefined' ? '' : location.href;
let received: Promise<void> | undefined;

/** Hands a link's text to the capture field, and gives up its place in the browser's history. */
export default function CaptureRoute() {
  const [kept, setKept] = useState(false);
  useEffect(() => {
    received ??= receive(textOfLink(opened));
    void received.then(() => setKept(true));
  }, []);
  return kept ? <Redirect href="/" /> : null;
}
