import { sumBy } from 'es-toolkit/math';

import { placeBounds, TOLERANCE_MM } from '../../geometry';
import { LATTICE } from '../config';
import { gridOf, type Grid } from '../shapes/grid';
import { TableSpace } from '../shapes/noFit';
import type { Coroutine } from '../work';
import type { Draft } from './beam';
import { advance, copyOf, medianOf, pastFlaws, restOf, type Front } from './front';
import { findLattice, type Lattice } from './lattice';
import { halfTurns, type Lot, type Profile, type Raster } from './raster';

const { tableEntries, wallLengths, sharedWork, workPerPiece, maxWork } = LATTICE;

/** Floating-point error, in cells. */
const SLACK = 1e-7;

const beyond = (distance: number, period: number) => distance - period * Math.floor(distance / period);

/** One lane of a lattice on the raster. Its pieces lie at `x` and whole periods on, but not before `rest`. */
interface Lane {
  profile: Profile;
  x: number;
  y: number;
  rest: number;
}

/** How far to slide a lattice so that the least cloth is left bare between it and the earlier pieces. */
function* closestShift(course: Lane[], period: number): Coroutine<number> {
  let best = { shift: 0, bare: Infinity };
  for (const touching of course) {
    const shift = touching.rest - touching.x;
    const bare = sumBy(course, ({ x, rest }) => beyond(x + shift - rest + SLACK, period));
    if (bare < best.bare) best = { shift, bare };
    yield course.length / 2;
  }
  return best.shift;
}

/** Lays the pieces of one kind as a block of lattice. */
export class Block {
  /** The best lattice so far for each width, in rows, and the effort of its last search. */
  private readonly lattices = new Map<number, { lattice: Lattice | undefined; effort: number }>();

  private constructor(
    private readonly raster: Raster,
    private readonly grid: Grid,
    readonly lot: Lot,
    private readonly random: () => number,
  ) {}

  static *of(raster: Raster, lot: Lot, random: () => number): Coroutine<Block> {
    const grid = yield* gridOf(raster.problem, [lot.kind], [], tableEntries, [
      new TableSpace(),
      new TableSpace(),
    ]);
    return new Block(raster, grid, lot, random);
  }

  private *latticeOn(rows: number, effort: number): Coroutine<Lattice | undefined> {
    const { grid, raster, lot, random } = this;
    const known = this.lattices.get(rows);
    if (known && known.effort >= effort) return known.lattice;
    const room = Math.floor((rows * raster.row + TOLERANCE_MM) / grid.across.cell);
    const work =
      Math.min(maxWork, sharedWork / raster.lots.length + workPerPiece * lot.pieces.length) *
      Math.sqrt(effort);
    const lattice = yield* findLattice(grid, room, lot.pieces.length, work, random, known?.lattice);
    this.lattices.set(rows, { lattice, effort });
    return lattice;
  }

  /** The share of the cloth that a long run of its best lattice covers. */
  *density(): Coroutine<number> {
    const { period, sites } = (yield* this.latticeOn(this.raster.rows, 1))!;
    return (sites.length * this.lot.kind.area) / (period * this.grid.along.cell * this.raster.problem.width);
  }

  /** The widest run of rows that no long piece lies in, and the cell at which the first such piece ends. */
  private openRows(front: Front) {
    const { reach } = front;
    const wall = medianOf(front) + wallLengths * Math.max(this.raster.length, this.lot.profiles[0]!.length);
    let open = { low: 0, high: 0 };
    let until = Infinity;
    for (let row = 0, low = 0; row < reach.length; row++) {
      if (reach[row]! > wall) {
        low = row + 1;
        until = Math.min(until, reach[row]!);
      } else if (row + 1 - low > open.high - open.low) open = { low, high: row + 1 };
    }
    return { ...open, until };
  }

  /** A lattice's sites on the raster, with its first lane at row `low`. Each lane has a profile of its own. */
  private *courseOf({ sites }: Lattice, low: number, front: Front): Coroutine<Lane[]> {
    const { raster, grid } = this;
    const { kind } = this.lot;
    const { gap = 0 } = raster.problem;
    const course: Lane[] = [];
    for (const { pose, start, y } of sites) {
      const { placement, box } = grid.poses[pose]!;
      const { minX, minY } = placeBounds(kind.bounds, placement);
      const across = Math.max(0, (y - box.minY) * grid.across.cell + minY - gap / 2);
      const row = Math.floor((across + TOLERANCE_MM) / raster.row);
      const [profile] = halfTurns(raster, kind, placement.rotation, Math.max(0, across - row * raster.row));
      const along = Math.max(0, (start - box.minX) * grid.along.cell + minX - gap / 2);
      course.push({
        profile: profile!,
        x: along / raster.cell,
        y: low + row,
        rest: restOf(front, profile!, low + row),
      });
      yield 20 + 2 * kind.outline.length + profile!.rows;
    }
    return course;
  }

  /** Lays pieces of its kind after a draft. It leaves empty any site that meets a flaw or an earlier piece. */
  *after(start: Draft, pieces: number[], effort: number): Coroutine<Draft> {
    const { raster, grid } = this;
    let { front, laid, end } = start;
    for (let next = 0; next < pieces.length;) {
      const open = this.openRows(front);
      yield raster.rows / 2;
      const narrowed = yield* this.latticeOn(open.high - open.low, effort);
      const lattice = narrowed ?? (yield* this.latticeOn(raster.rows, effort))!;
      const course = yield* this.courseOf(lattice, narrowed ? open.low : 0, front);
      const period = (lattice.period * grid.along.cell) / raster.cell;
      const shift = laid ? yield* closestShift(course, period) : 0;
      const nearest = Math.min(...course.map(({ rest }) => rest));
      const from = shift + period * Math.floor((nearest - shift) / period - 1);
      front = copyOf(front);
      for (let site = 0, first = next; next < pieces.length; site++) {
        const { profile, x: phase, y, rest } = course[site % course.length]!;
        const x = from + phase + Math.floor(site / course.length) * period;
        if (x > open.until && next > first) break;
        yield 8 + profile.rows / 10;
        const cells = [Math.floor(x), Math.ceil(x)] as const;
        if (x < rest - SLACK || cells.some((at) => pastFlaws(raster.flaws, profile, at, y) > at)) continue;
        advance(front, profile, cells[1], y);
        laid = { piece: pieces[next++]!, profile, x, y, previous: laid };
        end = Math.max(end, cells[1] + profile.length);
      }
    }
    return { front, laid, end };
  }
}
