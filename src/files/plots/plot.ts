import { clamp } from 'es-toolkit/math';
import type { Pattern } from '../../domain/pattern';
import { boundsOf, distance, placeOutline, rectangle } from '../../geometry';
import type { Outline, Placement, Point } from '../../geometry';
import { partsInside } from '../../geometry/clip';
import { labelPlaceIn } from '../../geometry/labelPlace';
import { isInside } from '../../geometry/nearness';
import { between } from '../../geometry/vectors';
import { checkpoint, type Progress } from '../../longWork';

// The one description that every format is written from. It is in millimetres, with the cloth face up,
// x along the roll and y up from its near edge.

export interface PlotPiece {
  label: string;
  /** As on the cut sheet. A lone panel has none. */
  number?: number;
  pattern: Pattern;
  placement: Placement;
}

export interface PlotLayout {
  lengthMm: number;
  widthMm: number;
  pieces: readonly PlotPiece[];
}

/** The part of a layout that is on the table at one time. */
export interface TableLength {
  from: number;
  to: number;
}

/** In the order that they are drawn. Cloth moves once it is cut, so cuts come last. */
export const LINE_LAYERS = ['mark', 'seam', 'cut'] as const;

export type Layer = 'text' | (typeof LINE_LAYERS)[number];

export interface PlotLine {
  /** A closed line does not repeat its first point. */
  points: Outline;
  closed: boolean;
}

export interface PlotWord {
  text: string;
  /** The left end of its baseline. */
  at: Point;
  /** The height of its capitals, which is also the room that is kept for each letter. */
  size: number;
}

export interface Plot extends Record<(typeof LINE_LAYERS)[number], PlotLine[]> {
  lengthMm: number;
  widthMm: number;
  text: PlotWord[];
}

const LARGEST_TEXT_MM = 20;
const SMALLEST_TEXT_MM = 1;
const NOTCH_MM = 4;
const REGISTRATION_MM = 10;
const TOUCHING_MM = 0.001;

const open = (...points: Point[]): PlotLine => ({ points, closed: false });

const placedCutLine = ({ pattern, placement }: PlotPiece) => placeOutline(pattern.cutLine, placement);

/** Divides a layout for a table. A length ends between pieces if it can, and still fill half the table. */
export function tableLengthsOf({ lengthMm, pieces }: PlotLayout, tableMm = Infinity): TableLength[] {
  const boxes = pieces.map((piece) => boundsOf(placedCutLine(piece)));
  const ends = boxes.map(({ maxX }) => maxX).sort((a, b) => b - a);
  const isClear = (x: number) =>
    boxes.every(({ minX, maxX }) => x <= minX + TOUCHING_MM || x >= maxX - TOUCHING_MM);
  const lengths: TableLength[] = [];
  let from = 0;
  while (lengthMm - from > tableMm) {
    const most = from + tableMm;
    const to = ends.find((x) => x <= most && x >= most - tableMm / 2 && isClear(x)) ?? most;
    lengths.push({ from, to });
    from = to;
  }
  return [...lengths, { from, to: lengthMm }];
}

/** What lies between 0 and `length`. A stretch along 0 was drawn with the length before, if the line reaches into it. */
function clipped(line: PlotLine, length: number): PlotLine[] {
  const { minX, maxX } = boundsOf(line.points);
  if (minX > -TOUCHING_MM && maxX < length + TOUCHING_MM) return [line];
  const snapped = (x: number) => [0, length].find((end) => Math.abs(x - end) < TOUCHING_MM) ?? x;
  const path = [...line.points, ...line.points.slice(0, Number(line.closed))].map(([x, y]): Point => [
    snapped(x),
    y,
  ]);
  const runs: Point[][] = [];
  path.slice(1).forEach((to, index) => {
    const from = path[index] ?? to;
    if ((snapped(minX) < 0 && Math.max(from[0], to[0]) <= 0) || Math.min(from[0], to[0]) > length) return;
    const within = (point: Point) => {
      const x = clamp(point[0], 0, length);
      return x === point[0] ? point : between(from, to, (x - from[0]) / (to[0] - from[0]));
    };
    const [start, end] = [within(from), within(to)];
    if (runs.at(-1)?.at(-1) === start) runs.at(-1)?.push(end);
    else if (distance(start, end) > TOUCHING_MM) runs.push([start, end]);
  });
  return runs.map((run) => open(...run));
}

/** A cross, without any arm that would mark the piece next to it. */
const notchAt = ([x, y]: Point, outline: Outline) =>
  [-NOTCH_MM, NOTCH_MM]
    .flatMap((along) => [-NOTCH_MM, NOTCH_MM].map((across): Point => [x + along, y + across]))
    .filter((end) => isInside(end, outline))
    .map((end) => open([x, y], end));

/** Half a cross near each edge. The next length draws the other half. */
const registrationAt = (x: number, inwards: number, widthMm: number) =>
  [2 * REGISTRATION_MM, widthMm - 2 * REGISTRATION_MM].flatMap((y) => [
    open([x, y - REGISTRATION_MM], [x, y + REGISTRATION_MM]),
    open([x, y], [x + inwards * REGISTRATION_MM, y]),
  ]);

/** The label comes first, because an import names a panel by the first text inside it. */
function wordsIn(outline: Outline, { label, number }: PlotPiece): PlotWord[] {
  const { along, across, roomAlong, roomAcross } = labelPlaceIn(outline);
  const texts = number ? [label, `#${number}`] : [label];
  const longest = Math.max(...texts.map((text) => text.length));
  const size = Math.min(LARGEST_TEXT_MM, roomAcross / 5, (0.7 * roomAlong) / longest);
  if (size < SMALLEST_TEXT_MM) return [];
  return texts.map((text, row) => ({
    text,
    size,
    at: [along - (text.length * size) / 2, across + (0.25 - 1.5 * row) * size],
  }));
}

/** One length of a layout, moved so that it starts at 0. */
export async function plotOf(layout: PlotLayout, { from, to }: TableLength, progress?: Progress) {
  const { widthMm, pieces } = layout;
  const lengthMm = to - from;
  const plot: Plot = { lengthMm, widthMm, text: [], mark: [], seam: [], cut: [] };
  if (from > 0) plot.mark.push(...registrationAt(0, 1, widthMm));
  if (to < layout.lengthMm) plot.mark.push(...registrationAt(lengthMm, -1, widthMm));

  for (const [index, piece] of pieces.entries()) {
    await checkpoint(progress, index / pieces.length);
    const { cutLine, edges, marks } = piece.pattern;
    const place = (points: Outline) =>
      placeOutline(points, { ...piece.placement, x: piece.placement.x - from });
    const outline = place(cutLine);
    const { minX, maxX } = boundsOf(outline);
    if (maxX < TOUCHING_MM || minX > lengthMm - TOUCHING_MM) continue;
    const add = (layer: (typeof LINE_LAYERS)[number], line: PlotLine) =>
      plot[layer].push(...clipped(line, lengthMm));
    const draw = (layer: 'mark' | 'seam', points: Outline) => {
      const line = place(points);
      const [first, last] = [line[0], line.at(-1)];
      if (!first || !last) return;
      if (line.length === 1) return notchAt(first, outline).forEach((arm) => add(layer, arm));
      const closed = distance(first, last) < TOUCHING_MM;
      add(layer, { points: closed ? line.slice(0, -1) : line, closed });
    };

    add('cut', { points: outline, closed: true });
    for (const { allowanceMm, points } of edges) if (allowanceMm) draw('seam', points);
    for (const { kind, points } of marks) draw(kind === 'seam line' ? 'seam' : 'mark', points);
    const isWhole = minX > -TOUCHING_MM && maxX < lengthMm + TOUCHING_MM;
    for (const part of isWhole ? [outline] : partsInside(outline, rectangle(lengthMm, widthMm)))
      plot.text.push(...wordsIn(part, piece));
  }
  return plot;
}

/** To a thousandth, and never with an exponent. */
export const figure = (value: number) => String(Math.round(value * 1000) / 1000);

/** Red, green and blue, from 0 to 255, for the formats that are looked at. */
export const INKS: Record<Layer, readonly [number, number, number]> = {
  text: [90, 90, 90],
  mark: [200, 0, 0],
  seam: [0, 70, 220],
  cut: [0, 0, 0],
};

export const LINE_WIDTH_MM = 0.5;
/** The share of a font's size that its capitals take. */
export const CAPITAL_HEIGHT = 0.72;
