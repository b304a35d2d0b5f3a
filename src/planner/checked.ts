import { Checker } from './check';
import type { Job, Layout, Search } from './types';
import { advance, type Task } from './work';

/** Steps of search between checks, for each step that the last check took. */
const SEARCH_PER_CHECK = 8;

/** Shows only those layouts of a search that pass the check, which it runs in slices of its own. */
export class CheckedSearch implements Search {
  best: Layout;
  private candidate: Layout;
  private check: Task<string | null> | null = null;
  private stepsOwed = 0;

  private constructor(
    private readonly checker: Checker,
    private readonly search: Search,
  ) {
    this.best = this.candidate = search.best;
  }

  static *of(job: Job, search: Search): Task<Search> {
    const checker = new Checker(job);
    const fault = yield* checker.faultOf(search.best);
    if (fault) throw new Error(`The first layout is invalid: ${fault}.`);
    return new CheckedSearch(checker, search);
  }

  get finished(): boolean {
    return this.search.finished && this.best === this.search.best;
  }

  step(): void {
    const { search } = this;
    if (!this.check && search.best !== this.candidate && (this.stepsOwed === 0 || search.finished)) {
      this.candidate = search.best;
      this.check = this.checker.faultOf(this.candidate);
    }
    if (this.check) {
      this.stepsOwed += SEARCH_PER_CHECK;
      const ended = advance(this.check);
      if (ended) this.check = null;
      if (ended?.result === null) this.best = this.candidate;
    } else if (!search.finished) {
      if (this.stepsOwed > 0) this.stepsOwed--;
      search.step();
    }
  }
}
