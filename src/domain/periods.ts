import { range } from 'es-toolkit/math';
import { addDays, daysBetween, formatDay, weekOf } from './days';
import type { Day } from './records';

export const SPANS = ['Week', 'Month'] as const;
export type Span = (typeof SPANS)[number];

/** A week from Monday, or a calendar month. Both its days are in it. */
export interface Period {
  span: Span;
  first: Day;
  last: Day;
}

const firstOfMonth = (day: Day) => `${day.slice(0, 8)}01`;

export function periodOf(span: Span, day: Day): Period {
  if (span === 'Week') {
    const [first = day] = weekOf(day);
    return { span, first, last: addDays(first, 6) };
  }
  const first = firstOfMonth(day);
  return { span, first, last: addDays(firstOfMonth(addDays(first, 31)), -1) };
}

export const daysIn = ({ first, last }: Period) =>
  range(daysBetween(first, last) + 1).map((index) => addDays(first, index));

export const holdsDay = ({ first, last }: Period, day: Day) => first <= day && day <= last;

/** `4 – 10 Jan 2027`, `28 Dec 2026 – 3 Jan 2027` or `Jan 2027`. */
export function formatPeriod({ span, first, last }: Period): string {
  const [from, to] = [formatDay(first).split(' '), formatDay(last).split(' ')];
  if (span === 'Month') return to.slice(1).join(' ');
  const differing = from[2] !== to[2] ? 3 : from[1] !== to[1] ? 2 : 1;
  return `${from.slice(0, differing).join(' ')} – ${to.join(' ')}`;
}
