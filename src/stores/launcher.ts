import { debounce, noop } from 'es-toolkit/function';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Connection } from '../data/connection';
import { Database, type Environment } from '../data/database';
import { CannotOpen } from '../data/migrate';
import { deviceEnvironment, openFile } from '../data/open';
import { dayOf } from '../domain/days';
import { forgetAddress } from '../platform/address';
import { waitForOtherTabs } from '../platform/tabLock';
import type { Backups } from './backups';
import { Loft } from './loft';

/** How long the records go unused before the day's snapshot is taken. */
const QUIET_MS = 10_000;

/** By then the dashboard has been read. */
const STARTED_MS = 600;

export type Launch =
  | { state: 'opening' }
  | { state: 'upgrading' }
  | { state: 'open'; loft: Loft; sample?: Loft }
  | { state: 'elsewhere' }
  | { state: 'newer' }
  | { state: 'unreadable'; cause: string };

/** Opens the loft's records, or says why it cannot. */
export class Launcher {
  launch: Launch = { state: 'opening' };
  /** Goes up whenever open records are left, so that no screen carries anything over from other records. */
  launches = 0;
  /** Why today has no snapshot, when it should. */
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

  open = async (): Promise<void> => {
    this.show({ state: 'opening' });
    try {
      const database = await Database.open(await openFile(), this.environment, this.beforeUpgrade);
      database.onUse = this.whenQuiet;
      const loft = new Loft(database);
      loft.dashboard(dayOf(this.environment.now())).catchUp();
      this.show({ state: 'open', loft });
      this.afterStart();
    } catch (error) {
      if (error instanceof CannotOpen && error.reason === 'newer') this.show({ state: 'newer' });
      else this.show({ state: 'unreadable', cause: rootCause(error) });
    }
  };

  /** After a restore. A new `Loft` has none of the old one's settings, lists or undo tokens. */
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
    });
    if (this.launch !== launch) return sample.close();
    forgetAddress();
    this.show({ ...launch, sample: new Loft(sample) });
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

  /** The upgrade is all or nothing, so the want of a snapshot is no reason to lock the loft out. */
  private readonly beforeUpgrade = async (connection: Connection): Promise<void> => {
    this.show({ state: 'upgrading' });
    await this.backups()
      .then((backups) => backups.take('upgrade', connection))
      .catch(noop);
  };

  private readonly afterStart = debounce(() => void this.database?.getReady().catch(noop), STARTED_MS);

  private readonly whenQuiet = debounce(() => void this.takeDaily(), QUIET_MS);

  private async takeDaily(): Promise<void> {
    const { database } = this;
    const today = dayOf(this.environment.now());
    if (!database || this.snapshotDay === today) return;
    this.snapshotDay = today;
    const result = await this.backups()
      .then((backups) => backups.takeDaily(database))
      .catch(() => 'unsaved' as const);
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
