import { boundsOf, TOLERANCE_MM, type Bounds, type Placement } from '../../geometry';
import { boxesOf } from '../bands';
import { SCHEDULE } from '../config';
import { fittingRotations, usableWidth } from '../fit';
import { flawsWithin } from '../flaws';
import type { Layout, Problem, Search } from '../types';
import { runOneStep, type Coroutine } from '../work';
import { ROUND_FLAWS } from './config';
import { leafOf, nodeAt, slicingOf, splitOf, withNode, type Leaf, type Slicing } from './slicing';

const { triesPerPiece, roundGrowth, packingShare, startTemperature, endTemperature } = ROUND_FLAWS;
const { earlinessWeight, swapChance, flipChance } = ROUND_FLAWS;

/** A piece may be wider than the cloth by the tolerance, and sums of widths carry their own error. */
const SLACK = 2 * TOLERANCE_MM;

/**
 * Lays boxes round flaws. It takes the slicing tree of a packing that ignores them, lets each box step past
 * the flaws in its way, and changes the tree by simulated annealing until little cloth is lost by that.
 */
export class RoundFlaws implements Search {
  best: Layout = { placements: [], length: Infinity };
  private bestTree: Slicing;
  private readonly annealing = this.improve();
  private readonly asDrawn: Bounds[];
  /** Enlarged by one gap as the boxes are, and in order across the roll. */
  private readonly flaws: Bounds[];
  private readonly gap: number;
  private readonly room: number;
  /** The sum of the far ends of the boxes last laid. */
  private ends = 0;

  constructor(
    private readonly problem: Problem,
    /** A search with straight cuts that ignores the flaws. */
    private readonly packing: Search,
    private readonly random: () => number,
  ) {
    const gap = (this.gap = problem.gap ?? 0);
    this.room = usableWidth(problem) + gap;
    this.asDrawn = problem.pieces.map(({ outline }) => boundsOf(outline));
    this.flaws = flawsWithin(problem, Infinity)
      .map((flaw) => ({ ...flaw, maxX: flaw.maxX + gap, maxY: flaw.maxY + gap }))
      .sort((a, b) => a.minY - b.minY);
    this.bestTree = this.packedTree();
    this.costOf(this.bestTree);
  }

  get finished(): boolean {
    return this.packing.finished && this.best.length <= this.packing.best.length + SLACK;
  }

  step(): void {
    if (!this.finished) runOneStep(this.annealing);
  }

  /** Rounds grow longer, and start by turns from the best tree and from the latest packing. */
  private *improve(): Coroutine {
    const { packing, random } = this;
    const count = this.asDrawn.length;
    const costWork = count * (1.5 + this.flaws.length / 8);
    for (let round = 0; ; round++) {
      const tries = triesPerPiece * count * roundGrowth ** round;
      let tree = round % 2 === 0 ? this.bestTree : this.packedTree();
      let cost = this.costOf(tree);
      let temperature = (startTemperature * packing.best.length) / count;
      const cooling = (endTemperature / startTemperature) ** (1 / tries);
      let packingOwed = 0;
      yield 20 * count;
      for (let left = tries; left > 0; left--, temperature *= cooling) {
        const changed = this.changed(tree);
        let work = 8;
        if (changed.width <= this.room + SLACK) {
          const changedCost = this.costOf(changed);
          work += costWork;
          if (changedCost - cost < -temperature * Math.log(random())) [tree, cost] = [changed, changedCost];
        }
        yield work;
        packingOwed += packingShare * work;
        if (packingOwed < SCHEDULE.stepWork || packing.finished) continue;
        packing.step();
        packingOwed -= SCHEDULE.stepWork;
        yield SCHEDULE.stepWork;
      }
    }
  }

  private packedTree(): Slicing {
    const { best } = this.packing;
    const leaves = best.placements.map(({ rotation }, k) => leafOf(k, this.asDrawn[k]!, rotation, this.gap));
    return slicingOf(boxesOf(this.problem, best), leaves, this.gap);
  }

  /** Flips a node where it is, swaps it with another, or moves it next to another. */
  private changed(tree: Slicing): Slicing {
    const { random, problem } = this;
    const index = (random() * tree.nodes) | 0;
    const node = nodeAt(tree, index);
    const choice = random();
    if (index === 0 || choice < flipChance) {
      if (node.first) return withNode(tree, index, this.joined(node.first, node.second, node.beside))!;
      const rotations = fittingRotations(problem, problem.pieces[node.piece]!);
      const rotation = rotations[(random() * rotations.length) | 0]!;
      return withNode(tree, index, leafOf(node.piece, this.asDrawn[node.piece]!, rotation, this.gap))!;
    }
    const later = index + node.nodes;
    if (choice < flipChance + swapChance && later < tree.nodes) {
      const other = later + ((random() * (tree.nodes - later)) | 0);
      return withNode(withNode(tree, other, node)!, index, nodeAt(tree, other))!;
    }
    const rest = withNode(tree, index, null)!;
    const target = (random() * rest.nodes) | 0;
    return withNode(rest, target, this.joined(node, nodeAt(rest, target), random() < 0.5))!;
  }

  private joined(a: Slicing, b: Slicing, beside: boolean): Slicing {
    const spareToFirst = this.random() < 0.5;
    return this.random() < 0.5 ? splitOf(a, b, beside, spareToFirst) : splitOf(b, a, beside, spareToFirst);
  }

  /** Keeps the tree if it is the shortest so far. Most changes leave the length alone, so early boxes count too. */
  private costOf(tree: Slicing): number {
    const margin = this.problem.margin ?? 0;
    this.ends = 0;
    const length = this.lay(tree, 0, margin, this.room, null) - this.gap;
    const cost = length + (earlinessWeight * this.ends) / this.asDrawn.length;
    if (length < this.best.length - SLACK) {
      const placements = new Array<Placement>(this.asDrawn.length);
      this.lay(tree, 0, margin, this.room, placements);
      this.best = { placements, length };
      this.bestTree = tree;
    }
    return cost;
  }

  /** Lays a tree from `start` onwards, in the lane that is `room` wide from `near`. Returns where it ends. */
  private lay(tree: Slicing, start: number, near: number, room: number, out: Placement[] | null): number {
    if (!tree.first) return this.layBox(tree, start, near, room, out);
    const { first, second } = tree;
    if (!tree.beside) return this.lay(second, this.lay(first, start, near, room, out), near, room, out);
    const taken = tree.spareToFirst && room > tree.width ? room - second.width : first.width;
    const firstEnd = this.lay(first, start, near, taken, out);
    const secondEnd = this.lay(second, start, near + taken, room - taken, out);
    return firstEnd > secondEnd ? firstEnd : secondEnd;
  }

  /** The box passes beside the flaws if its lane has room, and otherwise starts after the first to end. */
  private layBox(leaf: Leaf, x: number, near: number, room: number, out: Placement[] | null): number {
    const { flaws } = this;
    const { length, width } = leaf;
    for (;;) {
      let y = near;
      let firstEnd = Infinity;
      for (let k = 0; k < flaws.length; k++) {
        const flaw = flaws[k]!;
        if (flaw.maxX <= x + SLACK || flaw.minX >= x + length - SLACK) continue;
        if (flaw.maxY <= y + SLACK || flaw.minY >= y + width - SLACK) continue;
        y = flaw.maxY;
        if (flaw.maxX < firstEnd) firstEnd = flaw.maxX;
      }
      if (y === near || y + width <= near + room + SLACK) {
        if (out)
          out[leaf.piece] = { rotation: leaf.rotation, x: x - leaf.bounds.minX, y: y - leaf.bounds.minY };
        this.ends += x + length;
        return x + length;
      }
      x = firstEnd;
    }
  }
}
