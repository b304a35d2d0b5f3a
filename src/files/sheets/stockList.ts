import { toSailmakerOz } from '../../domain/cloth';
import { type DecimalMark, type Length, longer, NOTHING } from '../../domain/lengths';
import type { Material, RollDraft, Settings, WeightUnit } from '../../domain/records';
import { codeKey, nameSome, searchKey } from '../../domain/text';
import { LIMITS, rollProblems } from '../../domain/validation';
import { between, type Progress } from '../../longWork';
import { type Cells, splitFigure } from './cells';
import { isBlank, plainFigure } from './figures';
import type { Grid } from './grid';
import { type PriceBasis, priceOf } from './prices';
import { type RollField, STOCK_LIST } from './rollFields';
import { lengthsOf } from './rollLengths';
import { type ListChoices, type ListReading, namer, readRows, shortened } from './rows';
import { readTable } from './table';

export interface ListedRoll extends RollDraft {
  isOffcut: boolean;
  isArchived: boolean;
  /** False where the row leaves out what remains, so that it says nothing of a roll that the loft has. */
  isCounted: boolean;
}

/** A roll that the loft has. */
export interface KnownRoll {
  id: string;
  width: Length;
  originalLength: Length;
  remainingLength: Length;
  archivedAt: number | null;
}

export interface StockListChoices extends ListChoices<RollField> {
  priceBasis?: PriceBasis;
}

export interface StockListReading extends ListReading<RollField, ListedRoll> {
  /** The longest roll that only the Longest roll setting keeps out, or 0. */
  overlong: Length;
  /** The first price for which the list does not say what it buys. Such prices wait for `priceBasis`. */
  barePrice?: string;
}

interface Options extends StockListChoices, Pick<Settings, 'unitSystem' | 'longestRoll' | 'currency'> {
  decimalMark: DecimalMark;
  /** The loft's rolls, by the keys of their labels. */
  known?: ReadonlyMap<string, readonly KnownRoll[]>;
}

const MATERIAL_NAMES: [Material, RegExp][] = [
  ['Laminate', /lamin|mylar/],
  ['Dacron', /dacron/],
  ['Sunbrella', /sunbrella/],
  ['Nylon', /nylon/],
  ['Mesh', /mesh|shade ?cloth/],
  ['Other', /^other$/],
];

const WEIGHT_NAMES: [WeightUnit, RegExp][] = [
  ['g/m²', /gsm|gr? ?\/ ?q?m|\bgr?\b/],
  ['oz/yd²', /yd|osy/],
  ['sm oz', /sm ?oz|sailmaker/],
];

function materialIn(text: string | null): Material | undefined {
  const key = text && searchKey(text);
  return key ? MATERIAL_NAMES.find(([, names]) => names.test(key))?.[0] : undefined;
}

function weightOf(cells: Cells<RollField>, material: Material): Pick<RollDraft, 'weightOz' | 'weightUnit'> {
  const cell = isBlank(cells.raw('weight')) ? '' : cells.raw('weight');
  const [figure, word] = splitFigure(plainFigure(cell));
  const said = (word || cells.raw('weightUnit') || cells.column('weight')?.text || '').toLowerCase();
  const named = WEIGHT_NAMES.find(([, names]) => names.test(said))?.[0];
  // A plain ounce is the sailmaker's for sailcloth, and per square yard for canvas and mesh.
  const weightUnit = named ?? (material === 'Sunbrella' || material === 'Mesh' ? 'oz/yd²' : 'sm oz');
  if (!cell) return { weightOz: null, weightUnit };
  const weight = cells.number('weight', figure);
  if (!named && (word ? !/^(oz|ounce)/.test(said) : /\b(kg|lbs?)\b/.test(said)))
    cells.fail('weight', 'Give the cloth’s weight in oz or g/m²');
  return { weightOz: toSailmakerOz(weight, weightUnit), weightUnit };
}

export async function readStockList(
  grid: Grid,
  options: Options,
  progress?: Progress,
): Promise<StockListReading> {
  const table = await readTable(grid, STOCK_LIST, options, between(progress, 0, 0.3));
  // A label that we make up must not name one of the loft's rolls, which a recount would then change.
  const nextLabel = namer(table, 'label', 'R', options.known?.keys());
  const [unknownMaterials, foreignCurrencies] = [new Set<string>(), new Set<string>()];
  let barePrice: string | undefined;
  let overlong = NOTHING;

  function draftsOf(cells: Cells<RollField>) {
    const status = cells.raw('status');
    if (/^(on |back ?)order|^ordered/i.test(status)) return 'as still on order';
    if (/^(empty|used up|finished|out of stock|sold( out)?|gone)$/i.test(status) && !cells.raw('remaining'))
      return 'as empty';
    const [given, cloth, color] = [cells.line('label'), cells.line('material'), cells.line('color')];
    const material =
      materialIn(cloth) ?? materialIn(cells.line('product')) ?? (cloth ? undefined : materialIn(given));
    // `Stamoid Top` is Other, and `Dacron HT` is Dacron, but either name is worth keeping.
    const product =
      cells.line('product') ?? (cloth && codeKey(cloth) !== material?.toLowerCase() ? cloth : null);
    const shortProduct = product && shortened(product, LIMITS.name);
    const name = given ?? (product ?? cloth)?.concat(color ? ` ${color}` : '') ?? nextLabel();
    const label = shortened(name, LIMITS.label);
    const [stored] = options.known?.get(codeKey(label)) ?? [];
    const lengths = lengthsOf(cells, stored);
    if (cells.raw('remaining') && !cells.raw('original') && !cells.lacksUnit && lengths.originalLength === 0)
      return 'as empty';
    const { foreign, isBare, priceCents, priceUnit } = priceOf(cells, lengths, options);
    const draft: ListedRoll = {
      label,
      material: material ?? 'Other',
      product: shortProduct,
      color,
      ...weightOf(cells, material ?? 'Other'),
      ...lengths,
      dyeLot: cells.line('dyeLot'),
      shelf: cells.line('shelf'),
      priceCents: foreign ? null : priceCents,
      priceUnit,
      oneWay: cells.flag('oneWay'),
      notes: cells.notes(
        label !== name && name,
        shortProduct !== product && given !== null && product,
        foreign ? `${cells.column('price')?.text}: ${cells.raw('price')} (${foreign})` : null,
      ),
      isOffcut: /off-?cut|remnant/i.test(status),
      isArchived: /archiv/i.test(status),
    };
    const { originalLength } = draft;
    const longestRoll = longer(options.longestRoll, stored?.originalLength ?? NOTHING);
    if (originalLength > longestRoll && originalLength <= LIMITS.longestRoll)
      overlong = longer(overlong, originalLength);
    cells.check(rollProblems(draft, { unitSystem: options.unitSystem, longestRoll }), {
      label: 'label',
      product: 'product',
      color: 'color',
      weightOz: 'weight',
      width: 'width',
      originalLength: cells.raw('original') ? 'original' : 'remaining',
      remainingLength: 'remaining',
      dyeLot: 'dyeLot',
      shelf: 'shelf',
      priceCents: 'price',
      notes: 'notes',
    });
    const labels = cells.copies(label, LIMITS.label);
    if (cloth && !material) unknownMaterials.add(cloth);
    if (foreign) foreignCurrencies.add(foreign);
    else if (isBare) barePrice ??= cells.raw('price').slice(0, 20);
    return labels.map((each) => ({ ...draft, label: each }));
  }

  const reading = await readRows(table, options, draftsOf, between(progress, 0.3, 1));
  if (unknownMaterials.size > 0)
    reading.notices.push(`Filed under the material Other: ${nameSome([...unknownMaterials])}.`);
  if (foreignCurrencies.size > 0)
    reading.notices.push(
      `This loft’s prices are in ${options.currency.trim()}, so those in ${nameSome([...foreignCurrencies])} go in each roll’s notes, and are not used for costs.`,
    );
  return { ...reading, overlong, barePrice };
}
