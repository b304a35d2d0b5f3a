import { SCHEDULE } from '../config';
import type { Coroutine } from '../work';
import type { BeamSetup, Node } from './beamSetup';
import { Brancher } from './brancher';
import { indexBoxes, type BoxIndex } from './boxIndex';
import { BEAM } from './config';
import { Shortlist } from './shortlist';
import { packingOf, type PlacedBox, type Packing } from './strip';

/** The hot loops count work in tenths of a unit, because whole numbers are faster to add. */
const WORK_PER_TENTH = 0.1;
const PAUSE_TENTHS = 10 * SCHEDULE.beamPauseWork;

/** Makes the shortlisted moves, which gives the beam's next level. */
function* childrenOf(
  parents: readonly Node[],
  setup: BeamSetup,
  boxIndex: BoxIndex,
  shortlist: Shortlist,
): Coroutine<Node[]> {
  const { rules, beamWidth, costs } = setup;
  const { widths, heights, areas, kinds, toggles, wordOf, bitOf, shortFirst } = boxIndex;
  const chosen = shortlist.close();
  const children: Node[] = [];
  const seen = new Set<number>();
  let tenths = 20 + chosen.length;

  for (let i = 0; i < chosen.length && children.length < beamWidth; i++) {
    const number = chosen[i]!;
    const parent = parents[shortlist.parents[number]!]!;
    const move = shortlist.moves[number]!;
    const onRight = move < 0;
    const item = onRight ? ~move : move;
    // The sum of each box's area times its level tells skylines apart without reading them.
    const hash = (parent.hash + kinds[item]! + Math.imul(areas[item]!, parent.bottom)) | 0;
    const key = onRight ? ~hash : hash;
    tenths += 3;
    if (seen.has(key)) continue;
    seen.add(key);

    const offered = parent.offered.slice();
    const toggled = toggles[item]!;
    for (let k = 0; k < toggled.length; k++) offered[wordOf[toggled[k]!]!]! ^= bitOf[toggled[k]!]!;

    // If no other box fits between this one and the ceiling, that space is wasted along with it.
    const width = widths[item]!;
    const above = parent.room - heights[item]!;
    const unusable = above < heights[shortFirst[parent.shortest]!]! ? above : 0;
    const cost = shortlist.settledCosts[number]!;
    children.push({
      parent,
      move,
      skyline: rules.lay(parent.skyline, parent.at, width, heights[item]! + unusable, onRight),
      offered,
      spareArea: parent.spareArea - width * unusable,
      cost: unusable > 0 ? cost + ((width * unusable * costs.waste) | 0) : cost,
      hash,
      narrowest: parent.narrowest,
      shortest: parent.shortest,
      tallest: parent.tallest,
      at: 0,
      bottom: 0,
      room: 0,
    });
    tenths += 10;
    if (tenths > PAUSE_TENTHS) {
      yield tenths * WORK_PER_TENTH;
      tenths = 0;
    }
  }
  yield tenths * WORK_PER_TENTH;
  return children;
}

function trace(last: Node, { rules }: BeamSetup, { boxes, widths, heights }: BoxIndex): Packing {
  const laid: PlacedBox[] = [];
  for (let { parent, move } = last; parent; { parent, move } = parent) {
    const item = move < 0 ? ~move : move;
    const width = widths[item]!;
    const left = rules.leftOf(parent.skyline, parent.at, width, move < 0);
    laid.push({ box: boxes[item]!, left, bottom: parent.bottom, width, height: heights[item]! });
  }
  return packingOf(laid);
}

/**
 * Runs a beam search. It lays one box at each depth, and keeps only the cheapest partial packings. If they
 * all reach a dead end, it returns the best of the deepest, which holds only some of the boxes.
 */
export function* packByBeam(setup: BeamSetup): Coroutine<Packing> {
  const { valuedBoxes, widthTable, skyline, spareArea, beamWidth } = setup;
  const boxIndex = yield* indexBoxes(valuedBoxes, widthTable);
  // Some moves turn out to repeat each other, so a few spares are kept.
  const shortlist = new Shortlist(beamWidth + Math.floor(beamWidth * BEAM.spareMoves) + 1);
  const brancher = new Brancher(setup, boxIndex, shortlist);

  let nodes: Node[] = [
    {
      parent: undefined,
      move: 0,
      skyline,
      offered: boxIndex.offered,
      spareArea,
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
  for (; depth < valuedBoxes.length; depth++) {
    for (let i = 0; i < nodes.length; i++) {
      brancher.branch(nodes, i);
      if (brancher.tenths > PAUSE_TENTHS) yield brancher.takeTenths() * WORK_PER_TENTH;
    }
    const children = yield* childrenOf(nodes, setup, boxIndex, shortlist);
    if (children.length === 0) break;
    nodes = children;
  }
  yield brancher.takeTenths() * WORK_PER_TENTH;

  let best: Packing | undefined;
  for (const node of nodes.slice(0, depth === valuedBoxes.length ? BEAM.finalists : 1)) {
    const packing = trace(node, setup, boxIndex);
    if (!best || packing.height < best.height) best = packing;
    yield depth / 2;
  }
  return best!;
}
