import * as fc from 'fast-check';
import { inches } from '../../../test/lengths';
import { panelDraft } from '../../../test/loft';
import { planRoll } from '../../../test/planRolls';
import { mm, toMm } from '../../domain/lengths';
import { problemOf } from '../../domain/plans/cutOrder';
import { PLAIN } from '../../domain/plans/options';
import { checkLayout } from '../../planner';
import { runToEnd } from '../../planner/work';
import { SplitSearch } from './splitSearch';

const panelsOf = (count, widthMm, lengthMm, changes = {}) =>
  Array.from({ length: count }, () => panelDraft({ width: mm(widthMm), length: mm(lengthMm), ...changes }));
const flawAt = (alongMm, changes = {}) => ({
  along: mm(alongMm),
  length: mm(100),
  across: mm(700),
  width: mm(100),
  ...changes,
});

/** Searches until nothing is left over or the steps run out, and checks that the answer can be cut. */
function share(panels, rolls, { steps = 0, ...changes } = {}) {
  const options = { ...PLAIN, ...changes };
  const search = runToEnd(SplitSearch.start(panels, rolls, options));
  for (let step = 0; step < steps && search.shares.some(({ isNew }) => isNew); step++) search.step();
  const laid = search.shares.flatMap((each) => each.search.order.panels);
  expect([laid.length, new Set(laid).size]).toEqual([panels.length, panels.length]);
  for (const { roll, isNew, search: on } of search.shares) {
    const cloth = isNew ? { ...roll, flaws: [] } : roll;
    expect(checkLayout(problemOf({ panels: on.order.panels, cloth, options }), on.best)).toBe(true);
    if (!isNew) expect(on.length).toBeLessThanOrEqual(roll.room);
  }
  return Object.fromEntries(
    search.shares.map(({ roll, isNew, search: on }) => [isNew ? 'order' : roll.id, toMm(on.length)]),
  );
}

test('two 7.5 m rolls take two 3 m and four 2 m panels', () => {
  const panels = [...panelsOf(2, 1400, 3000), ...panelsOf(4, 1400, 2000)];
  expect(share(panels, [planRoll('a', 7500), planRoll('b', 7500)])).toEqual({ a: 7000, b: 7000 });
});

test('a narrow roll takes the narrow panels, though one panel is too wide for it', () => {
  const panels = [...panelsOf(1, 1400, 2000), ...panelsOf(3, 900, 3000)];
  const rolls = [planRoll('wide', 6000), planRoll('long', 30_000, { width: mm(1000) })];
  expect(share(panels, rolls)).toEqual({ wide: 5000, long: 6000 });
});

test('a wide roll is kept for the panels that only it can take, however many there are', () => {
  const panels = [...panelsOf(10, 1400, 1000), ...panelsOf(30, 900, 3000)];
  const rolls = [planRoll('wide', 10_000), planRoll('long', 95_000, { width: mm(1000) })];
  expect(share(panels, rolls)).toEqual({ wide: 10_000, long: 90_000 });
});

test('offcuts are used up first, then the short ends, and the long roll gives the rest', () => {
  const rolls = [
    planRoll('long', 50_000),
    planRoll('end', 2100),
    planRoll('offcut', 4500, { isOffcut: true }),
  ];
  expect(share(panelsOf(2, 1400, 2000), rolls)).toEqual({ offcut: 4000 });
  expect(share(panelsOf(4, 1400, 2000), rolls)).toEqual({ offcut: 4000, end: 2000, long: 2000 });
});

test("one dye lot is kept to if it will do, and the first roll's before any other", () => {
  const lot = (id, roomMm) => planRoll(id, roomMm, { dyeLot: id[0] });
  const rolls = [lot('a1', 4000), lot('b1', 2000), lot('a2', 5000), lot('b2', 9000)];
  expect(share(panelsOf(4, 1400, 2000), rolls)).toEqual({ a1: 4000, a2: 4000 });
  expect(share(panelsOf(5, 1400, 2000), rolls)).toEqual({ b1: 2000, b2: 8000 });
  expect(share(panelsOf(6, 1400, 2000), rolls)).toEqual({ b1: 2000, a1: 4000, a2: 4000, b2: 2000 });
});

test('a narrow panel passes beside a flaw, and a wide one starts past it', () => {
  const rolls = [planRoll('a', 5000, { flaws: [flawAt(1900)] })];
  const panels = [...panelsOf(1, 1400, 3000), ...panelsOf(2, 700, 2000)];
  expect(share(panels, rolls, { steps: 500 })).toEqual({ a: 5000 });
});

test('a panel is turned onto a narrow offcut only if it is free to turn', () => {
  const rolls = [planRoll('a', 0), planRoll('strip', 1500, { width: mm(600), isOffcut: true })];
  expect(share(panelsOf(1, 1400, 500, { freeToTurn: true }), rolls)).toEqual({ strip: 1400 });
  expect(share(panelsOf(1, 1400, 500), rolls)).toEqual({ order: 500 });
});

test('triangles share rolls that are too short for their rectangles, unless the cloth is one-way', () => {
  const triangles = panelsOf(4, 1400, 2000, { shape: { kind: 'triangle', square: true } });
  const rolls = (oneWay) => ['a', 'b'].map((id) => planRoll(id, 2200, { oneWay }));
  expect(Object.keys(share(triangles, rolls(false), { steps: 3000 }))).toEqual(['a', 'b']);
  expect(share(triangles, rolls(true), { steps: 300 })).toHaveProperty('order');
});

test('yards fill their rolls exactly, unless a gap has them rounded up past the end', () => {
  const yards = panelsOf(4, 1400, 0, { length: inches(36) });
  const rolls = (room) => ['a', 'b'].map((id) => ({ ...planRoll(id, 0), room }));
  expect(share(yards, rolls(inches(72)))).toEqual({ a: 1828.8, b: 1828.8 });
  expect(share(yards, rolls(inches(73)), { gap: inches(1) })).toEqual({ a: 915, b: 915, order: 1855 });
});

/** The least cloth to order, by trying each panel on each clear stretch of each roll, and on new cloth. */
function bruteForce(panels, rolls, gap) {
  const stretches = rolls.flatMap(({ width, length, flaw }) =>
    (flaw === null || flaw >= length
      ? [Math.min(length, (flaw ?? Infinity) - gap)]
      : [flaw - gap, length - flaw - 100 - gap]
    ).map((clear) => ({ width, left: clear + gap })),
  );
  const sorted = panels.toSorted((a, b) => b.length - a.length);
  let least = Infinity;
  (function place(index, ordered) {
    if (ordered >= least) return;
    if (index === sorted.length) return void (least = ordered);
    const { width, length } = sorted[index];
    for (const stretch of stretches) {
      if (stretch.width < width || stretch.left < length + gap) continue;
      stretch.left -= length + gap;
      place(index + 1, ordered);
      stretch.left += length + gap;
    }
    place(index + 1, ordered + length + gap);
  })(0, 0);
  return least && least - gap;
}

test('up to twelve full-width panels over up to five rolls need no more new cloth than brute force finds', () => {
  const panel = fc.record({
    width: fc.constantFrom(900, 900, 1300, 1450),
    length: fc.integer({ min: 400, max: 4000 }),
    home: fc.nat(4),
  });
  const roll = fc.record({
    width: fc.constantFrom(1000, 1370, 1500, 1500),
    slack: fc.integer({ min: -60, max: 300 }),
    flaw: fc.oneof(
      fc.constant(null),
      fc.constant(null),
      fc.constant(null),
      fc.integer({ min: 50, max: 6000 }),
    ),
  });
  const scenes = fc.record({
    panels: fc.oneof(
      fc.array(panel, { minLength: 1, maxLength: 12 }),
      fc.array(panel, { minLength: 12, maxLength: 12 }),
    ),
    rolls: fc.array(roll, { minLength: 1, maxLength: 5 }),
    gap: fc.constantFrom(0, 0, 15),
  });
  const outcomes = { fits: 0, orders: 0 };
  const holds = ({ gap, ...scene }) => {
    // Each roll is about as long as the panels that were dealt to it, so that a fit is hard to find.
    const homeOf = ({ home }) => home % scene.rolls.length;
    const widths = scene.rolls.map(({ width }, index) => (index ? width : 1500));
    const panels = scene.panels.map((each) => ({
      ...each,
      width: each.width > widths[homeOf(each)] ? 900 : each.width,
    }));
    const rolls = scene.rolls.map(({ slack, flaw }, index) => {
      const dealt = panels.reduce((sum, each) => sum + (homeOf(each) === index ? each.length + gap : 0), 0);
      return { flaw, width: widths[index], length: Math.max(1, dealt + slack) };
    });
    const { order = 0 } = share(
      panels.flatMap(({ width, length }) => panelsOf(1, width, length)),
      rolls.map(({ width, length, flaw }, index) =>
        planRoll(`r${index}`, length, { width: mm(width), flaws: flaw === null ? [] : [flawAt(flaw)] }),
      ),
      { gap: mm(gap) },
    );
    expect(order).toBe(bruteForce(panels, rolls, gap));
    outcomes[order ? 'orders' : 'fits']++;
  };
  fc.assert(fc.property(scenes, holds), { seed: 14, numRuns: 150 });
  expect(Math.min(outcomes.fits, outcomes.orders)).toBeGreaterThan(30);
});

test('any mix of panels, rolls, flaws and options is shared so that it can be cut', () => {
  const size = (min, max) => fc.integer({ min, max }).map(mm);
  const flaw = fc.record({
    along: size(-50, 4000),
    across: size(0, 1300),
    length: size(60, 400),
    width: size(5, 500),
  });
  const scenes = fc.record({
    panels: fc.array(
      fc.record({
        width: size(50, 1300),
        length: size(100, 2500),
        seamAllowance: fc.constantFrom(0, inches(0.5)),
        freeToTurn: fc.boolean(),
        shape: fc.constantFrom(null, null, { kind: 'triangle', square: false }),
      }),
      { minLength: 1, maxLength: 20, size: 'max' },
    ),
    rolls: fc.array(
      fc.record({
        width: size(400, 1500),
        room: size(300, 6000),
        oneWay: fc.boolean(),
        isOffcut: fc.boolean(),
        dyeLot: fc.constantFrom(null, 'A', 'B'),
        flaws: fc.array(flaw, { maxLength: 2 }),
      }),
      { minLength: 1, maxLength: 5 },
    ),
    options: fc.record({ gap: size(0, 20), margin: size(0, 20), straightCuts: fc.boolean() }),
  });
  const holds = ({ panels, rolls, options }) => {
    const stock = rolls.map((each, index) => ({
      ...planRoll(`r${index}`, 0),
      ...each,
      ...(!index && { width: mm(1400) }),
    }));
    share(panels.map(panelDraft), stock, { ...options, steps: 250 });
  };
  fc.assert(fc.property(scenes, holds), { seed: 14, numRuns: 20 });
});
