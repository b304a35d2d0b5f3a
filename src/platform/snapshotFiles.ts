import { Directory, File, Paths } from 'expo-file-system';
import { writeWhole } from './writeWhole';

// Snapshots are plain files in a folder that belongs to the app, and that the system never clears.

const FOLDER = 'snapshots';

function folder() {
  const snapshots = new Directory(Paths.document, FOLDER);
  snapshots.create({ idempotent: true });
  return snapshots;
}

export const listSnapshotFiles = (): Promise<string[]> =>
  Promise.resolve().then(() =>
    folder()
      .list()
      .map(({ name }) => name),
  );

export const hasSnapshotFile = (name: string): Promise<boolean> =>
  Promise.resolve().then(() => new File(Paths.document, FOLDER, name).exists);

export const readSnapshotFile = (name: string): Promise<Uint8Array> => new File(folder(), name).bytes();

/** The file appears whole or not at all. Write one at a time. */
export async function writeSnapshotFile(name: string, bytes: Uint8Array): Promise<void> {
  const draft = new File(folder(), 'unfinished');
  try {
    await writeWhole(draft, bytes);
    await draft.move(new File(folder(), name), { overwrite: true });
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
}

export const deleteSnapshotFile = (name: string): Promise<void> =>
  Promise.resolve().then(() => new File(folder(), name).delete());

/** The bytes of one of expo-sqlite's files, however damaged it is. Null if there is none. */
export async function readDatabaseFile(name: string): Promise<Uint8Array | null> {
  const file = new File(Paths.document, 'SQLite', name);
  return file.exists ? await file.bytes() : null;
}
