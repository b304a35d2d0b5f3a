import { leastHeightOf, type Box, type Strip } from './strip';

const MOST_PARTS = 6;

/**
 * A height that no packing can go below. Besides the plain area, it tries Fekete and Schepers' rounded widths:
 * whole `parts` of the strip, rounded so that boxes that fit side by side still do.
 */
export function lowerBoundOf({ width, boxes }: Strip): number {
  function heightToHold(whole: number, shareOf: (side: number) => number): number {
    const leastArea = (box: Box) =>
      Math.min(shareOf(box.width) * box.height, box.turnable ? shareOf(box.height) * box.width : Infinity);
    // Very fine units overflow exact arithmetic, and a bound must never be rounded up by that.
    return Math.ceil((boxes.reduce((sum, box) => sum + leastArea(box), 0) / whole) * (1 - 1e-12));
  }

  let bound = boxes.reduce(
    (tallest, box) => Math.max(tallest, leastHeightOf(box)),
    heightToHold(width, (side) => side),
  );
  for (let parts = 1; parts <= MOST_PARTS; parts++) {
    bound = Math.max(
      bound,
      heightToHold(parts, (side) => Math.ceil((side * (parts + 1)) / width) - 1),
    );
  }
  return bound;
}
