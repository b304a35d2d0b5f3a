import { HOLES } from '../config';
import type { Coroutine } from '../work';
import type { Draft, Laid } from './beam';
import { advance, copyOf, medianOf, pastFlaws } from './front';
import type { Lot, Profile, Raster } from './raster';

const { linesPerPiece, retryShare } = HOLES;

/** A cell that no layout reaches. */
const ENDLESS = 2 ** 30 - 1;

/** The index of the first of a row's bare stretches that ends at `end` or later. */
function stretchTo(row: number[], end: number): number {
  let low = 0;
  for (let high = (row.length >> 1) - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (row[2 * middle + 1]! < end) low = middle + 1;
    else high = middle;
  }
  return 2 * low;
}

/** A profile on its way along one line of the cloth. Its `spine` is its longest row. */
interface Probe {
  profile: Profile;
  spine: number;
  x: number;
  y: number;
}

/** The cloth that one draft has left bare behind its front, into which smaller pieces can be tucked. */
export class Holes {
  /** For each row, where each bare stretch starts and ends. The last one is endless. */
  private readonly bare: number[][];
  private noted: Laid | undefined;
  private work = 0;

  constructor(private readonly raster: Raster) {
    this.bare = Array.from({ length: raster.rows }, () => [0, ENDLESS]);
  }

  /** Lays as many of some pieces as fit in the holes of a draft, and returns the rest. */
  *tuck(start: Draft, lots: Lot[]): Coroutine<{ draft: Draft; rest: Lot[] }> {
    if (!start.laid || lots.length === 0) return { draft: start, rest: lots };
    const added: Laid[] = [];
    for (let laid = start.laid; laid !== this.noted; laid = laid.previous!) added.push(laid);
    for (const laid of added.reverse()) yield this.note(laid);

    const draft = { ...start, front: copyOf(start.front) };
    const limit = medianOf(draft.front);
    const rest: Lot[] = [];
    let tooLarge = Infinity;
    for (const lot of lots) {
      const pieces = [...lot.pieces];
      if (lot.kind.area < tooLarge || pieces.length > 1) {
        yield* this.sweep(draft, lot.profiles, pieces, limit);
        if (pieces.length > 0) tooLarge = retryShare * lot.kind.area;
      }
      if (pieces.length > 0) rest.push({ ...lot, pieces });
    }
    return { draft, rest };
  }

  /** Works across the roll, and moves pieces to the draft wherever they fit before `limit`. */
  private *sweep(draft: Draft, profiles: Profile[], pieces: number[], limit: number): Coroutine {
    const { rows } = this.raster;
    const spines = profiles.map(({ starts, ends }) =>
      ends.reduce((most, end, r) => (end - starts[r]! > ends[most]! - starts[most]! ? r : most), 0),
    );
    const stride = Math.ceil(profiles[0]!.rows / linesPerPiece) | 0;
    for (let line = 0; line < rows; line += stride) {
      let probes = profiles
        .map((profile, p): Probe => ({
          profile,
          spine: spines[p]!,
          x: 0,
          y: Math.min(line, rows - profile.rows),
        }))
        .filter(({ y }) => y > line - stride);
      // The rotation that fits soonest goes next, so that pieces can lie head to tail.
      while ((probes = probes.filter((probe) => this.findsHole(probe, limit))).length > 0) {
        const { profile, x, y } = probes.reduce((a, b) => (b.x < a.x ? b : a));
        draft.laid = { piece: pieces.pop()!, profile, x, y, previous: draft.laid };
        draft.end = Math.max(draft.end, x + profile.length);
        advance(draft.front, profile, x, y);
        yield 10 + this.note(draft.laid) + this.takeWork();
        if (pieces.length === 0) return;
      }
      yield 4 + this.takeWork();
    }
  }

  private takeWork(): number {
    const { work } = this;
    this.work = 0;
    return work;
  }

  /** Moves a probe on to the next place where it fits, if there is one before `limit`. */
  private findsHole(probe: Probe, limit: number): boolean {
    const { profile, spine, y } = probe;
    const row = this.bare[y + spine]!;
    const start = profile.starts[spine]!;
    const end = profile.ends[spine]!;
    const first = stretchTo(row, probe.x + end);
    let k = first;
    for (; k < row.length; k += 2) {
      if (row[k + 1]! - row[k]! < end - start) continue;
      const last = Math.min(row[k + 1]!, limit) - end;
      probe.x = this.firstFit(profile, Math.max(probe.x, row[k]! - start), last, y);
      if (probe.x <= last) break;
    }
    this.work += 1 + (k - first) / 30;
    return k < row.length;
  }

  /** The first place from `x` onwards where a profile lies on bare cloth. It gives up once it passes `last`. */
  private firstFit(profile: Profile, x: number, last: number, y: number): number {
    const { rows, starts, ends } = profile;
    // Rows that lie far apart are tried first, because they rule out a place soonest.
    const leap = 1 + (rows >> 2);
    for (let r = 0, clear = 0; x <= last; r = r + leap < rows ? r + leap : ((r % leap) + 1) % leap) {
      const row = this.bare[y + r]!;
      let least = row[stretchTo(row, x + ends[r]!)]! - starts[r]!;
      this.work += 0.5;
      if (least <= x && ++clear < rows) continue;
      if (least <= x) least = pastFlaws(this.raster.flaws, profile, x, y);
      if (least === x) break;
      x = least;
      clear = 0;
    }
    return x;
  }

  /** Takes the cloth under a piece out of the bare stretches. Returns the work done. */
  private note(laid: Laid): number {
    const { profile, x, y } = (this.noted = laid);
    const { rows, starts, ends } = profile;
    // The pieces of a lattice lie between cells, and can share some.
    const [back, on] = [Math.floor(x) | 0, Math.ceil(x) | 0];
    for (let r = 0; r < rows; r++) {
      const row = this.bare[y + r]!;
      const from = back + starts[r]!;
      const to = on + ends[r]!;
      if (from >= to) continue;
      const isLast = row[row.length - 2]! <= from;
      const first = isLast ? row.length - 2 : stretchTo(row, from);
      const last = isLast ? first : stretchTo(row, to);
      const resumes = row[last]! > to ? row[last]! : to;
      if (row[first]! < from) row.splice(first + 1, last - first, from, resumes);
      else row.splice(first, last - first + 1, resumes);
    }
    return 2 + rows / 3;
  }
}
