import { boundsOf, type Bounds, type Outline, type Placement, type Rotation } from '../../geometry';

/** A panel with its cut line as drawn, and the placement that puts that line on the cloth. */
export interface PlacedPanel<Panel> {
  panel: Panel;
  outline: Outline;
  placement: Placement;
}

export interface LaidPiece {
  label: string;
  /** Counts along the roll. It is shown alone where there is no room for the label. */
  number?: number;
  /** Counts the jobs from 0, where a cut has several. */
  jobIndex?: number;
  /** Given once it has left the cloth: its place in the order in which that happened. */
  turn?: number;
  isSpoiled?: boolean;
  /** Where it lies on the cloth. */
  outline: Outline;
  /** How far it is turned from the way it was drawn. */
  rotation?: Rotation;
  /** Its finished line and marks, where they lie on the cloth. A line of one point is a notch. */
  marking?: readonly Outline[];
}

export type NumberedPiece = LaidPiece & { number: number };

/** A length of cloth and the pieces on it. */
export interface Cut {
  rollWidthMm: number;
  lengthMm: number;
  pieces: readonly LaidPiece[];
  flaws?: readonly Bounds[];
  /** The roll's colour, as it was typed. */
  color?: string | null;
  /** The piece to pick out, and the lines that it is measured from or cut loose by. */
  inHand?: { piece: LaidPiece; lines: readonly Outline[] };
}

const measured = new WeakMap<Outline, Bounds>();

/** A piece's bounds. They are remembered, because panning a diagram draws the same pieces many times. */
export function extentOf({ outline }: LaidPiece): Bounds {
  let bounds = measured.get(outline);
  if (!bounds) measured.set(outline, (bounds = boundsOf(outline)));
  return bounds;
}

/** A tick for a piece that is cut, and a cross for one that was spoiled. */
export const signOf = ({ turn, isSpoiled }: LaidPiece) => (isSpoiled ? '✗' : turn ? '✓' : '');

const ROTATIONS = { 0: null, 90: 'Turned 90°', 180: 'Turned end for end', 270: 'Turned 90°' };

export const describeRotation = ({ rotation = 0 }: LaidPiece) => ROTATIONS[rotation];
