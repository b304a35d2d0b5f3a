import { minBy, sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { apply, turning } from '../../geometry/matrix';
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

/** Every direction worth trying, by an estimate of the cloth that it takes, least first. */
export function directionsByCloth(rim: readonly RimEdge[], surface: Surface, roll: Roll): Direction[] {
  const corners = rim.map(({ spots }) => spots[0]!);
  const ring = rim.flatMap(({ spots }) =>
    range(8).map((step) => spots[Math.floor((step * (spots.length - 1)) / 8)]!),
  );
  const slopes = ring.filter((_, index) => index % 2 === 0).map(([x, y]) => surface.at([0.7 * x, 0.7 * y]));

  function estimate({ degrees, along }: Direction): number {
    const turn = turning((-degrees * Math.PI) / 180);
    const points = ring.map((spot) => apply(turn, spot[0], spot[1]));
    const ys = points.map((point) => point[1]);
    const [low, high] = [Math.min(...ys), Math.max(...ys)];
    const steepest = Math.max(...slopes.map((slope) => Math.abs(apply(turn, slope[1], slope[2])[1])));
    const width = (high - low) * Math.hypot(1, steepest) * roll.shrink[1] + 3 * roll.hemMm;
    const count = Math.max(Math.ceil((width - roll.seamMm) / Math.max(roll.widthMm - roll.seamMm, 100)), 1);

    const laneMm = (high - low) / (count * LANES);
    const lanes: Lanes = range(count * LANES).map(() => ({ start: Infinity, end: -Infinity }));
    const laneOf = (y: number) => Math.min(Math.floor((y - low) / laneMm), lanes.length - 1);
    points.forEach((to, index) => {
      const from = points.at(index - 1)!;
      const last = laneOf(Math.max(from[1], to[1]));
      for (let lane = laneOf(Math.min(from[1], to[1])); lane <= last; lane++) {
        const reach = lanes[lane]!;
        for (let side = 0; side < 2; side++) {
          const share = (low + (lane + side) * laneMm - from[1]) / (to[1] - from[1] || 1e-9);
          const x = from[0] + (to[0] - from[0]) * (share < 0 ? 0 : share > 1 ? 1 : share);
          if (x - roll.hemMm < reach.start) reach.start = x - roll.hemMm;
          if (x + roll.hemMm > reach.end) reach.end = x + roll.hemMm;
        }
      }
    });
    const cloths = range(count).map((cloth) => lanes.slice(cloth * LANES, (cloth + 1) * LANES));
    return lengthTaken(cloths) * (along ? 1 : ODD_ANGLE_COST);
  }

  const named = [...sidesOf(corners.length), ...diagonalsOf(corners.length)].map((name) =>
    directionAlong(name, corners),
  );
  const odd = range(STEP_DEGREES, 180, STEP_DEGREES).map((degrees): Direction => ({ degrees }));
  const scored = [...named, ...odd].map((direction) => ({ direction, mm: Math.round(estimate(direction)) }));
  return sortBy(scored, ['mm']).map(({ direction }) => direction);
}
