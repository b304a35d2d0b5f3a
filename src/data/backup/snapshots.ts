import { checksumOf, readBackup, writeBackup, type Backup } from '../../files/backup';
import { between, type Progress } from '../../files/progress';
import {
  listSnapshotFiles,
  writeSnapshotFile,
  readDatabaseFile,
  readSnapshotFile,
  deleteSnapshotFile,
} from '../../platform/snapshotFiles';
import type { Environment } from '../database';
import { FILE_NAME } from '../open';
import { healthOf } from './copy';

// A snapshot is a backup file on the shelf. The files are the only record of them, since they have to be
// found when the database will not open.

/** How many of each kind are kept. */
const KEPT = { daily: 5, upgrade: 2, restore: 3, damaged: Infinity };

export type SnapshotKind = keyof typeof KEPT;

export interface Snapshot {
  name: string;
  kind: SnapshotKind;
  madeAt: number;
  checksum: number;
}

const NAME = new RegExp(`^(${Object.keys(KEPT).join('|')})-(\\d+)-(\\d+)\\.sailloft$`);

/** Newest first. */
export async function listSnapshots(only?: SnapshotKind): Promise<Snapshot[]> {
  const snapshots = (await listSnapshotFiles()).flatMap((name) => {
    const [, kind, madeAt, checksum] = NAME.exec(name) ?? [];
    if (!kind || (only && kind !== only)) return [];
    return { name, kind: kind as SnapshotKind, madeAt: Number(madeAt), checksum: Number(checksum) };
  });
  return snapshots.sort((a, b) => b.madeAt - a.madeAt);
}

/** The name of a snapshot that holds the same bytes, and is still whole. */
async function twinOf(kind: SnapshotKind, checksum: number): Promise<string | null> {
  const twin = (await listSnapshots(kind)).find((snapshot) => snapshot.checksum === checksum);
  if (!twin) return null;
  const isWhole = await readSnapshotFile(twin.name)
    .then(readBackup)
    .then(Boolean, () => false);
  return isWhole ? twin.name : null;
}

async function shelve(kind: SnapshotKind, backup: Backup): Promise<string> {
  const name = `${kind}-${backup.madeAt}-${backup.checksum}.sailloft`;
  await writeSnapshotFile(name, await writeBackup(backup));
  return name;
}

/** Returns its name, or null if the records fail their checks. Unchanged records are not kept twice. */
export async function takeSnapshot(
  kind: SnapshotKind,
  image: Uint8Array,
  environment: Environment,
  progress?: Progress,
): Promise<string | null> {
  const checksum = await checksumOf(image, between(progress, 0, 0.3));
  const twin = await twinOf(kind, checksum);
  if (twin) return twin;
  if ((await healthOf(image, environment, between(progress, 0.3, 0.9))) !== 'sound') return null;
  return shelve(kind, { madeAt: environment.now(), image, checksum });
}

/** The latest is named, because a clock that was once set wrong can make it look the oldest. */
export async function rotate(kind: SnapshotKind, latest: string): Promise<void> {
  const others = (await listSnapshots(kind)).filter(({ name }) => name !== latest);
  for (const { name } of others.slice(KEPT[kind] - 1)) await deleteSnapshotFile(name);
}

/** Keeps the database's file byte for byte, with any journal that SQLite could not play back. */
export async function setAside(madeAt: number): Promise<boolean> {
  const image = await readDatabaseFile(FILE_NAME);
  if (!image) return false;
  const checksum = await checksumOf(image);
  const name = (await twinOf('damaged', checksum)) ?? (await shelve('damaged', { madeAt, image, checksum }));
  const journal = await readDatabaseFile(`${FILE_NAME}-journal`);
  if (journal) await writeSnapshotFile(`${name}-journal`, journal);
  return true;
}
