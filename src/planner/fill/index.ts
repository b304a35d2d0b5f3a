import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { placeBounds, type Placement } from '../../geometry';
import { FILL, HOLES, LATTICE } from '../config';
import type { Kind } from '../shapes/kinds';
import type { Layout } from '../types';
import type { Coroutine } from '../work';
import { fill, type Draft } from './beam';
import { Block } from './blocks';
import { emptyFront } from './front';
import { Holes } from './holes';
import { placementAt, type Lot, type Raster } from './raster';

const { minPieces, minCourses } = LATTICE;
const { growth, maxEffort, roughEffort, contenders, contendWithin } = FILL;
const { smallShare } = HOLES;

/** Which kinds are laid as lattices, and whether they come before the other pieces or after. */
interface Recipe {
  blocks: Block[];
  blocksFirst: boolean;
  /** The shortest layout that it has given. */
  length: number;
}

/** Lays a whole problem from the free end onwards, again and again, with more effort each time. */
export class Filler {
  best: Layout = { placements: [], length: Infinity };
  private readonly recipes: Recipe[] = [];
  private turns = 0;

  constructor(
    private readonly raster: Raster,
    private readonly kinds: Kind[],
    private readonly random: () => number,
    private readonly offer: (layout: Layout) => void,
  ) {}

  /** The first turn tries every recipe. Each later one tries those that came near the best. */
  *takeTurn(): Coroutine {
    const effort = Math.min(maxEffort, growth ** this.turns++);
    if (effort === 1) return yield* this.tryRecipes();
    const leading = this.recipes.sort((a, b) => a.length - b.length).slice(0, contenders);
    const near = leading[0]!.length * (1 + contendWithin);
    for (const recipe of leading) if (recipe.length <= near) yield* this.follow(recipe, effort);
  }

  private *tryRecipes(): Coroutine {
    const { raster, kinds, random } = this;
    const { width } = raster.problem;
    yield* this.follow({ blocks: [], blocksFirst: true, length: Infinity }, roughEffort);
    const blocks: Block[] = [];
    for (const lot of raster.lots) {
      const { kind, pieces } = lot;
      const courses = (pieces.length * kind.area) / (kind.length * width);
      if (pieces.length >= minPieces && (courses >= minCourses || raster.lots.length === 1))
        blocks.push(yield* Block.of(raster, lot, random));
    }
    yield* this.tryWith(blocks);
    yield* this.tryWith([]);
    const usual = sumBy(kinds, (kind) => kind.area) / (this.best.length * width);
    const dense: Block[] = [];
    for (const block of blocks) if ((yield* block.density()) > usual) dense.push(block);
    yield* this.tryWith(dense);
  }

  private *tryWith(blocks: Block[]): Coroutine {
    if (this.recipes.some((recipe) => recipe.blocks.length === blocks.length)) return;
    const mixed = blocks.length > 0 && blocks.length < this.raster.lots.length;
    for (const blocksFirst of mixed ? [true, false] : [true]) {
      const recipe = { blocks, blocksFirst, length: Infinity };
      this.recipes.push(recipe);
      yield* this.follow(recipe, 1);
    }
  }

  private *follow(recipe: Recipe, effort: number): Coroutine {
    const { raster, kinds, random } = this;
    const holes = new Holes(raster);
    let draft: Draft = { front: emptyFront(raster), laid: undefined, end: 0 };
    yield (raster.lots.length + raster.rows) / 4;
    for (const { lots, block } of this.stagesOf(recipe)) {
      const { draft: tucked, rest } = yield* holes.tuck(draft, lots);
      if (!rest[0]) draft = tucked;
      else if (block) draft = yield* block.after(tucked, rest[0].pieces, effort);
      else draft = yield* fill(raster, rest, tucked, effort, random);
    }

    const placements = new Array<Placement>(kinds.length);
    let length = 0;
    for (let { laid } = draft; laid; laid = laid.previous) {
      const placement = (placements[laid.piece] = placementAt(raster, laid.profile, laid.x, laid.y));
      length = Math.max(length, placeBounds(kinds[laid.piece]!.bounds, placement).maxX);
      yield 4;
    }
    recipe.length = Math.min(recipe.length, length);
    if (length < this.best.length) this.offer((this.best = { placements, length }));
  }

  /** Small pieces come after all the large ones, because those that fit in a hole take no cloth. */
  private stagesOf({ blocks, blocksFirst }: Recipe): { lots: Lot[]; block?: Block }[] {
    const { lots, thickness, row, length, cell } = this.raster;
    const small = smallShare * thickness * row * length * cell;
    return partition(lots, ({ kind }) => kind.area > small || kind.length > length * cell).flatMap((group) => {
      const own = blocks.filter(({ lot }) => group.includes(lot));
      const latticed = own.map((block) => ({ lots: [block.lot], block }));
      const others = { lots: group.filter((lot) => own.every((block) => block.lot !== lot)) };
      return blocksFirst ? [...latticed, others] : [others, ...latticed];
    });
  }
}
