import { makeAutoObservable, observable } from 'mobx';
import type { ChosenPanel } from '../data/queries/panels';
import type { PanelStatus } from '../domain/records';

/** The panels that are ticked in one list. */
export class Selection {
  active = false;
  private readonly chosen = observable.map<string, PanelStatus>();

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  get ids(): string[] {
    return [...this.chosen.keys()];
  }

  withStatus(status: PanelStatus): string[] {
    return this.ids.filter((id) => this.chosen.get(id) === status);
  }

  /** How a row shows: a fold may have only some of its panels ticked. */
  tickOf(ids: readonly string[]): boolean | 'mixed' {
    const count = ids.filter((id) => this.chosen.has(id)).length;
    return count === ids.length || (count > 0 && 'mixed');
  }

  /** Ticks all the panels of a row, or clears them if they were all ticked. */
  toggle(ids: readonly string[], status: PanelStatus): void {
    const clearing = this.tickOf(ids) === true;
    this.active = true;
    for (const id of ids)
      if (clearing) this.chosen.delete(id);
      else this.chosen.set(id, status);
  }

  choose(panels: readonly ChosenPanel[]): void {
    this.active = true;
    this.chosen.replace(panels.map(({ id, status }) => [id, status] as const));
  }

  /** Takes the news of the panels that were asked about. Those missing from it have been deleted. */
  follow(asked: readonly string[], found: readonly ChosenPanel[]): void {
    const statuses = new Map(found.map(({ id, status }) => [id, status]));
    for (const id of asked) {
      const status = statuses.get(id);
      if (!status) this.chosen.delete(id);
      else if (this.chosen.has(id)) this.chosen.set(id, status);
    }
  }

  stop(): void {
    this.active = false;
    this.chosen.clear();
  }
}
