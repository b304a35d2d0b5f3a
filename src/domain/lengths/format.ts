import { MM_PER, toSixteenths, toWholeMm, type LengthKind, type UnitSystem } from './units';

/** Cloth in hand rounds down and cloth wanted rounds up, so that neither flatters. */
export type Rounding = 'down' | 'up' | 'nearest';

export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatExact = (mm: number) => `${formatCount(mm)} mm`;

/** `54 1/2`, with the fraction reduced. */
export function inchesText(sixteenths: number): string {
  const whole = Math.floor(sixteenths / 16);
  const part = sixteenths % 16;
  if (part === 0) return String(whole);
  const common = part & -part;
  return `${whole ? `${whole} ` : ''}${part / common}/${16 / common}`;
}

export function feetText(mm: number): string {
  const sixteenths = toSixteenths(mm);
  const feet = Math.floor(sixteenths / 192);
  const rest = sixteenths % 192;
  if (feet === 0) return `${inchesText(rest)} in`;
  return rest ? `${feet} ft ${inchesText(rest)} in` : `${feet} ft`;
}

/** A figure that was typed comes back as typed, although its millimetres were rounded for storing. */
export function hundredths(mm: number, unit: 'm' | 'yd', rounding: Rounding): number {
  const nearest = Math.round((100 * mm) / MM_PER[unit]);
  const stored = toWholeMm(nearest / 100, unit);
  if (rounding === 'down' && stored > mm) return nearest - 1;
  if (rounding === 'up' && stored < mm) return nearest + 1;
  return nearest;
}

const metres = (mm: number, rounding: Rounding) => `${(hundredths(mm, 'm', rounding) / 100).toFixed(2)} m`;

export function formatStock(mm: number, system: UnitSystem, rounding: Rounding = 'down'): string {
  return system === 'metric' ? metres(mm, rounding) : `${hundredths(mm, 'yd', rounding) / 100} yd`;
}

export const formatNeed = (mm: number, system: UnitSystem) => formatStock(mm, system, 'up');

const sizeText = (mm: number, system: UnitSystem) =>
  system === 'metric' ? String(mm / 10) : inchesText(toSixteenths(mm));

export const formatSize = (mm: number, system: UnitSystem) =>
  `${sizeText(mm, system)} ${system === 'metric' ? 'cm' : 'in'}`;

export const formatSizes = (widthMm: number, lengthMm: number, system: UnitSystem) =>
  `${sizeText(widthMm, system)} × ${formatSize(lengthMm, system)}`;

export const formatEdge = (mm: number, system: UnitSystem) =>
  system === 'metric' ? metres(mm, 'nearest') : feetText(mm);

export const formatAllowance = (mm: number, system: UnitSystem) =>
  system === 'metric' ? formatExact(mm) : formatSize(mm, system);

const FORMATS = { size: formatSize, allowance: formatAllowance, edge: formatEdge, stock: formatStock };

export const formatLength = (mm: number, kind: LengthKind, system: UnitSystem) => FORMATS[kind](mm, system);

export function formatArea(mm2: number, system: UnitSystem): string {
  const [side, label] = system === 'metric' ? [MM_PER.m, 'm²'] : [MM_PER.ft, 'ft²'];
  return `${(Math.round((100 * mm2) / side ** 2 + 1e-7) / 100).toFixed(2)} ${label}`;
}
