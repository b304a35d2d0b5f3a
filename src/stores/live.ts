import { debounce } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';

/** By then the screen on show has been painted. */
const PAINTED_MS = 150;

/** Knows which answers are on screen, and asks for them again after each change. */
export class Changes {
  version = 0;
  readonly onScreen = new Set<{ load(): Promise<void> }>();
  /** Those of covered screens too. They follow a moment later, so that going back shows no old figure. */
  readonly drawn = new Set<{ catchUp(): unknown; isLarge: boolean }>();
  private followed = 0;
  private reading = 0;
  private arrived: (() => void)[] = [];

  announce(): void {
    this.version++;
    for (const live of this.onScreen) void live.load();
    this.followWhenQuiet();
  }

  /** Shows an answer with the last of those being read, so that a screen is drawn once, and whole. */
  async showTogether<Value>(answer: Promise<Value>, show: (value: Value | undefined) => void): Promise<void> {
    this.reading++;
    this.follow.cancel();
    const value = await answer.catch(() => undefined);
    await new Promise<void>((shown) => {
      this.arrived.push(() => (show(value), shown()));
      if (--this.reading === 0) runInAction(() => this.arrived.splice(0).forEach((reveal) => reveal()));
    });
    this.followWhenQuiet();
  }

  private followWhenQuiet(): void {
    if (!this.reading && this.drawn.size && this.followed !== this.version) this.follow();
  }

  private readonly follow = debounce(() => {
    this.followed = this.version;
    for (const live of this.drawn) if (!live.isLarge) live.catchUp();
  }, PAINTED_MS);
}

/** The answer to a query. It is kept current while it is watched, and catches up when watched again. */
export class Live<Value> {
  /** Undefined until it has been read. */
  value: Value | undefined = undefined;
  failed = false;
  /** Too much to read again while no one is looking. */
  isLarge = false;
  private loadedAt = -1;
  private requests = 0;
  private watchers = 0;

  constructor(
    private readonly changes: Changes,
    private readonly read: () => Promise<Value>,
    private readonly same: (a: unknown, b: unknown) => boolean = isEqual,
  ) {
    makeObservable<this, 'show'>(this, { value: observableRef, failed: observable, show: action });
  }

  watch = (): (() => void) => {
    this.watchers++;
    this.changes.onScreen.add(this);
    this.catchUp();
    return () => {
      if (--this.watchers === 0) this.changes.onScreen.delete(this);
    };
  };

  /** For as long as a screen has drawn it, whether or not that screen is on show. */
  keep = (): (() => void) => {
    this.changes.drawn.add(this);
    return () => void this.changes.drawn.delete(this);
  };

  catchUp(): this {
    if (this.loadedAt !== this.changes.version) void this.load();
    return this;
  }

  load = async (): Promise<void> => {
    const request = ++this.requests;
    this.loadedAt = this.changes.version;
    await this.changes.showTogether(this.read(), (value) => request === this.requests && this.show(value));
  };

  /** A failed read shows as a failure, never as the figures from before. */
  private show(value: Value | undefined): void {
    this.failed = value === undefined;
    if (this.failed) this.loadedAt = -1;
    if (!this.same(value, this.value)) this.value = value;
  }
}
