import {
  boundsOf,
  placeBounds,
  TOLERANCE_MM,
  type Bounds,
  type Placement,
  type Rotation,
} from '../../geometry';
import { usableWidth } from '../fit';
import type { Layout, Problem } from '../types';
import type { PlacedBox, Strip } from './strip';

/** A tick is a hundredth of the tolerance. It divides 1/64 in, and 90 km is still counted exactly. */
const TICKS_PER_MM = 1e8;

/** Sizes such as thirds can all round up to the next tick, so the strip gains half of the tolerance. */
const WIDTH_TOLERANCE_TICKS = Math.round((TOLERANCE_MM / 2) * TICKS_PER_MM);

/** A piece's bounds in one rotation. */
interface TurnedBounds {
  rotation: Rotation;
  minAlong: number;
  minAcross: number;
  along: number;
  across: number;
}

function turnedBoundsOf(bounds: Bounds, rotation: Rotation): TurnedBounds {
  const { minX, minY, maxX, maxY } = placeBounds(bounds, { rotation, x: 0, y: 0 });
  return { rotation, minAlong: minX, minAcross: minY, along: maxX - minX, across: maxY - minY };
}

const greatestDivisor = (a: number, b: number): number => (b ? greatestDivisor(b, a % b) : a);

/**
 * Restates a problem in the largest whole units that measure all its pieces. Ties and fits are then exact,
 * and the numbers stay small, which an interpreter handles fastest. Each box is enlarged by one gap in width
 * and in height, so that boxes may touch.
 */
export function inWholeUnits(problem: Problem): {
  strip: Strip;
  layoutOf: (laid: readonly PlacedBox[]) => Layout;
} {
  const { gap = 0, margin = 0 } = problem;
  const ticks = (mm: number) => Math.max(1, Math.round((mm + gap) * TICKS_PER_MM));
  const room = ticks(usableWidth(problem)) + WIDTH_TOLERANCE_TICKS;

  const orientations = problem.pieces.map((piece) => {
    const bounds = boundsOf(piece.outline);
    const [narrow, wide] = [0, 90]
      .flatMap((quarter) => piece.rotations.find((rotation) => rotation % 180 === quarter) ?? [])
      .map((rotation) => turnedBoundsOf(bounds, rotation))
      .sort((a, b) => a.across - b.across) as [TurnedBounds, TurnedBounds?];
    const worthTurning = wide && ticks(wide.across) <= room && ticks(wide.across) > ticks(narrow.across);
    return { upright: narrow, turned: worthTurning ? wide : undefined };
  });

  let acrossUnit =
    orientations.reduce((unit, { upright }) => greatestDivisor(ticks(upright.across), unit), 0) || 1;
  let alongUnit =
    orientations.reduce((unit, { upright }) => greatestDivisor(ticks(upright.along), unit), 0) || 1;
  if (orientations.some(({ turned }) => turned))
    acrossUnit = alongUnit = greatestDivisor(acrossUnit, alongUnit);

  const boxes = orientations.map(({ upright, turned }, id) => ({
    id,
    width: Math.round(ticks(upright.across) / acrossUnit),
    height: Math.round(ticks(upright.along) / alongUnit),
    turnable: turned !== undefined,
    drawnTurned: turned !== undefined && turned.rotation % 180 === 0,
  }));
  // A piece may be wider than the cloth by less than the check's tolerance.
  const width = boxes.reduce((widest, box) => Math.max(widest, box.width), Math.floor(room / acrossUnit));

  function layoutOf(laid: readonly PlacedBox[]): Layout {
    const placements = new Array<Placement>(laid.length);
    let length = 0;
    for (const { box, left, bottom, width: lyingWidth } of laid) {
      const { upright, turned } = orientations[box.id]!;
      const lying = lyingWidth === box.width ? upright : turned!;
      const start = (bottom * alongUnit) / TICKS_PER_MM;
      length = Math.max(length, start + lying.along);
      placements[box.id] = {
        rotation: lying.rotation,
        x: start - lying.minAlong,
        y: margin + (left * acrossUnit) / TICKS_PER_MM - lying.minAcross,
      };
    }
    // Rounding to ticks removes the error of adding floats, so rows of inch sizes come to an exact length.
    return { placements, length: Math.round(length * TICKS_PER_MM) / TICKS_PER_MM };
  }

  return { strip: { width, boxes }, layoutOf };
}
