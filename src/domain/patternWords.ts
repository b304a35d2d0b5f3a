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

/** `1 seam line and 6 notches`. */
export const describeMarks = (marks: readonly Mark[]) =>
  nameSome(
    Object.entries(groupBy(marks, ({ kind }) => kind)).map(([kind, { length }]) =>
      countOf(length, kind, kind === 'notch' ? 'notches' : undefined),
    ),
    Infinity,
  );
