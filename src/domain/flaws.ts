import { sortBy } from 'es-toolkit/array';
import { areaOf, placeOutline, rectangle, type Bounds, type Outline, type Point } from '../geometry';
import { formatSize, formatSizes, formatStock, longer, NOTHING, plus, toMm } from './lengths';
import type { Length, UnitSystem } from './lengths';

/** A rectangle of bad cloth. `along` is from the free end, or from a plan's start, and `across` from the near edge. */
export interface Flaw {
  along: Length;
  length: Length;
  across: Length;
  width: Length;
}

/** A flaw as the planner and the diagrams take it, in millimetres. */
export const flawInMm = ({ along, across, length, width }: Flaw) => ({
  x: toMm(along),
  y: toMm(across),
  l: toMm(length),
  w: toMm(width),
});

export const boundsOfFlaw = ({ along, across, length, width }: Flaw): Bounds => ({
  minX: toMm(along),
  maxX: toMm(plus(along, length)),
  minY: toMm(across),
  maxY: toMm(plus(across, width)),
});

export function outlineOfFlaw(flaw: Flaw): Outline {
  const { x, y, l, w } = flawInMm(flaw);
  return placeOutline(rectangle(l, w), { rotation: 0, x, y });
}

/** The flaws that lie, even in part, in this length of cloth. */
export const flawsIn = <Each extends Flaw>(flaws: readonly Each[], length: Length) =>
  flaws.filter((flaw) => flaw.along < length && flaw.along + flaw.length > 0);

/** The nearest place, at or after `from`, where this length is clear of flaws right across the cloth. */
export const clearStart = (flaws: readonly Flaw[], length: Length, from = NOTHING) =>
  sortBy(flaws, ['along']).reduce(
    (start, flaw) => (flaw.along < start + length ? longer(start, plus(flaw.along, flaw.length)) : start),
    from,
  );

/** The part of an outline where `depth` is not negative. */
const keptWhere = (outline: Outline, depth: (point: Point) => number): Outline =>
  outline.flatMap((to, index): Point[] => {
    const from = outline.at(index - 1) ?? to;
    const [a, b] = [depth(from), depth(to)];
    const share = a / (a - b);
    const crossing: Point[] =
      a < 0 === b < 0 ? [] : [[from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])]];
    return b < 0 ? crossing : [...crossing, to];
  });

/** A piece that runs along a flaw's edge may overlap it by a rounding error. */
const GRAZE_MM = 0.001;
const LEAST_MM2 = 0.0001;

/** Whether a cut line, where it lies on the cloth, takes in any of the flaw. */
export function covers(outline: Outline, flaw: Flaw): boolean {
  const { minX, maxX, minY, maxY } = boundsOfFlaw(flaw);
  const sides: ((point: Point) => number)[] = [
    ([x]) => x - minX - GRAZE_MM,
    ([x]) => maxX - x - GRAZE_MM,
    ([, y]) => y - minY - GRAZE_MM,
    ([, y]) => maxY - y - GRAZE_MM,
  ];
  const inside = sides.reduce(keptWhere, outline);
  return inside.length > 2 && areaOf(inside) > LEAST_MM2;
}

/** `4.00 m from the free end`. */
export const describeDistance = ({ along }: Flaw, system: UnitSystem) =>
  along > 0 ? `${formatStock(along, system, 'down')} from the free end` : 'At the free end';

/** Its size, and where it lies across the cloth. */
export function describeExtent({ across, width, length }: Flaw, rollWidth: Length, system: UnitSystem) {
  if (!across && width >= rollWidth) return `${formatSize(length, system)} long, right across`;
  const edge = across ? `${formatSize(across, system)} from the near edge` : 'on the near edge';
  return `${formatSizes(width, length, system)}, ${edge}`;
}
