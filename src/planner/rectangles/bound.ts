import { BEAM } from './config';
import { leastHeightOf, type Box, type Strip } from './strip';

/**
 * Returns a height that no packing can go below. Besides the area and the tallest box, it uses dual feasible
 * functions of the kind named after Fekete and Schepers. Each rounds widths to whole `parts` of the strip in
 * such a way that boxes that fit side by side still do.
 */
export function lowerBoundOf({ width, boxes }: Strip): number {
  function heightToHold(whole: number, shareOf: (side: number) => number): number {
    const leastArea = (box: Box) =>
      Math.min(shareOf(box.width) * box.height, box.turnable ? shareOf(box.height) * box.width : Infinity);
    // With very fine units the sum is no longer exact, and that error must never round the bound up.
    return Math.ceil((boxes.reduce((sum, box) => sum + leastArea(box), 0) / whole) * (1 - 1e-12));
  }

  let bound = boxes.reduce(
    (tallest, box) => Math.max(tallest, leastHeightOf(box)),
    heightToHold(width, (side) => side),
  );
  for (let parts = 1; parts <= BEAM.maxBoundParts; parts++) {
    bound = Math.max(
      bound,
      heightToHold(parts, (side) => Math.ceil((side * (parts + 1)) / width) - 1),
    );
  }
  return bound;
}
