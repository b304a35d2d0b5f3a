/** Lengths that differ by less than this are equal. It absorbs floating-point error and nothing larger. */
export const TOLERANCE_MM = 1e-6;

/** A search may use up the tolerance at each of a few roundings, so a whole layout is allowed ten times as much. */
export const LAYOUT_TOLERANCE_MM = 10 * TOLERANCE_MM;
