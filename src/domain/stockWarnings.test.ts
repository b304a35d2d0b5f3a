import { metres } from '../../test/lengths';
import { availability } from './stock';
import { stockWarnings } from './stockWarnings';

test.each([
  ['5 m left and free', 5, 0, {}, []],
  ['4 m left', 4, 1, {}, ['low']],
  ['4 m free of 20', 20, 16, {}, ['littleFree']],
  ['more reserved than is left', 20, 21, {}, []],
  ['4 m left, as an offcut', 4, 1, { isOffcut: true }, []],
  ['4 m left, archived', 4, 0, { archivedAt: 1 }, []],
])('warnings under 5 m, for a roll with %s', (_, left, reserved, changes, expected) => {
  const roll = { remainingLength: metres(left), isOffcut: false, archivedAt: null, ...changes };
  const warnings = stockWarnings(
    roll,
    availability([{ reserved: metres(reserved) }], metres(left)),
    metres(5),
  );
  expect(Object.keys(warnings).filter((name) => warnings[name])).toEqual(expected);
});
