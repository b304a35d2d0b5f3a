import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { isTooLarge } from '../files/backup';
import { emptyPickedFolder } from './cache';
import { safeFileName } from './fileName';
import { shareAs } from './shareSheet';
import { writeWhole } from './writeWhole';

export { clearCachedCopies } from './cache';

export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  /** Call this once: a phone deletes its copy of the file afterwards. */
  bytes(): Promise<Uint8Array>;
}

/** A file is `unconfirmed` when the system took it, but does not say whether it was saved. */
export type Delivery = 'saved' | 'cancelled' | 'unconfirmed';

async function takeOver(picked: File, folder: Directory): Promise<PickedFile> {
  // iOS hands over a temporary copy. Android hands over the person's own file, which must stay where it is.
  const isCopy = Platform.OS === 'ios';
  const { name, size } = picked;
  if (isTooLarge(size)) {
    if (isCopy) picked.delete();
    return { name, size, bytes: () => Promise.reject(new Error('The file is too large to read')) };
  }

  // On Android only a copy has the file's real name, and a size that does not depend on the provider.
  const earlier = new Set(folder.list().map(({ uri }) => uri));
  await (isCopy ? picked.move(folder) : picked.copy(folder));
  const copy = folder.list().find(({ uri }) => !earlier.has(uri));
  if (!(copy instanceof File)) throw new Error('The file could not be copied');
  return { name: copy.name, size: copy.size, bytes: () => copy.bytes().finally(() => copy.delete()) };
}

/** Null when the person cancels. Any type can be picked, since providers disagree on those of CSV and DXF. */
export async function pickFile(): Promise<PickedFile | null> {
  const { result } = await File.pickFileAsync({});
  return result && takeOver(result, emptyPickedFolder());
}

/** Like `pickFile`, for one file or several. The list is empty when the person cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { result } = await File.pickFileAsync({ multipleFiles: true });
  const folder = emptyPickedFolder();
  const files: PickedFile[] = [];
  for (const picked of result ?? []) files.push(await takeOver(picked, folder));
  return files;
}

/** Android's code, then iOS's. */
const PICKER_CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** The name, numbered if the folder has a file of that name already. */
function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let free = name;
  for (let number = 2; taken.has(free); number++) free = name.replace(/(\.\w+)?$/, ` ${number}$1`);
  return free;
}

/** Asks where the file is to go, then has `make` make it. A file that was not written whole is removed. */
export async function saveFile(
  name: string,
  make: () => Promise<Uint8Array>,
  mimeType: string,
): Promise<Delivery> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code: string }) => {
    if (!PICKER_CANCELLED.includes(error.code)) throw error as unknown;
  });
  if (!folder) return 'cancelled';
  const bytes = await make();
  const file = folder.createFile(freeName(folder, safeFileName(name)), mimeType);
  try {
    await writeWhole(file, bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return 'saved';
}

/** Resolves when the share sheet closes. The system does not say whether the file went anywhere. */
export const shareFile = (name: string, content: Uint8Array | string, mimeType: string): Promise<void> =>
  shareAs(name, mimeType, (file) => writeWhole(file, content));
