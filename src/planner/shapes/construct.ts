import { CONSTRUCTION } from '../config';
import type { Coroutine } from '../work';
import { ENDLESS, type Board } from './board';
import type { LineSearch } from './lineSearch';
import { singleFileOf, spacingOf } from './singleFile';

const { lanes, orderNoise } = CONSTRUCTION;

/** Lays the wide pieces in single file, then each other piece as near the start as it fits, largest first. */
export function* construct(board: Board, line: LineSearch, random: () => number): Coroutine {
  const { grid, across } = board;
  board.clear(ENDLESS);
  const waiting = new Set(grid.choices.keys());

  const file = yield* singleFileOf(grid, random);
  let x = 0;
  for (const [k, edgePose] of file.entries()) {
    line.work = board.putWork;
    x = line.firstClear(
      edgePose.piece,
      edgePose.pose,
      edgePose.y,
      x + spacingOf(grid, file[k - 1], edgePose),
    );
    board.put(edgePose.piece, edgePose.pose, x, edgePose.y);
    waiting.delete(edgePose.piece);
    yield line.work;
  }

  const ranks = grid.areas.map((area) => area * (1 + orderNoise * random()));
  for (const piece of [...waiting].sort((a, b) => ranks[b]! - ranks[a]!)) {
    let best = { pose: 0, x: Infinity, y: 0 };
    for (const pose of grid.choices[piece]!) {
      line.work = board.putWork;
      const freeWidth = across.limit - across.poseHigh[pose]! + across.poseLow[pose]!;
      for (let lane = 0; lane <= lanes; lane++) {
        const y = (((freeWidth * lane) / lanes) | 0) - across.poseLow[pose]!;
        const x = line.firstClear(piece, pose, y, 0);
        if (x < best.x) best = { pose, x, y };
      }
      yield line.work;
    }
    board.put(piece, best.pose, best.x, best.y);
  }
  board.trim();
}
