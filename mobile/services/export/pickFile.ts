import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from './pickedFile';

/** Lets the user choose a file; null if they don't. Any type is offered, as apps label JSON variously. */
export async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync();
  if (!file) return null;
  return {
    size: file.size,
    bytes: () => file.bytes(),
    // iOS hands over a copy, and Android the user's own file.
    release: () => void (Platform.OS === 'ios' && file.exists && file.delete()),
  };
}
