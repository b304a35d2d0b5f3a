import { usableWidth } from '../fit';
import { boundsOf, placeBounds, SLACK, type Bounds } from '../geometry';
import type { Job, Layout, Placement, Rotation } from '../types';
import type { Laid, Strip } from './strip';

/** A tick is a hundredth of the tolerance. It divides 1/64 in, and 90 km in ticks is still an exact integer. */
const TICKS_PER_MM = 1e8;

/** Lets an exact fit through when its sizes, such as thirds, all round up. */
const WIDTH_SLACK_TICKS = Math.round((SLACK / 2) * TICKS_PER_MM);

/** A piece's bounds in one rotation. */
interface Pose {
  rotation: Rotation;
  minAlong: number;
  minAcross: number;
  along: number;
  across: number;
}

function poseOf(bounds: Bounds, rotation: Rotation): Pose {
  const { minX, minY, maxX, maxY } = placeBounds(bounds, { rotation, x: 0, y: 0 });
  return { rotation, minAlong: minX, minAcross: minY, along: maxX - minX, across: maxY - minY };
}

const greatestDivisor = (a: number, b: number): number => (b ? greatestDivisor(b, a % b) : a);

/**
 * Restates a job in the coarsest whole units that measure all its pieces. Ties and fits are then exact, and
 * the numbers stay small, which an interpreter handles fastest. Each box carries one gap on two of its sides.
 */
export function inWholeUnits(job: Job): { strip: Strip; layoutOf: (laid: readonly Laid[]) => Layout } {
  const { gap = 0, margin = 0 } = job;
  const ticks = (mm: number) => Math.max(1, Math.round((mm + gap) * TICKS_PER_MM));
  const room = ticks(usableWidth(job)) + WIDTH_SLACK_TICKS;

  const poses = job.pieces.map((piece) => {
    const bounds = boundsOf(piece.outline);
    const [narrow, wide] = [0, 90]
      .flatMap((quarter) => piece.rotations.find((rotation) => rotation % 180 === quarter) ?? [])
      .map((rotation) => poseOf(bounds, rotation))
      .sort((a, b) => a.across - b.across) as [Pose, Pose?];
    const worthTurning = wide && ticks(wide.across) <= room && ticks(wide.across) > ticks(narrow.across);
    return { upright: narrow, turned: worthTurning ? wide : undefined };
  });

  let acrossUnit = poses.reduce((unit, { upright }) => greatestDivisor(ticks(upright.across), unit), 0) || 1;
  let alongUnit = poses.reduce((unit, { upright }) => greatestDivisor(ticks(upright.along), unit), 0) || 1;
  if (poses.some(({ turned }) => turned)) acrossUnit = alongUnit = greatestDivisor(acrossUnit, alongUnit);

  const boxes = poses.map(({ upright, turned }, id) => ({
    id,
    width: Math.round(ticks(upright.across) / acrossUnit),
    height: Math.round(ticks(upright.along) / alongUnit),
    turnable: turned !== undefined,
    drawnTurned: turned !== undefined && turned.rotation % 180 === 0,
  }));
  // A piece may be wider than the cloth by less than the check's tolerance.
  const width = boxes.reduce((widest, box) => Math.max(widest, box.width), Math.floor(room / acrossUnit));

  function layoutOf(laid: readonly Laid[]): Layout {
    const placements = new Array<Placement>(laid.length);
    let length = 0;
    for (const { box, left, bottom, width: lyingWidth } of laid) {
      const { upright, turned } = poses[box.id]!;
      const pose = lyingWidth === box.width ? upright : turned!;
      const start = (bottom * alongUnit) / TICKS_PER_MM;
      length = Math.max(length, start + pose.along);
      placements[box.id] = {
        rotation: pose.rotation,
        x: start - pose.minAlong,
        y: margin + (left * acrossUnit) / TICKS_PER_MM - pose.minAcross,
      };
    }
    // Rounding to ticks removes the error of adding floats, so rows of inch sizes come to an exact length.
    return { placements, length: Math.round(length * TICKS_PER_MM) / TICKS_PER_MM };
  }

  return { strip: { width, boxes }, layoutOf };
}
