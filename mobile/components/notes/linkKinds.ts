import type { Link } from '@gtd/core/notes/links';
import type { IconName } from '../Icon';

/** How each kind of link is shown. */
export const LINK_KINDS: Record<Link['kind'], { name: string; icon: IconName }> = {
  web: { name: 'Link', icon: 'link' },
  mail: { name: 'E-mail link', icon: 'envelope-o' },
  phone: { name: 'Phone link', icon: 'phone' },
};
