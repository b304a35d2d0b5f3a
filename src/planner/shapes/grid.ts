import { sum } from 'es-toolkit/math';

import {
  boundsOf,
  placeBounds,
  placeOutline,
  TOLERANCE_MM,
  type Bounds,
  type Outline,
  type Placement,
  type Point,
} from '../../geometry';
import { NO_FIT } from '../config';
import { usableWidth } from '../fit';
import type { Layout, Problem } from '../types';
import type { Coroutine } from '../work';
import type { Kind } from './kinds';
import { chainOf, type Face, type NoFit, noFitOf, type TableSpace } from './noFit';
import { type Arch, archesOver, silhouetteOf } from './silhouette';

const { finestCell, discSides, snapCellBelow } = NO_FIT;

/** A kind of piece in one rotation. Its anchor is the cell near its middle by which it is positioned. */
interface Pose {
  outline: Outline;
  /** Lays the outline with its anchor at the origin. */
  placement: Placement;
  /** Whole cells around the outline and half the gap. */
  box: Bounds;
  /** How far along the outline reaches past its anchor, in millimetres. */
  reach: number;
}

export interface GridAxis extends NoFit {
  /** Millimetres to a cell. */
  cell: number;
  /** The extent of each pose about its anchor. */
  poseLow: Int32Array;
  poseHigh: Int32Array;
}

/** Something that pieces must keep a gap from and that cannot move, such as a flaw. */
interface FixedPiece {
  pose: number;
  x: number;
  y: number;
}

/** A problem restated in whole cells, with each piece grown by half the gap. */
export interface Grid {
  problem: Problem;
  poses: Pose[];
  /** The poses that each piece may take. */
  choices: number[][];
  /** These are numbered on from the last piece. */
  fixed: FixedPiece[];
  areas: number[];
  width: number;
  /** The length that the longest piece needs. */
  shortest: number;
  along: GridAxis;
  across: GridAxis;
}

/** Where each piece's anchor lies on a grid. */
export interface Arrangement {
  pose: Int32Array;
  x: Int32Array;
  y: Int32Array;
  /** The length of its strip. */
  length: number;
}

/** No piece may span more cells than this, so that the sum of two extents fits a 16-bit table entry. */
const MOST_CELLS = 15000;
const MM_PER_INCH = 25.4;

/** The top of a polygon drawn round a circle, flat where it meets either axis. */
function discArch(radius: number): Arch {
  const reach = radius / Math.cos(Math.PI / discSides);
  return Array.from({ length: discSides / 2 }, (_, k): Point => {
    const angle = ((2 * k + 1) * Math.PI) / discSides;
    return [-reach * Math.cos(angle), reach * Math.sin(angle)];
  });
}

/** The quarter turns, 0 or 90, that a kind takes with or without a further half turn. */
export const quartersOf = (kind: Kind) =>
  ([0, 90] as const).filter((q) => kind.rotations.some((r) => r % 180 === q));

/**
 * Returns a cell of about the `wanted` size that divides the `room` across the cloth. Pieces can fill the
 * room exactly only if the cell divides their `widths` too, so it is based on the millimetre or the inch,
 * whichever divides more of them.
 */
export function cellAcross(wanted: number, room: number, widths: number[]): number {
  const basedOn = (unit: number) => unit * 2 ** Math.ceil(Math.log2(wanted / unit));
  const dividingRoom = (cell: number) => room / Math.ceil((room - TOLERANCE_MM) / cell);
  const widthsDividedBy = (cell: number) =>
    widths.filter((width) => Math.abs(width - cell * Math.round(width / cell)) < TOLERANCE_MM).length;
  const metric = dividingRoom(wanted < snapCellBelow ? Math.min(1, basedOn(1)) : wanted);
  const imperial = dividingRoom(basedOn(MM_PER_INCH));
  return widthsDividedBy(imperial) > widthsDividedBy(metric) ? imperial : metric;
}

/** The cell sizes at which the no-fit tables hold about `budget` entries. */
function cellSizes(problem: Problem, kinds: Kind[], fixed: Bounds[], budget: number): Point {
  const gap = problem.gap ?? 0;
  const sizes = kinds.flatMap((kind) =>
    kind.rotations.map((rotation) => {
      const { minX, minY, maxX, maxY } = placeBounds(kind.bounds, { rotation, x: 0, y: 0 });
      return [maxX - minX + gap, maxY - minY + gap] as const;
    }),
  );
  const room = usableWidth(problem) + gap;
  const cellOn = (axis: 0 | 1) => {
    const total = sum(sizes.map((size) => size[axis]));
    const fixedSizes = fixed.map((b) => gap + (axis === 0 ? b.maxX - b.minX : b.maxY - b.minY));
    const longest = Math.max(...sizes.map((size) => size[axis]), ...fixedSizes);
    const span = (total + sum(fixedSizes)) * sizes.length + total * fixed.length;
    return Math.max((2 * span) / budget, longest / MOST_CELLS, finestCell);
  };
  const widths = sizes.map((size) => size[1]);
  return [cellOn(0), cellAcross(cellOn(1), room, widths)];
}

/** A pose and its half turn. `bounds` are the outline's once it is turned by the placement's rotation. */
function halfTurns(outline: Outline, bounds: Bounds, placement: Placement, box: Bounds): Pose[] {
  const { rotation, x, y } = placement;
  return [
    { outline, placement, box, reach: bounds.maxX + x },
    {
      outline,
      placement: { rotation: rotation === 0 ? 180 : 270, x: -x, y: -y },
      box: { minX: -box.maxX, minY: -box.maxY, maxX: -box.minX, maxY: -box.minY },
      reach: -bounds.minX - x,
    },
  ];
}

function posesOfKind(kind: Kind, rotation: 0 | 90, gap: number, [cellX, cellY]: Point): Pose[] {
  const bounds = placeBounds(kind.bounds, { rotation, x: 0, y: 0 });
  const { minX, minY, maxX, maxY } = bounds;
  const columns = Math.max(1, Math.ceil((maxX - minX + gap - 2 * TOLERANCE_MM) / cellX));
  const rows = Math.max(1, Math.ceil((maxY - minY + gap - 2 * TOLERANCE_MM) / cellY));
  const box = { minX: -(columns >> 1), minY: -(rows >> 1), maxX: (columns + 1) >> 1, maxY: (rows + 1) >> 1 };
  const x = box.minX * cellX + gap / 2 - minX;
  const y = box.minY * cellY + gap / 2 - minY;
  return halfTurns(kind.outline, bounds, { rotation, x, y }, box);
}

/** Anchors an outline at the cell near its middle, without moving it on to the grid. */
function anchored(outline: Outline, { gap = 0, margin = 0 }: Problem, [cellX, cellY]: Point) {
  const bounds = boundsOf(outline);
  const left = Math.floor((bounds.minX + TOLERANCE_MM) / cellX);
  const right = Math.ceil((bounds.maxX + gap - TOLERANCE_MM) / cellX);
  const bottom = Math.floor((bounds.minY - margin + TOLERANCE_MM) / cellY);
  const top = Math.ceil((bounds.maxY - margin + gap - TOLERANCE_MM) / cellY);
  const x = (left + right) >> 1;
  const y = (bottom + top) >> 1;
  const placement = { rotation: 0, x: gap / 2 - x * cellX, y: gap / 2 - margin - y * cellY } as const;
  const box = { minX: left - x, minY: bottom - y, maxX: right - x, maxY: top - y };
  return { x, y, poses: halfTurns(outline, bounds, placement, box) };
}

function* axisOf(
  poses: Pose[],
  used: number[],
  firstFixed: number,
  gap: number,
  cells: Point,
  axis: 0 | 1,
  space: TableSpace,
): Coroutine<GridAxis> {
  const cell = cells[axis];
  const otherCell = cells[1 - axis]!;
  const growth = gap > 0 ? [discArch(gap / 2)] : [];
  const tolerance = Math.min(cell, otherCell);
  const faces: Face[] = [];
  for (const { outline, placement, box } of poses) {
    const placed = placeOutline(outline, placement);
    const silhouette = silhouetteOf(axis === 1 ? placed : placed.map((p): Point => [p[1], p[0]]));
    yield 4 * placed.length;
    const chains = archesOver(silhouette, tolerance).map((arch) =>
      chainOf([arch, ...growth], otherCell, cell),
    );
    faces.push(
      axis === 1 ? { chains, low: box.minX, high: box.maxX } : { chains, low: box.minY, high: box.maxY },
    );
    yield 10 + 4 * placed.length;
  }
  return {
    ...(yield* noFitOf(
      faces,
      used,
      firstFixed,
      (2 * TOLERANCE_MM) / otherCell,
      (2 * TOLERANCE_MM) / cell,
      space,
    )),
    cell,
    poseLow: Int32Array.from(poses, ({ box }) => (axis === 1 ? box.minY : box.minX)),
    poseHigh: Int32Array.from(poses, ({ box }) => (axis === 1 ? box.maxY : box.maxX)),
  };
}

/** Builds the finest grid whose no-fit tables hold about `budget` entries. `fixedOutlines` lie on the cloth. */
export function* gridOf(
  problem: Problem,
  kinds: Kind[],
  fixedOutlines: Outline[],
  budget: number,
  spaces: [TableSpace, TableSpace],
): Coroutine<Grid> {
  const gap = problem.gap ?? 0;
  const distinct = [...new Set(kinds)];
  const cells = cellSizes(problem, distinct, fixedOutlines.map(boundsOf), budget);
  const poses: Pose[] = [];
  const posesOf = new Map(distinct.map((kind): [Kind, number[]] => [kind, []]));
  for (const [kind, own] of posesOf) {
    for (const pose of quartersOf(kind).flatMap((q) => posesOfKind(kind, q, gap, cells))) {
      if (kind.rotations.includes(pose.placement.rotation)) own.push(poses.length);
      poses.push(pose);
    }
  }
  const firstFixed = poses.length;
  const fixed = fixedOutlines.map((outline): FixedPiece => {
    const { x, y, poses: own } = anchored(outline, problem, cells);
    return { x, y, pose: poses.push(...own) - own.length };
  });
  const used = [...[...posesOf.values()].flat(), ...fixed.map(({ pose }) => pose)];
  const lengthOf = (pose: number) => poses[pose]!.box.maxX - poses[pose]!.box.minX;
  yield 20 * poses.length;
  return {
    problem,
    poses,
    choices: kinds.map((kind) => posesOf.get(kind)!),
    shortest: Math.max(...[...posesOf.values()].map((own) => Math.min(...own.map(lengthOf)))),
    fixed,
    areas: kinds.map((kind) => kind.area),
    width: Math.round((usableWidth(problem) + gap) / cells[1]),
    along: yield* axisOf(poses, used, firstFixed, gap, cells, 0, spaces[0]),
    across: yield* axisOf(poses, used, firstFixed, gap, cells, 1, spaces[1]),
  };
}

/** Converts an arrangement to a layout, with its anchors moved to the fractional places `x`. */
export function layoutOf(
  { problem, poses, along, across }: Grid,
  { pose, y }: Arrangement,
  x: Float64Array,
): Layout {
  const { gap = 0, margin = 0 } = problem;
  let length = 0;
  const placements = problem.pieces.map((_, piece): Placement => {
    const { placement, reach } = poses[pose[piece]!]!;
    const anchor = x[piece]! * along.cell - gap / 2;
    length = Math.max(length, anchor + reach);
    return {
      rotation: placement.rotation,
      x: anchor + placement.x,
      y: margin - gap / 2 + y[piece]! * across.cell + placement.y,
    };
  });
  return { placements, length };
}

/** The nearest arrangement to a layout. Rounding may leave it with small overlaps. */
export function arrangementOf({ problem, poses, choices, along, across }: Grid, layout: Layout): Arrangement {
  const { gap = 0, margin = 0 } = problem;
  const pose = Int32Array.from(layout.placements, ({ rotation }, piece) => {
    return choices[piece]!.find((p) => poses[p]!.placement.rotation === rotation)!;
  });
  const offset = (piece: number) => poses[pose[piece]!]!.placement;
  return {
    pose,
    length: Math.ceil((layout.length + gap - 2 * TOLERANCE_MM) / along.cell),
    x: Int32Array.from(layout.placements, ({ x }, i) => Math.round((x - offset(i).x + gap / 2) / along.cell)),
    y: Int32Array.from(layout.placements, ({ y }, i) =>
      Math.round((y - offset(i).y + gap / 2 - margin) / across.cell),
    ),
  };
}
