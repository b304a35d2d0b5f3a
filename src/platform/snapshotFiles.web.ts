import type * as Phone from './snapshotFiles';

/** expo-sqlite's files have random names. Each starts with a block that holds its real path. */
const POOL = { folder: 'expo-sqlite', headerBytes: 4096 };

const folder = async (name = 'snapshots') =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export const listSnapshotFiles: typeof Phone.listSnapshotFiles = async () => {
  const names: string[] = [];
  for await (const entry of (await folder()).values()) {
    // A file stays empty until its writing is closed, and may be taken away while this looks.
    const file = entry.kind === 'file' ? await entry.getFile().catch(() => null) : null;
    if (file?.size) names.push(entry.name);
  }
  return names;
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
