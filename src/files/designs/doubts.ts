import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { sizeOf, type Point } from '../../geometry';
import { contourOf, NOTCH_MM, touches, type Contour } from './contours';
import { TOUCHING_MM } from './design';

// The judgements that a drawing of bare lines leaves to its reader.

/** A seam line is no further from its cut line than the widest hem, and encloses at least this share of it. */
const SEAM_LINE = { furthestMm: 300, leastShare: 1 / 3, leastFollowed: 0.45 };
/** Between two rectangles, a margin wider than this could as well be a border's. */
const SUREST_HEM_MM = 100;
/** What lies in a rectangle could be a panel if it is this large both ways, or if several cover this share of it. */
const PANEL_LIKE = { sideMm: 150, share: 0.4 };
/** A border has no holes of its own, but its title has several texts. */
const ENOUGH_HOLES = 3;
const ENOUGH_TEXTS = 3;
/** A part of a divided outline that is less than this share of the largest is only a detail. */
const LEAST_PART = 0.02;

const sidesOf = ({ bounds }: Contour) => [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY] as const;

function isRectangle(contour: Contour): boolean {
  const [along, across] = sidesOf(contour);
  return contour.area > 0.995 * along * across;
}

function runsRound(outer: Contour, inner: Contour): boolean {
  if (inner.area < SEAM_LINE.leastShare * outer.area) return false;
  if (isRectangle(outer) && !isRectangle(inner)) return false;
  const reach = isRectangle(outer) ? SUREST_HEM_MM + TOUCHING_MM : SEAM_LINE.furthestMm;
  const isNear = (line: Contour, within: number) => (point: Point) => line.region.passesWithin(within, point);
  // The cut line's sharp corners stand far out from the seam line, so only most of it need be near.
  const followed = outer.samples.filter(isNear(inner, reach)).length / outer.samples.length;
  return inner.samples.every(isNear(outer, reach)) && followed > SEAM_LINE.leastFollowed;
}

/** Of the closed lines in a contour, the one that runs round just inside it. */
export function seamLineOf(contour: Contour): Contour | undefined {
  const largest = maxBy(contour.inner, ({ area }) => area);
  return largest && (largest.role === 'seam line' || runsRound(contour, largest)) ? largest : undefined;
}

/** What a border would hold. Its line may be doubled, and the boxes of its title stand against it. */
export function contentsOf(border: Contour): Contour[] {
  const second = seamLineOf(border);
  const frame = second && !second.role && isRectangle(second) ? second : border;
  const isBox = (inner: Contour) =>
    isRectangle(inner) &&
    inner.area < 0.2 * frame.area &&
    inner.samples.filter((point) => touches(frame, point)).length > inner.samples.length / 2;
  return frame.inner.filter((inner) => !inner.role && !isBox(inner));
}

/** Whether a contour could be a border round panels as well as a panel with windows. */
export function mayBeBorder(contour: Contour, textsIn: (contour: Contour) => number): boolean {
  if (contour.role === 'border') return contour.inner.length > 0;
  if (!isRectangle(contour)) return false;
  const contents = contentsOf(contour);
  const pieces = contents.filter(({ bounds }) => sizeOf(bounds) > NOTCH_MM);
  const frame = pieces[0]?.outer;
  if (!frame) return false;
  if (textsIn(frame) >= ENOUGH_TEXTS) return true;
  if (contents.length - pieces.length >= ENOUGH_HOLES) return false;
  return (
    pieces.some((piece) => piece.inner.length > 0 || Math.min(...sidesOf(piece)) >= PANEL_LIKE.sideMm) ||
    (pieces.length > 1 && sumBy(pieces, ({ area }) => area) >= PANEL_LIKE.share * contour.area)
  );
}

/** The panels that a contour could be instead, where lines of its own kind run right across it. */
export function partsOf(contour: Contour): Contour[] {
  const parts = contour.parts.map((outline) => contourOf({ outline, parts: [], sources: [contour.line] }));
  const largest = maxBy(parts, ({ area }) => area);
  if (!largest) return [];
  // A seam line that is tied to the corners divides nothing.
  if (runsRound(contour, largest) && !largest.samples.some((point) => touches(contour, point))) return [];
  const sizeable = parts.filter(({ area }) => area >= LEAST_PART * largest.area);
  return sizeable.length > 1 ? sizeable : [];
}
