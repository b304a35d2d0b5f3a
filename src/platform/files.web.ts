import { noop } from 'es-toolkit/function';
import { getDocumentAsync } from 'expo-document-picker';

import { safeFileName } from './fileName';
import type * as Phone from './files';

declare global {
  interface Window {
    /** Only Chromium has this. */
    showSaveFilePicker?(options: {
      suggestedName: string;
    }): Promise<FileSystemFileHandle & { remove(): Promise<void> }>;
  }
}

async function pick(multiple: boolean): Promise<Phone.PickedFile[]> {
  // By default the picker reads the whole file, to return it as base64.
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return (assets ?? []).flatMap(({ file, uri }) => {
    URL.revokeObjectURL(uri);
    if (!file) return [];
    return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  });
}

export const pickFile: typeof Phone.pickFile = async () => (await pick(false))[0] ?? null;

export const pickFiles: typeof Phone.pickFiles = () => pick(true);

export const shareFile: typeof Phone.shareFile = (name, content, mimeType) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  // Safari asks before it starts a download, and needs the address until then.
  setTimeout(() => URL.revokeObjectURL(link.href), 5 * 60_000);
  return Promise.resolve();
};

export const saveFile: typeof Phone.saveFile = async (name, make, mimeType) => {
  if (!window.showSaveFilePicker) {
    await shareFile(name, await make(), mimeType);
    return 'unconfirmed';
  }
  // The picker opens only straight after a tap, so it comes before the file is made.
  const handle = await window
    .showSaveFilePicker({ suggestedName: safeFileName(name) })
    .catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  if (!handle) return 'cancelled';
  try {
    const content = new Blob([(await make()) as BlobPart]);
    await content.stream().pipeTo(await handle.createWritable());
  } catch (error) {
    // The picker has made an empty file, which would pass for a backup.
    if (!(await handle.getFile()).size) await handle.remove().catch(noop);
    throw error;
  }
  return 'saved';
};

/** A browser makes no copies of its own. */
export const clearCachedCopies: typeof Phone.clearCachedCopies = noop;
