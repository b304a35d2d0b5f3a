import { formatEdge, mm, NOTHING, toMm, type Length, type UnitSystem } from '../../domain/lengths';
import { edgeProblem } from '../../domain/validation';
import { distance, type Outline, type Point } from '../../geometry';
import { pointFrom } from '../../geometry/lines';
import type { Impossible } from '../assembly';
import { firstProblem, impossible } from '../measurements';
import { curved, triangleProblem } from '../outlines';

/** Each edge is measured straight, from corner to corner. A negative round is a hollow. */
export interface SailSize {
  luff: Length;
  foot: Length;
  leech: Length;
  /** Square to the luff. It is 0 for a sail that comes to a point. */
  head: Length;
  luffRound: Length;
  footRound: Length;
  leechRound: Length;
}

/** The flat sail with its luff upright on the left. Its edges run anticlockwise, from the tack along the foot. */
export interface Sail {
  ok: true;
  corners: Record<'tack' | 'clew' | 'peak' | 'head', Point>;
  edges: Record<'foot' | 'leech' | 'head' | 'luff', Point[]>;
  outline: Outline;
}

export function sailOf(size: SailSize, system: UnitSystem): Sail | Impossible {
  const wrong = firstProblem([
    ['luff', 'Luff', edgeProblem(size.luff, system)],
    ['foot', 'Foot', edgeProblem(size.foot, system)],
    ['leech', 'Leech', edgeProblem(size.leech, system)],
    ['head', 'Head', size.head === 0 ? undefined : edgeProblem(size.head, system)],
  ]);
  if (wrong) return wrong;

  const [tack, head, peak]: [Point, Point, Point] = [
    [0, 0],
    [0, toMm(size.luff)],
    [toMm(size.head), toMm(size.luff)],
  ];
  const open = triangleProblem(
    [
      {
        field: 'luff',
        name: size.head ? 'the luff (to the back of the head)' : 'the luff',
        length: mm(distance(tack, peak)),
      },
      { field: 'foot', name: 'the foot', length: size.foot },
      { field: 'leech', name: 'the leech', length: size.leech },
    ],
    'edge',
    system,
  );
  if (open) return open;
  const clew = pointFrom(tack, toMm(size.foot), peak, toMm(size.leech));
  if (clew[0] <= peak[0])
    return impossible(
      `With this foot and leech, the clew is no further from the luff than the ${formatEdge(size.head, system)} head is.`,
      'head',
      'foot',
      'leech',
    );

  const lines = curved([
    { field: 'footRound', name: 'the foot', line: [tack, clew], curve: size.footRound },
    { field: 'leechRound', name: 'the leech', line: [clew, peak], curve: size.leechRound },
    { field: 'head', name: 'the head', line: size.head ? [peak, head] : [head], curve: NOTHING },
    { field: 'luffRound', name: 'the luff', line: [head, tack], curve: size.luffRound },
  ]);
  if (!Array.isArray(lines)) return lines;
  const [foot = [], leech = [], top = [], luff = []] = lines;
  return {
    ok: true,
    corners: { tack, clew, peak, head },
    edges: { foot, leech, head: top, luff },
    outline: lines.flatMap((line) => line.slice(1)),
  };
}
