import { maxBy, sortBy } from 'es-toolkit/array';
import { isRectangle, type Bounds, type Outline } from '../geometry';
import { clearRectangles } from '../geometry/clearRectangles';
import { lengthOf, mm, times, toMm, type Length, type UnitSystem } from './lengths';

/** Width runs across the roll and length along it. */
export interface Size {
  width: Length;
  length: Length;
}

/** A length that was cut off a roll, with the outlines of what is not waste. */
export interface CutCloth extends Size {
  outlines: readonly Outline[];
}

/** An offcut is measured with a tape, which may read this much over. */
const MEASURING_MM = 2;
const SLICES = 256;
const MOST_TRIES = 2000;
/** Smaller waste is not worth a label and a place on the shelf. */
const USABLE = { sideMm: 150, areaMm2: 100_000 };

const measured = (length: Length) => Math.max(0, toMm(length) - MEASURING_MM);
const stepFor = (cut: CutCloth) => toMm(cut.length) / SLICES;
const spacesIn = (cut: CutCloth, least: number) =>
  clearRectangles({ length: toMm(cut.length), width: toMm(cut.width) }, cut.outlines, {
    step: stepFor(cut),
    least,
  });

export const hasAreaFor = ({ width, length }: Size, wasteMm2: number) =>
  measured(width) * measured(length) <= wasteMm2;

/** What is left of a clear rectangle on each side of a box. */
function around(space: Bounds, box: Bounds): Bounds[] {
  if (box.minX >= space.maxX || box.maxX <= space.minX || box.minY >= space.maxY || box.maxY <= space.minY)
    return [space];
  return [
    { ...space, maxX: box.minX },
    { ...space, minX: box.maxX },
    { ...space, maxY: box.minY },
    { ...space, minY: box.maxY },
  ];
}

/** Whether all these offcuts can be cut from the waste together. Each is tried in the corners of what is clear. */
export function wasteHolds(cut: CutCloth, offcuts: readonly Size[]): boolean {
  const slack = cut.outlines.every((outline) => isRectangle(outline)) ? 0 : 2 * stepFor(cut);
  const wanted = sortBy(
    offcuts.map(({ width, length }) => ({
      across: measured(width),
      along: Math.max(0, measured(length) - slack),
    })),
    [({ across, along }) => -across * along],
  );
  let tries = 0;
  function holds(spaces: Bounds[], [first, ...rest]: typeof wanted): boolean {
    if (!first) return true;
    const { across, along } = first;
    for (const { minX, maxX, minY, maxY } of spaces) {
      if (maxX - minX < along || maxY - minY < across) continue;
      for (const x of [minX, maxX - along])
        for (const y of [minY, maxY - across]) {
          if (tries++ > MOST_TRIES) return false;
          const box = { minX: x, maxX: x + along, minY: y, maxY: y + across };
          if (
            holds(
              spaces.flatMap((space) => around(space, box)),
              rest,
            )
          )
            return true;
        }
    }
    return false;
  }
  return holds(spacesIn(cut, Math.max(1, Math.min(...wanted.map(({ across }) => across)))), wanted);
}

const isUsable = ({ minX, maxX, minY, maxY }: Bounds) => Math.min(maxX - minX, maxY - minY) >= USABLE.sideMm;

/**
 * The largest rectangle in the waste that is worth keeping, rounded down to figures that are easy to measure. It
 * crosses none of the `slits`, which are straight cuts.
 */
export function largestIn(cut: CutCloth, system: UnitSystem, slits: readonly Bounds[] = []): Size | null {
  const unit = system === 'metric' ? mm(10) : lengthOf(1 / 2, 'in');
  const round = (sideMm: number) => times(unit, Math.floor(sideMm / toMm(unit) + 1e-6));
  const areaMm2 = ({ width, length }: Size) => toMm(width) * toMm(length);
  const sizes = slits
    .reduce(
      (spaces, slit) => spaces.flatMap((space) => around(space, slit)).filter(isUsable),
      spacesIn(cut, USABLE.sideMm).filter(isUsable),
    )
    .map(({ minX, maxX, minY, maxY }) => ({ width: round(maxY - minY), length: round(maxX - minX) }));
  const largest = maxBy(sizes, areaMm2);
  return largest && areaMm2(largest) >= USABLE.areaMm2 ? largest : null;
}
