import { attempt } from 'es-toolkit/util';
import { toMm } from '../../domain/lengths';
import { FINISHES, MARK_KINDS, type Edge, type Mark } from '../../domain/pattern';
import type { Shape } from '../../domain/shape';
import { LIMITS } from '../../domain/validation';
import type { Outline, Point } from '../../geometry';
import type { Line } from './grid';

/** Excel's limit for one cell. */
const LONGEST_CELL = 32_767;

const MOST_POINTS = 20_000;

/** `…1…` ends a cell that goes on in the next line, and starts the cell there. The next break has `…2…`. */
const BREAK = /^…\d+…/;

export const isContinuation = (cell: string) => BREAK.test(cell);

/**
 * A line whose cells are too long for a spreadsheet, as several lines. Each repeats the first `naming` cells, so that
 * sorting the sheet keeps them together.
 */
export function splitLong(cells: unknown[], naming: number, count = 1): unknown[][] {
  const isLong = (cell: unknown): cell is string => typeof cell === 'string' && cell.length > LONGEST_CELL;
  if (!cells.some(isLong)) return [cells];
  const mark = `…${count}…`;
  // A spreadsheet may trim a cell, so the marks also keep any space at the break.
  const at = LONGEST_CELL - mark.length;
  const rest = cells.map((cell, index) =>
    isLong(cell) ? mark + cell.slice(at) : index < naming ? cell : null,
  );
  return [
    cells.map((cell) => (isLong(cell) ? cell.slice(0, at) + mark : cell)),
    ...splitLong(rest, naming, count + 1),
  ];
}

/** The two lines as one if `line` continues `above`, and otherwise as they are. */
export function joinContinued(above: Line, line: Line): Line[] {
  const cells = [...above.cells];
  for (const [index, cell] of line.cells.entries()) {
    const [mark] = BREAK.exec(cell) ?? [];
    const start = cells[index] ?? '';
    if (mark && start.endsWith(mark)) cells[index] = start.slice(0, -mark.length) + cell.slice(mark.length);
    else if (cell && cell !== start) return [above, line];
  }
  return [{ ...above, cells }];
}

export function shapeName(shape: Shape | null): string {
  if (!shape) return 'Rectangle';
  if (shape.kind === 'imported') return 'Outline';
  if (shape.kind === 'pattern') return 'Pattern';
  if (shape.kind === 'taper') return shape.square ? 'Square taper' : 'Taper';
  return shape.square ? 'Square triangle' : 'Triangle';
}

/** `0 0|1200 0|600 850.5`, in millimetres along and across. */
export function outlineCell(points: Outline): string {
  return points.map((point) => point.join(' ')).join('|');
}

/** Null when the cell is not a list of points. */
export function outlineIn(cell: string): Point[] | null {
  const pairs = cell.split('|', MOST_POINTS + 1);
  if (pairs.length > MOST_POINTS) return null;
  const points = pairs.map((pair): Point => {
    const match = /^([\d.]+(?:e-\d+)?) ([\d.]+(?:e-\d+)?)$/.exec(pair);
    return [Number(match?.[1]), Number(match?.[2])];
  });
  return points.every(([along, across]) => along + across >= 0) ? points : null;
}

/** What lies inside a shape's outline, as JSON. Empty when there is nothing. */
export function markingCell(shape: Shape | null): string {
  if (shape?.kind === 'pattern')
    return JSON.stringify({ edges: shape.pattern.edges, marks: shape.pattern.marks });
  return shape?.kind === 'imported' && shape.marks ? JSON.stringify({ marks: shape.marks }) : '';
}

type Fields = Partial<Record<string, unknown>>;

const LONGEST_NAME = 120;

const isName = (name: unknown) => typeof name === 'string' && name.length <= LONGEST_NAME;
const isOneOf = (known: readonly unknown[], value: unknown) => known.includes(value);
const isListOf = <Item>(list: unknown, isItem: (item: Fields) => boolean): list is Item[] =>
  Array.isArray(list) && list.every((item: unknown) => typeof item === 'object' && item && isItem(item));
const isDistance = (value: unknown) =>
  typeof value === 'number' && Math.abs(value) <= 2 * toMm(LIMITS.length);
const isLine = (line: unknown) =>
  isListOf(line, (point) => Array.isArray(point) && point.length === 2 && point.every(isDistance)) &&
  line.length > 0;

const isMark = ({ kind, points, label = '' }: Fields) =>
  isOneOf(MARK_KINDS, kind) && isLine(points) && isName(label);
const isEdge = ({ name, finish, allowanceMm, points }: Fields) =>
  isName(name) &&
  isOneOf(FINISHES, finish) &&
  isDistance(allowanceMm) &&
  Number(allowanceMm) >= 0 &&
  isLine(points);

/** The shape that an outline and a `markingCell` make together. Null when the cell is not one. */
export function markedShape(points: Point[], cell: string): Shape | null {
  const [, read] = attempt(() => JSON.parse(cell) as Fields | null);
  const { edges, marks } = read ?? {};
  if (!isListOf<Mark>(marks, isMark)) return null;
  if (edges === undefined) return { kind: 'imported', points, marks };
  return isListOf<Edge>(edges, isEdge) && edges.length
    ? { kind: 'pattern', pattern: { edges, marks, cutLine: points } }
    : null;
}
