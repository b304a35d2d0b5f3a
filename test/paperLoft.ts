// A loft's books as they would be kept by hand, in exact fractions of an inch. It uses none of the app's code.

const gcd = (a, b) => (b === 0n ? (a < 0n ? -a : a) : gcd(b, a % b));

export class Fraction {
  constructor(top, bottom = 1) {
    const common = gcd(BigInt(top), BigInt(bottom));
    [this.top, this.bottom] = [BigInt(top) / common, BigInt(bottom) / common];
  }
  plus = (other) =>
    new Fraction(this.top * other.bottom + other.top * this.bottom, this.bottom * other.bottom);
  minus = (other) => this.plus(other.times(new Fraction(-1)));
  times = (other) => new Fraction(this.top * other.top, this.bottom * other.bottom);
  over = (other) => new Fraction(this.top * other.bottom, this.bottom * other.top);
  exceeds = (other) => this.top * other.bottom > other.top * this.bottom;
  down = () => this.top / this.bottom;
  up = () => (this.top + this.bottom - 1n) / this.bottom;
  nearest = () => (2n * this.top + this.bottom) / (2n * this.bottom);
}

export const ZERO = new Fraction(0);
export const INCHES_IN = {
  in: new Fraction(1),
  yd: new Fraction(36),
  mm: new Fraction(5, 127),
  m: new Fraction(5000, 127),
};

const sum = (parts) => parts.reduce((total, part) => total.plus(part), ZERO);
const larger = (a, b) => (a.exceeds(b) ? a : b);
const smaller = (a, b) => (a.exceeds(b) ? b : a);
const beyond = (a, b) => larger(ZERO, a.minus(b));
const withSeams = (size, { allowance }) => size.plus(allowance).plus(allowance);
const hundredths = (count) => `${count / 100n}.${String(count % 100n).padStart(2, '0')}`;

/** `3.25 yd` or `2.98 m`. */
export function written(length, system, rounding) {
  const unit = system === 'metric' ? 'm' : 'yd';
  const figure = hundredths(length.over(INCHES_IN[unit]).times(new Fraction(100))[rounding]());
  return `${unit === 'm' ? figure : figure.replace(/\.?0+$/, '')} ${unit}`;
}

/** Longest first, each in the first row that has room. */
export function rowsLength(panels, roll) {
  const pieces = panels.map((panel) => [withSeams(panel.length, panel), withSeams(panel.width, panel)]);
  const order = (a, b) => Number(b.exceeds(a)) - Number(a.exceeds(b));
  const rows = [];
  for (const [length, width] of pieces.sort((a, b) => order(a[0], b[0]) || order(a[1], b[1]))) {
    const row = rows.find(({ used }) => !used.plus(width).exceeds(roll.width));
    if (row) row.used = row.used.plus(width);
    else rows.push({ length, used: width });
  }
  return sum(rows.map(({ length }) => length));
}

export function yieldOf(panel, roll) {
  const [width, length] = [withSeams(panel.width, panel), withSeams(panel.length, panel)];
  const across = roll.width.over(width).down();
  const along = across ? roll.remaining.over(length).down() : 0n;
  return { count: Number(across * along), leftover: roll.remaining.minus(length.times(new Fraction(along))) };
}

export class PaperLoft {
  rolls = [];
  jobs = [];
  panels = [];
  cuts = [];
  holds = [];
  /** Counts the entries, so that cuts, holds and recounts can be put in order. */
  moment = 0;

  marked = (job, roll) =>
    this.panels.filter((panel) => panel.job === job && panel.roll === roll && !panel.cut);

  holdLeft(job, roll) {
    const hold = this.holds.find((each) => each.job === job && each.roll === roll);
    const since = this.cuts.filter((cut) => cut.job === job && cut.roll === roll && cut.at > hold?.at);
    return hold ? beyond(hold.length, sum(since.map((cut) => cut.length))) : ZERO;
  }

  reserved = (job, roll) => larger(this.holdLeft(job, roll), rowsLength(this.marked(job, roll), roll));

  hold(job, roll, length) {
    const [left, hold] = [
      this.holdLeft(job, roll),
      this.holds.find((each) => each.job === job && each.roll === roll),
    ];
    if (left.exceeds(ZERO) && length.exceeds(ZERO)) hold.length = hold.length.minus(left).plus(length);
    else
      this.holds = [
        ...this.holds.filter((other) => other !== hold),
        { job, roll, length, at: ++this.moment },
      ];
  }

  /** Each of these returns whether it could be done. */
  cut(panels, used) {
    const [{ job, roll }] = panels;
    const laid = rowsLength(panels, roll);
    const length = used ?? laid;
    const area = sum(
      panels.map((panel) => withSeams(panel.width, panel).times(withSeams(panel.length, panel))),
    );
    if (length.exceeds(roll.remaining) || (laid.exceeds(length) && area.exceeds(length.times(roll.width))))
      return false;
    const cut = { job, roll, panels, length, at: ++this.moment };
    this.cuts.push(cut);
    for (const panel of panels) panel.cut = cut;
    roll.remaining = roll.remaining.minus(length);
    return true;
  }

  /** After a recount, the answer is always that the cloth was not in it. */
  revert(cut) {
    cut.roll.remaining = smaller(cut.roll.original, cut.roll.remaining.plus(cut.length));
    this.cuts = this.cuts.filter((other) => other !== cut);
    for (const panel of cut.panels) panel.cut = null;
    return true;
  }

  use(roll, length) {
    if (length.exceeds(roll.remaining)) return false;
    roll.remaining = roll.remaining.minus(length);
    return true;
  }

  recount(roll, length) {
    if (length.exceeds(roll.original)) return false;
    roll.remaining = length;
    return true;
  }

  figuresOfRoll(roll) {
    const { original, remaining } = roll;
    const reserved = sum(this.jobs.map((job) => this.reserved(job, roll)));
    return {
      original,
      remaining,
      reserved,
      free: beyond(remaining, reserved),
      short: beyond(reserved, remaining),
    };
  }

  figuresOfJob(job) {
    const cuts = this.cuts.filter((cut) => cut.job === job);
    const cents = sum(
      cuts.map(({ length, roll }) =>
        length.over(INCHES_IN[roll.priceUnit]).times(new Fraction(roll.priceCents)),
      ),
    );
    return {
      used: sum(cuts.map((cut) => cut.length)),
      needed: sum(this.rolls.map((roll) => this.reserved(job, roll))),
      cents: Number(cents.nearest()),
    };
  }
}
