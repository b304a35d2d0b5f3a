import { groupBy, uniq } from 'es-toolkit/array';
import { formatAllowance, mm, type UnitSystem } from './lengths';
import type { Mark, Pattern } from './pattern';
import { countOf, nameSome } from './text';

/** Each finish, such as `40 mm hem`, with the edges that have it. */
export function finishesOf({ edges }: Pattern, system: UnitSystem) {
  const byFinish = groupBy(edges, ({ finish, allowanceMm }) =>
    allowanceMm
      ? `${formatAllowance(mm(allowanceMm), system)} ${finish === 'raw' ? 'trim' : finish}`
      : 'No allowance',
  );
  return Object.entries(byFinish).map(([finish, alike]) => ({
    finish,
    edges: uniq(alike.map(({ name }) => name)).join(', '),
  }));
}

/** `6 notches and Reef 1`. A mark that has a label goes by that. */
export const describeMarks = (marks: readonly Mark[]) =>
  nameSome(
    Object.entries(groupBy(marks, ({ kind, label }) => label || kind)).map(([name, alike]) =>
      alike[0]?.label ? name : countOf(alike.length, name, name === 'notch' ? 'notches' : undefined),
    ),
    Infinity,
  );
