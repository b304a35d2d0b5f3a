import { Directory, File, Paths } from 'expo-file-system';
import { writeWhole } from './writeWhole';

// The shelf is a folder of plain files that belongs to the app, and that the system never clears.

function folder() {
  const shelf = new Directory(Paths.document, 'snapshots');
  shelf.create({ idempotent: true });
  return shelf;
}

export const listShelf = (): Promise<string[]> =>
  Promise.resolve().then(() =>
    folder()
      .list()
      .map(({ name }) => name),
  );

export const readFromShelf = (name: string): Promise<Uint8Array> => new File(folder(), name).bytes();

/** The file appears whole or not at all. Write one at a time. */
export async function putOnShelf(name: string, bytes: Uint8Array): Promise<void> {
  const draft = new File(folder(), 'unfinished');
  try {
    await writeWhole(draft, bytes);
    await draft.move(new File(folder(), name), { overwrite: true });
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
}

export const takeOffShelf = (name: string): Promise<void> =>
  Promise.resolve().then(() => new File(folder(), name).delete());

/** One of expo-sqlite's files as it lies, however damaged. Null if there is none. */
export async function readDatabaseFile(name: string): Promise<Uint8Array | null> {
  const file = new File(Paths.document, 'SQLite', name);
  return file.exists ? await file.bytes() : null;
}
