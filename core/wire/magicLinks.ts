/** A browser's sign-in link. The token is in the fragment, which it sends to no server or proxy. */
export const browserLink = (backendUrl: string, token: string) =>
  `${backendUrl}/sign-in-link#token=${token}`;

/** The phone app's. Its router drops a fragment, and a link of this scheme never leaves the phone. */
export const appLink = (backendUrl: string, token: string) =>
  `gtdorganizer://sign-in-link?${new URLSearchParams({ backend: backendUrl, token })}`;
