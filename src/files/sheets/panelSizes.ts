import { panelCutOf } from '../../domain/assemblies';
import { type Length, longer, minus, NOTHING, plus, times, toMm } from '../../domain/lengths';
import type { Edge } from '../../domain/pattern';
import type { PanelSize } from '../../domain/records';
import type { Shape } from '../../domain/shape';
import { LIMITS } from '../../domain/validation';
import type { Point } from '../../geometry';
import { withAllowances } from '../../patterns/allowances';
import type { Cells } from './cells';
import { type PanelField, WIDEST_HEM } from './panelFields';

export const HEM_PLACES = ['All edges', 'Both ends', 'One end'] as const;
export type HemPlace = (typeof HEM_PLACES)[number];

/** A row's figures. Each of its sizes may be given finished, cut or both ways. */
export function sizesIn(cells: Cells<PanelField>) {
  const [size, cutSize] = [cells.pair('size', true), cells.pair('cutSize', true)];
  const inCutSize = cutSize.length > 0 ? cells.statedMeasure('cutSize') : undefined;
  return {
    width: cells.length('width', size[0]),
    length: cells.length('length', size[1]),
    cutWidth: cells.length('cutWidth', cutSize[0], inCutSize),
    cutLength: cells.length('cutLength', cutSize[1], inCutSize),
    allowance: cells.length('allowance'),
    hem: cells.sum('hem'),
  };
}

/** The row's size where it gives a cut size, which is then what the panel takes from the roll. Null where it gives none. */
export function sizeAsCut(
  cells: Cells<PanelField>,
  sizes: ReturnType<typeof sizesIn>,
  usual: () => Length,
): PanelSize | null {
  const { width, length, cutWidth, cutLength, allowance, hem } = sizes;
  if (cutWidth === null && cutLength === null) return null;
  const across = width !== null && cutWidth !== null ? minus(cutWidth, width) : null;
  const along = length !== null && cutLength !== null ? minus(cutLength, length) : null;
  if ((across ?? 0) < 0) cells.fail('cutWidth', 'Less than the finished width');
  if ((along ?? 0) < 0) cells.fail('cutLength', 'Less than the finished length');

  // A side with no cut size takes the row's allowance, or else what the other side shows.
  const stated = allowance === null ? hem : longer(allowance, hem ?? NOTHING);
  const extra = () => (stated === null ? (across ?? along ?? times(usual(), 2)) : times(stated, 2));
  const cut = {
    width: cutWidth ?? plus(width ?? cells.fail('width', 'Enter a width'), extra()),
    length: cutLength ?? plus(length ?? cells.fail('length', 'Enter a length'), extra()),
  };
  if (width !== null && length !== null) {
    const twice = minus(cut.width, width);
    if (twice === cut.length - length && twice % 2 === 0 && twice <= 2 * LIMITS.allowance)
      return { width, length, seamAllowance: times(twice, 1 / 2) };
  }
  return { ...cut, seamAllowance: NOTHING };
}

/** A finished size with a hem on some edges and its seam allowance on the others. */
export function hemmed(
  cells: Cells<PanelField>,
  { width, length, seamAllowance }: PanelSize,
  shape: Shape | null,
  hem: Length,
  place: HemPlace,
): PanelSize & { shape: Shape | null } {
  if (hem > WIDEST_HEM) cells.fail('hem', `Cannot be more than ${toMm(WIDEST_HEM)} mm`);
  // Where the seam allowance is the larger, it is not known which edges can do with less.
  const allRound = longer(hem, seamAllowance);
  if (place === 'All edges' && allRound <= LIMITS.allowance)
    return { width, length, seamAllowance: allRound, shape };
  if (shape) cells.fail('hem', 'Only a rectangle can take this hem. Give its cut size instead');
  const [along, across] = [toMm(length), toMm(width)];
  const sides: [name: string, from: Point, to: Point, isHem: boolean][] = [
    ['Near side', [0, 0], [along, 0], place === 'All edges'],
    ['Far end', [along, 0], [along, across], place !== 'One end'],
    ['Far side', [along, across], [0, across], place === 'All edges'],
    ['Near end', [0, across], [0, 0], true],
  ];
  const edges = sides.map(([name, from, to, isHem]): Edge => ({
    name,
    finish: isHem ? 'hem' : seamAllowance ? 'seam' : 'raw',
    allowanceMm: toMm(isHem ? hem : seamAllowance),
    points: [from, to],
  }));
  return panelCutOf(withAllowances(edges));
}
