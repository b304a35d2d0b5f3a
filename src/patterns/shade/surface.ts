import { range } from 'es-toolkit/math';
import type { Point } from '../../geometry';
import { dot, fromTo } from '../../geometry/vectors';
import { leastSquares } from './leastSquares';
import { flatOf, turnAt, type RimEdge } from './rim';
import { apart, cross3, shifted, towards, unit } from './space';

/** The sail's height above its mean plane. */
export interface Surface {
  /** The height, and its slopes along x and y. */
  at: (point: Point) => readonly [z: number, slopeX: number, slopeY: number];
  /** The exact height of a point on the named edge, or undefined if no edge has that name. */
  onEdge: (name: string, point: Point) => number | undefined;
}

const SAMPLES_PER_EDGE = 16;
/** How far outside an inward corner its extra terms are centred, as shares of its shorter edge. */
const POLE_DISTANCES = [0.04, 0.12, 0.35];

/**
 * A taut cloth is close to the harmonic surface through its edges. That is the real part of a function of
 * x + iy: here a polynomial, with poles outside any corner that points inwards, fitted to the edges.
 */
export function surfaceWithin(rim: readonly RimEdge[]): Surface {
  const corners = rim.map(({ spots }) => spots[0]!);
  const size = Math.max(...corners.map(([x, y]) => Math.hypot(x, y)));
  const degree = corners.length + 4;
  const poles = corners.flatMap((corner, index) => {
    if (turnAt(corners, index, [0, 0, 1]) > 0.3) return [];
    const [back, on] = [corners.at(index - 1)!, corners[(index + 1) % corners.length]!];
    const out = unit(cross3(towards(unit(towards(corner, back)), unit(towards(corner, on))), [0, 0, 1]));
    const reach = Math.min(apart(corner, back), apart(corner, on));
    return POLE_DISTANCES.map((share) => ({ at: shifted(corner, out, share * reach), scale: share * reach }));
  });

  /** Visits each term's real and imaginary parts, and those of its derivative. */
  function eachTerm(point: Point, visit: (re: number, im: number, dRe: number, dIm: number) => void) {
    const [x, y] = [point[0] / size, point[1] / size];
    for (let power = 0, re = 1, im = 0, dRe = 0, dIm = 0; power <= degree; power++) {
      visit(re, im, dRe, dIm);
      dRe = ((power + 1) * re) / size;
      dIm = ((power + 1) * im) / size;
      const next = re * x - im * y;
      im = re * y + im * x;
      re = next;
    }
    for (const { at, scale } of poles) {
      const [u, v] = [point[0] - at[0], point[1] - at[1]];
      const [re, im] = [(scale * u) / (u * u + v * v), (-scale * v) / (u * u + v * v)];
      visit(re, im, (im * im - re * re) / scale, (-2 * re * im) / scale);
    }
  }

  // Samples crowd towards the corners, where the fit would otherwise stray most.
  const samples = rim.flatMap(({ spots }) =>
    range(SAMPLES_PER_EDGE).map((step) => {
      const place = ((spots.length - 1) * (1 - Math.cos((Math.PI * step) / SAMPLES_PER_EDGE))) / 2;
      const [from, to] = [spots[Math.floor(place)]!, spots[Math.floor(place) + 1]!];
      return shifted(from, towards(from, to), place % 1);
    }),
  );
  const rows = samples.map((spot) => {
    const row: number[] = [];
    eachTerm(flatOf(spot), (re, im) => row.push(re, im));
    return row;
  });
  const weights = leastSquares(rows, 1e-9).solve(samples.map((spot) => spot[2]));
  const ends = new Map(rim.map(({ name, spots }) => [name, [spots[0]!, spots.at(-1)!] as const]));

  return {
    at(point) {
      let [z, slopeX, slopeY, index] = [0, 0, 0, 0];
      eachTerm(point, (re, im, dRe, dIm) => {
        const a = weights[index++]!;
        const b = weights[index++]!;
        z += a * re + b * im;
        slopeX += a * dRe + b * dIm;
        slopeY += b * dRe - a * dIm;
      });
      return [z, slopeX, slopeY];
    },
    onEdge(name, point) {
      const [from, to] = ends.get(name) ?? [];
      if (!from || !to) return undefined;
      const chord = fromTo(flatOf(from), flatOf(to));
      return from[2] + ((to[2] - from[2]) * dot(fromTo(flatOf(from), point), chord)) / dot(chord, chord);
    },
  };
}
