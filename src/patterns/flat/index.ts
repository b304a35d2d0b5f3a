import { formatAllowance, formatArea, mm, NOTHING, squareMm, toMm, type Length } from '../../domain/lengths';
import type { Edge, Finish, Pattern } from '../../domain/pattern';
import { withSuffix } from '../../domain/text';
import { allowanceProblem, LIMITS } from '../../domain/validation';
import { areaOf, boundsOf, distance, type Point } from '../../geometry';
import { withAllowances } from '../allowances';
import type { AssemblyDrawing, Maker, Piece } from '../assembly';
import { intoCloths, outlineOfEdges, tooNarrowToSeam } from '../cloths';
import { anticlockwise, mapFigure } from '../clothsCut';
import { clearOfRound, cornerLetters } from '../drawing';
import { firstProblem, hemProblem, impossible, sizeProblem } from '../measurements';
import { curved } from '../outlines';
import { plainEdgesOf, shapeProblem, type FlatShape } from './shape';

export { plainEdgesOf, type FlatShape } from './shape';

export interface EdgeChoice {
  finish: Finish;
  /** A round at the edge's middle, or a hollow if it is negative. */
  curve: Length;
}

export interface FlatInputs {
  shape: FlatShape;
  /** In order from AB. An edge without one is straight, and takes a seam allowance. */
  edges: EdgeChoice[];
  seamAllowance: Length;
  hem: Length;
  /** The width of a seam between two cloths. */
  overlap: Length;
  /** Whether the roll runs along AB, or across it. */
  direction: 'along' | 'across';
  spacing: 'equal' | 'whole';
  mirrored: boolean;
}

export const PLAIN_EDGE: EdgeChoice = { finish: 'seam', curve: NOTHING };

function mirror(pattern: Pattern): Pattern {
  // It is flipped across the roll, so that a one-way cloth runs the same way in both of the pair.
  const { edges, marks } = mapFigure(pattern, ([along, across]) => [along, -across]);
  return withAllowances(anticlockwise(edges), marks);
}

function drawingOf({ shape, edges }: FlatInputs): AssemblyDrawing {
  const plain = plainEdgesOf(shape);
  const corners = plain.length > 1 ? plain.flatMap(({ line }) => line.slice(0, 1)) : [];
  const sides = corners.map((from, index) => {
    const to = corners[(index + 1) % corners.length] ?? from;
    return { ...clearOfRound(from, to, (edges[index] ?? PLAIN_EDGE).curve), length: mm(distance(from, to)) };
  });
  const [a, , c] = corners;
  const diagonal = shape.kind === 'four sides' && a && c ? [{ from: a, to: c, length: shape.ac }] : [];
  return { guides: [], labels: cornerLetters(corners), dimensions: [...sides, ...diagonal] };
}

/** The finished line as it is drawn, with each edge's round or hollow and its allowance. */
export function flatEdgesOf({ shape, edges, seamAllowance, hem }: FlatInputs) {
  const plain = plainEdgesOf(shape);
  const choiceOf = (index: number) => edges[index] ?? PLAIN_EDGE;
  const lines = curved(
    plain.map((edge, index) => ({ ...edge, field: `edges.${index}`, curve: choiceOf(index).curve })),
  );
  if (!Array.isArray(lines)) return lines;
  const allowances = { seam: toMm(seamAllowance), hem: toMm(hem), raw: 0 };
  return plain.map(({ name }, index): Edge => {
    const { finish } = choiceOf(index);
    return { name, finish, allowanceMm: allowances[finish], points: lines[index] ?? [] };
  });
}

export const makeFlat: Maker<FlatInputs> = (inputs, setting) => {
  const { shape, overlap } = inputs;
  const { system, clothWidths } = setting;
  const problem =
    shapeProblem(shape, system) ??
    firstProblem([
      ['seamAllowance', 'Seam allowance', allowanceProblem(inputs.seamAllowance, system)],
      ['hem', 'Hem', hemProblem(inputs.hem, system)],
      ['overlap', 'Overlap of cloths', allowanceProblem(overlap, system)],
    ]);
  if (problem) return problem;
  const edges = flatEdgesOf(inputs);
  if (!Array.isArray(edges)) return edges;

  const cloths = intoCloths(
    { edges, marks: (shape.kind === 'panel' && shape.marks) || [] },
    {
      directionDegrees: inputs.direction === 'along' ? 0 : 90,
      seamMm: toMm(overlap),
      clothWidthMm: toMm(clothWidths.body),
      spacing: inputs.spacing,
    },
  );
  if (!cloths)
    return impossible(`${tooNarrowToSeam(setting)} Turn the cloths, or choose a wider roll.`, 'direction');

  const outline = outlineOfEdges(edges);
  const { minX, maxX } = boundsOf(outline);
  const beside = ([x, y]: Point): Point => [2 * maxX + (maxX - minX) / 4 - x, y];
  const codeOf = (index: number) =>
    shape.kind === 'panel' ? withSuffix(shape.code, `-${index + 1}`, LIMITS.code) : `Cloth ${index + 1}`;
  const first = cloths.map((cloth, index): Piece => ({ code: codeOf(index), part: 'body', ...cloth }));
  const second = (inputs.mirrored ? cloths : []).map(({ pattern, place }, index): Piece => ({
    code: `Mirror ${index + 1}`,
    part: 'body',
    pattern: mirror(pattern),
    place: place.map(beside),
  }));
  const unfit = sizeProblem(first, setting);
  if (unfit) return impossible(unfit, 'direction');

  const area = formatArea(squareMm(areaOf(outline)), system);
  const seamed = {
    label: 'Cloths',
    value: `${cloths.length}, overlapping by ${formatAllowance(overlap, system)}`,
  };
  return {
    ok: true,
    pieces: [...first, ...second],
    drawing: drawingOf(inputs),
    facts: [
      { label: inputs.mirrored ? 'Area of each' : 'Area', value: area },
      ...(cloths.length > 1 ? [seamed] : []),
    ],
    notices: [],
  };
};
