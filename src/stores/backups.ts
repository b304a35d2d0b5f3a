import { limitAsync } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import {
  contents,
  emptyCopy,
  healthOf,
  imageOf,
  isEmpty,
  openCopy,
  type Contents,
  type Copy,
  type Health,
} from '../data/backup/copy';
import { finishRestore, replaceOpen, replaceUnreadable } from '../data/backup/restore';
import {
  deleteSnapshot,
  findIdentical,
  keepSnapshot,
  listSnapshots,
  rotate,
  type Snapshot,
  type SnapshotKind,
} from '../data/backup/snapshots';
import { noteBackup } from '../data/commands/backup';
import type { Connection } from '../data/connection';
import type { Database, Environment } from '../data/database';
import { openFile } from '../data/open';
import { checkRecords } from '../data/queries/check';
import { dayOf, formatMoment } from '../domain/days';
import type { Refused } from '../domain/outcome';
import { BadBackup, checksumOf, isTooLarge, readBackup, writeBackup } from '../files/backup';
import { between, type Progress } from '../longWork';
import { clearCachedCopies, saveFile, shareFile, type Delivery, type PickedFile } from '../platform/files';
import { logError } from '../platform/log';
import { readSnapshotFile } from '../platform/snapshotFiles';
import type { Loft } from './loft';

/** Records that have been checked and are ready to take the place of the live ones. */
export interface Preview extends Copy {
  kind: 'ready';
  madeAt: number;
  theirs: Contents;
  /** Null when the live records cannot be read. */
  ours: Contents | null;
}

/** A backup goes to a folder that the person picks, or to the share sheet. */
export type Destination = 'folder' | 'share';

/** Asks the person whether the file was saved. It is called only when the system cannot say. */
type AskIfSaved = () => Promise<boolean>;

interface BackupResult {
  saved: boolean;
  flaw?: Exclude<Health, 'sound'> | 'large';
}

const FILE_TYPE = 'application/octet-stream';

const fileName = (what: string, madeAt: number) =>
  `Sail Loft ${what} ${dayOf(madeAt)} ${formatMoment(madeAt).slice(-5).replace(':', '')}.sailloft`;

const DAILY_KINDS = { sound: 'daily', flawed: 'flawed', damaged: 'corrupt' } as const;

const BACK_OFF_MS = 500;

/** A browser has one thread for the live records and the copy being checked, so the check waits for them. */
async function waitUntilIdle(connection: Connection): Promise<void> {
  const isIdle = () => Promise.race([connection.inTurn(() => Promise.resolve(true)), delay(0)]);
  while (!(await isIdle())) await delay(BACK_OFF_MS);
}

/** Backups, snapshots and restores. The launcher loads this when one of them is first wanted. */
export class Backups {
  readonly snapshots = listSnapshots;
  readonly finishRestore = finishRestore;
  readonly clearCachedCopies = clearCachedCopies;
  /** Snapshot files are written one at a time. */
  private readonly inTurn = limitAsync(<Value>(write: () => Promise<Value>) => write(), 1);

  constructor(private readonly environment: Environment) {}

  /** A file that could not be restored is still saved, but it does not clear the reminder to back up. */
  async backUp(
    loft: Loft,
    to: Destination,
    askIfSaved: AskIfSaved,
    progress?: Progress,
  ): Promise<BackupResult> {
    const { database } = loft;
    const made: Omit<BackupResult, 'saved'> & { at: number; commandsDone: number } = {
      at: 0,
      commandsDone: 0,
    };
    const saved = await this.deliver(to, askIfSaved, async () => {
      [made.at, made.commandsDone] = [this.environment.now(), database.commandsDone];
      const image = await imageOf(database.connection);
      const checksum = await checksumOf(image, between(progress, 0.1, 0.3));
      const health = await healthOf(image, this.environment, between(progress, 0.3, 0.9));
      const file = await writeBackup({ madeAt: made.at, image, checksum });
      if (isTooLarge(file.length)) made.flaw = 'large';
      else if (health !== 'sound') made.flaw = health;
      await progress?.(1);
      return file;
    });

    if (saved && made.flaw !== 'large' && made.flaw !== 'damaged') {
      const changedAt = database.commandsDone === made.commandsDone ? null : made.at;
      // On a full disk the date cannot be noted, but the backup has been made.
      await loft
        .run(noteBackup({ backedUpAt: made.at, changedAt }))
        .catch((error) => logError('Noting a backup', error));
    }
    return { saved, flaw: made.flaw };
  }

  /** Saves records that are waiting for an upgrade as a backup file, just as they are. */
  saveUnopened(askIfSaved: AskIfSaved): Promise<boolean> {
    return this.deliver('folder', askIfSaved, async () => {
      const sqlite = await openFile();
      const image = await sqlite.serializeAsync().finally(() => sqlite.closeAsync());
      return writeBackup({ madeAt: this.environment.now(), image, checksum: await checksumOf(image) });
    });
  }

  /** Checks a backup without changing the live records. The caller closes the preview's database. */
  async preview(
    source: PickedFile | Snapshot,
    live: Database | null,
    progress?: Progress,
  ): Promise<Preview | Refused> {
    const isFile = 'bytes' in source;
    try {
      if (isFile && isTooLarge(source.size)) throw new BadBackup('large');
      const file = await (isFile ? source.bytes() : readSnapshotFile(source.name));
      const { madeAt, image } = await readBackup(file, between(progress, 0.1, 0.4));
      const ours = (await live?.read(contents).catch(() => null)) ?? null;
      const copy = await openCopy(image, this.environment, between(progress, 0.4, 1));
      try {
        if (isFile) await copy.database.run(noteBackup({ backedUpAt: madeAt, changedAt: null }));
        const theirs = await copy.database.read(contents);
        // This throws if the person has left, and the copy is then closed here.
        await progress?.(1);
        return { kind: 'ready', ...copy, madeAt, ours, theirs };
      } catch (error) {
        await copy.database.close();
        throw error;
      }
    } catch (error) {
      if (error instanceof BadBackup)
        return { kind: 'refused', message: error.message, detail: error.detail };
      throw error;
    }
  }

  /** The live database is closed once this succeeds, and has to be opened afresh. */
  restore(copy: Copy, live: Database | null, progress?: Progress): Promise<void> {
    return this.inTurn(() => (live ? replaceOpen(live, copy, progress) : replaceUnreadable(copy, progress)));
  }

  async startAfresh(): Promise<void> {
    const copy = await emptyCopy(this.environment);
    await this.restore(copy, null).finally(() => copy.database.close());
  }

  async shareSnapshot({ name, kind, madeAt }: Snapshot): Promise<void> {
    const what = kind === 'damaged' || kind === 'corrupt' ? 'damaged records' : 'snapshot';
    await shareFile(fileName(what, madeAt), await readSnapshotFile(name), FILE_TYPE);
  }

  deleteSnapshot(snapshot: Snapshot): Promise<void> {
    return this.inTurn(() => deleteSnapshot(snapshot));
  }

  /** An empty loft gets no snapshot, because that would push out the ones from before it was emptied. */
  async takeDaily({ connection, settings }: Database): Promise<'kept' | 'empty' | 'unsound'> {
    if (await connection.inTurn(() => isEmpty(connection.db, settings))) return 'empty';
    const madeAt = this.environment.now();
    const hasToday = async (kind: SnapshotKind) =>
      (await listSnapshots(kind)).some((snapshot) => dayOf(snapshot.madeAt) === dayOf(madeAt));
    if (await hasToday('daily')) return 'kept';

    return this.inTurn(async () => {
      const pause = () => waitUntilIdle(connection);
      const image = await imageOf(connection);
      const checksum = await checksumOf(image, pause);
      if (await findIdentical('daily', checksum)) return 'kept';
      const kind = DAILY_KINDS[await healthOf(image, this.environment, pause)];
      if (!(await hasToday(kind)))
        await rotate(kind, await keepSnapshot(kind, { madeAt, image, checksum }), madeAt);
      return kind === 'daily' ? 'kept' : 'unsound';
    });
  }

  /**
   * Keeps the records as they are, unchecked: a check would have to run the migration that the copy guards against.
   * Call the returned function once the upgrade has succeeded, so that failed starts push no copy out.
   */
  keepBeforeUpgrade(connection: Connection): Promise<() => Promise<void>> {
    return this.inTurn(async () => {
      const [madeAt, image] = [this.environment.now(), await imageOf(connection)];
      const name = await keepSnapshot('upgrade', { madeAt, image, checksum: await checksumOf(image) });
      return () => rotate('upgrade', name, madeAt);
    });
  }

  check({ database }: Loft): Promise<string[]> {
    return database.read(checkRecords());
  }

  /** True only if the system or the person says that the file was saved. */
  private async deliver(to: Destination, askIfSaved: AskIfSaved, make: () => Promise<Uint8Array>) {
    const name = fileName('backup', this.environment.now());
    const delivery: Delivery =
      to === 'folder'
        ? await saveFile(name, make, FILE_TYPE)
        : await shareFile(name, await make(), FILE_TYPE).then(() => 'unconfirmed');
    return delivery === 'unconfirmed' ? askIfSaved() : delivery === 'saved';
  }
}
