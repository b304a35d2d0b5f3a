import type { Span } from '../../domain/lengths';
import { frame as frameOf, lineOn, type Brief } from '../../domain/plans/job';
import type { PlanPanel } from '../../domain/plans/options';
import { Checker, prepareSearch, type Job, type Layout, type Search } from '../../planner';
import { PAUSE, type Work } from './slices';

/** Fixed, so that the same panels go through the same layouts every time. */
const SEED = 1;

/** The search for one brief, which can be put down and taken up again. */
export class Trial<Panel extends PlanPanel> {
  private constructor(
    readonly brief: Brief<Panel>,
    readonly frame: ReturnType<typeof frameOf>,
    readonly job: Job,
    private readonly search: Search,
    private readonly floor: Layout | null,
  ) {}

  /** `given` is a layout to beat, which counts only if it is valid. */
  static *start<Panel extends PlanPanel>(brief: Brief<Panel>, given?: Layout): Work<Trial<Panel>> {
    const framed = frameOf(brief);
    yield PAUSE;
    for (const panel of brief.panels) yield lineOn(panel, brief, framed.measure);
    const job = framed.job();
    yield PAUSE;
    const search = yield* prepareSearch(job, SEED);
    const known = given && !(yield* new Checker(job).faultOf(given)) ? given : null;
    const floor = known && (!framed.rows || known.length < framed.rows.length) ? known : framed.rows;
    return new Trial(brief, framed, job, search, floor);
  }

  /** Simple rows, which are the easiest to mark out, until the search has something shorter. */
  get best(): Layout {
    const { floor, search } = this;
    return floor && floor.length <= search.best.length + 1e-3 ? floor : search.best;
  }

  /** Each panel with its cut line, and its place in the best layout. */
  get laid() {
    const { brief, job, best } = this;
    return brief.panels.flatMap((panel, index) => {
      const [piece, placement] = [job.pieces[index], best.placements[index]];
      return piece && placement ? { panel, outline: piece.outline, placement } : [];
    });
  }

  get length(): Span {
    return this.frame.lengthOf(this.best.length);
  }

  get finished(): boolean {
    return this.search.finished;
  }

  step(): void {
    this.search.step();
  }
}
