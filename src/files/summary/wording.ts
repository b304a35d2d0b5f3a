import { memoize } from 'es-toolkit/function';
import { formatMoney } from '../../domain/cloth';
import { dayOf, formatDay } from '../../domain/days';
import { formatEdge, formatMillimetres, formatStockInFull } from '../../domain/lengths';
import type { Length, Rounding, UnitSystem } from '../../domain/lengths';

/** How this loft writes its figures. Each gives null for a value that is not set. */
export function wordingFor(system: UnitSystem, currencySymbol: string) {
  const unlessNull =
    <Value, Rest extends unknown[]>(format: (value: Value, ...rest: Rest) => string) =>
    (value: Value | null, ...rest: Rest) =>
      value === null ? null : format(value, ...rest);
  const dayText = memoize(formatDay);
  return {
    system,
    // Metres round to the centimetre, and a record on paper should lose nothing.
    edge: unlessNull((edge: Length) =>
      system === 'metric' ? formatMillimetres(edge) : formatEdge(edge, system),
    ),
    stock: unlessNull((length: Length, rounding: Rounding) => formatStockInFull(length, system, rounding)),
    money: unlessNull((cents: number) => formatMoney(cents, currencySymbol)),
    day: unlessNull((moment: number) => dayText(dayOf(moment))),
  };
}

export type Wording = ReturnType<typeof wordingFor>;
