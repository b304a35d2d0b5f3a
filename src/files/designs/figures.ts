import { minBy } from 'es-toolkit/array';
import type { Mark } from '../../domain/pattern';
import { boundsOf, sizeOf, type Outline } from '../../geometry';
import { distanceToLine, nearestOn } from '../../geometry/nearness';
import { inTurn } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { holds, isCopyOf, isNotchOn, NOTCH_MM, probeOf, touches, type Contour, type Probe } from './contours';
import { budgetOf, closedLine, tooDetailed, type Figure } from './design';
import { contentsOf, mayBeBorder, partsOf, seamLineOf } from './doubts';
import type { Role } from './layerRoles';
import type { Label } from './strokes';

const MOST_COMPARISONS = 1_000_000;
const DEEPEST_CONTOUR = 200;
/** An outline no larger than a notch is a speck, such as a letter, beside a line this many times its size. */
const SPECK = 20;

/** What lies in a contour, and in none of those inside it. */
export interface Holdings {
  marks: Mark[];
  labels: Label[];
}

/** Where a small line meets the cut line. */
function notchOf({ outline }: Contour, points: Outline, closed: boolean): Mark {
  const edge = closedLine(outline);
  const { minX, minY, maxX, maxY } = boundsOf(points);
  const tried: Outline = closed || points.length > 2 ? [[(minX + maxX) / 2, (minY + maxY) / 2]] : points;
  const nearest = minBy(tried, (point) => distanceToLine(point, edge));
  return { kind: 'notch', points: nearest ? [nearestOn(nearest, edge)] : [] };
}

export function markOn(
  owner: Contour,
  points: Outline,
  probe: Probe,
  role: Role | undefined,
  closed: boolean,
): Mark {
  if (role !== 'seam line' && isNotchOn(owner, probe)) return notchOf(owner, points, closed);
  const isNamed = role === 'seam line' || role === 'guide' || (role === 'grain line' && !closed);
  return {
    kind: isNamed ? role : closed ? 'hole' : 'guide',
    points: closed ? closedLine(points) : [...points],
  };
}

/** Returns the outermost figures. `largestMm` is the size of the drawing's largest line. */
export function* figuresOf(
  contours: readonly Contour[],
  holdingsOf: (contour: Contour) => Holdings,
  largestMm: number,
): Steps<Figure[]> {
  const figures = new Map<Contour, Figure>();
  const hasPlainLines = contours.some(({ role }) => !role);
  const isLikely = ({ role, bounds, inner }: Contour) =>
    sizeOf(bounds) > Math.min(NOTCH_MM, largestMm / SPECK) &&
    (!role || !hasPlainLines || role === 'border' || inner.some((each) => !each.role));
  const textsIn = (contour: Contour) => holdingsOf(contour).labels.length;
  const figuresFor = (some: readonly Contour[]) => some.flatMap((each) => figures.get(each) ?? []);
  const spend = budgetOf(MOST_COMPARISONS);

  function figureOf(contour: Contour, { marks, labels }: Holdings): Figure {
    const { outline, inner, outer, role, line } = contour;
    const [seam] = figuresFor([seamLineOf(contour) ?? []].flat());
    if (seam) seam.asMark = { kind: 'seam line', points: closedLine(seam.outline) };
    return {
      outline,
      marks,
      inner: figuresFor(inner),
      isLikely: isLikely(contour),
      asMark: outer && role !== 'note' ? markOn(outer, outline, contour, role, true) : undefined,
      names: [seam?.names?.[0] ?? labels[0]?.text, line.pen.name, line.pen.layer],
    };
  }

  function partFigureOf(whole: Contour, part: Contour): Figure {
    const { marks, labels } = holdingsOf(whole);
    spend(whole.inner.length + marks.length + labels.length);
    const [same] = figuresFor(whole.inner.filter((inner) => isCopyOf(part, inner)));
    if (same) return same;
    const isOwn = (points: Outline) => holds(part, probeOf(points));
    const isSide = ({ kind, points }: Mark) =>
      kind === 'guide' && probeOf(points).samples.every((point) => touches(part, point));
    part.inner = whole.inner.filter((inner) => holds(part, inner));
    return figureOf(part, {
      marks: marks.filter((mark) => isOwn(mark.points) && !isSide(mark)),
      labels: labels.filter(({ at }) => isOwn([at])),
    });
  }

  function doubtOf(contour: Contour): Figure['doubt'] {
    const { gapMm, inner, role } = contour;
    if (gapMm) return { kind: 'gap', gapMm, instead: figuresFor(inner) };
    // A gap of nothing means that open lines close on the side of another outline, which is no border.
    if (gapMm === undefined && mayBeBorder(contour, textsIn)) {
      const { boxes, rest } = contentsOf(contour);
      for (const box of figuresFor(boxes)) Object.assign(box, { isLikely: false, doubt: undefined });
      return { kind: 'border', instead: figuresFor([...rest, ...boxes]) };
    }
    // A line on a layer for notes is no panel, but it may have been drawn round some.
    if (role && role !== 'border' && hasPlainLines) return { kind: 'border', instead: figuresFor(inner) };
    const instead = partsOf(contour).map((part) => partFigureOf(contour, part));
    return instead.length > 0 ? { kind: 'divided', instead } : undefined;
  }

  const depthOf = ({ outer }: Contour, depth = 0): number => {
    if (depth > DEEPEST_CONTOUR) throw tooDetailed();
    return outer ? depthOf(outer, depth + 1) : depth;
  };
  const innermostFirst = contours
    .map((contour) => ({ contour, depth: depthOf(contour) }))
    .sort((a, b) => b.depth - a.depth);
  yield* inTurn(innermostFirst, ({ contour }) => {
    const figure = figureOf(contour, holdingsOf(contour));
    if (figure.isLikely) figure.doubt = doubtOf(contour);
    figures.set(contour, figure);
  });
  return figuresFor(contours.filter(({ outer }) => !outer));
}
