import { LIMITS } from '../../domain/validation';
import { checkpoint, type Progress } from '../../longWork';
import { Refusal } from '../input';
import type { Claim, Column, FieldRule, Holding } from './columns';
import { type Grid, hasFigures, isFigure, type Line } from './grid';
import { measureIn } from './measures';

/** A title and notes may stand above the header, within this many lines. */
const HEADER_WITHIN = 100;
const MOST_TABLES = 100;
export const LINES_PER_STEP = 50;

/** Cut lists or stock lists. */
export interface ListKind<Field extends string> {
  rules: Record<Field, FieldRule>;
  claimOf(heading: string): Claim<Field>;
  /** The field that names a row. */
  naming: Field;
  /** What these fields lack to make a list. */
  missing(has: (field: Field) => boolean): Field[];
  /** Corrects what the headings suggest by what the columns hold. */
  review(columns: Column<Field>[], holding: Holding<Field>): void;
  /** The fields that a column which is taken for nothing could be, beside those that the others hold. */
  doubtsOf(column: Column<Field>, holding: Holding<Field>): Field[];
}

/** The lines under one header. A sheet may hold several tables. */
export interface Section {
  header: string[];
  lines: Line[];
}

export function isHeader<Field extends string>(cells: readonly string[], kind: ListKind<Field>): boolean {
  const fields = new Set(cells.map((cell) => (isFigure(cell) ? undefined : kind.claimOf(cell).field)));
  return kind.missing((field) => fields.has(field)).length === 0;
}

/** Where the first header is by its names, or -1. */
export function namedHeaderIn<Field extends string>({ lines }: Grid, kind: ListKind<Field>): number {
  return lines.slice(0, HEADER_WITHIN).findIndex(({ cells }) => isHeader(cells, kind));
}

const filled = (cells: readonly string[]) => cells.filter(Boolean).length;
const GROUP = /^(cut|cutting|finished|size|dimension)(?!.*\b(list|sheet)\b)/i;

/** A header may take two lines, with `Cut size (mm)` over both Width and Length, and Code over an empty cell. */
function headerAt<Field extends string>(lines: readonly Line[], at: number, kind: ListKind<Field>): string[] {
  const [line, above] = [lines[at], lines[at - 1]];
  const cells = line?.cells ?? [];
  if (!above || above.number + 1 !== line?.number || above.cells.some(isFigure)) return [...cells];
  const isTitle = filled(above.cells) === 1 && above.cells[0] !== '';
  let group = '';
  return Array.from({ length: Math.max(cells.length, isTitle ? 0 : above.cells.length) }, (_, index) => {
    const [cell = '', top = ''] = [cells[index], isTitle ? '' : above.cells[index]];
    if (top) group = GROUP.test(top) ? top : '';
    const { field } = kind.claimOf(cell);
    const grouped = `${group} ${cell}`;
    return group && field && kind.rules[field].kind && kind.claimOf(grouped).field ? grouped : cell || top;
  });
}

/** Whether a line such as `, mm, mm` gives the units of the columns of lengths, and nothing else in them. */
function isUnits<Field extends string>(cells: string[], header: string[], kind: ListKind<Field>): boolean {
  const underLengths = cells.filter((cell, index) => {
    const { field } = kind.claimOf(header[index] ?? '');
    return cell && field && (kind.rules[field].kind || field === 'size');
  });
  // One unit beside a name is a row whose figure is missing.
  const name = cells.find((_, index) => kind.claimOf(header[index] ?? '').field === kind.naming) ?? '';
  const isNamed = /^[\p{L}\d]/u.test(name) && kind.claimOf(name).field !== 'unit';
  return underLengths.length > Number(isNamed) && underLengths.every(measureIn);
}

/** Where the rows start in a list whose headings are not known, and whether a header stands over them. */
function startByShape(lines: readonly Line[]): { at: number; headed: boolean } {
  const first = lines.slice(0, HEADER_WITHIN).findIndex(({ cells }) => hasFigures(cells));
  if (first < 0)
    throw new Refusal('No list was found here. It needs a row for each item, with its width and length.');
  const above = lines[first - 1]?.cells ?? [];
  const headed = filled(above) > 1 && !above.some(isFigure);
  return { at: first - Number(headed), headed };
}

const DITTO = /^(["“”〃„]|''|-?"-?|ditto|do\.|same as above)$/i;
const isDitto = (cell: string) => DITTO.test(cell);
/** No field takes a longer text, and repeating one would take time out of all proportion to the file. */
const repeatable = (cell = '') => (cell.length <= LIMITS.notes ? cell : undefined);

/** Splits a sheet at its headers. `outside` are the lines with figures that belong to no table of this kind. */
export async function sectionsOf<Field extends string>(
  grid: Grid,
  kind: ListKind<Field>,
  progress?: Progress,
) {
  const { lines } = grid;
  const named = namedHeaderIn(grid, kind);
  const { at: start, headed } = named < 0 ? startByShape(lines) : { at: named, headed: true };
  const outside = lines.slice(0, start).filter(({ cells }) => hasFigures(cells));
  const sections: Section[] = headed ? [] : [{ header: [], lines: [] }];
  let section = sections[0];

  for (let at = start; at < lines.length; at++) {
    if (at % LINES_PER_STEP === 0) await checkpoint(progress, at / lines.length);
    const [line, before] = [lines[at], lines[at - 1]];
    if (!line) continue;
    const { cells } = line;
    const isWords = !cells.some(isFigure);
    if (at === start ? headed : isWords && isHeader(cells, kind)) {
      let header = headerAt(lines, at, kind);
      const units = lines[at + 1]?.cells ?? [];
      if (isUnits(units, header, kind)) {
        header = Array.from({ length: Math.max(header.length, units.length) }, (_, index) => {
          const [text = '', unit] = [header[index], units[index]];
          return unit && (text || measureIn(unit)) ? `${text} (${unit})` : text;
        });
        at++;
      }
      // A printed list repeats its header on each page.
      if (section?.header.join() === header.join()) continue;
      // What looked like a header, and had no figures under it, was part of the title.
      if (sections.length === 1 && section?.lines.every((each) => !each.cells.some(isFigure))) sections.pop();
      if (sections.push((section = { header, lines: [] })) > MOST_TABLES)
        throw new Refusal(`This sheet has more than ${MOST_TABLES} tables. Split it and import each part.`);
      continue;
    }
    if (isWords) {
      // After a gap, other headings start a table of something else, such as hardware.
      const headings = cells.filter((cell) => kind.claimOf(cell).field).length;
      if (headings > 1 && line.number > (before?.number ?? 0) + 1) section = undefined;
    }
    if (!section) {
      if (!isWords) outside.push(line);
      continue;
    }
    const above = section.lines.at(-1)?.cells;
    section.lines.push(
      above && cells.some(isDitto)
        ? {
            ...line,
            cells: cells.map((cell, index) => (isDitto(cell) ? (repeatable(above[index]) ?? cell) : cell)),
          }
        : line,
    );
  }
  return { sections, outside };
}
