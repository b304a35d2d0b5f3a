import { uniqBy } from 'es-toolkit/array';
import { observable, runInAction } from 'mobx';
import type { Length } from '../../domain/lengths';
import type { CutOrder } from '../../domain/plans/cutOrder';
import { layingKey, type PlanCloth } from '../../domain/plans/options';
import { inSlices, type Steps } from '../../longWork';
import { RollSearch } from './rollSearch';

/** Every width gets a figure at once, and then a longer search to bring it near the truth. */
const PASSES_MS = [200, 2500];

export interface Estimate {
  /** A layout of this length exists. */
  length: Length;
  /** A longer search will not get below this. */
  least: Length;
}

/** What the same panels take from each width of cloth, by a short search of each. */
export class Estimates {
  private readonly found = observable.map<string, Estimate>({}, { deep: false });

  constructor(private readonly order: Omit<CutOrder, 'cloth'>) {}

  of(cloth: PlanCloth): Estimate | undefined {
    return this.found.get(layingKey(cloth));
  }

  /** Returns the way to stop. */
  compare(cloths: readonly PlanCloth[]): () => void {
    const running = new AbortController();
    // A roll without an estimate can still be chosen, and its own search then reports the failure.
    inSlices(this.work(cloths), running.signal).catch(() => undefined);
    return () => running.abort();
  }

  private *work(cloths: readonly PlanCloth[]): Steps {
    for (const searchMs of PASSES_MS)
      for (const cloth of uniqBy(cloths, layingKey)) {
        const known = this.of(cloth);
        if (known && known.least >= known.length) continue;
        const search = yield* RollSearch.start({ ...this.order, cloth });
        const until = performance.now() + searchMs;
        while (!search.finished && performance.now() < until) yield search.step();
        const { length, least } = search;
        if (!known || length <= known.length)
          runInAction(() => this.found.set(layingKey(cloth), { length, least }));
      }
  }
}
