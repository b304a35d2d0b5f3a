/**
 * The problem in whole units, as boxes that may touch on a strip with no margin. The strip is pictured
 * standing up, so a box's width lies across the roll and its height lies along it.
 */
export interface Strip {
  width: number;
  boxes: readonly Box[];
}

/**
 * A piece's bounding box, which always fits the strip. A `turnable` box also fits on its side, where it is
 * wider.
 */
export interface Box {
  /** The index of its piece in the problem. */
  id: number;
  width: number;
  height: number;
  turnable: boolean;
  /** Whether the piece, as it was drawn, is this box on its side. */
  drawnTurned: boolean;
}

/** A box where it lies, with its sides swapped if it is turned. */
export interface PlacedBox {
  box: Box;
  left: number;
  bottom: number;
  width: number;
  height: number;
}

export interface Packing {
  laid: readonly PlacedBox[];
  height: number;
}

export const areaOfBox = ({ width, height }: Box): number => width * height;

export const areaOfBoxes = (boxes: readonly Box[]): number =>
  boxes.reduce((sum, box) => sum + areaOfBox(box), 0);

export const leastHeightOf = (box: Box): number => (box.turnable ? box.width : box.height);

export const topOf = ({ bottom, height }: PlacedBox): number => bottom + height;

export const packingOf = (laid: readonly PlacedBox[]): Packing => ({
  laid,
  height: laid.reduce((height, one) => Math.max(height, one.bottom + one.height), 0),
});

export const movedTo = ({ box, left, width, height }: PlacedBox, bottom: number): PlacedBox => ({
  box,
  left,
  bottom,
  width,
  height,
});

/** Estimates the work of sorting a list with a comparer, for a coroutine to yield. */
export const sortingWork = ({ length }: readonly unknown[]): number => length * Math.log2(length + 1) * 0.06;

/** Boxes that lie between two neighbouring straight cuts. */
export interface BoxGroup {
  start: number;
  end: number;
  laid: PlacedBox[];
}

/** Splits boxes into groups at every straight cut that runs `across` the strip, or else along it. */
export function groupsBetweenCuts(laid: readonly PlacedBox[], across: boolean): BoxGroup[] {
  const groups: BoxGroup[] = [];
  let group: BoxGroup | undefined;
  for (const one of laid.slice().sort(across ? (a, b) => a.bottom - b.bottom : (a, b) => a.left - b.left)) {
    const start = across ? one.bottom : one.left;
    const end = start + (across ? one.height : one.width);
    if (!group || start >= group.end) groups.push((group = { start, end, laid: [] }));
    if (end > group.end) group.end = end;
    group.laid.push(one);
  }
  return groups;
}
