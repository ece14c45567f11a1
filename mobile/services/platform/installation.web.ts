/** The backend that served this app. */
export const servingOrigin: string | null = window.location.origin;

/** Caches the app's files. */
export function keepAvailableOffline(): void {
  if (__DEV__) return;
  // Refused under a certificate that the browser does not trust; the app then needs its server to start.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}

/** Asks the browser never to evict the local copy, and says whether it agreed. */
export const askToKeepStorage = () => navigator.storage.persist().catch(() => false);
