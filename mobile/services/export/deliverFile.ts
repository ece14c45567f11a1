import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const PREFIX = 'gtd-export';

/** Removes exports from the app's cache. */
export function clearExportFiles(): void {
  for (const entry of Paths.cache.list()) if (entry.name.startsWith(PREFIX)) entry.delete();
}

/** Hands an export to the user through the share sheet. */
export async function deliverExport(date: string, json: string): Promise<void> {
  // The file stays until the next export or sign-out: Android's share resolves before it is read.
  clearExportFiles();
  const file = new File(Paths.cache, `${PREFIX}-${date}.json`);
  file.create();
  file.write(json);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
