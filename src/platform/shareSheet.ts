import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { clearCachedCopies, sharedFolder } from './cache';
import { safeFileName } from './fileName';

/** Has `fill` make a file of this name in the cache, and offers it in the phone's share sheet. */
export async function shareAs(name: string, mimeType: string, fill: (file: File) => Promise<void>) {
  clearCachedCopies();
  const file = new File(sharedFolder(), safeFileName(name));
  if (file.exists) file.delete();
  await fill(file);

  // iOS goes by the extension, and would append a second one if it were given a type that disagrees.
  await shareAsync(file.uri, { dialogTitle: name, ...(Platform.OS === 'android' && { mimeType }) });
}
