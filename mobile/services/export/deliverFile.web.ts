import { MINUTE_MS } from '@gtd/core/time/units';

/** The browser keeps no copy of a download. */
export function clearExportFiles(): void {}

/** Hands an export to the user as a download. */
export async function deliverExport(date: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = `gtd-export-${date}.json`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
