import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Figure, Tracing } from '../../../files/designs';
import {
  areaOf,
  boundsOf,
  cornersOf,
  sizeOf,
  type Bounds,
  type Outline,
  type Point,
} from '../../../geometry';
import { apply, applyToAll, compose, scaling, shift, type Matrix } from '../../../geometry/matrix';
import { isInside } from '../../../geometry/nearness';
import { inTurn } from '../../../geometry/steps';
import type { Steps } from '../../../longWork';

/** The picture's longer side, in its own units. Whole numbers of them are finer than any phone's screen. */
const FRAME = 2000;
/** Pieces are laid in rows that make a picture of about this shape. */
const WIDER_BY = 1.6;
const SPACING = 0.04;
/** The open lines of a crowded drawing are drawn up to this many characters, which a phone can still draw quickly. */
const MOST_DETAIL = 400_000;

export interface Shape {
  outline: Outline;
  bounds: Bounds;
  path: string;
}

/** Everything in some files, as it is drawn: x runs to the right and y down. */
export interface Picture {
  width: number;
  height: number;
  shapes: Map<Figure, Shape>;
  /** Marks, inner outlines and loose lines, as one path. */
  detail: string;
}

const NOTHING_DRAWN: Shape = { outline: [], bounds: boundsOf([]), path: '' };

export const shapeOf = ({ shapes }: Picture, figure: Figure) => shapes.get(figure) ?? NOTHING_DRAWN;

/** Leaves out the points that would be drawn on top of the one before. */
function pathOf(points: Outline): string {
  let [path, last] = ['', ''];
  for (const point of points) {
    const at = `${Math.round(point[0])} ${Math.round(point[1])}`;
    if (at !== last) path += `${last ? 'L' : 'M'}${at}`;
    last = at;
  }
  // A step of no length draws a notch as a dot.
  return points.length === 1 ? `${path}h0.1` : path;
}

function withInner(figures: readonly Figure[]): Figure[] {
  const all = new Set(figures);
  for (const { inner, doubt } of all) for (const each of [...inner, ...(doubt?.instead ?? [])]) all.add(each);
  return [...all];
}

/** Separate files, and the pieces of a pattern, may all be drawn in one place. This moves them apart, in rows. */
function inRows(boxes: readonly Bounds[]) {
  const spacing = SPACING * boxes.reduce((most, box) => Math.max(most, sizeOf(box)), 0);
  const area = sumBy(boxes, (box) => (box.maxX - box.minX + spacing) * (box.maxY - box.minY + spacing));
  let [x, top, width, height] = [0, 0, 0, 0];
  const moves = boxes.map(({ minX, minY, maxX, maxY }): Matrix => {
    if (x > 0 && x + (maxX - minX) / 2 > Math.sqrt(WIDER_BY * area)) [x, top] = [0, height + spacing];
    const move = compose(shift(x - minX, top + maxY), scaling(1, -1));
    width = Math.max(width, x + maxX - minX);
    height = Math.max(height, top + maxY - minY);
    x += maxX - minX + spacing;
    return move;
  });
  return { moves, width, height };
}

export function* pictureOf(tracings: readonly Tracing[]): Steps<Picture> {
  const drawn = tracings.filter(({ figures, loose }) => figures.length + loose.length > 0);
  const corners = drawn.map((): Point[] => []);
  const outermost = drawn.flatMap(({ figures, loose }, index) =>
    [...figures.map(({ outline }) => outline), ...loose].map((line) => ({ line, index })),
  );
  yield* inTurn(outermost, ({ line, index }) => corners[index]?.push(...cornersOf(boundsOf(line))));
  const { moves, width, height } = inRows(corners.map(boundsOf));
  const scale = FRAME / Math.max(width, height, 1);

  const picture: Picture = { width: width * scale, height: height * scale, shapes: new Map(), detail: '' };
  for (const [index, { figures, loose }] of drawn.entries()) {
    const matrix = compose(scaling(scale), moves[index] ?? scaling(1));
    const addDetail = (line: Outline) => {
      if (picture.detail.length < MOST_DETAIL) picture.detail += pathOf(applyToAll(matrix, line));
    };
    const all = withInner(figures);
    yield* inTurn(all, (figure) => {
      const outline = figure.outline.map((point) => apply(matrix, point[0], point[1]));
      const path = `${pathOf(outline)}Z`;
      picture.shapes.set(figure, { outline, bounds: boundsOf(outline), path });
      if (figure.asMark && picture.detail.length < MOST_DETAIL) picture.detail += path;
    });
    yield* inTurn(loose, addDetail);
    yield* inTurn(
      all.flatMap(({ marks }) => marks),
      ({ points }) => addDetail(points),
    );
    yield;
  }
  return picture;
}

/** The smallest figure under a finger, or else the nearest within `reach` of those that are too narrow to hit. */
export function figureAt(picture: Picture, figures: readonly Figure[], [x, y]: Point, reach: number) {
  const hits = figures.flatMap((figure) => {
    // A tap inside a seam line is meant for its panel.
    if (figure.asMark?.kind === 'seam line') return [];
    const { outline, bounds } = shapeOf(picture, figure);
    const { minX, minY, maxX, maxY } = bounds;
    const away = Math.hypot(Math.max(minX - x, 0, x - maxX), Math.max(minY - y, 0, y - maxY));
    const isUnder = away === 0 && isInside([x, y], outline);
    const isNear = away < reach && Math.min(maxX - minX, maxY - minY) < 2 * reach;
    return isUnder || isNear ? { figure, isUnder, away, area: areaOf(outline) } : [];
  });
  const under = minBy(
    hits.filter(({ isUnder }) => isUnder),
    ({ area }) => area,
  );
  return (under ?? minBy(hits, ({ away }) => away))?.figure;
}
