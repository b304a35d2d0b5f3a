import { xor } from 'es-toolkit/array';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { savePlans } from '../../data/commands/planning';
import type { PanelToPlan, RollToPlan } from '../../data/queries/plans';
import type { Length } from '../../domain/lengths';
import type { CutOrder } from '../../domain/plans/cutOrder';
import { layingKey, type PlanOptions } from '../../domain/plans/options';
import { endToEnd } from '../../domain/plans/split';
import type { Layout } from '../../planner';
import { diagramOf, type PlanDiagram } from './diagram';
import { inSlices, PAUSE, type Steps } from '../../longWork';
import { RollSearch } from './rollSearch';
import type { Share } from './setSearch';
import { SplitSearch } from './splitSearch';

/** How long one round of search lasts on each roll. Rectangles settle much sooner than shapes. */
const ROUND_MS = { rectangles: 3000, shapes: 10_000 };
const REDRAW_MS = 300;

export interface Request extends Omit<CutOrder<PanelToPlan>, 'cloth'> {
  roll: RollToPlan;
  /** Other rolls of the cloth. If there are any, the panels are shared among them all. */
  spare: readonly RollToPlan[];
}

/** The best layout so far on one roll, or on new cloth like it. */
export interface Part {
  roll: RollToPlan;
  /** These are the panels that are left over, and `length` is what to order for them. */
  isNew: boolean;
  panels: readonly PanelToPlan[];
  layout: Layout;
  length: Length;
  diagram: PlanDiagram;
}

function* partOf({ roll, isNew, search }: Share<PanelToPlan, RollToPlan>): Steps<Part> {
  const { order, best: layout, laid, length } = search;
  const diagram = yield* diagramOf(laid, {
    rollWidth: roll.width,
    length,
    flaws: order.cloth.flaws,
    color: roll.color,
  });
  return { roll, isNew, panels: order.panels, layout, length, diagram };
}

/** The panels that are left over wait at the end of their roll's plan, so that the roll shows as short. */
function plansOf(parts: readonly Part[], options: PlanOptions) {
  const over = parts.find(({ isNew }) => isNew);
  if (!over) return parts;
  const { roll } = over;
  const start = parts.find((part) => part !== over && part.roll.id === roll.id);
  const panels = [...(start?.panels ?? []), ...over.panels];
  const layout = endToEnd(start?.layout, over.layout, roll, options);
  return [...parts.filter((part) => part.roll.id !== roll.id), { roll, panels, layout }];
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
  /** The search that lays all the panels on the first roll. It is kept while only the spare rolls change. */
  private whole: RollSearch<PanelToPlan> | null = null;
  private split: SplitSearch<PanelToPlan, RollToPlan> | null = null;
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
    this.split = null;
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
      this.whole = this.split = null;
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
    return savePlans({ parts: plansOf(this.parts, options), options, switched });
  }

  private show(
    state: Partial<Pick<this, 'parts' | 'ready' | 'searching' | 'finished' | 'failed' | 'progress'>>,
  ) {
    runInAction(() => Object.assign(this, state));
  }

  /** The best way so far, and the searches that could still better it. */
  private *state({ panels, roll, spare, options }: Request) {
    const whole = spare.length
      ? null
      : (this.whole ??= yield* RollSearch.start({ panels, cloth: roll, options }));
    // While the panels seemed too many, the split may have found a shorter way to lay them all on this roll.
    const found = this.split?.shares.at(-1);
    if (whole && whole.length <= (found && !found.isNew ? found.search.length : roll.room))
      return { shares: [{ roll, isNew: false, search: whole }], searches: [whole] };
    const split = (this.split ??= yield* SplitSearch.start(panels, [roll, ...spare], options));
    const mightFit = whole && whole.least <= roll.room && !split.finished;
    return { shares: split.shares, searches: mightFit ? [whole, whole, split] : [split] };
  }

  private *round(request: Request): Steps {
    const { panels, options } = request;
    const shaped = !options.straightCuts && panels.some(({ shape }) => shape);
    const roundMs = this.roundMs[shaped ? 'shapes' : 'rectangles'];

    let started: number | undefined;
    for (;;) {
      const { shares, searches } = yield* this.state(request);
      started ??= performance.now();
      const parts: Part[] = [];
      for (const share of shares) {
        const shown = this.ready && this.parts.find(({ layout }) => layout === share.search.best);
        parts.push(shown || (yield* partOf(share)));
      }
      const open = searches.filter((search) => !search.finished);
      const progress = (performance.now() - started) / roundMs;
      const changed = !this.ready || xor(parts, this.parts).length > 0;
      this.show({ ready: true, finished: !open.length, progress, ...(changed && { parts }) });
      if (!open.length || progress >= 1) return;
      yield PAUSE;

      const until = Math.min(started + roundMs, performance.now() + REDRAW_MS + panels.length);
      while (performance.now() < until && open.some((search) => !search.finished))
        for (const search of open) yield search.step();
    }
  }
}
