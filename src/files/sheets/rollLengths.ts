import { type Length, minus, nm, NM_PER, NOTHING, plus, times } from '../../domain/lengths';
import { type Cells, splitFigure } from './cells';
import { isBlank, plainFigure } from './figures';
import type { RollField } from './rollFields';

const STOCK_FIELDS = ['original', 'remaining', 'used'] as const;
/** Mills often wind on a little more than the label says. Much more means that a column was misread. */
const MOST_OVER_LABEL = 1.1;

/** Cloth on a roll, which a list may give as a length, an area or a share of the `whole` roll. */
function clothIn(
  cells: Cells<RollField>,
  field: (typeof STOCK_FIELDS)[number],
  width: Length | null,
  whole: Length | null,
  cell = cells.raw(field),
) {
  if (!cell || (field === 'used' && (isBlank(cell) || /^(no?|false)$/i.test(cell)))) return null;
  if (field === 'remaining' && /^empty$/i.test(cell)) return NOTHING;
  if (field === 'remaining' && whole && /^(full|new)( roll)?$/i.test(cell)) return whole;
  const text = plainFigure(cell);
  const [figure, rest] = splitFigure(text);
  const own = cells.measureIn(rest);
  // `Length (yd)` speaks for a bare Remaining beside it too.
  const beside = STOCK_FIELDS.map((other) => cells.column(other)?.measure).find(
    (each) => each?.unit && !each.square,
  );
  const stated = cells.statedMeasure(field);
  // A Unit of `roll` says how the cloth is sold, and not what its Length is in.
  const isRollsUnit = field === 'original' && stated && !stated.unit && !cells.column(field)?.measure;
  const measure = own ?? (isRollsUnit ? beside : (stated ?? beside));
  if (whole && !stated && /^(\d\/\d|[¼-¾])$/.test(text))
    cells.fail(field, 'Give this a unit, or write a share of the roll as a percentage');
  if (!measure || (measure.unit && !measure.square)) return cells.length(field, cell, measure);
  const amount = cells.number(field, own ? figure : text);
  if (measure.unit) return width && nm((amount * NM_PER[measure.unit] ** 2) / width);
  if (measure.of !== 'percent')
    cells.fail(field, `Give this as a length, not ${measure.of === 'roll' ? 'in rolls' : 'a weight'}`);
  // A spreadsheet stores 25% as 0.25.
  if (!own && amount > 0 && amount <= 1) cells.fail(field, 'Write this with its sign, such as 25%');
  return times(whole ?? cells.fail(field, 'A percentage needs the roll’s original length'), amount / 100);
}

/** The row's width and lengths. What it leaves out comes from the `stored` roll of its label, if there is one. */
export function lengthsOf(
  cells: Cells<RollField>,
  stored: { width: Length; originalLength: Length } | undefined,
) {
  const [widthHalf, lengthHalf] = cells.pair('size', false);
  const width = cells.length('width', widthHalf) ?? stored?.width ?? null;
  const original = clothIn(cells, 'original', width, null, lengthHalf);
  const whole = original ?? stored?.originalLength ?? null;
  const remaining = clothIn(cells, 'remaining', width, whole);
  const used = cells.sum('used', () => clothIn(cells, 'used', width, whole));
  if (width === null) return cells.fail('width', 'Enter a width');

  if (remaining === null) {
    const originalLength =
      whole ?? cells.fail(cells.column('remaining') ? 'remaining' : 'original', 'Enter a length');
    if (used !== null && used > originalLength) cells.fail('used', 'More than the roll’s length');
    if (original !== null && used === null && cells.column('remaining')?.values.length)
      cells.notices.add('Where a row does not say what remains, a new roll is taken to be full.');
    const isCounted =
      used !== null || (original !== null && !cells.column('remaining') && !cells.column('used'));
    return { width, originalLength, remainingLength: minus(originalLength, used ?? NOTHING), isCounted };
  }
  // A roll that a count finds empty still had a length when it was new.
  let originalLength = original ?? (plus(remaining, used ?? NOTHING) || (whole ?? NOTHING));
  if (remaining > originalLength && remaining <= originalLength * MOST_OVER_LABEL) {
    cells.notices.add('Where a roll measures a little more than its original length, that length is raised.');
    originalLength = remaining;
  }
  return { width, originalLength, remainingLength: remaining, isCounted: true };
}
