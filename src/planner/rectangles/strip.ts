/**
 * The bare problem, in whole units: boxes that may touch, on a strip with no margin. The packers picture the
 * strip standing up, so a box's width lies across the roll and its height along it.
 */
export interface Strip {
  width: number;
  boxes: readonly Box[];
}

/** Fits the strip as it stands, and also on its side if it is `turnable`. */
export interface Box {
  width: number;
  height: number;
  turnable: boolean;
}

/** Where a box's lower left corner lies. */
export interface Spot {
  left: number;
  bottom: number;
  turned: boolean;
}

export interface Packing {
  /** One for each box, in the same order. */
  spots: readonly Spot[];
  height: number;
}
