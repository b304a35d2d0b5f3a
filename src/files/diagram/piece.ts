import type { MarkingOut } from '../../domain/marking';
import { boundsOf, distance, type Outline, type Point } from '../../geometry';
import { between, directionOf, dot, fromTo, moved, rightOf } from '../../geometry/vectors';
import { blankDrawing, CHARACTER_WIDTH, type Drawing, type Layer, type Words } from './drawing';
import type { Frame } from './views';

/** A slender piece is drawn wider than it is, so that it takes at least this share of the frame. */
const LEAST_SHARE = 0.55;
/** A piece that would be stretched by less than this is left to scale. */
const LEAST_STRETCH = 1.5;
/** Where a corner's letter is tried, in degrees from straight outwards. */
const SWINGS = [0, 35, -35, 70, -70, 105, -105];

export interface PieceDrawing extends Drawing {
  isToScale: boolean;
}

interface Box {
  at: Point;
  half: Point;
}

const tenths = (value: number) => Math.round(value * 10) / 10;
const pathOf = (line: Outline) => `M${line.map(([x, y]) => `${tenths(x)} ${tenths(y)}`).join('L')}`;
const ring = ([x, y]: Point, r: number) =>
  `M${tenths(x - r)} ${tenths(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

function scalesFor(length: number, width: number, room: Frame): Point {
  const scale = Math.min(room.width / length, room.height / width);
  const stretched = (least: number) => (least > LEAST_STRETCH * scale ? least : scale);
  const least = LEAST_SHARE * Math.min(room.width, room.height);
  return [stretched(least / length), stretched(least / width)];
}

/** Writes words in the first place that is within the drawing and clear of what is taken. */
function writerOn(drawing: Drawing, taken: Box[]) {
  return (text: string, size: number, ink: Words['ink'], places: Point[], turned = false) => {
    const long = (text.length * CHARACTER_WIDTH * size) / 2 + 1;
    const half: Point = turned ? [size / 2, long] : [long, size / 2];
    const at = places.find(
      ([x, y]) =>
        Math.abs(x - drawing.width / 2) + half[0] <= drawing.width / 2 &&
        Math.abs(y - drawing.height / 2) + half[1] <= drawing.height / 2 &&
        taken.every(
          (other) =>
            Math.abs(other.at[0] - x) >= other.half[0] + half[0] ||
            Math.abs(other.at[1] - y) >= other.half[1] + half[1],
        ),
    );
    if (!at) return undefined;
    taken.push({ at, half });
    const [x, y] = turned ? [at[0] - 0.35 * size, at[1]] : [at[0], at[1] + 0.35 * size];
    drawing.words.push({ text, x: tenths(x), y: tenths(y), size, anchor: 'middle', turned, ink });
    return at;
  };
}

/**
 * One piece as it lies on the table, with the roll to the right and the near edge at the bottom. It has its
 * letters, and the lengths of the sides that have room for them. It uses no more of the frame's height than it needs.
 */
export function drawPiece(marking: MarkingOut, frame: Frame, sizes: { letter: number; figure: number }) {
  const { outline, lines, corners, sides, marks, diagonal, datum } = marking;
  const { letter, figure } = sizes;
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  const margin = 1.5 * letter;
  const room = { width: frame.width - 2 * margin, height: frame.height - 2 * margin };
  const [along, across] = scalesFor(maxX - minX, maxY - minY, room);
  const height = Math.ceil((maxY - minY) * across + 2 * margin);
  const left = (frame.width - (maxX - minX) * along) / 2;
  const shown = ([x, y]: Point): Point => [left + (x - minX) * along, margin + (maxY - y) * across];

  const drawing: PieceDrawing = {
    ...blankDrawing({ width: frame.width, height }),
    isToScale: along === across,
  };
  const add = (layer: Layer['name'], path: string) => (drawing.paths[layer] += path);
  const line = (layer: Layer['name'], points: Outline) => add(layer, pathOf(points.map(shown)));
  const taken: Box[] = [];
  const write = writerOn(drawing, taken);
  // The screen's y runs down, so the outside of a side is on its left there.
  const outwards = ({ from, to }: { from: Point; to: Point }) => rightOf(directionOf(shown(to), shown(from)));

  add('pieces', `${pathOf(outline.map(shown))}z`);
  for (const each of lines) if (each.length > 1) line('sewing', each);
  if (diagonal) line('chords', [diagonal.from, diagonal.to]);
  for (const { from, to, offsets } of sides) {
    if (offsets.length) line('marks', [from, to]);
    for (const { point } of offsets) add('dots', ring(shown(point), letter / 12));
  }

  corners.forEach(({ name, point }, index) => {
    const [before, after] = [sides.at(index - 1), sides[index]].map((side) => side && outwards(side));
    const [x, y] = before && after ? moved(before, after, 1) : [0, -1];
    const places = [0.85, 1.6, 2.5].flatMap((reach) =>
      SWINGS.map((swing) => {
        const angle = Math.atan2(y, x) + (swing * Math.PI) / 180;
        return moved(shown(point), [Math.cos(angle), Math.sin(angle)], reach * letter);
      }),
    );
    add('dots', ring(shown(point), letter / 7));
    const at = write(name, letter, 'text', places);
    if (at && distance(at, shown(point)) > letter)
      add('marks', pathOf([shown(point), between(shown(point), at, 0.65)]));
  });

  const [x] = shown([datum.along, 0]);
  if (x > figure / 2 && x < frame.width - figure / 2) {
    const ends = [height - figure / 2, figure / 2].map((y): Point => [x, y]);
    add(
      'datum',
      pathOf([
        [x, margin / 2],
        [x, height - margin / 2],
      ]),
    );
    write('0', figure, 'quiet', ends);
    if (datum.along > minX + 1 && datum.along < maxX - 1)
      taken.push({ at: [x, height / 2], half: [2, height / 2] });
  }

  for (const side of sides) {
    const [from, to] = [shown(side.from), shown(side.to)];
    if (distance(from, to) < (side.length.length * CHARACTER_WIDTH + 1) * figure) continue;
    const out = outwards(side);
    const turned = Math.abs(out[0]) > Math.abs(out[1]);
    const bulge = Math.max(0, ...side.offsets.map(({ point }) => dot(fromTo(from, shown(point)), out)));
    const slant = (Math.min(Math.abs(out[0]), Math.abs(out[1])) * side.length.length * CHARACTER_WIDTH) / 2;
    const places = [0.5, 0.35, 0.65, 0.25, 0.75].map((share) =>
      moved(between(from, to, share), out, bulge + (0.75 + slant) * figure),
    );
    write(side.length, figure, 'quiet', places, turned);
  }

  for (const { name, point } of marks) {
    const at = shown(point);
    add('marks', ring(at, letter / 6));
    const inwards = at[1] < height / 2 ? figure : -figure;
    write(name, figure, 'quiet', [moved(at, [0, 1], inwards), moved(at, [0, 1], -inwards)]);
  }
  return drawing;
}
