import { sumBy } from 'es-toolkit/math';

import { placeBounds, type Placement } from '../../geometry';
import { FILL, LATTICE } from '../config';
import type { Kind } from '../shapes/kinds';
import type { Layout, Problem } from '../types';
import type { Coroutine } from '../work';
import { fill, type Draft } from './beam';
import { Block } from './blocks';
import { emptyFront } from './front';
import { rasterOf, type Raster } from './raster';

const { minPieces, minCourses } = LATTICE;
const { growth, maxWidth } = FILL;

/** Which kinds are laid as lattices, and whether they come before the other pieces or after. */
interface Recipe {
  blocks: Block[];
  blocksFirst: boolean;
}

/** Lays a whole problem from the free end onwards, again and again, with more effort each time. */
export class Filler {
  best!: Layout;
  private winner: Recipe | undefined;
  private turns = 0;

  private constructor(
    private readonly raster: Raster,
    private readonly kinds: Kind[],
    private readonly blocks: Block[],
    private readonly random: () => number,
    private readonly offer: (layout: Layout) => void,
  ) {}

  static *of(
    problem: Problem,
    kinds: Kind[],
    random: () => number,
    offer: (layout: Layout) => void,
  ): Coroutine<Filler> {
    const raster = yield* rasterOf(problem, kinds);
    const blocks: Block[] = [];
    for (const lot of raster.lots) {
      const { kind, pieces } = lot;
      const courses = (pieces.length * kind.area) / (kind.length * problem.width);
      if (pieces.length >= minPieces && (courses >= minCourses || raster.lots.length === 1))
        blocks.push(yield* Block.of(raster, lot, random));
    }
    return new Filler(raster, kinds, blocks, random, offer);
  }

  /** The first turn tries every recipe. Each later one tries the best so far, and one other. */
  *takeTurn(): Coroutine {
    const { blocks, winner } = this;
    const effort = Math.min(maxWidth, growth ** this.turns++);
    const tried = new Set<string>();
    const follow = (recipe: Recipe) => {
      const mixed = recipe.blocks.length > 0 && recipe.blocks.length < this.raster.lots.length;
      const key = `${recipe.blocks.length} ${mixed && recipe.blocksFirst}`;
      if (tried.has(key) || (winner && tried.size === 2)) return [];
      tried.add(key);
      return this.follow(recipe, effort);
    };
    yield* follow(winner ?? { blocks, blocksFirst: true });
    if (!winner) yield* follow({ blocks, blocksFirst: false });
    yield* follow({ blocks: [], blocksFirst: true });
    const dense = yield* this.denseBlocks(effort);
    const blocksFirst = this.turns % 2 === 1;
    yield* follow({ blocks: dense, blocksFirst });
    yield* follow({ blocks: dense, blocksFirst: !blocksFirst });
  }

  private *follow(recipe: Recipe, effort: number): Coroutine {
    const { raster, kinds, random } = this;
    const inBlocks = new Set(recipe.blocks.map(({ lot }) => lot));
    const others = raster.lots.filter((lot) => !inBlocks.has(lot));
    const fillAfter = (start: Draft) => fill(raster, others, start, Math.round(effort), random);
    let draft: Draft = { front: emptyFront(raster), laid: undefined, end: 0 };
    yield (raster.lots.length + raster.rows) / 8;
    if (!recipe.blocksFirst) draft = yield* fillAfter(draft);
    for (const block of recipe.blocks) draft = yield* block.after(draft, effort);
    if (recipe.blocksFirst) draft = yield* fillAfter(draft);

    const placements = new Array<Placement>(kinds.length);
    let length = 0;
    for (let { laid } = draft; laid; laid = laid.previous) {
      placements[laid.piece] = laid.placement;
      length = Math.max(length, placeBounds(kinds[laid.piece]!.bounds, laid.placement).maxX);
      yield 4;
    }
    if (this.winner && this.best.length <= length) return;
    this.winner = recipe;
    this.offer((this.best = { placements, length }));
  }

  /** The blocks whose lattices are denser than the best layout. */
  private *denseBlocks(effort: number): Coroutine<Block[]> {
    const usual = sumBy(this.kinds, (kind) => kind.area) / (this.best.length * this.raster.problem.width);
    const dense: Block[] = [];
    for (const block of this.blocks) if ((yield* block.density(effort)) > usual) dense.push(block);
    return dense;
  }
}
