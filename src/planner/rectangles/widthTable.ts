import { BEAM } from './config';
import type { Strip } from './strip';

/** Divides the strip's width into cells, so that a width can index a table however fine the units are. */
export interface WidthTable {
  cellsPerUnit: number;
  /** For a space that many cells wide, about how much of its width no combination of boxes can fill. */
  unfillable: number[];
}

export function widthTableOf({ width, boxes }: Strip): WidthTable {
  const unitsPerCell = Math.ceil(width / BEAM.maxWidthCells);
  const cellsPerUnit = unitsPerCell === 1 ? 1 : 1 / unitsPerCell;
  const cells = Math.floor(width * cellsPerUnit) + 1;
  const cellsOf = (size: number) => BigInt(Math.round(size * cellsPerUnit));

  // This is the subset-sum table. Bit n is set if some boxes side by side are n cells wide.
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
