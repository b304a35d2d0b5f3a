import {
  placeBounds,
  placeOutline,
  signedAreaOf,
  TOLERANCE_MM,
  type Outline,
  type Placement,
  type Point,
  type Rotation,
} from '../../geometry';
import { NO_FIT, RASTER } from '../config';
import { usableWidth } from '../fit';
import { flawsWithin } from '../flaws';
import { cellAcross, quartersOf } from '../shapes/grid';
import type { Kind } from '../shapes/kinds';
import type { Problem } from '../types';
import type { Coroutine } from '../work';

const { discSides } = NO_FIT;
const { rowsPerPiece, maxRows, cellsPerPiece, cornerTolerance, areaPower } = RASTER;

/** Adding this and dropping the fraction rounds up, but leaves a whole number with a floating-point error alone. */
const ROUND_UP = 1 - 1e-8;

/** A point of an outline that juts out along the roll. Links are faster than indexes in an interpreter. */
export class Corner {
  constructor(
    readonly row: number,
    readonly at: number,
    public next: Corner | null,
  ) {}
}

/** A kind in one rotation, grown by half the gap, as the cells that it spans in each of its rows. */
export interface Profile {
  /** Lays the outline so that its first row and its first cell are at the origin. */
  placement: Placement;
  rows: number;
  length: number;
  /** Where each row starts and ends. */
  starts: number[];
  ends: number[];
  /** The sum of `ends` over the rows before each. */
  endSums: number[];
  /** Two pieces can meet only at a corner of one of them. */
  startCorners: Corner | null;
  endCorners: Corner | null;
}

/** All the pieces of one kind. */
export interface Lot {
  kind: Kind;
  pieces: number[];
  profiles: Profile[];
}

/** The cloth as thin rows that run along the roll. Its memory grows only in step with the number of kinds. */
export interface Raster {
  problem: Problem;
  rows: number;
  /** Millimetres to a cell along the roll, and to a row across it. */
  cell: number;
  row: number;
  /** The rows that a typical piece covers on average, and its length in cells. */
  thickness: number;
  length: number;
  /** Largest kind first. */
  lots: Lot[];
  /** In order along the roll. */
  flaws: { start: number; end: number; low: number; high: number }[];
}

/** Traces a polygon drawn round a circle as it is carried round an anticlockwise outline. */
function grown(outline: Outline, radius: number): Outline {
  const turn = (2 * Math.PI) / discSides;
  const reach = radius / Math.cos(turn / 2);
  const sides = outline.map((from, k) => {
    const to = outline[(k + 1) % outline.length]!;
    return (Math.floor(Math.atan2(from[0] - to[0], to[1] - from[1]) / turn) + discSides) % discSides;
  });
  const points: Point[] = [];
  outline.forEach(([x, y], k) => {
    for (let side = sides.at(k - 1)!; ; side = (side + 1) % discSides) {
      points.push([x + reach * Math.cos((side + 0.5) * turn), y + reach * Math.sin((side + 0.5) * turn)]);
      if (side === sides[k]) break;
    }
  });
  return points;
}

/** The furthest cell that an anticlockwise outline reaches in each row. */
function endsOf(outline: Outline, rows: number, { cell, row }: Raster): number[] {
  const ends: number[] = [];
  for (let r = 0; r < rows; r++) ends.push(0);
  const slack = (2 * TOLERANCE_MM) / row;
  for (let k = 0, from = outline.at(-1)!; k < outline.length; from = outline[k++]!) {
    const to = outline[k]!;
    if (to[1] <= from[1]) continue;
    const low = from[1] / row;
    const high = to[1] / row;
    const slope = (to[0] - from[0]) / cell / (high - low);
    const most = Math.max(from[0], to[0]) / cell + ROUND_UP;
    let r = (low + slack) | 0;
    let x = from[0] / cell + ROUND_UP + slope * (r - low + (slope > 0 ? 1 : 0));
    for (const last = Math.min(rows, Math.ceil(high - slack)) | 0; r < last; r++, x += slope) {
      const end = (x < most ? x : most) | 0;
      if (end > ends[r]!) ends[r] = end;
    }
  }
  return ends;
}

/** The first and last rows, and those that jut out, as Douglas and Peucker's simplification finds them. */
function cornerRowsOf(ends: number[], tolerance: number): number[] {
  const corners = [0, ends.length - 1];
  const split = (low: number, high: number) => {
    const span = high - low;
    const rise = ends[high]! - ends[low]!;
    let furthest = low;
    let most = (tolerance * span) | 0;
    let juts = false;
    for (let r = low + 1, chord = ends[low]! * span; r < high; r++) {
      const off = ends[r]! * span - (chord += rise);
      if (off <= most && -off <= most) continue;
      juts = off > 0;
      most = juts ? off : -off;
      furthest = r;
    }
    if (furthest === low) return;
    if (juts) corners.push(furthest);
    split(low, furthest);
    split(furthest, high);
  };
  split(0, ends.length - 1);
  return corners;
}

/**
 * The profiles of a kind in a rotation and in its half turn. Each one's starts are the other's ends. The first
 * begins `lift` millimetres into its first row.
 */
export function halfTurns(raster: Raster, kind: Kind, rotation: Rotation, lift = 0): Profile[] {
  const { gap = 0 } = raster.problem;
  const { minX, minY, maxX, maxY } = placeBounds(kind.bounds, { rotation, x: 0, y: 0 });
  const rows = Math.max(1, Math.ceil((lift + maxY - minY + gap - 2 * TOLERANCE_MM) / raster.row)) | 0;
  const length = ((maxX - minX + gap) / raster.cell + ROUND_UP) | 0;
  const [x, y] = [gap / 2 - minX, lift + gap / 2 - minY];
  const anticlockwise = signedAreaOf(kind.outline) > 0 ? kind.outline : [...kind.outline].reverse();
  const outline = gap > 0 ? grown(anticlockwise, gap / 2) : anticlockwise;
  const sides = [
    { rotation, x, y },
    { rotation: ((rotation + 180) % 360) as Rotation, x: length * raster.cell - x, y: rows * raster.row - y },
  ].map((placement) => {
    const ends = endsOf(placeOutline(outline, placement), rows, raster);
    return { placement, ends, corners: cornerRowsOf(ends, 1 + cornerTolerance * length) };
  });
  return sides.map(({ placement, ends, corners }, k) => {
    const other = sides[1 - k]!;
    const starts: number[] = [];
    const endSums = [0];
    for (let r = 0, sum = 0; r < rows; r++) {
      starts.push(length - other.ends[rows - 1 - r]!);
      endSums.push((sum += ends[r]!));
    }
    let startCorners: Corner | null = null;
    let endCorners: Corner | null = null;
    for (const r of other.corners)
      startCorners = new Corner(rows - 1 - r, starts[rows - 1 - r]!, startCorners);
    for (const r of corners) endCorners = new Corner(r, ends[r]!, endCorners);
    return { placement, rows, length, starts, ends, endSums, startCorners, endCorners };
  });
}

/** Lays a profile whose first cell is `x` and whose first row is `y`. */
export function placementAt(
  { problem, cell, row }: Raster,
  { placement }: Profile,
  x: number,
  y: number,
): Placement {
  const { gap = 0, margin = 0 } = problem;
  return {
    rotation: placement.rotation,
    x: x * cell - gap / 2 + placement.x,
    y: margin - gap / 2 + y * row + placement.y,
  };
}

export function* rasterOf(problem: Problem, kinds: Kind[]): Coroutine<Raster> {
  const { gap = 0, margin = 0 } = problem;
  const copies = new Map<Kind, number[]>();
  let [weights, logLength, logThickness] = [0, 0, 0];
  for (const [piece, kind] of kinds.entries()) {
    if (!copies.get(kind)?.push(piece)) copies.set(kind, [piece]);
    const weight = kind.area ** areaPower;
    weights += weight;
    logLength += weight * Math.log(kind.length + gap);
    logThickness += weight * Math.log(kind.area / kind.length + gap);
    yield 3;
  }
  const distinct = [...copies.keys()].sort((a, b) => b.area - a.area);
  yield 2 * distinct.length;

  const thickness = Math.exp(logThickness / weights);
  const room = usableWidth(problem) + gap;
  const widths = distinct.map(({ bounds }) => bounds.maxY - bounds.minY + gap);
  const row = cellAcross(Math.max(thickness / rowsPerPiece, room / maxRows), room, widths);
  const rows = Math.round(room / row) | 0;
  const cell = Math.exp(logLength / weights) / cellsPerPiece;
  const flaws = flawsWithin(problem, Infinity).map(({ minX, minY, maxX, maxY }) => ({
    start: Math.floor(minX / cell),
    end: Math.ceil((maxX + gap) / cell),
    low: Math.max(0, Math.floor((minY - margin + TOLERANCE_MM) / row)),
    high: Math.min(rows, Math.ceil((maxY - margin + gap - TOLERANCE_MM) / row)),
  }));
  flaws.sort((a, b) => a.start - b.start);
  const raster: Raster = {
    problem,
    rows,
    cell,
    row,
    thickness: thickness / row,
    length: cellsPerPiece,
    lots: [],
    flaws,
  };
  yield distinct.length;

  for (const kind of distinct) {
    const all = quartersOf(kind).flatMap((quarter) => halfTurns(raster, kind, quarter));
    const profiles = all.filter(({ placement }) => kind.rotations.includes(placement.rotation));
    raster.lots.push({ kind, pieces: copies.get(kind)!, profiles });
    yield all.length * (10 + kind.outline.length * (gap > 0 ? 1.5 : 0.7) + 0.6 * all[0]!.rows);
  }
  return raster;
}
