import { boundsOf, type Bounds, type Outline, type Placement, type Rotation } from '../../geometry';

/** A panel with its cut line as drawn, and the placement that puts that line on the cloth. */
export interface PlacedPanel<Panel> {
  panel: Panel;
  outline: Outline;
  placement: Placement;
}

export interface LaidPiece {
  label: string;
  /** Shown where there is no room for the label. */
  shortLabel?: string;
  /** Where it lies on the cloth. */
  outline: Outline;
  /** How far it is turned from the way it was drawn. */
  rotation?: Rotation;
  /** Its finished line and marks, where they lie on the cloth. A line of one point is a notch. */
  marking?: readonly Outline[];
}

/** A length of cloth and the pieces on it. */
export interface Cut {
  rollWidthMm: number;
  lengthMm: number;
  pieces: readonly LaidPiece[];
}

const measured = new WeakMap<Outline, Bounds>();

/** A piece's bounds. They are remembered, because panning a diagram draws the same pieces many times. */
export function extentOf({ outline }: LaidPiece): Bounds {
  let bounds = measured.get(outline);
  if (!bounds) measured.set(outline, (bounds = boundsOf(outline)));
  return bounds;
}
