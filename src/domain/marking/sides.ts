import { maxBy, minBy } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';
import { distance, pointAt, signedAreaOf, type Outline, type Point } from '../../geometry';
import { between, cross, directionOf, dot, fromTo, rightOf } from '../../geometry/vectors';
import type { UnitSystem } from '../lengths';
import { battenThrough } from './batten';
import { TAPES } from './tape';

/** How far a batten or a straightedge may stray from the cut line. It leaves a little of the 1 mm that is promised. */
const STRAY_MM = 0.9;
/** Points this close together are one pencil mark. */
const PENCIL_MM = 0.5;
/** A bend of at least this angle is always a corner. */
const CORNER_DEGREES = 20;
/** A curve that leaves its chord more steeply is split, since offsets square to the chord would place it poorly. */
const STEEPEST = 0.6;
const MOST_OFFSETS = 11;

/** A stretch of the cut line between two lettered points. */
export interface Side {
  line: Outline;
  /** Each is a distance along the chord, and how far the curve lies outside it there. A straight side has none. */
  offsets: Point[];
}

function bendAt(line: Outline, index: number): number {
  const at = pointAt(line, index);
  const [before, after] = [fromTo(line.at(index - 1) ?? at, at), fromTo(at, pointAt(line, index + 1))];
  return (Math.abs(Math.atan2(cross(before, after), dot(before, after))) * 180) / Math.PI;
}

/** The line's points as distances along its chord and outwards from it. */
function fromChord(line: Outline): Point[] {
  const [from, to] = [pointAt(line, 0), pointAt(line, line.length - 1)];
  if (distance(from, to) === 0) return line.map((point) => [0, distance(from, point)]);
  const direction = directionOf(from, to);
  return line.map((point) => [
    dot(fromTo(from, point), direction),
    dot(fromTo(from, point), rightOf(direction)),
  ]);
}

const depthOf = (curve: Outline) => curve.reduce((most, [, out]) => Math.max(most, Math.abs(out)), 0);

function heightAt(curve: Outline, at: number): number {
  const index = curve.findIndex(([along]) => along >= at);
  const [from, to] = [pointAt(curve, index - 1), pointAt(curve, index)];
  return between(from, to, (at - from[0]) / (to[0] - from[0]))[1];
}

/** The fewest evenly spaced offsets that hold a batten to the curve once they are rounded for the tape. */
function offsetsOf(curve: Outline, system: UnitSystem): Point[] | undefined {
  const { finest, spacings } = TAPES[system];
  const isGentle = curve.slice(1).every((point, index) => {
    const [along, out] = fromTo(pointAt(curve, index), point);
    return Math.abs(out) < STEEPEST * along;
  });
  if (!isGentle) return undefined;
  const [chord] = pointAt(curve, curve.length - 1);
  const stations = Array.from({ length: 63 }, (_, index) => (chord * (index + 1)) / 64);
  const checks = [...curve, ...stations.map((at): Point => [at, heightAt(curve, at)])];
  for (const spacing of spacings) {
    // A pin close to the end would turn its rounding into a kink.
    const count = Math.floor(chord / spacing - 0.4);
    if (count > MOST_OFFSETS) return undefined;
    if (count < 1) continue;
    const offsets = Array.from({ length: count }, (_, index): Point => {
      const at = (index + 1) * spacing;
      return [at, Math.round(heightAt(curve, at) / finest) * finest];
    });
    const batten = battenThrough([[0, 0], ...offsets, [chord, 0]]);
    if (checks.every(([at, out]) => Math.abs(batten(at) - out) <= STRAY_MM)) return offsets;
  }
  return undefined;
}

/** Gives an open line its offsets, or splits it at further lettered points until each part can have them. */
function sidesAlong(line: Outline, system: UnitSystem): Side[] {
  const curve = fromChord(line);
  const depth = depthOf(curve);
  if (depth <= STRAY_MM) return [{ line, offsets: [] }];
  const halvesAt = (index: number) => [line.slice(0, index + 1), line.slice(index)];
  const deepest = curve.findIndex(([, out]) => Math.abs(out) === depth);

  // Two straight lines that meet at a shallow angle make a corner, not a curve.
  const isKnuckle = halvesAt(deepest).every((half) => depthOf(fromChord(half)) < depth / 20);
  const offsets = isKnuckle ? undefined : offsetsOf(curve, system);
  if (offsets) return [{ line, offsets }];

  const bends = line.slice(1, -1).map((_, index) => bendAt(line, index + 1));
  const sharpest = maxBy(bends, (bend) => bend) ?? 0;
  const split = !isKnuckle && sharpest > 1 + 2 * median(bends) ? bends.indexOf(sharpest) + 1 : deepest;
  return halvesAt(split).flatMap((half) => sidesAlong(half, system));
}

/** A cut line's sides, anticlockwise from the corner nearest its origin. */
export function sidesOf(cutLine: Outline, system: UnitSystem): Side[] {
  const points: Point[] = [];
  for (const point of signedAreaOf(cutLine) < 0 ? [...cutLine].reverse() : cutLine) {
    const neighbours = [points[0], points.at(-1)];
    if (neighbours.every((other) => !other || distance(other, point) > PENCIL_MM)) points.push(point);
  }
  const corners = new Set(points.filter((_, index) => bendAt(points, index) >= CORNER_DEGREES));
  const first = minBy(corners.size ? [...corners] : points, ([along, across]) => along + across / 10);
  if (!first) return [];
  const start = points.indexOf(first);

  const sides: Side[] = [];
  let line = [first];
  for (const point of [...points.slice(start + 1), ...points.slice(0, start + 1)]) {
    line.push(point);
    if (point !== first && !corners.has(point)) continue;
    sides.push(...sidesAlong(line, system));
    line = [point];
  }
  return sides;
}
