import { LayoutChecker } from './check';
import { SCHEDULE } from './config';
import type { Layout, Problem, Search } from './types';
import { runOneStep, type Coroutine } from './work';

/** Wraps a search so that only layouts that pass the check are shown. Checking takes steps of its own. */
export class CheckedSearch implements Search {
  best: Layout;
  private candidate: Layout;
  private check: Coroutine<string | null> | null = null;
  private stepsOwed = 0;

  private constructor(
    private readonly checker: LayoutChecker,
    private readonly search: Search,
  ) {
    this.best = this.candidate = search.best;
  }

  static *of(problem: Problem, search: Search): Coroutine<Search> {
    const checker = new LayoutChecker(problem);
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
      this.stepsOwed += SCHEDULE.searchStepsPerCheckStep;
      const ended = runOneStep(this.check);
      if (ended) this.check = null;
      if (ended?.result === null) this.best = this.candidate;
    } else if (!search.finished) {
      if (this.stepsOwed > 0) this.stepsOwed--;
      search.step();
    }
  }
}
