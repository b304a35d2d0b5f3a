import { formatCount, mmPer, type UnitSystem } from '../lengths';

const INCH = mmPer('in');

interface Tape {
  unit: string;
  /** The finest division that an offset is read to, in millimetres. */
  finest: number;
  /** Distances between offsets that are easy to find on the tape, longest first. */
  spacings: readonly number[];
}

export const TAPES: Record<UnitSystem, Tape> = {
  metric: {
    unit: 'mm',
    finest: 1,
    spacings: [
      5000, 3000, 2000, 1500, 1000, 750, 500, 400, 300, 250, 200, 150, 100, 75, 50, 40, 30, 20, 10, 5,
    ],
  },
  // Rounding to a sixteenth could use up 0.8 mm of the 1 mm that a batten is allowed.
  imperial: {
    unit: 'in',
    finest: INCH / 32,
    spacings: [180, 120, 80, 60, 40, 30, 20, 15, 12, 10, 8, 6, 5, 4, 3, 2, 1.5, 1, 0.5, 0.25].map(
      (inches) => inches * INCH,
    ),
  },
};

/** The size of a distance as it is read off a tape, without its unit: `2,713` or `106 13/16`. */
export function onTape(distanceMm: number, system: UnitSystem, perInch: 16 | 32 = 16): string {
  if (system === 'metric') return formatCount(Math.round(Math.abs(distanceMm)));
  const count = Math.round((Math.abs(distanceMm) / INCH) * perInch);
  const [whole, part] = [Math.floor(count / perInch), count % perInch];
  if (!part) return String(whole);
  const common = part & -part;
  return `${whole ? `${whole} ` : ''}${part / common}/${perInch / common}`;
}
