import { minBy } from 'es-toolkit/array';
import { boundsOf, distance, sizeOf, type Bounds } from '../../geometry';
import { nearestOn } from '../../geometry/nearness';
import { joinLines, longestOf } from '../../geometry/joining';
import { chainsOf, endOf, networkOf, sourceOf, startOf, type Strand } from '../../geometry/network';
import { indexOf, spot } from '../../geometry/region';
import { inTurn } from '../../geometry/steps';
import { lengthAlong } from '../../geometry/vectors';
import type { Steps } from '../../longWork';
import { contourOf, holds, type Contour } from './contours';
import { closedLine, TOUCHING_MM } from './design';
import type { Line } from './strokes';

/** A gap of less than this share of a line's size, and of the width that it encloses, was meant to be closed. */
const NEARLY_CLOSED = 0.05;

/** An allowance that is drawn onto the side of a seam line may miss it by this much. */
const NEARLY_ON_MM = 5;

/** A straight line from each free end to the nearest other end or contour, if that is near. Each has its own source. */
function* bridgesFrom(
  chains: readonly Strand<Line>[],
  contoursNear: (bounds: Bounds, reach: number) => Contour[],
): Steps<Strand<Line>[]> {
  const ends = chains.flatMap((chain) => {
    const reach = NEARLY_CLOSED * sizeOf(boundsOf(chain.points));
    return [startOf(chain), endOf(chain)].map((at) => ({ at, reach, chain }));
  });
  const endsNear = indexOf(ends, ({ at }) => spot(at));
  const bridges: Strand<Line>[] = [];
  yield* inTurn(ends, (end) => {
    const { at, reach, chain } = end;
    const targets = endsNear(spot(at), reach).flatMap((other) => (other === end ? [] : [other.at]));
    // A straight line that stops just short of an outline belongs to a dimension.
    for (const { region, outline } of chain.points.length > 2 ? contoursNear(spot(at), NEARLY_ON_MM) : [])
      if (region.passesWithin(NEARLY_ON_MM, at)) targets.push(nearestOn(at, closedLine(outline)));
    const nearest = minBy(targets, (target) => distance(target, at));
    if (!nearest || distance(nearest, at) <= TOUCHING_MM) return;
    const points = [at, nearest];
    bridges.push({ points, sources: [{ ...sourceOf(chain), points }] });
  });
  return bridges;
}

/**
 * Finds the outlines that the lines outside every contour were meant to make: those that close across a small gap,
 * those that close on the side of a contour, and those that lie open round one. Without this, a panel that has a
 * gap would be lost, and its seam line or its window taken in its place.
 */
export function* unclosedOutlines(
  loose: readonly Strand<Line>[],
  outermost: readonly Contour[],
): Steps<Contour[]> {
  if (loose.length === 0) return [];
  const chains = yield* chainsOf(yield* networkOf(longestOf(loose), TOUCHING_MM));
  const contoursNear = indexOf(outermost, ({ bounds }) => bounds);
  const bridges = yield* bridgesFrom(chains, contoursNear);
  const met = new Set(
    chains.flatMap((chain) =>
      [startOf(chain), endOf(chain)].flatMap((end) => contoursNear(spot(end), NEARLY_ON_MM)),
    ),
  );
  const sides = [...met].map(({ outline, line }) => ({ points: closedLine(outline), sources: [line] }));
  const { loops, rest } = yield* joinLines([...chains, ...bridges, ...sides], TOUCHING_MM);

  const isLoose = new Set(chains.flatMap(({ sources }) => sources));
  const isBridge = new Set(bridges.flatMap(({ sources }) => sources));
  const found: Contour[] = [];
  yield* inTurn(loops, (loop) => {
    if (!loop.sources.some((line) => isLoose.has(line))) return;
    const contour = contourOf(loop);
    const gaps = loop.sources.flatMap((line) => (isBridge.has(line) ? lengthAlong(line.points) : []));
    const gapMm = Math.max(0, ...gaps);
    const width = (4 * contour.area) / lengthAlong(closedLine(loop.outline));
    if (gapMm < NEARLY_CLOSED * width) found.push({ ...contour, gapMm });
  });

  const open = rest.filter(({ sources }) => sources.some((line) => isLoose.has(line)));
  yield* inTurn(yield* chainsOf(yield* networkOf(open, TOUCHING_MM)), (chain) => {
    if (chain.points.length < 3) return;
    const contour = contourOf({ outline: chain.points, sources: chain.sources, parts: [] });
    if (contoursNear(contour.bounds).some((inner) => holds(contour, inner)))
      found.push({ ...contour, gapMm: distance(startOf(chain), endOf(chain)) });
  });
  return found;
}
