import { distance, placeOutline, pointAt, type Outline, type Placement, type Point } from '../../geometry';
import { directionOf, moved, rightOf } from '../../geometry/vectors';
import type { UnitSystem } from '../lengths';
import type { Pattern } from '../pattern';
import { CLOTH_END, type Datum } from './datum';
import { placesOf, sewingAlong } from './sewing';
import { sidesOf } from './sides';
import { onTape, TAPES } from './tape';

/** A figure as it is read off a tape, with the way to measure it if that can differ. */
export interface Reading {
  figure: string;
  way?: 'back' | 'round' | 'hollow';
}

export interface Place {
  name: string;
  /** What a mark is for. A corner has none. */
  what?: string;
  point: Point;
  along: Reading;
  across: Reading;
}

/** A straight line between two lettered points. */
export interface Chord {
  name: string;
  from: Point;
  to: Point;
  length: string;
}

export interface MarkedSide extends Chord {
  sewing: string;
  /** Each `station` is a distance along the chord from its first letter. */
  offsets: { station: string; offset: Reading; point: Point }[];
}

/** All that is needed to draw one piece on the cloth. Its points lie as they do in the layout. */
export interface MarkingOut {
  unit: string;
  datum: Datum;
  outline: Outline;
  /** Its finished line and marks. A line of one point is a notch. */
  lines: Outline[];
  corners: Place[];
  sides: MarkedSide[];
  marks: Place[];
  /** A triangle has none, and needs none. */
  diagonal?: Chord;
}

/** I and O are left out, since they read as figures. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

const letterOf = (index: number) =>
  LETTERS.charAt(index % LETTERS.length) +
  (index < LETTERS.length ? '' : Math.floor(index / LETTERS.length) + 1);

const AS_DRAWN: Placement = { rotation: 0, x: 0, y: 0 };

export const sewingLinesOf = ({ edges, marks }: Pattern, placement: Placement): Outline[] =>
  [...edges.filter((edge) => edge.allowanceMm), ...marks].map(({ points }) =>
    placeOutline(points, placement),
  );

/** The longest line between two corners that are not neighbours. */
function diagonalOf(corners: readonly Place[]) {
  let longest: { from: Place; to: Place; length: number } | undefined;
  for (const [index, from] of corners.entries())
    for (const to of corners.slice(index + 2, index ? undefined : -1)) {
      const length = distance(from.point, to.point);
      if (length > (longest?.length ?? 0) + 0.01) longest = { from, to, length };
    }
  return longest;
}

/** The letters and the offsets belong to the pattern, so they are the same wherever it is laid. */
export function markingOut(
  pattern: Pattern,
  system: UnitSystem,
  placement = AS_DRAWN,
  datum = CLOTH_END,
): MarkingOut {
  const placeAt = (name: string, drawn: Point): Place => {
    const point = pointAt(placeOutline([drawn], placement), 0);
    const figure = onTape(point[0] - datum.along, system);
    const way = point[0] < datum.along && figure !== '0' ? 'back' : undefined;
    return {
      name,
      point,
      along: { figure, way },
      across: { figure: onTape(point[1] - (datum.across ?? 0), system) },
    };
  };
  const chordOf = (from: Place, to: Place): Chord => ({
    name: `${from.name}–${to.name}`,
    from: from.point,
    to: to.point,
    length: onTape(distance(from.point, to.point), system),
  });

  const lettered = sidesOf(pattern.cutLine, system).map((side, index) => ({
    ...side,
    corner: placeAt(letterOf(index), pointAt(side.line, 0)),
  }));
  const corners = lettered.map(({ corner }) => corner);
  const sides = lettered.map(({ line, offsets, corner }, index): MarkedSide => {
    const chord = chordOf(corner, corners[(index + 1) % corners.length] ?? corner);
    const direction = directionOf(chord.from, chord.to);
    return {
      ...chord,
      sewing: sewingAlong(line, pattern, system),
      offsets: offsets.map(([at, out]) => ({
        station: onTape(at, system),
        offset: { figure: onTape(out, system, 32), way: out > 0 ? 'round' : out < 0 ? 'hollow' : undefined },
        point: moved(moved(chord.from, direction, at), rightOf(direction), out),
      })),
    };
  });
  const diagonal = diagonalOf(corners);
  return {
    unit: TAPES[system].unit,
    datum,
    outline: placeOutline(pattern.cutLine, placement),
    lines: sewingLinesOf(pattern, placement),
    corners,
    sides,
    marks: pattern.marks
      .flatMap((mark) => placesOf(mark, system))
      .map(({ point, what }, index) => ({ ...placeAt(`m${index + 1}`, point), what })),
    diagonal: diagonal && chordOf(diagonal.from, diagonal.to),
  };
}
