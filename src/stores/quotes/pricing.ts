import { makeObservable, observable, runInAction } from 'mobx';
import { saveEstimate } from '../../data/commands/estimates';
import type { QuoteToPrice } from '../../data/queries/quotes';
import { isBody, quotedPlacesOf, sizeKey } from '../../domain/estimates';
import type { PricedOption, QuoteCloth, QuoteLayout } from '../../domain/estimates';
import { formatCount, formatSize, type Length } from '../../domain/lengths';
import { MOST_PLANNED, PLAIN, tooWideFor } from '../../domain/plans/options';
import { nameSome } from '../../domain/text';
import { inSlices, PAUSE, type Steps } from '../../longWork';
import { diagramOf, type PlanDiagram } from '../plans/diagram';
import { RollSearch } from '../plans/rollSearch';
import type { QuotedPanel, QuoteParts } from './parts';

/** How long each width is searched. Rectangles settle much sooner than shapes. */
const SEARCH_MS = { rectangles: 1500, shapes: 6000 };
const TURN_MS = 300;

export interface Laid {
  length: Length;
  layout: QuoteLayout;
  diagram: PlanDiagram;
  /** Whether an assembly has other panels on this width than it has now. */
  remakes: boolean;
}

/** `splitId` names a single panel that could be split into cloths. */
export type Trial = Laid | { problem: string; splitId?: string };

type Search = RollSearch<QuotedPanel & { projectId: string; projectName: string }>;

export const isLaid = (trial?: Trial): trial is Laid => !!trial && 'length' in trial;

/** Lays a quote out on every width that it is being tried on. A width that has been searched is remembered. */
export class Pricing {
  searching = false;

  private readonly trials = observable.map<string, Trial>({}, { deep: false });
  private readonly searches = new Map<string, { search: Search; msLeft: number; remakes: boolean }>();
  private running = new AbortController();

  constructor(
    private readonly quote: QuoteToPrice,
    private readonly parts: QuoteParts,
    private readonly searchMs = SEARCH_MS,
  ) {
    makeObservable(this, { searching: observable });
  }

  /** Each option that has a width, with the quote's cloths as they would be if it were chosen. */
  private trialsOf(all: readonly QuoteCloth[]) {
    return all.flatMap((cloth, index) =>
      cloth.options.flatMap(({ width }, option) => {
        const cloths = all.map((each) => (each === cloth ? { ...cloth, chosen: option } : each));
        const remade = this.parts.remadeFor(cloth.parts, cloths);
        if ([width, ...remade].some(Number.isNaN)) return [];
        const remakes = this.parts.remadeFor(cloth.parts.filter(isBody), cloths).some(Boolean);
        const key = JSON.stringify([[...cloth.parts].sort(), cloth.oneWay, width, remade]);
        return { key, index, option, cloth, cloths, width, remakes };
      }),
    );
  }

  /** What is known so far of each option of each cloth. A width that cannot be read is NaN, and has no trial. */
  resultsOf(cloths: readonly QuoteCloth[]): (Trial | undefined)[][] {
    const results = cloths.map(({ options }) => options.map((): Trial | undefined => undefined));
    for (const { key, index, option } of this.trialsOf(cloths))
      results[index]?.splice(option, 1, this.trials.get(key));
    return results;
  }

  /** Resolves when every option has had its search. */
  async layOut(cloths: readonly QuoteCloth[]): Promise<void> {
    this.running.abort();
    const { signal } = (this.running = new AbortController());
    runInAction(() => (this.searching = true));
    await inSlices(this.work(cloths), signal).catch(() => {
      for (const { key } of this.trialsOf(cloths))
        if (!this.trials.has(key)) this.show(key, { problem: "Couldn't lay these panels out" });
    });
    if (!signal.aborted) this.stop();
  }

  stop = (): void => {
    this.running.abort();
    runInAction(() => (this.searching = false));
  };

  /** Null unless every chosen option is laid out. It keeps the figures that are on show, and drops an option that has none. */
  saving(cloths: readonly QuoteCloth[]) {
    const results = this.resultsOf(cloths);
    if (!cloths.every(({ chosen }, index) => isLaid(results[index]?.[chosen]))) return null;
    const laid = cloths.map((cloth, index) => {
      const kept = cloth.options.flatMap(({ width, priceCents, priceUnit }, option) => {
        const trial = results[index]?.[option];
        if (!isLaid(trial)) return [];
        const priced: PricedOption = { width, priceCents, priceUnit, length: trial.length };
        return { priced, layout: trial.layout, isChosen: option === cloth.chosen };
      });
      const [options, chosen] = [
        kept.map(({ priced }) => priced),
        kept.findIndex(({ isChosen }) => isChosen),
      ];
      return { cloth: { ...cloth, options, chosen }, layouts: kept.map(({ layout }) => layout) };
    });
    return saveEstimate({
      projectId: this.quote.project.id,
      readAs: this.quote.readAs,
      cloths: laid.map(({ cloth }) => cloth),
      layouts: laid.map(({ layouts }) => layouts),
      changed: this.parts.changedFor(cloths),
    });
  }

  private show(key: string, trial: Trial) {
    runInAction(() => this.trials.set(key, trial));
  }

  private *showBest(key: string, search: Search, remakes: boolean): Steps {
    const [{ best: layout, laid, length, order }, shown] = [search, this.trials.get(key)];
    if (isLaid(shown) && shown.length <= length) return;
    const diagram = yield* diagramOf(laid, { rollWidth: order.cloth.width, length });
    const [codes, sizes] = [order.panels.map(({ code }) => code), order.panels.map(sizeKey)];
    this.show(key, { length, layout: { ...layout, codes, sizes }, diagram, remakes });
  }

  private *start({ key, cloth, cloths, width, remakes }: ReturnType<Pricing['trialsOf']>[number]): Steps {
    yield PAUSE;
    const panels = this.parts.panelsOf(cloth.parts, cloths);
    if (typeof panels === 'string') return this.show(key, { problem: panels });
    if (panels.length > MOST_PLANNED)
      return this.show(key, {
        problem: `At most ${formatCount(MOST_PLANNED)} panels can be laid out on one cloth`,
      });
    const laidOn = { width, oneWay: cloth.oneWay };
    const tooWide = tooWideFor(panels, laidOn, PLAIN);
    if (tooWide.length)
      return this.show(key, {
        problem: `Cloth ${formatSize(width, this.parts.system, 'down')} wide is too narrow for ${nameSome(tooWide.map(({ code }) => code))}`,
        splitId: this.quote.panels.find(({ id, assemblyId }) => !assemblyId && id === tooWide[0]?.id)?.id,
      });

    const { id: projectId, name: projectName } = this.quote.project;
    // The saved layout is the one to beat, so that pricing again adds no more than the panels that have changed.
    const placesOf = this.quote.estimate && quotedPlacesOf(this.quote.estimate);
    const order = {
      panels: panels.map((panel) => ({ ...panel, projectId, projectName, quoted: placesOf?.(panel.code) })),
      cloth: laidOn,
      options: PLAIN,
    };
    const search = yield* RollSearch.start(order);
    yield* this.showBest(key, search, remakes);
    const msLeft = this.searchMs[panels.some(({ shape }) => shape) ? 'shapes' : 'rectangles'];
    this.searches.set(key, { search, msLeft, remakes });
  }

  private *work(cloths: readonly QuoteCloth[]): Steps {
    const wanted = this.trialsOf(cloths);
    for (const trial of wanted) if (!this.trials.has(trial.key)) yield* this.start(trial);
    for (let busy = true; busy;) {
      busy = false;
      for (const { key } of wanted) {
        const open = this.searches.get(key);
        if (!open || open.search.finished || open.msLeft <= 0) continue;
        busy = true;
        const until = performance.now() + Math.min(TURN_MS, open.msLeft);
        while (!open.search.finished && performance.now() < until) yield open.search.step();
        yield* this.showBest(key, open.search, open.remakes);
        open.msLeft -= TURN_MS;
      }
    }
  }
}
