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

const { minPieces } = LATTICE;
const { growth, maxEffort, roughEffort, roughKinds } = FILL;
const { smallShare } = HOLES;

/** The kinds that are laid as lattices. The beam lays the rest. */
type Recipe = readonly Block[];
const NO_LATTICES: Recipe = [];

/** Lays a whole problem from the free end onwards, again and again, with more effort each time. */
export class Filler {
  best: Layout = { placements: [], length: Infinity };
  private winner = NO_LATTICES;
  private turns = 0;

  constructor(
    private readonly raster: Raster,
    private readonly kinds: Kind[],
    private readonly random: () => number,
    private readonly offer: (layout: Layout) => void,
  ) {}

  /** The first turn tries every recipe. Later ones try the best, and the beam alone, which gains most from effort. */
  *takeTurn(): Coroutine {
    const effort = Math.min(maxEffort, growth ** this.turns++);
    if (effort === 1) return yield* this.tryRecipes();
    for (const recipe of new Set([this.winner, NO_LATTICES])) yield* this.follow(recipe, effort);
  }

  /** Lays every repeated kind as a lattice, then none, then those whose lattices are denser than the best layout. */
  private *tryRecipes(): Coroutine {
    const { raster, kinds, random } = this;
    if (raster.lots.length > roughKinds) yield* this.follow(NO_LATTICES, roughEffort);
    const blocks: Block[] = [];
    for (const lot of raster.lots) {
      if (lot.pieces.length >= minPieces) blocks.push(yield* Block.of(raster, lot, random));
    }
    if (blocks.length > 0) yield* this.follow(blocks, 1);
    yield* this.follow(NO_LATTICES, 1);
    const usual = sumBy(kinds, (kind) => kind.area) / (this.best.length * raster.problem.width);
    const dense: Block[] = [];
    for (const block of blocks) if ((yield* block.density()) > usual) dense.push(block);
    if (dense.length > 0 && dense.length < blocks.length) yield* this.follow(dense, 1);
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
    if (length >= this.best.length) return;
    this.winner = recipe;
    this.offer((this.best = { placements, length }));
  }

  /**
   * Small pieces come after all the large ones, because those that fit in a hole take no cloth. Lattices come last
   * in each group, so that they can run beside a long piece.
   */
  private stagesOf(recipe: Recipe): { lots: Lot[]; block?: Block }[] {
    const { lots, thickness, row, length, cell } = this.raster;
    const small = smallShare * thickness * row * length * cell;
    return partition(lots, ({ kind }) => kind.area > small || kind.length > length * cell).flatMap(
      (group) => {
        const own = recipe.filter(({ lot }) => group.includes(lot));
        const latticed = own.map((block) => ({ lots: [block.lot], block }));
        const others = { lots: group.filter((lot) => own.every((block) => block.lot !== lot)) };
        return [others, ...latticed];
      },
    );
  }
}
