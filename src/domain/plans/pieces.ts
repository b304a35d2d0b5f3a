import { sortBy } from 'es-toolkit/array';
import { boundsOf, LAYOUT_TOLERANCE_MM, placeBounds, type Outline, type Placement } from '../../geometry';
import { mm, NM_PER, nm, shorter, toMm, toSquareMm, type Length } from '../lengths';
import type { PanelDraft } from '../records';
import { apportion, clothArea } from '../shares';

const SIXTY_FOURTH = NM_PER.in / 64;

/** A piece's furthest point rounds up to a whole millimetre, unless it is an exact figure in inches. */
export function reachOf(furthestMm: number): Length {
  const inInches = nm(Math.round(mm(furthestMm) / SIXTY_FOURTH) * SIXTY_FOURTH);
  const exact = Math.abs(toMm(inInches) - furthestMm) < LAYOUT_TOLERANCE_MM;
  return exact ? inInches : mm(Math.ceil(furthestMm - LAYOUT_TOLERANCE_MM));
}

interface Laid {
  panel: Pick<PanelDraft, 'width' | 'length' | 'seamAllowance' | 'shape'>;
  cutLine: Outline;
  placement: Placement;
}

/** Numbers a layout's pieces along the roll, and then across it. The furthest reach the plan's whole length. */
export function numbered<Each extends Laid>(laid: readonly Each[], length: Length) {
  const boxed = laid.map((each) => ({ each, ...placeBounds(boundsOf(each.cutLine), each.placement) }));
  const end = boxed.reduce((furthest, { maxX }) => Math.max(furthest, maxX), 0);
  return sortBy(boxed, [({ minX }) => Math.round(minX), 'minY']).map(({ each, maxX }, index) => ({
    ...each,
    number: index + 1,
    areaMm2: Math.max(1, Math.round(toSquareMm(clothArea(each.panel)))),
    reach: maxX > end - LAYOUT_TOLERANCE_MM ? length : shorter(reachOf(maxX), length),
  }));
}

export const sharesOfPieces = (length: Length, pieces: readonly { areaMm2: number }[]) =>
  apportion(
    length,
    pieces.map(({ areaMm2 }) => BigInt(areaMm2)),
  );

export const placementOf = (piece: Pick<Placement, 'rotation'> & { along: Length; across: Length }) => ({
  rotation: piece.rotation,
  x: toMm(piece.along),
  y: toMm(piece.across),
});

/** Whether a plan has pieces still to cut. */
export const isOpen = ({ state }: { state: string }) => state === 'waiting' || state === 'started';
