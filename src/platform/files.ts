import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { shareAs } from './shareSheet';
import { writeWhole } from './writeWhole';

export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Null when the person cancels. Any type can be picked, since providers disagree on those of CSV and DXF. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  // Android's providers need not report a size, but the copy always has one.
  const copy = new File(asset.uri);
  return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
}

/** Resolves when the share sheet closes. The system does not say whether the file went anywhere. */
export const shareFile = (name: string, content: Uint8Array | string, mimeType: string): Promise<void> =>
  shareAs(name, mimeType, (file) => writeWhole(file, content));
