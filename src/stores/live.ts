import { isEqual } from 'es-toolkit/predicate';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Database } from '../data/database';
import type { Query } from '../data/transaction';
import { logError } from '../platform/log';

type AnyLive = Pick<Live<unknown>, 'catchUp' | 'isOutOfDate' | 'failed'>;

/** The queries whose answers screens have drawn. After a command, those that read a changed table run again. */
export class LiveQueries {
  readonly onScreen = new Set<AnyLive>();
  /** Those of covered screens too, so that going back shows no old figure. */
  readonly drawn = new Set<AnyLive>();
  private reading = 0;
  private arrived: (() => void)[] = [];

  constructor(readonly database: Database) {}

  refresh(): void {
    for (const live of this.onScreen) live.catchUp();
    this.refreshNextCovered();
  }

  /** Shows an answer with the last of those being read, so that a screen is drawn once, and whole. */
  async showTogether(answer: Promise<() => void>): Promise<void> {
    this.reading++;
    const show = await answer;
    await new Promise<void>((shown) => {
      this.arrived.push(show, shown);
      if (--this.reading === 0) runInAction(() => this.arrived.splice(0).forEach((call) => call()));
    });
    this.refreshNextCovered();
  }

  /** One at a time and newest first, so that the screen on show never waits for more than one of them. */
  private refreshNextCovered(): void {
    if (!this.reading) [...this.drawn].findLast((live) => !live.failed && live.isOutOfDate)?.catchUp();
  }
}

/** The answer to a query. It is kept current while a screen has drawn it, and catches up when one does again. */
export class Live<Value> {
  /** Undefined until it has been read. */
  value: Value | undefined = undefined;
  failed = false;
  /** Every table that the query has read so far. */
  private readonly tables = new Set<string>();
  /** The count of commands when it was last read, or null if there is no answer. */
  private readAt: number | null = null;
  private waitingReads = 0;
  private watchers = 0;

  constructor(
    private readonly query: Query<Value>,
    private readonly queries: LiveQueries,
    private readonly same: (a: unknown, b: unknown) => boolean = isEqual,
  ) {
    makeObservable<this, 'show'>(this, { value: observableRef, failed: observable, show: action });
  }

  /** A read that is still waiting its turn will see every command that has ended. */
  get isOutOfDate(): boolean {
    if (this.waitingReads) return false;
    return this.readAt === null || this.queries.database.hasChanged(this.tables, this.readAt);
  }

  watch = (): (() => void) => {
    this.watchers++;
    this.queries.onScreen.add(this);
    this.catchUp();
    return () => {
      if (--this.watchers === 0) this.queries.onScreen.delete(this);
    };
  };

  /** For as long as a screen has drawn it, whether or not that screen is on show. */
  keep = (): (() => void) => {
    this.queries.drawn.add(this);
    return () => void this.queries.drawn.delete(this);
  };

  catchUp(): this {
    if (this.isOutOfDate) void this.load();
    return this;
  }

  load = (): Promise<void> => this.queries.showTogether(this.read());

  /** Resolves to the function that shows the answer. */
  private async read(): Promise<() => void> {
    const { database } = this.queries;
    this.waitingReads++;
    const value = await database
      .read((db, settings) => {
        this.waitingReads--;
        this.readAt = database.commandsDone;
        return this.query(db, settings);
      }, this.tables)
      .catch((error: unknown) => {
        logError('Reading the records', error);
        this.readAt = null;
        return undefined;
      });
    return () => this.show(value);
  }

  /** A failed read shows as a failure, never as the figures from before. */
  private show(value: Value | undefined): void {
    this.failed = value === undefined;
    if (!this.same(value, this.value)) this.value = value;
  }
}
