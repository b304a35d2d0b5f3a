import { CONSTRUCTION } from '../config';
import type { Coroutine } from '../work';
import type { Grid } from './grid';
import { BIAS } from './noFit';

const { wideShare, triesPerPair, maxTries, startTemperature } = CONSTRUCTION;
const { endTemperature, shortStretchBias, stayChance } = CONSTRUCTION;

/** A piece in one pose against one selvedge. */
export interface EdgePose {
  piece: number;
  pose: number;
  y: number;
  /** The same piece when the cloth is turned end for end, if it may take that pose. */
  turned?: EdgePose;
}

function edgePosesOf({ choices, across, width }: Grid, piece: number): EdgePose[] {
  const edgePoses = choices[piece]!.flatMap((pose): EdgePose[] => [
    { piece, pose, y: -across.poseLow[pose]! | 0, turned: undefined },
    { piece, pose, y: width - across.poseHigh[pose]!, turned: undefined },
  ]);
  for (const edgePose of edgePoses) {
    edgePose.turned = edgePoses.find(
      ({ pose, y }) => pose === (edgePose.pose ^ 1) && y === width - edgePose.y,
    );
  }
  return edgePoses;
}

/**
 * Returns how far `next` lies beyond `previous` when they touch. Undefined stands for an end of the strip.
 */
export function spacingOf(
  { along }: Grid,
  previous: EdgePose | undefined,
  next: EdgePose | undefined,
): number {
  if (!previous) return next ? -along.poseLow[next.pose]! | 0 : 0;
  if (!next) return along.poseHigh[previous.pose]!;
  const entry =
    along.cells[along.origins[previous.pose * along.poseLow.length + next.pose]! + next.y - previous.y]!;
  return entry > 0 ? entry - BIAS : 0;
}

/**
 * Orders the wide pieces, such as cross-cut panels, in a short single file. That is a travelling salesman
 * problem, which simulated annealing solves far sooner than separating overlaps would.
 */
export function* singleFileOf(grid: Grid, random: () => number): Coroutine<EdgePose[]> {
  const { choices, along, across, width } = grid;
  const isWide = (pose: number) => across.poseHigh[pose]! - across.poseLow[pose]! > wideShare * width;
  const edgePoses = choices.map((poses, piece) => (poses.every(isWide) ? edgePosesOf(grid, piece) : []));
  const file = edgePoses.flatMap((own) => own.slice(0, 1));
  const count = file.length;
  const tries = Math.min(maxTries, triesPerPair * count * count);
  const cooling = (endTemperature / startTemperature) ** (1 / tries);
  let temperature = (startTemperature * width * across.cell) / along.cell;

  for (let left = tries; left > 0; left--, temperature *= cooling) {
    // Takes out a stretch, mostly a short one, and tries it in another place, or turned round, or both.
    const from = (random() * count) | 0;
    const to = from + 1 + ((random() ** shortStretchBias * (count - from)) | 0);
    const insertAt = random() < stayChance ? from : (random() * (count - (to - from) + 1)) | 0;
    const first = file[from]!;
    const last = file[to - 1]!;
    let head: EdgePose | undefined = first;
    let tail: EdgePose | undefined = last;
    const before = from > 0 ? file[from - 1] : undefined;
    const after = file[to];
    let change =
      spacingOf(grid, before, after) - spacingOf(grid, before, head) - spacingOf(grid, tail, after);
    const single = to - from === 1;
    const turn = !single && random() < 0.5;
    if (single) {
      const own: EdgePose[] = edgePoses[head.piece]!;
      head = tail = own[(random() * own.length) | 0];
    } else if (turn) {
      head = last.turned;
      tail = first.turned;
    }
    if (head && tail) {
      const previous =
        insertAt > from ? file[insertAt - 1 + to - from] : insertAt > 0 ? file[insertAt - 1] : undefined;
      const next = file[insertAt < from ? insertAt : insertAt + to - from];
      change +=
        spacingOf(grid, previous, head) + spacingOf(grid, tail, next) - spacingOf(grid, previous, next);
      if (change < -temperature * Math.log(random())) {
        const stretch = file.slice(from, to);
        const moved = single ? [head] : turn ? stretch.reverse().map((edgePose) => edgePose.turned) : stretch;
        if (moved.every((edgePose) => edgePose !== undefined)) {
          file.splice(from, to - from);
          file.splice(insertAt, 0, ...moved);
        }
      }
    }
    if (left % 32 === 0) yield 100;
  }
  return file;
}
