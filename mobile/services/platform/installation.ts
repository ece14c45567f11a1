/** The backend that served this app, if any. A phone app comes from a store. */
export const servingOrigin: string | null = null;

/** Makes the app able to start with no network. A phone app already is. */
export function keepAvailableOffline(): void {}

/** Says whether the local copy is safe from eviction. A phone app's is. */
export const askToKeepStorage = async () => true;
