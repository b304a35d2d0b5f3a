import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { savePlans } from '../../data/commands/planning';
import type { PanelToPlan, RollToPlan } from '../../data/queries/plans';
import type { Length } from '../../domain/lengths';
import type { CutOrder } from '../../domain/plans/cutOrder';
import { layingKey } from '../../domain/plans/options';
import { nextRoll, takeWhatFits } from '../../domain/plans/split';
import type { Layout } from '../../planner';
import { diagramOf, type PlanDiagram } from './diagram';
import { inSlices, PAUSE, type Steps } from '../../longWork';
import { RollSearch } from './rollSearch';

/** How long one round of search lasts on each roll. Rectangles settle much sooner than shapes. */
const ROUND_MS = { rectangles: 3000, shapes: 10_000 };
const REDRAW_MS = 300;

export interface Request extends Omit<CutOrder<PanelToPlan>, 'cloth'> {
  roll: RollToPlan;
  /** Rolls that may take what does not fit on the first. */
  spare: readonly RollToPlan[];
}

/** The best layout so far on one roll. */
export interface Part {
  roll: RollToPlan;
  panels: readonly PanelToPlan[];
  layout: Layout;
  length: Length;
  diagram: PlanDiagram;
}

type Search = RollSearch<PanelToPlan>;

function* partOf(roll: RollToPlan, { order, best: layout, laid, length }: Search): Steps<Part> {
  const diagram = yield* diagramOf(laid, { rollWidth: roll.width, length, flaws: roll.flaws });
  return { roll, panels: order.panels, layout, length, diagram };
}

/** A search that is being watched: its best layout on each roll, and how far along it is. */
export class Planning {
  /** Until `ready` is true, these are still the parts of the previous request. */
  parts: Part[] = [];
  ready = false;
  searching = false;
  /** No shorter layout can exist. */
  finished = false;
  failed = false;
  progress = 0;

  private request: Request | null = null;
  /** The search that lays all the panels on the first roll. It is kept when only the spare rolls change. */
  private whole: Search | null = null;
  private spreadOver: { roll: RollToPlan; search: Search }[] | null = null;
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
    const [before, { panels, roll, options }] = [this.whole?.order, request];
    const same =
      before?.panels === panels && before.options === options && layingKey(before.cloth) === layingKey(roll);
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

  /** Stops and keeps the layout that is on show, so that Save stores what the person saw. */
  stop = (): void => {
    this.running.abort();
    this.show({ searching: false });
  };

  /** Null until there is a layout. `switched` names the panels whose `freeToTurn` is not as stored. */
  saving(switched: readonly string[]) {
    if (!this.request || !this.ready) return null;
    this.stop();
    const { options } = this.request;
    return savePlans({ parts: this.parts, options, switched });
  }

  private show(
    state: Partial<Pick<this, 'parts' | 'ready' | 'searching' | 'finished' | 'failed' | 'progress'>>,
  ) {
    runInAction(() => Object.assign(this, state));
  }

  /** Fills each roll in turn from the best layout of the panels that are left. The last may be overfilled. */
  private *spread({ roll: first, spare, options }: Request, whole: Search) {
    const parts: { roll: RollToPlan; search: Search }[] = [];
    let [roll, search, unused] = [first, whole, spare];
    while (unused.length && search.length > roll.room) {
      const { taken, left, layout } = takeWhatFits(search, roll.room);
      const next = left.length ? nextRoll(first, unused, { panels: left, options }) : undefined;
      if (!next) break;
      if (taken.length) {
        const order = { panels: taken, cloth: roll, options };
        parts.push({ roll, search: yield* RollSearch.start(order, layout) });
      }
      search = yield* RollSearch.start({ panels: left, cloth: next, options });
      [roll, unused] = [next, unused.filter((other) => other !== next)];
    }
    return [...parts, { roll, search }];
  }

  private *round(request: Request): Steps {
    const { panels, roll, options } = request;
    const whole = (this.whole ??= yield* RollSearch.start({ panels, cloth: roll, options }));
    const kept = this.ready ? this.spreadOver : null;
    const searches = (this.spreadOver = kept ?? (yield* this.spread(request, whole)));
    const shaped = !options.straightCuts && panels.some(({ shape }) => shape);
    const roundMs = this.roundMs[shaped ? 'shapes' : 'rectangles'];

    const started = performance.now();
    for (;;) {
      const parts: Part[] = [];
      for (const [index, { roll: on, search }] of searches.entries()) {
        const shown = this.ready ? this.parts[index] : undefined;
        parts.push(shown?.layout === search.best ? shown : yield* partOf(on, search));
      }
      const open = searches.map(({ search }) => search).filter((search) => !search.finished);
      const progress = (performance.now() - started) / roundMs;
      const changed = !this.ready || parts.some((part, index) => part !== this.parts[index]);
      this.show({ ready: true, finished: !open.length, progress, ...(changed && { parts }) });
      if (!open.length || progress >= 1) return;
      yield PAUSE;

      const until = Math.min(started + roundMs, performance.now() + REDRAW_MS + panels.length);
      while (performance.now() < until && open.some((search) => !search.finished))
        for (const search of open) yield search.step();
    }
  }
}
