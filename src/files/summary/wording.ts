import { memoize } from 'es-toolkit/function';
import { formatMoney } from '../../domain/cloth';
import { dayOf, formatDay } from '../../domain/days';
import { formatEdge, formatExact, formatStock, type Rounding, type UnitSystem } from '../../domain/lengths';

/** How this loft writes its figures. Each gives null for a value that is not set. */
export function wordingFor(system: UnitSystem, currencySymbol: string) {
  // Metres round to the centimetre, and a record on paper should lose nothing.
  const exactly = (text: string, mm: number) => (system === 'metric' ? `${text} (${formatExact(mm)})` : text);
  const unlessNull =
    <Rest extends unknown[]>(format: (value: number, ...rest: Rest) => string) =>
    (value: number | null, ...rest: Rest) =>
      value === null ? null : format(value, ...rest);
  const dayText = memoize(formatDay);
  return {
    system,
    edge: unlessNull((mm) => exactly(formatEdge(mm, system), mm)),
    stock: unlessNull((mm, rounding: Rounding) => exactly(formatStock(mm, system, rounding), mm)),
    money: unlessNull((cents) => formatMoney(cents, currencySymbol)),
    day: unlessNull((moment) => dayText(dayOf(moment))),
  };
}

export type Wording = ReturnType<typeof wordingFor>;
