import {
  boundsOf,
  placeBounds,
  placeOutline,
  rectangle,
  LAYOUT_TOLERANCE_MM,
  type Bounds,
  type Outline,
  type Placement,
} from '../../geometry';
import { SCHEDULE } from '../config';
import type { Layout, Problem } from '../types';
import { runToEnd, type Coroutine } from '../work';
import { contactOf, type Edge, edgesOf } from './edges';

const { maxPiecesCached } = SCHEDULE;

interface PlacedPiece extends Bounds {
  /** Flaws are numbered on from the last piece. */
  index: number;
  outline: Outline;
  placement: Placement;
}

const keyOf = ({ index, placement }: PlacedPiece) => index * 360 + placement.rotation;

/** Checks layouts against the true outlines. It shares no overlap test with the searches that it judges. */
export class LayoutChecker {
  private readonly bounds: Bounds[] = [];
  private readonly edges = new Map<number, Edge[]>();
  private work = 0;

  constructor(
    private readonly problem: Problem,
    private readonly tolerance = LAYOUT_TOLERANCE_MM,
  ) {}

  /** What is wrong with the layout, or null when nothing is. */
  *faultOf(layout: Layout): Coroutine<string | null> {
    const { pieces, width, margin = 0, gap = 0, flaws = [] } = this.problem;
    if (layout.placements.length !== pieces.length) return 'each piece needs one placement';

    const laid: PlacedPiece[] = [];
    let length = 0;
    for (let index = 0; index < pieces.length; index++) {
      const { outline, rotations } = pieces[index]!;
      const placement = layout.placements[index]!;
      if (!rotations.includes(placement.rotation)) return `piece ${index} may not turn that way`;
      if (!Number.isFinite(placement.x + placement.y)) return `piece ${index} has no position`;
      const { minX, minY, maxX, maxY } = placeBounds((this.bounds[index] ??= boundsOf(outline)), placement);
      const onCloth =
        minX >= -this.tolerance && minY >= margin - this.tolerance && maxY <= width - margin + this.tolerance;
      if (!onCloth) return `piece ${index} is off the cloth`;
      if (maxX > length) length = maxX;
      laid.push({ index, outline, placement, minX, minY, maxX, maxY });
      if (index % 32 === 31) yield 100;
    }
    if (!(Math.abs(length - layout.length) <= this.tolerance)) return 'the length is not that of the pieces';

    flaws.forEach(({ x, y, l, w }, flaw) => {
      const placement = { rotation: 0, x, y } as const;
      const bounds = { minX: x, minY: y, maxX: x + l, maxY: y + w };
      laid.push({ index: pieces.length + flaw, outline: rectangle(l, w), placement, ...bounds });
    });
    laid.sort((a, b) => a.minX - b.minX);
    yield laid.length;
    const reach = gap - this.tolerance;
    for (let i = 0; i < laid.length; i++) {
      const a = laid[i]!;
      const end = a.maxX + reach;
      const top = a.maxY + reach;
      const bottom = a.minY - reach;
      let j = i + 1;
      for (; j < laid.length && laid[j]!.minX < end; j++) {
        const b = laid[j]!;
        if (b.minY >= top || b.maxY <= bottom) continue;
        if (a.index >= pieces.length && b.index >= pieces.length) continue;
        const fault = this.clash(a, b);
        if (fault) return `${this.namesOf(a.index, b.index)} ${fault}`;
        yield this.work;
        this.work = 0;
      }
      if (laid.length > maxPiecesCached) this.edges.delete(keyOf(a));
      yield 1 + ((j - i) >> 3);
    }
    return null;
  }

  private namesOf(a: number, b: number): string {
    const flaw = Math.max(a, b) - this.problem.pieces.length;
    return flaw < 0 ? `pieces ${a} and ${b}` : `piece ${Math.min(a, b)} and flaw ${flaw}`;
  }

  private clash(a: PlacedPiece, b: PlacedPiece): string | null {
    const gap = Math.max(0, (this.problem.gap ?? 0) - this.tolerance);
    const dx = b.placement.x - a.placement.x;
    const dy = b.placement.y - a.placement.y;
    const { shared, near, compared } = contactOf(this.edgesOf(a), this.edgesOf(b), dx, dy, gap);
    this.work += 10 + compared * (gap > 0 ? 2 : 1);
    const along = Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX);
    const across = Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY);
    if (shared > this.tolerance * (Math.abs(along) + Math.abs(across))) return 'overlap';
    return near ? 'are nearer than the gap' : null;
  }

  private edgesOf(laid: PlacedPiece): Edge[] {
    const { rotation } = laid.placement;
    const key = keyOf(laid);
    let edges = this.edges.get(key);
    if (!edges) {
      edges = edgesOf(placeOutline(laid.outline, { rotation, x: 0, y: 0 }));
      this.edges.set(key, edges);
      this.work += 3 * edges.length;
    }
    return edges;
  }
}

/** What is wrong with the layout, or null when nothing is. */
export function layoutFault(problem: Problem, layout: Layout, tolerance?: number): string | null {
  return runToEnd(new LayoutChecker(problem, tolerance).faultOf(layout));
}

/** True when each piece lies on the cloth, turned as allowed, within the margins and a gap from the rest and from flaws. */
export function checkLayout(problem: Problem, layout: Layout, tolerance?: number): boolean {
  return layoutFault(problem, layout, tolerance) === null;
}
