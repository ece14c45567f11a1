import type { LinkRequest } from './accounts';

/** What a sign-in link carries: its token, and what the app that asked for it wanted. */
export interface MagicLink extends Omit<LinkRequest, 'email'> {
  token: string;
}

function parameters({ token, forgotPassword, fromElsewhere }: MagicLink) {
  return {
    token,
    ...(forgotPassword && { forgotPassword: '1' }),
    ...(fromElsewhere && { fromElsewhere: '1' }),
  };
}

/** A browser's sign-in link. The token is in the fragment, which it sends to no server or proxy. */
export const browserLink = (backendUrl: string, link: MagicLink) =>
  `${backendUrl}/sign-in-link#${new URLSearchParams(parameters(link))}`;

/** The phone app's. Its router drops a fragment, and a link of this scheme never leaves the phone. */
export const appLink = (backendUrl: string, link: MagicLink) =>
  `gtdorganizer://sign-in-link?${new URLSearchParams({ backend: backendUrl, ...parameters(link) })}`;

/** Reads either link, or just its parameters, from among other text. The token is '' if there is none. */
export function readMagicLink(text: string): MagicLink {
  const valueOf = (name: string) => new RegExp(`\\b${name}=([\\w-]+)`).exec(text)?.[1];
  return {
    token: valueOf('token') ?? '',
    forgotPassword: valueOf('forgotPassword') === '1',
    fromElsewhere: valueOf('fromElsewhere') === '1',
  };
}
