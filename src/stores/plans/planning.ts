import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { savePlans } from '../../data/commands/planning';
import type { PanelToPlan, RollToPlan } from '../../data/queries/plans';
import { fits, type Span } from '../../domain/lengths';
import type { Brief } from '../../domain/plans/job';
import { layingKey } from '../../domain/plans/options';
import type { Layout } from '../../planner';
import type { Loft } from '../loft';
import { pictureOf, type Picture } from './picture';
import { inSlices, PAUSE, type Work } from './slices';
import { nextRoll, takeWhatFits } from './split';
import { Trial } from './trial';

/** How long one round of search lasts on each roll. Rectangles settle much sooner than shapes. */
const ROUND_MS = { rectangles: 3000, shapes: 10_000 };
const REDRAW_MS = 300;

export interface Request extends Omit<Brief<PanelToPlan>, 'cloth'> {
  roll: RollToPlan;
  /** Rolls that may take what does not fit on the first. */
  spare: readonly RollToPlan[];
}

/** The best layout so far on one roll. */
export interface Part {
  roll: RollToPlan;
  panels: readonly PanelToPlan[];
  layout: Layout;
  length: Span;
  picture: Picture;
}

type Search = Trial<PanelToPlan>;

function* partOf(roll: RollToPlan, { brief, best: layout, laid, length }: Search): Work<Part> {
  const picture = yield* pictureOf(laid, { rollWidthMm: roll.widthMm, lengthMm: length.mm }, brief.system);
  return { roll, panels: brief.panels, layout, length, picture };
}

/** A search that is being watched: its best layout on each roll, and how far along it is. */
export class Planning {
  /** Those of the request before, until `ready`. */
  parts: Part[] = [];
  ready = false;
  searching = false;
  /** No shorter layout can exist. */
  finished = false;
  failed = false;
  progress = 0;

  private request: Request | null = null;
  /** All the panels on the first roll. It outlives a change to the spare rolls alone. */
  private whole: Search | null = null;
  private spreadOver: { roll: RollToPlan; trial: Search }[] | null = null;
  private running = new AbortController();

  constructor(private readonly roundMs = ROUND_MS) {
    makeObservable(this, {
      parts: observableRef,
      ready: observable,
      searching: observable,
      finished: observable,
      failed: observable,
      progress: observable,
    });
  }

  /** Resolves when the round is over. */
  plan(request: Request): Promise<void> {
    const [before, { panels, roll, options, system }] = [this.whole?.brief, request];
    const same =
      before?.panels === panels &&
      before.options === options &&
      before.system === system &&
      layingKey(before.cloth) === layingKey(roll);
    if (!same) this.whole = null;
    this.request = request;
    this.show({ ready: false });
    return this.search();
  }

  /** Another round, which takes up where the last one stopped. */
  search = async (): Promise<void> => {
    if (!this.request) return;
    this.running.abort();
    const { signal } = (this.running = new AbortController());
    this.show({ searching: true, failed: false, progress: 0 });
    try {
      await inSlices(this.round(this.request), signal);
    } catch {
      this.whole = null;
      this.show({ failed: true });
    }
    if (!signal.aborted) this.show({ searching: false });
  };

  /** What is on show stays, so that Save saves what was seen. */
  stop = (): void => {
    this.running.abort();
    this.show({ searching: false });
  };

  /** Null until there is a layout. `switched` names the panels whose `freeToTurn` is not as stored. */
  saving(loft: Loft, switched: readonly string[]) {
    if (!this.request || !this.ready) return null;
    this.stop();
    const { options, system } = this.request;
    return loft.attemptCommand(savePlans({ parts: this.parts, options, system, switched }));
  }

  private show(
    state: Partial<Pick<this, 'parts' | 'ready' | 'searching' | 'finished' | 'failed' | 'progress'>>,
  ) {
    runInAction(() => Object.assign(this, state));
  }

  /** Fills each roll in turn from the best layout of the panels that are left. The last may be overfilled. */
  private *spread({ roll: first, spare, options, system }: Request, whole: Search) {
    const parts: { roll: RollToPlan; trial: Search }[] = [];
    let [roll, trial, unused] = [first, whole, spare];
    while (unused.length && !fits(trial.length, roll.room, system)) {
      const { taken, left, layout } = takeWhatFits(trial, roll.room);
      const next = left.length ? nextRoll(first, unused, { panels: left, options, system }) : undefined;
      if (!next) break;
      if (taken.length) {
        const brief = { panels: taken, cloth: roll, options, system };
        parts.push({ roll, trial: yield* Trial.start(brief, layout) });
      }
      trial = yield* Trial.start({ panels: left, cloth: next, options, system });
      [roll, unused] = [next, unused.filter((other) => other !== next)];
    }
    return [...parts, { roll, trial }];
  }

  private *round(request: Request): Work {
    const { panels, roll, options, system } = request;
    const whole = (this.whole ??= yield* Trial.start({ panels, cloth: roll, options, system }));
    const kept = this.ready ? this.spreadOver : null;
    const trials = (this.spreadOver = kept ?? (yield* this.spread(request, whole)));
    const shaped = !options.straightCuts && panels.some(({ shape }) => shape);
    const roundMs = this.roundMs[shaped ? 'shapes' : 'rectangles'];

    const started = performance.now();
    for (;;) {
      const parts: Part[] = [];
      for (const [index, { roll: on, trial }] of trials.entries()) {
        const shown = this.ready ? this.parts[index] : undefined;
        parts.push(shown?.layout === trial.best ? shown : yield* partOf(on, trial));
      }
      const open = trials.map(({ trial }) => trial).filter((trial) => !trial.finished);
      const progress = (performance.now() - started) / roundMs;
      const changed = !this.ready || parts.some((part, index) => part !== this.parts[index]);
      this.show({ ready: true, finished: !open.length, progress, ...(changed && { parts }) });
      if (!open.length || progress >= 1) return;
      yield PAUSE;

      const until = Math.min(started + roundMs, performance.now() + REDRAW_MS + panels.length);
      while (performance.now() < until && open.some((trial) => !trial.finished))
        for (const trial of open) yield trial.step();
    }
  }
}
