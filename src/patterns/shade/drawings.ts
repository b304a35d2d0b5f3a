import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { areaOf, boundsOf, type Point } from '../../geometry';
import { moved } from '../../geometry/vectors';
import type { AssemblyDrawing } from '../assembly';
import { letterOf, pairsAround, sidesOf } from './fixings';
import { cornersWithin, flatOf } from './rim';
import type { Spot } from './space';
import type { SiteMeasure, Survey } from './survey';

/** The sail on its posts, seen from one side and a little above. */
export interface Twist {
  drawing: AssemblyDrawing;
  cloths: Point[][];
}

const LOOKING_DOWN = (15 * Math.PI) / 180;

const sizeOf = (points: readonly Point[]) => {
  const { minX, maxX, minY, maxY } = boundsOf(points);
  return Math.max(maxX - minX, maxY - minY);
};

/** From above: the hardware from each fixing to its corner, and the sides as they were measured. */
export function planOf(
  fixings: readonly Spot[],
  corners: readonly Spot[],
  site: SiteMeasure,
): AssemblyDrawing {
  const plan = fixings.map(flatOf);
  const level = plan.map(([x, y]): Spot => [x, y, 0]);
  const outside = cornersWithin(
    level,
    plan.map(() => -sizeOf(plan) / 16),
    [0, 0, 1],
  );
  const sides = sidesOf(site.corners);
  return {
    guides: plan.map((fixing, corner) => [fixing, flatOf(corners[corner]!)]),
    labels: outside.map((spot, corner) => ({ text: letterOf(corner), at: flatOf(spot) })),
    dimensions: pairsAround(plan).map(([from, to], side) => ({
      from,
      to,
      length: site.distances[sides[side]!]!,
    })),
  };
}

const seenFrom =
  (radians: number) =>
  (spot: Spot): Point => [
    spot[0] * Math.cos(radians) - spot[1] * Math.sin(radians),
    (spot[0] * Math.sin(radians) + spot[1] * Math.cos(radians)) * Math.sin(LOOKING_DOWN) +
      spot[2] * Math.cos(LOOKING_DOWN),
  ];

/** The cloths on their posts, from the side where the posts stand clearest of each other and the sail shows. */
export function twistOf(
  { fixings, hasHeights }: Survey,
  corners: readonly Spot[],
  cloths: readonly Spot[][],
): Twist {
  const size = sizeOf(fixings.map(flatOf));
  const lowest = Math.min(...fixings.map((spot) => spot[2]));
  const ground = hasHeights && lowest > size / 10 && lowest < size ? 0 : lowest - size / 4;
  const views = range(-60, 61, 5).map((degrees) => seenFrom((degrees * Math.PI) / 180));
  const see = maxBy(views, (view) => {
    const points = fixings.map(view);
    const xs = points.map(([x]) => x).sort((a, b) => a - b);
    return areaOf(points) * Math.min(...xs.slice(1).map((x, index) => x - xs[index]!));
  })!;
  const feet = fixings.map(([x, y]) => see([x, y, ground]));
  const drawing = {
    guides: [
      [...feet, feet[0]!],
      ...fixings.map((fixing, corner) => [feet[corner]!, see(fixing), see(corners[corner]!)]),
    ],
    labels: feet.map((foot, corner) => ({ text: letterOf(corner), at: moved(foot, [0, -1], size / 14) })),
    dimensions: [],
  };
  return { drawing, cloths: cloths.map((spots) => spots.map(see)) };
}
