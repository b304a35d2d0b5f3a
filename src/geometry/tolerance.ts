/** Lengths that differ by less than this are equal. It absorbs floating-point error and nothing larger. */
export const TOLERANCE_MM = 1e-6;
