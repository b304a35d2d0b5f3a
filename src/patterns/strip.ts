import { range } from 'es-toolkit/math';
import {
  formatAllowance,
  formatSize,
  mm,
  times,
  toMm,
  type Length,
  type UnitSystem,
} from '../domain/lengths';
import type { Pattern } from '../domain/pattern';
import {
  allowanceProblem,
  lengthProblem,
  LIMITS,
  panelLengthProblem,
  widthProblem,
} from '../domain/validation';
import type { Impossible, Maker, Piece } from './assembly';
import { firstProblem, impossible, sizeProblem } from './measurements';
import { rawEdge, rectangleAt, rectanglePattern, seamEdge } from './rectangles';

export interface StripInputs {
  /** As it is cut: the sides of a strip take no allowance. */
  width: Length;
  /** Once it is joined. */
  length: Length;
  /** No piece is cut longer than this. Null leaves the strip unbroken. */
  longestPiece: Length | null;
  /** How far the pieces overlap at a join. */
  seam: Length;
}

const MOST_PIECES = 100;

const countPieces = ({ length, longestPiece, seam }: StripInputs) =>
  longestPiece === null || length <= longestPiece ? 1 : Math.ceil((length - seam) / (longestPiece - seam));

const cutLengthOf = (strip: StripInputs) =>
  toMm(strip.seam) + (toMm(strip.length) - toMm(strip.seam)) / countPieces(strip);

/** The fewest pieces that make the strip, all cut to one length so that they lie side by side on the roll. */
export function stripPatterns(strip: StripInputs): Pattern[] {
  const count = countPieces(strip);
  const cut = cutLengthOf(strip);
  const endAt = (join: number) =>
    join === 0 || join === count
      ? rawEdge(join ? 'End' : 'Start')
      : seamEdge(`Join ${join}`, times(strip.seam, 0.5));
  return range(count).map((index) => {
    const [start, end] = [endAt(index), endAt(index + 1)];
    const finished = cut - start.allowanceMm - end.allowanceMm;
    return rectanglePattern(finished, toMm(strip.width), [
      rawEdge('Near side'),
      end,
      rawEdge('Far side'),
      start,
    ]);
  });
}

export function joinProblem(strip: StripInputs, system: UnitSystem): Impossible | undefined {
  const { length, longestPiece, seam } = strip;
  if (longestPiece === null) return undefined;
  const wrong = firstProblem([['longestPiece', 'Longest piece', panelLengthProblem(longestPiece, system)]]);
  if (wrong || length <= longestPiece) return wrong;
  if (longestPiece <= 2 * seam)
    return impossible(
      'The longest piece must be more than twice the overlap of a join.',
      'longestPiece',
      'seam',
    );
  return countPieces(strip) > MOST_PIECES
    ? impossible(
        `That is more than ${MOST_PIECES} pieces. Make the longest piece longer.`,
        'longestPiece',
        'length',
      )
    : undefined;
}

export const makeStrip: Maker<StripInputs> = (strip, setting) => {
  const { width, length, seam } = strip;
  const { system } = setting;
  const problem =
    firstProblem([
      ['width', 'Width', widthProblem(width, system)],
      ['length', 'Total length', lengthProblem(length, LIMITS.longestRoll, 'size', system)],
      ['seam', 'Overlap', allowanceProblem(seam, system)],
    ]) ?? joinProblem(strip, system);
  if (problem) return problem;

  // Joined end to end it would be drawn as a hair, so the pieces are drawn one under another.
  const [count, cut] = [countPieces(strip), cutLengthOf(strip)];
  const [across, pitch] = [toMm(width), 1.5 * toMm(width)];
  const pieces = stripPatterns(strip).map((pattern, index): Piece => ({
    code: `Strip ${index + 1}`,
    part: 'body',
    pattern,
    place: rectangleAt([0, (count - 1 - index) * pitch], cut, across),
  }));
  const unfit = sizeProblem(pieces, setting);
  if (unfit)
    return width > setting.clothWidths.body
      ? impossible(unfit, 'width')
      : impossible(`${unfit} Join it from shorter pieces.`, 'longestPiece', 'length');

  const [start, end, farEnd] = rectangleAt([0, 0], cut, across);
  const joins = [
    { label: 'Pieces', value: `${count}, each cut ${formatSize(mm(cut), system, 'up')} long` },
    { label: 'Joins', value: `${count - 1}, overlapping by ${formatAllowance(seam, system)}` },
  ];
  return {
    ok: true,
    pieces,
    drawing: {
      guides: [],
      labels: [],
      dimensions: [
        { from: start, to: end, length: mm(cut) },
        { from: end, to: farEnd, length: width },
      ],
    },
    facts: count > 1 ? joins : [],
    notices: [],
  };
};
