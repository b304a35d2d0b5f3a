import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { toMm } from '../../domain/lengths';
import { areaWithin, fillWith, freeClothOf, placeIn, placementOfBox } from '../../domain/plans/boxes';
import type { Box, FreeCloth, PlacedBox } from '../../domain/plans/boxes';
import {
  BoxSearch,
  CUTS,
  IN_ROWS,
  inSteps,
  STEP_WORK,
  takesLess,
  type Fills,
} from '../../domain/plans/boxSearch';
import type { PlanCloth, PlanOptions, PlanPanel } from '../../domain/plans/options';
import type { PlanRoll } from '../../domain/plans/room';
import { freeClothOn } from '../../domain/plans/split';
import { placeBounds, TOLERANCE_MM, type Placement } from '../../geometry';
import type { Steps } from '../../longWork';
import { seededRandom } from '../../planner/random';
import { RollSearch } from './rollSearch';

/** Each way of searching gets a multiple of this many steps before the next has its turn. */
const TURN = 60;
/** How much of a cloth the first try at nesting sets out to cover. */
const FIRST_DENSITY = { rectangles: 0.97, shapes: 0.85 };
/** The planner's steps for each panel in that try. */
const FIRST_EFFORT = { rectangles: 0.3, shapes: 3 };
/** On a cloth that holds no more pieces than this, it matters more which they are than how they are nested. */
const FEW = 8;

/** Some of the panels, on one roll or on new cloth like it. */
export interface Share<Panel extends PlanPanel, Roll> {
  roll: Roll;
  isNew: boolean;
  search: RollSearch<Panel>;
}

interface Source<Roll> {
  roll: Roll;
  isNew: boolean;
  cloth: PlanCloth;
  free: FreeCloth;
  /** The area of panels that nesting will next try to lay on it. */
  aim: number;
}

/** A box and where its piece lies. `end` includes the gap, as the boxes' own figures do. */
interface Laid<Panel> {
  box: Box<Panel>;
  placement: Placement;
  end: number;
}

const asLaid = <Panel extends PlanPanel>(placed: PlacedBox<Panel>): Laid<Panel> => ({
  box: placed.box,
  placement: placementOfBox(placed),
  end: placed.maxX,
});
const areaOfAll = (laid: readonly { box: Box }[]) => sumBy(laid, ({ box }) => box.area);
const furthest = (laid: readonly { end: number }[]) => laid.reduce((most, { end }) => Math.max(most, end), 0);

/**
 * The search over one set of rolls, which are used in their order, with new cloth last. Four ways of searching take
 * turns: moving boxes between the rolls, nesting each roll fuller, squeezing the last panels onto another roll, and
 * shortening the best layouts as they stand.
 */
export class SetSearch<Panel extends PlanPanel, Roll extends PlanRoll> {
  /** For each source, its panels and their layout. */
  private best: (RollSearch<Panel> | undefined)[] = [];
  private readonly sources: Source<Roll>[];
  private readonly boxSearch: BoxSearch<Panel>;
  private readonly boxes: Map<Panel, Box<Panel>>;
  private readonly random = seededRandom(1);
  private readonly shaped: boolean;
  private readonly nesting = this.nest();
  private squeezing = this.squeeze();
  private mustStart = true;
  private offered: Fills<Panel> = [];
  private readonly settled = new WeakMap<object, RollSearch<Panel>>();

  constructor(
    boxes: readonly Box<Panel>[],
    rolls: readonly Roll[],
    like: Roll,
    private readonly options: PlanOptions,
  ) {
    this.boxes = new Map(boxes.map((box) => [box.panel, box]));
    this.shaped = !options.straightCuts && boxes.some(({ panel }) => panel.shape);
    const unflawed = { width: like.width, oneWay: like.oneWay };
    const ample = sumBy(boxes, ({ length, width }) => length + width);
    const density = FIRST_DENSITY[this.shaped ? 'shapes' : 'rectangles'];
    this.sources = [
      ...rolls.map((roll) => ({ roll, isNew: false, cloth: roll, free: freeClothOn(roll, options) })),
      { roll: like, isNew: true, cloth: unflawed, free: freeClothOf(unflawed, ample, options) },
    ].map((source) => ({ ...source, aim: density * areaWithin(source.free) }));
    const cloths = this.sources.map(({ free }) => free);
    this.boxSearch = new BoxSearch(boxes, cloths, this.random);
  }

  get shares(): Share<Panel, Roll>[] {
    return this.sources.flatMap(({ roll, isNew }, at) => {
      const search = this.best[at];
      return search ? { roll, isNew, search } : [];
    });
  }

  get fits(): boolean {
    return !this.best.at(-1);
  }

  *start(): Steps {
    while (this.mustStart) {
      this.mustStart = false;
      yield* inSteps(this.boxSearch.start());
      yield* this.offerBoxes();
    }
    if (!this.best.length) throw new Error('The first layout runs past the end of a roll.');
  }

  *turn(): Steps {
    yield* this.start();
    // Boxes waste too much round shapes to be worth more than a short turn.
    yield* inSteps(this.moveBoxes(this.shaped ? TURN / 6 : TURN));
    yield* this.offerBoxes();
    for (let step = 0; step < 3 * TURN; step++) yield this.nesting.next().value;
    for (let step = 0; step < 2 * TURN; step++) {
      const { done, value } = this.squeezing.next();
      yield value;
      if (!done) continue;
      this.squeezing = this.squeeze();
      break;
    }
    // The last layout is the one that decides how much is ordered, or taken from the longest roll.
    const open = this.shares.map(({ search }) => search).filter(({ finished }) => !finished);
    for (let step = 0; step < TURN / 2 && open.length; step++)
      yield open[step % 2 ? Math.floor(this.random() * open.length) : open.length - 1]?.step();
  }

  private *moveBoxes(steps: number) {
    for (let work = 0; work < steps * STEP_WORK;)
      for (const done of this.boxSearch.step()) {
        work += done;
        yield done;
      }
  }

  private *offerBoxes(): Steps {
    const fills = this.boxSearch.best;
    if (fills === this.offered) return;
    this.offered = fills;
    const searches = [];
    for (const [at, source] of this.sources.entries()) {
      const placed = fills[at] ?? [];
      const search = this.settled.get(placed) ?? (yield* this.searchFrom(source, placed.map(asLaid)));
      if (search) this.settled.set(placed, search);
      searches.push(search);
    }
    this.offer(searches);
  }

  /** The planner's search of these pieces, which checks their layout and then tries to beat it. */
  private *searchFrom({ cloth }: Source<Roll>, laid: readonly Laid<Panel>[]) {
    if (!laid.length) return undefined;
    const { options } = this;
    const placements = laid.map(({ placement }) => placement);
    const order = { panels: laid.map(({ box }) => box.panel), cloth, options };
    return yield* RollSearch.start(order, { placements, length: furthest(laid) - toMm(options.gap) });
  }

  /** Keeps these layouts if they take less. */
  private offer(searches: (RollSearch<Panel> | undefined)[]) {
    const lengths = (some: typeof searches) => some.map((search) => search?.length ?? 0);
    const over = this.sources.filter(
      ({ roll, isNew }, at) => !isNew && (searches[at]?.length ?? 0) > roll.room,
    );
    // An exact fit in inches can be too long once it is rounded up, so that roll ends at its last whole millimetre.
    for (const { roll, free } of over) {
      const end = Math.floor(toMm(roll.room)) + toMm(this.options.gap);
      this.mustStart ||= end < free.maxX;
      free.maxX = end;
    }
    if (!over.length && (!this.best.length || takesLess(lengths(searches), lengths(this.best))))
      this.best = searches;
  }

  private laidBy(search: RollSearch<Panel> | undefined): Laid<Panel>[] {
    return (search?.laid ?? []).flatMap(({ panel, placement }) => {
      const box = this.boxes.get(panel);
      return box
        ? { box, placement, end: placeBounds(box.bounds, placement).maxX + toMm(this.options.gap) }
        : [];
    });
  }

  /** Tries to do without the last cloth in use, by laying its panels with those of the roll that has most to spare. */
  private *squeeze(): Steps {
    for (let steps = 2 * TURN; ;) {
      yield;
      const searches = [...this.best];
      const last = searches.findLastIndex(Boolean);
      const extra = this.laidBy(searches[last]);
      const needed = areaOfAll(extra);
      const hosts = this.sources.slice(0, last).flatMap((source, at) => {
        const laid = this.laidBy(searches[at]);
        const spare = areaWithin(source.free) - areaOfAll(laid) - needed;
        const mayHold = spare > 0 && extra.every(({ box }) => placeIn(box, source.free, source.free.flaws));
        return mayHold ? { source, at, laid, spare } : [];
      });
      const host = maxBy(hosts, ({ spare }) => spare * (1 + this.random()));
      if (!host) return;
      const { roll, cloth } = host.source;
      const search = yield* RollSearch.start({
        panels: [...host.laid, ...extra].map(({ box }) => box.panel),
        cloth,
        options: this.options,
      });
      for (let step = 0; step < steps && !search.finished && search.length > roll.room; step++)
        yield search.step();
      [searches[host.at], searches[last]] = [search, undefined];
      if (search.length <= roll.room) this.offer(searches);
      else steps *= 1.5;
    }
  }

  /** Goes through the rolls in order, again and again, with more steps for each panel every time. */
  private *nest(): Steps {
    for (let effort = FIRST_EFFORT[this.shaped ? 'shapes' : 'rectangles']; ; effort *= 1.5) {
      let left = this.boxSearch.inOrder([...this.boxes.values()], 'area', 1, true);
      const searches = [];
      for (const [at, source] of this.sources.entries()) {
        const search = left.length ? yield* this.fill(source, left, this.best[at], effort) : undefined;
        const taken = new Set(search?.order.panels);
        left = left.filter(({ panel }) => !taken.has(panel));
        searches.push(search);
        yield;
      }
      if (!left.length) this.offer(searches);
    }
  }

  /** The fullest of these on one roll: what it has so far, a nest of as many panels as it aims at, and some boxes. */
  private *fill(
    source: Source<Roll>,
    left: Box<Panel>[],
    known: RollSearch<Panel> | undefined,
    effort: number,
  ) {
    const { free, cloth } = source;
    const { options } = this;
    const waiting = new Set(left);
    const kept = this.laidBy(known).filter(({ box }) => waiting.has(box));
    const isWhole = kept.length === known?.order.panels.length;
    if (isWhole && kept.length === left.length) return known;

    let area = 0;
    const chosen = left.filter((box) => {
      const isChosen = area + box.area <= source.aim && !!placeIn(box, free, free.flaws);
      if (isChosen) area += box.area;
      return isChosen;
    });
    let laid = kept;
    if (area > areaOfAll(kept) || chosen.length === left.length) {
      const search = yield* RollSearch.start({ panels: chosen.map(({ panel }) => panel), cloth, options });
      const reach = () => search.best.length + toMm(options.gap);
      const fits = () => reach() <= free.maxX + TOLERANCE_MM;
      const isLast = chosen.length === left.length;
      for (let step = 0; step < effort * chosen.length && !search.finished && (isLast || !fits()); step++)
        yield search.step();
      if (isLast && fits()) return search;
      const within = this.laidBy(search).filter(({ end }) => end <= free.maxX + TOLERANCE_MM);
      if (areaOfAll(within) > areaOfAll(kept)) laid = within;
      source.aim = (area * free.maxX) / reach();
    }
    source.aim = Math.min(
      areaWithin(free),
      Math.max(source.aim, areaOfAll(laid) * (1.01 + 0.1 * this.random() ** 3)),
    );

    for (const cut of laid.length > FEW ? [] : CUTS) {
      const some = left.filter(() => this.random() < 0.6);
      const { placed } = yield* inSteps(fillWith(free, some, { snug: true, lengthwise: false, cut }));
      if (areaOfAll(placed) > areaOfAll(laid)) laid = placed.map(asLaid);
    }
    const used = new Set(laid.map(({ box }) => box));
    const tail = { ...free, minX: furthest(laid) };
    const { placed } = yield* inSteps(
      fillWith(
        tail,
        left.filter((box) => !used.has(box)),
        IN_ROWS,
      ),
    );
    if (laid === kept && isWhole && !placed.length) return known;
    return yield* this.searchFrom(source, [...laid, ...placed.map(asLaid)]);
  }
}
