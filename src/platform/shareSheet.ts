import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { safeFileName } from './fileName';

/** Has `fill` make a file of this name in the cache, and offers it in the phone's share sheet. */
export async function shareAs(name: string, mimeType: string, fill: (file: File) => Promise<void>) {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  const file = new File(folder, safeFileName(name));
  if (file.exists) file.delete();
  await fill(file);

  // The file stays afterwards, because on Android the receiving app may read it later.
  // iOS goes by the extension, and given a type that disagrees with it would append a second one.
  await shareAsync(file.uri, { dialogTitle: name, ...(Platform.OS === 'android' && { mimeType }) });
}
