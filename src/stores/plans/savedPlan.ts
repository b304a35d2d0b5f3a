import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { PlanDetail } from '../../data/queries/plans';
import type { UnitSystem } from '../../domain/lengths';
import { cutSheet } from '../../files/cutSheet';
import { printHtml } from '../../platform/print';
import { pictureOfSaved, type Picture } from './picture';
import { inSlices } from './slices';

/** The picture of a saved plan, which is worked out between frames. */
export class SavedPlan {
  picture: Picture | null = null;
  failed = false;

  constructor(
    readonly plan: PlanDetail,
    private readonly system: UnitSystem,
  ) {
    makeObservable(this, { picture: observableRef, failed: observable });
  }

  /** Returns the way to stop. */
  draw = (): (() => void) => {
    const running = new AbortController();
    inSlices(pictureOfSaved(this.plan, this.system), running.signal).then(
      (picture) => picture && runInAction(() => (this.picture = picture)),
      () => runInAction(() => (this.failed = true)),
    );
    return () => running.abort();
  };

  async print(): Promise<void> {
    const { picture: cut, plan, system } = this;
    if (!cut) return;
    const { name, html } = cutSheet({
      cut,
      roll: plan.roll,
      options: plan,
      system,
      plannedAt: plan.createdAt,
    });
    await printHtml(html, name);
  }
}
