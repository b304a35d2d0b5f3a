import { range } from 'es-toolkit/math';
import { mm } from '../../domain/lengths';
import { boundsOf, type Placement, type Point } from '../../geometry';
import { between, cross, directionOf, dot, fromTo } from '../../geometry/vectors';
import type { Sail } from '../../patterns/sail/outline';

/** Where the two seams across the sail meet the luff and the leech, as shares of their lengths from the foot. */
const [LOWER_SEAM, UPPER_SEAM] = [0.3, 0.62];
const GORES = { head: 3, body: 4, fan: 3 };

/** Turns a gore so that the roll runs from its first corner to the middle of its far side, along the load. */
function alongTheRoll(code: string, corners: Point[], [from, to]: [Point, Point]) {
  const along = directionOf(from, to);
  const turned = corners.map((corner): Point => [
    dot(along, fromTo(from, corner)),
    cross(along, fromTo(from, corner)),
  ]);
  const { minX, minY, maxX, maxY } = boundsOf(turned);
  const points = turned.map(([x, y]): Point => [Math.round(x - minX), Math.round(y - minY)]);
  const [width, length] = [mm(Math.round(maxY - minY)), mm(Math.round(maxX - minX))];
  return { code, width, length, shape: { kind: 'imported' as const, points } };
}

const steps = (from: Point, to: Point, count: number) =>
  range(count).map((index): [Point, Point] => [
    between(from, to, index / count),
    between(from, to, (index + 1) / count),
  ]);

/** The flat panels of a tri-radial headsail: fans from the Head, Tack and Clew, and the Body between them. */
export function radialPanels({ corners: { tack, clew, head } }: Sail) {
  const seamAt = (share: number): [Point, Point] => [between(tack, head, share), between(clew, head, share)];
  const [lower, upper] = [seamAt(LOWER_SEAM), seamAt(UPPER_SEAM)];
  const [top, bottom] = [between(...lower, 0.5), between(tack, clew, 0.5)];
  const fan = (letter: string, corner: Point, ends: [Point, Point][]) =>
    ends.map((end, index) =>
      alongTheRoll(`${letter}${index + 1}`, [corner, ...end], [corner, between(...end, 0.5)]),
    );
  const tops = steps(...upper, GORES.body);
  return [
    ...fan('H', head, steps(...upper, GORES.head)),
    ...steps(...lower, GORES.body).map((foot, index) => {
      const [left, right] = tops[index] ?? upper;
      const axis: [Point, Point] = [between(left, right, 0.5), between(...foot, 0.5)];
      return alongTheRoll(`B${index + 1}`, [left, ...foot, right], axis);
    }),
    ...fan('T', tack, [...steps(bottom, top, GORES.fan), ...steps(top, lower[0], GORES.fan)]),
    ...fan('C', clew, [...steps(lower[1], top, GORES.fan), ...steps(top, bottom, GORES.fan)]),
  ];
}

/**
 * Where the planner lays the genoa's panels, with a few millimetres between them so that the places hold in either
 * system of units. A search would keep a phone waiting for seconds. Saving the plan checks them like any others.
 */
export const PLACES: Record<string, Placement> = {
  H1: { rotation: 180, x: 3492, y: 748 },
  H2: { rotation: 180, x: 16778, y: 1083 },
  H3: { rotation: 0, x: 14146, y: 766 },
  B1: { rotation: 0, x: 8164, y: 773 },
  B2: { rotation: 0, x: 14527, y: 4 },
  B3: { rotation: 180, x: 2925, y: 1516 },
  B4: { rotation: 0, x: 8224, y: 4 },
  T1: { rotation: 180, x: 13433, y: 1041 },
  T2: { rotation: 0, x: 3868, y: 421 },
  T3: { rotation: 180, x: 9846, y: 1053 },
  T4: { rotation: 180, x: 16950, y: 1516 },
  T5: { rotation: 0, x: 722, y: 4 },
  T6: { rotation: 0, x: 751, y: 476 },
  C1: { rotation: 0, x: 5506, y: 4 },
  C2: { rotation: 0, x: 11497, y: 4 },
  C3: { rotation: 0, x: 5052, y: 1067 },
  C4: { rotation: 180, x: 6325, y: 1461 },
  C5: { rotation: 180, x: 6182, y: 808 },
  C6: { rotation: 0, x: 11268, y: 628 },
};
