import { minBy } from 'es-toolkit/array';
import { boundsOf, distance, sizeOf, type Bounds, type Point } from '../../geometry';
import { nearestOn } from '../../geometry/nearness';
import { joinLines, longestOf, type Loop } from '../../geometry/joining';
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

/** The corners of a cut line that was offset side by side are open by more than the widest usual hem. */
const OPEN_CORNER_MM = 250;

/**
 * A straight line from each free end to the nearest other end within its chain's reach, or to a contour that it just
 * misses. Each has its own source.
 */
function* bridgesFrom(
  chains: readonly Strand<Line>[],
  reachOf: (chain: Strand<Line>) => number,
  contoursNear: (bounds: Bounds, reach: number) => Contour[] = () => [],
): Steps<Strand<Line>[]> {
  const ends = chains.flatMap((chain) => [startOf(chain), endOf(chain)].map((at) => ({ at, chain })));
  const endsNear = indexOf(ends, ({ at }) => spot(at));
  const bridges: Strand<Line>[] = [];
  yield* inTurn(ends, (end) => {
    const { at, chain } = end;
    const [reach, targets]: [number, Point[]] = [reachOf(chain), []];
    // The search widens in steps, since a crowded drawing has thousands of ends within reach.
    for (let share = 1 / 64; share <= 1 && targets.length === 0; share *= 4)
      for (const other of endsNear(spot(at), share * reach))
        if (other !== end && (other.chain !== chain || chain.points.length > 2)) targets.push(other.at);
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

/** The loops that the lines make with their bridges, each with its widest gap. */
function* bridged(lines: readonly Strand<Line>[], bridges: readonly Strand<Line>[]) {
  const { loops, rest } = yield* joinLines([...lines, ...bridges], TOUCHING_MM);
  const isBridge = new Set(bridges.map(sourceOf));
  const gapIn = ({ sources }: Loop<Line>) =>
    Math.max(0, ...sources.flatMap((line) => (isBridge.has(line) ? lengthAlong(line.points) : [])));
  return { loops: loops.map((loop) => ({ loop, gapMm: gapIn(loop) })), rest };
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
  const bridges = yield* bridgesFrom(
    chains,
    ({ points }) => NEARLY_CLOSED * sizeOf(boundsOf(points)),
    contoursNear,
  );
  const met = new Set(
    chains.flatMap((chain) =>
      [startOf(chain), endOf(chain)].flatMap((end) => contoursNear(spot(end), NEARLY_ON_MM)),
    ),
  );
  const sides = [...met].map(({ outline, line }) => ({ points: closedLine(outline), sources: [line] }));
  const { loops, rest } = yield* bridged([...chains, ...sides], bridges);

  const isLoose = new Set(chains.flatMap(({ sources }) => sources));
  const hasLoose = ({ sources }: { sources: Line[] }) => sources.some((line) => isLoose.has(line));
  const found: Contour[] = [];
  const bare = new Set(outermost);
  const heldBy = (contour: Contour) =>
    contoursNear(contour.bounds).filter((inner) => bare.has(inner) && holds(contour, inner));
  function keep(contour: Contour, gapMm: number): void {
    found.push({ ...contour, gapMm });
    for (const inner of heldBy(contour)) bare.delete(inner);
  }
  function keepIfRound(loop: Loop<Line>, gapMm: number): void {
    const contour = contourOf(loop);
    if (heldBy(contour).length > 0) keep(contour, gapMm);
  }

  yield* inTurn(loops, ({ loop, gapMm }) => {
    if (!hasLoose(loop)) return;
    const contour = contourOf(loop);
    const width = (4 * contour.area) / lengthAlong(closedLine(loop.outline));
    if (gapMm < NEARLY_CLOSED * width) keep(contour, gapMm);
  });

  // A cut line may be in dashes, or in sides that do not meet.
  const beside = chains.filter(({ points }) =>
    contoursNear(boundsOf(points), OPEN_CORNER_MM).some((contour) => bare.has(contour)),
  );
  const ringed = yield* bridged(beside, yield* bridgesFrom(beside, () => OPEN_CORNER_MM));
  yield* inTurn(ringed.loops, ({ loop, gapMm }) => keepIfRound(loop, gapMm));

  yield* inTurn(yield* chainsOf(yield* networkOf(rest.filter(hasLoose), TOUCHING_MM)), (chain) => {
    const loop = { outline: chain.points, sources: chain.sources, parts: [] };
    if (chain.points.length > 2) keepIfRound(loop, distance(startOf(chain), endOf(chain)));
  });
  return found;
}
