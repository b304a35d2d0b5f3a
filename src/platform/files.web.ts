import { getDocumentAsync } from 'expo-document-picker';

import { safeFileName } from './fileName';
import type * as Phone from './files';

export const pickFile: typeof Phone.pickFile = async () => {
  // By default the picker reads the whole file, to return it as base64.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
};

export const shareFile: typeof Phone.shareFile = (name, content, mimeType) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  // Safari asks before it starts a download, and needs the address until then.
  setTimeout(() => URL.revokeObjectURL(link.href), 5 * 60_000);
  return Promise.resolve();
};
