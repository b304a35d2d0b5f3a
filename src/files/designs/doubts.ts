import { maxBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { pointAt, sizeOf, type Point } from '../../geometry';
import { distanceToLine } from '../../geometry/nearness';
import { indexOf } from '../../geometry/region';
import { between, fromTo } from '../../geometry/vectors';
import { contourOf, NOTCH_MM, touches, type Contour } from './contours';
import { closedLine, TOUCHING_MM } from './design';

// The judgements that a drawing of bare lines leaves to its reader.

/** A seam line is no further from its cut line than the widest hem, and encloses at least this share of it. */
const SEAM_LINE = { furthestMm: 300, leastShare: 1 / 3, leastFollowed: 0.45 };
/** The least share of its bounds that a rectangle fills. */
const RECTANGLE_FILLS = { square: 0.995, rounded: 0.85 };
/** Between two rectangles, a margin wider than this could as well be a border's. */
const SUREST_HEM_MM = 100;
/** What lies in a rectangle could be a panel if it is this large both ways, or if several cover this share of it. */
const PANEL_LIKE = { sideMm: 150, share: 0.4 };
/** A border has no round holes of its own, but its title has several texts. */
const ENOUGH_HOLES = 3;
const ENOUGH_TEXTS = 3;
/** A border's second line encloses at least this share of its first. */
const FRAME_SHARE = 0.85;
const TITLE_BOX_MM = { across: 150, size: 330 };
/** A part of a divided outline that is less than this share of the largest is only a detail. */
const LEAST_PART = 0.02;

const sidesOf = ({ bounds }: Contour) => [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY] as const;

/** Its corners may be rounded or cut off, if all four are alike. */
function isRectangle(contour: Contour): boolean {
  const [along, across] = sidesOf(contour);
  const filled = contour.area / (along * across);
  if (filled > RECTANGLE_FILLS.square) return true;
  if (filled < RECTANGLE_FILLS.rounded) return false;
  const { minX, minY, maxX, maxY } = contour.bounds;
  const corners: Point[] = [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
  const hasSides = corners.every((corner, index) =>
    [0.4, 0.6].every((share) => touches(contour, between(corner, pointAt(corners, index + 1), share))),
  );
  if (!hasSides) return false;
  const setBack = corners.map((corner) => distanceToLine(corner, closedLine(contour.outline)));
  return Math.max(...setBack) - Math.min(...setBack) < TOUCHING_MM;
}

function isRound(contour: Contour): boolean {
  const [along, across] = sidesOf(contour);
  return Math.abs(contour.area / (along * across) - Math.PI / 4) < 0.02;
}

/** Has the shape of the A sizes, at any scale. */
function isPaper(contour: Contour): boolean {
  const sides = sidesOf(contour);
  return Math.abs(Math.max(...sides) / Math.min(...sides) - Math.SQRT2) < 0.003;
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

const holdsPieces = ({ inner }: Contour) => inner.some(({ bounds }) => sizeOf(bounds) > NOTCH_MM);

/** A line, and each that runs round just inside the one before. */
function ringsOf(outer: Contour): Contour[] {
  const largest = maxBy(outer.inner, ({ area }) => area);
  if (!largest || (largest.role && largest.role !== 'border')) return [outer];
  const isDouble =
    runsRound(outer, largest) || (holdsPieces(largest) && largest.area > FRAME_SHARE * outer.area);
  return isDouble ? [outer, ...ringsOf(largest)] : [outer];
}

/** The innermost line of a border, which may be drawn double. */
function frameOf(border: Contour): Contour {
  const rings = ringsOf(border);
  const last = rings.at(-1) ?? border;
  if (holdsPieces(last)) return last;
  // The last two are then a cut line and its seam line, unless there are only two and the first is like a sheet.
  return rings.at(-3) ?? (border.role === 'border' || isPaper(border) ? border : last);
}

/** What a border would hold: the boxes of its title, which are small, square and stand together, and the rest. */
export function contentsOf(border: Contour): { frame: Contour; boxes: Contour[]; rest: Contour[] } {
  const frame = frameOf(border);
  const near = indexOf(frame.inner, ({ bounds }) => bounds);
  function isBox(inner: Contour): boolean {
    const { outline, bounds, samples, parts } = inner;
    if (Math.min(...sidesOf(inner)) > TITLE_BOX_MM.across || sizeOf(bounds) > TITLE_BOX_MM.size) return false;
    const isSquare = outline.every((point, index) =>
      fromTo(point, pointAt(outline, index + 1)).some((step) => Math.abs(step) < TOUCHING_MM),
    );
    return (
      isSquare &&
      (parts.length > 0 ||
        near(bounds, TOUCHING_MM).length > 1 ||
        samples.some((point) => touches(frame, point)))
    );
  }
  const [boxes, rest] = partition(
    frame.inner.filter(({ role, inner }) => !role || inner.some((each) => !each.role)),
    isBox,
  );
  return { frame, boxes, rest };
}

/** Whether a contour could be a border round panels as well as a panel with windows. */
export function mayBeBorder(contour: Contour, textsIn: (contour: Contour) => number): boolean {
  const isNamed = contour.role === 'border';
  if (!isNamed && !isRectangle(contour)) return false;
  const { frame, rest } = contentsOf(contour);
  const [pieces, details] = partition(rest, ({ bounds }) => sizeOf(bounds) > NOTCH_MM);
  if (pieces.length === 0) return false;
  const large = pieces.filter((piece) => Math.min(...sidesOf(piece)) >= PANEL_LIKE.sideMm);
  const isTitled = textsIn(frame) >= ENOUGH_TEXTS;
  if (isNamed || frame.role || isPaper(contour) || isTitled || large.length > 1) return true;
  if (details.filter(isRound).length >= Math.max(ENOUGH_HOLES, details.length / 2)) return false;
  return (
    large.length > 0 ||
    pieces.some(({ inner }) => inner.length > 0) ||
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
