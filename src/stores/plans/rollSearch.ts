import { sumBy } from 'es-toolkit/math';
import { mm, type Length } from '../../domain/lengths';
import { cutLineOf } from '../../domain/plans/cutLine';
import { lengthTaken, problemOf, rowsLayoutOf, type CutOrder } from '../../domain/plans/cutOrder';
import type { PlanPanel } from '../../domain/plans/options';
import { quotedLayoutsOf } from '../../domain/plans/quoted';
import { areaOf } from '../../geometry';
import { LayoutChecker, prepareSearch, type Problem, type Layout, type Search } from '../../planner';
import { PAUSE, type Steps } from '../../longWork';

/** Fixed, so that the same panels go through the same layouts every time. */
const SEED = 1;

/** The search for a layout on one roll. It can be put down and taken up again. */
export class RollSearch<Panel extends PlanPanel> {
  private areaMm2?: number;

  private constructor(
    readonly order: CutOrder<Panel>,
    readonly problem: Problem,
    private readonly search: Search,
    private readonly rows: Layout | null,
    private readonly toBeat: Layout | null,
  ) {}

  /** `given` is a layout to beat, in place of the quoted ones. Each counts only if it is valid. */
  static *start<Panel extends PlanPanel>(order: CutOrder<Panel>, given?: Layout): Steps<RollSearch<Panel>> {
    const rows = rowsLayoutOf(order);
    yield PAUSE;
    // Each cut line is remembered, so this spreads the slow part of `problemOf` over several frames.
    for (const panel of order.panels) yield cutLineOf(panel);
    const problem = problemOf(order);
    yield PAUSE;
    const search = yield* prepareSearch(problem, SEED);
    let known: Layout | undefined;
    for (const layout of given ? [given] : quotedLayoutsOf(order))
      if (!known && !(yield* new LayoutChecker(problem).faultOf(layout))) known = layout;
    const toBeat = known && (!rows || known.length < rows.length) ? known : rows;
    return new RollSearch(order, problem, search, rows, toBeat);
  }

  /** Simple rows, which are the easiest to mark out, until the search has something that takes less cloth. */
  get best(): Layout {
    const { toBeat, search, rows } = this;
    return toBeat && lengthTaken(toBeat, rows) <= lengthTaken(search.best, rows) ? toBeat : search.best;
  }

  /** Each panel with its cut line, and its place in the best layout. */
  get laid() {
    const { order, problem, best } = this;
    return order.panels.flatMap((panel, index) => {
      const [piece, placement] = [problem.pieces[index], best.placements[index]];
      return piece && placement ? { panel, outline: piece.outline, placement } : [];
    });
  }

  get length(): Length {
    return lengthTaken(this.best, this.rows);
  }

  /** No layout is shorter than this. */
  get least(): Length {
    const { pieces, width } = this.problem;
    this.areaMm2 ??= sumBy(pieces, ({ outline }) => areaOf(outline));
    return this.finished ? this.length : mm(this.areaMm2 / width);
  }

  get finished(): boolean {
    return this.search.finished;
  }

  step(): void {
    this.search.step();
  }
}
