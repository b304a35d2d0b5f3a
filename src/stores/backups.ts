import { limitAsync } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import {
  contents,
  emptyCopy,
  healthOf,
  isEmpty,
  openCopy,
  type Contents,
  type Copy,
  type Health,
} from '../data/backup/copy';
import { replaceOpen, replaceUnreadable } from '../data/backup/restore';
import {
  listSnapshots,
  rotate,
  takeSnapshot,
  type Snapshot,
  type SnapshotKind,
} from '../data/backup/snapshots';
import { noteBackup } from '../data/commands/backup';
import type { Connection } from '../data/connection';
import type { Database, Environment } from '../data/database';
import type { LastBackup } from '../data/queries/backup';
import { checkRecords } from '../data/queries/check';
import { dayOf, formatMoment } from '../domain/days';
import type { Refused } from '../domain/outcome';
import { BadBackup, checksumOf, isTooLarge, readBackup, writeBackup } from '../files/backup';
import { between, type Progress } from '../files/progress';
import { shareFile, type PickedFile } from '../platform/files';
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

interface BackedUp {
  flaw?: Exclude<Health, 'sound'> | 'large';
  /** Puts the reminder back as it was, for when the file went nowhere. */
  retract?: () => Promise<void>;
}

const share = (what: string, madeAt: number, file: Uint8Array) =>
  shareFile(
    `Sail Loft ${what} ${dayOf(madeAt)} ${formatMoment(madeAt).slice(-5).replace(':', '')}.sailloft`,
    file,
    'application/octet-stream',
  );

const imageOf = (connection: Connection) => connection.inTurn(() => connection.sqlite.serializeAsync());

const BACK_OFF_MS = 500;

/** Waits until the records are not in use. A browser has one thread for them and for the copy being checked. */
async function giveWay(connection: Connection): Promise<void> {
  const isIdle = () => Promise.race([connection.inTurn(() => Promise.resolve(true)), delay(0)]);
  while (!(await isIdle())) await delay(BACK_OFF_MS);
}

/** Backups, snapshots and restores. The launcher loads it when one of them is first wanted. */
export class Backups {
  readonly snapshots = listSnapshots;
  /** Jobs that write to the shelf go one at a time. */
  private readonly inTurn = limitAsync(<Value>(job: () => Promise<Value>) => job(), 1);

  constructor(private readonly environment: Environment) {}

  /** A file that could not be restored is still handed over, as the best there is, but does not count. */
  async backUp(loft: Loft, progress?: Progress): Promise<BackedUp> {
    const { database } = loft;
    const [madeAt, commandsDone] = [this.environment.now(), database.commandsDone];
    const image = await imageOf(database.connection);
    const checksum = await checksumOf(image, between(progress, 0.1, 0.3));
    const health = await healthOf(image, this.environment, between(progress, 0.3, 0.9));
    const file = await writeBackup({ madeAt, image, checksum });
    await progress?.(1);
    await share('backup', madeAt, file);

    if (isTooLarge(file.length)) return { flaw: 'large' };
    if (health === 'damaged') return { flaw: health };

    const changedAt = database.commandsDone === commandsDone ? null : madeAt;
    // On a full disk the date cannot be noted, and the backup matters all the more.
    const note = (state: LastBackup) => loft.attemptCommand(noteBackup(state))().then(noop, noop);
    const before = await loft.read('lastBackup');
    await note({ backedUpAt: madeAt, changedAt });
    return {
      flaw: health === 'sound' ? undefined : health,
      retract: () => note({ ...before, changedAt: before.changedAt ?? madeAt }),
    };
  }

  /** Changes nothing. Close the preview's database when it is no longer wanted. */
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
        return { kind: 'ready', ...copy, madeAt, ours, theirs: await copy.database.read(contents) };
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
    await share(kind === 'damaged' ? 'damaged records' : 'snapshot', madeAt, await readSnapshotFile(name));
  }

  /** Empty records are passed over, lest they push out the last snapshots of a loft that has been wiped. */
  async takeDaily({ connection, settings }: Database): Promise<'kept' | 'empty' | 'unsound'> {
    if (await connection.inTurn(() => isEmpty(connection.db, settings))) return 'empty';
    const today = dayOf(this.environment.now());
    if ((await listSnapshots('daily')).some(({ madeAt }) => dayOf(madeAt) === today)) return 'kept';
    return (await this.take('daily', connection)) ? 'kept' : 'unsound';
  }

  take(kind: SnapshotKind, connection: Connection): Promise<boolean> {
    return this.inTurn(async () => {
      const name = await takeSnapshot(kind, await imageOf(connection), this.environment, () =>
        giveWay(connection),
      );
      if (name) await rotate(kind, name);
      return name !== null;
    });
  }

  check({ database }: Loft): Promise<string[]> {
    return database.read(checkRecords());
  }
}
