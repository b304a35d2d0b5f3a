import { signedAreaOf, type Outline } from '../../geometry';

/** An edge of an outline, directed along the roll so that `x0` is never beyond `x1`. */
export interface Edge {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
  slope: number;
  /** 1 when the piece lies below the edge, -1 above it, and 0 when the edge runs straight across. */
  side: number;
}

/** The outline's edges in order along the roll. */
export function edgesOf(outline: Outline): Edge[] {
  const winding = Math.sign(signedAreaOf(outline));
  return outline
    .map((from, i): Edge => {
      const to = outline[(i + 1) % outline.length]!;
      const a = from[0] < to[0] ? from : to;
      const b = a === from ? to : from;
      const run = b[0] - a[0];
      const side = run === 0 ? 0 : a === from ? -winding : winding;
      return { x0: a[0], y0: a[1], x1: b[0], y1: b[1], slope: run === 0 ? 0 : (b[1] - a[1]) / run, side };
    })
    .sort((a, b) => a.x0 - b.x0);
}

/**
 * Returns what two edges add to the area that their outlines share, with `f` moved by (dx, dy). An outline is
 * the regions under its top edges less the regions under its bottom edges. The signed terms of all pairs
 * therefore add up to the shared area, even if the outlines are concave or touch.
 */
function sharedArea(e: Edge, f: Edge, dx: number, dy: number): number {
  const start = f.x0 + dx;
  const end = f.x1 + dx;
  const from = e.x0 > start ? e.x0 : start;
  const run = (e.x1 < end ? e.x1 : end) - from;
  if (run <= 0) return 0;
  const before = e.y0 + e.slope * (from - e.x0) - f.y0 - dy - f.slope * (from - start);
  const after = before + (e.slope - f.slope) * run;
  if (before <= 0 && after <= 0) return 0;
  const peak = before > after ? before : after;
  const mean = before >= 0 && after >= 0 ? before + after : (peak * peak) / Math.abs(before - after);
  return (-e.side * f.side * mean * run) / 2;
}

function squaredDistance(x: number, y: number, { x0, y0, x1, y1 }: Edge): number {
  const u = x1 - x0;
  const v = y1 - y0;
  const along = ((x - x0) * u + (y - y0) * v) / (u * u + v * v || 1);
  const t = along < 0 ? 0 : along > 1 ? 1 : along;
  const offX = x0 + t * u - x;
  const offY = y0 + t * v - y;
  return offX * offX + offY * offY;
}

/** Whether an end of one edge is within `gap` of the other. Edges that cross show up as shared area. */
function tooNear(e: Edge, f: Edge, dx: number, dy: number, gap: number): boolean {
  const above = f.y0 + dy - gap;
  const aboveEnd = f.y1 + dy - gap;
  if (above > e.y0 && above > e.y1 && aboveEnd > e.y0 && aboveEnd > e.y1) return false;
  const below = f.y0 + dy + gap;
  const belowEnd = f.y1 + dy + gap;
  if (below < e.y0 && below < e.y1 && belowEnd < e.y0 && belowEnd < e.y1) return false;
  const least = gap * gap;
  return (
    squaredDistance(f.x0 + dx, f.y0 + dy, e) < least ||
    squaredDistance(f.x1 + dx, f.y1 + dy, e) < least ||
    squaredDistance(e.x0 - dx, e.y0 - dy, f) < least ||
    squaredDistance(e.x1 - dx, e.y1 - dy, f) < least
  );
}

export interface Contact {
  /** The area that the outlines share. */
  shared: number;
  /** Whether they come nearer than the gap. */
  near: boolean;
  /** The number of edge pairs compared. */
  compared: number;
}

/** Sweeps along the roll, meeting each pair of edges that lie side by side once. `b` is moved by (dx, dy). */
export function contactOf(a: Edge[], b: Edge[], dx: number, dy: number, gap: number): Contact {
  let shared = 0;
  let near = false;
  let compared = 0;
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    const e = a[i]!;
    const f = b[j]!;
    if (e.x0 <= f.x0 + dx) {
      const reach = e.x1 + gap - dx;
      for (let k = j; k < b.length && b[k]!.x0 <= reach; k++, compared++) {
        shared += sharedArea(e, b[k]!, dx, dy);
        if (gap > 0 && tooNear(e, b[k]!, dx, dy, gap)) near = true;
      }
      i++;
    } else {
      const reach = f.x1 + gap + dx;
      for (let k = i; k < a.length && a[k]!.x0 <= reach; k++, compared++) {
        shared += sharedArea(a[k]!, f, dx, dy);
        if (gap > 0 && tooNear(a[k]!, f, dx, dy, gap)) near = true;
      }
      j++;
    }
  }
  return { shared, near, compared };
}
