import { range } from 'es-toolkit/math';
import { toMm, type Length, type UnitSystem } from '../../domain/lengths';
import type { Mark } from '../../domain/pattern';
import { panelLengthProblem } from '../../domain/validation';
import { distance, rectangle, signedAreaOf, TOLERANCE_MM, type Outline, type Point } from '../../geometry';
import { pointFrom } from '../../geometry/lines';
import { directionOf, dot } from '../../geometry/vectors';
import type { Impossible } from '../assembly';
import { firstProblem } from '../measurements';
import { triangleProblem, type Measured } from '../outlines';

/** Corners are lettered anticlockwise, and AB lies along the bottom. `ac` is the diagonal. */
export type FlatShape =
  | { kind: 'rectangle'; length: Length; width: Length }
  | { kind: 'triangle'; ab: Length; bc: Length; ca: Length }
  | { kind: 'four sides'; ab: Length; bc: Length; cd: Length; da: Length; ac: Length }
  /** A panel that is being split: its code, and its finished line as it lies on the roll. */
  | { kind: 'panel'; code: string; points: Outline; marks?: Mark[] };

/** An edge before any round or hollow. */
interface PlainEdge {
  name: string;
  line: Point[];
}

const LETTERS = 'ABCDEFGH';
/** An outline that turns by less than this at a point is a curve there, not a corner. */
const CORNER_DEGREES = 20;

const measuredIn =
  <Field extends string>(shape: Record<Field, Length>) =>
  (field: Field): Measured => ({
    field,
    name: field.length > 2 ? field.charAt(0).toUpperCase() + field.slice(1) : field.toUpperCase(),
    length: shape[field],
  });

export function shapeProblem(shape: FlatShape, system: UnitSystem): Impossible | undefined {
  const sizes = (sides: readonly Measured[]) =>
    firstProblem(sides.map(({ field, name, length }) => [field, name, panelLengthProblem(length, system)]));
  const triangle = (...sides: [Measured, Measured, Measured]) =>
    sizes(sides) ?? triangleProblem(sides, 'size', system);
  switch (shape.kind) {
    case 'rectangle':
      return sizes((['length', 'width'] as const).map(measuredIn<'length' | 'width'>(shape)));
    case 'triangle': {
      const side = measuredIn<'ab' | 'bc' | 'ca'>(shape);
      return triangle(side('ab'), side('bc'), side('ca'));
    }
    case 'four sides': {
      const side = measuredIn<'ab' | 'bc' | 'cd' | 'da' | 'ac'>(shape);
      return triangle(side('ab'), side('bc'), side('ac')) ?? triangle(side('cd'), side('da'), side('ac'));
    }
    case 'panel':
      return undefined;
  }
}

function outlineOfShape(shape: FlatShape): Outline {
  if (shape.kind === 'rectangle') return rectangle(toMm(shape.length), toMm(shape.width));
  if (shape.kind === 'panel') {
    const points = shape.points.filter(
      (point, index, all) => distance(point, all.at(index - 1) ?? point) > TOLERANCE_MM,
    );
    return signedAreaOf(points) < 0 ? points.reverse() : points;
  }
  const [a, b]: [Point, Point] = [
    [0, 0],
    [toMm(shape.ab), 0],
  ];
  const c = pointFrom(b, toMm(shape.bc), a, toMm(shape.kind === 'triangle' ? shape.ca : shape.ac));
  return shape.kind === 'triangle' ? [a, b, c] : [a, b, c, pointFrom(c, toMm(shape.cd), a, toMm(shape.da))];
}

const isCorner = (outline: Outline, index: number) => {
  const [before, point, after] = [-1, 0, 1].map((step) => outline.at((index + step) % outline.length));
  if (outline.length <= 4 || !before || !point || !after) return true;
  return (
    dot(directionOf(before, point), directionOf(point, after)) < Math.cos((CORNER_DEGREES * Math.PI) / 180)
  );
};

/** The edges from corner to corner. An outline with too few corners to letter, or too many, is one edge. */
export function plainEdgesOf(shape: FlatShape): PlainEdge[] {
  const outline = outlineOfShape(shape);
  const twiceRound = [...outline, ...outline];
  const corners = range(outline.length).filter((index) => isCorner(outline, index));
  if (corners.length < 2 || corners.length > LETTERS.length)
    return [{ name: 'Outline', line: twiceRound.slice(0, outline.length + 1) }];
  return corners.map((start, index) => ({
    name: LETTERS.charAt(index) + LETTERS.charAt((index + 1) % corners.length),
    line: twiceRound.slice(start, (corners[index + 1] ?? outline.length + (corners[0] ?? 0)) + 1),
  }));
}
