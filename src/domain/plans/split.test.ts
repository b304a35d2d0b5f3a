import { panelDraft } from '../../../test/loft';
import { planRoll } from '../../../test/planRolls';
import { mm } from '../lengths';
import { PLAIN } from './options';
import { endToEnd, hasEndsToUse, rollToOrder, spareRolls } from './split';

const order = { panels: [panelDraft(), panelDraft({ width: mm(900) })], options: PLAIN };

test('the spare rolls are the others of the same cloth and product that can take a panel', () => {
  const rolls = [
    planRoll('first', 9000),
    planRoll('just', 2000, { width: mm(900) }),
    planRoll('short', 1999),
    planRoll('narrow', 9000, { width: mm(899) }),
    planRoll('red', 9000, { color: 'Red' }),
    planRoll('other make', 9000, { product: 'Fastnet' }),
  ];
  expect(spareRolls(rolls[0], rolls, order)).toEqual([rolls[1]]);
});

test("the ends to use up are the offcuts and shorter rolls of the roll's own dye lot", () => {
  const spare = [
    planRoll('short', 2000),
    planRoll('offcut', 9000, { isOffcut: true }),
    planRoll('long', 9000),
    planRoll('other lot', 2000, { dyeLot: 'B' }),
  ];
  expect(spare.map((roll) => hasEndsToUse(planRoll('first', 5000), [roll]))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('new cloth is like a roll that is wide enough, and not like an offcut', () => {
  const rolls = [
    planRoll('offcut', 1, { isOffcut: true }),
    planRoll('narrow', 1, { width: mm(900) }),
    planRoll('wide', 1),
  ];
  expect(rollToOrder(rolls, order.panels, PLAIN).id).toBe('wide');
});

test('a layout that follows another keeps the gap from it and from a flaw', () => {
  const layout = { placements: [{ rotation: 0, x: 0, y: 0 }], length: 1000 };
  const flaws = [{ along: mm(2015), length: mm(100), across: 0, width: mm(10) }];
  const endOn = (cloth) => endToEnd(layout, layout, cloth, { ...PLAIN, gap: mm(10) });
  expect(endOn({})).toMatchObject({ placements: [{ x: 0 }, { x: 1010 }], length: 2010 });
  expect(endOn({ flaws })).toMatchObject({ placements: [{ x: 0 }, { x: 2125 }], length: 3125 });
});
