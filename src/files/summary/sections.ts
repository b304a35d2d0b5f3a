import { groupBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import type { Owner, ReadRows } from './source';

/** The name and facts of a project or roll take about this many printed lines. */
const HEAD_LINES = 8;
const CHARACTERS_PER_LINE = 50;
/** This many lines are read and written in one step. */
const READ_LINES = 250;

/** `count` consecutive rows of one project or roll, starting at the index `from`. */
export interface Section<Of extends Owner> {
  owner: Of;
  from: number;
  count: number;
}

export const wholeOf = <Of extends Owner>(owner: Of): Section<Of> => ({
  owner,
  from: 0,
  count: owner.rowCount,
});

const headLinesOf = ({ notes }: Owner) => HEAD_LINES + (notes?.length ?? 0) / CHARACTERS_PER_LINE;
const linesPerRowOf = ({ rowCount, noteLength }: Owner) =>
  1 + noteLength / CHARACTERS_PER_LINE / (rowCount || 1);

/** Divides a section into as few equal ones as fit in `mostLines` each. */
function divide<Of extends Owner>({ owner, from, count }: Section<Of>, mostLines: number): Section<Of>[] {
  const mostRows = Math.floor((mostLines - headLinesOf(owner)) / linesPerRowOf(owner));
  const size = Math.ceil(count / Math.ceil(count / mostRows));
  return range(0, count, size).map((at) => ({ owner, from: from + at, count: Math.min(size, count - at) }));
}

/**
 * Puts the sections, in order, into groups of at most `mostLines` printed lines. A section is divided only if it
 * is too long for a group, and each of its pieces then has a group to itself.
 */
export function groupSections<Of extends Owner>(sections: readonly Section<Of>[], mostLines: number) {
  const groups: Section<Of>[][] = [];
  let room = 0;
  for (const section of sections) {
    const lines = headLinesOf(section.owner) + section.count * linesPerRowOf(section.owner);
    if (lines > mostLines) groups.push(...divide(section, mostLines).map((piece) => [piece]));
    else if (lines > room) groups.push([section]);
    else groups.at(-1)?.push(section);
    room = (lines > room ? mostLines : room) - lines;
  }
  return groups;
}

/** Hands each section's rows to `take`, in order. Short sections share a statement, and long ones come in pieces. */
export async function readSections<Of extends Owner, Row>(
  sections: readonly Section<Of>[],
  read: ReadRows<Row>,
  take: (section: Section<Of>, rows: Row[]) => Promise<void>,
): Promise<void> {
  for (const group of groupSections(sections, READ_LINES)) {
    const ids = group.map(({ owner }) => owner.id);
    // Only a section that is alone in its group can start after its first row.
    const [offset, limit] = [group[0]?.from ?? 0, sumBy(group, ({ count }) => count)];
    const rowsOf = groupBy(limit ? await read(ids, offset, limit) : [], (row) => row.ownerId);
    for (const section of group) await take(section, rowsOf[section.owner.id] ?? []);
  }
}
