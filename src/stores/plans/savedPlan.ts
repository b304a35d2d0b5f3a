import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { PlanDetail } from '../../data/queries/plans';
import type { UnitSystem } from '../../domain/lengths';
import { cutSheet } from '../../files/cutSheet';
import type { Loft } from '../loft';
import { outletOf } from '../outlet';
import { diagramOfSaved, type PlanDiagram } from './diagram';
import { inSlices } from '../../longWork';

/** The diagram of a saved plan, which is worked out between frames. */
export class SavedPlan {
  diagram: PlanDiagram | null = null;
  failed = false;

  constructor(
    readonly plan: PlanDetail,
    private readonly system: UnitSystem,
  ) {
    makeObservable(this, { diagram: observableRef, failed: observable });
  }

  /** Returns the way to stop. */
  draw = (): (() => void) => {
    const running = new AbortController();
    inSlices(diagramOfSaved(this.plan), running.signal).then(
      (diagram) => diagram && runInAction(() => (this.diagram = diagram)),
      () => runInAction(() => (this.failed = true)),
    );
    return () => running.abort();
  };

  async print(loft: Loft): Promise<void> {
    const { diagram: cut, plan, system } = this;
    if (!cut) return;
    const { name, html } = cutSheet({
      cut,
      roll: plan.roll,
      options: plan,
      system,
      plannedAt: plan.createdAt,
    });
    await outletOf(loft).print(html, name);
  }
}
