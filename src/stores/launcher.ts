import { action, makeObservable, observableRef } from 'mobx';
import { CannotOpen } from '../data/migrate';
import { openRecords } from '../data/open';
import { waitToBeAlone } from '../platform/alone';
import { Loft } from './loft';

export type Launch =
  | { state: 'opening' }
  | { state: 'open'; loft: Loft }
  | { state: 'elsewhere' }
  | { state: 'newer' }
  | { state: 'unreadable'; cause: string };

/** Opens the loft's records, or says why it cannot. */
export class Launcher {
  launch: Launch = { state: 'opening' };

  constructor() {
    makeObservable<this, 'show'>(this, { launch: observableRef, show: action });
    void waitToBeAlone(() => this.show({ state: 'elsewhere' })).then(this.open);
  }

  open = async (): Promise<void> => {
    try {
      this.show({ state: 'open', loft: new Loft(await openRecords()) });
    } catch (error) {
      if (error instanceof CannotOpen && error.reason === 'newer') this.show({ state: 'newer' });
      else this.show({ state: 'unreadable', cause: rootCause(error) });
    }
  };

  private show(launch: Launch): void {
    this.launch = launch;
  }
}

function rootCause(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? rootCause(error.cause) : error.message;
}
