import type { Coroutine } from '../work';
import type { Arch } from './silhouette';

/**
 * This is added to every table entry to keep it positive. Storing it then rounds down, and 0 means "clear".
 */
export const BIAS = 32768;

/** An arch as its first point and its edges, steepest first, in cells. */
export interface Chain {
  x: number;
  y: number;
  /** The run and then the slope of each edge, ending in a sentinel that slopes less than any edge. */
  edges: number[];
  span: number;
}

/** The top of the Minkowski sum of some arches. */
export function chainOf(arches: Arch[], cellX: number, cellY: number): Chain {
  const edges: { run: number; slope: number }[] = [];
  let x = 0;
  let y = 0;
  let span = 0;
  for (const arch of arches) {
    x += arch[0]![0] / cellX;
    y += arch[0]![1] / cellY;
    for (let k = 1; k < arch.length; k++) {
      const run = (arch[k]![0] - arch[k - 1]![0]) / cellX;
      const rise = (arch[k]![1] - arch[k - 1]![1]) / cellY;
      span += run;
      if (run > 0) edges.push({ run, slope: rise / run });
      else if (rise > 0) y += rise;
    }
  }
  const flat: number[] = [];
  for (const { run, slope } of edges.sort((a, b) => b.slope - a.slope)) flat.push(run, slope);
  flat.push(0, -Infinity);
  return { x, y, span, edges: flat };
}

/** Raises a table's entries to the Minkowski sum of two chains, in whole cells. Returns the work done. */
function raise(
  cells: Uint16Array,
  origin: number,
  a: Chain,
  b: Chain,
  toleranceX: number,
  toleranceY: number,
) {
  const first = a.edges;
  const second = b.edges;
  let x = a.x + b.x;
  let y = a.y + b.y + BIAS + 1 - toleranceY;
  // Pieces that meet only at the ends of these chains slide past each other, so the ends are left out.
  let column = Math.floor(x + toleranceX) + 1;
  const end = x + a.span + b.span - toleranceX;
  const edges = (first.length + second.length) / 2 - 2;
  for (let left = edges, i = 1, j = 1; left > 0; left--) {
    let slope = first[i]!;
    let run;
    if (slope >= second[j]!) {
      run = first[i - 1]!;
      i += 2;
    } else {
      slope = second[j]!;
      run = second[j - 1]!;
      j += 2;
    }
    const next = x + run;
    const stop = next < end ? next : end;
    if (column < stop) {
      let height = y + slope * (column - x);
      let at = origin + column;
      column = Math.ceil(stop) | 0;
      for (const last = origin + column; at < last; at++) {
        if (height > cells[at]!) cells[at] = height;
        height += slope;
      }
    }
    x = next;
    y += slope * run;
  }
  return 1 + edges / 4 + (a.span + b.span) / 16;
}

/** The height of the sum of two chains at one column, which lies between its ends. */
function heightAt(a: Chain, b: Chain, column: number): number {
  let ahead = column - a.x - b.x;
  let y = a.y + b.y;
  for (let i = 1, j = 1; ;) {
    const fromA = a.edges[i]! >= b.edges[j]!;
    const slope = fromA ? a.edges[i]! : b.edges[j]!;
    const run = fromA ? a.edges[i - 1]! : b.edges[j - 1]!;
    if (run === 0) return y;
    if (ahead <= run) return y + slope * ahead;
    if (fromA) i += 2;
    else j += 2;
    ahead -= run;
    y += slope * run;
  }
}

/** One side of a pose, as seen from the high end of an axis. */
export interface Face {
  chains: Chain[];
  /** Its extent on the other axis, in cells. */
  low: number;
  high: number;
}

/**
 * One side of the no-fit polygon of every pair of poses, sampled at whole cells. A no-fit polygon is the set
 * of offsets at which two pieces overlap. When pose `b` is offset by `d` from pose `a` on the other axis, it
 * is clear of `a` from `cells[origins[a * poses + b] + d] - BIAS` onwards on this axis.
 */
export interface NoFit {
  cells: Uint16Array;
  origins: Int32Array;
  /** The same distance before it is rounded up. It is far slower to find. */
  exact: (a: number, b: number, offset: number) => number;
}

/** Memory for one axis's tables. Each grid reuses it, so that discarded tables do not pile up. */
export class TableSpace {
  private cells = new Uint16Array(0);

  take(size: number): Uint16Array {
    if (size > this.cells.length) this.cells = new Uint16Array(Math.ceil(1.1 * size));
    return this.cells.subarray(0, size).fill(0);
  }
}

/**
 * Builds a table for each pair of `used` poses, unless both are fixed, as those from `firstFixed` on are. Poses
 * `p` and `p ^ 1` are half turns of each other.
 */
export function* noFitOf(
  faces: Face[],
  used: number[],
  firstFixed: number,
  toleranceX: number,
  toleranceY: number,
  space: TableSpace,
): Coroutine<NoFit> {
  const count = faces.length;
  const origins = new Int32Array(count * count).fill(-1);
  const tables: number[] = [];
  let size = 0;
  for (const a of used) {
    for (const b of used) {
      if (origins[a * count + b]! >= 0 || (a >= firstFixed && b >= firstFixed)) continue;
      const low = faces[a]!.low - faces[b]!.high;
      // Turning both pieces and swapping them leaves the polygon as it was.
      origins[a * count + b] = origins[(b ^ 1) * count + (a ^ 1)] = size - low;
      size += faces[a]!.high - faces[b]!.low - low + 1;
      tables.push(a * count + b);
    }
    yield used.length;
  }
  const cells = space.take(size);
  for (const pair of tables) {
    const moving = faces[(pair % count) ^ 1]!.chains;
    for (const a of faces[Math.floor(pair / count)]!.chains) {
      for (const b of moving) yield raise(cells, origins[pair]!, a, b, toleranceX, toleranceY);
    }
  }
  const exact = (a: number, b: number, offset: number) => {
    let height = -Infinity;
    for (const fixed of faces[a]!.chains) {
      for (const moving of faces[b ^ 1]!.chains) {
        const ahead = offset - fixed.x - moving.x;
        if (ahead <= toleranceX || ahead >= fixed.span + moving.span - toleranceX) continue;
        height = Math.max(height, heightAt(fixed, moving, offset));
      }
    }
    return height;
  };
  return { cells, origins, exact };
}
