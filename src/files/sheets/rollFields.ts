import { LIMITS } from '../../domain/validation';
import {
  type Column,
  COMMON_FIELDS,
  COUNT_NAMES,
  countIn,
  type FieldRule,
  headingReader,
  type Holding,
  isUnexplained,
  LENGTH_NAMES,
  MATERIAL_NAMES,
  QUANTITY,
  WIDTH_NAMES,
} from './columns';
import { plainFigure } from './figures';
import { isFigure } from './grid';
import { measureIn } from './measures';
import type { ListKind } from './sections';

const STOCK = { kind: 'stock', most: LIMITS.longestRoll } as const;
const ROLL_COUNTS = `rolls, no rolls, number rolls, # rolls, roll count, rollen, rouleaux, ${COUNT_NAMES}`;

export const ROLL_FIELDS = {
  label: {
    title: 'Label',
    names:
      'roll label, roll, roll name, roll no, roll number, roll #, roll id, name, code, id, tag, ref, item, item name, designation, bezeichnung, rolle, rouleau, nom, nombre, sku, item code, item no',
  },
  width: {
    title: 'Width',
    names: `roll width, fabric width, cloth width, usable width, ${WIDTH_NAMES}`,
    kind: 'size',
    most: LIMITS.width,
    ignoresRowUnit: true,
  },
  original: {
    title: 'Original length',
    names: `original, orig, orig length, original qty, initial, initial length, starting length, start length, full length, length when new, roll*, per roll*, start*, starting*, received*, purchased*, bought*, length, roll length, total length, total*, ${LENGTH_NAMES}`,
    ...STOCK,
  },
  remaining: {
    title: 'Remaining length',
    // `Qty (yd)` and a bare `Yards` say how much is there, not how many rolls.
    names:
      'counted, counted length, remaining, left, length left, remain, remainder, rem, qty remaining, qty left, current length, current, on hand, qty on hand, length on hand, in stock, qty in stock, stock, balance, available, length available, qty available, avail, rest, restlange, restmenge, bestand, reste, restant, longueur restante, restante, voorraad, yardage, meterage, metrage, count*, quantity*, qty*, amount*, menge*, quantite*, *',
    ...STOCK,
  },
  used: {
    title: 'Used',
    isSum: true,
    effect: 'All the columns taken as Used are added together.',
    names: 'length used, qty used, amount used, consumed, issued, verbraucht, utilise',
    ...STOCK,
  },
  quantity: {
    ...QUANTITY,
    title: 'Number of rolls',
    effect: 'As a number of rolls, each one gets the row’s whole length.',
    names: `${ROLL_COUNTS}, quantity, ${QUANTITY.names}`,
  },
  size: COMMON_FIELDS.size,
  unit: COMMON_FIELDS.unit,
  material: { title: 'Material', names: `${MATERIAL_NAMES}, fabric type, cloth type, type` },
  product: {
    title: 'Product',
    names: 'product name, fabric name, article, artikel, produit, style, description',
  },
  color: { title: 'Color', names: 'colour, color name, colour name, farbe, couleur, coloris, kleur, colore' },
  weight: {
    title: 'Weight',
    names: 'weight oz, weight gsm, oz, gsm, wt, gewicht, poids, peso',
    pattern: /^(weight|wt)\W.*\b(oz|gsm|g)\b|^(oz|g) ?\//i,
  },
  weightUnit: { title: 'Weight unit', isOurs: true },
  price: {
    title: 'Price',
    names: 'unit price, cost, unit cost, preis, prix, precio, prezzo, prijs, pris',
    pattern:
      /^(?!.*(total|value|sell|sale|retail))(.*\b(price|cost|preis|prix)\b(?! ?(per|unit)$)|\W*([a-z]{0,2}[$€£¥]|eur|usd|gbp|chf|kr) ?(\/|per|m\b|yd\b)|(per |\/ ?)(sq )?(m\b|met|yd|yard))/i,
  },
  priceUnit: { title: 'Price per', names: 'per, price unit, priced per' },
  currency: { title: 'Currency', names: 'wahrung, devise' },
  dyeLot: { title: 'Dye lot', names: 'dyelot, lot, lot no, lot number, lot #, batch, batch no, charge' },
  shelf: { title: 'Shelf', names: 'location, rack, bin, regal, lagerort, emplacement' },
  oneWay: { title: 'One way', names: 'oneway, directional' },
  status: { title: 'Status' },
  notes: COMMON_FIELDS.notes,
} satisfies Record<string, FieldRule>;

export type RollField = keyof typeof ROLL_FIELDS;

/** Few lofts have more rolls than this that are alike to the last yard. */
const USUAL_MOST_ALIKE = 5;
const isCountOfRolls = ({ name }: Column<RollField>) =>
  ROLL_COUNTS.split(', ').some((count) => count.split(' ').sort().join(' ') === name);

/** `Yards` or `Qty (m)` does not say whether it is what came or what is left. */
const isSomeLength = ({ name, measure }: Column<RollField>) =>
  /^(yardage|meterage|metrage)$/.test(name) ||
  (!!measure?.unit && /^(|qty|quantity|amount|menge|stock)$/.test(name));

/** A heading of `in` or `cm` alone. */
const isWidthAgain = ({ name, measure }: Column<RollField>) =>
  !name && /^(in|cm|mm)$/.test(measure?.unit ?? '');

function review(columns: Column<RollField>[], holding: Holding<RollField>): void {
  for (const column of columns) {
    const { field, measure, values } = column;
    if (field === 'size' && holding('width')) column.field = null;
    // A Used column may only say Yes, which matters unless the list says what remains.
    if (field === 'used' && holding('remaining') && !values.some(isFigure)) column.field = null;
    if (field === 'remaining' && isWidthAgain(column)) column.field = null;
    if (field === 'remaining' && measure && !measure.unit && measure.of === 'roll')
      column.field = holding('quantity') ? null : 'quantity';
    // This is the weight of the whole roll.
    if (field === 'weight' && measure && !measure.unit) column.field = null;
  }

  const [quantity, remaining, original] = [holding('quantity'), holding('remaining'), holding('original')];
  const isFew = ({ values }: Column<RollField>, most: number) =>
    values.every((cell) => countIn(cell) <= most);
  const inLengths = holding('unit')?.values.some((cell) => measureIn(cell)?.unit);
  const ask = (column: Column<RollField>, ...doubt: RollField[]) =>
    Object.assign(column, { field: null, doubt });
  if (remaining && !original) {
    const whole = columns.find(
      (column) => !column.field && column.index < remaining.index && isSomeLength(column),
    );
    if (isSomeLength(remaining)) {
      if (holding('used')) ask(remaining, 'original', 'remaining');
    } else if (whole && !isWidthAgain(whole)) whole.field = 'original';
  }
  if (!quantity) {
    // Beside a Length, `In stock: 3` may be three such rolls.
    const isVague =
      remaining && !remaining.measure && !inLengths && /stock|hand|avail|bestand/.test(remaining.name);
    if (isVague && original && remaining.values.length > 0 && isFew(remaining, USUAL_MOST_ALIKE))
      ask(remaining, 'remaining', 'quantity');
  } else if (remaining ?? original?.name.includes('total')) {
    // The length may be that of each roll, or of them all together.
    if ((!original || original.name.includes('total')) && !isFew(quantity, 1)) ask(quantity, 'quantity');
  } else if (!quantity.measure && (!isCountOfRolls(quantity) || quantity.name === 'count')) {
    // Beside a Length, a Quantity is either how many rolls there are or how much is left.
    if (!original && !holding('size')) quantity.field = 'remaining';
    else if (!isFew(quantity, inLengths ? 1 : USUAL_MOST_ALIKE)) ask(quantity, 'remaining', 'quantity');
  }
}

function doubtsOf(column: Column<RollField>, holding: Holding<RollField>): RollField[] {
  if (isWidthAgain(column)) return [];
  // In yards or metres, four digits are a year or a code.
  const most = (column.measure ?? /^[cm]m$/.test(holding('original')?.measure?.unit ?? '')) ? Infinity : 1000;
  function isAmount(cell: string): boolean {
    const figure = plainFigure(cell);
    return /^[\d,]*\.?\d+( \d+\/\d+| ?[¼-¾])? ?[a-z%]*$/i.test(figure) && parseFloat(figure) < most;
  }
  const isCount = (cell: string) => countIn(cell) <= LIMITS.quantity;
  const remaining = holding('remaining');
  const doubts: RollField[] = [];
  if (isUnexplained(column, isAmount)) {
    if (!remaining?.values.length) doubts.push('remaining', 'used');
    else if (isSomeLength(remaining) && !holding('used')) doubts.push('remaining');
  }
  const isCounts = !holding('quantity') && !column.measure?.unit && isUnexplained(column, isCount);
  if (isCounts && column.values.some((cell) => countIn(cell) !== 1)) doubts.push('quantity');
  return doubts;
}

/** A count sheet needs no widths, since the loft has those of the rolls that it names. */
function missing(has: (field: RollField) => boolean): RollField[] {
  if (has('size')) return [];
  const hasLength = has('original') || has('remaining') || (has('quantity') && has('width'));
  return [
    ...(has('width') || (hasLength && has('label')) ? [] : (['width'] as const)),
    ...(hasLength ? [] : (['remaining'] as const)),
  ];
}

export const STOCK_LIST: ListKind<RollField> = {
  rules: ROLL_FIELDS,
  claimOf: headingReader<RollField>(ROLL_FIELDS),
  naming: 'label',
  missing,
  review,
  doubtsOf,
};
