import { FillRule, intersect, union } from 'clipper2-ts';
import { fromClipperPath, toClipperPath } from './clipperPaths';
import type { Outline } from './outline';

/** The parts of `outline` that lie inside `frame`. A hollow outline may leave several. */
export const partsInside = (outline: Outline, frame: Outline): Outline[] =>
  intersect([toClipperPath(outline)], [toClipperPath(frame)], FillRule.NonZero).map(fromClipperPath);

/** The outlines of all that the given ones cover. They must run the same way round. */
export const united = (outlines: readonly Outline[]): Outline[] =>
  union(outlines.map(toClipperPath), FillRule.NonZero).map(fromClipperPath);
