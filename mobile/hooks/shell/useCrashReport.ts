import { useEffect } from 'react';
import { reportCrash } from '@/services/crashReports/crashReports';

/** Reports an error that broke a screen. React catches those, so no global handler sees them. */
export function useCrashReport(error: Error): void {
  useEffect(() => reportCrash(error), [error]);
}
