import type { Task } from '../work';
import type { Board } from './board';
import type { LineSearch } from './lineSearch';
import { processionOf, stride } from './procession';

const LANES = 8;
/** How far the order strays from largest first, so that each start differs. */
const SHUFFLE = 0.3;
const ENDLESS = 1 << 28;

/** Lays the wide pieces in single file, then each other piece as near the start as it fits, largest first. */
export function* fill(board: Board, line: LineSearch, random: () => number): Task {
  const { grid, across } = board;
  board.clear(ENDLESS);
  const waiting = new Set(grid.choices.keys());

  const file = yield* processionOf(grid, random);
  let x = 0;
  for (const [k, stance] of file.entries()) {
    line.work = board.putWork;
    x = line.firstClear(stance.piece, stance.pose, stance.y, x + stride(grid, file[k - 1], stance));
    board.put(stance.piece, stance.pose, x, stance.y);
    waiting.delete(stance.piece);
    yield line.work;
  }

  const ranks = grid.areas.map((area) => area * (1 + SHUFFLE * random()));
  for (const piece of [...waiting].sort((a, b) => ranks[b]! - ranks[a]!)) {
    let best = { pose: 0, x: Infinity, y: 0 };
    for (const pose of grid.choices[piece]!) {
      line.work = board.putWork;
      const play = across.limit - across.poseHigh[pose]! + across.poseLow[pose]!;
      for (let lane = 0; lane <= LANES; lane++) {
        const y = (((play * lane) / LANES) | 0) - across.poseLow[pose]!;
        const x = line.firstClear(piece, pose, y, 0);
        if (x < best.x) best = { pose, x, y };
      }
      yield line.work;
    }
    board.put(piece, best.pose, best.x, best.y);
  }
  board.trim();
}
