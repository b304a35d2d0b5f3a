import { sumBy } from 'es-toolkit/math';
import { observable, runInAction } from 'mobx';
import type { Span } from '../../domain/lengths';
import type { Brief } from '../../domain/plans/job';
import type { PlanCloth } from '../../domain/plans/options';
import { areaOf } from '../../planner/geometry';
import { inSlices, type Work } from './slices';
import { Trial } from './trial';

const GLANCE_MS = 400;

export interface Estimate {
  /** A layout of this length exists. */
  length: Span;
  /** A longer search will not get below this. */
  leastMm: number;
}

const keyOf = ({ widthMm, oneWay }: PlanCloth) => `${widthMm}/${oneWay}`;

/** What the same panels take from each width of cloth, by a short search of each. */
export class Estimates {
  private readonly found = observable.map<string, Estimate>({}, { deep: false });

  constructor(private readonly brief: Omit<Brief, 'cloth'>) {}

  of(cloth: PlanCloth): Estimate | undefined {
    return this.found.get(keyOf(cloth));
  }

  /** Returns the way to stop. */
  compare(cloths: readonly PlanCloth[]): () => void {
    const running = new AbortController();
    // A roll without an estimate can still be chosen, and its own search then reports the failure.
    inSlices(this.work(cloths), running.signal).catch(() => undefined);
    return () => running.abort();
  }

  private *work(cloths: readonly PlanCloth[]): Work {
    for (const cloth of cloths) {
      if (this.of(cloth)) continue;
      const trial = yield* Trial.start({ ...this.brief, cloth });
      const until = performance.now() + GLANCE_MS;
      while (!trial.finished && performance.now() < until) yield trial.step();
      const { length, job, finished } = trial;
      const leastMm = finished ? length.mm : sumBy(job.pieces, ({ outline }) => areaOf(outline)) / job.width;
      runInAction(() => this.found.set(keyOf(cloth), { length, leastMm }));
    }
  }
}
