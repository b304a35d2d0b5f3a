import type { Shape } from '../../domain/shape';
import type { Outline, Point } from '../../geometry';

/** Excel's limit for one cell. */
const LONGEST_CELL = 32_767;

export function shapeName(shape: Shape | null): string {
  if (!shape) return 'Rectangle';
  if (shape.kind === 'imported') return 'Outline';
  if (shape.kind === 'pattern') return 'Pattern';
  if (shape.kind === 'taper') return shape.square ? 'Square taper' : 'Taper';
  return shape.square ? 'Square triangle' : 'Triangle';
}

/** `0 0|1200 0|600 850.5`, in millimetres along and across. Empty when no cell could hold it. */
export function outlineCell(points: Outline): string {
  const text = points.map((point) => point.join(' ')).join('|');
  return text.length <= LONGEST_CELL ? text : '';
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
