import { groupBy, maxBy, uniq } from 'es-toolkit/array';
import type { Mark } from '../../domain/pattern';
import { codeKey, countOf, joined, nameSome, tidyLine } from '../../domain/text';
import { areaOf, distance, pointAt, type Point } from '../../geometry';
import { flatten, unitArc } from '../../geometry/arcs';
import { joinLines } from '../../geometry/joining';
import { chainsOf, endOf, networkOf, startOf } from '../../geometry/network';
import { inStages } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { isGarbled, Refusal } from '../input';
import { contourOf, holds, isCopyOf, type Contour } from './contours';
import { checkCount, closedLine, TOUCHING_MM, type Design, type Figure, type Tracing } from './design';
import type { DxfDrawing, Placed } from './dxfDrawing';
import { linesOf, pointBudget, type Label, type Line } from './strokes';
import { unclosedOutlines } from './unclosed';
import { liesOn, unfolded } from './unfold';

// AAMA and ASTM D6673 pattern files are DXFs in which each block is a piece, and each layer's number has a meaning.

const CUT_LINE = '1';
const FOLD = '6';
const DRILL_HOLE = '13';
const MARKS = new Map<string, Mark['kind']>([
  ...['4', '80', '81', '82', '83'].map((layer) => [layer, 'notch'] as const),
  ['7', 'grain line'],
  ['8', 'guide'],
  ['11', 'hole'],
  [DRILL_HOLE, 'hole'],
  ['14', 'seam line'],
]);
/** The others hold grading points, reference lines, text and check curves. */
const LAYER = /^([1-9]|1\d|2[0-6]|8[0-7])$/;
const DRILL_RADIUS_MM = 1.5;

/** The value of a text such as `Piece Name: Back`. */
function valueIn(labels: readonly Label[], key: string): string | undefined {
  const pattern = new RegExp(`^\\s*(?:${key})\\s*:(.*)$`, 'i');
  return labels.map(({ text }) => tidyLine(pattern.exec(text)?.[1] ?? '')).find(Boolean);
}

const hasCutLine = ({ strokes }: Placed) => strokes.some(({ layer }) => layer === CUT_LINE);

const hasQuantity = ({ labels }: Placed) => valueIn(labels, 'quantity') !== undefined;

export function isPattern({ placed, strokes, labels }: DxfDrawing): boolean {
  if (!placed.some(hasCutLine)) return false;
  if (valueIn(labels, 'piece name|style name|sample size')) return true;
  return strokes.every(({ layer, name }) => name !== undefined && LAYER.test(layer));
}

interface Piece extends Placed {
  size: string | undefined;
}

/** A quantity is one number, or the numbers of right and left pieces. */
function copiesIn(quantity = '1', name: string): Figure['copies'] {
  const [, right = '', left = ''] = /^(\d{1,4})?\s*(?:,\s*(\d{1,4})?)?$/.exec(quantity) ?? [];
  if (!right && !left)
    throw new Refusal(`The quantity of ${name} is “${quantity}”. Correct it and export again.`);
  return { asDrawn: Number(right), mirrored: Number(left) };
}

const drillHole = ([x, y]: Point) =>
  flatten(unitArc(0, 2 * Math.PI), false, [DRILL_RADIUS_MM, 0, 0, DRILL_RADIUS_MM, x, y]);

const strandOf = (line: Line) => ({
  points: line.closed ? closedLine(line.points) : line.points,
  sources: [line],
});

function* marksIn(lines: readonly Line[]): Steps<Mark[]> {
  const sewn = lines.filter(({ pen, points }) => MARKS.get(pen.layer) === 'seam line' && points.length > 1);
  const seams = yield* chainsOf(yield* networkOf(sewn.map(strandOf), TOUCHING_MM / 10));
  const others = lines.flatMap((line): Mark[] => {
    const [kind, { points }] = [MARKS.get(line.pen.layer), strandOf(line)];
    if (kind === 'notch') return [{ kind, points: points.slice(0, 1) }];
    if (line.pen.layer === DRILL_HOLE && points.length === 1)
      return [{ kind: 'hole', points: drillHole(pointAt(points, 0)) }];
    return kind && kind !== 'seam line' && points.length > 1 ? [{ kind, points }] : [];
  });
  return [...seams.map(({ points }): Mark => ({ kind: 'seam line', points: [...points] })), ...others];
}

/** The largest loop on the cut line's layer, and any others. A half piece may be left open along its fold. */
function* cutLinesIn(lines: readonly Line[], fold: Line | undefined) {
  const cut = lines.filter(({ pen, points }) => pen.layer === CUT_LINE && points.length > 1);
  const closed = cut.filter((line) => line.closed);
  const open = cut.filter((line) => !line.closed).map(strandOf);
  const { loops, rest } = yield* joinLines(open, TOUCHING_MM);
  const contours = [
    ...loops,
    ...closed.map((line) => ({ outline: line.points, sources: [line], parts: [] })),
  ].map((loop) => contourOf(loop));
  contours.push(...(yield* unclosedOutlines(rest, contours)));
  if (contours.length === 0)
    for (const chain of yield* chainsOf(yield* networkOf(rest, TOUCHING_MM))) {
      const isOnFold = fold && [startOf(chain), endOf(chain)].every((end) => liesOn(fold.points, end));
      const gapMm = isOnFold ? 0 : distance(startOf(chain), endOf(chain));
      contours.push({ ...contourOf({ outline: chain.points, sources: chain.sources, parts: [] }), gapMm });
    }
  const largest = maxBy(contours, ({ area }) => area);
  if (!largest || largest.area < 1) return undefined;
  const others = contours.filter((other) => other !== largest && !isCopyOf(largest, other));
  return {
    largest,
    holes: others.filter((other) => holds(largest, other)).map(({ outline }) => outline),
    apart: others.filter((other) => !holds(largest, other)).map(({ outline }) => outline),
  };
}

/** A piece that was drawn at its finished size has its two lines the other way round. The outer one is cut. */
function outermost(drawn: Contour, marks: Mark[]): Pick<Figure, 'outline' | 'marks'> {
  const outer = marks.find(
    ({ kind, points }) =>
      kind === 'seam line' &&
      areaOf(points) > 1.001 * drawn.area &&
      holds(contourOf({ outline: points, sources: [drawn.line], parts: [] }), drawn),
  );
  const swapped = (mark: Mark) => (mark === outer ? { ...mark, points: closedLine(drawn.outline) } : mark);
  return { outline: outer?.points ?? drawn.outline, marks: marks.map(swapped) };
}

/** `sample` is the same piece in the sample size, which may be the only one that gives the quantity. */
function* tracePiece(piece: Piece, sample: Piece, lines: readonly Line[]): Steps<Tracing> {
  const { name } = piece;
  const value = (key: string) => valueIn([...piece.labels, ...sample.labels], key);
  const [fold, secondFold] = lines.filter(({ pen, points }) => pen.layer === FOLD && points.length > 1);
  const cut = yield* cutLinesIn(lines, fold);
  if (!cut) throw new Refusal(`The cut line of ${name} encloses no cloth. Close it and export again.`);

  const holes = cut.holes.map((hole): Mark => ({ kind: 'hole', points: closedLine(hole) }));
  const half = outermost(cut.largest, [...(yield* marksIn(lines)), ...holes]);
  const whole = fold ? unfolded(half, fold.points) : half;
  if (!whole) throw new Refusal(`The fold of ${name} is not on its edge. Unfold it and export again.`);

  const { gapMm } = cut.largest;
  const copies = copiesIn(value('quantity'), name);
  const material = value('material|fabric');
  const figure: Figure = {
    // A quarter has two folds.
    ...((secondFold && unfolded(whole, secondFold.points)) ?? whole),
    inner: [],
    isLikely: true,
    doubt: gapMm ? { kind: 'gap', gapMm, instead: [] } : undefined,
    // A program writes a question mark for each letter that its code page lacks.
    code: isGarbled(name) || /^[?\s_]*$/.test(name) ? undefined : name,
    notes: joined([
      piece.size && `Size ${piece.size}`,
      material && `Material ${material}`,
      value('annotation'),
    ]),
    // A piece of which none are wanted is offered, and cut once if it is chosen.
    ...(copies?.asDrawn || copies?.mirrored ? { copies } : { isLikely: false }),
  };
  const apart = cut.apart.map((outline) => ({ outline, isLikely: false, marks: [], inner: [] }));
  return {
    figures: [figure, ...apart.filter(({ outline }) => areaOf(outline) >= 1)],
    loose: [],
    notices: [],
  };
}

const hasSizes = (pieces: readonly Piece[]) => pieces.some(({ size }) => size !== pieces[0]?.size);

/** Gathers the sizes of each piece. They share a name, or each adds its size to it, as `Back_M` does. */
function gradingsOf(pieces: readonly Piece[]): Piece[][] {
  const by = (nameOf: (piece: Piece) => string) =>
    Object.values(groupBy(pieces, (piece) => `piece ${nameOf(piece)}`));
  const sharing = new Set(
    by(({ name }) => name)
      .filter(hasSizes)
      .flat(),
  );
  return by((piece) => {
    const { name, size = '' } = piece;
    const hasSuffix = !sharing.has(piece) && [...' _-'].some((mark) => name.endsWith(mark + size));
    return hasSuffix ? name.slice(0, -size.length - 1) : name;
  });
}

export function patternDesign(drawing: DxfDrawing, declared: Pick<Design, 'unit' | 'units'>): Design {
  const pieces = drawing.placed.filter(hasCutLine).map((placed): Piece => ({
    ...placed,
    name: valueIn(placed.labels, 'piece name') ?? placed.name,
    size: valueIn(placed.labels, 'size|size name'),
  }));
  const gradings = gradingsOf(pieces);
  checkCount(gradings.length);
  // Pieces that each come in one size are not graded, even if their sizes have different names.
  const graded = gradings.filter(hasSizes);
  const sizes = uniq(graded.flat().flatMap(({ size }) => size ?? []));
  const named = codeKey(valueIn(drawing.labels, 'sample size') ?? '');
  const sample = sizes.find((size) => codeKey(size) === named);

  function* trace(mmPerUnit: number, size = sample): Steps<Tracing[]> {
    const inSize = (grading: Piece[], wanted: string | undefined) =>
      graded.includes(grading) ? grading.filter((piece) => piece.size === wanted) : grading;
    const chosen = gradings.flatMap((grading) =>
      inSize(grading, size).map((piece) => ({
        piece,
        sample: (graded.includes(grading) && grading.find(hasQuantity)) || piece,
      })),
    );
    checkCount(chosen.length);
    const spend = pointBudget();
    const tracings = yield* inStages(chosen, function* ({ piece, sample }) {
      return yield* tracePiece(piece, sample, yield* linesOf(piece.strokes, mmPerUnit, spend));
    });
    const lacking = gradings
      .filter((grading) => inSize(grading, size).length === 0)
      .flatMap(([piece]) => piece?.name ?? []);
    const uncut = drawing.placed.filter((placed) => placed.strokes.length > 0 && !hasCutLine(placed));
    const notices = [
      lacking.length > 0 && `Left out: ${nameSome(lacking)}, which the file does not have in size ${size}.`,
      uncut.length > 0 && `Left out: ${countOf(uncut.length, 'block')} with no cut line on layer 1.`,
      drawing.hiddenLayers.size > 0 && 'Left out: the layers that the drawing hides.',
    ].filter((notice) => notice !== false);
    return [...tracings, { figures: [], loose: [], notices }];
  }

  const units = valueIn(drawing.labels, 'units')?.toUpperCase();
  return {
    units: declared.units,
    unit: units === 'ENGLISH' ? 'in' : units === 'METRIC' ? 'mm' : declared.unit,
    grading: sizes.length > 0 ? { sizes, sample } : undefined,
    trace,
  };
}
