import {
  boundsOf,
  distance,
  LAYOUT_TOLERANCE_MM,
  placeOutline,
  TOLERANCE_MM,
  type Outline,
} from '../../geometry';
import { layoutFault } from '../check';
import { NO_FIT } from '../config';
import { straightCutsOf, type StraightCut } from '../cuts';
import { tooWide } from '../fit';
import { cornersOf, flawsWithin } from '../flaws';
import type { Layout, Piece, Problem } from '../types';
import { runToEnd } from '../work';
import { Board, ENDLESS } from './board';
import { compact } from './compact';
import { gridOf, layoutOf } from './grid';
import { kindsOf } from './kinds';
import { LineSearch } from './lineSearch';
import { TableSpace } from './noFit';
import { Penalties } from './penalties';

const asBox = (piece: Piece): Piece => ({ ...piece, outline: cornersOf(boundsOf(piece.outline)) });

/** Layouts of a problem's one piece among fixed outlines, from `start` onwards. Those that end first come first. */
function* placesAmong(problem: Problem, outlines: Outline[], start: number): Generator<Layout> {
  const { width, gap = 0 } = problem;
  // A wall right across the cloth stops the piece from sliding back past the start.
  const wall = cornersOf({ minX: start - gap - 1, minY: -gap, maxX: start - gap, maxY: width + gap });
  const fixed = [wall, ...outlines.filter((outline) => boundsOf(outline).maxX + gap > start)];
  const kinds = runToEnd(kindsOf(problem));
  const grid = runToEnd(
    gridOf(problem, kinds, fixed, NO_FIT.layAgainEntries, [new TableSpace(), new TableSpace()]),
  );
  const board = new Board(grid);
  const line = new LineSearch(board, new Penalties(board));
  const { along, across } = board;
  board.clear(ENDLESS);

  const places: { pose: number; x: number; y: number; end: number }[] = [];
  for (const pose of grid.choices[0]!) {
    const first = Math.ceil((start - TOLERANCE_MM) / along.cell) - along.poseLow[pose]!;
    for (let y = -across.poseLow[pose]!, last = NaN; y + across.poseHigh[pose]! <= across.limit; y++) {
      const x = line.firstClear(0, pose, y, first);
      if (x !== last) places.push({ pose, x, y, end: x + along.poseHigh[pose]! });
      last = x;
    }
  }
  for (const { pose, x, y } of places.sort((a, b) => a.end - b.end)) {
    board.show(0, pose, x, y);
    const arrangement = board.snapshot();
    yield layoutOf(grid, arrangement, runToEnd(compact(grid, arrangement)));
  }
}

const isSame = (a: StraightCut, b: StraightCut) =>
  distance(a.from, b.from) + distance(a.to, b.to) < 4 * LAYOUT_TOLERANCE_MM;

function withOneMore(problem: Problem, layout: Layout, piece: Piece, start: number): Layout {
  const { straightCuts, gap = 0 } = problem;
  const asLaid = (one: Piece) => (straightCuts ? asBox(one) : one);
  const fixed = [
    ...problem.pieces.map((one, k) => placeOutline(asLaid(one).outline, layout.placements[k]!)),
    ...flawsWithin(problem, Infinity).map(cornersOf),
  ];
  const whole = { ...problem, pieces: [...problem.pieces, piece] };
  // The layout's own cuts may have been made already, so a piece in a hole must leave each of them as it is.
  const earlier = (straightCuts && straightCutsOf(problem, layout)) || [];
  const beyond = Math.max(start, layout.length + gap);
  // A hole may be out of reach of straight cuts, but the cloth beyond the layout never is.
  for (const from of [start, beyond]) {
    for (const { placements, length } of placesAmong({ ...problem, pieces: [asLaid(piece)] }, fixed, from)) {
      const longer = {
        placements: [...layout.placements, ...placements],
        length: length > layout.length + TOLERANCE_MM ? length : layout.length,
      };
      if (!straightCuts) return longer;
      const cuts = straightCutsOf(whole, longer);
      if (cuts && (from === beyond || earlier.every((made) => cuts.some((cut) => isSame(cut, made)))))
        return longer;
    }
  }
  throw new Error('Straight cuts cannot part the pieces that are already laid.');
}

/**
 * Adds `extra` pieces to a problem's layout, in which nothing moves. Each in turn goes where it ends soonest, no
 * nearer the free end than `start`. Their placements follow the layout's own. Throws if one is `tooWide`.
 */
export function layAmong(problem: Problem, layout: Layout, extra: readonly Piece[], start = 0): Layout {
  const [wide] = tooWide({ ...problem, pieces: extra });
  if (wide !== undefined) throw new RangeError(`Piece ${wide} is wider than the cloth.`);
  const withExtra = (count: number) => ({
    ...problem,
    pieces: [...problem.pieces, ...extra.slice(0, count)],
  });
  const longer = extra.reduce((laid, piece, k) => withOneMore(withExtra(k), laid, piece, start), layout);
  // A piece that is already laid may lie on a flaw that was found since, which is often why it is laid again.
  const fault =
    layoutFault({ ...withExtra(extra.length), flaws: [] }, longer) ??
    layoutFault({ ...problem, pieces: extra }, layoutOfLast(extra, longer));
  if (fault) throw new Error(`The layout is invalid: ${fault}.`);
  return longer;
}

function layoutOfLast(pieces: readonly Piece[], layout: Layout): Layout {
  const placements = layout.placements.slice(layout.placements.length - pieces.length);
  const ends = pieces.map(({ outline }, k) => boundsOf(placeOutline(outline, placements[k]!)).maxX);
  return { placements, length: Math.max(0, ...ends) };
}
