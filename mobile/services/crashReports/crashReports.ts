let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** Starts crash reports if the build has a DSN. Without one, Sentry's code is never loaded. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  reporter ??= import('./sentry')
    .then(({ startSentry }) => startSentry(dsn))
    .catch(() => undefined);
}

/** Reports an error that the app caught itself, such as one that broke a screen. */
export function reportCrash(error: unknown): void {
  startCrashReports();
  void reporter?.then((report) => report?.(error));
}
