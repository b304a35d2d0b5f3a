import type * as Phone from './snapshotFiles';

/** expo-sqlite's files have random names. Each starts with a block that holds its real path. */
const POOL = { folder: 'expo-sqlite', headerBytes: 4096 };

const FOLDER = 'snapshots';

const folder = async (name = FOLDER) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export const listSnapshotFiles: typeof Phone.listSnapshotFiles = async () => {
  const names: string[] = [];
  for await (const entry of (await folder()).values()) {
    // A file stays empty until its writing is closed, and it may be deleted during this loop.
    const file = entry.kind === 'file' ? await entry.getFile().catch(() => null) : null;
    if (file?.size) names.push(entry.name);
  }
  return names;
};

/** This creates no folder, because every start calls it, and that would fail on a full disk. */
export const hasSnapshotFile: typeof Phone.hasSnapshotFile = async (name) => {
  try {
    const snapshots = await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER);
    return (await (await snapshots.getFileHandle(name)).getFile()).size > 0;
  } catch (error) {
    if ((error as DOMException).name === 'NotFoundError') return false;
    throw error;
  }
};

export const readSnapshotFile: typeof Phone.readSnapshotFile = async (name) =>
  bytesOf(await (await (await folder()).getFileHandle(name)).getFile());

export const writeSnapshotFile: typeof Phone.writeSnapshotFile = async (name, bytes) => {
  const file = await (await folder()).getFileHandle(name, { create: true });
  await new Blob([bytes as BlobPart]).stream().pipeTo(await file.createWritable());
};

export const deleteSnapshotFile: typeof Phone.deleteSnapshotFile = async (name) =>
  (await folder()).removeEntry(name);

export const readDatabaseFile: typeof Phone.readDatabaseFile = async (name) => {
  const path = `/${name}\0`;
  for await (const entry of (await folder(POOL.folder)).values()) {
    if (entry.kind !== 'file') continue;
    const file = await entry.getFile();
    if ((await file.slice(0, path.length).text()) === path) return bytesOf(file.slice(POOL.headerBytes));
  }
  return null;
};
