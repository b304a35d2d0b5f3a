import { sumBy } from 'es-toolkit/math';
import type { Outline, Point } from '../geometry';
import { cutLength, cutWidth } from './calculators';
import { toMm, type Length } from './lengths';
import type { PanelDraft } from './records';
import { outlineOf } from './shape';

// These rules judge whether an offcut could have come from a cut's waste. The records do not say where each
// piece lay on the cloth, so an offcut is refused only if no layout at all would leave room for it.

export type CutPiece = Omit<PanelDraft, 'code' | 'notes'>;

/** A length that was cut off a roll. */
export interface CutCloth {
  width: Length;
  length: Length;
  /** The pieces that are known to have been cut from it. */
  pieces: readonly CutPiece[];
}

/** In millimetres. */
interface Size {
  across: number;
  along: number;
}

/** A piece in one of the ways that it may be turned. Only a shaped piece has an outline. */
interface Pose extends Size {
  outline: Outline | null;
}

/** An offcut is measured with a tape, which may read this much over. */
const MEASURING_MM = 2;
/** Sizes are compared this loosely, so that rounding never causes a true offcut to be refused. */
const ROUNDING_MM = 0.01;
const MOST_LANES = 32;
/** An offcut is tried at this many places along a shaped piece. */
const PLACES = 128;

const sizeOfCloth = (cut: CutCloth): Size => ({ across: toMm(cut.width), along: toMm(cut.length) });
const sizeOfPiece = (piece: CutPiece): Size => ({
  across: toMm(cutWidth(piece)),
  along: toMm(cutLength(piece)),
});

type Offcut = Pick<CutPiece, 'width' | 'length'>;

const sizeOfOffcut = ({ width, length }: Offcut): Size => ({
  across: Math.max(0, toMm(width) - MEASURING_MM),
  along: Math.max(0, toMm(length) - MEASURING_MM),
});

const areaOf = ({ across, along }: Size) => across * along;
const turned = ({ across, along }: Size): Size => ({ across: along, along: across });
const within = (size: number, room: number) => size <= room + ROUNDING_MM;

/** The ways that a piece may lie on this cloth. */
function posesOf(piece: CutPiece, cloth: Size): Pose[] {
  const size = sizeOfPiece(piece);
  const inset = toMm(piece.seamAllowance);
  const outline = piece.shape && outlineOf(piece).map(([x, y]): Point => [x + inset, y + inset]);
  const poses = [{ ...size, outline }];
  if (piece.freeToTurn) poses.push({ ...turned(size), outline: outline && outline.map(([x, y]) => [y, x]) });
  return poses.filter(({ across, along }) => within(across, cloth.across) && within(along, cloth.along));
}

/** The widest band between `low` and `high` that the outline leaves clear all the way from `from` to `to`. */
function widestClear(outline: Outline, from: number, to: number, low: number, high: number): number {
  const middle = (from + to) / 2;
  const edges = outline.flatMap(([x2, y2], index) => {
    const [x1, y1] = outline.at(index - 1) ?? [x2, y2];
    if (Math.max(x1, x2) < from || Math.min(x1, x2) > to) return [];
    const clipped = (x: number, y: number) => {
      const edge = Math.min(to, Math.max(from, x));
      return edge === x ? y : y + ((y2 - y1) * (edge - x)) / (x2 - x1);
    };
    const [a, b] = [clipped(x1, y1), clipped(x2, y2)];
    return { bottom: Math.min(a, b), top: Math.max(a, b), crosses: x1 < middle !== x2 < middle };
  });
  let [reached, inside, widest] = [low, false, 0];
  for (const { bottom, top, crosses } of edges.sort((a, b) => a.bottom - b.bottom)) {
    if (!inside) widest = Math.max(widest, bottom - reached);
    reached = Math.max(reached, top);
    inside = inside !== crosses;
  }
  return Math.max(widest, high - reached);
}

/** Whether the cloth holds the offcut together with this one piece. */
function holdsBoth(cloth: Size, offcut: Size, { across, along, outline }: Pose): boolean {
  if (within(across + offcut.across, cloth.across) || within(along + offcut.along, cloth.along)) return true;
  if (!outline) return false;
  // The piece is held still while the offcut is tried at each place along it. The offcut is shortened by one
  // step, so that a fit between two of the places is not missed.
  const first = along - cloth.along;
  const step = (cloth.along - offcut.along - first) / PLACES;
  for (let place = 0; place < PLACES; place++) {
    const from = first + place * step;
    const clear = widestClear(outline, from + step, from + offcut.along, across - cloth.across, cloth.across);
    if (offcut.along <= step || within(offcut.across, clear)) return true;
  }
  return false;
}

/**
 * A test that every real layout passes. Divide the cloth lengthwise into lanes of equal width. Each rectangle
 * uses its own length of every whole lane that its width spans, and the offcut leaves fewer lanes beside it. If
 * the rectangles need more lane than there is, for any width of lane, they cannot all fit.
 */
function hasLanesFor(cloth: Size, offcut: Size, rectangles: readonly Size[][]): boolean {
  const beside = Math.max(0, cloth.across - offcut.across);
  for (let count = 1; count <= MOST_LANES; count++)
    for (const room of [cloth.across, beside]) {
      const lane = (room + 2 * ROUNDING_MM) / count;
      const lanesIn = (width: number) => Math.floor(width / lane);
      const needed = sumBy(rectangles, (poses) =>
        Math.min(...poses.map(({ across, along }) => lanesIn(across) * along)),
      );
      const available =
        lanesIn(beside + ROUNDING_MM) * offcut.along +
        lanesIn(cloth.across + ROUNDING_MM) * (cloth.along - offcut.along);
      if (!within(needed, available)) return false;
    }
  return true;
}

/** Returns false only if the offcut and the pieces cannot all have come out of that cloth. */
export function mayLieBeside(offcut: Offcut, cut: CutCloth): boolean {
  const [cloth, size] = [sizeOfCloth(cut), sizeOfOffcut(offcut)];
  // A piece that was recorded as cut although it is larger than the cloth is ignored.
  const pieces = cut.pieces.map((piece) => posesOf(piece, cloth)).filter((poses) => poses.length);
  if (!pieces.every((poses) => poses.some((pose) => holdsBoth(cloth, size, pose)))) return false;

  const rectangles = pieces.filter(([pose]) => !pose?.outline);
  const sideways = rectangles.map((poses) => poses.map(turned));
  const hasRoomFor = (extra: Size) =>
    hasLanesFor(cloth, extra, rectangles) && hasLanesFor(turned(cloth), turned(extra), sideways);
  // If the pieces do not fit even without the offcut, the records are wrong and cannot rule it out.
  return hasRoomFor(size) || !hasRoomFor({ across: 0, along: 0 });
}

export const hasAreaFor = (offcut: Offcut, wasteMm2: number) => areaOf(sizeOfOffcut(offcut)) <= wasteMm2;
