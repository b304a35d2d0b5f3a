import { checksumOf, readBackup, writeBackup, type Backup } from '../../files/backup';
import {
  deleteSnapshotFile,
  listSnapshotFiles,
  readDatabaseFile,
  readSnapshotFile,
  writeSnapshotFile,
} from '../../platform/snapshotFiles';
import { FILE_NAME } from '../open';

// A snapshot is a backup file that stays on the device. Its file name is the only record of it, because
// snapshots have to be found when the database will not open.

const DAY_MS = 86_400_000;

/**
 * Each kind rotates on its own: the newest `count` are kept, and so are all that are less than `days` old.
 * The kinds are part of the file names, so none may be renamed.
 */
const KEPT = {
  daily: { count: 5, days: 0 },
  /** The day's snapshot of records that break a rule of the ledger. */
  flawed: { count: 5, days: 0 },
  /** The day's snapshot of records that are too damaged to be restored. */
  corrupt: { count: 2, days: 0 },
  upgrade: { count: 2, days: 0 },
  /** Records that a restore replaced, all of which a backup held. */
  restore: { count: 3, days: 30 },
  /** Records that a restore replaced, with work that no backup held. */
  unsaved: { count: Infinity, days: 0 },
  /** Records that a restore replaced, which would not open or failed their checks. */
  damaged: { count: Infinity, days: 0 },
};

export type SnapshotKind = keyof typeof KEPT;

export interface Snapshot {
  name: string;
  kind: SnapshotKind;
  madeAt: number;
  checksum: number;
  /** True if only the person can delete it. */
  isPermanent: boolean;
}

const NAME = new RegExp(`^(${Object.keys(KEPT).join('|')})-(\\d+)-(\\d+)\\.sailloft$`);

/** Lists the snapshots, newest first. */
export async function listSnapshots(only?: SnapshotKind): Promise<Snapshot[]> {
  const snapshots = (await listSnapshotFiles()).flatMap((name) => {
    const [, prefix, madeAt, checksum] = NAME.exec(name) ?? [];
    if (!prefix || (only && prefix !== only)) return [];
    const kind = prefix as SnapshotKind;
    const isPermanent = KEPT[kind].count === Infinity;
    return { name, kind, madeAt: Number(madeAt), checksum: Number(checksum), isPermanent };
  });
  return snapshots.sort((a, b) => b.madeAt - a.madeAt);
}

/** The name of a snapshot that holds the same bytes and is still whole. */
export async function findIdentical(kind: SnapshotKind, checksum: number): Promise<string | null> {
  const match = (await listSnapshots(kind)).find((snapshot) => snapshot.checksum === checksum);
  if (!match) return null;
  const isWhole = await readSnapshotFile(match.name)
    .then(readBackup)
    .then(Boolean, () => false);
  return isWhole ? match.name : null;
}

/** Keeps the bytes without checking them, and returns the snapshot's name. The same bytes are not kept twice. */
export async function keepSnapshot(kind: SnapshotKind, backup: Backup): Promise<string> {
  const identical = await findIdentical(kind, backup.checksum);
  if (identical) return identical;
  const name = `${kind}-${backup.madeAt}-${backup.checksum}.sailloft`;
  await writeSnapshotFile(name, await writeBackup(backup));
  return name;
}

/** The caller names the latest snapshot, because it can look the oldest after the clock has been set back. */
export async function rotate(kind: SnapshotKind, latest: string, now: number): Promise<void> {
  const { count, days } = KEPT[kind];
  const others = (await listSnapshots(kind)).filter(({ name }) => name !== latest);
  for (const { name, madeAt } of others.slice(count - 1))
    if (Math.abs(now - madeAt) >= days * DAY_MS) await deleteSnapshotFile(name);
}

/** Also deletes the journal that was set aside with it, if there was one. */
export async function deleteSnapshot({ name }: Snapshot): Promise<void> {
  for (const file of await listSnapshotFiles()) if (file.startsWith(name)) await deleteSnapshotFile(file);
}

/** Keeps the database's file byte for byte, with any journal that SQLite could not play back. */
export async function setAside(madeAt: number): Promise<boolean> {
  const image = await readDatabaseFile(FILE_NAME);
  if (!image?.length) return false;
  const name = await keepSnapshot('damaged', { madeAt, image, checksum: await checksumOf(image) });
  const journal = await readDatabaseFile(`${FILE_NAME}-journal`);
  if (journal) await writeSnapshotFile(`${name}-journal`, journal);
  return true;
}
