import type { Job, Layout, Piece, Rotation } from '../types';
import type { Packing, Strip } from './strip';

/** Fine enough that rounding is far below any tolerance, yet 90 km of cloth is still counted exactly. */
const TICKS_PER_MM = 1e8;

/** Lets an exact fit through when its sizes, such as thirds, all round up. */
const WIDTH_SLACK_TICKS = 50;

/** A piece's bounds in one rotation. */
interface Pose {
  rotation: Rotation;
  minAlong: number;
  minAcross: number;
  along: number;
  across: number;
}

function poseOf({ outline }: Piece, rotation: Rotation): Pose {
  const sign = rotation < 180 ? 1 : -1;
  const turned = outline.map(([u, v]) => (rotation % 180 ? [-sign * v, sign * u] : [sign * u, sign * v]));
  const [us, vs] = [turned.map((p) => p[0]!), turned.map((p) => p[1]!)];
  const [minAlong, minAcross] = [Math.min(...us), Math.min(...vs)];
  return {
    rotation,
    minAlong,
    minAcross,
    along: Math.max(...us) - minAlong,
    across: Math.max(...vs) - minAcross,
  };
}

const greatestDivisor = (a: number, b: number): number => (b ? greatestDivisor(b, a % b) : a);

/**
 * Restates a job in the coarsest whole units that measure all its pieces. Ties and fits are then exact, and
 * the numbers stay small, which an interpreter handles fastest. Each box carries one gap on two of its sides.
 */
export function inWholeUnits(job: Job): { strip: Strip; layoutOf: (packing: Packing) => Layout } {
  const { gap = 0, margin = 0 } = job;
  const ticks = (mm: number) => Math.max(1, Math.round((mm + gap) * TICKS_PER_MM));
  const room = ticks(job.width - 2 * margin) + WIDTH_SLACK_TICKS;

  const poses = job.pieces.map((piece) => {
    const [narrow, wide] = [0, 90]
      .flatMap((quarter) => piece.rotations.find((rotation) => rotation % 180 === quarter) ?? [])
      .map((rotation) => poseOf(piece, rotation))
      .sort((a, b) => a.across - b.across) as [Pose, Pose?];
    const worthTurning = wide && ticks(wide.across) <= room && ticks(wide.across) > ticks(narrow.across);
    return { upright: narrow, turned: worthTurning ? wide : undefined };
  });

  let acrossUnit = poses.reduce((unit, { upright }) => greatestDivisor(ticks(upright.across), unit), 0) || 1;
  let alongUnit = poses.reduce((unit, { upright }) => greatestDivisor(ticks(upright.along), unit), 0) || 1;
  if (poses.some(({ turned }) => turned)) acrossUnit = alongUnit = greatestDivisor(acrossUnit, alongUnit);

  const boxes = poses.map(({ upright, turned }) => ({
    width: Math.round(ticks(upright.across) / acrossUnit),
    height: Math.round(ticks(upright.along) / alongUnit),
    turnable: turned !== undefined,
  }));
  const width = boxes.reduce((widest, box) => Math.max(widest, box.width), Math.floor(room / acrossUnit));

  function layoutOf({ spots }: Packing): Layout {
    let length = 0;
    const placements = spots.map(({ left, bottom, turned }, index) => {
      const pose = turned ? poses[index]!.turned! : poses[index]!.upright;
      const start = (bottom * alongUnit) / TICKS_PER_MM;
      length = Math.max(length, start + pose.along);
      return {
        rotation: pose.rotation,
        x: start - pose.minAlong,
        y: margin + (left * acrossUnit) / TICKS_PER_MM - pose.minAcross,
      };
    });
    return { placements, length };
  }

  return { strip: { width, boxes }, layoutOf };
}
