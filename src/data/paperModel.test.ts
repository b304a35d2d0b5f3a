import { mapValues } from 'es-toolkit';
import { openLoft } from '../../test/loft';
import { Fraction, INCHES_IN, PaperLoft, written, yieldOf, ZERO } from '../../test/paperLoft';
import { rollYield } from '../domain/calculators';
import { formatStock, readEntry, totalOf } from '../domain/lengths';
import { seededRandom } from '../planner/random';

// Lengths are typed as text into the app, and written as fractions into books kept by hand. They must agree.

const STEPS = 160;
const NM_PER_INCH = 25_400_000;
const ROUNDING = {
  original: 'down',
  remaining: 'down',
  free: 'down',
  reserved: 'up',
  short: 'up',
  needed: 'up',
};

function typist(random, system) {
  const upTo = (most) => Math.floor(random() * most);
  const typed = (text, unit, amount) => ({
    app: readEntry({ text, unit }, '.').length,
    paper: amount.times(INCHES_IN[unit]),
  });
  // One length in eight is typed in the other system.
  const inMetric = () => (system() === 'metric') !== (upTo(8) === 0);
  return {
    size(leastIn, mostIn) {
      if (inMetric()) {
        const count = 25 * leastIn + upTo(25 * (mostIn - leastIn));
        return typed(`${count}`, 'mm', new Fraction(count));
      }
      const [whole, bottom] = [leastIn + upTo(mostIn - leastIn), 2 ** upTo(7)];
      const top = upTo(bottom);
      return typed(`${whole} ${top}/${bottom}`, 'in', new Fraction(whole * bottom + top, bottom));
    },
    stock(least, most) {
      const step = [1, 25, 50][upTo(3)];
      const count = 100 * least + step * (1 + upTo((100 * (most - least)) / step));
      return typed((count / 100).toFixed(2), inMetric() ? 'm' : 'yd', new Fraction(count, 100));
    },
  };
}

const sides = (values) => [mapValues(values, ({ app }) => app), mapValues(values, ({ paper }) => paper)];

/** The stored length is the paper one exactly, and so is the figure on the screen. */
function expectSame(lengths, onPaper, system) {
  for (const [name, paper] of Object.entries(onPaper)) {
    const rounding = ROUNDING[name] ?? 'nearest';
    const exact = paper.times(new Fraction(NM_PER_INCH));
    expect([name, `${lengths[name]}/1`, formatStock(lengths[name], system, rounding)]).toEqual([
      name,
      `${exact.top}/${exact.bottom}`,
      written(paper, system, rounding),
    ]);
  }
}

test.each(['imperial', 'metric'].flatMap((system) => [1, 2].map((seed) => [system, seed])))(
  'a month in a loft that starts in %s agrees with its books, from seed %i',
  async (unitSystem, seed) => {
    const random = seededRandom(seed);
    const oneOf = (items) => items[Math.floor(random() * items.length)];
    const [loft, books] = [await openLoft({ unitSystem }), new PaperLoft()];
    const system = () => loft.database.settings.unitSystem;
    const { size, stock } = typist(random, system);
    const succeeds = async (answers, ...command) =>
      (await loft.answering(answers, ...command)).kind === 'done';

    for (const priceUnit of ['yd', 'm', 'yd']) {
      const [app, paper] = sides({ width: size(36, 61), length: stock(20, 55) });
      const price = { priceCents: 1000 + Math.floor(3000 * random()), priceUnit };
      const id = await loft.addRoll({ ...app, ...price });
      books.rolls.push({ id, ...price, width: paper.width, original: paper.length, remaining: paper.length });
    }
    while (books.jobs.length < 3) books.jobs.push({ id: await loft.addProject() });

    const actions = {
      async add(job, roll) {
        const [app, paper] = sides({ width: size(4, 34), length: size(4, 70), seamAllowance: size(0, 1) });
        const sizes = { ...paper, allowance: paper.seamAllowance };
        const { width, remainingLength } = await loft.roll(roll.id);
        const { count, leftover } = rollYield(app, width, remainingLength);
        expect(count).toBe(yieldOf(sizes, roll).count);
        expectSame({ leftover }, { leftover: yieldOf(sizes, roll).leftover }, system());
        for (const id of await loft.addPanels(job.id, oneOf([1, 2, 5]), { ...app, rollId: roll.id }))
          books.panels.push({ id, job, roll, ...sizes });
        return true;
      },
      async cut(job, roll) {
        const panels = books.marked(job, roll).slice(0, oneOf([1, 1, 3, 8]));
        if (!panels.length) return null;
        const used = random() < 0.3 ? stock(0, 3) : null;
        const ids = panels.map(({ id }) => id);
        const done = await succeeds(['yes'], 'cutPanels', ids, used ? { [roll.id]: used.app } : {});
        expect(done).toBe(books.cut(panels, used?.paper));
        return done;
      },
      async revert() {
        const cut = oneOf(books.cuts);
        if (!cut) return null;
        expect(
          await succeeds(
            ['missing'],
            'revertCuts',
            cut.panels.map(({ id }) => id),
          ),
        ).toBe(books.revert(cut));
        return true;
      },
      async use(_, roll) {
        const { app, paper } = stock(0, 2);
        const outcome = await loft.answering(['yes'], 'recordUse', roll.id, app, 'Repair');
        if (outcome.undoToken && random() < 0.3) return succeeds([], 'undo', outcome.undoToken);
        expect(outcome.kind === 'done').toBe(books.use(roll, paper));
        return outcome.kind === 'done';
      },
      async recount(_, roll) {
        const { app, paper } = stock(0, 40);
        const done = await succeeds(['yes'], 'adjustYardage', roll.id, app, 'Recount');
        expect(done).toBe(books.recount(roll, paper));
        return done;
      },
      async hold(job, roll) {
        const { app, paper } = random() < 0.2 ? { app: 0, paper: ZERO } : stock(1, 12);
        books.hold(job, roll, paper);
        return succeeds([], 'setHold', roll.id, job.id, app);
      },
      units: () =>
        succeeds([], 'changeSettings', { unitSystem: oneOf([unitSystem, unitSystem, 'metric', 'imperial']) }),
    };

    const done = new Set();
    for (let step = 0; step < STEPS; step++) {
      const name = oneOf([...Object.keys(actions), 'add', 'cut', 'cut', 'cut']);
      if (await actions[name](oneOf(books.jobs), oneOf(books.rolls))) done.add(name);

      for (const roll of books.rolls) {
        const shown = await loft.roll(roll.id);
        const lengths = { ...shown, original: shown.originalLength, remaining: shown.remainingLength };
        expectSame(lengths, books.figuresOfRoll(roll), system());
        expect(shown.low).toBe(new Fraction(180).exceeds(roll.remaining));
        expect(totalOf(shown.line, (claim) => claim.short)).toBe(shown.short);
        const statement = await loft.statement(roll.id);
        expect(shown.originalLength + totalOf(statement, (entry) => entry.delta)).toBe(shown.remainingLength);
      }
      for (const job of books.jobs) {
        const { cloth } = await loft.project(job.id);
        const { cents, ...lengths } = books.figuresOfJob(job);
        expectSame(
          { used: cloth.used, needed: totalOf(cloth.claims, (claim) => claim.reserved) },
          lengths,
          system(),
        );
        expect(Math.round(cloth.costCents)).toBe(cents);
      }
    }
    expect([...done].sort()).toEqual(Object.keys(actions).sort());
  },
);
