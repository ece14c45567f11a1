import { textOfLink } from '@gtd/core/capture/shared';
import { Platform } from 'react-native';
import { receive } from './fromOutside';

/**
 * Hands the text of a /capture address to the capture field, and takes it out of the address. It runs
 * before the router and the fonts start, since Chrome sends the address along with a font's request.
 */
export function takeBrowserLink(): void {
  if (Platform.OS !== 'web' || !/^\/capture\/?$/.test(location.pathname)) return;
  void receive(textOfLink(location.href));
  history.replaceState(null, '', '/');
}
