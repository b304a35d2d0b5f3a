import { mmPer, type UnitSystem } from '../../domain/lengths';
import { extentOf, signOf, type Cut, type LaidPiece } from '../../domain/plans/cut';
import type { Bounds, Outline, Point, Rotation } from '../../geometry';
import { labelPlaceIn } from '../../geometry/labelPlace';
import { between, partsBetween } from '../../geometry/stretch';

/** Each job of a cut has a tint. If there are more jobs than tints, the tints repeat. */
export const TINTS = ['pieces', 'job2', 'job3', 'job4', 'job5', 'job6'] as const;
export type Tint = (typeof TINTS)[number];

export const tintOf = ({ jobIndex = 0 }: Pick<LaidPiece, 'jobIndex'>) =>
  TINTS[jobIndex % TINTS.length] ?? 'pieces';

export type Ink = Tint | 'cloth' | 'gone' | 'flaw' | 'line' | 'quiet' | 'text';

const NO_PATHS = {
  ...{ cloth: '', gone: '', pieces: '', job2: '', job3: '', job4: '', job5: '', job6: '', inHand: '' },
  ...{ flaws: '', marking: '', sewing: '', breaks: '', chords: '', datum: '', marks: '', dots: '' },
};

/** The layers of a drawing from the bottom up. The screen and the page each say what colour an ink is. */
export const LAYERS: readonly Layer[] = [
  { name: 'cloth', fill: 'cloth', stroke: 'quiet', width: 0.75 },
  { name: 'gone', fill: 'gone', stroke: 'quiet', width: 0.75, dashes: '3 2' },
  ...TINTS.map((name) => ({ name, fill: name, stroke: 'line' as const, width: 1 })),
  { name: 'inHand', fill: 'line', stroke: 'text', width: 2 },
  { name: 'flaws', fill: 'cloth', stroke: 'flaw', width: 2 },
  { name: 'marking', stroke: 'line', width: 0.6, dashes: '2 1.5' },
  { name: 'sewing', stroke: 'line', width: 1.25, dashes: '6 3' },
  // The edge where a run ends is not a cut, so its solid line is painted out and replaced with a dotted one.
  { name: 'breaks', stroke: 'cloth', width: 2 },
  { name: 'breaks', stroke: 'quiet', width: 1, dashes: '1 3' },
  { name: 'chords', stroke: 'quiet', width: 1, dashes: '1 4' },
  { name: 'datum', stroke: 'text', width: 1.5, dashes: '8 3 2 3' },
  { name: 'marks', stroke: 'quiet', width: 1 },
  { name: 'dots', fill: 'text', stroke: 'text', width: 0.5 },
];

export interface Layer {
  name: keyof Drawing['paths'];
  fill?: Ink;
  stroke: Ink;
  width: number;
  dashes?: string;
}

export interface Words {
  text: string;
  /** Where the baseline is anchored. */
  x: number;
  y: number;
  size: number;
  anchor: 'start' | 'middle' | 'end';
  /** True when the text is turned to read downwards. */
  turned: boolean;
  ink: Ink;
}

export interface Drawing {
  width: number;
  height: number;
  paths: typeof NO_PATHS;
  words: Words[];
  /** The pieces in view that have no room for a label. */
  unlabelled: LaidPiece[];
}

export const blankDrawing = (frame: { width: number; height: number }): Drawing => ({
  ...frame,
  paths: { ...NO_PATHS },
  words: [],
  unlabelled: [],
});

export interface Lettering {
  system: UnitSystem;
  size: number;
  /** A label that would have to be smaller is left out. */
  smallest: number;
}

/**
 * One stretch of the roll and its place in a drawing. It runs to the right, with the edge that is measured from
 * at the bottom. If it is `upright`, it runs downwards with that edge on the left. Neither way mirrors a piece.
 */
export interface Run {
  from: number;
  to: number;
  upright: boolean;
  scale: number;
  /** Where the measuring edge is at `from`. */
  x: number;
  y: number;
}

/** The room that the tape takes beside a run. */
export const tapeRoom = ({ size }: Lettering) => size * 2;

/** A flaw is drawn at least this large, so that a pinhole can be seen. */
const LEAST_FLAW = 8;

export const CHARACTER_WIDTH = 0.62;
/** The least room that a line of capitals needs, for type of size 1. */
const LINE_HEIGHT = 0.86;
const TAPE_STEPS = [0.25, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 5000];
const HEADINGS = { 0: [1, 0], 90: [0, 1], 180: [-1, 0], 270: [0, -1] } as const;

const tenths = (value: number) => Math.round(value * 10) / 10;

class Pen {
  constructor(
    private readonly drawing: Drawing,
    private readonly run: Run,
    private readonly lettering: Lettering,
  ) {}

  private x(point: Point): number {
    const { run } = this;
    return tenths(run.x + (run.upright ? point[1] : point[0] - run.from) * run.scale);
  }

  private y(point: Point): number {
    const { run } = this;
    return tenths(run.y + (run.upright ? point[0] - run.from : -point[1]) * run.scale);
  }

  /** Draws a line, leaving out any point that is too near the one before to be seen. */
  line(layer: Layer['name'], points: Outline, end = '') {
    let path = '';
    let lastX = Infinity;
    let lastY = Infinity;
    points.forEach((point) => {
      const x = this.x(point);
      const y = this.y(point);
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < 0.7) return;
      path += `${path ? 'L' : 'M'}${x} ${y}`;
      lastX = x;
      lastY = y;
    });
    if (path) this.drawing.paths[layer] += path + end;
  }

  /** Draws as much of an open line as is in this run, or a cross for a single point. */
  marking(line: Outline) {
    const { from, to, scale } = this.run;
    const [[along, across] = [NaN, NaN], second] = line;
    const arm = 2 / scale;
    if (!second && along >= from && along <= to)
      for (const way of [1, -1])
        this.line('marks', [
          [along - arm, across - way * arm],
          [along + arm, across + way * arm],
        ]);
    for (const part of partsBetween(line, from, to)) this.line('marking', part);
  }

  /** Draws a box with a cross in it. */
  flaw({ minX, minY, maxX, maxY }: Bounds) {
    const { from, to, scale } = this.run;
    if (maxX <= from || minX >= to) return;
    const widened = (low: number, high: number) => {
      const extra = Math.max(0, LEAST_FLAW / scale - (high - low)) / 2;
      return [low - extra, high + extra] as const;
    };
    const [[start, end], [near, far]] = [
      widened(Math.max(from, minX), Math.min(to, maxX)),
      widened(minY, maxY),
    ];
    const [a, b, c, d]: [Point, Point, Point, Point] = [
      [start, near],
      [end, near],
      [end, far],
      [start, far],
    ];
    this.line('flaws', [a, b, c, d], 'z');
    this.line('flaws', [a, c]);
    this.line('flaws', [b, d]);
  }

  /** Centres the text's height on the point. */
  private write(at: Point, words: Omit<Words, 'x' | 'y'>) {
    const [x, y] = [this.x(at), this.y(at)];
    const drop = words.size * 0.35;
    this.drawing.words.push({
      ...words,
      x: tenths(words.turned ? x - drop : x),
      y: tenths(words.turned ? y : y + drop),
    });
  }

  private arrow([along, across]: Point, [u, v]: Point, length: number) {
    const barb = this.lettering.size / 4 / this.run.scale;
    const at = (ahead: number, aside = 0): Point => [
      along + u * ahead - v * aside,
      across + v * ahead + u * aside,
    ];
    this.line('marks', [at(-length / 2), at(length / 2)]);
    this.line('marks', [
      at(length / 2 - 1.5 * barb, barb),
      at(length / 2),
      at(length / 2 - 1.5 * barb, -barb),
    ]);
  }

  /** Labels a piece, and returns false if there is no room to. */
  label(piece: LaidPiece, outline: Outline, ink: Ink): boolean {
    const { label, number, turn, rotation = 0 } = piece;
    const place = labelPlaceIn(outline);
    const choices = number
      ? [turn ? `${number} ${signOf(piece)}` : `${number}: ${label}`, String(number)]
      : [label];
    return choices.some((text) =>
      this.labelAt(place, text, ink, turn || ink !== 'text' ? undefined : rotation),
    );
  }

  private labelAt(place: ReturnType<typeof labelPlaceIn>, label: string, ink: Ink, rotation?: Rotation) {
    const { scale, upright } = this.run;
    const { smallest } = this.lettering;
    const { along, across, roomAlong, roomAcross } = place;
    const letters = label.length * CHARACTER_WIDTH + 0.3;
    // The smallest type may come close to the piece's edges, since the piece would otherwise have no label.
    const sizeAcross = (room: number) => Math.max(room * 0.95, Math.min(smallest, room / LINE_HEIGHT));
    const sizeIn = (long: number, tall: number) =>
      Math.min(this.lettering.size, (long * scale) / letters, sizeAcross(tall * scale));
    const [wide, tall] = upright ? [roomAcross, roomAlong] : [roomAlong, roomAcross];
    const turned = sizeIn(tall, wide) > sizeIn(wide, tall) * (sizeIn(wide, tall) < smallest ? 1 : 1.15);
    // Sizes are whole numbers, because the renderer builds a font for each size.
    const size = Math.floor(turned ? sizeIn(tall, wide) : sizeIn(wide, tall));
    if (size < smallest) return false;
    this.write([along, across], { text: label, size, anchor: 'middle', turned, ink });
    if (rotation === undefined) return true;

    const line = size / scale;
    const taken = turned === upright ? letters * line : line;
    const crosswise = rotation % 180 !== 0;
    if (roomAlong > taken + 5 * line && roomAcross > (crosswise ? 2.2 : 1.1) * line)
      this.arrow([along + taken / 2 + 1.2 * line, across], HEADINGS[rotation], 1.6 * line);
    return true;
  }

  /** Draws a tape measure beside the cloth, from the roll's end. It can also show which way the grain runs. */
  tape(namesGrain: boolean) {
    const { from, to, scale, upright } = this.run;
    const { system, size } = this.lettering;
    const unit = system === 'metric' ? 'm' : 'yd';
    const line = size / scale;
    const step = TAPE_STEPS.find((each) => each * mmPer(unit) > 5 * line) ?? Infinity;
    const words = { size, turned: upright, ink: 'quiet' } as const;
    const clear = from + (namesGrain ? 7 * line : 0);
    if (namesGrain) {
      this.write([from, -line], { ...words, text: 'Grain', anchor: 'start' });
      this.arrow([from + 4 * line, -line], HEADINGS[0], 2 * line);
    }
    for (let count = Math.floor(from / mmPer(unit) / step) + 1; ; count++) {
      const along = count * step * mmPer(unit);
      if (!(along <= to)) return;
      this.line('marks', [
        [along, 0],
        [along, -0.35 * line],
      ]);
      const anchor = along - from < 2 * line ? 'start' : to - along < 2 * line ? 'end' : 'middle';
      if (along > clear) this.write([along, -line], { ...words, text: `${count * step} ${unit}`, anchor });
    }
  }
}

/** The one description of a cutting diagram, which the screen and the printed page both render. */
export function drawRuns(
  cut: Cut,
  runs: readonly Run[],
  frame: { width: number; height: number },
  lettering: Lettering,
): Drawing {
  const drawing = blankDrawing(frame);
  const labelled = new Map<LaidPiece, boolean>();
  for (const run of runs) {
    const { from, to, scale } = run;
    const pen = new Pen(drawing, run, lettering);
    const across = (along: number): [Point, Point] => [
      [along, 0],
      [along, cut.rollWidthMm],
    ];
    pen.line('cloth', [...across(from), ...across(to).reverse()], 'z');
    if (from > 0) pen.line('breaks', across(from));
    if (to < cut.lengthMm) pen.line('breaks', across(to));
    pen.tape(run === runs[0]);
    cut.flaws?.forEach((flaw) => pen.flaw(flaw));
    for (const line of cut.inHand?.lines ?? [])
      partsBetween(line, from, to).forEach((part) => pen.line('datum', part));

    for (const piece of cut.pieces) {
      const { minX, maxX, minY, maxY } = extentOf(piece);
      if (maxX <= from || minX >= to) continue;
      const outline = minX < from || maxX > to ? between(piece.outline, from, to) : piece.outline;
      const isInHand = piece === cut.inHand?.piece;
      pen.line(isInHand ? 'inHand' : piece.turn ? 'gone' : tintOf(piece), outline, 'z');
      piece.marking?.forEach((line) => pen.marking(line));
      const roomy = Math.min(maxX - minX, maxY - minY) * scale >= lettering.smallest * LINE_HEIGHT;
      // A piece that continues in the next run needs a label in only one of them.
      labelled.set(
        piece,
        (roomy && pen.label(piece, outline, isInHand ? 'cloth' : 'text')) || !!labelled.get(piece),
      );
    }
  }
  labelled.forEach((has, piece) => has || drawing.unlabelled.push(piece));
  return drawing;
}
