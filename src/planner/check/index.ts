import { type Bounds, boundsOf, placeBounds, placeOutline, SLACK } from '../geometry';
import type { Job, Layout, Placement } from '../types';
import { complete, type Task } from '../work';
import { contactOf, type Edge, edgesOf } from './edges';

/** Wider than the searches' slack, which adds up over a few roundings. */
const TOLERANCE = 10 * SLACK;

/** A bigger job drops each piece's edges once the sweep has passed it, to save memory. */
const MOST_PIECES_CACHED = 128;

interface Laid extends Bounds {
  index: number;
  placement: Placement;
}

const keyOf = ({ index, placement }: Laid) => index * 360 + placement.rotation;

/** Checks layouts of one job against its true outlines. It shares no geometry with the searches. */
export class Checker {
  private readonly bounds: Bounds[] = [];
  private readonly edges = new Map<number, Edge[]>();
  private work = 0;

  constructor(private readonly job: Job) {}

  /** What is wrong with the layout, or null when nothing is. */
  *faultOf(layout: Layout): Task<string | null> {
    const { pieces, width, margin = 0, gap = 0 } = this.job;
    if (layout.placements.length !== pieces.length) return 'each piece needs one placement';

    const laid: Laid[] = [];
    let length = 0;
    for (let index = 0; index < pieces.length; index++) {
      const { outline, rotations } = pieces[index]!;
      const placement = layout.placements[index]!;
      if (!rotations.includes(placement.rotation)) return `piece ${index} may not turn that way`;
      if (!Number.isFinite(placement.x + placement.y)) return `piece ${index} has no position`;
      const { minX, minY, maxX, maxY } = placeBounds((this.bounds[index] ??= boundsOf(outline)), placement);
      const onCloth = minX >= -TOLERANCE && minY >= margin - TOLERANCE && maxY <= width - margin + TOLERANCE;
      if (!onCloth) return `piece ${index} is off the cloth`;
      if (maxX > length) length = maxX;
      laid.push({ index, placement, minX, minY, maxX, maxY });
      if (index % 32 === 31) yield 100;
    }
    if (!(Math.abs(length - layout.length) <= TOLERANCE)) return 'the length is not that of the pieces';

    laid.sort((a, b) => a.minX - b.minX);
    yield laid.length;
    const reach = gap - TOLERANCE;
    for (let i = 0; i < laid.length; i++) {
      const a = laid[i]!;
      const end = a.maxX + reach;
      const top = a.maxY + reach;
      const bottom = a.minY - reach;
      let j = i + 1;
      for (; j < laid.length && laid[j]!.minX < end; j++) {
        const b = laid[j]!;
        if (b.minY >= top || b.maxY <= bottom) continue;
        const fault = this.clash(a, b);
        if (fault) return `pieces ${a.index} and ${b.index} ${fault}`;
        yield this.work;
        this.work = 0;
      }
      if (laid.length > MOST_PIECES_CACHED) this.edges.delete(keyOf(a));
      yield 1 + ((j - i) >> 3);
    }
    return null;
  }

  private clash(a: Laid, b: Laid): string | null {
    const gap = Math.max(0, (this.job.gap ?? 0) - TOLERANCE);
    const dx = b.placement.x - a.placement.x;
    const dy = b.placement.y - a.placement.y;
    const { shared, near, compared } = contactOf(this.edgesOf(a), this.edgesOf(b), dx, dy, gap);
    this.work += 10 + compared * (gap > 0 ? 2 : 1);
    const along = Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX);
    const across = Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY);
    if (shared > TOLERANCE * (Math.abs(along) + Math.abs(across))) return 'overlap';
    return near ? 'are nearer than the gap' : null;
  }

  private edgesOf(laid: Laid): Edge[] {
    const {
      index,
      placement: { rotation },
    } = laid;
    const key = keyOf(laid);
    let edges = this.edges.get(key);
    if (!edges) {
      edges = edgesOf(placeOutline(this.job.pieces[index]!.outline, { rotation, x: 0, y: 0 }));
      this.edges.set(key, edges);
      this.work += 3 * edges.length;
    }
    return edges;
  }
}

/** What is wrong with the layout, or null when nothing is. */
export function layoutFault(job: Job, layout: Layout): string | null {
  return complete(new Checker(job).faultOf(layout));
}

/** True when each piece lies on the cloth, turned as allowed, within the margins and a gap from the rest. */
export function checkLayout(job: Job, layout: Layout): boolean {
  return layoutFault(job, layout) === null;
}
