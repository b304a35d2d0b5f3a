import { formatCount, mmPer, type Unit } from '../../domain/lengths';
import type { Mark } from '../../domain/pattern';
import type { Outline } from '../../geometry';
import type { Steps } from '../../longWork';
import { Refusal } from '../input';

const MOST_PANELS = 2000;

/** Points that are within half a millimetre of each other count as the same point. */
export const TOUCHING_MM = 0.5001;

/** An SVG may also be measured in pixels, at 96 to the inch, or in points, at 72. */
export type DrawingUnit = Unit | 'px' | 'pt';

export const mmPerUnit = (unit: DrawingUnit) =>
  unit === 'px' ? mmPer('in') / 96 : unit === 'pt' ? mmPer('in') / 72 : mmPer(unit);

/**
 * Why an outline needs a person's word: it may be a border round the panels, lines divide it into parts, or it
 * closes only across a gap.
 */
export type Doubt = 'border' | 'divided' | 'gap';

/** A closed line of a drawing, in millimetres, which may be taken as a panel. */
export interface Figure {
  outline: Outline;
  /** Whether it is a panel when nothing round it is one, unless the person says otherwise. */
  isLikely: boolean;
  /** What it becomes on a panel that it lies in. */
  asMark?: Mark;
  /** The open lines that lie in it, and in none of `inner`. */
  marks: Mark[];
  inner: Figure[];
  /** What takes its place if the person says that it is not a panel. */
  doubt?: { kind: Doubt; instead: Figure[]; gapMm?: number };
  /** Its name from each source, best first. A source is used if it tells all the panels apart. */
  names?: (string | undefined)[];
  /** A name that the file gives outright. */
  code?: string;
  notes?: string;
  /** How many to cut, where that is not one as drawn. */
  copies?: { asDrawn: number; mirrored: number };
}

/** Figures that keep their places beside each other: a whole drawing, or one piece of a pattern. */
export interface Tracing {
  /** The outermost figures, in the file's order. */
  figures: Figure[];
  /** Open lines that lie in no figure. */
  loose: Outline[];
  notices: string[];
}

/** A parsed design file. Its outlines are traced later, because the person may correct the unit or the size. */
export interface Design {
  /** The unit that the file declares or that its program always uses. */
  unit: DrawingUnit | undefined;
  /** The units that it might be in. There are none where its own unit is beyond doubt. */
  units: DrawingUnit[];
  /** The sizes of a graded pattern, and the one that it was drawn in, if it says. */
  grading?: { sizes: string[]; sample?: string };
  trace(mmPerUnit: number, size: string | undefined): Steps<Tracing[]>;
}

/** A piece whose file says which line is which. */
export const tracingOf = (piece: Partial<Figure> & Pick<Figure, 'outline'>): Tracing => ({
  figures: [{ isLikely: true, marks: [], inner: [], ...piece }],
  loose: [],
  notices: [],
});

export const closedLine = (outline: Outline) => [...outline, ...outline.slice(0, 1)];

export function checkCount(panels: number): void {
  if (panels > MOST_PANELS)
    throw new Refusal(
      `This design has more than ${formatCount(MOST_PANELS)} panels. Export it in smaller parts.`,
    );
}

export const notFlat = () =>
  new Refusal(
    'This is a 3D shape, which cannot be cut from flat cloth. In Sailcut use File > Export development; in CAD, flatten the panels onto the XY plane and export again.',
  );

export const halfDrawn = () =>
  new Refusal(
    'A piece is marked “cut on fold”, so only half of it is drawn. Draw it whole, remove that mark, and export again.',
  );

export const cutShort = () =>
  new Refusal('This file stops before its end, so panels may be missing. Copy or export it again.');

export const damaged = (detail: string) =>
  new Refusal(`This file is damaged: ${detail}. Export it again from the program that drew it.`);

export const tooDetailed = () =>
  new Refusal('This drawing has too much detail. Export only the panels’ outlines, with fewer points.');

/** Returns a function that takes an amount from a budget of work, and refuses the drawing once that is spent. */
export function budgetOf(most: number) {
  let left = most;
  return (amount: number) => {
    left -= amount;
    if (left < 0) throw tooDetailed();
  };
}
