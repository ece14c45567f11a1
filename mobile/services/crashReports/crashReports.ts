let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** Starts crash reports if the build has a DSN. Sentry's code loads after the app's. */
export function startCrashReports(): void {
  // Written out in the condition, so that the bundler can drop the import from a build without one.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter ??= import('./sentry')
      .then(({ startSentry }) => startSentry(dsn))
      .catch(() => undefined);
  }
}

/** Reports an error that the app caught itself, such as one that broke a screen. */
export function reportCrash(error: unknown): void {
  startCrashReports();
  void reporter?.then((report) => report?.(error));
}
