import { toSailmakerOz } from '../../domain/cloth';
import { longer, NOTHING, unitNamed, type Length } from '../../domain/lengths';
import type { Material, RollDraft, Settings, WeightUnit } from '../../domain/records';
import { nameSome, searchKey } from '../../domain/text';
import { LIMITS, rollProblems } from '../../domain/validation';
import { type Cells, type ListReading, readRows, type SheetOptions } from './cells';
import { type Column, COMMON_COLUMNS, LENGTH_NAMES, WIDTH_NAMES } from './columns';
import { readTable, type Table } from './table';

export const ROLL_COLUMNS = {
  ...COMMON_COLUMNS,
  label: {
    title: 'Label',
    names: [
      'roll label',
      'roll',
      'roll name',
      'name',
      'code',
      'roll no',
      'roll #',
      'roll id',
      'id',
      'item',
      'description',
    ],
  },
  material: { title: 'Material', names: ['cloth', 'fabric', 'type'] },
  color: { title: 'Color', names: ['colour', 'farbe', 'couleur'] },
  weight: { title: 'Weight', names: ['weight oz', 'weight gsm', 'oz', 'gsm'] },
  weightUnit: { title: 'Weight unit' },
  width: { title: 'Width', names: ['roll width', ...WIDTH_NAMES], kind: 'size' },
  original: {
    title: 'Original length',
    names: ['original', 'length', 'roll length', 'full length', ...LENGTH_NAMES],
    kind: 'stock',
    takesRowUnit: true,
  },
  remaining: {
    title: 'Remaining length',
    // `Qty (yd)` and a bare `Yards` say how much is there, not how many rolls.
    names: [
      'remaining',
      'left',
      'length left',
      'on hand',
      'in stock',
      'stock',
      'balance',
      'yardage',
      'quantity*',
      'qty*',
      '*',
    ],
    kind: 'stock',
    takesRowUnit: true,
  },
  dyeLot: { title: 'Dye lot', names: ['lot', 'batch'] },
  shelf: { title: 'Shelf', names: ['location', 'rack', 'bin'] },
  price: { title: 'Price', names: ['unit price', 'cost'] },
  priceUnit: { title: 'Price per' },
  oneWay: { title: 'One way', names: ['oneway', 'directional'] },
} satisfies Record<string, Column>;

type Field = keyof typeof ROLL_COLUMNS;

export type StockList = Table<Field>;

const MATERIAL_NAMES: [Material, RegExp][] = [
  ['Laminate', /lamin|mylar/],
  ['Dacron', /dacron/],
  ['Sunbrella', /sunbrella/],
  ['Nylon', /nylon/],
  ['Mesh', /mesh|shade ?cloth/],
  ['Other', /^other$/],
];

const WEIGHT_NAMES: [WeightUnit, RegExp][] = [
  ['g/m²', /gsm|g ?\/ ?m|\bg\b/],
  ['oz/yd²', /yd|osy/],
  ['sm oz', /sm ?oz|sailmaker/],
];

export const openStockList = (text: string): StockList =>
  readTable<Field>(text, {
    columns: ROLL_COLUMNS,
    isHeader: ({ label, width, original, remaining }) => Boolean(label && width && (original || remaining)),
    needs: 'its Label, Width and Length columns',
  });

const materialIn = (text: string) => MATERIAL_NAMES.find(([, names]) => names.test(searchKey(text)))?.[0];

/** The number that starts a cell, and the words after it. */
function splitAmount(cell: string): [amount: string, rest: string] {
  const rest = /[a-z/].*/is.exec(cell)?.[0] ?? '';
  return [cell.slice(0, cell.length - rest.length), rest.trim().toLowerCase()];
}

function weightOf(cells: Cells<Field>, material: Material): Pick<RollDraft, 'weightOz' | 'weightUnit'> {
  const [amount, word] = splitAmount(cells.raw('weight'));
  const said = (word || cells.raw('weightUnit') || cells.heading('weight')?.text || '').toLowerCase();
  const named = WEIGHT_NAMES.find(([, names]) => names.test(said))?.[0];
  // A plain ounce is the sailmaker's for sailcloth, and per square yard for canvas and mesh.
  const weightUnit = named ?? (material === 'Sunbrella' || material === 'Mesh' ? 'oz/yd²' : 'sm oz');
  if (!cells.raw('weight')) return { weightOz: null, weightUnit };
  if (!named && (word ? !/^(oz|ounce)/.test(word) : /\b(kg|lbs?)\b/.test(said)))
    cells.fail('weight', 'Give the cloth’s weight in oz or g/m²');
  return { weightOz: toSailmakerOz(cells.amount('weight', amount), weightUnit), weightUnit };
}

/** `priceUnit` is undefined where the list does not say what the price buys. */
function priceOf(cells: Cells<Field>) {
  const [amount, word] = splitAmount(cells.raw('price').replace(/[$€£¥]/g, ''));
  const per = word.replace(/^(\/|per)/, '') || cells.raw('priceUnit');
  const unit = per ? unitNamed(per) : cells.heading('price')?.unit;
  const priceUnit = unit === 'yd' || unit === 'm' ? unit : undefined;
  if (!cells.raw('price')) return { priceCents: null, priceUnit };
  if (!priceUnit && (per || unit)) cells.fail('price', 'Give the price as a number, per yd or per m');
  return { priceCents: Math.round(100 * cells.amount('price', amount)), priceUnit };
}

export interface StockListReading extends ListReading<RollDraft> {
  /** The longest roll that only the Longest roll setting keeps out, or 0. */
  overlong: Length;
}

export function readStockList(
  list: StockList,
  options: SheetOptions & Pick<Settings, 'unitSystem' | 'longestRoll'>,
): StockListReading {
  const usualPriceUnit = options.unitSystem === 'metric' ? 'm' : 'yd';
  const unknownMaterials = new Set<string>();
  let pricesAssumed = false;
  let overlong = NOTHING;

  const reading = readRows<Field, RollDraft>(list, options, (cells) => {
    const [width, original, remaining] = [
      cells.length('width'),
      cells.length('original'),
      cells.length('remaining'),
    ];
    const lengthField = original === null && cells.heading('remaining') ? 'remaining' : 'original';
    const originalLength = original ?? remaining ?? cells.fail(lengthField, 'Enter a length');
    const label = cells.line('label') ?? '';
    const materialName = cells.line('material');
    const material = materialIn(materialName ?? label);
    const { priceCents, priceUnit } = priceOf(cells);
    const draft: RollDraft = {
      label,
      material: material ?? 'Other',
      color: cells.line('color'),
      ...weightOf(cells, material ?? 'Other'),
      width: width ?? cells.fail('width', 'Enter a width'),
      originalLength,
      remainingLength: remaining ?? originalLength,
      dyeLot: cells.line('dyeLot'),
      shelf: cells.line('shelf'),
      priceCents,
      priceUnit: priceUnit ?? usualPriceUnit,
      oneWay: cells.flag('oneWay'),
    };
    if (originalLength > options.longestRoll && originalLength <= LIMITS.longestRoll)
      overlong = longer(overlong, originalLength);
    cells.check(rollProblems(draft, options), {
      label: 'label',
      color: 'color',
      weightOz: 'weight',
      width: 'width',
      originalLength: lengthField,
      remainingLength: 'remaining',
      dyeLot: 'dyeLot',
      shelf: 'shelf',
      priceCents: 'price',
    });
    const labels = cells.copies(label, LIMITS.label);
    if (materialName && !material) unknownMaterials.add(materialName);
    pricesAssumed ||= priceCents !== null && !priceUnit;
    return labels.map((each) => ({ ...draft, label: each }));
  });

  if (unknownMaterials.size > 0)
    reading.notices.push(`Filed under the material Other: ${nameSome([...unknownMaterials])}.`);
  if (pricesAssumed)
    reading.notices.push(`The list does not say what a price buys, so prices are per ${usualPriceUnit}.`);
  return { ...reading, overlong };
}
