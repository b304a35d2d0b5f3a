import type { Mark } from '../../domain/pattern';
import { boundsOf, pointAt, type Outline, type Point } from '../../geometry';
import { united } from '../../geometry/clip';
import { applyToAll, compose, scaling, shift, turning } from '../../geometry/matrix';
import { closedLine, TOUCHING_MM } from './design';

interface Marked {
  outline: Outline;
  marks: Mark[];
}

/** Takes the line through a fold's ends onto the x axis, and back again. */
function axisOf(fold: Outline) {
  const [from, to] = [pointAt(fold, 0), pointAt(fold, fold.length - 1)];
  const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
  const onto = compose(turning(-angle), shift(-from[0], -from[1]));
  return {
    onto: (points: Outline) =>
      applyToAll(onto, points).map(([x, y]): Point => [x, Math.abs(y) <= TOUCHING_MM ? 0 : y]),
    back: (points: Outline) => applyToAll(compose(shift(...from), turning(angle)), points),
  };
}

export const liesOn = (fold: Outline, point: Point) => axisOf(fold).onto([point])[0]?.[1] === 0;

const mirrored = (points: Outline) => applyToAll(scaling(1, -1), points);

/** The one outline that a half and its mirror image make, if they share an edge. */
function doubled(half: Outline): Outline | undefined {
  const [whole, ...others] = united([half, mirrored(half).reverse()]).filter((loop) => loop.length > 2);
  return others.length > 0 ? undefined : whole;
}

/** Opens out a piece that was drawn as one half. It gives nothing if the fold is not on the piece. */
export function unfolded(piece: Marked, fold: Outline): Marked | undefined {
  const { onto, back } = axisOf(fold);
  const half = onto(piece.outline);
  const { minY, maxY } = boundsOf(half);
  // Some programs write the whole piece, and keep the fold as its centre line.
  if (Math.min(-minY, maxY) > 0.9 * Math.max(-minY, maxY)) return piece;
  const outline = minY < 0 && maxY > 0 ? undefined : doubled(half);
  if (!outline) return undefined;

  const marks = piece.marks.flatMap((mark): Mark[] => {
    const points = onto(mark.points);
    if (mark.kind === 'grain line' || points.every(([, y]) => y === 0)) return [mark];
    const isLoop = points.length > 3 && mark.points[0] === mark.points.at(-1);
    const whole = isLoop ? doubled(points.slice(1)) : undefined;
    if (whole) return [{ ...mark, points: closedLine(back(whole)) }];
    return [mark, { ...mark, points: back(mirrored(points)) }];
  });
  return { outline: back(outline), marks };
}
