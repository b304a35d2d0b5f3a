import { clamp, range } from 'es-toolkit/math';
import type { Bounds } from './bounds';
import type { Outline } from './outline';

/** Edges that are closer than this are taken to meet. */
const MEETING_MM = 0.001;

interface Crossing {
  low: number;
  high: number;
  /** 1 where an outline is entered, going across the middle of the slice, and -1 where it is left. */
  entering: number;
}

function sliceAt(stations: readonly number[], x: number): number {
  let [low, high] = [0, stations.length];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((stations[middle] ?? 0) <= x) low = middle;
    else high = middle;
  }
  return low;
}

/** The edges in each slice of the cloth. `stations` are where the slices start and end. */
function edgesBySlice(outlines: readonly Outline[], stations: readonly number[]): Crossing[][] {
  const slices = stations.slice(1).map((): Crossing[] => []);
  for (const outline of outlines) {
    const edges = outline.map((to, index) => [outline.at(index - 1) ?? to, to] as const);
    const winding = Math.sign(edges.reduce((sum, [[x1, y1], [x2, y2]]) => sum + x1 * y2 - x2 * y1, 0));
    for (const [[x1, y1], [x2, y2]] of edges) {
      const [left, right] = [Math.min(x1, x2), Math.max(x1, x2)];
      const first = sliceAt(stations, left + MEETING_MM);
      for (let index = first; index < slices.length; index++) {
        const [from = 0, to = 0] = [stations[index], stations[index + 1]];
        if (from >= right - MEETING_MM) break;
        const clipped = (x: number, y: number) =>
          x1 === x2 ? y : y + ((y2 - y1) * (clamp(x, from, to) - x)) / (x2 - x1);
        const [a, b, middle] = [clipped(x1, y1), clipped(x2, y2), (from + to) / 2];
        const entering = x1 < middle === x2 < middle ? 0 : winding * Math.sign(x2 - x1);
        slices[index]?.push({ low: Math.min(a, b), high: Math.max(a, b), entering });
      }
    }
  }
  return slices;
}

function clearBands(edges: Crossing[], width: number): [low: number, high: number][] {
  const bands: [number, number][] = [];
  let [reached, depth] = [0, 0];
  for (const { low, high, entering } of edges.sort((a, b) => a.low - b.low)) {
    if (!depth) bands.push([reached, Math.min(low, width)]);
    reached = Math.max(reached, high);
    depth += entering;
  }
  return [...bands, [reached, width]];
}

/**
 * Every rectangle of the cloth that is clear of the outlines, at least `least` wide, and could not be made larger.
 * The cloth is read in slices no longer than `step`, so one beside a slanting edge may come out that much short.
 */
export function clearRectangles(
  { length, width }: { length: number; width: number },
  outlines: readonly Outline[],
  { step, least }: { step: number; least: number },
): Bounds[] {
  const squareEdges = outlines.flatMap((outline) =>
    outline.flatMap(([x], index) => (x === outline.at(index - 1)?.[0] && x > 0 && x < length ? x : [])),
  );
  const stations = [...range(Math.ceil(length / step)).map((index) => index * step), ...squareEdges, length]
    .sort((a, b) => a - b)
    .filter((x, index, all) => x - (all[index - 1] ?? -1) > MEETING_MM);

  const found: Bounds[] = [];
  let growing: Bounds[] = [];
  for (const [index, edges] of edgesBySlice(outlines, stations).entries()) {
    const [from = 0, maxX = 0] = [stations[index], stations[index + 1]];
    const bands = clearBands(edges, width).filter(([low, high]) => high - low >= least);
    const next: Bounds[] = [];
    // Those that started first come first, so of two with the same sides the longer is kept.
    const begin = (minX: number, minY: number, maxY: number) => {
      if (maxY - minY >= least && !next.some((box) => box.minY === minY && box.maxY === maxY))
        next.push({ minX, maxX, minY, maxY });
    };
    for (const box of growing)
      if (bands.some((band) => band[0] <= box.minY && band[1] >= box.maxY)) {
        box.maxX = maxX;
        next.push(box);
      } else {
        found.push(box);
        for (const [low, high] of bands) begin(box.minX, Math.max(low, box.minY), Math.min(high, box.maxY));
      }
    for (const [low, high] of bands) begin(from, low, high);
    growing = next;
  }
  return [...found, ...growing];
}
