import type { Task } from '../work';
import type { Grid } from './grid';
import { BIAS } from './noFit';

/** A piece in one pose against one selvedge. */
export interface Stance {
  piece: number;
  pose: number;
  y: number;
  /** The same piece when the cloth is turned end for end, if it may take that pose. */
  turned?: Stance;
}

/** Pieces wider than this share of the cloth cannot pass each other. */
const WIDE = 0.55;
const TRIES_PER_PAIR = 120;
const MOST_TRIES = 150_000;
/** Temperatures, as shares of the cloth's width. */
const HOT = 0.1;
const COLD = 0.002;

function stancesOf({ choices, across, width }: Grid, piece: number): Stance[] {
  const stances = choices[piece]!.flatMap((pose): Stance[] => [
    { piece, pose, y: -across.poseLow[pose]! | 0, turned: undefined },
    { piece, pose, y: width - across.poseHigh[pose]!, turned: undefined },
  ]);
  for (const stance of stances) {
    stance.turned = stances.find(({ pose, y }) => pose === (stance.pose ^ 1) && y === width - stance.y);
  }
  return stances;
}

/** How far `next` lies beyond `previous` when they touch. A missing one is an end of the strip. */
export function stride({ along }: Grid, previous: Stance | undefined, next: Stance | undefined): number {
  if (!previous) return next ? -along.poseLow[next.pose]! | 0 : 0;
  if (!next) return along.poseHigh[previous.pose]!;
  const entry =
    along.cells[along.origins[previous.pose * along.poseLow.length + next.pose]! + next.y - previous.y]!;
  return entry > 0 ? entry - BIAS : 0;
}

/**
 * Puts the wide pieces, such as cross-cut panels, in a short single file. That is a travelling salesman's
 * problem, which annealing solves far sooner than pushing pieces about would.
 */
export function* processionOf(grid: Grid, random: () => number): Task<Stance[]> {
  const { choices, along, across, width } = grid;
  const isWide = (pose: number) => across.poseHigh[pose]! - across.poseLow[pose]! > WIDE * width;
  const stances = choices.map((poses, piece) => (poses.every(isWide) ? stancesOf(grid, piece) : []));
  const file = stances.flatMap((own) => own.slice(0, 1));
  const count = file.length;
  const tries = Math.min(MOST_TRIES, TRIES_PER_PAIR * count * count);
  const cooling = (COLD / HOT) ** (1 / tries);
  let temperature = (HOT * width * across.cell) / along.cell;

  for (let left = tries; left > 0; left--, temperature *= cooling) {
    // Takes out a stretch, mostly a short one, and tries it in another place, or turned round, or both.
    const from = (random() * count) | 0;
    const to = from + 1 + ((random() ** 3 * (count - from)) | 0);
    const slot = random() < 0.3 ? from : (random() * (count - (to - from) + 1)) | 0;
    const first = file[from]!;
    const last = file[to - 1]!;
    let head: Stance | undefined = first;
    let tail: Stance | undefined = last;
    const before = from > 0 ? file[from - 1] : undefined;
    const after = file[to];
    let change = stride(grid, before, after) - stride(grid, before, head) - stride(grid, tail, after);
    const single = to - from === 1;
    const turn = !single && random() < 0.5;
    if (single) {
      const own: Stance[] = stances[head.piece]!;
      head = tail = own[(random() * own.length) | 0];
    } else if (turn) {
      head = last.turned;
      tail = first.turned;
    }
    if (head && tail) {
      const previous = slot > from ? file[slot - 1 + to - from] : slot > 0 ? file[slot - 1] : undefined;
      const next = file[slot < from ? slot : slot + to - from];
      change += stride(grid, previous, head) + stride(grid, tail, next) - stride(grid, previous, next);
      if (change < -temperature * Math.log(random())) {
        const stretch = file.slice(from, to);
        const moved = single ? [head] : turn ? stretch.reverse().map((stance) => stance.turned) : stretch;
        if (moved.every((stance) => stance !== undefined)) {
          file.splice(from, to - from);
          file.splice(slot, 0, ...moved);
        }
      }
    }
    if (left % 32 === 0) yield 100;
  }
  return file;
}
