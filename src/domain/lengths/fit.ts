import { MM_PER_SIXTEENTH, toSixteenths, type UnitSystem } from './units';

/**
 * A length counted twice: in stored millimetres, and as it adds up on paper in sixteenths of an inch.
 * Five 12 in panels are 1,525 mm once each is rounded, yet they fit a 60 in roll of 1,524 mm.
 */
export interface Span {
  mm: number;
  sixteenths: number;
}

export const NOTHING: Span = { mm: 0, sixteenths: 0 };

export const span = (mm: number): Span => ({ mm, sixteenths: toSixteenths(mm) });

export const plus = (a: Span, b: Span): Span => ({
  mm: a.mm + b.mm,
  sixteenths: a.sixteenths + b.sixteenths,
});

export const times = (a: Span, count: number): Span => ({
  mm: a.mm * count,
  sixteenths: a.sixteenths * count,
});

export const minus = (a: Span, b: Span): Span => ({
  mm: a.mm - b.mm,
  sixteenths: a.sixteenths - b.sixteenths,
});

export const longer = (a: Span, b: Span): Span => ({
  mm: Math.max(a.mm, b.mm),
  sixteenths: Math.max(a.sixteenths, b.sixteenths),
});

export const withAllowance = (sizeMm: number, allowanceMm: number) =>
  plus(span(sizeMm), times(span(allowanceMm), 2));

/** Every fit in the app is decided here. */
export function howManyFit(piece: Span, space: Span, system: UnitSystem): number {
  const inMm = Math.floor(space.mm / piece.mm);
  const onPaper = system === 'imperial' && space.mm > 0 ? Math.floor(space.sixteenths / piece.sixteenths) : 0;
  return Math.max(0, inMm, onPaper);
}

export const fits = (piece: Span, space: Span, system: UnitSystem) =>
  piece.mm <= 0 || howManyFit(piece, space, system) >= 1;

/** The least that would make it fit. */
export function shortfall(need: Span, space: Span, system: UnitSystem): number {
  if (fits(need, space, system)) return 0;
  const inMm = need.mm - Math.max(0, space.mm);
  const onPaper = Math.round((need.sixteenths - Math.max(0, space.sixteenths)) * MM_PER_SIXTEENTH);
  return system === 'imperial' && onPaper > 0 ? Math.min(inMm, onPaper) : inMm;
}

/** What rows that fit take from `space`: never more than it holds, and all of it when they fill it on paper. */
export const takenFrom = (space: Span, rows: Span, system: UnitSystem) =>
  system === 'imperial' && rows.sixteenths === space.sixteenths ? space.mm : Math.min(rows.mm, space.mm);

/** The millimetres, unrounded, that the figures on show stand for. */
export const shownMm = (length: Span, system: UnitSystem) =>
  system === 'imperial' ? length.sixteenths * MM_PER_SIXTEENTH : length.mm;
