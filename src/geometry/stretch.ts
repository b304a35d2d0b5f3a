import type { Outline, Point } from './outline';

/** One pass of the Sutherland–Hodgman method: the part after `along`, or before it if `side` is -1. */
function beyond(outline: Outline, along: number, side: 1 | -1): Outline {
  const kept: Point[] = [];
  outline.forEach((to, index) => {
    const from = outline.at(index - 1) ?? to;
    const [before, after] = [(from[0] - along) * side, (to[0] - along) * side];
    if (before * after < 0) kept.push([along, from[1] + ((to[1] - from[1]) * before) / (before - after)]);
    if (after >= 0) kept.push(to);
  });
  return kept;
}

/**
 * The part of an outline between two distances along the roll, for drawing. It does without clipper2, because
 * the cutting diagram is part of the code that loads at start-up.
 */
export const between = (outline: Outline, from: number, to: number) =>
  beyond(beyond(outline, from, 1), to, -1);

/** The parts of an open line that lie between two distances along the roll. */
export function partsBetween(line: Outline, from: number, to: number): Outline[] {
  const parts: Point[][] = [];
  line.slice(1).forEach((end, index) => {
    const start = line[index] ?? end;
    if (Math.max(start[0], end[0]) < from || Math.min(start[0], end[0]) > to) return;
    const within = (point: Point): Point => {
      const along = Math.min(to, Math.max(from, point[0]));
      if (along === point[0]) return point;
      return [along, start[1] + ((end[1] - start[1]) * (along - start[0])) / (end[0] - start[0])];
    };
    const last = parts.at(-1);
    if (last?.at(-1) === start) last.push(within(end));
    else parts.push([within(start), within(end)]);
  });
  return parts;
}
