import { type Grid, MOST_COLUMNS, UNCALCULATED } from '../grid';
import type { Archive, Attributes } from './archive';
import { Scales } from './odsScales';
import { figureOf, SheetBuilder } from './sheetBuilder';

/** Comments, drawings and the record of changes hold text that is in no cell. */
const ASIDE = new Set(['annotation', 'frame', 'custom-shape', 'shapes', 'tracked-changes', 'dde-links']);
const USUAL_STYLE = 'table:default-cell-style-name';
const SPACES = new Map(Object.entries({ s: ' ', tab: ' ', 'line-break': '\n', p: '\n' }));

/** A number that is shown as `007` or `P-007`. */
const CODE = /^(?:[a-z]\D*)?(\d+)$/i;
const AROUND_NUMBER = /^([^\d-]*?)[-.,]?\d(?:[\d.,'’\s/]*\d)?(?:E[+-]?\d+)?[.,]?(.*)$/;

const countIn = (attribute: string | undefined) => Math.max(1, Math.floor(Number(attribute)) || 1);
const isHidden = (attributes: Attributes) => (attributes['table:visibility'] ?? 'visible') !== 'visible';

/**
 * A number is read at its stored value, between the words that its format shows, such as a unit or a currency.
 * Where the format divides it by a `scale`, the unit belongs to the result.
 */
function cellText(attributes: Attributes, shown: string, scale: number): string {
  const type = attributes['office:value-type'];
  const value = Number(attributes['office:value']);
  if (attributes['calcext:value-type'] === 'error') return shown;
  if (type === 'percentage') return `${figureOf(100 * value)}%`;
  if (type === 'boolean') return attributes['office:boolean-value'] === 'true' ? 'TRUE' : 'FALSE';
  if (type === 'date') return attributes['office:date-value']?.slice(0, 10) ?? shown;
  if (type === 'currency' || type === 'float') {
    if (Number(CODE.exec(shown)?.[1]) === value) return shown;
    const [, before = '', after = ''] = AROUND_NUMBER.exec(shown.slice(0, 80)) ?? [];
    return `${before}${figureOf(after.trim() ? value / scale : value)}${after}`.trim();
  }
  return shown || (attributes['office:string-value'] ?? '');
}

/** Null for an archive that is some other OpenDocument. */
export async function readOds(archive: Archive): Promise<Grid[] | null> {
  const builder = new SheetBuilder();
  const hiddenStyles = new Set<string | undefined>();
  let [table, style, line, cell]: [Attributes, Attributes, Attributes, Attributes] = [{}, {}, {}, {}];
  let cells: string[] = [];
  let [row, column, asideDepth, paragraphDepth, shown] = [1, 0, 0, 0, ''];
  let isSpreadsheet = false;
  const columnStyles = Array<string | undefined>(MOST_COLUMNS);
  const scales = new Scales();

  function endCell(covered: boolean) {
    // A formula whose result is empty still has its paragraph.
    const isUncalculated = cell['table:formula'] && !cell['office:value-type'] && !shown;
    const styleName = cell['table:style-name'] ?? line[USUAL_STYLE] ?? columnStyles[column];
    const text = covered
      ? ''
      : isUncalculated
        ? UNCALCULATED
        : cellText(cell, shown.trim(), scales.of(styleName));
    const end = column + countIn(cell['table:number-columns-repeated']);
    for (let at = column; text && at < Math.min(end, MOST_COLUMNS); at++) {
      cells[at] = text;
      builder.merge({ column: at, top: row, bottom: row + countIn(cell['table:number-rows-spanned']) - 1 });
    }
    column = end;
  }

  if (archive.has('styles.xml'))
    await archive.read('styles.xml', { open: (name, attributes) => scales.open(name, attributes) });
  await archive.read('content.xml', {
    open(name, attributes) {
      if (asideDepth > 0 || ASIDE.has(name)) return void asideDepth++;
      if (!isSpreadsheet) scales.open(name, attributes);
      if (name === 'p') paragraphDepth++;
      if (paragraphDepth > 0) shown += SPACES.get(name) ?? '';
      else if (name === 'table-cell' || name === 'covered-table-cell') [cell, shown] = [attributes, ''];
      else if (name === 'table-row') [line, column, cells] = [attributes, 0, []];
      else if (name === 'table-column') {
        const count = countIn(attributes['table:number-columns-repeated']);
        if (isHidden(attributes)) builder.hideColumns(column, count);
        columnStyles.fill(attributes[USUAL_STYLE], column, column + count);
        column += count;
      } else if (name === 'table') [table, row, column] = [attributes, 1, 0];
      else if (name === 'style') style = attributes;
      else if (attributes['table:display'] === 'false') hiddenStyles.add(style['style:name']);
      else if (name === 'spreadsheet') isSpreadsheet = true;
    },
    text(text) {
      if (paragraphDepth > 0 && asideDepth === 0) shown += text;
    },
    close(name) {
      if (asideDepth > 0) asideDepth--;
      else if (name === 'p') paragraphDepth--;
      else if (name === 'table-cell' || name === 'covered-table-cell') endCell(name !== 'table-cell');
      else if (name === 'table-row') {
        const repeats = countIn(line['table:number-rows-repeated']);
        builder.addLine(row, cells, isHidden(line), repeats);
        row += repeats;
      } else if (name === 'table')
        builder.endSheet(table['table:name'] ?? '', hiddenStyles.has(table['table:style-name']));
    },
  });
  return isSpreadsheet ? builder.sheets : null;
}
