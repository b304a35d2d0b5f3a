import { range } from 'es-toolkit/math';
import { formatArea, formatEdge, formatSize, mm, squareMm, toMm, type Length } from '../../domain/lengths';
import { allowanceProblem, panelLengthProblem, widthProblem } from '../../domain/validation';
import { distance, type Point } from '../../geometry';
import { splitWhere } from '../../geometry/lines';
import { between, directionOf, dot, fromTo, lengthAlong, moved, rightOf } from '../../geometry/vectors';
import type { Assembly, Impossible, Piece, Setting } from '../assembly';
import { countProblem, firstProblem, hemProblem, impossible, sizeProblem } from '../measurements';
import { cornerPatches, type Corner } from '../patches';
import { rawEdge, rectanglePattern } from '../rectangles';
import { joinProblem, stripPatterns } from '../strip';
import type { Sail } from './outline';
import { reefsOf, type Reef } from './reefs';

export interface Finishing {
  /** Each as a percentage of the luff, lowest first. */
  reefs: number[];
  /** How far a reef's leech cringle is above a line parallel to the foot. */
  reefRise: Length;
  /** `reach` is from the corner to the inner edge of the largest layer. */
  patches: { layers: number; reach: Length } | null;
  /** A pocket stops at the luff if `length` would take it further. */
  pockets: { count: number; length: Length; width: Length } | null;
  tapes: { width: Length; longestPiece: Length | null } | null;
  /** The overlap of a seam or a join, and the turning at each end of a pocket. */
  seam: Length;
}

type Made = Pick<Assembly, 'ok' | 'pieces' | 'facts'>;

const NONE: Made = { ok: true, pieces: [], facts: [] };
const MOST_LAYERS = 8;
const MOST_POCKETS = 10;
/** A reef's patches reach this share of a corner's, since they spread to both sides of the cringle. */
const REEF_PATCH_SHARE = 2 / 3;

function cornersOf({ corners, edges }: Sail, reachMm: number): Corner[] {
  const { foot, leech, head, luff } = edges;
  const middle = between(corners.peak, corners.head, 0.5);
  const top =
    distance(corners.peak, corners.head) > reachMm
      ? [
          { name: 'Peak', arriving: leech, leaving: head },
          { name: 'Head', arriving: head, leaving: luff },
        ]
      : [{ name: 'Head', arriving: [...leech, middle], leaving: [middle, ...luff] }];
  return [
    { name: 'Tack', arriving: luff, leaving: foot },
    { name: 'Clew', arriving: foot, leaving: leech },
    ...top,
  ];
}

function patchesOf(
  sail: Sail,
  reefs: readonly Reef[],
  { patches }: Finishing,
  setting: Setting,
): Made | Impossible {
  if (!patches) return NONE;
  const wrong = firstProblem([
    ['patches.layers', 'Layers', countProblem(patches.layers, 1, MOST_LAYERS)],
    ['patches.reach', 'Patch size', widthProblem(patches.reach, setting.system)],
  ]);
  if (wrong) return wrong;

  const [reach, { layers }] = [toMm(patches.reach), patches];
  const atCringle = (name: string, { before, after }: Reef['luff'], count: number) => ({
    corner: { name, arriving: before, leaving: after },
    reach: reach * REEF_PATCH_SHARE,
    layers: count,
  });
  const places = [
    ...cornersOf(sail, reach).map((corner) => ({ corner, reach, layers })),
    // The leech cringle takes the outhaul and the sheet, so it has a layer more.
    ...reefs.flatMap(({ name, luff, leech }) => [
      atCringle(`${name} luff`, luff, layers),
      atCringle(`${name} leech`, leech, layers + 1),
    ]),
  ];
  const pieces: Piece[] = [];
  for (const place of places) {
    const made = cornerPatches(place.corner, place.reach, place.layers);
    if (!made)
      return impossible(
        `The ${place.corner.name.toLowerCase()} patch would reach past the next corner. Make the patches smaller.`,
        'patches.reach',
      );
    pieces.push(...made);
  }
  const unfit = sizeProblem(pieces, setting);
  return unfit ? impossible(`${unfit} Make the patches smaller.`, 'patches.reach') : { ...NONE, pieces };
}

function pocketsOf(
  { corners, edges }: Sail,
  { pockets, seam }: Finishing,
  setting: Setting,
): Made | Impossible {
  if (!pockets) return NONE;
  const { system } = setting;
  const wrong = firstProblem([
    ['pockets.count', 'Battens', countProblem(pockets.count, 1, MOST_POCKETS)],
    ['pockets.length', 'Pocket length', panelLengthProblem(pockets.length, system)],
    ['pockets.width', 'Pocket width', widthProblem(pockets.width, system)],
  ]);
  if (wrong) return wrong;

  const up = directionOf(corners.clew, corners.peak);
  const [aft, width] = [rightOf(up), toMm(pockets.width)];
  const turned = (name: string) => ({ name, finish: 'hem' as const, allowanceMm: toMm(seam) });
  const made: Made = { ok: true, pieces: [], facts: [] };
  for (const number of range(1, pockets.count + 1)) {
    const station = between(corners.peak, corners.clew, number / (pockets.count + 1));
    const above = (point: Point) => dot(fromTo(station, point), up);
    const outer = splitWhere(edges.leech, above)?.at ?? station;
    const inner = splitWhere([...edges.head, ...edges.luff, ...edges.foot], above)?.at ?? station;
    const length = Math.min(toMm(pockets.length), distance(outer, inner));
    const code = `Pocket ${number}`;
    const corner = (forward: number, side: number) =>
      moved(moved(outer, aft, -forward), up, (side * width) / 2);
    made.pieces.push({
      code,
      part: 'pockets',
      pattern: rectanglePattern(length, width, [
        rawEdge('Lower side'),
        turned('Leech end'),
        rawEdge('Upper side'),
        turned('Inner end'),
      ]),
      place: [corner(length, -1), corner(0, -1), corner(0, 1), corner(length, 1)],
    });
    const full = length < toMm(pockets.length) ? ', full length' : '';
    made.facts.push({ label: code, value: formatSize(mm(length), system) + full });
  }
  const unfit = sizeProblem(made.pieces, setting);
  return unfit ? impossible(unfit, 'pockets.width') : made;
}

function tapesOf({ edges }: Sail, { tapes, seam }: Finishing, setting: Setting): Made | Impossible {
  if (!tapes) return NONE;
  const wrong = firstProblem([['tapes.width', 'Tape width', widthProblem(tapes.width, setting.system)]]);
  if (wrong) return wrong;

  const made: Made = { ok: true, pieces: [], facts: [] };
  const lines = {
    'Luff tape': edges.luff,
    'Leech tape': [...edges.leech, ...edges.head],
    'Foot tape': edges.foot,
  };
  for (const [name, line] of Object.entries(lines)) {
    const strip = { ...tapes, seam, length: mm(lengthAlong(line)) };
    const unjoinable = joinProblem(strip, setting.system);
    if (unjoinable) return { ...unjoinable, fields: ['tapes.longestPiece'] };
    for (const [index, pattern] of stripPatterns(strip).entries())
      made.pieces.push({ code: `${name} ${index + 1}`, part: 'tapes', pattern, place: null });
    made.facts.push({ label: name, value: formatEdge(strip.length, setting.system) });
  }
  const unfit = sizeProblem(made.pieces, setting);
  return unfit ? impossible(unfit, 'tapes.width') : made;
}

/** Everything that is sewn on to the sail, and its reefs. */
export function finish(
  sail: Sail,
  finishing: Finishing,
  setting: Setting,
): (Made & { reefs: Reef[] }) | Impossible {
  const { system } = setting;
  const wrong = firstProblem([
    ['seam', 'Seam', allowanceProblem(finishing.seam, system)],
    ['reefRise', 'Rise at the leech', hemProblem(finishing.reefRise, system)],
  ]);
  if (wrong) return wrong;
  const reefs = reefsOf(sail, finishing.reefs, finishing.reefRise);
  if (!Array.isArray(reefs)) return reefs;

  const pieces: Piece[] = [];
  const facts = reefs.map(({ name, height, areaLeft }) => ({
    label: name,
    value: `${formatEdge(height, system)} up, leaving ${formatArea(squareMm(areaLeft), system)}`,
  }));
  for (const made of [
    patchesOf(sail, reefs, finishing, setting),
    pocketsOf(sail, finishing, setting),
    tapesOf(sail, finishing, setting),
  ]) {
    if (!made.ok) return made;
    pieces.push(...made.pieces);
    facts.push(...made.facts);
  }
  return { ok: true, pieces, facts, reefs };
}
