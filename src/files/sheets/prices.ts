import { type Length, NM_PER, type UnitSystem } from '../../domain/lengths';
import type { PriceUnit } from '../../domain/records';
import { type Cells, splitFigure } from './cells';
import { isBlank, plainFigure } from './figures';
import type { Measure } from './measures';
import type { RollField } from './rollFields';

/** What a price buys, for a list that does not say. */
export const PRICE_BASES = {
  m: { unit: 'm' },
  yd: { unit: 'yd' },
  'm²': { unit: 'm', square: true },
  'yd²': { unit: 'yd', square: true },
  roll: { of: 'roll' },
} satisfies Record<string, Measure>;

export type PriceBasis = keyof typeof PRICE_BASES;

/** Each currency's code, and the signs that it is written with. */
const SIGNS = Object.entries({
  EUR: '€ EURO EUROS',
  GBP: '£',
  USD: '$ US$',
  CAD: '$ C$ CA$',
  AUD: '$ A$ AU$',
  NZD: '$ NZ$',
  SGD: '$ S$',
  HKD: '$ HK$',
  MXN: '$ MX$',
  BRL: 'R$',
  CHF: 'FR SFR',
  SEK: 'KR',
  NOK: 'KR',
  DKK: 'KR',
  ISK: 'KR',
  PLN: 'ZŁ',
  CZK: 'KČ',
  JPY: '¥ ￥',
  CNY: '¥ RMB',
  INR: '₹ RS',
  ZAR: 'R',
  TRY: '₺',
  THB: '฿',
}).map(([code, signs]) => [code, ...signs.split(' ')]);

const WRITTEN = [...new Set(SIGNS.flat())]
  .sort((a, b) => b.length - a.length)
  .map((sign) => sign.replace('$', '\\$'));
const CURRENCY = new RegExp(`(^|[^a-z])(${WRITTEN.join('|')})(?![a-z])(?:\\.(?!\\d\\d?$))?`, 'i');

const signIn = (text: string) => CURRENCY.exec(text)?.[2]?.toUpperCase();
const currencyOf = (text: string) => signIn(text) ?? text.trim().slice(0, 8).toUpperCase();

/** Whether two signs or codes can be the same money. A bare `$` can be any dollar. */
const canBeSame = (a: string, b: string) =>
  a === b || SIGNS.some((signs) => signs.includes(a) && signs.includes(b));

export interface Price {
  priceCents: number | null;
  priceUnit: PriceUnit;
  /** The list's currency, where it is not the loft's. */
  foreign?: string;
  /** The list does not say what the price buys. */
  isBare?: boolean;
}

interface PriceOptions {
  unitSystem: UnitSystem;
  /** The loft's sign. A loft with none takes any price. */
  currency: string;
  priceBasis?: PriceBasis;
}

/** The row's price, for a metre or a yard of the roll's length. */
export function priceOf(
  cells: Cells<RollField>,
  roll: { width: Length; originalLength: Length },
  options: PriceOptions,
): Price {
  const usual = options.unitSystem === 'metric' ? 'm' : 'yd';
  const column = cells.column('price');
  const cell = cells.raw('price').slice(0, 60);
  const text = cell.replace(CURRENCY, '$1').trim();
  const [figure, rest] = splitFigure(plainFigure(text).replace(/[.,][-–]+/, ''));
  const per = rest || cells.raw('priceUnit');
  const ofRoll = column && /\broll/i.test(column.text) ? PRICE_BASES.roll : undefined;
  const stated: Measure | undefined = per
    ? cells.measureIn(per)
    : (column?.measure ?? ofRoll ?? (column && cells.statedMeasure('price')));
  const basis: Measure | undefined = stated ?? (options.priceBasis && PRICE_BASES[options.priceBasis]);
  const priceUnit = basis?.unit ? (/m$/.test(basis.unit) ? 'm' : 'yd') : usual;
  if (isBlank(text) || /^(poa|on request)$/i.test(text))
    return { priceCents: null, priceUnit: cells.measureIn(cells.raw('priceUnit')) ? priceUnit : usual };

  const amount = cells.number('price', figure);
  if ((per && !stated) || (basis && !basis.unit && basis.of !== 'roll'))
    cells.fail('price', 'Give the price for a length, an area or the roll');
  const bought = !basis
    ? 0
    : !basis.unit
      ? roll.originalLength
      : NM_PER[basis.unit] * (basis.square ? NM_PER[basis.unit] / roll.width : 1);
  const priceCents = bought
    ? Math.round(Number(((100 * amount * NM_PER[priceUnit]) / bought).toFixed(4)))
    : null;
  const sign = signIn(cell) ?? (currencyOf(cells.raw('currency')) || signIn(column?.text ?? ''));
  const own = currencyOf(options.currency);
  return {
    priceCents,
    priceUnit,
    isBare: !stated,
    foreign: sign && own && !canBeSame(sign, own) ? sign : undefined,
  };
}
