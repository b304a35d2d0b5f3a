import { attempt } from 'es-toolkit/util';
import { toMm } from '../../domain/lengths';
import { FINISHES, MARK_KINDS, type Edge, type Mark } from '../../domain/pattern';
import type { Shape } from '../../domain/shape';
import { LIMITS } from '../../domain/validation';
import type { Outline, Point } from '../../geometry';

/** Excel's limit for one cell. */
const LONGEST_CELL = 32_767;

const inOneCell = (text: string) => (text.length <= LONGEST_CELL ? text : '');

export function shapeName(shape: Shape | null): string {
  if (!shape) return 'Rectangle';
  if (shape.kind === 'imported') return 'Outline';
  if (shape.kind === 'pattern') return 'Pattern';
  if (shape.kind === 'taper') return shape.square ? 'Square taper' : 'Taper';
  return shape.square ? 'Square triangle' : 'Triangle';
}

/** `0 0|1200 0|600 850.5`, in millimetres along and across. Empty when no cell could hold it. */
export function outlineCell(points: Outline): string {
  return inOneCell(points.map((point) => point.join(' ')).join('|'));
}

/** Null when the cell is not a list of points. */
export function outlineIn(cell: string): Point[] | null {
  if (cell.length > LONGEST_CELL) return null;
  const points = cell.split('|').map((pair): Point => {
    const match = /^([\d.]+) ([\d.]+)$/.exec(pair);
    return [Number(match?.[1]), Number(match?.[2])];
  });
  return points.every(([along, across]) => along + across >= 0) ? points : null;
}

/** What lies inside a shape's outline, as JSON. Empty when there is nothing, or no cell could hold it. */
export function markingCell(shape: Shape | null): string {
  if (shape?.kind === 'pattern')
    return inOneCell(JSON.stringify({ edges: shape.pattern.edges, marks: shape.pattern.marks }));
  return shape?.kind === 'imported' && shape.marks ? inOneCell(JSON.stringify({ marks: shape.marks })) : '';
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
  if (cell.length > LONGEST_CELL || !isListOf<Mark>(marks, isMark)) return null;
  if (edges === undefined) return { kind: 'imported', points, marks };
  return isListOf<Edge>(edges, isEdge) && edges.length
    ? { kind: 'pattern', pattern: { edges, marks, cutLine: points } }
    : null;
}
