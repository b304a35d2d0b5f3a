import { area, EndType, inflatePaths, JoinType } from 'clipper2-ts';
import { maxBy } from 'es-toolkit/array';
import { fromClipperPath, STEPS_PER_MM, toClipperPath } from './clipperPaths';
import type { Outline } from './outline';

/** A corner that would stand out by more than this many times the offset is squared off. */
const MITRE_LIMIT = 4;

/**
 * Moves every edge outwards by `distance`, or inwards if it is negative, with mitred corners. Where that
 * makes several loops, the largest is returned. The result is empty if nothing is left.
 */
export function offsetOutline(outline: Outline, distance: number): Outline {
  const loops = inflatePaths(
    [toClipperPath(outline)],
    distance * STEPS_PER_MM,
    JoinType.Miter,
    EndType.Polygon,
    MITRE_LIMIT,
  );
  return fromClipperPath(maxBy(loops, (loop) => Math.abs(area(loop))) ?? []);
}
