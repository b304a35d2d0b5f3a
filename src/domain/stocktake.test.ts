import { seededRandom } from '../planner/random';
import { excess, formatChange, formatStockInFull, lengthOf, mm } from './lengths';
import { changeAsShown, claimsAsShown } from './stock';
import { formatRecount, inShelfOrder, lengthCounted } from './stocktake';
import { sortKey } from './text';

const yd = (amount) => lengthOf(amount, 'yd');

test('a count walks the shelves as people number them, and ends with the rolls that have none', () => {
  const roll = (label, shelf) => ({ label, shelf, sortKey: sortKey(label) });
  const rolls = [roll('Loose', null), roll('Top', 'A10'), roll('R10', 'A2'), roll('R9', 'a2')];
  expect(inShelfOrder(rolls).map((each) => [each.shelf, ...each.rolls.map(({ label }) => label)])).toEqual([
    ['A2', 'R9', 'R10'],
    ['A10', 'Top'],
    [null, 'Loose'],
  ]);
});

test('the figure on show, typed back, is the same, and any other is taken as typed', () => {
  expect(lengthCounted(yd(12.34), yd(12.347), 'imperial')).toBe(yd(12.347));
  expect(lengthCounted(yd(12.33), yd(12.347), 'imperial')).toBe(yd(12.33));
  expect(lengthCounted(mm(2980), mm(2987), 'metric')).toBe(mm(2980));
  expect(formatRecount(mm(2987), mm(2980), 'metric')).toEqual({ was: '2,987 mm', now: '2,980 mm' });
});

test.each(['imperial', 'metric'])(
  "the figures on a roll's screen add up as they are read, in %s",
  (system) => {
    const random = seededRandom(7);
    const read = (text) => Math.round(100 * parseFloat(text.replace('−', '-').replaceAll(',', '')));
    const shown = (length, rounding) => read(formatStockInFull(length, system, rounding));
    for (let round = 0; round < 500; round++) {
      const [remaining, first, second] = [9000, 1000, 1000].map((least) => mm(least + 3000 * random()));
      const claims = claimsAsShown([{ reserved: first }, { reserved: second }], remaining, system);
      const free = shown(excess(remaining, first + second));
      expect(free + shown(claims[0].shown, 'up') + shown(claims[1].shown, 'up')).toBe(shown(remaining));
      const change = formatChange(changeAsShown(remaining, remaining - first, system), system);
      expect(shown(remaining) + read(change)).toBe(shown(remaining - first));
    }
    expect(formatChange(changeAsShown(yd(5.005), yd(5.001), 'imperial'), 'imperial')).toBe('−<0.01 yd');
  },
);
