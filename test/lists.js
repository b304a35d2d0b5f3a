// Reads lists as the import screens do, and writes small workbooks by hand.
import { strToU8, zipSync } from 'fflate';
import { toMm } from '../src/domain/lengths';
import { defaultSettings } from '../src/domain/records';
import { readCutList } from '../src/files/sheets/cutList';
import { openList, sheetOf } from '../src/files/sheets/open';
import { CUT_LIST } from '../src/files/sheets/panelFields';
import { STOCK_LIST } from '../src/files/sheets/rollFields';
import { NO_CHOICES } from '../src/files/sheets/rows';
import { readStockList } from '../src/files/sheets/stockList';

const OPTIONS = { ...defaultSettings('metric'), ...NO_CHOICES, decimalMark: '.' };

const reader = (kind, read) => async (content, options, progress) => {
  const file = { name: 'list', bytes: Buffer.from(content), encoding: options?.encoding };
  return read(
    sheetOf(await openList(file, kind, progress), options?.sheet),
    { ...OPTIONS, ...options },
    progress,
  );
};

export const cutList = reader(CUT_LIST, readCutList);
export const stockList = reader(STOCK_LIST, readStockList);

/** Each record as a line, then each bad row, and each open question. */
function described({ drafts, badRows, layout, bareNumbers }, describe, options) {
  const questions = [
    ...layout.missing.map((field) => `Which is ${field}?`),
    ...layout.open.map(({ text, doubt }) => `Is ${text} ${doubt.join(' or ')}?`),
    ...[...bareNumbers.keys()].filter((kind) => !options?.units?.[kind]).map((kind) => `Unit of ${kind}?`),
  ];
  if (questions.length > 0) return questions;
  return [...drafts.map(describe), ...badRows.map(({ number, cause }) => `Row ${number}: ${cause}`)];
}

export const panelsIn = async (content, options) =>
  described(
    await cutList(content, options),
    ({ code, width, length, seamAllowance }) =>
      `${code} ${toMm(width)}×${toMm(length)}+${toMm(seamAllowance)}`,
    options,
  );

export const rollsIn = async (content, options) =>
  described(
    await stockList(content, options),
    (roll) =>
      `${roll.label} ${toMm(roll.width)} wide, ${toMm(roll.remainingLength)} of ${toMm(roll.originalLength)}`,
    options,
  );

export const zipped = (parts) =>
  zipSync(Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, strToU8(text)])), {
    mtime: new Date(2027, 0, 1),
  });

const links = (targets) =>
  `<Relationships>${targets.map(([type, target], index) => `<Relationship Id="r${index}" Type="x/${type}" Target="${target}"/>`).join('')}</Relationships>`;

/** A row of an `.xlsx` sheet. A cell is text, a number, or its own XML. */
export const xlsxRow = (cells, attributes = '') =>
  `<row ${attributes}>${cells
    .map((cell) => {
      if (typeof cell === 'number') return `<c><v>${cell}</v></c>`;
      return cell.startsWith('<') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
    })
    .join('')}</row>`;

/** The parts of an `.xlsx` file. Style `n` has the nth of `formats`, each a built-in number or a code. */
export function xlsxParts(sheets, { formats = [], strings = [], book = '' } = {}) {
  const codes = formats.map((code, index) => `<numFmt numFmtId="${200 + index}" formatCode='${code}'/>`);
  const styles = formats.map(
    (code, index) => `<xf numFmtId="${typeof code === 'number' ? code : 200 + index}"/>`,
  );
  return {
    '_rels/.rels': links([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook><sheets>${sheets.map(({ name = 'Sheet', state = 'visible' }, index) => `<sheet name="${name}" state="${state}" r:id="r${index}"/>`).join('')}</sheets>${book}</workbook>`,
    'xl/_rels/workbook.xml.rels': links([
      ...sheets.map((_, index) => ['worksheet', `sheet${index}.xml`]),
      ['sharedStrings', '/xl/strings.xml'],
      ['styles', 'styles.xml'],
    ]),
    'xl/strings.xml': `<sst>${strings.map((string) => `<si>${string}</si>`).join('')}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts>${codes.join('')}</numFmts><cellXfs><xf/>${styles.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map(({ rows, before = '', after = '' }, index) => [
        `xl/sheet${index}.xml`,
        `<worksheet>${before}<sheetData>${rows.map((row) => (Array.isArray(row) ? xlsxRow(row) : row)).join('')}</sheetData>${after}</worksheet>`,
      ]),
    ),
  };
}

/** A row of an `.ods` sheet, with cells as in `xlsxRow`. */
export const odsRow = (cells, attributes = '') =>
  `<table:table-row ${attributes}>${cells
    .map((cell) => {
      if (String(cell).startsWith('<')) return cell;
      const type = typeof cell === 'number' ? `"float" office:value="${cell}"` : '"string"';
      return `<table:table-cell office:value-type=${type}><text:p>${cell}</text:p></table:table-cell>`;
    })
    .join('')}</table:table-row>`;

export const odsParts = (rows) => ({
  'content.xml': `<office:document-content><office:spreadsheet><table:table table:name="Sheet">${rows.map((row) => (Array.isArray(row) ? odsRow(row) : row)).join('')}</table:table></office:spreadsheet></office:document-content>`,
});
