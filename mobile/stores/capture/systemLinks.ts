import { sharedText, textOfLink } from '@gtd/core/capture/shared';
import { forgetShares, readShares } from '@/services/platform/shares';
import { receive } from './fromOutside';

const PLACE = /^(?:[\w.+-]+:)?\/*([\w-]+)\/?(?:[?#]|$)/;

/** Where a link that opens the phone app leads. A share or a capture link leaves its text on the way. */
export function routeSystemLink({ path }: { path: string }): string {
  const place = PLACE.exec(path)?.[1];
  if (place === 'capture') {
    void receive(textOfLink(path));
  } else if (place === 'expo-sharing') {
    void receive(sharedText({ text: readShares().join('\n') })).then(forgetShares);
  } else {
    return path;
  }
  return '/inbox';
}
