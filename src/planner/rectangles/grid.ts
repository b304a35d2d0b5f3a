import type { Strip } from './strip';

const MOST_CELLS = 2048;

/** The strip's width in cells, so that a width can index a table however fine the units are. */
export interface Grid {
  cellsPerUnit: number;
  /** For each cell, about how much of a space that wide stays bare whichever boxes stand in it. */
  unfillable: number[];
}

export function gridOf({ width, boxes }: Strip): Grid {
  const unitsPerCell = Math.ceil(width / MOST_CELLS);
  const cellsPerUnit = unitsPerCell === 1 ? 1 : 1 / unitsPerCell;
  const cells = Math.floor(width * cellsPerUnit) + 1;
  const cellsOf = (size: number) => BigInt(Math.round(size * cellsPerUnit));

  // Bit n is set if some boxes side by side are n cells wide.
  let sums = 1n;
  for (const box of boxes) {
    const turned = box.turnable ? sums << cellsOf(box.height) : 0n;
    sums = BigInt.asUintN(cells, sums | (sums << cellsOf(box.width)) | turned);
  }
  const digits = sums.toString(2);
  const unfillable = [0];
  for (let cell = 1; cell < cells; cell++) {
    unfillable[cell] = digits[digits.length - 1 - cell] === '1' ? 0 : unfillable[cell - 1]! + unitsPerCell;
  }
  return { cellsPerUnit, unfillable };
}
