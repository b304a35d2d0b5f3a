import { areaOfRectangle, lengthOf, nm, NM_PER, type Area, type Length } from './length';
import type { LengthKind, UnitSystem } from './units';

/** Cloth in hand rounds down and cloth wanted rounds up, so that neither flatters. */
export type Rounding = 'down' | 'up' | 'nearest';

const ROUND = { down: Math.floor, up: Math.ceil, nearest: Math.round };

/** How many whole steps of so many nanometres the length is. */
const countIn = (length: Length, step: number, rounding: Rounding) => ROUND[rounding](length / step);

export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatMillimetres = (length: Length, rounding: Rounding = 'nearest') =>
  `${formatCount(countIn(length, NM_PER.mm, rounding))} mm`;

const SIXTEENTH = NM_PER.in / 16;

/** `54 1/2`, with the fraction reduced. */
function fractionText(sixteenths: number): string {
  const whole = Math.floor(sixteenths / 16);
  const part = sixteenths % 16;
  if (part === 0) return String(whole);
  const common = part & -part;
  return `${whole ? `${whole} ` : ''}${part / common}/${16 / common}`;
}

export const inchesText = (length: Length, rounding: Rounding = 'nearest') =>
  fractionText(countIn(length, SIXTEENTH, rounding));

export function feetText(length: Length): string {
  const sixteenths = countIn(length, SIXTEENTH, 'nearest');
  const feet = Math.floor(sixteenths / 192);
  const rest = sixteenths % 192;
  if (feet === 0) return `${fractionText(rest)} in`;
  return rest ? `${feet} ft ${fractionText(rest)} in` : `${feet} ft`;
}

export const yardsText = (length: Length, rounding: Rounding = 'down') =>
  String(countIn(length, NM_PER.yd / 100, rounding) / 100);

/** To a tenth of a millimetre, so that half an inch shows as 12.7 mm. */
export const tenthsOf = (length: Length) => countIn(length, NM_PER.mm / 10, 'nearest');

const metres = (length: Length, rounding: Rounding) =>
  `${(countIn(length, NM_PER.cm, rounding) / 100).toFixed(2)} m`;

export const formatStock = (length: Length, system: UnitSystem, rounding: Rounding = 'down') =>
  system === 'metric' ? metres(length, rounding) : `${yardsText(length, rounding)} yd`;

/** For a roll's details, its ledger and a calculator's result, which give metric lengths to the millimetre. */
export const formatStockInFull = (length: Length, system: UnitSystem, rounding: Rounding = 'down') =>
  system === 'metric' ? formatMillimetres(length, rounding) : formatStock(length, system, rounding);

export const formatNeed = (length: Length, system: UnitSystem) => formatStock(length, system, 'up');

/** A ledger's `−1.5 yd`. A change too small for its figure is never shown as 0. */
export function formatChange(change: Length, system: UnitSystem): string {
  const size = nm(Math.abs(change));
  const figure = formatStockInFull(size, system, 'nearest');
  if (!change) return figure;
  const sign = change < 0 ? '−' : '+';
  return figure.startsWith('0 ') ? `${sign}<${formatStockInFull(size, system, 'up')}` : sign + figure;
}

const sizeText = (length: Length, system: UnitSystem, rounding: Rounding) =>
  system === 'metric' ? String(countIn(length, NM_PER.mm, rounding) / 10) : inchesText(length, rounding);

export const formatSize = (length: Length, system: UnitSystem, rounding: Rounding = 'nearest') =>
  `${sizeText(length, system, rounding)} ${system === 'metric' ? 'cm' : 'in'}`;

export const formatSizes = (width: Length, length: Length, system: UnitSystem) =>
  `${sizeText(width, system, 'nearest')} × ${formatSize(length, system)}`;

export const formatEdge = (length: Length, system: UnitSystem) =>
  system === 'metric' ? metres(length, 'nearest') : feetText(length);

export const formatAllowance = (length: Length, system: UnitSystem) =>
  system === 'metric' ? `${tenthsOf(length) / 10} mm` : formatSize(length, system);

const FORMATS = { size: formatSize, allowance: formatAllowance, edge: formatEdge, stock: formatStock };

export const formatLength = (length: Length, kind: LengthKind, system: UnitSystem) =>
  FORMATS[kind](length, system);

export function formatArea(area: Area, system: UnitSystem): string {
  const unit = system === 'metric' ? 'm' : 'ft';
  const square = areaOfRectangle(lengthOf(1, unit), lengthOf(1, unit));
  const hundredths = (100n * area + square / 2n) / square;
  return `${(Number(hundredths) / 100).toFixed(2)} ${unit}²`;
}
