import { formatEdge, formatMillimetres, formatSize, type UnitSystem } from '../../domain/lengths';
import type { PanelStatus } from '../../domain/records';
import { boundsOf, distance, type Outline, type Point } from '../../geometry';
import { distanceToLine, isInside } from '../../geometry/nearness';
import { between, directionOf, moved, rightOf } from '../../geometry/vectors';
import type { AssemblyDrawing } from '../../patterns/assembly';

// Fits an assembly's drawing to a frame, in points with y downwards, and finds room for its words.

export interface DrawnPiece {
  label: string;
  outline: Outline;
  status?: PanelStatus;
}

export interface Word {
  text: string;
  /** Its middle. */
  at: Point;
  degrees: number;
  strong: boolean;
}

export const TYPE_SIZE = 14;
const LETTER_WIDTH = 0.56 * TYPE_SIZE;
/** Leaves room for a dimension on every side. */
const MARGIN = 28;
const DIMENSION_OFFSET = { line: 6, words: 16 };
const ASIDE = 10;
/** A name stands no further than this from the drawing, however large that is. */
const FURTHEST = 48;
const MOST_LABELLED = 80;

export const pathOf = (line: readonly Point[], closed = false) =>
  line.length
    ? `M${line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}${closed ? 'z' : ''}`
    : '';

/** Points along the middle of a word, each with half the type's height clear around it. */
function spineOf({ text, at, degrees }: Word): Point[] {
  const along: Point = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const length = Math.max(0, text.length * LETTER_WIDTH - TYPE_SIZE / 2);
  const steps = Math.max(1, Math.ceil(length / TYPE_SIZE));
  return Array.from({ length: steps + 1 }, (_, step) => moved(at, along, length * (step / steps - 0.5)));
}

/** The slope of a line, taken the way that leaves its words upright. */
function degreesOf(from: Point, to: Point): number {
  const degrees = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
  return degrees >= 89.5 ? degrees - 180 : degrees < -90.5 ? degrees + 180 : degrees;
}

/** Places inside an outline, the most central first, and the slope of its longer way. */
function placesIn(outline: Outline) {
  const furthestFrom = (from: Point) =>
    outline.reduce((best, point) => (distance(point, from) > distance(best, from) ? point : best), from);
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  const middle: Point = [(minX + maxX) / 2, (minY + maxY) / 2];
  const one = furthestFrom(middle);
  const other = furthestFrom(one);
  const around = [0.25, 0.5].flatMap((share) =>
    [one, other, [middle[0], minY] as const, [middle[0], maxY] as const].map((end) =>
      between(middle, end, share),
    ),
  );
  return { places: [middle, ...around], degrees: degreesOf(one, other) };
}

export function layOut(
  drawing: AssemblyDrawing,
  pieces: readonly DrawnPiece[],
  frame: { width: number; height: number; shrinks?: boolean; inInches?: boolean },
  system: UnitSystem,
) {
  const { minX, minY, maxX, maxY } = boundsOf([
    ...pieces.flatMap(({ outline }) => outline),
    ...drawing.guides.flat(),
    ...drawing.labels.map(({ at }) => at),
    ...drawing.dimensions.flatMap(({ from, to }) => [from, to]),
  ]);
  const { width } = frame;
  const margin = Math.min(MARGIN, frame.height / 4);
  const scale = Math.min((width - 2 * margin) / (maxX - minX), (frame.height - 2 * margin) / (maxY - minY));
  const height = frame.shrinks ? Math.ceil((maxY - minY) * scale + 2 * margin) || 0 : frame.height;
  const [midX, midY] = [(minX + maxX) / 2, (minY + maxY) / 2];
  const toFrame = ([x, y]: Point): Point => [width / 2 + (x - midX) * scale, height / 2 - (y - midY) * scale];
  const fromFrame = ([x, y]: Point): Point => [
    midX + (x - width / 2) / scale,
    midY - (y - height / 2) / scale,
  ];

  const words: Word[] = [];
  const taken: Point[] = [];
  const inFrame = ([x, y]: Point) => x > 4 && x < width - 4 && y > 4 && y < height - 4;
  /** Writes the first of these that has room, and returns it. A word with no room is left out. */
  function write(choices: Word[], fits: (point: Point) => boolean = inFrame) {
    const isClear = (point: Point) =>
      fits(point) && taken.every((other) => distance(point, other) > TYPE_SIZE);
    const word = choices.find((choice) => spineOf(choice).every(isClear));
    if (word) taken.push(...spineOf(word));
    return word;
  }
  const keep = (word?: Word) => word && words.push(word);

  const lines = [...drawing.guides, ...pieces.map(({ outline }) => [...outline, ...outline.slice(0, 1)])];
  for (const { text, at } of drawing.labels) {
    const clearance = scale * Math.min(...lines.map((line) => distanceToLine(at, line)));
    const tooFar = text.length > 1 && lines.length ? Math.max(0, clearance - FURTHEST) : 0;
    const point = moved(toFrame(at), [Math.sign(midX - at[0]), 0], tooFar);
    const inward = directionOf(point, [width / 2, height / 2]);
    // A label that is given on a line stands just off it: a corner's letter outwards, and anything else above.
    const isOnLine = clearance < TYPE_SIZE / 2;
    const aside = text.length > 1 ? moved(point, [0, -1], ASIDE) : moved(point, inward, -1.5 * ASIDE);
    const places = [
      isOnLine ? aside : point,
      ...[1, 2, 3].map((steps) => moved(point, inward, steps * TYPE_SIZE)),
    ];
    keep(write(places.map((at) => ({ text, at, degrees: 0, strong: true }))));
  }

  const dimensionLines = drawing.dimensions.flatMap(({ length, name, ...ends }) => {
    const [from, to] = [toFrame(ends.from), toFrame(ends.to)];
    if (!distance(from, to)) return [];
    const figure =
      system === 'metric'
        ? formatMillimetres(length)
        : (frame.inInches ? formatSize : formatEdge)(length, system);
    const texts = !length ? [name ?? ''] : name ? [`${name}: ${figure}`, figure] : [figure];
    // The frame is the drawing upside down, so its right is the drawing's left.
    const out = rightOf(directionOf(to, from));
    const choices = texts.flatMap((text, index) =>
      index < texts.length - 1 && text.length * LETTER_WIDTH > distance(from, to)
        ? []
        : [0.5, 0.3, 0.7, 0.2, 0.8].map((share) => ({
            text,
            at: moved(between(from, to, share), out, DIMENSION_OFFSET.words),
            degrees: degreesOf(from, to),
            strong: false,
          })),
    );
    if (!keep(write(choices))) return [];
    const off = (point: Point, by: number) => moved(point, out, by * DIMENSION_OFFSET.line);
    return [[off(from, 1), off(to, 1)], ...[from, to].map((end) => [off(end, 0.4), off(end, 1.6)])];
  });

  // The first run of pieces, such as Cloth 1 onwards, can go by their numbers where there is little room.
  const stem = /^(.*\D)\d+$/.exec(pieces[0]?.label ?? '')?.[1];
  const guides = drawing.guides.map((guide) => guide.map(toFrame));
  const placed = pieces.map((piece, index): DrawnPiece & { markAt?: Point } => {
    const outline = piece.outline.map(toFrame);
    if (!piece.label || index >= MOST_LABELLED) return { ...piece, outline };
    const { places, degrees } = placesIn(outline);
    const holds = ([x, y]: Point) =>
      [-1, 1].every((way) => isInside([x + 5 * way, y], outline) && isInside([x, y + 5 * way], outline));
    const clearsGuides = (point: Point) =>
      holds(point) && guides.every((guide) => distanceToLine(point, guide) > TYPE_SIZE / 2);
    const tryToWrite = (text: string, slopes = [0], fits = holds) =>
      write(
        slopes.flatMap((degrees) => places.map((at) => ({ text, at, degrees, strong: true }))),
        fits,
      );
    const number = stem && piece.label.startsWith(stem) && piece.label.slice(stem.length);
    // A status's mark takes the room of two letters before the code, or stands alone where no code will fit.
    const room = piece.status ? '  ' : '';
    const level = (fits: typeof holds) =>
      tryToWrite(room + piece.label, [0], fits) ??
      (number ? tryToWrite(room + number, [0], fits) : undefined);
    const word = level(clearsGuides) ?? level(holds) ?? tryToWrite(room + piece.label, [degrees, -90]);
    if (!word) return { ...piece, outline, markAt: piece.status && tryToWrite(' ')?.at };
    const [first = word.at, second = word.at] = spineOf(word);
    const at = moved(word.at, directionOf(first, second), room ? LETTER_WIDTH + 1 : 0);
    keep({ ...word, text: word.text.trimStart(), at });
    return { ...piece, outline, markAt: first };
  });

  return { height, scale, toFrame, fromFrame, words, dimensionLines, pieces: placed };
}
