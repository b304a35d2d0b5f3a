import { debounce, noop } from 'es-toolkit/function';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Connection } from '../data/connection';
import { Database, type Environment } from '../data/database';
import { CannotOpen } from '../data/migrate';
import { awaitsUpgrade, deviceEnvironment, isBlank, openFile, PENDING_RESTORE } from '../data/open';
import { dayOf } from '../domain/days';
import { forgetAddress } from '../platform/address';
import { logError } from '../platform/log';
import { hasSnapshotFile } from '../platform/snapshotFiles';
import { waitForOtherTabs } from '../platform/tabLock';
import type { Backups } from './backups';
import { Loft } from './loft';

/** How long the records go unused before the day's snapshot is taken. */
const QUIET_MS = 10_000;

/** How long after opening the first command is prepared for. The dashboard has been read by then. */
const STARTED_MS = 600;

/** An upgrade is blocked when no copy could be kept first. Either way, the old records are whole. */
export type UpgradeTrouble = 'upgradeBlocked' | 'upgradeFailed';

export type Launch =
  | { state: 'opening' }
  | { state: 'upgrading' }
  | { state: 'open'; loft: Loft; sample?: Loft }
  | { state: 'elsewhere' }
  | { state: 'newer' }
  | { state: UpgradeTrouble | 'unreadable'; cause: string };

/** Opens the loft's records, or says why it cannot. */
export class Launcher {
  launch: Launch = { state: 'opening' };
  /** Counts each change from one set of records to another, so that screens can start afresh. */
  launches = 0;
  /** Set when the records failed today's check, or today's snapshot could not be saved. */
  snapshotTrouble: 'unsound' | 'unsaved' | null = null;
  private snapshotDay = '';
  private loaded: Backups | null = null;

  constructor(private readonly environment: Environment = deviceEnvironment()) {
    makeObservable<this, 'show'>(this, {
      launch: observableRef,
      launches: observable,
      snapshotTrouble: observable,
      show: action,
    });
    void waitForOtherTabs(() => this.show({ state: 'elsewhere' })).then(this.open);
  }

  /** The real records, even while the sample is on show. */
  get database(): Database | null {
    return this.launch.state === 'open' ? this.launch.loft.database : null;
  }

  open = (): Promise<void> => this.openRecords({ isSavedAsFile: false });

  /** The person has saved the old records as a file, so the upgrade may run even if no snapshot can be kept. */
  upgradeAfterSaving = (): Promise<void> => this.openRecords({ isSavedAsFile: true });

  /** Opens the records after a restore. A new `Loft` has none of the old one's settings, lists or undo tokens. */
  async reopen(): Promise<void> {
    forgetAddress();
    runInAction(() => (this.snapshotTrouble = null));
    await this.open();
  }

  async backups(): Promise<Backups> {
    const { Backups } = await import('./backups');
    return (this.loaded ??= new Backups(this.environment));
  }

  async enterSample(): Promise<void> {
    const { launch } = this;
    if (launch.state !== 'open' || launch.sample) return;
    const { openSample } = await import('../data/sample');
    const sample = await openSample({
      ...this.environment,
      firstUnitSystem: launch.loft.settings.unitSystem,
      firstCurrency: launch.loft.settings.currency,
    });
    if (this.launch !== launch) return sample.close();
    forgetAddress();
    this.show({ ...launch, sample: new Loft(sample, true) });
  }

  leaveSample = (): void => {
    if (this.launch.state !== 'open') return;
    const { loft, sample } = this.launch;
    forgetAddress();
    this.show({ state: 'open', loft });
    sample?.database.close().catch(noop);
  };

  stop = (): void => {
    this.afterStart.cancel();
    this.whenQuiet.cancel();
  };

  private async openRecords({ isSavedAsFile }: { isSavedAsFile: boolean }): Promise<void> {
    this.show({ state: 'opening' });
    const upgrade: { stopsAs?: UpgradeTrouble; rotateCopies?: () => Promise<void> } = {};

    const beforeUpgrade = async (connection: Connection) => {
      this.show({ state: 'upgrading' });
      upgrade.stopsAs = 'upgradeBlocked';
      try {
        upgrade.rotateCopies = await (await this.backups()).keepBeforeUpgrade(connection);
      } catch (error) {
        if (!isSavedAsFile) throw error;
        logError('Keeping a copy before an upgrade', error);
      }
      upgrade.stopsAs = 'upgradeFailed';
    };

    try {
      const sqlite = await this.openAfterPendingRestore();
      const database = await Database.open(sqlite, this.environment, beforeUpgrade);
      await upgrade.rotateCopies?.().catch((error) => logError('Rotating snapshots', error));
      database.onUse = this.whenQuiet;
      const loft = new Loft(database);
      loft.dashboard(dayOf(this.environment.now())).catchUp();
      this.show({ state: 'open', loft });
      this.afterStart();
    } catch (error) {
      if (error instanceof CannotOpen && error.reason === 'newer') return this.show({ state: 'newer' });
      logError('Opening the records', error);
      // The screen calls the records whole only after looking at them.
      const state =
        upgrade.stopsAs && (await awaitsUpgrade().catch(() => false)) ? upgrade.stopsAs : 'unreadable';
      this.show({ state, cause: rootCause(error) });
    }
  }

  /** Only a blank database is written over, so a pending file that was left behind cannot undo later work. */
  private async openAfterPendingRestore() {
    const [file, pending] = await Promise.allSettled([openFile(), hasSnapshotFile(PENDING_RESTORE)]);
    if (file.status === 'rejected') throw file.reason;
    if (pending.status === 'fulfilled' && !pending.value) return file.value;
    await file.value.closeAsync();
    if (await isBlank()) await (await this.backups()).finishRestore();
    return openFile();
  }

  private readonly afterStart = debounce(
    () => void this.database?.getReady().catch((error) => logError('Preparing for commands', error)),
    STARTED_MS,
  );

  private readonly whenQuiet = debounce(() => void this.takeDaily(), QUIET_MS);

  private async takeDaily(): Promise<void> {
    const { database } = this;
    const today = dayOf(this.environment.now());
    if (!database || this.snapshotDay === today) return;
    this.snapshotDay = today;
    const result = await this.backups()
      .then((backups) => backups.takeDaily(database))
      .catch((error) => {
        logError('Taking the daily snapshot', error);
        return 'unsaved' as const;
      });
    await this.backups()
      .then((backups) => backups.clearCachedCopies())
      .catch((error) => logError('Clearing the cache', error));
    if (result === 'empty' || database !== this.database) this.snapshotDay = '';
    else runInAction(() => (this.snapshotTrouble = result === 'kept' ? null : result));
  }

  private show(launch: Launch): void {
    if (this.launch.state === 'open') this.launches++;
    this.launch = launch;
  }
}

function rootCause(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? rootCause(error.cause) : error.message;
}
