import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { scrubReport } from './scrub';

/** Starts Sentry with nothing but its handlers for uncaught errors, and returns its reporter. */
export function startSentry(dsn: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    release: `gtd-organizer@${Constants.expoConfig?.version}`,
    // The native SDKs send reports that never pass `beforeSend`, keep them on disk for later, and
    // count sessions. Without them a report is one fetch, and is dropped if that fails.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: [
      Platform.OS === 'web'
        ? Sentry.browserGlobalHandlersIntegration()
        : Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: (event) => scrubReport(event, Platform.OS),
  });
  return (error) => void Sentry.captureException(error);
}
