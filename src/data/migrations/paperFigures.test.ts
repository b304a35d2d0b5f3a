import { yards } from '../../../test/lengths';
import { paperBalanceOf, paperLengthsOf } from './paperFigures';

/** A roll as schema 3 kept it. Each change is its millimetres, and its sixteenths or else its note. */
function remainingAfter(originalMm, changes, { cuts = [], grownMm = 0, countedAtEntry = 0 } = {}) {
  const sixteenthsIn = (mm) => Math.round(mm / 1.5875);
  let [balanceMm, sixteenths] = [originalMm, sixteenthsIn(originalMm)];
  const entries = changes.map(([deltaMm, how], index) => {
    balanceMm += deltaMm;
    const isManual = typeof how === 'string';
    sixteenths =
      how === 'Recount' ? sixteenthsIn(balanceMm) : sixteenths + (isManual ? sixteenthsIn(deltaMm) : how);
    return { entryNo: index + 1, deltaMm, originalDeltaMm: 0, balanceMm, manualNote: isManual ? how : null };
  });
  if (grownMm) entries.push({ entryNo: 999, deltaMm: 0, originalDeltaMm: grownMm, manualNote: 'Changed' });
  const remainingMm = balanceMm + grownMm;
  const remainingSixteenths = grownMm ? sixteenthsIn(remainingMm) : sixteenths;
  const roll = { originalMm: originalMm + grownMm, remainingMm, remainingSixteenths, countedAtEntry };
  return paperBalanceOf(roll, entries, cuts, paperLengthsOf(cuts)).remaining;
}

const typedForOne = { id: 'cut', batchId: 'batch', entryNo: 1, mm: 1006, sixteenths: 634, isOwnLength: 0 };

test.each([
  [
    '50 yd less 46 cuts of a deleted job, and raised to 51',
    45_720,
    Array(46).fill([-915, -576]),
    { grownMm: 914 },
  ],
  ['6.1 yd less 1.1 typed for one panel', 5578, [[-1006, -634]], { cuts: [typedForOne] }],
  ['8.3 yd less 3.3 typed for a deleted job', 7590, [[-3018, -1901]], {}],
  [
    'a recount of 6 yd 10 in less 46 in',
    9144,
    [
      [-3404, 'Recount'],
      [-1168, 'Repair'],
    ],
    { countedAtEntry: 1 },
  ],
  ['10.125 yd less 5.125', 9258, [[-4686, 'Repair']], {}],
])('%s is 5 yd', (_, originalMm, changes, more) =>
  expect(remainingAfter(originalMm, changes, more)).toBe(yards(5)),
);
