import { sortBy } from 'es-toolkit/array';
import { searchKey, tidyLine } from '../../domain/text';
import type { Column, ColumnChoices } from './columns';
import { columnLetter, type Grid, isFigure } from './grid';
import type { ListKind, Section } from './sections';

/** A column that is hidden or empty gives way to any that is in use. */
const [HIDDEN_RANK, EMPTY_RANK] = [1000, 2000];

const isFeetAndInches = (feet: Column<string>, inches: Column<string>) =>
  feet.measure?.unit === 'ft' &&
  inches.measure?.unit === 'in' &&
  feet.name === (inches.name || feet.name) &&
  feet.values.every((cell) => /^\d+$/.test(cell)) &&
  inches.values.every((cell) => !(parseFloat(cell) >= 12));

/** Finds the columns that are part of the one before them: its own unit, or the inches after its feet. */
function joinParts<Field extends string>(columns: Column<Field>[], { rules }: ListKind<Field>): void {
  const isUnit = ({ name }: Column<Field>) => /\b(units?|uom|einheit|unite)\b/.test(name);
  const isLength = ({ field }: Column<Field>) => !!field && !!rules[field].kind;
  const units = columns.filter((column) => isUnit(column) && (column.field ?? 'unit') === 'unit');
  for (const [at, column] of columns.entries()) {
    const owner = columns[at - 1];
    if (!owner?.field || owner.isPart) continue;
    // One Unit column after the lengths speaks for them all. One between them speaks only for the first.
    const isOwnUnit =
      units.includes(column) &&
      (units.length > 1 ||
        (!columns.slice(0, at - 1).some(isLength) && isLength(owner) && columns.slice(at).some(isLength)));
    if (isOwnUnit) owner.unitAt = column.index;
    else if (isLength(owner) && isFeetAndInches(owner, column)) owner.inchesAt = column.index;
    else continue;
    Object.assign(column, { field: isOwnUnit ? 'unit' : owner.field, isPart: true, doubt: undefined });
  }
}

function applyChoices<Field extends string>(
  columns: Column<Field>[],
  choices: ColumnChoices<Field>,
  { rules }: ListKind<Field>,
): void {
  for (const column of columns) {
    const { field, unit } = choices[column.key] ?? {};
    if (field === undefined) continue;
    for (const other of columns) {
      if (field && other.field === field && !other.isPart && !rules[field].isSum) other.field = null;
      if (other.unitAt === column.index) other.unitAt = undefined;
      if (other.inchesAt === column.index) other.inchesAt = undefined;
    }
    Object.assign(column, { field, isPart: false }, unit && { measure: { unit }, unitAt: undefined });
  }
}

/** What each column is taken for: by its heading, then by what it holds, then as the person says. */
export async function columnsOf<Field extends string>(
  { header, lines }: Section,
  width: number,
  { hiddenColumns }: Grid,
  kind: ListKind<Field>,
  choices: ColumnChoices<Field>,
  giveWay: () => Promise<void>,
): Promise<Column<Field>[]> {
  const claims = [];
  for (let index = 0; index < width; index++) {
    await giveWay();
    const heading = header[index] ?? '';
    const values = lines.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    if (!heading && values.length === 0) continue;
    const { name, measure, field, rank } = kind.claimOf(heading);
    const [words, letter] = [tidyLine(heading.slice(0, 80)), columnLetter(index)];
    const isRepeat = header.indexOf(heading) < index;
    const text = !words ? `Column ${letter}` : isRepeat ? `${words}, column ${letter}` : words;
    const key = `:${searchKey(text)}`;
    const column: Column<Field> = { key, index, text, name, measure, values, field: null };
    const handicap = values.length === 0 ? EMPTY_RANK : hiddenColumns?.has(index) ? HIDDEN_RANK : 0;
    claims.push({ column, field, rank: rank + handicap });
  }

  const best = new Map<Field, number>();
  for (const { column, field, rank } of sortBy(claims, ['rank'])) {
    if (field && !best.has(field)) {
      best.set(field, rank);
      column.field = field;
    } else if (field && best.get(field) === rank && column.values.some(isFigure) && field !== kind.naming)
      column.doubt = [field];
  }
  const columns = claims.map(({ column }) => column);
  joinParts(columns, kind);
  const holding = (field: Field) => columns.find((column) => column.field === field);
  kind.review(columns, holding);
  // Where the headings say little, a first column of words names the rows.
  const [first] = columns;
  const isNames = first && !first.field && first.values.some((cell) => /\p{L}{3}|^\p{L}/u.test(cell));
  if (isNames && !best.has(kind.naming) && (!first.name || best.size < 2)) first.field = kind.naming;
  const unknown = columns.filter(({ field, doubt }) => !field && !doubt);
  applyChoices(columns, choices, kind);

  // Until the sizes are found, any column of numbers may be one of them.
  if (kind.missing((field) => !!holding(field)).length > 0) return columns;
  for (const column of unknown) {
    await giveWay();
    const doubt = kind.doubtsOf(column, (field) =>
      columns.find((other) => other !== column && other.field === field),
    );
    // An answered doubt stays in view, so that the answer can be changed.
    if (column.field ? doubt.includes(column.field) : doubt.length > 0) column.doubt = doubt;
  }
  return columns;
}
