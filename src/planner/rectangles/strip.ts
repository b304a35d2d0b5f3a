/**
 * The bare problem, in whole units: boxes that may touch, on a strip with no margin. The packer pictures the
 * strip standing up, so a box's width lies across the roll and its height along it.
 */
export interface Strip {
  width: number;
  boxes: readonly Box[];
}

/** Fits the strip as it stands. If it is `turnable` it also fits on its side, where it is wider. */
export interface Box {
  /** Its place among the job's pieces. */
  id: number;
  width: number;
  height: number;
  turnable: boolean;
  /** Whether the piece, as it was drawn, is this box on its side. */
  drawnTurned: boolean;
}

/** A box where it lies, with its sides swapped if it is turned. */
export interface Laid {
  box: Box;
  left: number;
  bottom: number;
  width: number;
  height: number;
}

export interface Packing {
  laid: readonly Laid[];
  height: number;
}

export const areaOfBox = ({ width, height }: Box): number => width * height;

export const areaOfBoxes = (boxes: readonly Box[]): number =>
  boxes.reduce((sum, box) => sum + areaOfBox(box), 0);

export const leastHeightOf = (box: Box): number => (box.turnable ? box.width : box.height);

export const topOf = ({ bottom, height }: Laid): number => bottom + height;

export const packingOf = (laid: readonly Laid[]): Packing => ({
  laid,
  height: laid.reduce((height, one) => Math.max(height, one.bottom + one.height), 0),
});

export const movedTo = ({ box, left, width, height }: Laid, bottom: number): Laid => ({
  box,
  left,
  bottom,
  width,
  height,
});

/** The work of sorting a list with a comparer, in the units of a `Task`. */
export const sortingWork = ({ length }: readonly unknown[]): number => length * Math.log2(length + 1) * 0.06;

/** Boxes that lie between two neighbouring straight cuts. */
export interface Run {
  start: number;
  end: number;
  laid: Laid[];
}

/** Parts boxes wherever a straight cut across the strip, or else along it, passes between them. */
export function runsOf(laid: readonly Laid[], across: boolean): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (const one of laid.slice().sort(across ? (a, b) => a.bottom - b.bottom : (a, b) => a.left - b.left)) {
    const start = across ? one.bottom : one.left;
    const end = start + (across ? one.height : one.width);
    if (!run || start >= run.end) runs.push((run = { start, end, laid: [] }));
    if (end > run.end) run.end = end;
    run.laid.push(one);
  }
  return runs;
}
