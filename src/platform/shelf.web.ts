import type * as Phone from './shelf';

/** expo-sqlite's files have random names. Each starts with a block that holds its real path. */
const POOL = { folder: 'expo-sqlite', headerBytes: 4096 };

const folder = async (name = 'snapshots') =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

async function filesIn(directory: FileSystemDirectoryHandle): Promise<File[]> {
  const files: File[] = [];
  for await (const entry of directory.values()) if (entry.kind === 'file') files.push(await entry.getFile());
  return files;
}

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

// A file stays empty until its writing is closed, so an empty one was never finished.
export const listShelf: typeof Phone.listShelf = async () =>
  (await filesIn(await folder())).filter(({ size }) => size).map(({ name }) => name);

export const readFromShelf: typeof Phone.readFromShelf = async (name) =>
  bytesOf(await (await (await folder()).getFileHandle(name)).getFile());

export const putOnShelf: typeof Phone.putOnShelf = async (name, bytes) => {
  const file = await (await folder()).getFileHandle(name, { create: true });
  await new Blob([bytes as BlobPart]).stream().pipeTo(await file.createWritable());
};

export const takeOffShelf: typeof Phone.takeOffShelf = async (name) => (await folder()).removeEntry(name);

export const readDatabaseFile: typeof Phone.readDatabaseFile = async (name) => {
  const path = `/${name}\0`;
  for (const file of await filesIn(await folder(POOL.folder)))
    if ((await file.slice(0, path.length).text()) === path) return bytesOf(file.slice(POOL.headerBytes));
  return null;
};
