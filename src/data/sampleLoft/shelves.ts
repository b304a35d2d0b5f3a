import type { Length } from '../../domain/lengths';
import type { Material } from '../../domain/records';
import { addRolls } from '../commands';
import type { Workshop } from './workshop';

type Stocked = [
  label: string,
  material: Material,
  product: string,
  color: string,
  weightOz: number | null,
  dyeLot: string,
  shelf: string,
  priceCents: number,
  inchesWide: number,
  original: number,
  remaining: number,
];

// prettier-ignore
const ROLLS = {
  dacron:   ['Dacron 7.3 white',   'Dacron',    'Challenge High Aspect', 'White',    7.3,  '4471',  'A1', 2150,  54, 50, 50],
  tanbark:  ['Dacron 5.4 tanbark', 'Dacron',    'Contender Supercruise', 'Tanbark',  5.4,  '3920',  'A3', 1980,  36, 40, 13],
  laminate: ['Laminate grey',      'Laminate',  'DCX',                   'Grey',     null, '2207',  'A2', 4200,  60, 50, 42],
  navy:     ['Sunbrella navy',     'Sunbrella', 'Sunbrella Plus',        'Navy',     null, 'N-208', 'B2', 3400,  46, 60, 12],
  burgundy: ['Sunbrella burgundy', 'Sunbrella', 'Sunbrella Canvas',      'Burgundy', null, 'B-114', 'B1', 3150,  54, 30, 24],
  stamoid:  ['Stamoid white',      'Other',     'Stamoid Top',           'White',    null, '8812',  'B3', 4600,  59, 30, 16],
  mesh:     ['Shade mesh sand',    'Mesh',      'Commercial 95',         'Sand',     null, 'S-17',  'C1', 1625, 118, 40, 31],
} satisfies Record<string, Stocked>;

export type Shelves = Record<keyof typeof ROLLS, { rollId: string; width: Length }>;

export async function stockShelves(shop: Workshop): Promise<Shelves> {
  const drafts = Object.values(ROLLS).map(
    ([
      label,
      material,
      product,
      color,
      weightOz,
      dyeLot,
      shelf,
      priceCents,
      inches,
      original,
      remaining,
    ]) => ({
      ...{ label, material, product, color, weightOz, dyeLot, shelf, priceCents },
      weightUnit: 'sm oz' as const,
      priceUnit: shop.metric ? ('m' as const) : ('yd' as const),
      oneWay: false,
      width: shop.size(inches),
      originalLength: shop.stock(original),
      remainingLength: shop.stock(remaining),
    }),
  );
  const ids = await shop.run(addRolls(drafts));
  return Object.fromEntries(
    Object.keys(ROLLS).map((name, index) => [name, { rollId: ids[index], width: drafts[index]?.width }]),
  ) as Shelves;
}
