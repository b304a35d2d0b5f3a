import { type Grid, MOST_COLUMNS, UNCALCULATED } from '../grid';
import type { Archive, Attributes } from './archive';
import { figureOf, SheetBuilder } from './sheetBuilder';

/** Comments, drawings and the record of changes hold text that is in no cell. */
const ASIDE = new Set(['annotation', 'frame', 'custom-shape', 'shapes', 'tracked-changes', 'dde-links']);
const SPACES = new Map(Object.entries({ s: ' ', tab: ' ', 'line-break': '\n', p: '\n' }));

const AROUND_NUMBER = /^([^\d-]*?)[-.,]?\d(?:[\d.,'’\s/]*\d)?(?:E[+-]?\d+)?[.,]?(.*)$/;

const countIn = (attribute: string | undefined) => Math.max(1, Math.floor(Number(attribute)) || 1);
const isHidden = (attributes: Attributes) => (attributes['table:visibility'] ?? 'visible') !== 'visible';

/**
 * A number is read at its stored value, between the words that its format shows, such as a unit or a currency.
 * Where the workbook `scales` what it shows, those words may not belong to the stored value, so the cell is read as shown.
 */
function cellText(attributes: Attributes, shown: string, scales: boolean): string {
  const type = attributes['office:value-type'];
  const value = Number(attributes['office:value']);
  if (attributes['calcext:value-type'] === 'error') return shown;
  if (type === 'percentage') return `${figureOf(100 * value)}%`;
  if (type === 'boolean') return attributes['office:boolean-value'] === 'true' ? 'TRUE' : 'FALSE';
  if (type === 'date') return attributes['office:date-value']?.slice(0, 10) ?? shown;
  if (type === 'currency' || type === 'float') {
    if (/^0\d+$/.test(shown) && Number(shown) === value) return shown;
    const [, before = '', after = ''] = AROUND_NUMBER.exec(shown.slice(0, 80)) ?? [];
    return scales && after.trim() ? shown : `${before}${figureOf(value)}${after}`.trim();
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
  let [isSpreadsheet, scales] = [false, false];

  function endCell(covered: boolean) {
    // A formula whose result is empty still has its paragraph.
    const isUncalculated = cell['table:formula'] && !cell['office:value-type'] && !shown;
    const text = covered ? '' : isUncalculated ? UNCALCULATED : cellText(cell, shown.trim(), scales);
    const end = column + countIn(cell['table:number-columns-repeated']);
    for (let at = column; text && at < Math.min(end, MOST_COLUMNS); at++) {
      cells[at] = text;
      builder.merge({ column: at, top: row, bottom: row + countIn(cell['table:number-rows-spanned']) - 1 });
    }
    column = end;
  }

  await archive.read('content.xml', {
    open(name, attributes) {
      if (asideDepth > 0 || ASIDE.has(name)) return void asideDepth++;
      if (name === 'p') paragraphDepth++;
      if (paragraphDepth > 0) shown += SPACES.get(name) ?? '';
      else if (name === 'table-cell' || name === 'covered-table-cell') [cell, shown] = [attributes, ''];
      else if (name === 'table-row') [line, column, cells] = [attributes, 0, []];
      else if (name === 'table-column') {
        const count = countIn(attributes['table:number-columns-repeated']);
        if (isHidden(attributes)) builder.hideColumns(column, count);
        column += count;
      } else if (name === 'table') [table, row, column] = [attributes, 1, 0];
      else if (name === 'style') style = attributes;
      else if (attributes['table:display'] === 'false') hiddenStyles.add(style['style:name']);
      else if (attributes['number:display-factor']) scales = true;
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
