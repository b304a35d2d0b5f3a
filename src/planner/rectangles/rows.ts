import { packingOf, type Box, type PlacedBox, type Packing, type Strip } from './strip';

const sidesAsDrawn = ({ width, height, drawnTurned }: Box): [number, number] =>
  drawnTurned ? [height, width] : [width, height];

/** Lays boxes of each size in simple rows, turned whichever way is shorter. The search starts from this. */
export function packInRows({ width: stripWidth, boxes }: Strip): Packing {
  const sizes = new Map<string, Box[]>();
  for (const box of boxes) {
    const size = sidesAsDrawn(box).join();
    if (sizes.has(size)) sizes.get(size)!.push(box);
    else sizes.set(size, [box]);
  }

  const laid: PlacedBox[] = [];
  let floor = 0;
  for (const alike of sizes.values()) {
    const perRow = (width: number) => Math.floor(stripWidth / width);
    const heightOfRows = (width: number, height: number) => Math.ceil(alike.length / perRow(width)) * height;
    let [width, height] = sidesAsDrawn(alike[0]!);
    if (alike.every((box) => box.turnable) && heightOfRows(height, width) < heightOfRows(width, height)) {
      [width, height] = [height, width];
    }
    for (const [i, box] of alike.entries()) {
      const row = Math.floor(i / perRow(width));
      laid.push({ box, left: (i % perRow(width)) * width, bottom: floor + row * height, width, height });
    }
    floor += heightOfRows(width, height);
  }
  return packingOf(laid);
}
