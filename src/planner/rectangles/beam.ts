import type { Task } from '../work';
import type { Attempt, Node } from './attempt';
import { Brancher } from './brancher';
import { catalogueOf, type Catalogue } from './catalogue';
import { Shortlist } from './shortlist';
import { packingOf, type Laid, type Packing } from './strip';

/** The hot loops count effort in whole tenths of a `Task`'s unit of work, and pause after this much. */
const STRIDE = 2000;
const WORK_PER_EFFORT = 0.1;

/** How many of the finished layouts are measured to find the lowest. */
const FINALISTS = 8;

/** Makes the shortlisted moves, which gives the beam's next level. */
function* childrenOf(
  parents: readonly Node[],
  attempt: Attempt,
  catalogue: Catalogue,
  shortlist: Shortlist,
): Task<Node[]> {
  const { cloth, breadth, costs } = attempt;
  const { widths, heights, areas, kinds, toggles, wordOf, bitOf, shortFirst } = catalogue;
  const chosen = shortlist.close();
  const children: Node[] = [];
  const seen = new Set<number>();
  let effort = 20 + chosen.length;

  for (let i = 0; i < chosen.length && children.length < breadth; i++) {
    const number = chosen[i]!;
    const parent = parents[shortlist.parents[number]!]!;
    const move = shortlist.moves[number]!;
    const onRight = move < 0;
    const item = onRight ? ~move : move;
    // The boxes' moment about the floor tells outlines apart without reading them.
    const hash = (parent.hash + kinds[item]! + Math.imul(areas[item]!, parent.bottom)) | 0;
    const key = onRight ? ~hash : hash;
    effort += 3;
    if (seen.has(key)) continue;
    seen.add(key);

    const offered = parent.offered.slice();
    const toggled = toggles[item]!;
    for (let k = 0; k < toggled.length; k++) offered[wordOf[toggled[k]!]!]! ^= bitOf[toggled[k]!]!;

    // Room above the box that no other can use goes with it.
    const width = widths[item]!;
    const above = parent.room - heights[item]!;
    const dead = above < heights[shortFirst[parent.shortest]!]! ? above : 0;
    const cost = shortlist.lastingCosts[number]!;
    children.push({
      parent,
      move,
      free: cloth.lay(parent.free, parent.at, width, heights[item]! + dead, onRight),
      offered,
      slack: parent.slack - width * dead,
      cost: dead > 0 ? cost + ((width * dead * costs.waste) | 0) : cost,
      hash,
      narrowest: parent.narrowest,
      shortest: parent.shortest,
      tallest: parent.tallest,
      at: 0,
      bottom: 0,
      room: 0,
    });
    effort += 10;
    if (effort > STRIDE) {
      yield effort * WORK_PER_EFFORT;
      effort = 0;
    }
  }
  yield effort * WORK_PER_EFFORT;
  return children;
}

function trace(last: Node, { cloth }: Attempt, { boxes, widths, heights }: Catalogue): Packing {
  const laid: Laid[] = [];
  for (let { parent, move } = last; parent; { parent, move } = parent) {
    const item = move < 0 ? ~move : move;
    const width = widths[item]!;
    const left = cloth.leftOf(parent.free, parent.at, width, move < 0);
    laid.push({ box: boxes[item]!, left, bottom: parent.bottom, width, height: heights[item]! });
  }
  return packingOf(laid);
}

/**
 * Lays one box after another, carrying forward only the cheapest part-built layouts. If they all come to a
 * dead end, the answer is the best of those that got furthest, and so holds fewer boxes than were wanted.
 */
export function* packByBeam(attempt: Attempt): Task<Packing> {
  const { wanted, grid, free, slack, breadth } = attempt;
  const catalogue = yield* catalogueOf(wanted, grid);
  // Some moves turn out to repeat each other, so a few spares are kept.
  const shortlist = new Shortlist(breadth + (breadth >> 2) + 1);
  const brancher = new Brancher(attempt, catalogue, shortlist);

  let nodes: Node[] = [
    {
      parent: undefined,
      move: 0,
      free,
      offered: catalogue.offered,
      slack,
      cost: 0,
      hash: 0,
      narrowest: 0,
      shortest: 0,
      tallest: 0,
      at: 0,
      bottom: 0,
      room: 0,
    },
  ];
  let depth = 0;
  for (; depth < wanted.length; depth++) {
    for (let i = 0; i < nodes.length; i++) {
      brancher.branch(nodes, i);
      if (brancher.effort > STRIDE) yield brancher.takeEffort() * WORK_PER_EFFORT;
    }
    const children = yield* childrenOf(nodes, attempt, catalogue, shortlist);
    if (children.length === 0) break;
    nodes = children;
  }
  yield brancher.takeEffort() * WORK_PER_EFFORT;

  let best: Packing | undefined;
  for (const node of nodes.slice(0, depth === wanted.length ? FINALISTS : 1)) {
    const packing = trace(node, attempt, catalogue);
    if (!best || packing.height < best.height) best = packing;
    yield depth / 2;
  }
  return best!;
}
