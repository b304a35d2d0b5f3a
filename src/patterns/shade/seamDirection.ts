import { chunk, minBy, sortBy } from 'es-toolkit/array';
import { meanBy, range } from 'es-toolkit/math';
import { boundsOf, type Outline } from '../../geometry';
import { apply, turning } from '../../geometry/matrix';
import { NARROWEST_CLOTH_MM } from '../cloths';
import type { Shrink } from './flatten';
import { cornerOf, diagonalsOf, sidesOf } from './fixings';
import type { RimEdge } from './rim';
import type { Surface } from './surface';
import type { Spot } from './space';

export interface Direction {
  /** Anticlockwise from AB. */
  degrees: number;
  /** The side or diagonal that the seams follow, if they follow one. */
  along?: string;
}

export interface Roll {
  widthMm: number;
  seamMm: number;
  hemMm: number;
  shrink: Shrink;
}

const LANES = 6;
const STEP_DEGREES = 10;
/** A side or diagonal is easier to work to, so an odd angle must save this much more. */
const ODD_ANGLE_COST = 1.02;
/** So must another seam. */
const SEAM_COST = 1.01;

export function directionAlong(name: string, corners: readonly Spot[]): Direction {
  const [from, to] = [corners[cornerOf(name)]!, corners[cornerOf(name.slice(1))]!];
  return {
    degrees: ((Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI + 360) % 180,
    along: name,
  };
}

/** Where a cloth starts and ends in each lane across the roll. */
type Lanes = { start: number; end: number }[];

/** The length of roll that cloths take when each is slid up to the last, either way round. */
function lengthTaken(cloths: Lanes[]): number {
  let reached = new Array<number>(LANES).fill(0);
  for (const cloth of cloths) {
    const turned = cloth.map(({ start, end }) => ({ start: -end, end: -start })).reverse();
    const choices = [cloth, turned].map((lanes) => {
      const slide = Math.max(...lanes.map(({ start }, lane) => reached[lane]! - start));
      return lanes.map(({ end }, lane) => Math.max(end + slide, reached[lane]!));
    });
    reached = minBy(choices, (ends) => Math.max(...ends))!;
  }
  return Math.max(...reached);
}

/** Where an outline starts and ends in each of `count` lanes, of which the first starts at `low`. */
function lanesOf(outline: Outline, low: number, laneMm: number, count: number, marginMm: number): Lanes {
  const lanes: Lanes = range(count).map(() => ({ start: Infinity, end: -Infinity }));
  const laneOf = (y: number) => Math.min(Math.floor((y - low) / laneMm), count - 1);
  outline.forEach((to, index) => {
    const from = outline.at(index - 1)!;
    const last = laneOf(Math.max(from[1], to[1]));
    for (let lane = laneOf(Math.min(from[1], to[1])); lane <= last; lane++) {
      const reach = lanes[lane]!;
      for (let side = 0; side < 2; side++) {
        const share = (low + (lane + side) * laneMm - from[1]) / (to[1] - from[1] || 1e-9);
        const x = from[0] + (to[0] - from[0]) * (share < 0 ? 0 : share > 1 ? 1 : share);
        if (x - marginMm < reach.start) reach.start = x - marginMm;
        if (x + marginMm > reach.end) reach.end = x + marginMm;
      }
    }
  });
  return lanes;
}

const costOf = (cloths: Lanes[], { along }: Direction) =>
  lengthTaken(cloths) * (along ? 1 : ODD_ANGLE_COST) * SEAM_COST ** cloths.length;

/** About how much of the roll these cut lines take, for comparing with a `Trial`'s cost. */
export const costOfCutting = (cutLines: readonly Outline[], direction: Direction, { widthMm }: Roll) =>
  costOf(
    cutLines.map((line) => lanesOf(line, 0, widthMm / LANES, LANES, 0)),
    direction,
  );

/** A direction to try, and about how much it is likely to take. */
export interface Trial {
  direction: Direction;
  cloths: number;
  cost: number;
}

/** Every direction worth trying, the most promising first. The estimate is from the sail as drawn, not flattened. */
export function directionsByCloth(rim: readonly RimEdge[], surface: Surface, roll: Roll): Trial[] {
  const corners = rim.map(({ spots }) => spots[0]!);
  const ring = rim.flatMap(({ spots }) =>
    range(8).map((step) => spots[Math.floor((step * (spots.length - 1)) / 8)]!),
  );
  const slopes = ring.filter((_, index) => index % 4 === 0).map(([x, y]) => surface.at([0.7 * x, 0.7 * y]));
  // Seams curve more as the twist grows, so cloths that nearly fill the roll risk becoming one cloth more.
  const doubtful = 0.01 + 0.3 * Math.max(...slopes.map((slope) => Math.hypot(slope[1], slope[2])));

  function estimate(direction: Direction): Trial {
    const turn = turning((-direction.degrees * Math.PI) / 180);
    const points = ring.map((spot) => apply(turn, spot[0], spot[1]));
    const { minY, maxY } = boundsOf(points);
    const sloping = meanBy(slopes, (slope) => Math.hypot(1, apply(turn, slope[1], slope[2])[1]));
    const width = (maxY - minY) * sloping * roll.shrink[1] + 2 * roll.hemMm;
    const pitch = Math.max(roll.widthMm - roll.seamMm, NARROWEST_CLOTH_MM);
    const cloths = Math.max(Math.ceil((width - roll.seamMm) / pitch), 1);
    const lanes = lanesOf(points, minY, (maxY - minY) / (cloths * LANES), cloths * LANES, roll.hemMm);
    const spare = 1 - (width - roll.seamMm) / (cloths * pitch);
    const risk = Math.max(1 - spare / doubtful, 0);
    const cost = roll.shrink[0] * costOf(chunk(lanes, LANES), direction) * (1 + (0.5 * risk) / cloths);
    return { direction, cloths, cost: Math.round(cost) };
  }

  const named = [...sidesOf(corners.length), ...diagonalsOf(corners.length)].map((name) =>
    directionAlong(name, corners),
  );
  const odd = range(STEP_DEGREES, 180, STEP_DEGREES).map((degrees): Direction => ({ degrees }));
  return sortBy([...named, ...odd].map(estimate), ['cost']);
}
