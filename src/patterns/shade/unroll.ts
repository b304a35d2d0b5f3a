import { range, sumBy } from 'es-toolkit/math';
import { areaOf, boundsOf, type Outline, type Point } from '../../geometry';
import { pairsAround } from './fixings';
import { dotOf, leastSquares } from './leastSquares';
import type { Surface } from './surface';

// Finds the way to lay a piece of a surface flat that strains it least.

const STATIONS = 10;
/** Gauss's three points across a strip, and their weights. */
const ACROSS = [
  [0.1127, 5 / 18],
  [0.5, 8 / 18],
  [0.8873, 5 / 18],
] as const;
/** The powers of x and y in the movement of a point. A cloth is long in x. */
const POWERS = [5, 4, 2, 0]
  .flatMap((most, ofY) => range(most + 1).map((ofX) => [ofX, ofY] as const))
  .slice(1);
const MOST_STEPS = 8;
const SETTLED = 2e-3;

function samplesIn(outline: Outline) {
  const { minX, maxX } = boundsOf(outline);
  const sides = pairsAround(outline);
  return range(STATIONS).flatMap((station) => {
    // Stations crowd towards the ends, so that a cloth's points are held as well as its middle.
    const angle = (Math.PI * (station + 0.5)) / STATIONS;
    const x = minX + ((maxX - minX) * (1 - Math.cos(angle))) / 2;
    const stops = sides
      .filter((side) => side[0][0] <= x !== side[1][0] <= x)
      .map(([a, b]) => a[1] + ((b[1] - a[1]) * (x - a[0])) / (b[0] - a[0]))
      .sort((a, b) => a - b);
    return range(0, stops.length, 2).flatMap((index) => {
      const [low, width] = [stops[index]!, stops[index + 1]! - stops[index]!];
      return ACROSS.map(([share, weight]) => ({
        point: [x, low + share * width] as Point,
        weight: weight * width * Math.sin(angle),
      }));
    });
  });
}

/** Each point moves by a polynomial, fitted by Gauss and Newton's method so that lengths change least. */
export function unroll(outline: Outline, surfaceAt: Surface['at']) {
  const { minX, maxX, minY, maxY } = boundsOf(outline);
  const [halfX, halfY] = [(maxX - minX) / 2, (maxY - minY) / 2];
  const powersOf = (t: number) => [1, t, t * t, t ** 3, t ** 4, t ** 5];
  const powersAt = (point: Point) =>
    [powersOf((point[0] - minX) / halfX - 1), powersOf((point[1] - minY) / halfY - 1)] as const;

  const found = samplesIn(outline);
  const total = sumBy(found, ({ weight }) => weight);
  const samples = found.map(({ point, weight }) => {
    const [[, slopeX, slopeY], [xs, ys]] = [surfaceAt(point), powersAt(point)];
    return {
      slopeX,
      slopeY,
      share: weight / total,
      byX: POWERS.map((power) => (power[0] * (xs[power[0] - 1] ?? 0) * ys[power[1]]!) / halfX),
      byY: POWERS.map((power) => (power[1] * xs[power[0]]! * (ys[power[1] - 1] ?? 0)) / halfY),
    };
  });

  const count = POWERS.length;
  let [moveX, moveY] = [POWERS.map(() => 0), POWERS.map(() => 0)];
  let strain = 0;
  for (let step = 0, last = Infinity; step < MOST_STEPS; step++) {
    const rows: Float64Array[] = [];
    const wanted: number[] = [];
    strain = 0;
    for (const { slopeX, slopeY, share, byX, byY } of samples) {
      const [xx, xy, yx, yy] = [
        1 + dotOf(moveX, byX),
        dotOf(moveX, byY),
        dotOf(moveY, byX),
        1 + dotOf(moveY, byY),
      ];
      const along = (1 + slopeX * slopeX - xx * xx - yx * yx) / 2;
      const across = (1 + slopeY * slopeY - xy * xy - yy * yy) / 2;
      const shear = slopeX * slopeY - xx * xy - yx * yy;
      strain = Math.sqrt(strain ** 2 + share * (along ** 2 + across ** 2 + shear ** 2 / 2));
      const root = Math.sqrt(share);
      const half = Math.sqrt(share / 2);
      const [ofAlong, ofAcross, ofShear] = [0, 1, 2].map(() => new Float64Array(2 * count));
      for (let i = 0; i < count; i++) {
        const x = byX[i]!;
        const y = byY[i]!;
        ofAlong![i] = root * xx * x;
        ofAlong![count + i] = root * yx * x;
        ofAcross![i] = root * xy * y;
        ofAcross![count + i] = root * yy * y;
        ofShear![i] = half * (xx * y + xy * x);
        ofShear![count + i] = half * (yx * y + yy * x);
      }
      rows.push(ofAlong!, ofAcross!, ofShear!);
      wanted.push(root * along, root * across, half * shear);
    }
    if (strain < 1e-7 || last < SETTLED) break;
    const change = leastSquares(rows, 1e-6 / Math.max(halfX, halfY) ** 2).solve(wanted);
    moveX = moveX.map((value, i) => value + change[i]!);
    moveY = moveY.map((value, i) => value + change[count + i]!);
    last = Math.max(...change.map(Math.abs)) / Math.max(halfX, halfY);
  }

  return {
    /** The share by which the flat cloth must give to lie on the surface, as a root mean square. */
    strain,
    /** The area on the surface. */
    area:
      areaOf(outline) * sumBy(samples, ({ share, slopeX, slopeY }) => share * Math.hypot(1, slopeX, slopeY)),
    flatten(this: void, point: Point): Point {
      const [xs, ys] = powersAt(point);
      const terms = POWERS.map((power) => xs[power[0]]! * ys[power[1]]!);
      return [point[0] + dotOf(moveX, terms), point[1] + dotOf(moveY, terms)];
    },
  };
}
