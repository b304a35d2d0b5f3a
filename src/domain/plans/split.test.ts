import { panelDraft } from '../../../test/loft';
import { planRoll } from '../../../test/planRolls';
import { placeOutline, rectangle } from '../../geometry';
import { mm } from '../lengths';
import { PLAIN } from './options';
import { lengthToOrder, nextRoll, sameCloth, takeWhatFits } from './split';

const laidAt = (code, length, x) => ({
  panel: panelDraft({ code, length: mm(length) }),
  outline: rectangle(length, 1400),
  placement: { rotation: 0, x, y: 0 },
});
const LAID = [laidAt('A', 2000, 0), laidAt('B', 3000, 2010), laidAt('C', 500, 5020)];

test('a roll takes the pieces that end on it, and a later one that fits after them with its gap', () => {
  const order = {
    panels: LAID.map(({ panel }) => panel),
    cloth: planRoll('a', 0),
    options: { ...PLAIN, gap: mm(10) },
  };
  const { taken, left, layout } = takeWhatFits({ order, laid: LAID }, mm(2510));
  expect([taken, left].map((panels) => panels.map(({ code }) => code))).toEqual([['A', 'C'], ['B']]);
  expect(layout).toEqual({ placements: [0, 2010].map((x) => ({ rotation: 0, x, y: 0 })), length: 2510 });
  expect(takeWhatFits({ order, laid: LAID }, mm(2509)).taken).toHaveLength(1);
});

test('the length to order starts where the first piece that overruns does', () => {
  const pieces = LAID.map(({ outline, placement }) => ({ outline: placeOutline(outline, placement) }));
  expect(lengthToOrder({ pieces, lengthMm: 5520 }, mm(5000))).toBe(mm(3510));
  expect(lengthToOrder({ pieces, lengthMm: 5520 }, mm(5010))).toBe(mm(510));
});

test('the spare rolls are the others of the same cloth that have room', () => {
  const rolls = [planRoll('a', 1), planRoll('b', 1), planRoll('c', 0), planRoll('d', 1, { color: 'Red' })];
  expect(sameCloth(rolls[0], rolls)).toEqual([rolls[1]]);
});

test('the next roll keeps to the dye lot, and is the shortest that will do or else the longest', () => {
  const next = (...spare) =>
    nextRoll(planRoll('first', 0, { dyeLot: '7' }), spare, { panels: [panelDraft()], options: PLAIN })?.id;
  const long = planRoll('long', 9000);
  expect(next(long, planRoll('just', 2000), planRoll('short', 1999))).toBe('just');
  expect(next(planRoll('scrap', 500), planRoll('short', 1999))).toBe('short');
  expect(next(long, planRoll('same lot', 500, { dyeLot: '7' }))).toBe('same lot');
  expect(next(planRoll('narrow', 9000, { width: mm(900) }))).toBeUndefined();
});
