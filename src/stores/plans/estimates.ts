import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { observable, runInAction } from 'mobx';
import type { Span } from '../../domain/lengths';
import type { Brief } from '../../domain/plans/job';
import { layingKey, type PlanCloth } from '../../domain/plans/options';
import { areaOf } from '../../planner/geometry';
import { inSlices, type Work } from './slices';
import { Trial } from './trial';

/** Every width gets a figure at once, and then a longer search to bring it near the truth. */
const PASSES_MS = [200, 2500];

export interface Estimate {
  /** A layout of this length exists. */
  length: Span;
  /** A longer search will not get below this. */
  leastMm: number;
}

/** What the same panels take from each width of cloth, by a short search of each. */
export class Estimates {
  private readonly found = observable.map<string, Estimate>({}, { deep: false });

  constructor(private readonly brief: Omit<Brief, 'cloth'>) {}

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

  private *work(cloths: readonly PlanCloth[]): Work {
    for (const searchMs of PASSES_MS)
      for (const cloth of uniqBy(cloths, layingKey)) {
        const known = this.of(cloth);
        if (known && known.leastMm >= known.length.mm) continue;
        const trial = yield* Trial.start({ ...this.brief, cloth });
        const until = performance.now() + searchMs;
        while (!trial.finished && performance.now() < until) yield trial.step();
        const { length, job, finished } = trial;
        const leastMm = finished
          ? length.mm
          : sumBy(job.pieces, ({ outline }) => areaOf(outline)) / job.width;
        if (!known || length.mm <= known.length.mm)
          runInAction(() => this.found.set(layingKey(cloth), { length, leastMm }));
      }
  }
}
