import { Directory, File, Paths } from 'expo-file-system';

// Files that are shared or picked pass through the phone's cache. They can hold all of a loft's records.

/** On Android, the app that receives a shared file may read it well after the share sheet has closed. */
const KEPT_MS = 60 * 60_000;

/** Earlier releases left picked files in `DocumentPicker`. */
const FOLDERS = { shared: 'outgoing', picked: 'incoming', formerlyPicked: 'DocumentPicker' };

export function sharedFolder(): Directory {
  const folder = new Directory(Paths.cache, FOLDERS.shared);
  folder.create({ idempotent: true });
  return folder;
}

export function emptyPickedFolder(): Directory {
  const folder = new Directory(Paths.cache, FOLDERS.picked);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

/** Deletes the shared and picked copies that are more than an hour old. */
export function clearCachedCopies(): void {
  for (const name of Object.values(FOLDERS)) {
    const folder = new Directory(Paths.cache, name);
    for (const entry of folder.exists ? folder.list() : [])
      if (entry instanceof File && Date.now() - (entry.lastModified ?? 0) > KEPT_MS) entry.delete();
  }
}
