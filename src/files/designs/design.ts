import { formatCount, type Unit } from '../../domain/lengths';
import type { Outline } from '../../geometry';
import { Refusal } from '../input';

const MOST_PANELS = 2000;

export interface Cutout {
  code: string;
  /** The cut line in millimetres, wherever the file put it. */
  outline: Outline;
  /** The finished edge, if the file gives that too. */
  seamLine?: Outline;
}

/** A parsed design file. Its outlines are worked out later, because the person may correct the unit. */
export interface Design {
  /** The unit that the file declares or that its program always uses. */
  unit: Unit | undefined;
  cutouts(unit: Unit): { cutouts: Cutout[]; notices: string[] };
}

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

export const cutShort = () =>
  new Refusal('This file stops before its end, so panels may be missing. Copy or export it again.');

export const damaged = (detail: string) =>
  new Refusal(`This file is damaged: ${detail}. Export it again from the program that drew it.`);

export const tooDetailed = () =>
  new Refusal('This drawing has too much detail. Export only the panels’ outlines, with fewer points.');
